import type { PlannerItem } from '@/lib/planner/planner-types';
import { buildHomework } from '@/tests/support/planner-builders';
import { buildItemRow } from '@/tests/support/scan-builders';

import { findDuplicateRowIds, listSelectedRows } from './duplicates';
import type { ScanRow } from './review-row';

const SAVED_FIELDS = {
  subject: 'Mathématiques',
  title: 'Faire les exercices 2 et 3 p. 48',
  due_date: '2027-01-18',
};

function isDuplicate(rowFields: Partial<ScanRow>, itemFields: Partial<PlannerItem> = {}) {
  const row = buildItemRow({ ...SAVED_FIELDS, ...rowFields });
  return findDuplicateRowIds([row], [buildHomework({ ...SAVED_FIELDS, ...itemFields })]).has(
    row.id,
  );
}

test.each([
  ['the same values', {}],
  ['another case and punctuation', { title: 'FAIRE LES EXERCICES 2 ET 3 P48' }],
  ['two misread letters', { title: 'Faine les exercises 2 et 3 p. 48' }],
  ['another spelling of the subject', { subject: 'Maths' }],
  ['an unread subject', { subject: null }],
])('a row with %s is a duplicate', (_description, fields) => {
  expect(isDuplicate(fields)).toBe(true);
});

test.each([
  ['other numbers', { title: 'Faire les exercices 2 et 4 p. 48' }],
  ['another due date', { due_date: '2027-01-25' }],
  ['another subject', { subject: 'Anglais' }],
  ['an unread title', { title: null }],
])('a row with %s is not a duplicate', (_description, fields) => {
  expect(isDuplicate(fields)).toBe(false);
});

test('a row matches an item as it was first read, after every field was edited', () => {
  const editedItem = {
    title: 'Problèmes de géométrie',
    subject: 'Technologie',
    due_date: '2027-01-20',
    scanned_title: SAVED_FIELDS.title,
    scanned_subject: SAVED_FIELDS.subject,
    scanned_due_date: SAVED_FIELDS.due_date,
  };

  expect(isDuplicate({}, editedItem)).toBe(true);
});

test('a row matches an item as it was since edited', () => {
  expect(isDuplicate({}, { scanned_title: 'Fmrc lcs xrcs', scanned_due_date: null })).toBe(true);
});

test('a duplicate is selected only once it is ticked', () => {
  const [untickedRow, tickedRow] = [false, true].map((isDuplicateAccepted) => ({
    ...buildItemRow(),
    isDuplicateAccepted,
  }));

  expect(
    listSelectedRows([untickedRow, tickedRow], new Set([untickedRow.id, tickedRow.id])),
  ).toEqual([tickedRow]);
});
