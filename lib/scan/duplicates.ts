import { getSubjectAppearance } from '@/constants/subjects';
import type { ItemFormValues } from '@/lib/planner/form-values';
import type { PlannerItem } from '@/lib/planner/planner-types';
import { foldText } from '@/lib/text/fold-text';

import type { ItemRow, ReviewRow } from './review-row';

type ItemVersion = Omit<ItemFormValues, 'type'>;

/** Two readings of one handwritten line differ by about one character in eight. */
const MIN_TITLE_SIMILARITY = 0.7;

function listBigrams(text: string): Set<string> {
  const paddedText = ` ${text.replaceAll(' ', '')} `;
  return new Set(
    Array.from({ length: paddedText.length - 1 }, (_, index) => paddedText.slice(index, index + 2)),
  );
}

/** Returns the Dice coefficient of the texts' bigrams, from 0 to 1. */
function computeSimilarity(first: string, second: string): number {
  const firstBigrams = listBigrams(first);
  const secondBigrams = listBigrams(second);
  const sharedCount = [...firstBigrams].filter((bigram) => secondBigrams.has(bigram)).length;
  return (2 * sharedCount) / (firstBigrams.size + secondBigrams.size);
}

/** The digits must be equal: "ex 2 p. 48" and "ex 3 p. 48" are similar texts but different work. */
function areTitlesClose(firstTitle: string, secondTitle: string): boolean {
  const first = foldText(firstTitle);
  const second = foldText(secondTitle);
  if (first === '' || first.replace(/\D/g, '') !== second.replace(/\D/g, '')) return false;
  return computeSimilarity(first, second) >= MIN_TITLE_SIMILARITY;
}

/** An unread subject may be any subject. */
function areSubjectsCompatible(first: string, second: string): boolean {
  if (first === '' || second === '') return true;
  const [firstKey, secondKey] = [first, second].map((subject) =>
    foldText(getSubjectAppearance(subject).abbreviation),
  );
  return firstKey === secondKey;
}

function areVersionsClose(first: ItemVersion, second: ItemVersion): boolean {
  return (
    first.due_date === second.due_date &&
    areSubjectsCompatible(first.subject, second.subject) &&
    areTitlesClose(first.title, second.title)
  );
}

function listItemVersions(item: PlannerItem): ItemVersion[] {
  if (item.scanned_title === null) return [item];
  return [
    item,
    {
      title: item.scanned_title,
      subject: item.scanned_subject ?? '',
      due_date: item.scanned_due_date ?? null,
    },
  ];
}

function listRowVersions({ values, scannedValues }: ItemRow): ItemVersion[] {
  return scannedValues ? [values, scannedValues] : [values];
}

/** Returns the ids of the rows that closely match a saved item, as first read or as since edited. */
export function findDuplicateRowIds(
  rows: readonly ReviewRow[],
  items: readonly PlannerItem[],
): Set<string> {
  const savedVersions = items.flatMap(listItemVersions);
  const isSaved = (version: ItemVersion): boolean =>
    savedVersions.some((savedVersion) => areVersionsClose(version, savedVersion));
  return new Set(
    rows
      .filter((row) => row.kind === 'item' && listRowVersions(row).some(isSaved))
      .map(({ id }) => id),
  );
}

/** Leaves out the duplicates that the student has not ticked. */
export function listSelectedRows(
  rows: readonly ReviewRow[],
  duplicateIds: ReadonlySet<string>,
): ReviewRow[] {
  return rows.filter(
    (row) => row.kind === 'slot' || row.isDuplicateAccepted || !duplicateIds.has(row.id),
  );
}
