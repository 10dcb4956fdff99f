import type { components } from '@/lib/api/schema.generated';

type Schemas = components['schemas'];

export type Holiday = Schemas['Holiday'];
export type PlannedSession = Schemas['PlannedSession'];
export type PlannerItem = Schemas['PlannerItem'];
export type PlannerItemType = Schemas['PlannerItemType'];
export type ReviewSession = Schemas['ReviewSession'];
export type TimetableSlot = Schemas['TimetableSlot'];
export type WeekRotation = Schemas['WeekRotation'];

export type PlannerItemCreate = Schemas['PlannerItemCreate'];
export type PlannerItemPatch = Schemas['PlannerItemPatch'];
export type ReviewSessionPatch = Schemas['ReviewSessionPatch'];
