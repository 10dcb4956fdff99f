import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { PrivacySheet } from '@/components/account/privacy-sheet';
import { ListGroup, ListRow } from '@/components/ui/list-row';
import { useTheme } from '@/contexts/theme-context';
import { useProfile } from '@/hooks/account/use-profile';
import { useAccountActions } from '@/hooks/profile/use-account-actions';
import { useUpdateProfile } from '@/hooks/profile/use-update-profile';

import { DeletionSheet, PasswordChangeSheet } from './password-sheets';
import { RecoveryEmailSheet } from './profile-sheets';
import { SignOutDialog } from './sign-out-dialog';

type Overlay = 'recoveryEmail' | 'password' | 'privacy' | 'deletion' | 'signOut';

/** The settings that students and parents share, with their sheets. */
export function AccountSettings({ tone }: { tone?: 'formal' }): ReactElement {
  const { t } = useTranslation('account');
  const { colors } = useTheme();
  const profile = useProfile();
  const updateProfile = useUpdateProfile();
  const { changePassword, deleteAccount, dataExport } = useAccountActions(tone);
  const [overlay, setOverlay] = useState<Overlay>();
  const sheetProps = { tone, onClose: () => setOverlay(undefined) };

  return (
    <>
      <ListGroup title={t('settings.account')}>
        <ListRow
          icon="mail"
          tone="blue"
          title={t('recoveryEmail.label')}
          subtitle={profile.recovery_email ?? t('recoveryEmail.none')}
          onPress={() => setOverlay('recoveryEmail')}
        />
        <ListRow
          icon="key"
          tone="ochre"
          title={t('passwordChange.title')}
          onPress={() => setOverlay('password')}
        />
        <ListRow
          icon="log-out"
          tone="slate"
          title={t('signOut.action')}
          onPress={() => setOverlay('signOut')}
        />
      </ListGroup>
      <ListGroup title={t('settings.data')}>
        <ListRow
          icon="shield-checkmark"
          tone="green"
          title={t('privacy.title')}
          onPress={() => setOverlay('privacy')}
        />
        <ListRow
          icon="download"
          tone="teal"
          title={t('export.title')}
          subtitle={t('export.hint')}
          disabled={dataExport.isPending}
          trailing={dataExport.isPending ? <ActivityIndicator color={colors.primary} /> : undefined}
          onPress={() => dataExport.mutate()}
        />
        <ListRow
          destructive
          icon="trash"
          title={t('deletion.title')}
          onPress={() => setOverlay('deletion')}
        />
      </ListGroup>
      {overlay === 'recoveryEmail' && (
        <RecoveryEmailSheet {...sheetProps} profile={profile} onSave={updateProfile} />
      )}
      {overlay === 'password' && (
        <PasswordChangeSheet {...sheetProps} sendRequest={changePassword} />
      )}
      {overlay === 'privacy' && <PrivacySheet {...sheetProps} />}
      {overlay === 'deletion' && <DeletionSheet {...sheetProps} sendRequest={deleteAccount} />}
      {overlay === 'signOut' && <SignOutDialog tone={tone} onCancel={sheetProps.onClose} />}
    </>
  );
}
