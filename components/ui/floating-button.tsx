import { useFocusEffect } from 'expo-router';
import { useCallback, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { PressableScale } from '@/components/ui/pressable-scale';
import { useToast } from '@/components/ui/toast';
import type { IconName } from '@/constants/icons';
import { RADII, SIZES, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/theme-context';

type FloatingButtonProps = {
  icon: IconName;
  label: string;
  /** Shows the label beside the icon; otherwise only screen readers get it. */
  extended?: boolean;
  onPress: () => void;
};

const BUTTON_SIZE = 56;

/** The bottom padding that lets a list's last row scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = BUTTON_SIZE + 2 * SPACING.lg;

/** Pass it as the `floatingButton` of a `Screen`. */
export function FloatingButton({
  icon,
  label,
  extended = false,
  onPress,
}: FloatingButtonProps): ReactElement {
  const styles = useStyles();
  const { raiseToasts } = useToast();
  // A toast would hide the button, and put its Undo where the thumb expects the button.
  useFocusEffect(useCallback(() => raiseToasts(BUTTON_SIZE + SPACING.sm), [raiseToasts]));

  return (
    <PressableScale
      aria-label={label}
      haptic="light"
      onPress={onPress}
      style={[styles.button, extended && styles.extended]}
    >
      <Icon name={icon} size={extended ? 20 : 28} color="onPrimary" />
      {extended && (
        <AppText variant="button" color="onPrimary">
          {label}
        </AppText>
      )}
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) =>
  StyleSheet.create({
    button: {
      position: 'absolute',
      right: SIZES.gutter,
      bottom: SPACING.lg,
      minWidth: BUTTON_SIZE,
      minHeight: BUTTON_SIZE,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.sm,
      borderRadius: RADII.pill,
      backgroundColor: colors.primary,
      boxShadow: shadows.floating,
    },
    extended: { paddingHorizontal: SPACING.xl },
  }),
);
