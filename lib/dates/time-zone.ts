import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';
import { fromZonedTime } from 'date-fns-tz/fromZonedTime';

import type { CalendarDate } from './calendar-date';
import type { WallClockTime } from './wall-clock-time';

export type WallClockDateTime = { date: CalendarDate; time: WallClockTime };

/** Returns what a calendar and a clock show in `timeZone` at `instant` (a Date or ISO text). */
export function toWallClock(instant: Date | string, timeZone: string): WallClockDateTime {
  const text = formatInTimeZone(new Date(instant), timeZone, 'yyyy-MM-dd HH:mm');
  return { date: text.slice(0, 10), time: text.slice(11) };
}

export function toInstant({ date, time }: WallClockDateTime, timeZone: string): Date {
  return fromZonedTime(`${date}T${time}:00`, timeZone);
}
