import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';

import { useEnqueueEdit } from '@/hooks/sync/use-enqueue-edit';
import { updateProfileEdit } from '@/lib/account/profile-collection';
import type { CalendarDate } from '@/lib/dates/calendar-date';
import type { SlotValues } from '@/lib/planner/form-values';
import { buildSlotPatch } from '@/lib/planner/patches';
import type { Holiday, TimetableSlot, WeekRotation } from '@/lib/planner/planner-types';
import { createSlotEdit, deleteSlotEdit, updateSlotEdit } from '@/lib/planner/slot-edits';
import { computeWeekAMonday } from '@/lib/planner/timetable';

/** Each action resolves to true once its edit is on disk. */
export type TimetableActions = {
  createSlot: (values: SlotValues) => Promise<boolean>;
  updateSlot: (slot: TimetableSlot, values: SlotValues) => Promise<boolean>;
  deleteSlot: (slot: TimetableSlot) => Promise<boolean>;
  setWeekRotation: (date: CalendarDate, rotation: WeekRotation) => Promise<boolean>;
  setHolidays: (holidays: Holiday[], undoMessage?: string) => Promise<boolean>;
};

export function useTimetableActions(): TimetableActions {
  const { t } = useTranslation('timetable');
  const enqueueEdit = useEnqueueEdit();

  return {
    createSlot: (values) => enqueueEdit(createSlotEdit, { ...values, id: randomUUID() }),
    async updateSlot(slot, values) {
      const patch = buildSlotPatch(slot, values);
      return patch === null || enqueueEdit(updateSlotEdit, { id: slot.id, patch });
    },
    deleteSlot: ({ id }) => enqueueEdit(deleteSlotEdit, { id }, { undoMessage: t('slot.deleted') }),
    setWeekRotation: (date, rotation) =>
      enqueueEdit(updateProfileEdit, { week_a_monday: computeWeekAMonday(date, rotation) }),
    setHolidays: (holidays, undoMessage) =>
      enqueueEdit(updateProfileEdit, { holidays }, { undoMessage }),
  };
}
