import { useCallback, useSyncExternalStore } from 'react';

import { useAccount } from '@/contexts/account-context';

import { useReportStorageFailure } from './use-enqueue-edit';

/** State that belongs to the account and survives restarts. Setting `undefined` deletes it. */
export function useDraft<Draft>(
  name: string,
): [Draft | undefined, (draft: Draft | undefined) => void] {
  const { drafts } = useAccount();
  const reportStorageFailure = useReportStorageFailure();
  const draft = useSyncExternalStore(drafts.subscribeToChanges, () => drafts.getDraft<Draft>(name));
  const setDraft = useCallback(
    (newDraft: Draft | undefined) =>
      void drafts.setDraft(name, newDraft).catch(reportStorageFailure),
    [drafts, name, reportStorageFailure],
  );
  return [draft, setDraft];
}
