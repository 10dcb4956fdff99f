import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountSettings } from '@/components/profile/account-settings';
import { AppearancePicker } from '@/components/profile/appearance-picker';
import { IdentityCard } from '@/components/profile/identity-card';
import { GradeSheet, NicknameSheet, SubjectsSheet } from '@/components/profile/profile-sheets';
import { TabHeader } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { ListGroup, ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { SwitchRow } from '@/components/ui/switch-row';
import { useProfile } from '@/hooks/account/use-profile';
import { useNicknameRefusal, useUpdateProfile } from '@/hooks/profile/use-update-profile';
import { useCollection } from '@/hooks/sync/use-collection';
import { profileCollection } from '@/lib/account/profile-collection';
import { formatTime } from '@/lib/dates/format-date';

export default function ProfileScreen(): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const profile = useProfile();
  const { refetch } = useCollection(profileCollection);
  const updateProfile = useUpdateProfile();
  const nicknameRefusal = useNicknameRefusal();
  const [sheet, setSheet] = useState<'nickname' | 'grade' | 'subjects'>();
  const sheetProps = { profile, onSave: updateProfile, onClose: () => setSheet(undefined) };
  const remindersSummary = t(
    profile.reminders_enabled ? 'reminders.summaryOn' : 'reminders.summaryOff',
    { time: formatTime(profile.review_time) },
  );

  return (
    <Screen
      header={<TabHeader title={t('title')} subtitle={t('login', { login: profile.login })} />}
      onRefresh={refetch}
    >
      <IdentityCard
        name={profile.display_name}
        detail={t('summary', { grade: profile.grade, level: profile.level })}
        action={
          <IconButton
            icon="pencil"
            color="primary"
            label={t('nickname.edit')}
            onPress={() => setSheet('nickname')}
          />
        }
      />
      {nicknameRefusal ? (
        <Notice
          tone="danger"
          title={t('nickname.refused', { name: profile.display_name })}
          message={nicknameRefusal}
        />
      ) : null}
      <ListGroup title={t('groups.school')}>
        <ListRow
          icon="school"
          tone="blue"
          title={t('common:grade.label')}
          value={profile.grade ?? undefined}
          onPress={() => setSheet('grade')}
        />
        <ListRow
          icon="book"
          tone="rose"
          title={t('subjects')}
          value={String(profile.subjects.length)}
          onPress={() => setSheet('subjects')}
        />
        <ListRow
          icon="grid"
          tone="violet"
          title={t('timetable')}
          onPress={() => router.navigate('/timetable')}
        />
        <ListRow
          icon="notifications"
          tone="ochre"
          title={t('reminders.title')}
          subtitle={remindersSummary}
          onPress={() => router.navigate('/settings/reminders')}
        />
      </ListGroup>
      <ListGroup title={t('groups.sharing')}>
        <ListRow
          icon="people"
          tone="clay"
          title={t('parents.title')}
          subtitle={t('parents.rowHint')}
          onPress={() => router.navigate('/settings/parents')}
        />
        <SwitchRow
          icon="podium"
          tone="teal"
          title={t('ranking.toggle')}
          subtitle={t('ranking.toggleHint')}
          value={profile.visible_in_ranking}
          onChange={(isVisible) => void updateProfile({ visible_in_ranking: isVisible })}
        />
        <ListRow
          icon="ban"
          tone="slate"
          title={t('blockedAuthors.title')}
          onPress={() => router.navigate('/settings/blocked-authors')}
        />
      </ListGroup>
      <AppearancePicker />
      <AccountSettings />
      {sheet === 'nickname' && <NicknameSheet {...sheetProps} />}
      {sheet === 'grade' && <GradeSheet {...sheetProps} />}
      {sheet === 'subjects' && <SubjectsSheet {...sheetProps} />}
    </Screen>
  );
}
