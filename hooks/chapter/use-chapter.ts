import type { OpenChapter } from '@/contexts/chapter-context';
import { useCollection, type CollectionResult } from '@/hooks/sync/use-collection';
import { chaptersCollection, getStudySetCollection } from '@/lib/chapter/collections';
import { findRow } from '@/lib/sync/rows';

type ChapterResult = CollectionResult<OpenChapter> & { isMissing: boolean };

/** Loads one chapter with its study set. */
export function useChapter(id: string): ChapterResult {
  const chapters = useCollection(chaptersCollection);
  const chapter = findRow(chapters.data, id);
  const studySet = useCollection(getStudySetCollection(id), { enabled: chapter !== undefined });
  const refetch = (): Promise<unknown> => Promise.all([chapters.refetch(), studySet.refetch()]);
  return {
    data: chapter && studySet.data && { chapter, studySet: studySet.data, refetch },
    error: chapter ? studySet.error : chapters.error,
    isMissing: chapters.data !== undefined && chapter === undefined,
    refetch,
  };
}
