import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { UNDO_DURATION_MS, useToast } from '@/components/ui/toast';
import { useAccount } from '@/contexts/account-context';
import type { EditDefinition } from '@/lib/sync/collection';

/** The edit waits a little longer than its toast, so that a last-moment Undo still works. */
const UNDO_WINDOW_MS = UNDO_DURATION_MS + 1000;

/** Resolves to whether the edit is stored. `undoMessage` shows a toast that offers Undo. */
export type EnqueueEdit = <Payload, Data, Reply>(
  definition: EditDefinition<Payload, Data, Reply>,
  payload: Payload,
  options?: { undoMessage?: string },
) => Promise<boolean>;

/** Returns a function that shows a toast when the phone cannot store a change. */
export function useReportStorageFailure(): () => void {
  const { t } = useTranslation('sync');
  const { showToast } = useToast();
  return useCallback(
    () => showToast({ tone: 'danger', message: t('storageFailed') }),
    [showToast, t],
  );
}

export function useEnqueueEdit(): EnqueueEdit {
  const { editQueue } = useAccount();
  const { showToast } = useToast();
  const reportStorageFailure = useReportStorageFailure();

  return useCallback<EnqueueEdit>(
    async (definition, payload, { undoMessage } = {}) => {
      try {
        const undoWindowMs = undoMessage ? UNDO_WINDOW_MS : 0;
        const editId = await editQueue.enqueueEdit(definition, payload, { undoWindowMs });
        if (undoMessage) {
          const undoEdit = (): void =>
            void editQueue.discardEdit(editId).catch(reportStorageFailure);
          showToast({ message: undoMessage, onUndo: undoEdit });
        }
        return true;
      } catch {
        reportStorageFailure();
        return false;
      }
    },
    [editQueue, reportStorageFailure, showToast],
  );
}
