import { buildRequest } from '@/lib/api/api-request';
import { i18n } from '@/lib/i18n/i18n';
import { defineEdit } from '@/lib/sync/collection';
import { addMissingRows, findRow, removeRow, updateRow, upsertRow } from '@/lib/sync/rows';

import { slotsCollection } from './collections';
import type { TimetableSlot, TimetableSlotPatch } from './planner-types';

function describeSlot(slot: TimetableSlot | undefined): { label: string; route: string } {
  if (!slot) return { label: i18n.t('timetable:title'), route: '/timetable' };
  return { label: slot.subject, route: `/timetable?weekday=${slot.weekday}` };
}

export const createSlotEdit = defineEdit({
  kind: 'slot.create',
  getCollection: (_slot: TimetableSlot) => slotsCollection,
  getRowId: ({ id }) => id,
  buildRequest: (body) => buildRequest('post', '/slots', { body }),
  applyEdit: (slots, slot) => addMissingRows(slots, [slot]),
  applyReply: (slots, reply) => upsertRow(slots, reply),
  describeEdit: (slot) => describeSlot(slot),
});

export const updateSlotEdit = defineEdit({
  kind: 'slot.update',
  getCollection: (_payload: { id: string; patch: TimetableSlotPatch }) => slotsCollection,
  getRowId: ({ id }) => id,
  buildRequest: ({ id, patch }) =>
    buildRequest('patch', '/slots/{id}', { path: { id }, body: patch }),
  applyEdit: (slots, { id, patch }) => updateRow(slots, id, (slot) => ({ ...slot, ...patch })),
  applyReply: (slots, reply) => upsertRow(slots, reply),
  describeEdit: ({ id }, slots) => describeSlot(findRow(slots, id)),
});

export const deleteSlotEdit = defineEdit({
  kind: 'slot.delete',
  getCollection: (_payload: { id: string }) => slotsCollection,
  getRowId: ({ id }) => id,
  buildRequest: ({ id }) => buildRequest('delete', '/slots/{id}', { path: { id } }),
  applyEdit: (slots, { id }) => removeRow(slots, id),
  applyReply: (slots, _reply, { id }) => removeRow(slots, id),
  describeEdit: ({ id }, slots) => describeSlot(findRow(slots, id)),
});
