import { buildRequest, type Schema } from '@/lib/api/api-request';
import { i18n } from '@/lib/i18n/i18n';
import { defineEdit, type EditDescription } from '@/lib/sync/collection';
import { findRow, removeRow, updateRow, upsertRow } from '@/lib/sync/rows';

import { chaptersCollection } from './collections';
import type { Chapter } from './types';

type ChapterReference = { id: string };
type ChapterUpdate = ChapterReference & { patch: Schema<'ChapterPatch'> };

function describeChapter({ id }: ChapterReference, chapters?: Chapter[]): EditDescription {
  const chapter = findRow(chapters, id);
  return { label: chapter?.title ?? i18n.t('chapter:edits.chapter'), route: `/chapters/${id}` };
}

export const updateChapterEdit = defineEdit({
  kind: 'chapter.update',
  getCollection: (_update: ChapterUpdate) => chaptersCollection,
  getRowId: ({ id }) => id,
  buildRequest: ({ id, patch }) =>
    buildRequest('patch', '/chapters/{id}', { path: { id }, body: patch }),
  applyEdit: (chapters, { id, patch }) =>
    updateRow(chapters, id, (chapter) => ({ ...chapter, ...patch })),
  applyReply: (chapters, chapter) => upsertRow(chapters, chapter),
  describeEdit: (update, chapters) => describeChapter(update, chapters),
});

export const deleteChapterEdit = defineEdit({
  kind: 'chapter.delete',
  getCollection: (_reference: ChapterReference) => chaptersCollection,
  getRowId: ({ id }) => id,
  buildRequest: ({ id }) => buildRequest('delete', '/chapters/{id}', { path: { id } }),
  applyEdit: (chapters, { id }) => removeRow(chapters, id),
  applyReply: (chapters, _reply, { id }) => removeRow(chapters, id),
  describeEdit: describeChapter,
});
