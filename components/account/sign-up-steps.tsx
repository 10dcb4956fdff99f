import type { ReactElement } from 'react';
import { Controller, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DEFAULT_SUBJECTS_BY_GRADE } from '@/constants/subjects';
import { getRoleTone } from '@/lib/account/role-tone';
import type { SignUpRole, SignUpValues } from '@/lib/account/sign-up';

import {
  DisplayNameField,
  NewLoginField,
  NewPasswordField,
  RecoveryEmailField,
} from './account-fields';
import { FormHeading } from './form-heading';
import { GradePicker } from './grade-picker';
import { SubjectListField } from './subject-list-field';

type StepProps = { form: UseFormReturn<SignUpValues> };

export function CredentialsStep({
  form: { control, setFocus },
  role,
  onSubmit,
}: StepProps & { role: SignUpRole; onSubmit: () => void }): ReactElement {
  const { t } = useTranslation('account');
  const tone = getRoleTone(role);
  const fieldProps = { control, tone, returnKeyType: 'next' } as const;
  return (
    <>
      <FormHeading
        title={t('signUp.credentials.title', { context: tone })}
        message={t('signUp.credentials.message', { context: tone })}
      />
      {role === 'parent' && (
        <DisplayNameField
          {...fieldProps}
          name="display_name"
          onSubmitEditing={() => setFocus('login')}
        />
      )}
      <NewLoginField {...fieldProps} name="login" onSubmitEditing={() => setFocus('password')} />
      <NewPasswordField
        {...fieldProps}
        name="password"
        onSubmitEditing={() => setFocus('recovery_email')}
      />
      <RecoveryEmailField {...fieldProps} name="recovery_email" onSubmitEditing={onSubmit} />
    </>
  );
}

export function IdentityStep({ form: { control, setValue } }: StepProps): ReactElement {
  const { t } = useTranslation('account');
  return (
    <>
      <FormHeading title={t('signUp.identity.title')} message={t('signUp.identity.message')} />
      <DisplayNameField control={control} name="display_name" returnKeyType="done" />
      <Controller
        control={control}
        name="grade"
        rules={{ required: t('grade.required') }}
        render={({ field, fieldState }) => (
          <GradePicker
            value={field.value}
            error={fieldState.error?.message}
            onChange={(grade) => {
              if (grade !== field.value)
                setValue('subjects', [...DEFAULT_SUBJECTS_BY_GRADE[grade]]);
              field.onChange(grade);
            }}
          />
        )}
      />
    </>
  );
}

export function SubjectsStep({ form: { control } }: StepProps): ReactElement {
  const { t } = useTranslation('account');
  return (
    <>
      <FormHeading title={t('signUp.subjects.title')} message={t('signUp.subjects.message')} />
      <SubjectListField control={control} name="subjects" />
    </>
  );
}
