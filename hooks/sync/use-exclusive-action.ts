import { useRef } from 'react';

/** Returns a runner that ignores an action while the previous one is pending, as on a double tap. */
export function useExclusiveAction(): (action: () => Promise<void>) => void {
  const isPending = useRef(false);
  return (action) => {
    if (isPending.current) return;
    isPending.current = true;
    void action().finally(() => {
      isPending.current = false;
    });
  };
}
