import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { PressableScale, type PressableScaleProps } from '@/components/ui/pressable-scale';
import type { IconName } from '@/constants/icons';
import { RADII, SIZES, SPACING, type ToneName } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/contexts/theme-context';

type ChipProps = {
  label: string;
  selected?: boolean;
  /** The colour of the icon, and of the whole chip once selected. */
  tone?: ToneName;
  icon?: IconName;
  trailingIcon?: IconName;
} & Omit<PressableScaleProps, 'children'>;

export function Chip({
  label,
  selected = false,
  tone = 'primary',
  icon,
  trailingIcon,
  role = 'button',
  style,
  ...pressableProps
}: ChipProps): ReactElement {
  const { tones } = useTheme();
  const styles = useStyles();
  const color = selected ? tone : 'text';
  const selectedStyle = {
    backgroundColor: tones[tone].surface,
    borderColor: tones[tone].foreground,
  };
  const selectionProps =
    role === 'radio' || role === 'checkbox'
      ? { 'aria-checked': selected }
      : { 'aria-selected': selected };
  return (
    <PressableScale
      role={role}
      aria-label={label}
      haptic="selection"
      style={[styles.chip, selected && selectedStyle, style]}
      {...selectionProps}
      {...pressableProps}
    >
      {icon && <Icon name={icon} size={16} color={tone} />}
      <AppText variant="supportingStrong" color={color} style={styles.label}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={15} color={color} />}
    </PressableScale>
  );
}

type ChipRowProps = {
  /** One line that scrolls through the screen's gutters, instead of wrapping. */
  scrollable?: boolean;
} & PropsWithChildren;

export function ChipRow({ scrollable = false, children }: ChipRowProps): ReactElement {
  const styles = useStyles();
  if (!scrollable) return <View style={styles.wrappingRow}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.scrollContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    chip: {
      minHeight: SIZES.touchTarget,
      minWidth: SIZES.touchTarget,
      maxWidth: '100%',
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 6,
      paddingHorizontal: 14,
      borderRadius: RADII.pill,
      borderWidth: 1,
      borderColor: colors.divider,
      backgroundColor: colors.card,
    },
    label: { flexShrink: 1 },
    wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
    scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SIZES.gutter },
    scrollContent: { gap: SPACING.sm, paddingHorizontal: SIZES.gutter },
  }),
);
