import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CredentialsStep, IdentityStep, SubjectsStep } from '@/components/account/sign-up-steps';
import { Button } from '@/components/ui/button';
import { StackHeader } from '@/components/ui/header';
import { Notice } from '@/components/ui/notice';
import { ProgressBar } from '@/components/ui/progress';
import { Screen } from '@/components/ui/screen';
import { SPACING } from '@/constants/theme';
import { useSignUpForm } from '@/hooks/account/use-sign-up-form';
import { useHardwareBack } from '@/hooks/navigation/use-hardware-back';
import { parseSignUpRole } from '@/lib/account/sign-up';

export default function SignUpScreen(): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const role = parseSignUpRole(useLocalSearchParams().role);
  const { form, step, stepIndex, stepCount, submitStep, showPreviousStep } = useSignUpForm(role);
  const { errors, isSubmitting } = form.formState;
  const position = stepIndex + 1;
  useHardwareBack(showPreviousStep);

  const header = (
    <StackHeader onBack={showPreviousStep}>
      {stepCount > 1 && (
        <ProgressBar
          value={position / stepCount}
          label={t('signUp.progress', { position, total: stepCount })}
        />
      )}
    </StackHeader>
  );
  const footer = (
    <>
      {errors.root?.message ? <Notice tone="danger" message={errors.root.message} /> : null}
      <Button
        label={position === stepCount ? t('signUp.submit') : t('common:actions.continue')}
        loading={isSubmitting}
        onPress={submitStep}
      />
    </>
  );

  return (
    <Screen header={header} footer={footer} contentStyle={styles.content}>
      <Stack.Screen options={{ gestureEnabled: stepIndex === 0 }} />
      {step.name === 'credentials' && (
        <CredentialsStep form={form} role={role} onSubmit={submitStep} />
      )}
      {step.name === 'identity' && <IdentityStep form={form} />}
      {step.name === 'subjects' && <SubjectsStep form={form} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xl },
});
