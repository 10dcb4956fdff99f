import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

function subscribeToNetwork(listener: () => void): () => void {
  return onlineManager.subscribe(listener);
}

/** Whether the phone has a network. A request can still fail with the `offline` code. */
export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToNetwork, () => onlineManager.isOnline());
}
