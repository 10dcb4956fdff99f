import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { SPACING } from '@/constants/theme';

type AnswerButtonsProps = {
  redoLabel: string;
  successLabel: string;
  onRedo: () => void;
  onSuccess: () => void;
};

/** The two ways to mark one's own answer to a card or an exercise. */
export function AnswerButtons({
  redoLabel,
  successLabel,
  onRedo,
  onSuccess,
}: AnswerButtonsProps): ReactElement {
  return (
    <View style={styles.row}>
      <Button
        variant="warning"
        icon="refresh"
        label={redoLabel}
        haptic="light"
        onPress={onRedo}
        style={styles.button}
      />
      <Button
        icon="checkmark"
        label={successLabel}
        haptic="light"
        onPress={onSuccess}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, minWidth: '48%' },
});
