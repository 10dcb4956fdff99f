import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useDraft } from '@/hooks/sync/use-draft';
import { useEnqueueEdit } from '@/hooks/sync/use-enqueue-edit';
import { buildRequest } from '@/lib/api/api-request';
import { EMPTY_MATERIAL, type LessonMaterial } from '@/lib/chapter/lesson-material';
import type { Chapter } from '@/lib/chapter/types';
import { updateItemEdit } from '@/lib/planner/item-edits';

import { useGenerationRequest } from './use-generation-request';
import { useLessonMaterial, type PdfFiles } from './use-lesson-material';

type ChapterDraft = Pick<Chapter, 'id' | 'title' | 'subject'> & { material: LessonMaterial };

type NewChapterState = PdfFiles & {
  draft: ChapterDraft;
  hasStoredDraft: boolean;
  isSaving: boolean;
  error: Error | null;
  updateDraft: (changes: Partial<ChapterDraft>) => void;
  discardDraft: () => void;
  /** Resolves to the chapter, or to undefined when `error` says why it was not saved. */
  createChapter: () => Promise<Chapter | undefined>;
};

/** The form of a new chapter, kept on the phone until it is saved. `testId` is then linked to it. */
export function useNewChapter(initialSubject: string, testId: string | undefined): NewChapterState {
  const enqueueEdit = useEnqueueEdit();
  const { pickPdf, deletePdf, uploadMaterial, deleteMaterial } = useLessonMaterial();
  const [storedDraft, setStoredDraft] = useDraft<ChapterDraft>(
    `new-chapter.${testId ?? 'unlinked'}`,
  );
  const [newId, setNewId] = useState(randomUUID);

  const creation = useGenerationRequest(async ({ id, title, subject, material }: ChapterDraft) =>
    buildRequest('post', '/chapters', {
      body: {
        id,
        title: title.trim(),
        subject: subject.trim(),
        pages: await uploadMaterial(material),
      },
    }),
  );

  // The saved values stay on screen until it closes, although their draft is already deleted.
  const draft = creation.isSuccess
    ? creation.variables
    : (storedDraft ?? { id: newId, title: '', subject: initialSubject, material: EMPTY_MATERIAL });

  function discardDraft(): void {
    setStoredDraft(undefined);
    setNewId(randomUUID());
    void deleteMaterial(draft.material);
  }

  async function createChapter(): Promise<Chapter | undefined> {
    const chapter = await creation.mutateAsync(draft).catch(() => undefined);
    if (!chapter) return undefined;
    if (testId)
      await enqueueEdit(updateItemEdit, { id: testId, patch: { chapter_id: chapter.id } });
    discardDraft();
    return chapter;
  }

  return {
    draft,
    hasStoredDraft: storedDraft !== undefined,
    isSaving: creation.isPending || creation.isSuccess,
    error: creation.error,
    updateDraft: (changes) => setStoredDraft({ ...draft, ...changes }),
    discardDraft,
    createChapter,
    pickPdf,
    deletePdf,
  };
}
