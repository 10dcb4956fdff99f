import type { CalendarDate } from '@/lib/dates/calendar-date';

import { isRowFlagged, type ReviewRow, type RowKind } from './review-row';
import type { ScanDraft } from './scan-draft';

export type SectionHeading =
  | { type: 'flagged' | 'duplicates' }
  | { type: 'weekday'; weekday: number }
  | { type: 'date'; date: CalendarDate };

export type ReviewSection = { key: string; heading: SectionHeading; data: ReviewRow[] };

/** The keys sort in display order. */
function classifyRow(
  row: ReviewRow,
  duplicateIds: ReadonlySet<string>,
): Omit<ReviewSection, 'data'> {
  if (duplicateIds.has(row.id)) return { key: '2', heading: { type: 'duplicates' } };
  if (!isRowFlagged(row)) {
    if (row.kind === 'slot' && row.values.weekday) {
      return {
        key: `1/${row.values.weekday}`,
        heading: { type: 'weekday', weekday: row.values.weekday },
      };
    }
    if (row.kind === 'item' && row.values.due_date) {
      return {
        key: `1/${row.values.due_date}`,
        heading: { type: 'date', date: row.values.due_date },
      };
    }
  }
  return { key: '0', heading: { type: 'flagged' } };
}

/** Classes sort by time. Items keep the order of the page. */
function getSortKey(row: ReviewRow): string {
  return row.kind === 'slot' ? `${row.values.weekday}/${row.values.start_time}` : '';
}

/** Groups the rows of one kind: amber rows first, then each day, then the rows already added. */
export function buildReviewSections(
  rows: readonly ReviewRow[],
  kind: RowKind,
  duplicateIds: ReadonlySet<string>,
): ReviewSection[] {
  const sortedRows = rows
    .filter((row) => row.kind === kind)
    .sort((first, second) => getSortKey(first).localeCompare(getSortKey(second)));
  const sections = new Map<string, ReviewSection>();
  for (const row of sortedRows) {
    const { key, heading } = classifyRow(row, duplicateIds);
    sections.set(key, { key, heading, data: [...(sections.get(key)?.data ?? []), row] });
  }
  return [...sections.values()].sort((first, second) => first.key.localeCompare(second.key));
}

/** The review opens on the list that holds the first amber row, else the first row, else the first photo. */
export function chooseInitialKind({ rows, photos }: ScanDraft): RowKind {
  const firstRow = rows.find(isRowFlagged) ?? rows[0];
  return firstRow?.kind ?? (photos[0]?.documentType === 'timetable' ? 'slot' : 'item');
}
