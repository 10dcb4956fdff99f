import {
  addDays,
  countDaysBetween,
  DAYS_PER_WEEK,
  type CalendarDate,
} from '@/lib/dates/calendar-date';
import {
  capitalizeFirstLetter,
  formatDate,
  formatDayAndMonth,
  formatLongDate,
  formatTime,
} from '@/lib/dates/format-date';
import type { WallClockDateTime } from '@/lib/dates/time-zone';
import { i18n } from '@/lib/i18n/i18n';

import type { Holiday, TimetableSlot } from './planner-types';
import type { DateRange } from './scheduled-sessions';
import { countWeeksBetween } from './timetable';
import type { DayAgenda } from './week-agenda';

const ANY_MONDAY = '2024-01-01';

/** Returns "hier", "aujourd’hui", "demain", a weekday within the next six days, else a full date. */
export function formatRelativeDay(date: CalendarDate, today: CalendarDate): string {
  const dayCount = countDaysBetween(today, date);
  if (dayCount === -1) return i18n.t('planner:day.yesterday');
  if (dayCount === 0) return i18n.t('planner:day.today');
  if (dayCount === 1) return i18n.t('planner:day.tomorrow');
  if (dayCount > 1 && dayCount < DAYS_PER_WEEK) return formatDate(date, 'EEEE');
  return formatLongDate(date);
}

/** Returns "Mer. 13". */
export function formatShortDay(date: CalendarDate): string {
  return capitalizeFirstLetter(formatDate(date, 'EEE d'));
}

export function formatRelativeWeek(date: CalendarDate, today: CalendarDate): string {
  const weekCount = countWeeksBetween(today, date);
  if (weekCount === 0) return i18n.t('planner:week.current');
  const count = Math.abs(weekCount);
  return i18n.t(weekCount > 0 ? 'planner:week.future' : 'planner:week.past', { count });
}

/** Returns "11 – 17 janvier", "11 – 17 janv." past `maxLength`, or "25 janv. – 7 févr.". */
export function formatDateRange({ from, to }: DateRange, maxLength = Infinity): string {
  if (from === to) return formatDayAndMonth(to);
  if (formatDate(from, 'yyyy-MM') === formatDate(to, 'yyyy-MM')) {
    const [firstDay] = formatDayAndMonth(from).split(' ');
    const text = `${firstDay} – ${formatDayAndMonth(to)}`;
    return text.length <= maxLength ? text : `${firstDay} – ${formatDate(to, 'd MMM')}`;
  }
  return `${formatDate(from, 'd MMM')} – ${formatDate(to, 'd MMM')}`;
}

/** Returns "lundi" for 1. */
export function formatWeekday(weekday: number): string {
  return formatDate(addDays(ANY_MONDAY, weekday - 1), 'EEEE');
}

export function formatHoliday({ name, start_date: from, end_date: to }: Holiday): string {
  return joinDetails(name || i18n.t('timetable:holidays.title'), formatDateRange({ from, to }));
}

/** Returns "mercredi 13 janvier à 18:00". */
export function formatSessionStart({ date, time }: WallClockDateTime): string {
  return i18n.t('session:start', { date: formatLongDate(date), time: formatTime(time) });
}

/** Tells a screen reader what the dots and counts of a day show. */
export function describeDay({ date, items, sessions }: DayAgenda): string {
  const testCount = items.filter(({ type }) => type === 'test').length;
  const homeworkCount = items.length - testCount;
  return joinDetails(
    formatLongDate(date),
    homeworkCount > 0 && i18n.t('planner:day.homeworkCount', { count: homeworkCount }),
    testCount > 0 && i18n.t('planner:day.testCount', { count: testCount }),
    sessions.length > 0 && i18n.t('planner:day.sessionCount', { count: sessions.length }),
  );
}

/** Returns "8:00 – 8:55". */
export function formatSlotTimes(slot: Pick<TimetableSlot, 'start_time' | 'end_time'>): string {
  return `${formatTime(slot.start_time)} – ${formatTime(slot.end_time)}`;
}

/** Returns "Salle B12" for a room's number, and a place such as "Gymnase" as it is. */
export function formatRoom(room: string): string {
  return /^[A-Z]{0,2}[ .-]?\d/i.test(room) ? i18n.t('timetable:roomNumber', { room }) : room;
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
