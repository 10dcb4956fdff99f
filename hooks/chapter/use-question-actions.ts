import { useTranslation } from 'react-i18next';

import { useEnqueueEdit } from '@/hooks/sync/use-enqueue-edit';
import { buildQuestionPatch, type QuestionValues } from '@/lib/chapter/question-patch';
import { deleteQuizQuestionEdit, updateQuizQuestionEdit } from '@/lib/chapter/quiz-edits';
import type { QuizQuestion } from '@/lib/chapter/types';

/** Each action resolves to true once its edit is on disk. */
export type QuestionActions = {
  editQuestion: (question: QuizQuestion, values: QuestionValues) => Promise<boolean>;
  deleteQuestion: (question: QuizQuestion) => Promise<boolean>;
};

export function useQuestionActions(): QuestionActions {
  const { t } = useTranslation('study');
  const enqueueEdit = useEnqueueEdit();
  return {
    async editQuestion(question, values) {
      const patch = buildQuestionPatch(question, values);
      const reference = { id: question.id, chapterId: question.chapter_id };
      return patch === null || enqueueEdit(updateQuizQuestionEdit, { ...reference, patch });
    },
    deleteQuestion: (question) =>
      enqueueEdit(
        deleteQuizQuestionEdit,
        { id: question.id, chapterId: question.chapter_id },
        { undoMessage: t('questions.deleted') },
      ),
  };
}
