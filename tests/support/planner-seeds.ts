import { randomUUID } from 'node:crypto';

import type { SeedAccount } from '@/dev/seed/create-account';
import type { PlannerItem, PlannerItemCreate, TimetableSlot } from '@/lib/planner/planner-types';

import { buildSlot, parseWallClock } from './planner-builders';

/** A Monday that is far ahead, so that the server, on its real clock, marks no session missed. */
export const MONDAY = '2038-01-11';
export const MONDAY_MORNING = `${MONDAY}T07:00+01:00`;

export function saveHomework(
  { api }: SeedAccount,
  fields: Partial<PlannerItemCreate> = {},
): Promise<PlannerItem> {
  const defaults = { subject: 'Mathématiques', title: 'Exercice 4', due_date: '2038-01-12' };
  return api.request('post', '/items', {
    body: { id: randomUUID(), type: 'homework', ...defaults, ...fields },
  });
}

/** Saves a test due on the Monday after `MONDAY`, with sessions at wall-clock `starts`. */
export function saveTest(
  account: SeedAccount,
  fields: Partial<PlannerItemCreate> = {},
  starts = ['2038-01-13 18:00', '2038-01-15 18:00', '2038-01-17 18:00'],
): Promise<PlannerItem> {
  const planned_sessions = starts.map((start) => ({
    id: randomUUID(),
    scheduled_at: parseWallClock(start, account.profile.time_zone).toISOString(),
    duration_min: 30,
  }));
  const defaults = { type: 'test', title: 'Les fractions', due_date: '2038-01-18' } as const;
  return saveHomework(account, { ...defaults, planned_sessions, ...fields });
}

export function saveSlot({ api }: SeedAccount, fields: Partial<TimetableSlot> = {}) {
  return api.request('post', '/slots', { body: buildSlot(fields) });
}

export async function fetchItems({ api }: SeedAccount): Promise<PlannerItem[]> {
  return (await api.request('get', '/items')).items;
}
