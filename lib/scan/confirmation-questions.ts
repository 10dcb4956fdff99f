import type { CalendarDate } from '@/lib/dates/calendar-date';
import type { WeekRotation } from '@/lib/planner/planner-types';
import {
  computeWeekAMonday,
  getWeekRotation,
  hasRotatingSlots,
  type Timetable,
} from '@/lib/planner/timetable';

import { isRowComplete, type ReviewRow } from './review-row';
import { listNewSlots, type TimetableMode } from './scan-requests';

export type ConfirmationQuestions = {
  incompleteRowCount: number;
  /** How many saved classes a new timetable would replace. */
  replaceableSlotCount: number;
  hasRotatingSlots: boolean;
};

export type ConfirmationAnswers = {
  timetableMode: TimetableMode;
  currentWeek: WeekRotation | null;
};

export function listConfirmationQuestions(
  rows: readonly ReviewRow[],
  timetable: Timetable,
): ConfirmationQuestions {
  const newSlots = listNewSlots(rows);
  return {
    incompleteRowCount: rows.filter((row) => !isRowComplete(row)).length,
    replaceableSlotCount: newSlots.length > 0 ? timetable.slots.length : 0,
    hasRotatingSlots: hasRotatingSlots(newSlots),
  };
}

export function hasQuestions(questions: ConfirmationQuestions): boolean {
  return Object.values(questions).some(Boolean);
}

/** `replace` is only ever proposed with its question, so classes that the phone has not seen are safe. */
export function createDefaultAnswers(
  questions: ConfirmationQuestions,
  timetable: Timetable,
  today: CalendarDate,
): ConfirmationAnswers {
  return {
    timetableMode: questions.replaceableSlotCount > 0 ? 'replace' : 'merge',
    currentWeek: getWeekRotation(today, timetable.weekAMonday),
  };
}

/** Keeps the saved alternation unless the student's answer contradicts it. */
export function resolveWeekAMonday(
  currentWeek: WeekRotation | null,
  { weekAMonday }: Timetable,
  today: CalendarDate,
): CalendarDate | null {
  if (currentWeek === null || currentWeek === getWeekRotation(today, weekAMonday))
    return weekAMonday;
  return computeWeekAMonday(today, currentWeek);
}
