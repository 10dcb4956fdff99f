import { buildSlot, buildTimetable } from '@/tests/support/planner-builders';

import {
  computeEndTime,
  createItemForm,
  createSlotForm,
  parseItemForm,
  parseSlotForm,
  toSlotForm,
} from './form-values';

const itemForm = { type: 'test', subject: ' SVT ', title: ' DS ', due_date: '2027-01-18' } as const;

test('an item is saved without surrounding spaces', () => {
  expect(parseItemForm(itemForm)).toMatchObject({ subject: 'SVT', title: 'DS' });
});

test('an item with a blank title is incomplete', () => {
  expect(parseItemForm({ ...itemForm, title: '  ' })).toBeNull();
});

test('a blank room is saved as no room', () => {
  expect(parseSlotForm(toSlotForm(buildSlot({ room: ' ' })))?.room).toBeNull();
});

test('a class must end after it starts', () => {
  expect(parseSlotForm(toSlotForm(buildSlot({ end_time: '08:00' })))).toBeNull();
});

test('a new class starts when the last one of its day ends', () => {
  const slots = [buildSlot({ end_time: '11:00' }), buildSlot({ weekday: 2, end_time: '17:00' })];

  expect(createSlotForm(slots, 1)).toMatchObject({ start_time: '11:00', end_time: '11:55' });
});

test('a class added on Sunday is on Monday', () => {
  expect(createSlotForm([], 7).weekday).toBe(1);
});

test('moving the start of a class keeps its duration', () => {
  expect(computeEndTime({ start_time: '08:00', end_time: '10:00' }, '14:30')).toBe('16:30');
});

test('a class never ends after midnight', () => {
  expect(computeEndTime({ start_time: '08:00', end_time: '10:00' }, '23:00')).toBe('23:59');
});

describe('a new item on Monday 11 January', () => {
  const today = '2027-01-11';
  const timetable = buildTimetable({ slots: [buildSlot({ subject: 'SVT', weekday: 4 })] });
  const getDueDate = (subject: string, shownDate: string) =>
    createItemForm({ type: 'homework', subject, shownDate, today, timetable }).due_date;

  test('is due tomorrow while it has no subject', () => {
    expect(getDueDate('', today)).toBe('2027-01-12');
  });

  test('is due at the next class of its subject', () => {
    expect(getDueDate('SVT', today)).toBe('2027-01-14');
  });

  test('is due on the future day that is shown', () => {
    expect(getDueDate('SVT', '2027-01-20')).toBe('2027-01-20');
  });
});
