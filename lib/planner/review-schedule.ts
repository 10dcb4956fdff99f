import { addDays, type CalendarDate } from '@/lib/dates/calendar-date';
import { toInstant, toWallClock, type WallClockDateTime } from '@/lib/dates/time-zone';
import { fromMinutes, toMinutes, type WallClockTime } from '@/lib/dates/wall-clock-time';

import { buildItem } from './item-changes';
import { doRangesOverlap, getSessionRange, getSlotRange, type MinuteRange } from './overlap-layout';
import type { PlannedSession, PlannerItem } from './planner-types';
import { listSessionsInRange } from './scheduled-sessions';
import { listSlotsOnDate, type Timetable } from './timetable';

export const REVIEW_DURATION_MIN = 30;

const DAYS_BEFORE_TEST = [5, 3, 1];
const HALF_HOUR_MIN = 30;
const MINUTES_PER_DAY = 24 * 60;

export type ScheduleContext = {
  now: Date;
  timeZone: string;
  /** The student's default hour for a session. */
  reviewTime: WallClockTime;
  timetable: Timetable;
  /** The saved items, whose sessions a new one must not overlap. */
  items: readonly PlannerItem[];
  createId: () => string;
};

export type MoveProblem = 'pastDay' | 'pastTime' | 'afterTest';

type SchedulableItem = Pick<PlannerItem, 'id' | 'type' | 'due_date' | 'done'>;

/** Returns the planned sessions that `item` must have from now on, soonest first. */
export function computeReviewSessions(
  item: SchedulableItem,
  context: ScheduleContext,
): PlannedSession[] {
  if (item.type !== 'test' || item.done) return [];
  return listPreferredStarts(item.due_date, context).map(({ date, time }) => {
    const freeTime = findFreeTime(time, listBusyRanges(date, item.id, context));
    return {
      id: context.createId(),
      scheduled_at: toInstant({ date, time: freeTime }, context.timeZone).toISOString(),
      duration_min: REVIEW_DURATION_MIN,
    };
  });
}

/** Plans several new items at once, so that their sessions also avoid each other. */
export function planNewItems<Item extends Omit<SchedulableItem, 'done'>>(
  newItems: readonly Item[],
  context: ScheduleContext,
): (Item & { planned_sessions: PlannedSession[] })[] {
  const items = [...context.items];
  return newItems.map((newItem) => {
    const plannedSessions = computeReviewSessions(
      { done: false, ...newItem },
      { ...context, items },
    );
    const plannedItem = { ...newItem, planned_sessions: plannedSessions };
    items.push(buildItem({ subject: '', title: '', ...plannedItem }));
    return plannedItem;
  });
}

/** Tells why a session cannot move to `start`. Once its test is past, any future time will do. */
export function findMoveProblem(
  start: WallClockDateTime,
  dueDate: CalendarDate,
  clock: WallClockDateTime,
): MoveProblem | null {
  if (start.date < clock.date) return 'pastDay';
  if (start.date === clock.date && start.time < clock.time) return 'pastTime';
  return dueDate >= clock.date && start.date > dueDate ? 'afterTest' : null;
}

function listPreferredStarts(
  dueDate: CalendarDate,
  { now, timeZone, reviewTime }: ScheduleContext,
): WallClockDateTime[] {
  const clock = toWallClock(now, timeZone);
  if (dueDate === addDays(clock.date, 1)) {
    return [{ date: clock.date, time: clock.time > reviewTime ? clock.time : reviewTime }];
  }
  return DAYS_BEFORE_TEST.map((dayCount) => addDays(dueDate, -dayCount))
    .filter((date) => date > clock.date)
    .map((date) => ({ date, time: reviewTime }));
}

/** The planned sessions of `testId` are about to be replaced, so they take no time. */
function listBusyRanges(
  date: CalendarDate,
  testId: string,
  { timetable, items, timeZone }: ScheduleContext,
): MinuteRange[] {
  const classRanges = listSlotsOnDate(timetable, date).map(getSlotRange);
  const sessionRanges = listSessionsInRange(items, { from: date, to: date }, timeZone)
    .filter(({ session }) => session.test_id !== testId || session.status !== 'planned')
    .map(getSessionRange);
  return [...classRanges, ...sessionRanges];
}

/** When the rest of the day is full, an overlap at `preferredTime` is better than no session. */
function findFreeTime(preferredTime: WallClockTime, busyRanges: MinuteRange[]): WallClockTime {
  let start = toMinutes(preferredTime);
  while (start < MINUTES_PER_DAY) {
    const candidate = { start, end: start + REVIEW_DURATION_MIN };
    if (!busyRanges.some((range) => doRangesOverlap(range, candidate))) return fromMinutes(start);
    start += HALF_HOUR_MIN - (start % HALF_HOUR_MIN);
  }
  return preferredTime;
}
