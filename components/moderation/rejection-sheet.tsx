import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';
import { ChipGroup } from '@/components/ui/chip-group';
import { TextField } from '@/components/ui/text-field';

const MAX_REASON_LENGTH = 500;
const PRESETS = [
  'mistakes',
  'incomplete',
  'copied',
  'personal',
  'inappropriate',
  'misfiled',
] as const;

type RejectionSheetProps = {
  title: string;
  isSending: boolean;
  /** Why the last attempt failed. */
  error: string | undefined;
  onSubmit: (reason: string) => void;
  onClose: () => void;
};

export function RejectionSheet({
  title,
  isSending,
  error,
  onSubmit,
  onClose,
}: RejectionSheetProps): ReactElement {
  const { t } = useTranslation('moderation');
  const [reason, setReason] = useState('');
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const isMissing = reason.trim() === '';
  const options = PRESETS.map((preset) => ({
    label: t(`presets.${preset}.label`),
    value: t(`presets.${preset}.text`) as string,
  }));

  function submitReason(): void {
    setWasSubmitted(true);
    if (!isMissing) onSubmit(reason);
  }

  return (
    <BottomSheet
      visible
      title={title}
      subtitle={t('rejection.subtitle')}
      hasUnsavedChanges={!isMissing && !options.some(({ value }) => value === reason)}
      onClose={onClose}
      footer={
        <Button
          variant="danger"
          label={t('rejection.send')}
          loading={isSending}
          onPress={submitReason}
        />
      }
    >
      <ChipGroup options={options} value={reason} onChange={setReason} />
      <TextField
        multiline
        showCounter
        label={t('rejection.reason')}
        maxLength={MAX_REASON_LENGTH}
        value={reason}
        error={wasSubmitted && isMissing ? t('rejection.missing') : error}
        onChangeText={setReason}
      />
    </BottomSheet>
  );
}
