import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { StackHeader } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import type { ScanStep } from '@/lib/scan/scan-draft';

type ScanHeaderProps = {
  step: ScanStep;
  onBack: () => void;
  /** Undefined while there is nothing to discard. */
  onDiscard?: () => void;
};

const STEP_POSITIONS: Record<ScanStep, number> = { timetable: 1, homework: 2, review: 3 };

export function ScanHeader({ step, onBack, onDiscard }: ScanHeaderProps): ReactElement {
  const { t } = useTranslation('scan');
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  return (
    <>
      <StackHeader
        title={t(`${step}.title`)}
        subtitle={t('step', { position: STEP_POSITIONS[step] })}
        leadingButton={step === 'review' ? 'back' : 'close'}
        onBack={onBack}
        actions={
          onDiscard && (
            <IconButton
              icon="trash-outline"
              label={t('discard.action')}
              onPress={() => setIsConfirmingDiscard(true)}
            />
          )
        }
      />
      <ConfirmDialog
        destructive
        visible={isConfirmingDiscard}
        icon="trash"
        title={t('discard.title')}
        message={t('discard.message')}
        confirmLabel={t('discard.confirm')}
        cancelLabel={t('discard.cancel')}
        onConfirm={() => {
          setIsConfirmingDiscard(false);
          onDiscard?.();
        }}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    </>
  );
}
