import type { Schema } from '@/lib/api/api-request';

export type Holiday = Schema<'Holiday'>;
export type PlannedSession = Schema<'PlannedSession'>;
export type PlannerItem = Schema<'PlannerItem'>;
export type PlannerItemCreate = Schema<'PlannerItemCreate'>;
export type PlannerItemPatch = Schema<'PlannerItemPatch'>;
export type PlannerItemType = Schema<'PlannerItemType'>;
export type ReviewSession = Schema<'ReviewSession'>;
export type ReviewSessionPatch = Schema<'ReviewSessionPatch'>;
export type TimetableSlot = Schema<'TimetableSlot'>;
export type TimetableSlotPatch = Schema<'TimetableSlotPatch'>;
export type WeekRotation = Schema<'WeekRotation'>;
