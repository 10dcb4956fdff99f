import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ui/confirm-dialog';

type RevocationDialogProps = {
  /** Null for a code that nobody has used. */
  parentName: string | null;
  onConfirm: () => void;
  onClose: () => void;
};

export function RevocationDialog({
  parentName,
  onConfirm,
  onClose,
}: RevocationDialogProps): ReactElement {
  const { t } = useTranslation('profile');
  const action = parentName === null ? 'cancel' : 'revoke';
  return (
    <ConfirmDialog
      visible
      destructive
      icon="unlink"
      title={t(`parents.${action}Title`, { name: parentName })}
      message={t(`parents.${action}Message`)}
      confirmLabel={t(`parents.${action}Confirm`)}
      cancelLabel={t('parents.keep')}
      onConfirm={() => {
        onClose();
        onConfirm();
      }}
      onCancel={onClose}
    />
  );
}
