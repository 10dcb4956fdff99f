import { buildRequest } from '@/lib/api/api-request';
import { defineEdit } from '@/lib/sync/collection';
import { updateRow, upsertRow } from '@/lib/sync/rows';

import { itemsCollection } from './collections';
import { addSession, applySessionPatch } from './item-changes';
import { describeItem } from './item-edits';
import type { PlannedSession, ReviewSessionPatch } from './planner-types';

// A session's row id is that of its test, so that it waits for the edit that planned it.

export const createSessionEdit = defineEdit({
  kind: 'session.create',
  getCollection: (_payload: { testId: string; session: PlannedSession }) => itemsCollection,
  getRowId: ({ testId }) => testId,
  buildRequest: ({ testId, session }) =>
    buildRequest('post', '/review-sessions', { body: { ...session, test_id: testId } }),
  applyEdit: (items, { testId, session }) =>
    updateRow(items, testId, (test) => addSession(test, session)),
  applyReply: (items, reply) => upsertRow(items, reply.item),
  describeEdit: ({ testId }, items) => describeItem(items, testId),
});

export const updateSessionEdit = defineEdit({
  kind: 'session.update',
  getCollection: (_payload: { testId: string; id: string; patch: ReviewSessionPatch }) =>
    itemsCollection,
  getRowId: ({ testId }) => testId,
  buildRequest: ({ id, patch }) =>
    buildRequest('patch', '/review-sessions/{id}', { path: { id }, body: patch }),
  applyEdit: (items, { testId, id, patch }) =>
    updateRow(items, testId, (test) => applySessionPatch(test, id, patch)),
  applyReply: (items, reply) => upsertRow(items, reply.item),
  describeEdit: ({ testId }, items) => describeItem(items, testId),
});
