import { useCallback } from 'react';

import { useToast } from '@/components/ui/toast';
import { getErrorText, type Tone } from '@/lib/i18n/error-text';

/** Returns a mutation's `onError`, which says in a toast why the request failed. */
export function useErrorToast(tone: Tone = 'informal'): (error: unknown) => void {
  const { showToast } = useToast();
  return useCallback(
    (error) => showToast({ tone: 'danger', message: getErrorText(error, tone) }),
    [showToast, tone],
  );
}
