import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAccount } from '@/contexts/account-context';
import {
  chaptersCollection,
  getStudySetCollection,
  isStudySetOutdated,
} from '@/lib/chapter/collections';

const GENERATION_POLL_INTERVAL_MS = 1000;

/** Keeps the study sets on the phone up to date, and polls while a chapter is generating. */
export function useStudySetSync(): void {
  const { cache } = useAccount();
  const { data: chapters, dataUpdatedAt } = useQuery({
    ...cache.getQueryOptions(chaptersCollection),
    refetchInterval: ({ state }) =>
      state.data?.some(({ status }) => status === 'generating') && GENERATION_POLL_INTERVAL_MS,
  });

  // `dataUpdatedAt` changes on every fetch of the list, so a failed download is tried again.
  useEffect(() => {
    for (const chapter of chapters ?? []) {
      const collection = getStudySetCollection(chapter.id);
      const studySet = cache.getData(collection);
      // An archived chapter is downloaded only when the student opens it.
      const isNeeded = !chapter.is_archived || studySet !== undefined;
      if (isNeeded && isStudySetOutdated(chapter, studySet)) {
        cache.fetchCollection(collection).catch(() => undefined);
      }
    }
  }, [cache, chapters, dataUpdatedAt]);
}
