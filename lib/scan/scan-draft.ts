import type { LocalPhoto } from '@/lib/photo/render-photo';
import { findRow, removeRow, upsertRow } from '@/lib/sync/rows';

import { toReviewRow, type ReviewRow, type ScanRow } from './review-row';

export const DOCUMENT_TYPES = ['timetable', 'homework'] as const;

export type DocumentType = (typeof DOCUMENT_TYPES)[number];
export type ScanStep = DocumentType | 'review';

export type ScanPhoto = LocalPhoto & {
  id: string;
  documentType: DocumentType;
  /** How many rows the server read on it, or null until it has been read. */
  rowCount: number | null;
};

/** An unconfirmed scan. It stays on the phone until it is confirmed or discarded. */
export type ScanDraft = {
  /** The id of the confirmation, which makes sending it again harmless. */
  id: string;
  step: ScanStep;
  photos: ScanPhoto[];
  rows: ReviewRow[];
};

/** The server's rows for one photo. */
export type PhotoReading = { photoId: string; rows: ScanRow[] };

export const MAX_PHOTO_COUNTS: Record<DocumentType, number> = { timetable: 1, homework: 7 };

export function isDraftEmpty(draft: ScanDraft): boolean {
  return draft.photos.length === 0 && draft.rows.length === 0;
}

export function listPhotos(draft: ScanDraft, documentType: DocumentType): ScanPhoto[] {
  return draft.photos.filter((photo) => photo.documentType === documentType);
}

export function listUnreadPhotos(draft: ScanDraft): ScanPhoto[] {
  return draft.photos.filter((photo) => photo.rowCount === null);
}

export function listUnreadablePhotos(draft: ScanDraft): ScanPhoto[] {
  return draft.photos.filter((photo) => photo.rowCount === 0);
}

export function findRowPhoto(photos: readonly ScanPhoto[], row: ReviewRow): ScanPhoto | undefined {
  return photos.find(({ id }) => id === row.source?.photoId);
}

export function addPhoto(draft: ScanDraft, photo: Omit<ScanPhoto, 'rowCount'>): ScanDraft {
  return { ...draft, photos: [...draft.photos, { ...photo, rowCount: null }] };
}

/** The rows that were read from the photos go with them. */
export function removePhotos(draft: ScanDraft, photos: readonly ScanPhoto[]): ScanDraft {
  return {
    ...draft,
    photos: draft.photos.filter((photo) => !photos.some(({ id }) => id === photo.id)),
    rows: draft.rows.filter((row) => !findRowPhoto(photos, row)),
  };
}

/** Adds the rows of newly read photos and opens the review. Earlier rows keep their corrections. */
export function addReadings(
  draft: ScanDraft,
  readings: readonly PhotoReading[],
  createId: () => string,
): ScanDraft {
  const rowCounts = new Map(readings.map(({ photoId, rows }) => [photoId, rows.length]));
  const newRows = readings.flatMap(({ photoId, rows }) =>
    rows.map((row) => toReviewRow(row, createId(), photoId)),
  );
  return {
    ...draft,
    step: 'review',
    photos: draft.photos.map((photo) => ({
      ...photo,
      rowCount: rowCounts.get(photo.id) ?? photo.rowCount,
    })),
    rows: [...draft.rows, ...newRows],
  };
}

/** Replaces the row that has the same id, or else inserts it at `index`. */
export function saveRow(draft: ScanDraft, row: ReviewRow, index = draft.rows.length): ScanDraft {
  const { rows } = draft;
  if (findRow(rows, row.id)) return { ...draft, rows: upsertRow(rows, row) };
  return { ...draft, rows: [...rows.slice(0, index), row, ...rows.slice(index)] };
}

export function discardRow(draft: ScanDraft, rowId: string): ScanDraft {
  return { ...draft, rows: removeRow(draft.rows, rowId) };
}
