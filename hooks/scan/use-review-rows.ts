import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/ui/toast';
import { useScheduleContext } from '@/hooks/planner/use-schedule-context';
import { useCollection } from '@/hooks/sync/use-collection';
import { itemsCollection } from '@/lib/planner/collections';
import { computeReviewSessions } from '@/lib/planner/review-schedule';
import { findDuplicateRowIds, listSelectedRows } from '@/lib/scan/duplicates';
import type { ReviewRow } from '@/lib/scan/review-row';
import { discardRow, saveRow } from '@/lib/scan/scan-draft';

import type { ScanDraftControls } from './use-scan-draft';

type ReviewRows = {
  duplicateIds: ReadonlySet<string>;
  /** The rows that Confirm applies to. */
  selectedRows: ReviewRow[];
  /** How many review sessions the row would get. */
  countSessions: (row: ReviewRow) => number;
  changeRow: (row: ReviewRow) => void;
  /** Offers Undo. */
  deleteRow: (row: ReviewRow) => void;
};

export function useReviewRows({ draft: { rows }, updateDraft }: ScanDraftControls): ReviewRows {
  const { t } = useTranslation('scan');
  const { showToast } = useToast();
  const getScheduleContext = useScheduleContext();
  const { data: items } = useCollection(itemsCollection);
  const duplicateIds = useMemo(() => findDuplicateRowIds(rows, items ?? []), [rows, items]);

  return {
    duplicateIds,
    selectedRows: listSelectedRows(rows, duplicateIds),
    countSessions(row) {
      if (row.kind === 'slot' || row.values.due_date === null) return 0;
      const item = {
        id: row.id,
        type: row.values.type,
        due_date: row.values.due_date,
        done: false,
      };
      return computeReviewSessions(item, getScheduleContext()).length;
    },
    changeRow: (row) => updateDraft((draft) => saveRow(draft, row)),
    deleteRow(row) {
      const index = rows.findIndex(({ id }) => id === row.id);
      updateDraft((draft) => discardRow(draft, row.id));
      showToast({
        message: t('review.deleted'),
        tone: 'neutral',
        icon: 'trash',
        onUndo: () => updateDraft((draft) => saveRow(draft, row, index)),
      });
    },
  };
}
