import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Chip, ChipRow } from '@/components/ui/chip';
import { Field } from '@/components/ui/field';
import { TextField } from '@/components/ui/text-field';
import { CANONICAL_SUBJECTS, getSubjectAppearance, MAX_SUBJECT_LENGTH } from '@/constants/subjects';
import { SPACING } from '@/constants/theme';
import { foldText } from '@/lib/text/fold-text';

type SubjectListPickerProps = {
  value: readonly string[];
  onChange: (subjects: string[]) => void;
  error?: string;
};

/** Ticks a student's subjects among the canonical ones, and adds any other by name. */
export function SubjectListPicker({
  value,
  onChange,
  error,
}: SubjectListPickerProps): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  // Chips keep their position when they are toggled, so a second tap lands on the same one.
  const [mainSubjects, setMainSubjects] = useState(value);
  const [typedSubject, setTypedSubject] = useState('');
  const otherSubjects = CANONICAL_SUBJECTS.filter((subject) => !mainSubjects.includes(subject));

  function addTypedSubject(): void {
    const foldedSubject = foldText(typedSubject);
    if (foldedSubject === '') return;
    const knownSubject = [...mainSubjects, ...otherSubjects].find((subject) =>
      [subject, getSubjectAppearance(subject).label].map(foldText).includes(foldedSubject),
    );
    const subject = knownSubject ?? typedSubject.trim();
    if (knownSubject === undefined) setMainSubjects([...mainSubjects, subject]);
    if (!value.includes(subject)) onChange([...value, subject]);
    setTypedSubject('');
  }

  function renderChip(subject: string): ReactElement {
    const { label, icon, tone } = getSubjectAppearance(subject);
    const selected = value.includes(subject);
    return (
      <Chip
        key={subject}
        role="checkbox"
        label={label}
        icon={selected ? icon : 'add'}
        tone={selected ? tone : 'neutral'}
        selected={selected}
        onPress={() =>
          onChange(selected ? value.filter((other) => other !== subject) : [...value, subject])
        }
      />
    );
  }

  return (
    <View style={styles.picker}>
      <Field error={error}>
        <ChipRow>{mainSubjects.map(renderChip)}</ChipRow>
      </Field>
      <Field label={t('subjects.more')}>
        <ChipRow>{otherSubjects.map(renderChip)}</ChipRow>
      </Field>
      <TextField
        label={t('common:subject.otherLabel')}
        placeholder={t('common:subject.otherPlaceholder')}
        maxLength={MAX_SUBJECT_LENGTH}
        returnKeyType="done"
        value={typedSubject}
        onChangeText={setTypedSubject}
        onSubmitEditing={addTypedSubject}
      />
      {typedSubject !== '' && (
        <Button
          compact
          variant="tinted"
          icon="add"
          label={t('subjects.add')}
          onPress={addTypedSubject}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: SPACING.lg },
});
