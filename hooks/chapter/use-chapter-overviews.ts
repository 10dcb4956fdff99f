import { useToday } from '@/hooks/dates/use-now';
import { useCollection, useCollections, type CollectionResult } from '@/hooks/sync/use-collection';
import {
  buildChapterOverview,
  sortByNextTest,
  type ChapterOverview,
} from '@/lib/chapter/chapter-overview';
import { chaptersCollection, getStudySetCollection } from '@/lib/chapter/collections';
import { itemsCollection } from '@/lib/planner/collections';

type ChapterOverviews = CollectionResult<ChapterOverview[]> & { archivedCount: number };

/** Returns the active chapters, those with a coming test first. */
export function useChapterOverviews(): ChapterOverviews {
  const today = useToday();
  const { data: chapters, error, refetch } = useCollection(chaptersCollection);
  const { data: items = [] } = useCollection(itemsCollection);
  const activeChapters = (chapters ?? []).filter((chapter) => !chapter.is_archived);
  const studySets = useCollections(activeChapters.map(({ id }) => getStudySetCollection(id)));
  const overviews = activeChapters.map((chapter, index) =>
    buildChapterOverview(chapter, studySets[index], items, today),
  );
  return {
    data: chapters && sortByNextTest(overviews),
    archivedCount: (chapters?.length ?? 0) - activeChapters.length,
    error,
    refetch,
  };
}
