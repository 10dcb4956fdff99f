import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { IconButton } from '@/components/ui/icon-button';
import type { Decision } from '@/hooks/moderation/use-moderation';
import { buildRequest, type Schema } from '@/lib/api/api-request';

type SuspendButtonProps = { author: Schema<'Author'>; onDecide: (decision: Decision) => void };

export function SuspendButton({ author, onDecide }: SuspendButtonProps): ReactElement {
  const { t } = useTranslation('moderation');
  const [isConfirming, setIsConfirming] = useState(false);
  const name = author.display_name;

  function suspendAuthor(): void {
    setIsConfirming(false);
    onDecide({
      request: buildRequest('post', '/moderation/accounts/{id}/suspend', {
        path: { id: author.id },
      }),
      message: t('suspension.done', { name }),
    });
  }

  return (
    <>
      <IconButton
        icon="ban-outline"
        color="danger"
        label={t('suspension.action', { name })}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        destructive
        icon="ban"
        visible={isConfirming}
        title={t('suspension.title', { name })}
        message={t('suspension.message')}
        confirmLabel={t('suspension.confirm')}
        onConfirm={suspendAuthor}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
