import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { RADII, SIZES, SPACING, TYPOGRAPHY } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/theme-context';

export type FieldProps = {
  label?: string;
  optional?: boolean;
  /** Shown under the control, unless there is an error. */
  hint?: string;
  error?: string;
};

/** The label above a form control, and the hint or error under it. */
export function Field({
  label,
  optional = false,
  hint,
  error,
  counter,
  children,
}: PropsWithChildren<FieldProps & { counter?: string }>): ReactElement {
  const { t } = useTranslation('common');
  return (
    <View style={styles.field}>
      {label !== undefined && (
        <View style={styles.labelRow}>
          <AppText variant="supportingStrong" style={styles.text}>
            {label}
          </AppText>
          {(optional || counter !== undefined) && (
            <AppText variant="supporting" color="muted">
              {counter ?? t('field.optional')}
            </AppText>
          )}
        </View>
      )}
      {children}
      {error ? (
        <View style={styles.errorRow}>
          <Icon name="alert-circle" size={16} color="danger" />
          <AppText role="alert" variant="supporting" color="danger" style={styles.text}>
            {error}
          </AppText>
        </View>
      ) : null}
      {!error && hint ? (
        <AppText variant="supporting" color="muted">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

/** The box that text, search, date and time fields share. */
export const useInputStyles = createThemedStyles(({ colors, tones }) =>
  StyleSheet.create({
    box: {
      minHeight: SIZES.control,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.sm,
      paddingHorizontal: 14,
      borderRadius: RADII.button,
      borderWidth: 1,
      borderColor: colors.inputBorder,
      backgroundColor: colors.card,
    },
    focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
    invalid: {
      borderColor: tones.danger.foreground,
      boxShadow: `0 0 0 1px ${tones.danger.foreground}`,
    },
    input: {
      flex: 1,
      minWidth: 0,
      alignSelf: 'stretch',
      paddingVertical: SPACING.md,
      paddingHorizontal: 0,
      fontFamily: TYPOGRAPHY.body.fontFamily,
      fontSize: 16,
      color: colors.text,
      outlineWidth: 0,
      outlineStyle: 'solid',
    },
    multiline: { minHeight: 120, textAlignVertical: 'top' },
    trailingButton: { marginRight: -SPACING.md },
  }),
);

const styles = StyleSheet.create({
  field: { gap: 6 },
  labelRow: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  errorRow: { flexDirection: 'row', gap: SPACING.xs },
  text: { flex: 1 },
});
