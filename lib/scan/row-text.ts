import { getSubjectAppearance } from '@/constants/subjects';
import { formatLongDate, formatTime } from '@/lib/dates/format-date';
import { i18n } from '@/lib/i18n/i18n';
import { formatRoom, formatSlotTimes, formatWeekday, joinDetails } from '@/lib/planner/day-labels';

import {
  getMissingField,
  isRowComplete,
  type ItemRow,
  type ReviewRow,
  type SlotRow,
} from './review-row';

function formatSubject({ values }: ReviewRow): string {
  return getSubjectAppearance(values.subject).label;
}

function formatSlotDetails({ values }: SlotRow): string {
  const { start_time, end_time, room, week_rotation } = values;
  return joinDetails(
    start_time && (end_time ? formatSlotTimes({ start_time, end_time }) : formatTime(start_time)),
    room && formatRoom(room),
    week_rotation && i18n.t('scan:row.week', { rotation: week_rotation }),
  );
}

function formatItemDetails(row: ItemRow, sessionCount: number): string {
  const typeText = i18n.t(`scan:row.types.${row.values.type}`).toLowerCase();
  return joinDetails(
    formatSubject(row),
    sessionCount > 0 ? i18n.t('scan:row.sessionCount', { count: sessionCount }) : typeText,
  );
}

export function formatRowTitle(row: ReviewRow): string {
  if (row.kind === 'slot') return formatSubject(row) || i18n.t('scan:row.unreadSubject');
  return row.values.title || i18n.t('scan:row.unreadTitle');
}

/** The second line of a row whose section heading gives its day. */
export function formatRowDetails(row: ReviewRow, sessionCount: number): string {
  return row.kind === 'slot' ? formatSlotDetails(row) : formatItemDetails(row, sessionCount);
}

/** The second line of a row that is listed apart from its day. */
export function formatRowDetailsWithDay(row: ReviewRow): string {
  if (row.kind === 'item') {
    return joinDetails(
      formatSubject(row),
      row.values.due_date && formatLongDate(row.values.due_date),
    );
  }
  return joinDetails(
    row.values.weekday !== null && formatWeekday(row.values.weekday),
    formatSlotDetails(row),
  );
}

/** What an amber row asks of the student. */
export function formatRowQuestion(row: ReviewRow): string {
  return isRowComplete(row)
    ? i18n.t('scan:row.question')
    : i18n.t(`scan:row.missing.${getMissingField(row)}`);
}
