import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { EditQueue } from '@/lib/sync/edit-queue';

/** Sends the queued edits at start-up, and when the network or the app's focus changes. */
export function useBackgroundSync(editQueue: EditQueue | undefined): void {
  useEffect(() => {
    if (!editQueue) return undefined;
    const flushEdits = (): void => void editQueue.flushEditQueue();
    flushEdits();
    const unsubscribers = [onlineManager.subscribe(flushEdits), focusManager.subscribe(flushEdits)];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [editQueue]);
}
