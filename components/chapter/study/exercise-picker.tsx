import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow } from '@/components/ui/chip';
import { SIZES, SPACING } from '@/constants/theme';
import type { Exercise } from '@/lib/chapter/types';

type ExercisePickerProps = {
  exercises: readonly Exercise[];
  currentId: string | undefined;
  onSelect: (id: string) => void;
};

const STATUS_APPEARANCES = {
  todo: { tone: 'primary', icon: undefined },
  solved: { tone: 'success', icon: 'checkmark-circle' },
  redo: { tone: 'warning', icon: 'refresh' },
} as const;

/** The numbers of a chapter's exercises, each with its status. */
export function ExercisePicker({
  exercises,
  currentId,
  onSelect,
}: ExercisePickerProps): ReactElement {
  const { t } = useTranslation('study');
  return (
    <View style={styles.picker}>
      <ChipRow scrollable>
        {exercises.map(({ id, status }, index) => (
          <Chip
            key={id}
            label={String(index + 1)}
            aria-label={t(`exercises.labels.${status}`, { position: index + 1 })}
            selected={id === currentId}
            onPress={() => onSelect(id)}
            {...STATUS_APPEARANCES[status]}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { paddingHorizontal: SIZES.gutter, paddingBottom: SPACING.md },
});
