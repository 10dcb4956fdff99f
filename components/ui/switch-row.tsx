import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { ListRow, type ListRowProps } from '@/components/ui/list-row';
import { DURATIONS_MS, RADII } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/theme-context';

type SwitchRowProps = {
  value: boolean;
  onChange: (value: boolean) => void;
} & Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'tone' | 'disabled'>;

const THUMB_SIZE = 20;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;
const TRACK_BORDER_WIDTH = 2;

/** A setting that the whole row toggles. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: DURATIONS_MS.fast }) },
    ],
  }));
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-label={rowProps.title}
      aria-checked={value}
      accessibilityHint={rowProps.subtitle}
      haptic="selection"
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.activeTrack]}>
          <Animated.View style={[styles.thumb, value && styles.activeThumb, thumbStyle]} />
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    track: {
      width: THUMB_SIZE + THUMB_TRAVEL + 2 * (TRACK_PADDING + TRACK_BORDER_WIDTH),
      padding: TRACK_PADDING,
      borderRadius: RADII.pill,
      borderWidth: TRACK_BORDER_WIDTH,
      borderColor: colors.inputBorder,
    },
    activeTrack: { borderColor: colors.primary, backgroundColor: colors.primary },
    thumb: {
      width: THUMB_SIZE,
      height: THUMB_SIZE,
      borderRadius: RADII.pill,
      backgroundColor: colors.inputBorder,
    },
    activeThumb: { backgroundColor: colors.onPrimary },
  }),
);
