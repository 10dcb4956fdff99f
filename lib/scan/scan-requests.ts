import type { Schema } from '@/lib/api/api-request';
import type { CalendarDate } from '@/lib/dates/calendar-date';
import { parseItemForm, parseSlotForm } from '@/lib/planner/form-values';
import type { PlannerItemCreate, TimetableSlot } from '@/lib/planner/planner-types';
import { planNewItems, type ScheduleContext } from '@/lib/planner/review-schedule';
import { listUpcomingClasses, type Timetable } from '@/lib/planner/timetable';

import type { ReviewRow } from './review-row';
import type { DocumentType } from './scan-draft';

export type TimetableMode = Schema<'ScanConfirmRequest'>['timetable_mode'];

export type Confirmation = {
  id: string;
  /** The selected rows. Incomplete ones are left out. */
  rows: readonly ReviewRow[];
  timetableMode: TimetableMode;
  weekAMonday: CalendarDate | null;
};

/** Long enough to reach a class of every other week after a two-week holiday. */
const UPCOMING_DAY_COUNT = 28;
const MAX_UPCOMING_CLASS_COUNT = 500;

export function buildScanRequest(
  uploads: readonly { documentType: DocumentType; mediaUrl: string }[],
  timetable: Timetable,
  today: CalendarDate,
): Schema<'ScanRequest'> {
  const listUrls = (documentType: DocumentType): string[] =>
    uploads
      .filter((upload) => upload.documentType === documentType)
      .map(({ mediaUrl }) => mediaUrl);
  return {
    timetable_url: listUrls('timetable')[0],
    homework_urls: listUrls('homework'),
    upcoming_classes: listUpcomingClasses(timetable, today, UPCOMING_DAY_COUNT)
      .slice(0, MAX_UPCOMING_CLASS_COUNT)
      .map(({ date, slot }) => ({ date, subject: slot.subject })),
  };
}

export function listNewSlots(rows: readonly ReviewRow[]): TimetableSlot[] {
  return rows.flatMap((row) => {
    const values = row.kind === 'slot' && parseSlotForm(row.values);
    return values ? [{ id: row.id, ...values }] : [];
  });
}

function listNewItems(rows: readonly ReviewRow[]): PlannerItemCreate[] {
  return rows.flatMap((row) => {
    if (row.kind !== 'item') return [];
    const values = parseItemForm(row.values);
    if (values === null) return [];
    return {
      id: row.id,
      ...values,
      confidence: row.source?.confidence ?? null,
      scanned_title: row.scannedValues?.title ?? null,
      scanned_subject: row.scannedValues?.subject ?? null,
      scanned_due_date: row.scannedValues?.due_date ?? null,
    };
  });
}

/** Plans the tests' sessions around the timetable as it will be once the request is saved. */
export function buildConfirmRequest(
  { id, rows, timetableMode, weekAMonday }: Confirmation,
  context: ScheduleContext,
): Schema<'ScanConfirmRequest'> {
  const slots = listNewSlots(rows);
  const keptSlots = timetableMode === 'replace' && slots.length > 0 ? [] : context.timetable.slots;
  const timetable = { ...context.timetable, weekAMonday, slots: [...keptSlots, ...slots] };
  const items = planNewItems(listNewItems(rows), { ...context, timetable });
  return { id, timetable_mode: timetableMode, slots, items };
}
