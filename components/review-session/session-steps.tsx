import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { RADII, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/theme-context';

type SessionStepsProps = { filledCount: number; stepCount: number; label: string };

const MAX_STEP_WIDTH = 26;

/** One dash for each session of a test, on a hero card. */
export function SessionSteps({ filledCount, stepCount, label }: SessionStepsProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.steps}>
        {Array.from({ length: stepCount }, (_, index) => (
          <View key={index} style={[styles.step, index < filledCount && styles.filledStep]} />
        ))}
      </View>
      <AppText variant="supporting" color="onPrimary">
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
    steps: { maxWidth: '100%', flexDirection: 'row', gap: SPACING.xs },
    step: {
      width: MAX_STEP_WIDTH,
      height: 6,
      flexShrink: 1,
      borderRadius: RADII.pill,
      backgroundColor: colors.trackOnPrimary,
    },
    filledStep: { backgroundColor: colors.onPrimary },
  }),
);
