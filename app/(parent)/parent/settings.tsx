import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountSettings } from '@/components/profile/account-settings';
import { AppearancePicker } from '@/components/profile/appearance-picker';
import { StackHeader } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { useProfile } from '@/hooks/account/use-profile';

export default function ParentSettingsScreen(): ReactElement {
  const { t } = useTranslation(['parent', 'profile']);
  const { login } = useProfile();
  return (
    <Screen header={<StackHeader title={t('settings')} subtitle={t('profile:login', { login })} />}>
      <AppearancePicker />
      <AccountSettings tone="formal" />
    </Screen>
  );
}
