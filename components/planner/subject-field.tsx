import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SubjectPicker } from '@/components/ui/subject-picker';

type SubjectFieldProps<Values extends FieldValues> = {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  subjects: readonly string[];
  onChange?: (subject: string) => void;
};

export function SubjectField<Values extends FieldValues>({
  control,
  name,
  subjects,
  onChange,
}: SubjectFieldProps<Values>): ReactElement {
  const { t } = useTranslation('planner');
  const { field, fieldState } = useController({
    control,
    name,
    rules: { validate: (subject: string) => subject.trim() !== '' || t('form.subjectRequired') },
  });

  return (
    <SubjectPicker
      scrollable
      subjects={subjects}
      value={field.value}
      error={fieldState.error?.message}
      onChange={(subject) => {
        field.onChange(subject);
        onChange?.(subject);
      }}
    />
  );
}
