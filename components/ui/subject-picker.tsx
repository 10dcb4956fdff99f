import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow } from '@/components/ui/chip';
import { Field } from '@/components/ui/field';
import { TextField } from '@/components/ui/text-field';
import { getSubjectAppearance, MAX_SUBJECT_LENGTH } from '@/constants/subjects';
import { SPACING } from '@/constants/theme';

type SubjectPickerProps = {
  /** The subjects to offer, usually the profile's. */
  subjects: readonly string[];
  /** The empty string while nothing is chosen. */
  value: string;
  onChange: (subject: string) => void;
  label?: string;
  error?: string;
  scrollable?: boolean;
};

/** One subject among chips, or any other typed after "Autre". */
export function SubjectPicker({
  subjects,
  value,
  onChange,
  label,
  error,
  scrollable,
}: SubjectPickerProps): ReactElement {
  const { t } = useTranslation('common');
  const [isTyping, setIsTyping] = useState(false);
  const [initialValue] = useState(value);
  // A scrolling row starts with the initial choice, which could otherwise be out of sight.
  const orderedSubjects = scrollable ? [initialValue, ...subjects] : [...subjects, initialValue];
  const options = [...new Set([...orderedSubjects, isTyping ? '' : value])].filter(Boolean);

  function selectSubject(subject: string): void {
    setIsTyping(false);
    onChange(subject);
  }

  function startTyping(): void {
    if (!isTyping) onChange('');
    setIsTyping(true);
  }

  return (
    <Field label={label ?? t('subject.label')} error={error}>
      <View style={styles.content}>
        <ChipRow scrollable={scrollable}>
          {options.map((subject) => {
            const { label: chipLabel, icon, tone } = getSubjectAppearance(subject);
            return (
              <Chip
                key={subject}
                role="radio"
                label={chipLabel}
                icon={icon}
                tone={tone}
                selected={!isTyping && subject === value}
                onPress={() => selectSubject(subject)}
              />
            );
          })}
          <Chip
            role="radio"
            label={t('subject.other')}
            icon="add"
            selected={isTyping}
            onPress={startTyping}
          />
        </ChipRow>
        {isTyping && (
          <TextField
            autoFocus
            label={t('subject.otherLabel')}
            placeholder={t('subject.otherPlaceholder')}
            maxLength={MAX_SUBJECT_LENGTH}
            value={value}
            onChangeText={onChange}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md },
});
