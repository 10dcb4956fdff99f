import { addDays } from '@/lib/dates/calendar-date';
import type { WallClockDateTime } from '@/lib/dates/time-zone';

import type { PlannerItem } from './planner-types';
import type { ScheduledSession } from './scheduled-sessions';
import { findNextClass, type DatedClass } from './timetable';
import { buildDayAgenda, type PlannerData } from './week-agenda';

export type Hero =
  | ({ kind: 'class'; isInProgress: boolean } & DatedClass)
  | { kind: 'session'; scheduled: ScheduledSession }
  | { kind: 'test'; test: PlannerItem }
  | { kind: 'free' };

/**
 * Chooses what matters at `clock`: the class in progress; else today's next class or planned
 * session, whichever starts first; else tomorrow's test; else the next day's first class.
 */
export function chooseHero(data: PlannerData, clock: WallClockDateTime): Hero {
  const { date, slots, sessions } = buildDayAgenda(data, clock.date);
  const slot = slots.find(({ end_time }) => end_time > clock.time);
  const scheduled = sessions.find(({ session }) => session.status === 'planned');

  if (slot) {
    const isInProgress = slot.start_time <= clock.time;
    if (isInProgress || !scheduled || slot.start_time <= scheduled.time) {
      return { kind: 'class', date, slot, isInProgress };
    }
  }
  if (scheduled) return { kind: 'session', scheduled };

  const tomorrow = addDays(date, 1);
  const test = data.items.find(
    (item) => item.type === 'test' && !item.done && item.due_date === tomorrow,
  );
  if (test) return { kind: 'test', test };

  const nextClass = findNextClass(data.timetable, date);
  return nextClass ? { kind: 'class', isInProgress: false, ...nextClass } : { kind: 'free' };
}
