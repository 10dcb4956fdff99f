import { addDays, type CalendarDate } from '@/lib/dates/calendar-date';
import { fromMinutes, toMinutes, type WallClockTime } from '@/lib/dates/wall-clock-time';

import type { PlannerItem, TimetableSlot, WeekRotation } from './planner-types';
import { findNextClass, type Timetable } from './timetable';

export const MAX_TITLE_LENGTH = 120;
export const MAX_ROOM_LENGTH = 40;
export const MAX_HOLIDAY_NAME_LENGTH = 60;
export const MAX_HOLIDAY_COUNT = 100;

/** Monday to Saturday. */
export const SCHOOL_WEEKDAYS = [1, 2, 3, 4, 5, 6];

const DEFAULT_CLASS_DURATION_MIN = 55;
const LAST_MINUTE_OF_DAY = toMinutes('23:59');

export type ItemValues = Pick<PlannerItem, 'type' | 'subject' | 'title' | 'due_date'>;
export type SlotValues = Omit<TimetableSlot, 'id'>;

/** A form may start with missing values, as a scan row does: "" for text, else null. */
export type ItemFormValues = Omit<ItemValues, 'due_date'> & { due_date: CalendarDate | null };

export type SlotFormValues = {
  subject: string;
  weekday: number | null;
  start_time: WallClockTime | null;
  end_time: WallClockTime | null;
  room: string;
  week_rotation: WeekRotation | null;
};

/** Returns null while a required value is missing. */
export function parseItemForm(form: ItemFormValues): ItemValues | null {
  const { type, due_date } = form;
  const subject = form.subject.trim();
  const title = form.title.trim();
  return subject && title && due_date ? { type, subject, title, due_date } : null;
}

/** Returns null while a required value is missing, or the class does not end after its start. */
export function parseSlotForm(form: SlotFormValues): SlotValues | null {
  const { weekday, start_time, end_time, week_rotation } = form;
  const subject = form.subject.trim();
  if (!subject || !weekday || !start_time || !end_time || end_time <= start_time) return null;
  return { subject, weekday, start_time, end_time, week_rotation, room: form.room.trim() || null };
}

export function toItemForm({ type, subject, title, due_date }: ItemValues): ItemFormValues {
  return { type, subject, title, due_date };
}

type NewItemOptions = Pick<ItemValues, 'type' | 'subject'> & {
  shownDate: CalendarDate;
  today: CalendarDate;
  timetable: Timetable;
};

/** A new item is due on the future day that is shown, else at the next class, else tomorrow. */
export function createItemForm(options: NewItemOptions): ItemFormValues {
  const { type, subject, shownDate, today, timetable } = options;
  const proposedDate = findNextClass(timetable, today, subject)?.date ?? addDays(today, 1);
  return { type, subject, title: '', due_date: shownDate > today ? shownDate : proposedDate };
}

/** Returns Monday for Sunday, or for anything that is not a weekday. */
export function toSchoolWeekday(weekday: number): number {
  return SCHOOL_WEEKDAYS.includes(weekday) ? weekday : 1;
}

export function toSlotForm(slot: SlotValues): SlotFormValues {
  const { subject, weekday, start_time, end_time, week_rotation } = slot;
  return { subject, weekday, start_time, end_time, week_rotation, room: slot.room ?? '' };
}

/** A new class starts when the last one of its day ends. */
export function createSlotForm(slots: readonly TimetableSlot[], weekday: number): SlotFormValues {
  const schoolWeekday = toSchoolWeekday(weekday);
  const endTimes = slots
    .filter((slot) => slot.weekday === schoolWeekday)
    .map((slot) => slot.end_time);
  const start_time = endTimes.sort().at(-1) ?? '08:00';
  const end_time = computeEndTime({ start_time: null, end_time: null }, start_time);
  return {
    subject: '',
    weekday: schoolWeekday,
    start_time,
    end_time,
    room: '',
    week_rotation: null,
  };
}

/** Returns the end that keeps the class's duration when it moves to `newStart`. */
export function computeEndTime(
  { start_time, end_time }: Pick<SlotFormValues, 'start_time' | 'end_time'>,
  newStart: WallClockTime,
): WallClockTime {
  const duration = start_time && end_time ? toMinutes(end_time) - toMinutes(start_time) : 0;
  const end = toMinutes(newStart) + (duration > 0 ? duration : DEFAULT_CLASS_DURATION_MIN);
  return fromMinutes(Math.min(end, LAST_MINUTE_OF_DAY));
}
