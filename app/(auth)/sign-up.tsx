import { Stack, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PrivacySheet } from '@/components/account/privacy-sheet';
import { CredentialsStep, IdentityStep, SubjectsStep } from '@/components/account/sign-up-steps';
import { SubmitFooter } from '@/components/account/submit-footer';
import { Button } from '@/components/ui/button';
import { StackHeader } from '@/components/ui/header';
import { ProgressBar } from '@/components/ui/progress';
import { Screen } from '@/components/ui/screen';
import { SPACING } from '@/constants/theme';
import { useSignUpForm } from '@/hooks/account/use-sign-up-form';
import { useHardwareBack } from '@/hooks/navigation/use-hardware-back';
import { getRoleTone } from '@/lib/account/role-tone';
import { parseSignUpRole } from '@/lib/account/sign-up';

export default function SignUpScreen(): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const role = parseSignUpRole(useLocalSearchParams().role);
  const { form, step, stepIndex, stepCount, submitStep, showPreviousStep } = useSignUpForm(role);
  const [isPrivacyOpen, setIsPrivacyOpen] = useState(false);
  const tone = getRoleTone(role);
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
    <SubmitFooter
      control={form.control}
      label={position === stepCount ? t('signUp.submit') : t('common:actions.continue')}
      onSubmit={submitStep}
    />
  );

  return (
    <Screen header={header} footer={footer} contentStyle={styles.content}>
      <Stack.Screen options={{ gestureEnabled: stepIndex === 0 }} />
      {step.name === 'credentials' && (
        <>
          <CredentialsStep form={form} role={role} onSubmit={submitStep} />
          <Button
            compact
            variant="plain"
            icon="shield-checkmark-outline"
            label={t('signUp.privacy', { context: tone })}
            onPress={() => setIsPrivacyOpen(true)}
          />
        </>
      )}
      {step.name === 'identity' && <IdentityStep form={form} />}
      {step.name === 'subjects' && <SubjectsStep form={form} />}
      {isPrivacyOpen && <PrivacySheet tone={tone} onClose={() => setIsPrivacyOpen(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xl },
});
