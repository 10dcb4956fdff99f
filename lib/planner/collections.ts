import { addDays, fromLocalDate, type CalendarDate } from '@/lib/dates/calendar-date';
import type { Collection } from '@/lib/sync/collection';

import type { PlannerItem, TimetableSlot } from './planner-types';

const CACHED_PAST_DAY_COUNT = 60;

/** Returns the earliest due date that the phone keeps. Older weeks load online. */
export function getFirstCachedDate(today: CalendarDate): CalendarDate {
  return addDays(today, -CACHED_PAST_DAY_COUNT);
}

export const itemsCollection: Collection<PlannerItem[]> = {
  key: 'items',
  async fetchData(api) {
    const from = getFirstCachedDate(fromLocalDate(new Date()));
    return (await api.request('get', '/items', { query: { from } })).items;
  },
};

export const slotsCollection: Collection<TimetableSlot[]> = {
  key: 'slots',
  fetchData: async (api) => (await api.request('get', '/slots')).slots,
};
