import { profileCollection, type Profile } from '@/lib/account/profile-collection';
import type { AccountStore } from '@/lib/sync/account-store';

import { itemsCollection, slotsCollection } from './collections';
import type { TimetableSlot } from './planner-types';
import type { ScheduleContext } from './review-schedule';
import type { Timetable } from './timetable';

export function toTimetable(profile: Profile, slots: readonly TimetableSlot[]): Timetable {
  return { slots, weekAMonday: profile.week_a_monday, holidays: profile.holidays };
}

/** Reads what scheduling depends on from the phone, with the unsent edits applied. */
export function readScheduleContext(
  account: AccountStore,
  now: Date,
  createId: () => string,
): ScheduleContext {
  const profile = account.readCollection(profileCollection);
  if (!profile) throw new Error(`account ${account.accountId} has no cached profile`);
  return {
    now,
    createId,
    timeZone: profile.time_zone,
    reviewTime: profile.review_time,
    timetable: toTimetable(profile, account.readCollection(slotsCollection) ?? []),
    items: account.readCollection(itemsCollection) ?? [],
  };
}
