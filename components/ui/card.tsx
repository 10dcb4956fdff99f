import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { PressableScale } from '@/components/ui/pressable-scale';
import { RADII, SPACING, type ToneName } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/contexts/theme-context';

type CardProps = {
  /** `hero` is the screen's one primary-coloured card: its content uses the `onPrimary` colour. */
  variant?: 'raised' | 'hero';
  /** Replaces the border and shadow with the tone's surface. */
  tone?: ToneName;
  onPress?: () => void;
} & ViewProps;

export function Card({
  variant = 'raised',
  tone,
  onPress,
  style,
  ...viewProps
}: CardProps): ReactElement {
  const { tones } = useTheme();
  const styles = useStyles();
  const cardStyle = [
    styles.card,
    tone ? { backgroundColor: tones[tone].surface } : styles[variant],
    style,
  ];
  if (onPress) return <PressableScale {...viewProps} onPress={onPress} style={cardStyle} />;
  return <View {...viewProps} style={cardStyle} />;
}

const useStyles = createThemedStyles(({ colors, shadows }) =>
  StyleSheet.create({
    card: { padding: SPACING.lg, borderRadius: RADII.card },
    raised: {
      backgroundColor: colors.card,
      borderWidth: 1,
      borderColor: colors.divider,
      boxShadow: shadows.card,
    },
    hero: { backgroundColor: colors.primary, borderRadius: RADII.hero },
  }),
);
