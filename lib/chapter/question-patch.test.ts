import { buildQuizQuestion } from '@/tests/support/chapter-builders';

import { buildQuestionPatch } from './question-patch';

const question = buildQuizQuestion();

describe('buildQuestionPatch', () => {
  it('holds only the changed fields', () => {
    const values = { ...question, options: [...question.options], prompt: 'Autre' };
    expect(buildQuestionPatch(question, values)).toEqual({ prompt: 'Autre' });
  });

  it('is null when nothing changed', () => {
    expect(buildQuestionPatch(question, { ...question })).toBeNull();
  });

  it('sends the options with a new correct index', () => {
    expect(buildQuestionPatch(question, { ...question, correct_index: 2 })).toEqual({
      options: question.options,
      correct_index: 2,
    });
  });
});
