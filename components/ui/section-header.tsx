import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, type ForegroundColor } from '@/components/ui/app-text';
import { PressableScale } from '@/components/ui/pressable-scale';
import { SIZES, SPACING } from '@/constants/theme';

type SectionHeaderProps = {
  title: string;
  /** `overline` is the small upper-case heading of a group in a list. */
  variant?: 'section' | 'overline';
  color?: ForegroundColor;
  action?: { label: string; onPress: () => void };
};

export function SectionHeader({
  title,
  variant = 'section',
  color = variant === 'overline' ? 'muted' : 'text',
  action,
}: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant={variant} color={color} style={styles.title}>
        {title}
      </AppText>
      {action && (
        <PressableScale aria-label={action.label} onPress={action.onPress} style={styles.action}>
          <AppText variant="supportingStrong" color="primary">
            {action.label}
          </AppText>
        </PressableScale>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, marginTop: SPACING.xs },
  title: { flex: 1 },
  action: {
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
    marginVertical: -10,
  },
});
