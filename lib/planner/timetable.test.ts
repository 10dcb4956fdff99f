import { buildSlot, buildTimetable } from '@/tests/support/planner-builders';

import {
  addHoliday,
  computeWeekAMonday,
  findNextClass,
  getWeekRotation,
  listSlotsOnDate,
  listSubjectChoices,
  listUpcomingClasses,
  removeHoliday,
  sortSubjectsForDate,
} from './timetable';

const MONDAY = '2027-01-11';
const everyWeek = buildSlot({ start_time: '10:00', end_time: '11:00' });
const weekA = buildSlot({ subject: 'SVT', week_rotation: 'A' });
const weekB = buildSlot({ subject: 'Technologie', week_rotation: 'B' });
const slots = [everyWeek, weekB, weekA];

describe('A and B weeks', () => {
  test.each(['A', 'B'] as const)('"this week is %s" holds from Monday to Sunday', (rotation) => {
    const weekAMonday = computeWeekAMonday('2027-01-13', rotation);

    expect(getWeekRotation(MONDAY, weekAMonday)).toBe(rotation);
    expect(getWeekRotation('2027-01-17', weekAMonday)).toBe(rotation);
  });

  test('weeks alternate across two odd ISO weeks', () => {
    expect(getWeekRotation('2027-01-04', '2026-12-28')).toBe('B');
  });

  test('weeks alternate before the reference Monday too', () => {
    expect(getWeekRotation('2027-01-04', MONDAY)).toBe('B');
    expect(getWeekRotation('2026-12-28', MONDAY)).toBe('A');
  });

  test('weeks alternate across a clock change', () => {
    expect(getWeekRotation('2027-04-05', '2027-03-22')).toBe('A');
  });

  test('a day has the slots of its week and of every week, by start time', () => {
    const timetable = buildTimetable({ slots, weekAMonday: MONDAY });

    expect(listSlotsOnDate(timetable, '2027-01-18')).toEqual([weekB, everyWeek]);
  });

  test('both weeks show until the student says which week it is', () => {
    expect(listSlotsOnDate(buildTimetable({ slots }), MONDAY)).toEqual([weekA, weekB, everyWeek]);
  });
});

describe('holidays', () => {
  const holidays = [{ name: 'Hiver', start_date: '2027-02-08', end_date: '2027-02-15' }];
  const timetable = buildTimetable({ slots: [everyWeek], holidays });

  test.each(['2027-02-08', '2027-02-15'])('hide the slots of their bound %s', (date) => {
    expect(listSlotsOnDate(timetable, date)).toEqual([]);
  });

  test('push the next class to the week after', () => {
    expect(findNextClass(timetable, '2027-02-01', 'Mathématiques')?.date).toBe('2027-02-22');
  });
});

describe('the next class of a subject', () => {
  const timetable = buildTimetable({ slots, weekAMonday: MONDAY });

  test('is after today', () => {
    expect(findNextClass(timetable, MONDAY, 'Mathématiques')?.date).toBe('2027-01-18');
  });

  test('skips the week in which the subject is not taught', () => {
    expect(findNextClass(timetable, MONDAY, 'SVT')?.date).toBe('2027-01-25');
  });

  test('ignores letter case', () => {
    expect(findNextClass(timetable, MONDAY, 'svt')?.slot).toBe(weekA);
  });

  test('does not exist for a subject outside the timetable', () => {
    expect(findNextClass(timetable, MONDAY, 'Latin')).toBeUndefined();
  });
});

test('upcoming classes start tomorrow and stop after the given number of days', () => {
  const classes = listUpcomingClasses(buildTimetable({ slots: [everyWeek] }), MONDAY, 14);

  expect(classes.map(({ date }) => date)).toEqual(['2027-01-18', '2027-01-25']);
});

test('subject choices add those of the timetable once, in the spelling of the profile', () => {
  expect(listSubjectChoices(['svt'], slots)).toEqual(['svt', 'Mathématiques', 'Technologie']);
});

test('the subjects of the day come first', () => {
  const timetable = buildTimetable({ slots: [weekA] });

  expect(sortSubjectsForDate(['Latin', 'SVT'], timetable, MONDAY)).toEqual(['SVT', 'Latin']);
});

describe('the list of holidays', () => {
  const winter = { name: 'Hiver', start_date: '2027-02-06', end_date: '2027-02-21' };
  const spring = { name: 'Printemps', start_date: '2027-04-03', end_date: '2027-04-18' };

  test('stays in date order', () => {
    expect(addHoliday([spring], winter)).toEqual([winter, spring]);
  });

  test('loses only the holiday that is removed', () => {
    expect(removeHoliday([winter, spring], { ...winter })).toEqual([spring]);
  });
});
