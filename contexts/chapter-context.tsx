import { createContext, useContext } from 'react';

import type { Chapter, StudySet } from '@/lib/chapter/types';

export type OpenChapter = {
  chapter: Chapter;
  studySet: StudySet;
  refetch: () => Promise<unknown>;
};

export const ChapterContext = createContext<OpenChapter | null>(null);

/** Returns the chapter of the current `/chapters/[id]` route, which its layout has loaded. */
export function useOpenChapter(): OpenChapter {
  const openChapter = useContext(ChapterContext);
  if (openChapter === null) throw new Error('useOpenChapter was called outside ChapterContext');
  return openChapter;
}
