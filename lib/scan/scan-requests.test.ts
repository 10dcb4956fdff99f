import {
  buildScheduleContext,
  buildSlot,
  buildTimetable,
  formatStarts,
} from '@/tests/support/planner-builders';
import { buildItemRow, buildSlotRow } from '@/tests/support/scan-builders';

import { buildConfirmRequest, buildScanRequest, type Confirmation } from './scan-requests';

const testRow = buildItemRow({ type: 'test', due_date: '2027-01-14' });
const wednesdayEveningSlot = buildSlot({ weekday: 3, start_time: '18:00', end_time: '19:00' });

function buildRequest(fields: Partial<Confirmation>, savedSlots = []) {
  const context = buildScheduleContext({ timetable: buildTimetable({ slots: savedSlots }) });
  return buildConfirmRequest(
    { id: 'id', rows: [], timetableMode: 'merge', weekAMonday: null, ...fields },
    context,
  );
}

test('a scan names the next classes, which date "pour le prochain cours"', () => {
  const request = buildScanRequest(
    [],
    buildTimetable({ slots: [wednesdayEveningSlot] }),
    '2027-01-11',
  );

  expect(request.upcoming_classes[0]).toEqual({ subject: 'Mathématiques', date: '2027-01-13' });
});

test('a confirmed test carries its review sessions', () => {
  const { items } = buildRequest({ rows: [testRow] });

  expect(formatStarts(items[0].planned_sessions)).toEqual(['2027-01-13 18:00']);
});

test('a session avoids a class of the same scan', () => {
  const slotRow = buildSlotRow({ day: 'mercredi', time: '17:30', end_time: '18:30' });

  expect(
    formatStarts(buildRequest({ rows: [testRow, slotRow] }).items[0].planned_sessions),
  ).toEqual(['2027-01-13 18:30']);
});

test.each([
  ['merge', '2027-01-13 19:00'],
  ['replace', '2027-01-13 18:00'],
] as const)(
  'in %s mode, a saved class at 18:00 puts the session at %s',
  (timetableMode, expectedStart) => {
    const { items } = buildRequest({ rows: [testRow, buildSlotRow()], timetableMode }, [
      wednesdayEveningSlot,
    ]);

    expect(formatStarts(items[0].planned_sessions)).toEqual([expectedStart]);
  },
);

test('a corrected item keeps what was first read', () => {
  const row = buildItemRow({ title: 'Exrcice 2' });
  const correctedRow = { ...row, values: { ...row.values, title: 'Exercice 2' } };

  expect(buildRequest({ rows: [correctedRow] }).items).toMatchObject([
    { title: 'Exercice 2', scanned_title: 'Exrcice 2' },
  ]);
});

test('incomplete rows are left out', () => {
  const rows = [buildItemRow({ title: null }), buildSlotRow({ time: null })];

  expect(buildRequest({ rows })).toMatchObject({ slots: [], items: [] });
});
