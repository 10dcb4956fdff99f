import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/theme-context';

/** A centred card on a backdrop that covers its parent. It scrolls when large text overflows. */
export function DialogFrame({
  label,
  children,
}: PropsWithChildren<{ label: string }>): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      style={[StyleSheet.absoluteFill, styles.backdrop]}
      contentContainerStyle={styles.centered}
    >
      <View role="alertdialog" aria-label={label} style={styles.dialog}>
        {children}
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) =>
  StyleSheet.create({
    backdrop: { backgroundColor: colors.backdrop },
    centered: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.xxl },
    dialog: {
      width: '100%',
      maxWidth: 360,
      gap: SPACING.md,
      padding: SPACING.xxl,
      borderRadius: RADII.sheet,
      backgroundColor: colors.card,
      boxShadow: shadows.floating,
    },
  }),
);
