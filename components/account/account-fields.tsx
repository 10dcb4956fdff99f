import type { ReactElement } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/ui/form-text-field';
import type { TextFieldProps } from '@/components/ui/text-field';
import {
  MAX_DISPLAY_NAME_LENGTH,
  MAX_LOGIN_LENGTH,
  validateDisplayName,
  validateLogin,
  validateNewPassword,
  validateRecoveryEmail,
} from '@/lib/account/account-rules';
import { getErrorCodeText } from '@/lib/i18n/error-text';

type AccountFieldProps<Values extends FieldValues> = Partial<
  Pick<TextFieldProps, 'label' | 'autoFocus' | 'returnKeyType' | 'onSubmitEditing'>
> & {
  control: Control<Values>;
  name: FieldPath<Values>;
  /** "formal" says "vous". */
  tone?: 'formal';
};

/** Keyboard settings for text that must stay as typed. */
export const VERBATIM_INPUT_PROPS = { autoCapitalize: 'none', autoCorrect: false } as const;

function createRules(
  validateValue: (value: string) => string | null,
  tone?: 'formal',
): { validate: (value: string) => string | true } {
  return {
    validate(value) {
      const errorCode = validateValue(value);
      return errorCode === null || getErrorCodeText(errorCode, tone);
    },
  };
}

export function NewLoginField<Values extends FieldValues>({
  tone,
  ...fieldProps
}: AccountFieldProps<Values>): ReactElement {
  const { t } = useTranslation('account');
  return (
    <FormTextField
      {...VERBATIM_INPUT_PROPS}
      label={t('login.label')}
      hint={t('login.hint')}
      rules={createRules(validateLogin, tone)}
      maxLength={MAX_LOGIN_LENGTH}
      inputMode="email"
      autoComplete="username"
      {...fieldProps}
    />
  );
}

export function CurrentPasswordField<Values extends FieldValues>({
  tone,
  ...fieldProps
}: AccountFieldProps<Values>): ReactElement {
  const { t } = useTranslation('account');
  return (
    <FormTextField
      {...VERBATIM_INPUT_PROPS}
      secureTextEntry
      label={t('password.label')}
      rules={{ required: t('password.required', { context: tone }) }}
      autoComplete="current-password"
      {...fieldProps}
    />
  );
}

export function ExistingLoginField<Values extends FieldValues>({
  tone,
  ...fieldProps
}: AccountFieldProps<Values>): ReactElement {
  const { t } = useTranslation('account');
  return (
    <FormTextField
      {...VERBATIM_INPUT_PROPS}
      label={t('login.label')}
      rules={{
        validate: (login: string) => login.trim() !== '' || t('login.required', { context: tone }),
      }}
      maxLength={MAX_LOGIN_LENGTH}
      inputMode="email"
      autoComplete="username"
      {...fieldProps}
    />
  );
}

export function NewPasswordField<Values extends FieldValues>({
  tone,
  ...fieldProps
}: AccountFieldProps<Values>): ReactElement {
  const { t } = useTranslation('account');
  return (
    <FormTextField
      {...VERBATIM_INPUT_PROPS}
      secureTextEntry
      label={t('password.label')}
      hint={t('password.hint')}
      rules={createRules(validateNewPassword, tone)}
      autoComplete="new-password"
      {...fieldProps}
    />
  );
}

export function RecoveryEmailField<Values extends FieldValues>({
  tone,
  ...fieldProps
}: AccountFieldProps<Values>): ReactElement {
  const { t } = useTranslation('account');
  return (
    <FormTextField
      {...VERBATIM_INPUT_PROPS}
      optional
      label={t('recoveryEmail.label')}
      hint={t('recoveryEmail.hint', { context: tone })}
      rules={createRules(validateRecoveryEmail, tone)}
      maxLength={MAX_LOGIN_LENGTH}
      inputMode="email"
      autoComplete="email"
      {...fieldProps}
    />
  );
}

export function DisplayNameField<Values extends FieldValues>({
  tone,
  ...fieldProps
}: AccountFieldProps<Values>): ReactElement {
  const { t } = useTranslation('account');
  return (
    <FormTextField
      label={t('displayName.label')}
      hint={t('displayName.hint', { context: tone })}
      rules={createRules(validateDisplayName, tone)}
      maxLength={MAX_DISPLAY_NAME_LENGTH}
      autoCorrect={false}
      autoComplete="off"
      {...fieldProps}
    />
  );
}
