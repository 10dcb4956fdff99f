import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Field } from '@/components/ui/field';
import { GRADE_AGES, GRADES, type Grade } from '@/constants/grades';
import { SPACING } from '@/constants/theme';

import { ChoiceTile } from './choice-tile';

type GradePickerProps = {
  value: Grade | null | undefined;
  onChange: (grade: Grade) => void;
  error?: string;
};

const HIGH_SCHOOL_START_INDEX = GRADES.indexOf('2nde');
const GRADE_ROWS = [
  GRADES.slice(0, HIGH_SCHOOL_START_INDEX),
  GRADES.slice(HIGH_SCHOOL_START_INDEX),
];

export function GradePicker({ value, onChange, error }: GradePickerProps): ReactElement {
  const { t } = useTranslation('common');
  return (
    <Field label={t('grade.label')} error={error}>
      <View role="radiogroup" aria-label={t('grade.label')} style={styles.rows}>
        {GRADE_ROWS.map((grades) => (
          <View key={grades[0]} style={styles.row}>
            {grades.map((grade) => (
              <ChoiceTile
                key={grade}
                title={grade}
                subtitle={t('grade.ages', GRADE_AGES[grade])}
                selected={grade === value}
                onPress={() => onChange(grade)}
                style={styles.tile}
              />
            ))}
          </View>
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  rows: { gap: SPACING.sm },
  row: { flexDirection: 'row', gap: SPACING.sm },
  tile: { flex: 1 },
});
