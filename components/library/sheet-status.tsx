import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import { Notice } from '@/components/ui/notice';
import type { SheetSummary } from '@/lib/library/sheet-draft';

const STATUS_APPEARANCES = {
  draft: { tone: 'neutral', icon: 'create' },
  pending: { tone: 'warning', icon: 'hourglass' },
  published: { tone: 'success', icon: 'checkmark-circle' },
  rejected: { tone: 'danger', icon: 'close-circle' },
} as const;

export function SheetStatusBadge({ status }: Pick<SheetSummary, 'status'>): ReactElement {
  const { t } = useTranslation('library');
  return <Badge {...STATUS_APPEARANCES[status]} label={t(`status.${status}`)} />;
}

/** Tells an author why their sheet is not in the library. */
export function SheetStatusNotice({
  sheet: { status, reject_reason },
}: {
  sheet: SheetSummary;
}): ReactElement | null {
  const { t } = useTranslation('library');
  if (status === 'published') return null;
  return (
    <Notice
      {...STATUS_APPEARANCES[status]}
      title={t(status === 'rejected' ? 'rejectionReason' : `status.${status}`)}
      message={t(`statusHint.${status}`, { reason: reject_reason })}
    />
  );
}
