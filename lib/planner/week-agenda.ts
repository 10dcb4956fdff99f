import {
  addDays,
  DAYS_PER_WEEK,
  getMonday,
  getWeekday,
  listWeekDates,
  type CalendarDate,
} from '@/lib/dates/calendar-date';

import type { Holiday, PlannerItem, TimetableSlot } from './planner-types';
import { listSessionsInRange, type DateRange, type ScheduledSession } from './scheduled-sessions';
import { findHoliday, listSlotsOnDate, type Timetable } from './timetable';

export type PlannerData = {
  items: readonly PlannerItem[];
  timetable: Timetable;
  timeZone: string;
};

export type DayAgenda = {
  date: CalendarDate;
  holiday: Holiday | undefined;
  slots: TimetableSlot[];
  items: PlannerItem[];
  sessions: ScheduledSession[];
};

const SUNDAY = 7;

export function getWeekRange(date: CalendarDate): DateRange {
  const monday = getMonday(date);
  return { from: monday, to: addDays(monday, DAYS_PER_WEEK - 1) };
}

export function buildDayAgenda(data: PlannerData, date: CalendarDate): DayAgenda {
  return createDaySelector(data, { from: date, to: date })(date);
}

/** Returns Monday to Sunday of the week that holds `date`. */
export function buildWeekAgenda(data: PlannerData, date: CalendarDate): DayAgenda[] {
  return listWeekDates(date).map(createDaySelector(data, getWeekRange(date)));
}

/**
 * Lists the work to show under `date`. Today looks a week ahead, since homework is done before
 * its day, and any other Sunday also shows Monday's work.
 */
export function listItemsToDo(
  items: readonly PlannerItem[],
  date: CalendarDate,
  today: CalendarDate,
): PlannerItem[] {
  if (date === today) {
    return listItemsInRange(items, { from: date, to: addDays(date, DAYS_PER_WEEK) });
  }
  const lastDate = getWeekday(date) === SUNDAY ? addDays(date, 1) : date;
  return listItemsInRange(items, { from: date, to: lastDate });
}

/** A past test cannot be done any more, so only homework is overdue. */
export function listOverdueHomework(
  items: readonly PlannerItem[],
  today: CalendarDate,
): PlannerItem[] {
  return items
    .filter((item) => item.type === 'homework' && !item.done && item.due_date < today)
    .sort(compareItems);
}

/** Lists the sessions of the last week that were not done and whose test is still to come. */
export function listSessionsToCatchUp(data: PlannerData, today: CalendarDate): ScheduledSession[] {
  const range = { from: addDays(today, -DAYS_PER_WEEK), to: addDays(today, -1) };
  return listSessionsInRange(data.items, range, data.timeZone).filter(
    ({ session, test }) =>
      session.status !== 'done' && test.type === 'test' && !test.done && test.due_date > today,
  );
}

/** Scans the items once for all the days of `range`. */
function createDaySelector(
  { items, timetable, timeZone }: PlannerData,
  range: DateRange,
): (date: CalendarDate) => DayAgenda {
  const dueItems = listItemsInRange(items, range);
  const sessions = listSessionsInRange(items, range, timeZone);
  return (date) => ({
    date,
    holiday: findHoliday(timetable.holidays, date),
    slots: listSlotsOnDate(timetable, date),
    items: dueItems.filter((item) => item.due_date === date),
    sessions: sessions.filter((session) => session.date === date),
  });
}

function listItemsInRange(items: readonly PlannerItem[], { from, to }: DateRange): PlannerItem[] {
  return items.filter((item) => from <= item.due_date && item.due_date <= to).sort(compareItems);
}

/** By due date, tests first. `done` plays no part, so a card stays in place when it is ticked. */
function compareItems(first: PlannerItem, second: PlannerItem): number {
  return (
    first.due_date.localeCompare(second.due_date) ||
    Number(second.type === 'test') - Number(first.type === 'test') ||
    first.subject.localeCompare(second.subject) ||
    first.id.localeCompare(second.id)
  );
}
