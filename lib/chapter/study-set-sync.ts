import type { CollectionCache } from '@/lib/sync/collection-cache';
import { findRow } from '@/lib/sync/rows';

import { getStudySetCollection, isStudySetOutdated } from './collections';
import type { Chapter } from './types';

/** Downloads the outdated study sets and forgets those of deleted chapters. It never rejects. */
export async function syncStudySets(
  cache: CollectionCache,
  chapters: readonly Chapter[],
  previousChapters: readonly Chapter[],
): Promise<void> {
  const deletedChapters = previousChapters.filter(({ id }) => !findRow(chapters, id));
  await Promise.allSettled([
    ...chapters.map((chapter) => refreshStudySet(cache, chapter)),
    ...deletedChapters.map(({ id }) => cache.removeCollection(getStudySetCollection(id))),
  ]);
}

async function refreshStudySet(cache: CollectionCache, chapter: Chapter): Promise<void> {
  const collection = getStudySetCollection(chapter.id);
  const storedSet = cache.getData(collection);
  // An archived chapter is downloaded only when the student opens it.
  if (chapter.is_archived && storedSet === undefined) return;
  if (!isStudySetOutdated(chapter, storedSet)) return;

  const fetchedSet = await cache.fetchCollection(collection);
  // That call joins a fetch already in flight, which may have been read before this revision.
  if (isStudySetOutdated(chapter, fetchedSet)) await cache.fetchCollection(collection);
}
