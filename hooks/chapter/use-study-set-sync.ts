import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { useAccount } from '@/contexts/account-context';
import { chaptersCollection } from '@/lib/chapter/collections';
import { syncStudySets } from '@/lib/chapter/study-set-sync';
import type { Chapter } from '@/lib/chapter/types';

const POLL_INTERVAL_MS = 1000;
const POLL_INTERVAL_AFTER_ERROR_MS = 10_000;

/** Keeps the study sets on the phone up to date, and polls while a chapter is generating. */
export function useStudySetSync(): void {
  const { cache } = useAccount();
  const previousChapters = useRef<readonly Chapter[]>([]);
  const { data: chapters, dataUpdatedAt } = useQuery({
    ...cache.getQueryOptions(chaptersCollection),
    refetchInterval: ({ state }) =>
      state.data?.some(({ status }) => status === 'generating') &&
      (state.error ? POLL_INTERVAL_AFTER_ERROR_MS : POLL_INTERVAL_MS),
  });

  // `dataUpdatedAt` changes on every fetch of the list, so a failed download is tried again.
  useEffect(() => {
    if (!chapters) return;
    void syncStudySets(cache, chapters, previousChapters.current);
    previousChapters.current = chapters;
  }, [cache, chapters, dataUpdatedAt]);
}
