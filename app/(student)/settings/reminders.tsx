import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { TimeField } from '@/components/ui/date-time-field';
import { StackHeader } from '@/components/ui/header';
import { ListGroup } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { SwitchRow } from '@/components/ui/switch-row';
import { useProfile } from '@/hooks/account/use-profile';
import { useReminderPermission } from '@/hooks/profile/use-reminder-permission';
import { useUpdateProfile } from '@/hooks/profile/use-update-profile';

export default function RemindersScreen(): ReactElement {
  const { t } = useTranslation('profile');
  const profile = useProfile();
  const updateProfile = useUpdateProfile();
  const permission = useReminderPermission(profile.reminders_enabled);

  return (
    <Screen header={<StackHeader title={t('reminders.title')} />}>
      <ListGroup>
        <SwitchRow
          icon="notifications"
          tone="ochre"
          title={t('reminders.toggle')}
          subtitle={t('reminders.toggleHint')}
          value={profile.reminders_enabled}
          onChange={(isEnabled) => void updateProfile({ reminders_enabled: isEnabled })}
        />
      </ListGroup>
      {permission.isDenied && (
        <>
          <Notice
            tone="warning"
            title={t('reminders.deniedTitle')}
            message={t('reminders.deniedMessage')}
          />
          <Button
            variant="tinted"
            icon="settings-outline"
            label={t('reminders.openSettings')}
            onPress={permission.openSettings}
          />
        </>
      )}
      <Card>
        <TimeField
          label={t('reminders.time')}
          hint={t('reminders.timeHint')}
          value={profile.review_time}
          onChange={(time) => void updateProfile({ review_time: time })}
        />
      </Card>
    </Screen>
  );
}
