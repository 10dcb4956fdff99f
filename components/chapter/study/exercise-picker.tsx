import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { SIZES, SPACING } from '@/constants/theme';
import type { Exercise } from '@/lib/chapter/types';

type ExercisePickerProps = {
  exercises: readonly Exercise[];
  currentId: string | undefined;
  onSelect: (id: string) => void;
};

/** How much of the earlier numbers stays in view, left of the current one. */
const LEADING_SPACE = 140;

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
  const scrollView = useRef<ScrollView>(null);
  const [offsets, setOffsets] = useState<Partial<Record<string, number>>>({});
  const currentOffset = currentId === undefined ? undefined : offsets[currentId];

  useEffect(() => {
    if (currentOffset === undefined) return;
    scrollView.current?.scrollTo({ x: Math.max(0, currentOffset - LEADING_SPACE) });
  }, [currentOffset]);

  return (
    <ScrollView
      ref={scrollView}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.picker}
      contentContainerStyle={styles.chips}
    >
      {exercises.map(({ id, status }, index) => (
        <Chip
          key={id}
          label={String(index + 1)}
          aria-label={t(`exercises.labels.${status}`, { position: index + 1 })}
          selected={id === currentId}
          onPress={() => onSelect(id)}
          onLayout={({ nativeEvent: { layout } }) =>
            setOffsets((known) => ({ ...known, [id]: layout.x }))
          }
          {...STATUS_APPEARANCES[status]}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  picker: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: SPACING.sm, paddingHorizontal: SIZES.gutter, paddingBottom: SPACING.md },
});
