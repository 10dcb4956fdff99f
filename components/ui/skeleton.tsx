import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  StyleSheet,
  View,
  type DimensionValue,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { Card } from '@/components/ui/card';
import { RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/theme-context';

type SkeletonProps = {
  width?: DimensionValue;
  height: number;
  radius?: number;
  style?: StyleProp<ViewStyle>;
};

const PULSE_DURATION_MS = 800;
const PULSE_OPACITY = 0.5;

/** One grey block. Arrange blocks in the shape of the content, inside a `SkeletonGroup`. */
export function Skeleton({
  width,
  height,
  radius = RADII.tile,
  style,
}: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[{ width, height, borderRadius: radius, backgroundColor: colors.tint }, style]} />
  );
}

/** Pulses its blocks together, and reads as one "Chargement…" to screen readers. */
export function SkeletonGroup({
  style,
  children,
}: PropsWithChildren<Pick<SkeletonProps, 'style'>>): ReactElement {
  const { t } = useTranslation('common');
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(PULSE_OPACITY, { duration: PULSE_DURATION_MS }), -1, true));
    return () => cancelAnimation(opacity);
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[styles.group, style, animatedStyle]}
    >
      {children}
    </Animated.View>
  );
}

/** The skeleton of a list of `CardRow`s. */
export function SkeletonList({ rowCount = 4 }: { rowCount?: number }): ReactElement {
  return (
    <SkeletonGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} style={styles.row}>
          <Skeleton width={40} height={40} />
          <View style={styles.lines}>
            <Skeleton width="70%" height={14} />
            <Skeleton width="40%" height={11} />
          </View>
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  lines: { flex: 1, gap: SPACING.sm },
});
