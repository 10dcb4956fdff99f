import { buildTest, formatStarts, PARIS, TIME_ZONES } from '@/tests/support/planner-builders';

import { applySessionShift, computeSessionShift } from './time-zone-change';

const TAHITI = 'Pacific/Tahiti';
const items = [buildTest({}, { '2027-03-26 18:00': 'planned', '2027-03-28 18:00': 'planned' })];

test.each(TIME_ZONES)('a planned session keeps its wall-clock time in %s', (timeZone) => {
  const [item] = applySessionShift(items, computeSessionShift(items, PARIS, timeZone));

  expect(formatStarts(item?.sessions, timeZone)).toEqual(['2027-03-26 18:00', '2027-03-28 18:00']);
});

test('a done session keeps its instant', () => {
  const doneItems = [buildTest({}, { '2027-01-13 18:00': 'done' })];

  const shift = computeSessionShift(doneItems, PARIS, TAHITI);

  expect(applySessionShift(doneItems, shift)).toEqual(doneItems);
});

test('a shift that is applied twice moves the sessions once', () => {
  const shift = computeSessionShift(items, PARIS, TAHITI);
  const shiftedItems = applySessionShift(items, shift);

  expect(applySessionShift(shiftedItems, shift)).toEqual(shiftedItems);
});
