import { format } from 'date-fns/format';
import { fr } from 'date-fns/locale/fr';

import { toLocalDate, type CalendarDate } from './calendar-date';
import type { WallClockTime } from './wall-clock-time';

/** Formats in French with a date-fns pattern, such as "EEEE" for "mercredi". */
export function formatDate(date: CalendarDate, pattern: string): string {
  return format(toLocalDate(date), pattern, { locale: fr });
}

/** Returns "13 janvier" or "1er février". */
export function formatDayAndMonth(date: CalendarDate): string {
  return formatDate(date, date.endsWith('-01') ? "d'er' MMMM" : 'd MMMM');
}

/** Returns "mercredi 13 janvier". */
export function formatLongDate(date: CalendarDate): string {
  return `${formatDate(date, 'EEEE')} ${formatDayAndMonth(date)}`;
}

/** Returns "8:00" for "08:00". */
export function formatTime(time: WallClockTime): string {
  return time.replace(/^0/, '');
}

export function capitalizeFirstLetter(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
