import { buildRequest, type Schema } from '@/lib/api/api-request';
import { i18n } from '@/lib/i18n/i18n';
import { defineEdit, type EditDescription } from '@/lib/sync/collection';
import { addMissingRows, findRow, removeRow, updateRow } from '@/lib/sync/rows';

import { getStudySetCollection } from './collections';
import { FIRST_BOX } from './flashcard-schedule';
import type { Flashcard, StudySet } from './types';

type CardReference = { id: string; chapterId: string };
type CardUpdate = CardReference & { patch: Schema<'FlashcardPatch'> };

function appendCards(studySet: StudySet, cards: readonly Flashcard[]): StudySet {
  return { ...studySet, flashcards: addMissingRows(studySet.flashcards, cards) };
}

function patchCard(studySet: StudySet, id: string, patch: Partial<Flashcard>): StudySet {
  return {
    ...studySet,
    flashcards: updateRow(studySet.flashcards, id, (card) => ({ ...card, ...patch })),
  };
}

function removeCard(studySet: StudySet, { id }: CardReference): StudySet {
  return { ...studySet, flashcards: removeRow(studySet.flashcards, id) };
}

function describeCard({ id, chapterId }: CardReference, studySet?: StudySet): EditDescription {
  const card = findRow(studySet?.flashcards, id);
  return {
    label: card?.front ?? i18n.t('chapter:edits.card'),
    route: `/chapters/${chapterId}/cards`,
  };
}

/** One card or a whole pasted list, which is then stored and sent as one edit. */
export const createFlashcardsEdit = defineEdit({
  kind: 'flashcards.create',
  getCollection: (body: Schema<'FlashcardsCreate'>) => getStudySetCollection(body.chapter_id),
  getRowId: (body) => body.flashcards[0]?.id ?? body.chapter_id,
  buildRequest: (body) => buildRequest('post', '/flashcards', { body }),
  applyEdit: (studySet, { flashcards, ...sharedFields }) =>
    appendCards(
      studySet,
      flashcards.map((card) => ({
        ...card,
        ...sharedFields,
        box: FIRST_BOX,
        last_answered_on: null,
      })),
    ),
  applyReply: (studySet, reply) => appendCards(studySet, reply.flashcards),
  describeEdit: (body) => ({
    label: i18n.t('chapter:edits.newCards', { count: body.flashcards.length }),
    route: `/chapters/${body.chapter_id}/cards`,
  }),
});

export const updateFlashcardEdit = defineEdit({
  kind: 'flashcard.update',
  getCollection: ({ chapterId }: CardUpdate) => getStudySetCollection(chapterId),
  getRowId: ({ id }) => id,
  buildRequest: ({ id, patch }) =>
    buildRequest('patch', '/flashcards/{id}', { path: { id }, body: patch }),
  applyEdit: (studySet, { id, patch }) => patchCard(studySet, id, patch),
  applyReply: (studySet, card) => patchCard(studySet, card.id, card),
  describeEdit: (update, studySet) => describeCard(update, studySet),
});

export const deleteFlashcardEdit = defineEdit({
  kind: 'flashcard.delete',
  getCollection: ({ chapterId }: CardReference) => getStudySetCollection(chapterId),
  getRowId: ({ id }) => id,
  buildRequest: ({ id }) => buildRequest('delete', '/flashcards/{id}', { path: { id } }),
  applyEdit: removeCard,
  applyReply: (studySet, _reply, reference) => removeCard(studySet, reference),
  describeEdit: describeCard,
});

/** Claims the points of a finished drill. It changes nothing in the study set. */
export const completeFlashcardSessionEdit = defineEdit({
  kind: 'flashcard-session.complete',
  getCollection: (body: Schema<'FlashcardSessionCreate'>) => getStudySetCollection(body.chapter_id),
  getRowId: (body) => `flashcard-session.${body.chapter_id}`,
  buildRequest: (body) => buildRequest('post', '/flashcard-sessions', { body }),
  applyEdit: (studySet) => studySet,
  applyReply: (studySet) => studySet,
  describeEdit: (body) => ({
    label: i18n.t('chapter:edits.flashcardSession'),
    route: `/chapters/${body.chapter_id}`,
  }),
});
