import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { VERBATIM_INPUT_PROPS } from '@/components/account/account-fields';
import { FormHeading } from '@/components/account/form-heading';
import { Button } from '@/components/ui/button';
import { FormTextField } from '@/components/ui/form-text-field';
import { StackHeader } from '@/components/ui/header';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { SPACING } from '@/constants/theme';
import { useAuthSession } from '@/contexts/auth-context';
import { MAX_LOGIN_LENGTH } from '@/lib/account/account-rules';
import { getRoleTone } from '@/lib/account/role-tone';
import { parseSignUpRole } from '@/lib/account/sign-up';
import { getErrorText } from '@/lib/i18n/error-text';

export default function SignInScreen(): ReactElement {
  const { t } = useTranslation('account');
  const session = useAuthSession();
  const role = parseSignUpRole(useLocalSearchParams().role);
  const context = getRoleTone(role);
  const { control, handleSubmit, setError, setFocus, formState } = useForm({
    defaultValues: { login: '', password: '' },
  });
  const failureMessage = formState.errors.root?.message;

  const submitCredentials = handleSubmit(async ({ login, password }) => {
    try {
      await session.signIn({ login: login.trim(), password });
    } catch (error) {
      setError('root', { message: getErrorText(error, context) });
    }
  });

  const footer = (
    <>
      {failureMessage ? <Notice tone="danger" message={failureMessage} /> : null}
      <Button
        label={t('signIn.submit')}
        loading={formState.isSubmitting}
        onPress={() => void submitCredentials()}
      />
    </>
  );

  return (
    <Screen header={<StackHeader />} footer={footer} contentStyle={styles.content}>
      <FormHeading
        title={t('signIn.title', { context })}
        message={t('signIn.message', { context })}
      />
      <FormTextField
        {...VERBATIM_INPUT_PROPS}
        autoFocus
        control={control}
        name="login"
        label={t('login.label')}
        rules={{ validate: (login) => login.trim() !== '' || t('login.required', { context }) }}
        maxLength={MAX_LOGIN_LENGTH}
        inputMode="email"
        autoComplete="username"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormTextField
        {...VERBATIM_INPUT_PROPS}
        secureTextEntry
        control={control}
        name="password"
        label={t('password.label')}
        rules={{ required: t('password.required', { context }) }}
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={() => void submitCredentials()}
      />
      <Button
        compact
        variant="plain"
        label={t('signIn.forgotPassword')}
        onPress={() => router.push({ pathname: '/reset-password', params: { role } })}
        style={styles.forgotPassword}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xl },
  forgotPassword: { alignSelf: 'flex-start', marginTop: -SPACING.md, paddingHorizontal: 0 },
});
