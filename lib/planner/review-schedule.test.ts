import fc from 'fast-check';

import { addDays } from '@/lib/dates/calendar-date';
import {
  buildHomework,
  buildScheduleContext,
  buildSlot,
  buildTest,
  buildTimetable,
  formatStarts,
  parseWallClock,
  TIME_ZONES,
} from '@/tests/support/planner-builders';

import {
  computeReviewSessions,
  findMoveProblem,
  planNewItems,
  type ScheduleContext,
} from './review-schedule';

function computeStarts(dueDate: string, fields: Partial<ScheduleContext> = {}): string[] {
  const context = buildScheduleContext(fields);
  const sessions = computeReviewSessions(buildTest({ due_date: dueDate }), context);
  return formatStarts(sessions, context.timeZone);
}

describe.each(TIME_ZONES)('in %s', (timeZone) => {
  const at = (text: string) => ({ timeZone, now: parseWallClock(text, timeZone) });

  describe.each(['00:30', '09:00', '19:00', '23:30'])('on Monday at %s', (time) => {
    test('a test next Monday is reviewed on Wednesday, Friday and Sunday at 18:00', () => {
      expect(computeStarts('2027-01-18', at(`2027-01-11 ${time}`))).toEqual([
        '2027-01-13 18:00',
        '2027-01-15 18:00',
        '2027-01-17 18:00',
      ]);
    });

    test('a test on Thursday is reviewed on Wednesday only', () => {
      expect(computeStarts('2027-01-14', at(`2027-01-11 ${time}`))).toEqual(['2027-01-13 18:00']);
    });

    test.each(['2027-01-11', '2027-01-04'])('a test due on %s gets no session', (dueDate) => {
      expect(computeStarts(dueDate, at(`2027-01-11 ${time}`))).toEqual([]);
    });
  });

  test('a test due tomorrow gets one session tonight at 18:00', () => {
    expect(computeStarts('2027-01-12', at('2027-01-11 00:30'))).toEqual(['2027-01-11 18:00']);
  });

  test('once 18:00 has passed, the session of a test due tomorrow starts now', () => {
    expect(computeStarts('2027-01-12', at('2027-01-11 23:30'))).toEqual(['2027-01-11 23:30']);
  });

  test.each(['2027-03-17', '2027-03-31', '2027-11-03', '2027-11-10'])(
    'sessions stay at 18:00 across the clock change before %s',
    (dueDate) => {
      expect(computeStarts(dueDate, at('2027-03-01 09:00'))).toEqual(
        [-5, -3, -1].map((offset) => `${addDays(dueDate, offset)} 18:00`),
      );
    },
  );
});

test('a session lasts 30 minutes', () => {
  const sessions = computeReviewSessions(buildTest(), buildScheduleContext());

  expect(sessions.map((session) => session.duration_min)).toEqual([30, 30, 30]);
});

test('homework gets no session', () => {
  expect(computeReviewSessions(buildHomework(), buildScheduleContext())).toEqual([]);
});

test('a done test gets no session', () => {
  expect(computeReviewSessions(buildTest({ done: true }), buildScheduleContext())).toEqual([]);
});

test('sessions start at the default hour of the profile', () => {
  expect(computeStarts('2027-01-14', { reviewTime: '17:15' })).toEqual(['2027-01-13 17:15']);
});

describe('when 18:00 is taken', () => {
  const eveningClass = buildSlot({ weekday: 3, start_time: '17:00', end_time: '18:40' });

  test('a class moves the session to the next free half hour', () => {
    const timetable = buildTimetable({ slots: [eveningClass] });

    expect(computeStarts('2027-01-14', { timetable })).toEqual(['2027-01-13 19:00']);
  });

  test('a class that ends at 18:00 does not move the session', () => {
    const timetable = buildTimetable({ slots: [{ ...eveningClass, end_time: '18:00' }] });

    expect(computeStarts('2027-01-14', { timetable })).toEqual(['2027-01-13 18:00']);
  });

  test('a class hidden by holidays does not move the session', () => {
    const holidays = [{ name: 'Pont', start_date: '2027-01-13', end_date: '2027-01-13' }];
    const timetable = buildTimetable({ slots: [eveningClass], holidays });

    expect(computeStarts('2027-01-14', { timetable })).toEqual(['2027-01-13 18:00']);
  });

  test('a session of another test moves the session to 18:30', () => {
    const items = [buildTest({}, { '2027-01-13 18:00': 'planned' })];

    expect(computeStarts('2027-01-14', { items })).toEqual(['2027-01-13 18:30']);
  });

  test('the planned session that is being replaced does not move the new one', () => {
    const saved = buildTest({ due_date: '2027-01-14' }, { '2027-01-13 18:00': 'planned' });

    const sessions = computeReviewSessions(saved, buildScheduleContext({ items: [saved] }));

    expect(formatStarts(sessions)).toEqual(['2027-01-13 18:00']);
  });

  test('a full evening keeps the session on its day', () => {
    const timetable = buildTimetable({ slots: [{ ...eveningClass, end_time: '23:59' }] });

    expect(computeStarts('2027-01-14', { timetable })).toEqual(['2027-01-13 18:00']);
  });
});

test('tests planned together never share a start, and each is reviewed before its day', () => {
  const dueOffsets = fc.array(fc.integer({ min: 1, max: 10 }), { maxLength: 8 });
  fc.assert(
    fc.property(dueOffsets, fc.constantFrom(...TIME_ZONES), (offsets, timeZone) => {
      const tests = offsets.map((offset) => buildTest({ due_date: addDays('2027-03-24', offset) }));
      const now = parseWallClock('2027-03-24 09:00', timeZone);

      const planned = planNewItems(tests, buildScheduleContext({ now, timeZone }));

      const starts = planned.flatMap((item) => formatStarts(item.planned_sessions, timeZone));
      expect(new Set(starts).size).toBe(starts.length);
      for (const item of planned) {
        const lastStart = formatStarts(item.planned_sessions, timeZone).at(-1);
        expect(lastStart?.slice(0, 10)).toBe(addDays(item.due_date, -1));
      }
    }),
    { seed: 1, numRuns: 40 },
  );
});

describe('moving a session at 16:00 on 13 January', () => {
  const clock = { date: '2027-01-13', time: '16:00' };

  test.each([
    ['2027-01-12', '18:00', 'pastDay'],
    ['2027-01-13', '15:59', 'pastTime'],
    ['2027-01-13', '16:00', null],
    ['2027-01-18', '07:00', null],
    ['2027-01-19', '07:00', 'afterTest'],
  ])('to %s %s, for a test on the 18th, has the problem %s', (date, time, expected) => {
    expect(findMoveProblem({ date, time }, '2027-01-18', clock)).toBe(expected);
  });

  test('any future day is allowed once the test is past', () => {
    expect(findMoveProblem({ date: '2027-01-19', time: '07:00' }, '2027-01-11', clock)).toBeNull();
  });
});
