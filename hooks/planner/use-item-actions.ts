import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/ui/toast';
import { useEnqueueEdit } from '@/hooks/sync/use-enqueue-edit';
import { formatLongDate } from '@/lib/dates/format-date';
import { joinDetails } from '@/lib/planner/day-labels';
import type { ItemValues } from '@/lib/planner/form-values';
import { createItemEdit, deleteItemEdit, updateItemEdit } from '@/lib/planner/item-edits';
import { buildItemPatch, type ItemChanges } from '@/lib/planner/patches';
import type { PlannerItem } from '@/lib/planner/planner-types';
import { computeReviewSessions } from '@/lib/planner/review-schedule';

import { useScheduleContext } from './use-schedule-context';

/** Each action resolves to true once its edit is on disk. */
type ItemActions = {
  createItem: (values: ItemValues) => Promise<boolean>;
  updateItem: (item: PlannerItem, changes: ItemChanges, undoMessage?: string) => Promise<boolean>;
  deleteItem: (item: PlannerItem) => Promise<boolean>;
};

export function useItemActions(): ItemActions {
  const { t } = useTranslation('planner');
  const { showToast } = useToast();
  const enqueueEdit = useEnqueueEdit();
  const getScheduleContext = useScheduleContext();

  return {
    async createItem(values) {
      const context = getScheduleContext();
      const item = { ...values, id: context.createId(), done: false };
      const sessions = computeReviewSessions(item, context);
      const isSaved = await enqueueEdit(createItemEdit, { ...item, planned_sessions: sessions });
      const message = joinDetails(
        t('toast.added', { date: formatLongDate(item.due_date) }),
        sessions.length > 0 && t('item.plannedSessions', { count: sessions.length }),
      );
      if (isSaved) showToast({ message });
      return isSaved;
    },
    async updateItem(item, changes, undoMessage) {
      const patch = buildItemPatch(item, changes, getScheduleContext());
      return patch === null || enqueueEdit(updateItemEdit, { id: item.id, patch }, { undoMessage });
    },
    deleteItem: ({ id, type }) =>
      enqueueEdit(deleteItemEdit, { id }, { undoMessage: t(`toast.deleted.${type}`) }),
  };
}
