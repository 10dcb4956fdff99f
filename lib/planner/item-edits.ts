import { buildRequest } from '@/lib/api/api-request';
import { i18n } from '@/lib/i18n/i18n';
import { defineEdit } from '@/lib/sync/collection';
import { addMissingRows, findRow, removeRow, updateRow, upsertRow } from '@/lib/sync/rows';

import { itemsCollection } from './collections';
import { applyItemPatch, buildItem } from './item-changes';
import type { PlannerItem, PlannerItemCreate, PlannerItemPatch } from './planner-types';

export function describeItem(
  items: PlannerItem[] | undefined,
  id: string,
): { label: string; route: string } {
  return { label: findRow(items, id)?.title ?? i18n.t('planner:title'), route: `/items/${id}` };
}

export const createItemEdit = defineEdit({
  kind: 'item.create',
  getCollection: (_item: PlannerItemCreate) => itemsCollection,
  getRowId: ({ id }) => id,
  buildRequest: (body) => buildRequest('post', '/items', { body }),
  applyEdit: (items, item) => addMissingRows(items, [buildItem(item)]),
  applyReply: (items, reply) => upsertRow(items, reply),
  describeEdit: (item) => describeItem([buildItem(item)], item.id),
});

export const updateItemEdit = defineEdit({
  kind: 'item.update',
  getCollection: (_payload: { id: string; patch: PlannerItemPatch }) => itemsCollection,
  getRowId: ({ id }) => id,
  buildRequest: ({ id, patch }) =>
    buildRequest('patch', '/items/{id}', { path: { id }, body: patch }),
  applyEdit: (items, { id, patch }) => updateRow(items, id, (item) => applyItemPatch(item, patch)),
  applyReply: (items, reply) => upsertRow(items, reply),
  describeEdit: ({ id }, items) => describeItem(items, id),
});

export const deleteItemEdit = defineEdit({
  kind: 'item.delete',
  getCollection: (_payload: { id: string }) => itemsCollection,
  getRowId: ({ id }) => id,
  buildRequest: ({ id }) => buildRequest('delete', '/items/{id}', { path: { id } }),
  applyEdit: (items, { id }) => removeRow(items, id),
  applyReply: (items, _reply, { id }) => removeRow(items, id),
  describeEdit: ({ id }, items) => describeItem(items, id),
});
