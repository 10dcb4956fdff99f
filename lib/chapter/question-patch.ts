import type { Schema } from '@/lib/api/api-request';
import { pickChangedFields } from '@/lib/sync/changed-fields';

import type { QuizQuestion } from './types';

export type QuestionValues = Omit<QuizQuestion, 'id' | 'chapter_id'>;

/** The options and the correct index only make sense together, so a change sends both. */
export function buildQuestionPatch(
  question: QuizQuestion,
  values: QuestionValues,
): Schema<'QuizQuestionPatch'> | null {
  const patch = pickChangedFields(question, values);
  return patch && ('options' in patch || 'correct_index' in patch)
    ? { ...patch, options: values.options, correct_index: values.correct_index }
    : patch;
}
