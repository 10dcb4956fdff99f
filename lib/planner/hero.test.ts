import { buildSlot, buildTest, buildTimetable, PARIS } from '@/tests/support/planner-builders';

import { chooseHero } from './hero';
import type { PlannerItem } from './planner-types';

const WEDNESDAY = '2027-01-13';
const firstClass = buildSlot({ weekday: 3 });
const secondClass = buildSlot({ weekday: 3, start_time: '10:00', end_time: '11:00' });
const reviewedTest = buildTest({}, { [`${WEDNESDAY} 18:00`]: 'planned' });
const tomorrowTest = buildTest({ due_date: '2027-01-14' });

function chooseAt(time: string, items: PlannerItem[], slots = [firstClass, secondClass]) {
  const data = { items, timetable: buildTimetable({ slots }), timeZone: PARIS };
  return chooseHero(data, { date: WEDNESDAY, time });
}

test('the class in progress comes first', () => {
  expect(chooseAt('08:30', [reviewedTest])).toMatchObject({ slot: firstClass, isInProgress: true });
});

test('between classes the next one shows', () => {
  expect(chooseAt('09:00', [reviewedTest])).toMatchObject({
    slot: secondClass,
    isInProgress: false,
  });
});

test('after classes the first planned session of the evening shows', () => {
  const laterTest = buildTest({}, { [`${WEDNESDAY} 18:30`]: 'planned' });

  expect(chooseAt('11:00', [laterTest, tomorrowTest, reviewedTest])).toMatchObject({
    scheduled: { test: reviewedTest },
  });
});

test('a session whose hour has passed stays until it is done', () => {
  expect(chooseAt('21:00', [reviewedTest]).kind).toBe('session');
});

test('once the sessions are done the test of tomorrow shows', () => {
  const item = buildTest({ due_date: '2027-01-14' }, { [`${WEDNESDAY} 18:00`]: 'done' });

  expect(chooseAt('19:00', [item])).toEqual({ kind: 'test', test: item });
});

test('with nothing left today the next class shows', () => {
  expect(chooseAt('19:00', [])).toMatchObject({ date: '2027-01-20', slot: firstClass });
});

test('with no class to come the student is free', () => {
  expect(chooseAt('19:00', [], []).kind).toBe('free');
});
