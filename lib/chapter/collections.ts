import type { Collection } from '@/lib/sync/collection';

import type { Chapter, StudySet } from './types';

/** Every chapter, newest first. */
export const chaptersCollection: Collection<Chapter[]> = {
  key: 'chapters',
  fetchData: async (api) => (await api.request('get', '/chapters')).chapters,
};

export function getStudySetCollection(chapterId: string): Collection<StudySet> {
  return {
    key: `study-set.${chapterId}`,
    fetchData: (api) => api.request('get', '/chapters/{id}/study-set', { path: { id: chapterId } }),
    // The chapter's revision says when a study set must be fetched again.
    staleTime: Infinity,
  };
}

export function isStudySetOutdated(chapter: Chapter, studySet: StudySet | undefined): boolean {
  return studySet === undefined || studySet.revision < chapter.revision;
}
