import { useEffect, useState } from 'react';

import { useAccount } from '@/contexts/account-context';
import type { EditDescription } from '@/lib/sync/collection';
import { isRefused, type QueuedEdit } from '@/lib/sync/queued-edit';

import { useReportStorageFailure } from './use-enqueue-edit';
import { useIsOnline } from './use-is-online';
import { useQueuedEdits } from './use-queued-edits';

/** An edit normally leaves within this time, and showing it sooner would make the banner blink. */
const STALL_DELAY_MS = 4000;

export type UnsentEdits = {
  /** The refused edits first. It is empty while edits are leaving normally. */
  edits: QueuedEdit[];
  describeEdit: (edit: QueuedEdit) => EditDescription;
  discardEdit: (editId: string) => void;
  retryEdits: () => void;
};

export function useUnsentEdits(): UnsentEdits {
  const { editQueue } = useAccount();
  const reportStorageFailure = useReportStorageFailure();
  const queuedEdits = useQueuedEdits();
  const isOnline = useIsOnline();
  const [stalledEditId, setStalledEditId] = useState<string>();
  const oldestEditId = queuedEdits[0]?.id;
  const undoWindowMs = queuedEdits[0]?.undoWindowMs ?? 0;

  useEffect(() => {
    if (oldestEditId === undefined) return undefined;
    const timer = setTimeout(() => setStalledEditId(oldestEditId), STALL_DELAY_MS + undoWindowMs);
    return () => clearTimeout(timer);
  }, [oldestEditId, undoWindowMs]);

  const refusedEdits = queuedEdits.filter(isRefused);
  const isVisible = !isOnline || refusedEdits.length > 0 || stalledEditId === oldestEditId;
  const visibleEdits = isVisible
    ? [...refusedEdits, ...queuedEdits.filter((edit) => !isRefused(edit))]
    : [];

  return {
    edits: visibleEdits,
    describeEdit: (edit) => editQueue.describeEdit(edit),
    discardEdit: (editId) => void editQueue.discardEdit(editId).catch(reportStorageFailure),
    retryEdits: () => void editQueue.retryEdits().catch(reportStorageFailure),
  };
}
