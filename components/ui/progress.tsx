import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewProps, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { DURATIONS_MS, RADII, type ToneName } from '@/constants/theme';
import { useTheme } from '@/contexts/theme-context';

type ProgressProps = {
  /** From 0 to 1. */
  value: number;
  /** Read by screen readers. */
  label: string;
  /** `inverse` sits on a primary card. */
  tone?: ToneName | 'inverse';
};

type ProgressRingProps = {
  size: number;
  strokeWidth?: number;
} & ProgressProps &
  PropsWithChildren;

function computePercentage(value: number): number {
  return Number.isNaN(value) ? 0 : 100 * Math.min(1, Math.max(0, value));
}

function createAccessibilityProps(label: string, percentage: number): ViewProps {
  return {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(percentage),
  };
}

export function ProgressBar({
  value,
  label,
  tone = 'primary',
  style,
}: ProgressProps & { style?: StyleProp<ViewStyle> }): ReactElement {
  const { colors, tones } = useTheme();
  const percentage = computePercentage(value);
  const fillColor = tone === 'inverse' ? colors.onPrimary : tones[tone].foreground;
  const trackColor = tone === 'inverse' ? colors.trackOnPrimary : colors.divider;
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percentage}%` as const, { duration: DURATIONS_MS.slow }),
  }));
  return (
    <View
      {...createAccessibilityProps(label, percentage)}
      style={[styles.track, { backgroundColor: trackColor }, style]}
    >
      <Animated.View style={[styles.fill, { backgroundColor: fillColor }, fillStyle]} />
    </View>
  );
}

/** A ring that fills clockwise from the top, around `children`. */
export function ProgressRing({
  value,
  label,
  tone = 'primary',
  size,
  strokeWidth = size / 10,
  children,
}: ProgressRingProps): ReactElement {
  const { colors, tones } = useTheme();
  const percentage = computePercentage(value);
  const { foreground, surface } =
    tone === 'inverse'
      ? { foreground: colors.onPrimary, surface: colors.trackOnPrimary }
      : tones[tone];
  const center = size / 2;
  const circle = { cx: center, cy: center, r: center - strokeWidth / 2, fill: 'none', strokeWidth };
  const circumference = 2 * Math.PI * circle.r;
  return (
    <View
      {...createAccessibilityProps(label, percentage)}
      style={[styles.ring, { width: size, height: size }]}
    >
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle {...circle} stroke={surface} />
        {percentage > 0 && (
          <Circle
            {...circle}
            stroke={foreground}
            strokeLinecap="round"
            strokeDasharray={[(circumference * percentage) / 100, circumference]}
            transform={`rotate(-90 ${center} ${center})`}
          />
        )}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: RADII.pill, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: RADII.pill },
  ring: { alignItems: 'center', justifyContent: 'center' },
});
