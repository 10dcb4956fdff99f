import type { ApiRequest } from '@/lib/api/api-request';

/** An edit that the server has not accepted yet, as it is stored on the phone. */
export type QueuedEdit = {
  id: string;
  kind: string;
  collectionKey: string;
  rowId: string;
  payload: unknown;
  request: ApiRequest;
  /** ISO time of the edit, on the phone's clock. */
  editedAt: string;
  /** How long after `editedAt` the edit can still be undone, and so is not sent. */
  undoWindowMs: number;
  /** The server's error code, once it has refused the edit. */
  refusalCode?: string;
};

export function isRefused(edit: QueuedEdit): boolean {
  return edit.refusalCode !== undefined;
}

/** Returns the time left to undo. A clock set back before the edit ends the window. */
export function getRemainingUndoMs(edit: QueuedEdit, nowMs: number): number {
  const ageMs = nowMs - Date.parse(edit.editedAt);
  return ageMs < 0 ? 0 : Math.max(0, edit.undoWindowMs - ageMs);
}

/** Returns the oldest edit that may be sent. Edits of one row go in order, but for a deletion. */
export function findNextEdit(edits: readonly QueuedEdit[], nowMs: number): QueuedEdit | undefined {
  const blockedRowIds = new Set<string>();
  for (const edit of edits) {
    const isBlocked = blockedRowIds.has(edit.rowId) && edit.request.method !== 'delete';
    if (!isBlocked && !isRefused(edit) && getRemainingUndoMs(edit, nowMs) === 0) return edit;
    blockedRowIds.add(edit.rowId);
  }
  return undefined;
}

/**
 * Appends `newEdit`. When it changes a field of a refused edit of the same row, it is that edit's
 * correction: the refused request takes the new value and is sent again.
 */
export function appendEdit(edits: readonly QueuedEdit[], newEdit: QueuedEdit): QueuedEdit[] {
  const newFields = Object.entries(newEdit.request.body ?? {});
  const earlierEdits = edits.map((edit) => {
    if (!isRefused(edit) || edit.rowId !== newEdit.rowId) return edit;
    const body = edit.request.body ?? {};
    const correctedFields = newFields.filter(([name]) => name !== 'id' && name in body);
    if (correctedFields.length === 0) return edit;
    const request = { ...edit.request, body: { ...body, ...Object.fromEntries(correctedFields) } };
    return { ...edit, request, refusalCode: undefined };
  });
  return [...earlierEdits, newEdit];
}

/** Removes an accepted edit. An accepted deletion also removes the row's refused edits. */
export function removeAcceptedEdit(
  edits: readonly QueuedEdit[],
  accepted: QueuedEdit,
): QueuedEdit[] {
  const acceptedIndex = edits.findIndex((edit) => edit.id === accepted.id);
  return edits.filter((edit, index) => index > acceptedIndex || edit.rowId !== accepted.rowId);
}

/** Removes an edit that the student gives up. Giving up a creation removes the row's edits too. */
export function removeDiscardedEdit(edits: readonly QueuedEdit[], editId: string): QueuedEdit[] {
  const discarded = edits.find((edit) => edit.id === editId);
  const isCreation = discarded?.request.method === 'post' && hasId(discarded, discarded.rowId);
  return edits.filter((edit) => (isCreation ? edit.rowId !== discarded.rowId : edit.id !== editId));
}

function hasId({ request }: QueuedEdit, id: string): boolean {
  return request.body !== undefined && 'id' in request.body && request.body.id === id;
}
