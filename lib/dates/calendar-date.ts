import { addDays as addDaysToDate } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';

/** A date with no time zone, "YYYY-MM-DD". Two of them compare correctly as strings. */
export type CalendarDate = string;

export const DAYS_PER_WEEK = 7;

/** Returns midnight of `date` on the phone's clock, for pickers and formatters. */
export function toLocalDate(date: CalendarDate): Date {
  return parseISO(date);
}

export function fromLocalDate(date: Date): CalendarDate {
  return formatISO(date, { representation: 'date' });
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return fromLocalDate(addDaysToDate(toLocalDate(date), dayCount));
}

/** The result is negative when `end` is before `start`. */
export function countDaysBetween(start: CalendarDate, end: CalendarDate): number {
  return differenceInCalendarDays(toLocalDate(end), toLocalDate(start));
}

/** Returns 1 for Monday through 7 for Sunday. */
export function getWeekday(date: CalendarDate): number {
  return getISODay(toLocalDate(date));
}

export function getMonday(date: CalendarDate): CalendarDate {
  return addDays(date, 1 - getWeekday(date));
}

/** Returns Monday to Sunday of the week that holds `date`. */
export function listWeekDates(date: CalendarDate): CalendarDate[] {
  const monday = getMonday(date);
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => addDays(monday, index));
}
