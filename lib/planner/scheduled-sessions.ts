import { addDays, type CalendarDate } from '@/lib/dates/calendar-date';
import { toInstant, toWallClock, type WallClockDateTime } from '@/lib/dates/time-zone';

import type { PlannerItem, ReviewSession } from './planner-types';

/** A review session with its test, its wall-clock start and its rank among the test's sessions. */
export type ScheduledSession = WallClockDateTime & {
  session: ReviewSession;
  test: PlannerItem;
  /** 1 for the test's first session. */
  position: number;
};

export type DateRange = { from: CalendarDate; to: CalendarDate };

export function compareSessions(first: ReviewSession, second: ReviewSession): number {
  return Date.parse(first.scheduled_at) - Date.parse(second.scheduled_at);
}

export function toScheduledSession(
  test: PlannerItem,
  session: ReviewSession,
  timeZone: string,
): ScheduledSession {
  const position = test.sessions.findIndex(({ id }) => id === session.id) + 1;
  return { session, test, position, ...toWallClock(session.scheduled_at, timeZone) };
}

/** Lists the sessions that start between two dates of `timeZone`, both included, soonest first. */
export function listSessionsInRange(
  items: readonly PlannerItem[],
  { from, to }: DateRange,
  timeZone: string,
): ScheduledSession[] {
  // Converting the two bounds is much cheaper than converting every session.
  const start = toInstant({ date: from, time: '00:00' }, timeZone).getTime();
  const end = toInstant({ date: addDays(to, 1), time: '00:00' }, timeZone).getTime();
  const isInRange = (session: ReviewSession): boolean => {
    const instant = Date.parse(session.scheduled_at);
    return start <= instant && instant < end;
  };
  return items
    .flatMap((test) =>
      test.sessions.filter(isInRange).map((session) => toScheduledSession(test, session, timeZone)),
    )
    .sort((first, second) => compareSessions(first.session, second.session));
}
