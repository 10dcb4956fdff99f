import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { PressableScale } from '@/components/ui/pressable-scale';
import { RADII, SIZES } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/theme-context';

type CheckboxProps = {
  /** Read by screen readers. */
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
};

/** The round mark alone, for a row that is itself the control. */
export function CheckMark({ checked }: Pick<CheckboxProps, 'checked'>): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.mark, checked && styles.checkedMark]}>
      {checked && <Icon name="checkmark" size={16} color="onPrimary" />}
    </View>
  );
}

export function Checkbox({ label, checked, onChange }: CheckboxProps): ReactElement {
  const styles = useStyles();
  return (
    <PressableScale
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      haptic="light"
      onPress={() => onChange(!checked)}
      style={styles.touchTarget}
    >
      <CheckMark checked={checked} />
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    touchTarget: {
      width: SIZES.touchTarget,
      height: SIZES.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
    },
    mark: {
      width: 24,
      height: 24,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.pill,
      borderWidth: 2,
      borderColor: colors.inputBorder,
    },
    checkedMark: { borderColor: colors.primary, backgroundColor: colors.primary },
  }),
);
