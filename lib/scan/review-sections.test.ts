import { buildItemRow, buildReviewDraft, buildSlotRow } from '@/tests/support/scan-builders';

import { buildReviewSections, chooseInitialKind } from './review-sections';

test('amber rows come first, then each due date, then the rows already added', () => {
  const duplicateRow = buildItemRow({ due_date: '2027-01-12' });
  const rows = [
    duplicateRow,
    buildItemRow({ due_date: '2027-01-18' }),
    buildItemRow({ due_date: '2027-01-15' }),
    buildItemRow({ confidence: 0.4 }),
  ];

  expect(
    buildReviewSections(rows, 'item', new Set([duplicateRow.id])).map(({ heading }) => heading),
  ).toEqual([
    { type: 'flagged' },
    { type: 'date', date: '2027-01-15' },
    { type: 'date', date: '2027-01-18' },
    { type: 'duplicates' },
  ]);
});

test('the classes of a day are sorted by time', () => {
  const afternoonRow = buildSlotRow({ time: '14:00', end_time: '15:00' });
  const morningRow = buildSlotRow();

  expect(buildReviewSections([afternoonRow, morningRow], 'slot', new Set())[0].data).toEqual([
    morningRow,
    afternoonRow,
  ]);
});

test('the review opens on the list that holds an amber row', () => {
  expect(
    chooseInitialKind(buildReviewDraft([buildSlotRow(), buildItemRow({ confidence: 0.4 })])),
  ).toBe('item');
});
