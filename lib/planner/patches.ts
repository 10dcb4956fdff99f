import { pickChangedFields } from '@/lib/sync/changed-fields';

import type { ItemValues, SlotValues } from './form-values';
import type { PlannerItem, PlannerItemPatch, TimetableSlotPatch } from './planner-types';
import { computeReviewSessions, type ScheduleContext } from './review-schedule';

export type ItemChanges = Omit<PlannerItemPatch, 'planned_sessions'>;

const RESCHEDULING_FIELDS = ['due_date', 'type', 'done'] as const;

/**
 * Returns the edit that gives `item` the values of `changes`: only the fields that differ, with
 * the new planned sessions when one of them regenerates the sessions. Null when nothing differs.
 */
export function buildItemPatch(
  item: PlannerItem,
  changes: ItemChanges,
  context: ScheduleContext,
): PlannerItemPatch | null {
  const patch = pickChangedFields<ItemChanges>(item, changes);
  if (patch === null) return null;
  const changedItem = { ...item, ...patch };
  const isOrWasTest = item.type === 'test' || changedItem.type === 'test';
  if (!isOrWasTest || !RESCHEDULING_FIELDS.some((field) => field in patch)) return patch;
  return { ...patch, planned_sessions: computeReviewSessions(changedItem, context) };
}

/** Returns the values that the student changed in the form of `item`. */
export function buildItemChanges(item: PlannerItem, values: ItemValues): ItemChanges {
  return pickChangedFields<ItemValues>(item, values) ?? {};
}

/** The two times travel together, so that edits from two phones never end a class before it starts. */
export function buildSlotPatch(slot: SlotValues, values: SlotValues): TimetableSlotPatch | null {
  const patch = pickChangedFields(slot, values);
  if (!patch?.start_time && !patch?.end_time) return patch;
  return { ...patch, start_time: values.start_time, end_time: values.end_time };
}
