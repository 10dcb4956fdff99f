import { MAX_SUBJECT_LENGTH } from '@/constants/subjects';
import type { Schema } from '@/lib/api/api-request';
import type { Region } from '@/lib/photo/photo-geometry';
import {
  MAX_ROOM_LENGTH,
  MAX_TITLE_LENGTH,
  parseItemForm,
  parseSlotForm,
  type ItemFormValues,
  type SlotFormValues,
} from '@/lib/planner/form-values';

export type ScanRow = Schema<'ScanRow'>;
export type RowKind = ReviewRow['kind'];

type RowBase = {
  /** Also the id of the slot or item that the row becomes. */
  id: string;
  /** Null for a row that was added by hand. */
  source: { photoId: string; box: Region; confidence: number } | null;
  /** Whether the student has corrected or approved the row. */
  isVerified: boolean;
};

export type SlotRow = RowBase & { kind: 'slot'; values: SlotFormValues };

export type ItemRow = RowBase & {
  kind: 'item';
  values: ItemFormValues;
  /** The values as first read, before any correction. */
  scannedValues: ItemFormValues | null;
  /** Whether the student ticked the row although it matches a saved item. */
  isDuplicateAccepted: boolean;
};

/** A scan row while the student checks it. Its values may be incomplete. */
export type ReviewRow = SlotRow | ItemRow;

export type MissingField = 'subject' | 'title' | 'due_date' | 'weekday' | 'time';

const FLAG_THRESHOLD = 0.6;

/** A timetable has no Sunday, so a class read on that day has its weekday missing. */
const WEEKDAYS: Record<Schema<'FrenchWeekday'>, number | null> = {
  lundi: 1,
  mardi: 2,
  mercredi: 3,
  jeudi: 4,
  vendredi: 5,
  samedi: 6,
  dimanche: null,
};

function truncateText(text: string | null, maxLength: number): string {
  return [...(text ?? '').trim()].slice(0, maxLength).join('');
}

export function toReviewRow(row: ScanRow, id: string, photoId: string): ReviewRow {
  const base = {
    id,
    source: { photoId, box: row.bounding_box, confidence: row.confidence },
    isVerified: false,
  };
  const subject = truncateText(row.subject, MAX_SUBJECT_LENGTH);
  if (row.type === 'slot') {
    const values = {
      subject,
      weekday: row.day && WEEKDAYS[row.day],
      start_time: row.time,
      end_time: row.end_time,
      room: truncateText(row.room, MAX_ROOM_LENGTH),
      week_rotation: row.week_rotation,
    };
    return { ...base, kind: 'slot', values };
  }
  const values = {
    type: row.type,
    subject,
    title: truncateText(row.title, MAX_TITLE_LENGTH),
    due_date: row.due_date,
  };
  return { ...base, kind: 'item', values, scannedValues: values, isDuplicateAccepted: false };
}

export function createEmptyRow(kind: RowKind, id: string): ReviewRow {
  const base = { id, source: null, isVerified: false };
  if (kind === 'slot') {
    const values = {
      subject: '',
      weekday: null,
      start_time: null,
      end_time: null,
      room: '',
      week_rotation: null,
    };
    return { ...base, kind, values };
  }
  const values = { type: 'homework', subject: '', title: '', due_date: null } as const;
  return { ...base, kind, values, scannedValues: null, isDuplicateAccepted: false };
}

export function isRowComplete(row: ReviewRow): boolean {
  return (row.kind === 'slot' ? parseSlotForm(row.values) : parseItemForm(row.values)) !== null;
}

/** Names the first value that an incomplete row lacks. */
export function getMissingField(row: ReviewRow): MissingField {
  if (row.kind === 'item' && row.values.title.trim() === '') return 'title';
  if (row.values.subject.trim() === '') return 'subject';
  if (row.kind === 'item') return 'due_date';
  return row.values.weekday === null ? 'weekday' : 'time';
}

/** A row is amber while it is incomplete, or read with low confidence and not yet verified. */
export function isRowFlagged(row: ReviewRow): boolean {
  const hasLowConfidence = row.source !== null && row.source.confidence < FLAG_THRESHOLD;
  return !isRowComplete(row) || (hasLowConfidence && !row.isVerified);
}
