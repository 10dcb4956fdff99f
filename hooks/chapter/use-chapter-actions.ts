import { useTranslation } from 'react-i18next';

import { useAccount } from '@/contexts/account-context';
import { useEnqueueEdit } from '@/hooks/sync/use-enqueue-edit';
import { pickChangedFields } from '@/lib/chapter/changed-fields';
import { deleteChapterEdit, updateChapterEdit } from '@/lib/chapter/chapter-edits';
import { getStudySetCollection } from '@/lib/chapter/collections';
import type { Chapter } from '@/lib/chapter/types';

/** Each action resolves to true once its edit is on disk. */
export type ChapterActions = {
  renameChapter: (values: Pick<Chapter, 'title' | 'subject'>) => Promise<boolean>;
  toggleArchived: () => Promise<boolean>;
  deleteChapter: () => Promise<boolean>;
};

export function useChapterActions(chapter: Chapter): ChapterActions {
  const { t } = useTranslation('chapter');
  const { cache } = useAccount();
  const enqueueEdit = useEnqueueEdit();
  const { id } = chapter;

  return {
    renameChapter: (values) =>
      enqueueEdit(updateChapterEdit, { id, patch: pickChangedFields(chapter, values) }),
    toggleArchived: () =>
      enqueueEdit(
        updateChapterEdit,
        { id, patch: { is_archived: !chapter.is_archived } },
        { undoMessage: t(chapter.is_archived ? 'toast.unarchived' : 'toast.archived') },
      ),
    async deleteChapter() {
      const isSaved = await enqueueEdit(deleteChapterEdit, { id });
      if (isSaved) await cache.removeCollection(getStudySetCollection(id));
      return isSaved;
    },
  };
}
