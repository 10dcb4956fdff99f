import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MAX_SUBJECT_COUNT } from '@/lib/account/account-rules';

import { SubjectListPicker } from './subject-list-picker';

type SubjectListFieldProps<Values extends FieldValues> = {
  control: Control<Values>;
  name: FieldPathByValue<Values, string[]>;
};

export function SubjectListField<Values extends FieldValues>({
  control,
  name,
}: SubjectListFieldProps<Values>): ReactElement {
  const { t } = useTranslation('account');
  const { field, fieldState } = useController({
    control,
    name,
    rules: {
      required: t('subjects.required'),
      validate: ({ length }: string[]) =>
        length <= MAX_SUBJECT_COUNT || t('subjects.tooMany', { count: MAX_SUBJECT_COUNT }),
    },
  });
  return (
    <SubjectListPicker
      value={field.value}
      error={fieldState.error?.message}
      onChange={field.onChange}
    />
  );
}
