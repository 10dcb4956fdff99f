import { useSyncExternalStore } from 'react';

import { useAccount } from '@/contexts/account-context';
import type { QueuedEdit } from '@/lib/sync/queued-edit';

export function useQueuedEdits(): readonly QueuedEdit[] {
  const { editQueue } = useAccount();
  return useSyncExternalStore(editQueue.subscribeToChanges, editQueue.getEdits);
}
