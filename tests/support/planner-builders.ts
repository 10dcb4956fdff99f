import { randomUUID } from 'node:crypto';

import { toInstant, toWallClock } from '@/lib/dates/time-zone';
import type { PlannerItem, ReviewSession, TimetableSlot } from '@/lib/planner/planner-types';
import type { ScheduleContext } from '@/lib/planner/review-schedule';
import type { Timetable } from '@/lib/planner/timetable';

export const PARIS = 'Europe/Paris';

export const TIME_ZONES = [
  PARIS,
  'Pacific/Noumea',
  'America/Martinique',
  'Pacific/Tahiti',
  'America/Montreal',
];

/** Parses "2027-01-11 18:00" on the clock of `timeZone`. */
export function parseWallClock(text: string, timeZone = PARIS): Date {
  return toInstant({ date: text.slice(0, 10), time: text.slice(11) }, timeZone);
}

/** Returns each start in the form that `parseWallClock` takes. */
export function formatStarts(
  sessions: readonly Pick<ReviewSession, 'scheduled_at'>[] = [],
  timeZone = PARIS,
): string[] {
  return sessions
    .map((session) => toWallClock(session.scheduled_at, timeZone))
    .map(({ date, time }) => `${date} ${time}`);
}

export function buildHomework(fields: Partial<PlannerItem> = {}): PlannerItem {
  return {
    id: randomUUID(),
    type: 'homework',
    subject: 'Mathématiques',
    title: 'Exercices 2 et 3',
    due_date: '2027-01-18',
    done: false,
    source: 'manual',
    confidence: null,
    chapter_id: null,
    scanned_title: null,
    sessions: [],
    ...fields,
  };
}

/** `statusByStart` maps a start in Paris, such as "2027-01-13 18:00", to its session's status. */
export function buildTest(
  fields: Partial<PlannerItem> = {},
  statusByStart: Record<string, ReviewSession['status']> = {},
): PlannerItem {
  const test = buildHomework({ type: 'test', title: 'Contrôle fractions', ...fields });
  const sessions = Object.entries(statusByStart).map(([start, status]) => ({
    id: randomUUID(),
    test_id: test.id,
    scheduled_at: parseWallClock(start).toISOString(),
    duration_min: 30,
    status,
  }));
  return { ...test, sessions };
}

export function buildSlot(fields: Partial<TimetableSlot> = {}): TimetableSlot {
  return {
    id: randomUUID(),
    subject: 'Mathématiques',
    weekday: 1,
    start_time: '08:00',
    end_time: '09:00',
    room: null,
    week_rotation: null,
    ...fields,
  };
}

export function buildTimetable(fields: Partial<Timetable> = {}): Timetable {
  return { slots: [], weekAMonday: null, holidays: [], ...fields };
}

/** By default it is Monday 11 January 2027, 9:00 in Paris. */
export function buildScheduleContext(fields: Partial<ScheduleContext> = {}): ScheduleContext {
  return {
    now: parseWallClock('2027-01-11 09:00'),
    timeZone: PARIS,
    reviewTime: '18:00',
    timetable: buildTimetable(),
    items: [],
    createId: randomUUID,
    ...fields,
  };
}
