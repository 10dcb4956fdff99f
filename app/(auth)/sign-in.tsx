import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CurrentPasswordField, ExistingLoginField } from '@/components/account/account-fields';
import { FormHeading } from '@/components/account/form-heading';
import { SubmitFooter } from '@/components/account/submit-footer';
import { Button } from '@/components/ui/button';
import { StackHeader } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { SPACING } from '@/constants/theme';
import { useAuthSession } from '@/contexts/auth-context';
import { createRequestSubmit } from '@/lib/account/request-submit';
import { getRoleTone } from '@/lib/account/role-tone';
import { parseSignUpRole } from '@/lib/account/sign-up';

export default function SignInScreen(): ReactElement {
  const { t } = useTranslation('account');
  const session = useAuthSession();
  const role = parseSignUpRole(useLocalSearchParams().role);
  const context = getRoleTone(role);
  const form = useForm({ defaultValues: { login: '', password: '' } });
  const { control, setFocus } = form;
  const submitCredentials = createRequestSubmit(form, {
    tone: context,
    sendRequest: ({ login, password }) => session.signIn({ login: login.trim(), password }),
  });
  const footer = (
    <SubmitFooter control={control} label={t('signIn.submit')} onSubmit={submitCredentials} />
  );

  return (
    <Screen header={<StackHeader />} footer={footer} contentStyle={styles.content}>
      <FormHeading
        title={t('signIn.title', { context })}
        message={t('signIn.message', { context })}
      />
      <ExistingLoginField
        autoFocus
        control={control}
        name="login"
        tone={context}
        returnKeyType="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <CurrentPasswordField
        control={control}
        name="password"
        tone={context}
        returnKeyType="go"
        onSubmitEditing={submitCredentials}
      />
      <Button
        compact
        variant="plain"
        label={t('signIn.forgotPassword')}
        onPress={() => router.navigate({ pathname: '/reset-password', params: { role } })}
        style={styles.forgotPassword}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xl },
  forgotPassword: { alignSelf: 'flex-start', marginTop: -SPACING.md, paddingHorizontal: 0 },
});
