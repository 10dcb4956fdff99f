import type { Schema } from '@/lib/api/api-request';

import type { QuizQuestion } from './types';

export type QuestionValues = Omit<QuizQuestion, 'id' | 'chapter_id'>;

/** Returns the fields of `values` that differ from `row`, so that other phones' edits survive. */
export function pickChangedFields<Values extends object>(
  row: NoInfer<Values>,
  values: Values,
): Partial<Values> {
  const changedEntries = Object.entries(values).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(row[name as keyof Values]),
  );
  return Object.fromEntries(changedEntries) as Partial<Values>;
}

/** The options and the correct index only make sense together, so a change sends both. */
export function buildQuestionPatch(
  question: QuizQuestion,
  values: QuestionValues,
): Schema<'QuizQuestionPatch'> {
  const patch = pickChangedFields(question, values);
  return 'options' in patch || 'correct_index' in patch
    ? { ...patch, options: values.options, correct_index: values.correct_index }
    : patch;
}
