import { Image, type ImageSource } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/theme-context';
import { fitSize, padRegion, type Region, type Size } from '@/lib/photo/photo-geometry';

type PhotoRegionProps = { source: ImageSource; box: Region; label: string };

const BOX_MARGIN = 0.008;
const MAX_HEIGHT = 110;
const MIN_HEIGHT = 44;
/** The size assumed until the photo has loaded. */
const DEFAULT_IMAGE_SIZE: Size = { width: 1200, height: 1600 };
const DEFAULT_FRAME_WIDTH = 280;

/** Shows one bounding box of a photo, such as the line of writing that a row was read from. */
export function PhotoRegion({ source, box, label }: PhotoRegionProps): ReactElement {
  const styles = useStyles();
  const [imageSize, setImageSize] = useState(DEFAULT_IMAGE_SIZE);
  const [frameWidth, setFrameWidth] = useState(DEFAULT_FRAME_WIDTH);
  const region = padRegion(box, BOX_MARGIN);
  const windowSize = fitSize(
    { width: region.width * imageSize.width, height: region.height * imageSize.height },
    { width: frameWidth, height: MAX_HEIGHT },
  );
  const width = windowSize.width / region.width;
  const height = windowSize.height / region.height;

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={({ nativeEvent }) => setFrameWidth(nativeEvent.layout.width)}
      style={styles.frame}
    >
      <View style={[styles.window, windowSize]}>
        <Image
          source={source}
          contentFit="contain"
          cachePolicy="memory"
          allowDownscaling={false}
          onLoad={(event) =>
            setImageSize({ width: event.source.width, height: event.source.height })
          }
          style={[
            styles.image,
            { width, height, left: -region.x * width, top: -region.y * height },
          ]}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    frame: {
      minHeight: MIN_HEIGHT,
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      borderRadius: RADII.tile,
      backgroundColor: colors.card,
    },
    window: { overflow: 'hidden', borderRadius: RADII.tile / 2 },
    image: { position: 'absolute' },
  }),
);
