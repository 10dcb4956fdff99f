import { buildItemRow, buildSlotRow } from '@/tests/support/scan-builders';

import { getMissingField, isRowFlagged } from './review-row';

test('a row is flagged below a confidence of 0.6', () => {
  const rows = [0.59, 0.6].map((confidence) => buildItemRow({ confidence }));

  expect(rows.map(isRowFlagged)).toEqual([true, false]);
});

test('verifying a low-confidence row clears its flag', () => {
  expect(isRowFlagged({ ...buildItemRow({ confidence: 0.3 }), isVerified: true })).toBe(false);
});

test.each([
  ['title', buildItemRow({ title: null })],
  ['subject', buildItemRow({ subject: null })],
  ['due_date', buildItemRow({ due_date: null })],
  ['weekday', buildSlotRow({ day: 'dimanche' })],
  ['time', buildSlotRow({ end_time: null })],
  ['time', buildSlotRow({ end_time: '07:00' })],
])('a row without a usable %s stays flagged, whatever its confidence', (field, row) => {
  expect([isRowFlagged({ ...row, isVerified: true }), getMissingField(row)]).toEqual([true, field]);
});

test('a title is cut to the 120 characters that an item holds', () => {
  expect(buildItemRow({ title: 'é'.repeat(300) }).values).toMatchObject({ title: 'é'.repeat(120) });
});
