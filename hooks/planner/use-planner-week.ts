import { useMemo } from 'react';

import { useProfile } from '@/hooks/account/use-profile';
import { useCollection } from '@/hooks/sync/use-collection';
import { addDays, DAYS_PER_WEEK, getMonday, type CalendarDate } from '@/lib/dates/calendar-date';
import { getFirstCachedDate, itemsCollection } from '@/lib/planner/collections';
import type { PlannerData } from '@/lib/planner/week-agenda';
import { addMissingRows } from '@/lib/sync/rows';

import { useArchivedItems } from './use-archived-items';
import { useTimetable } from './use-timetable';

type PlannerWeek = {
  data: PlannerData;
  /** False while part of the week is missing from `data`. */
  isLoaded: boolean;
  error: Error | null;
  refetch: () => Promise<unknown>;
};

/** The following week's tests have sessions in the week that is shown. */
const ARCHIVE_DAY_COUNT = 2 * DAYS_PER_WEEK;

/** Returns the planner around the week of `date`: from the phone, and online for an old week. */
export function usePlannerWeek(date: CalendarDate, today: CalendarDate): PlannerWeek {
  const { time_zone: timeZone } = useProfile();
  const { timetable, ...slots } = useTimetable();
  const cached = useCollection(itemsCollection);
  const from = getMonday(date);
  const query = { from, to: addDays(from, ARCHIVE_DAY_COUNT) };
  const isArchived = from < getFirstCachedDate(today);
  const archived = useArchivedItems({
    key: from,
    enabled: isArchived,
    fetchItems: async (api) => (await api.request('get', '/items', { query })).items,
  });

  const data = useMemo(
    () => ({ items: addMissingRows(cached.data ?? [], archived.data ?? []), timetable, timeZone }),
    [archived.data, cached.data, timetable, timeZone],
  );
  const itemSources = isArchived ? [cached, archived] : [cached];
  const missingSources = [
    ...itemSources.filter((source) => source.data === undefined),
    ...(slots.isLoaded ? [] : [slots]),
  ];
  return {
    data,
    isLoaded: missingSources.length === 0,
    error: missingSources.find((source) => source.error)?.error ?? null,
    refetch: () => Promise.all([...itemSources, slots].map((source) => source.refetch())),
  };
}
