import { randomUUID } from 'node:crypto';

import { buildItemRow, buildItemScanRow, buildReviewDraft } from '@/tests/support/scan-builders';

import { createEmptyRow } from './review-row';
import {
  addPhoto,
  addReadings,
  discardRow,
  listUnreadablePhotos,
  listUnreadPhotos,
  removePhotos,
  saveRow,
} from './scan-draft';

const SECOND_PAGE = {
  id: 'second-page',
  uri: 'second-page.jpg',
  documentType: 'homework',
} as const;

test('only the photos added since the last reading are unread', () => {
  const draft = addPhoto(buildReviewDraft([buildItemRow()]), SECOND_PAGE);

  expect(listUnreadPhotos(draft)).toMatchObject([SECOND_PAGE]);
});

test('reading another page keeps the corrected rows of the first', () => {
  const correctedRow = { ...buildItemRow(), isVerified: true };
  const draft = addPhoto(buildReviewDraft([correctedRow]), SECOND_PAGE);
  const reading = { photoId: SECOND_PAGE.id, rows: [buildItemScanRow({ title: 'Poésie' })] };

  expect(addReadings(draft, [reading], randomUUID).rows).toMatchObject([
    correctedRow,
    { values: { title: 'Poésie' } },
  ]);
});

test('a photo that gave no rows is unreadable', () => {
  const draft = addPhoto(buildReviewDraft([buildItemRow()]), SECOND_PAGE);
  const readDraft = addReadings(draft, [{ photoId: SECOND_PAGE.id, rows: [] }], randomUUID);

  expect(listUnreadablePhotos(readDraft)).toMatchObject([SECOND_PAGE]);
});

test('removing a photo removes its rows and keeps those added by hand', () => {
  const manualRow = createEmptyRow('item', randomUUID());
  const draft = buildReviewDraft([buildItemRow(), manualRow]);

  expect(removePhotos(draft, draft.photos).rows).toEqual([manualRow]);
});

test('a removed row can be restored at its index', () => {
  const draft = buildReviewDraft([buildItemRow(), buildItemRow(), buildItemRow()]);
  const row = draft.rows[1];

  expect(saveRow(discardRow(draft, row.id), row, 1)).toEqual(draft);
});
