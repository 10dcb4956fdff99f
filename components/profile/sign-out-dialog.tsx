import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { useAuthSession } from '@/contexts/auth-context';
import { useProfile } from '@/hooks/account/use-profile';
import { useQueuedEdits } from '@/hooks/sync/use-queued-edits';

export function SignOutDialog({
  tone,
  onCancel,
}: {
  tone?: 'formal';
  onCancel: () => void;
}): ReactElement {
  const { t } = useTranslation('account');
  const session = useAuthSession();
  const { login } = useProfile();
  const unsentEditCount = useQueuedEdits().length;
  const hasUnsentEdits = unsentEditCount > 0;
  return (
    <ConfirmDialog
      visible
      icon={hasUnsentEdits ? 'cloud-offline' : 'log-out'}
      destructive={hasUnsentEdits}
      title={t('signOut.title')}
      message={
        hasUnsentEdits
          ? t('signOut.unsent', { count: unsentEditCount })
          : t('signOut.message', { context: tone, login })
      }
      confirmLabel={t('signOut.confirm')}
      onConfirm={() => void session.signOut()}
      onCancel={onCancel}
    />
  );
}
