import { randomUUID } from 'node:crypto';

import { toReviewRow, type ReviewRow, type ScanRow } from '@/lib/scan/review-row';
import type { ScanDraft } from '@/lib/scan/scan-draft';

const PHOTO = { id: 'first-page', uri: 'first-page.jpg', documentType: 'homework' } as const;

function buildScanRow(fields: Partial<ScanRow>): ScanRow {
  return {
    type: 'homework',
    subject: 'Mathématiques',
    day: null,
    time: null,
    end_time: null,
    room: null,
    week_rotation: null,
    due_date: null,
    title: null,
    confidence: 0.9,
    bounding_box: { x: 0.1, y: 0.2, width: 0.7, height: 0.05 },
    media_url: '/media/photo',
    ...fields,
  };
}

export function buildItemScanRow(fields: Partial<ScanRow> = {}): ScanRow {
  return buildScanRow({ title: 'Exercices 2 et 3', due_date: '2027-01-18', ...fields });
}

export function buildSlotScanRow(fields: Partial<ScanRow> = {}): ScanRow {
  return buildScanRow({ type: 'slot', day: 'lundi', time: '08:00', end_time: '09:00', ...fields });
}

export function buildItemRow(fields: Partial<ScanRow> = {}): ReviewRow {
  return toReviewRow(buildItemScanRow(fields), randomUUID(), PHOTO.id);
}

export function buildSlotRow(fields: Partial<ScanRow> = {}): ReviewRow {
  return toReviewRow(buildSlotScanRow(fields), randomUUID(), PHOTO.id);
}

/** Returns a draft whose one photo has been read as `rows`. */
export function buildReviewDraft(rows: ReviewRow[]): ScanDraft {
  const photo = { ...PHOTO, rowCount: rows.length };
  return { id: randomUUID(), step: 'review', photos: [photo], rows };
}
