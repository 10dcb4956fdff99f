import { profileCollection, updateProfileEdit } from '@/lib/account/profile-collection';
import { buildRequest } from '@/lib/api/api-request';
import { toInstant, toWallClock } from '@/lib/dates/time-zone';
import { i18n } from '@/lib/i18n/i18n';
import type { AccountStore } from '@/lib/sync/account-store';
import { defineEdit } from '@/lib/sync/collection';

import { itemsCollection } from './collections';
import type { PlannerItem } from './planner-types';

/** The new starts are stored, not computed again, so that applying the edit twice is harmless. */
type SessionShift = { timeZone: string; startsBySessionId: Record<string, string> };

/** Moves the planned sessions so that `toZone` shows the wall-clock time that `fromZone` did. */
export function computeSessionShift(
  items: readonly PlannerItem[],
  fromZone: string,
  toZone: string,
): SessionShift {
  const starts = items
    .flatMap((item) => item.sessions)
    .filter((session) => session.status === 'planned')
    .map(({ id, scheduled_at }) => [
      id,
      toInstant(toWallClock(scheduled_at, fromZone), toZone).toISOString(),
    ]);
  return { timeZone: toZone, startsBySessionId: Object.fromEntries(starts) };
}

export function applySessionShift(
  items: readonly PlannerItem[],
  { startsBySessionId }: SessionShift,
): PlannerItem[] {
  return items.map((item) => ({
    ...item,
    sessions: item.sessions.map((session) => ({
      ...session,
      scheduled_at: startsBySessionId[session.id] ?? session.scheduled_at,
    })),
  }));
}

/** The server shifts the sessions itself when the profile's time zone changes. */
export const shiftSessionsEdit = defineEdit({
  kind: 'session.shift',
  getCollection: (_shift: SessionShift) => itemsCollection,
  getRowId: () => 'session.shift',
  buildRequest: ({ timeZone }) => buildRequest('patch', '/me', { body: { time_zone: timeZone } }),
  applyEdit: applySessionShift,
  applyReply: (items, profile, shift) =>
    profile.time_zone === shift.timeZone ? applySessionShift(items, shift) : items,
  describeEdit: () => ({ label: i18n.t('session:timeZoneChange'), route: '/' }),
});

/** Gives the profile `timeZone`, online or not. An edit changes one collection, hence two edits. */
export async function changeTimeZone(account: AccountStore, timeZone: string): Promise<void> {
  const previousZone = account.readCollection(profileCollection)?.time_zone;
  if (previousZone === undefined || previousZone === timeZone) return;
  const items = account.readCollection(itemsCollection) ?? [];
  const shift = computeSessionShift(items, previousZone, timeZone);
  await Promise.all([
    account.editQueue.enqueueEdit(shiftSessionsEdit, shift),
    account.editQueue.enqueueEdit(updateProfileEdit, { time_zone: timeZone }),
  ]);
}
