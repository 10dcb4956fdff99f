import { router } from 'expo-router';

import { useCollection } from '@/hooks/sync/use-collection';
import { useEnqueueEdit } from '@/hooks/sync/use-enqueue-edit';
import { rankChapters, suggestChapter } from '@/lib/chapter/chapter-suggestion';
import { chaptersCollection } from '@/lib/chapter/collections';
import type { Chapter } from '@/lib/chapter/types';
import { updateItemEdit } from '@/lib/planner/item-edits';
import type { PlannerItem } from '@/lib/planner/planner-types';

export type TestChapter = {
  linkedChapter: Chapter | undefined;
  suggestedChapter: Chapter | undefined;
  /** The chapters that can be linked, likeliest first. */
  candidates: Chapter[];
  /** Null removes the link. */
  linkChapter: (chapterId: string | null) => void;
  /** Opens the form of a chapter that is linked to the test once it is saved. */
  openNewChapter: () => void;
};

export function useTestChapter(test: PlannerItem): TestChapter {
  const enqueueEdit = useEnqueueEdit();
  const { data: chapters = [] } = useCollection(chaptersCollection);
  return {
    linkedChapter: chapters.find(({ id }) => id === test.chapter_id),
    suggestedChapter: suggestChapter(test, chapters),
    candidates: rankChapters(test, chapters),
    linkChapter: (chapterId) =>
      void enqueueEdit(updateItemEdit, { id: test.id, patch: { chapter_id: chapterId } }),
    openNewChapter: () =>
      router.navigate({
        pathname: '/chapters/new',
        params: { testId: test.id, subject: test.subject },
      }),
  };
}
