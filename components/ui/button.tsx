import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { AppText, resolveForegroundColor, type ForegroundColor } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { PressableScale, type PressableScaleProps } from '@/components/ui/pressable-scale';
import type { IconName } from '@/constants/icons';
import { RADII, SIZES, SPACING } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/contexts/theme-context';

const LABEL_COLORS = {
  primary: 'onPrimary',
  tinted: 'primary',
  warning: 'warning',
  danger: 'danger',
  plain: 'primary',
  inverse: 'primary',
} as const satisfies Record<string, ForegroundColor>;

type ButtonProps = {
  label: string;
  /** `plain` has no background; `inverse` sits on a primary card. */
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  compact?: boolean;
  /** Shows a spinner in place of the icon and ignores presses. */
  loading?: boolean;
} & Omit<PressableScaleProps, 'children'>;

export function Button({
  label,
  variant = 'primary',
  icon,
  compact = false,
  loading = false,
  disabled,
  style,
  ...pressableProps
}: ButtonProps): ReactElement {
  const theme = useTheme();
  const styles = useStyles();
  const color = LABEL_COLORS[variant];
  return (
    <PressableScale
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      style={[styles.button, styles[variant], compact && styles.compact, style]}
      {...pressableProps}
    >
      {loading && <ActivityIndicator size="small" color={resolveForegroundColor(theme, color)} />}
      {!loading && icon && <Icon name={icon} color={color} size={compact ? 18 : 20} />}
      <AppText
        variant={compact ? 'bodyStrong' : 'button'}
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) =>
  StyleSheet.create({
    button: {
      minHeight: SIZES.control,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.sm,
      paddingHorizontal: SPACING.lg,
      paddingVertical: SPACING.sm,
      borderRadius: RADII.button,
    },
    compact: { minHeight: SIZES.touchTarget },
    label: { flexShrink: 1 },
    primary: { backgroundColor: colors.primary },
    tinted: { backgroundColor: colors.tint },
    warning: { backgroundColor: tones.warning.surface },
    danger: { backgroundColor: tones.danger.surface },
    plain: { backgroundColor: 'transparent' },
    inverse: { backgroundColor: colors.onPrimary },
  }),
);
