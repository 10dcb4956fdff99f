import { buildRequest, type Schema } from '@/lib/api/api-request';
import { i18n } from '@/lib/i18n/i18n';
import { defineEdit, type EditDescription } from '@/lib/sync/collection';
import { findRow, removeRow, updateRow } from '@/lib/sync/rows';

import { getStudySetCollection } from './collections';
import type { QuizAttempt, QuizQuestion, StudySet } from './types';

type QuestionReference = { id: string; chapterId: string };
type QuestionUpdate = QuestionReference & { patch: Schema<'QuizQuestionPatch'> };

function patchQuestion(studySet: StudySet, id: string, patch: Partial<QuizQuestion>): StudySet {
  return {
    ...studySet,
    quiz_questions: updateRow(studySet.quiz_questions, id, (question) => ({
      ...question,
      ...patch,
    })),
  };
}

function removeQuestion(studySet: StudySet, { id }: QuestionReference): StudySet {
  return { ...studySet, quiz_questions: removeRow(studySet.quiz_questions, id) };
}

function storeAttempt(studySet: StudySet, attempt: QuizAttempt): StudySet {
  const attempts = [attempt, ...removeRow(studySet.quiz_attempts, attempt.id)].sort(
    (first, second) => Date.parse(second.created_at) - Date.parse(first.created_at),
  );
  return { ...studySet, quiz_attempts: attempts };
}

function describeQuestion(
  { id, chapterId }: QuestionReference,
  studySet?: StudySet,
): EditDescription {
  const question = findRow(studySet?.quiz_questions, id);
  return {
    label: question?.prompt ?? i18n.t('chapter:edits.question'),
    route: `/chapters/${chapterId}/questions`,
  };
}

export const updateQuizQuestionEdit = defineEdit({
  kind: 'quiz-question.update',
  getCollection: ({ chapterId }: QuestionUpdate) => getStudySetCollection(chapterId),
  getRowId: ({ id }) => id,
  buildRequest: ({ id, patch }) =>
    buildRequest('patch', '/quiz-questions/{id}', { path: { id }, body: patch }),
  applyEdit: (studySet, { id, patch }) => patchQuestion(studySet, id, patch),
  applyReply: (studySet, question) => patchQuestion(studySet, question.id, question),
  describeEdit: (update, studySet) => describeQuestion(update, studySet),
});

export const deleteQuizQuestionEdit = defineEdit({
  kind: 'quiz-question.delete',
  getCollection: ({ chapterId }: QuestionReference) => getStudySetCollection(chapterId),
  getRowId: ({ id }) => id,
  buildRequest: ({ id }) => buildRequest('delete', '/quiz-questions/{id}', { path: { id } }),
  applyEdit: removeQuestion,
  applyReply: (studySet, _reply, reference) => removeQuestion(studySet, reference),
  describeEdit: describeQuestion,
});

/** The phone's score shows until the reply: the server gets only the choices, and scores them. */
export const createQuizAttemptEdit = defineEdit({
  kind: 'quiz-attempt.create',
  getCollection: (attempt: QuizAttempt) => getStudySetCollection(attempt.chapter_id),
  getRowId: ({ id }) => id,
  buildRequest: ({ id, chapter_id, is_retry, answers }) =>
    buildRequest('post', '/quiz-attempts', {
      body: {
        id,
        chapter_id,
        is_retry,
        answers: answers.map(({ question_id, selected_index }) => ({
          question_id,
          selected_index,
        })),
      },
    }),
  applyEdit: storeAttempt,
  applyReply: (studySet, reply) => storeAttempt(studySet, reply.attempt),
  describeEdit: ({ chapter_id, score, total }) => ({
    label: i18n.t('chapter:edits.attempt', { score, total }),
    route: `/chapters/${chapter_id}/questions`,
  }),
});
