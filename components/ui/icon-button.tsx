import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ForegroundColor } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { PressableScale, type PressableScaleProps } from '@/components/ui/pressable-scale';
import type { IconName } from '@/constants/icons';
import { RADII, SIZES } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/theme-context';

type IconButtonProps = {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  variant?: 'outlined' | 'plain' | 'primary';
  color?: ForegroundColor;
} & Omit<PressableScaleProps, 'children'>;

export function IconButton({
  icon,
  label,
  variant = 'outlined',
  color = variant === 'primary' ? 'onPrimary' : 'text',
  style,
  ...pressableProps
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <PressableScale
      aria-label={label}
      style={[styles.button, styles[variant], style]}
      {...pressableProps}
    >
      <Icon name={icon} size={21} color={color} />
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    button: {
      width: SIZES.touchTarget,
      height: SIZES.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.pill,
    },
    outlined: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.divider },
    plain: { backgroundColor: 'transparent' },
    primary: { backgroundColor: colors.primary },
  }),
);
