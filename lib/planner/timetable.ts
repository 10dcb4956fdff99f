import {
  addDays,
  countDaysBetween,
  DAYS_PER_WEEK,
  getMonday,
  getWeekday,
  type CalendarDate,
} from '@/lib/dates/calendar-date';

import type { Holiday, TimetableSlot, WeekRotation } from './planner-types';

export type Timetable = {
  slots: readonly TimetableSlot[];
  /** The Monday of any week A, or null until the student has said which week it is. */
  weekAMonday: CalendarDate | null;
  holidays: readonly Holiday[];
};

export type DatedClass = { date: CalendarDate; slot: TimetableSlot };

export const WEEK_ROTATIONS: readonly WeekRotation[] = ['A', 'B'];

/** Long enough to cross the summer holidays and then reach a class of every other week. */
const LOOKAHEAD_DAY_COUNT = 90;

export function countWeeksBetween(start: CalendarDate, end: CalendarDate): number {
  return countDaysBetween(getMonday(start), getMonday(end)) / DAYS_PER_WEEK;
}

export function getWeekRotation(
  date: CalendarDate,
  weekAMonday: CalendarDate | null,
): WeekRotation | null {
  if (weekAMonday === null) return null;
  return countWeeksBetween(weekAMonday, date) % 2 === 0 ? 'A' : 'B';
}

/** Returns the `week_a_monday` that makes the week of `date` a week `rotation`. */
export function computeWeekAMonday(date: CalendarDate, rotation: WeekRotation): CalendarDate {
  return addDays(getMonday(date), rotation === 'A' ? 0 : -DAYS_PER_WEEK);
}

export function hasRotatingSlots(slots: readonly Pick<TimetableSlot, 'week_rotation'>[]): boolean {
  return slots.some((slot) => slot.week_rotation !== null);
}

export function findHoliday(holidays: readonly Holiday[], date: CalendarDate): Holiday | undefined {
  return holidays.find((holiday) => holiday.start_date <= date && date <= holiday.end_date);
}

/** Keeps the holidays in date order, and each one once. */
export function addHoliday(holidays: readonly Holiday[], holiday: Holiday): Holiday[] {
  return [...removeHoliday(holidays, holiday), holiday].sort((first, second) =>
    first.start_date.localeCompare(second.start_date),
  );
}

export function removeHoliday(holidays: readonly Holiday[], removed: Holiday): Holiday[] {
  return holidays.filter(
    ({ name, start_date, end_date }) =>
      name !== removed.name || start_date !== removed.start_date || end_date !== removed.end_date,
  );
}

function compareSlots(first: TimetableSlot, second: TimetableSlot): number {
  return (
    first.start_time.localeCompare(second.start_time) ||
    (first.week_rotation ?? '').localeCompare(second.week_rotation ?? '')
  );
}

export function listSlotsOnWeekday(
  slots: readonly TimetableSlot[],
  weekday: number,
): TimetableSlot[] {
  return slots.filter((slot) => slot.weekday === weekday).sort(compareSlots);
}

/** Lists the classes of `date` by start time. While the week is unknown, both A and B count. */
export function listSlotsOnDate(timetable: Timetable, date: CalendarDate): TimetableSlot[] {
  if (findHoliday(timetable.holidays, date)) return [];
  const rotation = getWeekRotation(date, timetable.weekAMonday);
  return listSlotsOnWeekday(timetable.slots, getWeekday(date)).filter(
    (slot) => rotation === null || (slot.week_rotation ?? rotation) === rotation,
  );
}

/** Lists the classes of the `dayCount` days that follow `today`, soonest first. */
export function listUpcomingClasses(
  timetable: Timetable,
  today: CalendarDate,
  dayCount: number,
): DatedClass[] {
  return Array.from({ length: dayCount }, (_, index) => addDays(today, index + 1)).flatMap((date) =>
    listSlotsOnDate(timetable, date).map((slot) => ({ date, slot })),
  );
}

/** Finds the first class after `today`, of `subject` when one is given. */
export function findNextClass(
  timetable: Timetable,
  today: CalendarDate,
  subject?: string,
): DatedClass | undefined {
  const slots = timetable.slots.filter(
    (slot) => subject === undefined || isSameSubject(slot.subject, subject),
  );
  for (let offset = 1; slots.length > 0 && offset <= LOOKAHEAD_DAY_COUNT; offset += 1) {
    const date = addDays(today, offset);
    const [slot] = listSlotsOnDate({ ...timetable, slots }, date);
    if (slot) return { date, slot };
  }
  return undefined;
}

/** Lists the student's subjects, then those that only the timetable has. */
export function listSubjectChoices(
  profileSubjects: readonly string[],
  slots: readonly TimetableSlot[],
): string[] {
  return [...profileSubjects, ...slots.map((slot) => slot.subject)].filter(
    (subject, index, all) => all.findIndex((other) => isSameSubject(other, subject)) === index,
  );
}

/** Puts first the subjects that are taught on `date`, since homework is noted on the day it is set. */
export function sortSubjectsForDate(
  subjects: readonly string[],
  timetable: Timetable,
  date: CalendarDate,
): string[] {
  const slots = listSlotsOnDate(timetable, date);
  const isTaught = (subject: string): boolean =>
    slots.some((slot) => isSameSubject(slot.subject, subject));
  return [...subjects.filter(isTaught), ...subjects.filter((subject) => !isTaught(subject))];
}

function isSameSubject(first: string, second: string): boolean {
  return first.trim().toLowerCase() === second.trim().toLowerCase();
}
