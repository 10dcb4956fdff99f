import fc from 'fast-check';

import { addDays, countDaysBetween, getMonday, getWeekday } from './calendar-date';
import { formatLongDate } from './format-date';
import { toInstant, toWallClock } from './time-zone';

const dates = fc.integer({ min: 0, max: 1500 }).map((offset) => addDays('2026-01-01', offset));

test('counting days is the inverse of adding them', () => {
  fc.assert(
    fc.property(dates, fc.integer({ min: -400, max: 400 }), (date, dayCount) => {
      expect(countDaysBetween(date, addDays(date, dayCount))).toBe(dayCount);
    }),
    { seed: 1 },
  );
});

test('Sunday belongs to the week of the Monday before it', () => {
  expect(getWeekday('2027-01-10')).toBe(7);
  expect(getMonday('2027-01-10')).toBe('2027-01-04');
});

test('an evening keeps its wall-clock time through an instant in every time zone', () => {
  const timeZones = fc.constantFrom('Europe/Paris', 'Pacific/Noumea', 'America/Montreal');
  fc.assert(
    fc.property(dates, timeZones, (date, timeZone) => {
      const evening = { date, time: '18:00' };
      expect(toWallClock(toInstant(evening, timeZone), timeZone)).toEqual(evening);
    }),
    { seed: 1 },
  );
});

test('the first day of a month is written as an ordinal', () => {
  expect(formatLongDate('2027-02-01')).toBe('lundi 1er février');
});
