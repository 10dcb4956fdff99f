import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ExistingLoginField, NewPasswordField } from '@/components/account/account-fields';
import { FormHeading } from '@/components/account/form-heading';
import { SubmitFooter } from '@/components/account/submit-footer';
import { Button } from '@/components/ui/button';
import { FormTextField } from '@/components/ui/form-text-field';
import { StackHeader } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { useToast } from '@/components/ui/toast';
import { SPACING } from '@/constants/theme';
import { useAuthSession } from '@/contexts/auth-context';
import { useErrorToast } from '@/hooks/api/use-error-toast';
import { useHardwareBack } from '@/hooks/navigation/use-hardware-back';
import { createRequestSubmit } from '@/lib/account/request-submit';
import { getRoleTone } from '@/lib/account/role-tone';
import { parseSignUpRole } from '@/lib/account/sign-up';

const RESET_CODE_PATTERN = /^\s*(\d\s*){8}$/;

export default function ResetPasswordScreen(): ReactElement {
  const { t } = useTranslation('account');
  const session = useAuthSession();
  const { showToast } = useToast();
  const tone = getRoleTone(parseSignUpRole(useLocalSearchParams().role));
  const showError = useErrorToast(tone);
  const form = useForm({ defaultValues: { login: '', code: '', new_password: '' } });
  const { control } = form;
  const [requestedLogin, setRequestedLogin] = useState<string>();
  const showLoginStep = requestedLogin ? () => setRequestedLogin(undefined) : undefined;
  useHardwareBack(showLoginStep);

  async function requestCode(login: string): Promise<void> {
    await session.anonymousApi.request('post', '/auth/password-reset', { body: { login } });
    setRequestedLogin(login);
  }

  function resendCode(login: string): void {
    requestCode(login).then(() => showToast({ message: t('reset.resent') }), showError);
  }

  const submitStep = createRequestSubmit(form, {
    tone,
    fieldsByErrorCode: { reset_code_invalid: 'code', password_too_long: 'new_password' },
    sendRequest: ({ login, code, new_password }) =>
      requestedLogin
        ? session.confirmPasswordReset({ login: requestedLogin, code, new_password })
        : requestCode(login.trim()),
  });

  return (
    <Screen
      header={<StackHeader onBack={showLoginStep} />}
      footer={
        <SubmitFooter
          control={control}
          label={t(requestedLogin ? 'reset.submit' : 'reset.send')}
          onSubmit={submitStep}
        />
      }
      contentStyle={styles.content}
    >
      {requestedLogin ? (
        <>
          <FormHeading
            title={t('reset.codeTitle', { context: tone })}
            message={t('reset.codeMessage', { login: requestedLogin })}
          />
          <FormTextField
            autoFocus
            control={control}
            name="code"
            label={t('reset.codeLabel')}
            rules={{ validate: (code) => RESET_CODE_PATTERN.test(code) || t('reset.codeRequired') }}
            inputMode="numeric"
            autoComplete="one-time-code"
          />
          <NewPasswordField
            control={control}
            name="new_password"
            tone={tone}
            label={t('passwordChange.new')}
            returnKeyType="go"
            onSubmitEditing={submitStep}
          />
          <Button
            compact
            variant="plain"
            label={t('reset.resend')}
            onPress={() => resendCode(requestedLogin)}
          />
        </>
      ) : (
        <>
          <FormHeading title={t('reset.title')} message={t('reset.message', { context: tone })} />
          <ExistingLoginField
            autoFocus
            control={control}
            name="login"
            tone={tone}
            returnKeyType="go"
            onSubmitEditing={submitStep}
          />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xl },
});
