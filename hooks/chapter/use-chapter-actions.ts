import { useTranslation } from 'react-i18next';

import { useEnqueueEdit } from '@/hooks/sync/use-enqueue-edit';
import { deleteChapterEdit, updateChapterEdit } from '@/lib/chapter/chapter-edits';
import type { Chapter } from '@/lib/chapter/types';
import { pickChangedFields } from '@/lib/sync/changed-fields';

/** Each action resolves to true once its edit is on disk. */
export type ChapterActions = {
  renameChapter: (values: Pick<Chapter, 'title' | 'subject'>) => Promise<boolean>;
  toggleArchived: () => Promise<boolean>;
  deleteChapter: () => Promise<boolean>;
};

export function useChapterActions(chapter: Chapter): ChapterActions {
  const { t } = useTranslation('chapter');
  const enqueueEdit = useEnqueueEdit();
  const { id } = chapter;

  return {
    async renameChapter(values) {
      const patch = pickChangedFields(chapter, values);
      return patch === null || enqueueEdit(updateChapterEdit, { id, patch });
    },
    toggleArchived: () =>
      enqueueEdit(
        updateChapterEdit,
        { id, patch: { is_archived: !chapter.is_archived } },
        { undoMessage: t(chapter.is_archived ? 'toast.unarchived' : 'toast.archived') },
      ),
    deleteChapter: () => enqueueEdit(deleteChapterEdit, { id }),
  };
}
