import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';
import { CheckMark } from '@/components/ui/checkbox';
import { ListGroup, ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import type { Schema } from '@/lib/api/api-request';

const REASONS = [
  'harassment',
  'inappropriate',
  'personal_information',
  'incorrect',
  'spam',
  'other',
] as const;

type ReportSheetProps = {
  kind: 'sheet' | 'comment';
  isSending: boolean;
  error: string | undefined;
  onSubmit: (reason: Schema<'ReportReason'>) => void;
  onClose: () => void;
};

export function ReportSheet({
  kind,
  isSending,
  error,
  onSubmit,
  onClose,
}: ReportSheetProps): ReactElement {
  const { t } = useTranslation('library');
  const [reason, setReason] = useState<Schema<'ReportReason'>>();
  return (
    <BottomSheet
      visible
      title={t(`report.${kind}`)}
      subtitle={t('report.anonymous')}
      onClose={onClose}
      footer={
        <>
          {error && <Notice tone="danger" message={error} />}
          <Button
            label={t('report.send')}
            disabled={!reason}
            loading={isSending}
            onPress={() => reason && onSubmit(reason)}
          />
        </>
      }
    >
      <ListGroup>
        {REASONS.map((option) => (
          <ListRow
            key={option}
            role="radio"
            aria-checked={option === reason}
            title={t(`report.reasons.${option}`)}
            trailing={<CheckMark checked={option === reason} />}
            onPress={() => setReason(option)}
          />
        ))}
      </ListGroup>
      {reason === 'harassment' && <Notice message={t('report.harassmentHelp')} />}
    </BottomSheet>
  );
}
