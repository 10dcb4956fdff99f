import { useEffect, useRef, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { AppText } from '@/components/ui/app-text';
import { playHaptic } from '@/components/ui/haptics';
import { DURATIONS_MS, RADII, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/theme-context';
import type { FlashcardAnswer } from '@/lib/chapter/flashcard-schedule';

type SwipeableCardProps = PropsWithChildren<{
  isFlipped: boolean;
  /** How many cards wait under this one. */
  remainingCount: number;
  onAnswer: (answer: FlashcardAnswer) => void;
}>;

const SWIPE_ACTIVATION_DISTANCE = 12;
const SWIPE_ANSWER_DISTANCE = 96;
const TILT_DEGREES_PER_POINT = 0.04;
const EDGE_ON_DEGREES = 90;
const ENTRY_SCALE = 0.94;

/** The top of the deck: it turns over when flipped, and a swipe then answers it. */
export function SwipeableCard({
  isFlipped,
  remainingCount,
  onAnswer,
  children,
}: SwipeableCardProps): ReactElement {
  const { t } = useTranslation('study');
  const styles = useStyles();
  const offset = useSharedValue(0);
  const rotation = useSharedValue(0);
  const scale = useSharedValue(ENTRY_SCALE);
  const wasFlipped = useRef(isFlipped);

  useEffect(() => {
    scale.set(withTiming(1, { duration: DURATIONS_MS.normal }));
  }, [scale]);

  useEffect(() => {
    if (wasFlipped.current === isFlipped) return;
    wasFlipped.current = isFlipped;
    rotation.set(isFlipped ? -EDGE_ON_DEGREES : EDGE_ON_DEGREES);
    rotation.set(withTiming(0, { duration: DURATIONS_MS.slow }));
  }, [isFlipped, rotation]);

  const swipeGesture = Gesture.Pan()
    .withTestId('flashcard-swipe')
    .runOnJS(true)
    .enabled(isFlipped)
    .activeOffsetX([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => offset.set(translationX))
    .onEnd(({ translationX }, isCompleted) => {
      offset.set(withSpring(0));
      if (!isCompleted || Math.abs(translationX) < SWIPE_ANSWER_DISTANCE) return;
      playHaptic('light');
      onAnswer(translationX > 0 ? 'known' : 'unknown');
    });

  const cardStyle = useAnimatedStyle(() => ({
    transform: [
      { perspective: 1200 },
      { translateX: offset.get() },
      { rotateZ: `${offset.get() * TILT_DEGREES_PER_POINT}deg` },
      { rotateY: `${rotation.get()}deg` },
      { scale: scale.get() },
    ],
  }));
  const knownStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, Math.max(0, offset.get() / SWIPE_ANSWER_DISTANCE)),
  }));
  const unknownStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, Math.max(0, -offset.get() / SWIPE_ANSWER_DISTANCE)),
  }));

  return (
    <View style={styles.deck}>
      {remainingCount > 1 && <View style={[styles.card, styles.thirdCard]} />}
      {remainingCount > 0 && <View style={[styles.card, styles.secondCard]} />}
      <GestureDetector gesture={swipeGesture} touchAction="pan-y">
        <Animated.View style={[styles.card, styles.topCard, cardStyle]}>
          {children}
          <Animated.View aria-hidden style={[styles.stamp, styles.knownStamp, knownStyle]}>
            <AppText variant="title" color="success">
              {t('drill.known')}
            </AppText>
          </Animated.View>
          <Animated.View aria-hidden style={[styles.stamp, styles.unknownStamp, unknownStyle]}>
            <AppText variant="title" color="warning">
              {t('drill.unknown')}
            </AppText>
          </Animated.View>
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows, tones }) =>
  StyleSheet.create({
    deck: { flex: 1, maxHeight: 580, paddingBottom: 18 },
    card: {
      borderRadius: RADII.sheet,
      borderWidth: 1,
      borderColor: colors.divider,
      backgroundColor: colors.card,
    },
    topCard: { flex: 1, boxShadow: shadows.card },
    secondCard: {
      position: 'absolute',
      top: 40,
      bottom: 9,
      left: SPACING.sm,
      right: SPACING.sm,
      opacity: 0.8,
    },
    thirdCard: {
      position: 'absolute',
      top: 40,
      bottom: 0,
      left: SPACING.xl,
      right: SPACING.xl,
      opacity: 0.55,
    },
    stamp: {
      ...StyleSheet.absoluteFillObject,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.sheet,
      borderWidth: 2,
      pointerEvents: 'none',
    },
    knownStamp: { borderColor: tones.success.foreground, backgroundColor: tones.success.surface },
    unknownStamp: { borderColor: tones.warning.foreground, backgroundColor: tones.warning.surface },
  }),
);
