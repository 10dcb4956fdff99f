import { Image, type ImageSource } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { FullScreenModal } from '@/components/ui/full-screen-modal';
import { StackHeader } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';

const MAX_ZOOM = 5;
const DOUBLE_TAP_ZOOM = 2.5;

function ZoomableImage({ source, label }: { source: ImageSource; label: string }): ReactElement {
  const { width, height } = useWindowDimensions();
  const zoom = useSharedValue(1);
  // From -1 to 1: how far the photo is panned towards each edge, at any zoom.
  const panX = useSharedValue(0);
  const panY = useSharedValue(0);

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) => {
      zoom.set(clamp(zoom.get() * scaleChange, 1, MAX_ZOOM));
    }),
    Gesture.Pan().onChange(({ changeX, changeY }) => {
      const overflow = (zoom.get() - 1) / 2;
      if (overflow === 0) return;
      panX.set(clamp(panX.get() + changeX / (width * overflow), -1, 1));
      panY.set(clamp(panY.get() + changeY / (height * overflow), -1, 1));
    }),
    Gesture.Tap()
      .numberOfTaps(2)
      .onEnd(() => {
        zoom.set(withTiming(zoom.get() > 1 ? 1 : DOUBLE_TAP_ZOOM));
      }),
  );
  const animatedStyle = useAnimatedStyle(() => {
    const overflow = (zoom.get() - 1) / 2;
    return {
      transform: [
        { translateX: panX.get() * width * overflow },
        { translateY: panY.get() * height * overflow },
        { scale: zoom.get() },
      ],
    };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.viewport}>
        <Animated.View style={[styles.fill, animatedStyle]}>
          <Image
            accessible
            accessibilityLabel={label}
            source={source}
            contentFit="contain"
            allowDownscaling={false}
            cachePolicy="memory"
            style={styles.fill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

/** Shows `source` over the whole screen, with pinch and double-tap zoom. Null hides it. */
export function PhotoViewer({
  source,
  onClose,
}: {
  source: ImageSource | null;
  onClose: () => void;
}): ReactElement | null {
  const { t } = useTranslation('photo');
  if (source === null) return null;
  return (
    <FullScreenModal visible onRequestClose={onClose}>
      <Screen
        scrollable={false}
        header={
          <StackHeader
            leadingButton="close"
            title={t('viewer.title')}
            subtitle={t('viewer.subtitle')}
            onBack={onClose}
          />
        }
      >
        <ZoomableImage source={source} label={t('viewer.title')} />
      </Screen>
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1 },
});
