import fc from 'fast-check';

import { buildQuizAttempt, buildQuizQuestion } from '@/tests/support/chapter-builders';

import {
  gradeAnswer,
  highlightTerm,
  parseExplanation,
  selectMissedQuestions,
  selectQuizQuestions,
  selectScoredAttempts,
} from './quiz';
import type { QuizAttempt, QuizQuestion } from './types';

function buildQuestions(ids: string): QuizQuestion[] {
  return [...ids].map((id) => buildQuizQuestion({ id }));
}

function buildAttempt(results: Record<string, boolean>): QuizAttempt {
  return buildQuizAttempt({
    answers: Object.entries(results).map(([id, isCorrect]) =>
      gradeAnswer(buildQuizQuestion({ id }), isCorrect ? 0 : 1),
    ),
  });
}

function joinIds(questions: QuizQuestion[]): string {
  return questions.map((question) => question.id).join('');
}

describe('selectQuizQuestions', () => {
  it('asks ten questions at most', () => {
    expect(joinIds(selectQuizQuestions(buildQuestions('abcdefghijkl'), []))).toBe('abcdefghij');
  });

  it('asks missed questions, then new ones, then known ones', () => {
    const attempts = [buildAttempt({ a: true, c: false })];
    expect(joinIds(selectQuizQuestions(buildQuestions('abc'), attempts))).toBe('cba');
  });

  it('asks a question known once before one known twice', () => {
    const attempts = [buildAttempt({ a: true, b: true }), buildAttempt({ a: true })];
    expect(joinIds(selectQuizQuestions(buildQuestions('ab'), attempts))).toBe('ba');
  });

  it('puts a question just missed before one just known, whatever came earlier', () => {
    const histories = fc.array(fc.record({ a: fc.boolean(), b: fc.boolean() }), { maxLength: 30 });
    fc.assert(
      fc.property(histories, (history) => {
        const attempts = [{ a: true, b: false }, ...history].map(buildAttempt);
        expect(joinIds(selectQuizQuestions(buildQuestions('ab'), attempts))).toBe('ba');
      }),
      { seed: 1 },
    );
  });
});

describe('retrying mistakes', () => {
  it('asks only the questions answered wrongly', () => {
    const { answers } = buildAttempt({ a: true, b: false });
    expect(joinIds(selectMissedQuestions(buildQuestions('abc'), answers))).toBe('b');
  });

  it('is left out of the scores', () => {
    expect(selectScoredAttempts([buildQuizAttempt({ is_retry: true })])).toEqual([]);
  });
});

describe('parseExplanation', () => {
  it('separates the remark from the lesson’s sentence', () => {
    expect(parseExplanation('C’est une date.\n« Le 4 août, tout change. »')).toEqual({
      remark: 'C’est une date.',
      quote: '« Le 4 août, tout change. »',
    });
  });

  it('keeps an explanation without a quotation whole', () => {
    expect(parseExplanation('Le mot « foyer » est clé.')).toEqual({
      remark: 'Le mot « foyer » est clé.',
      quote: '',
    });
  });
});

describe('highlightTerm', () => {
  it('highlights the term in any letter case', () => {
    expect(highlightTerm('Voici le foyer.', 'Le foyer')).toEqual([
      { text: 'Voici ', isHighlighted: false },
      { text: 'le foyer', isHighlighted: true },
      { text: '.', isHighlighted: false },
    ]);
  });

  it('never changes the text', () => {
    fc.assert(
      fc.property(fc.string(), fc.string({ maxLength: 2 }), (text, term) => {
        const segments = highlightTerm(text, term);
        expect(segments.map((segment) => segment.text).join('')).toBe(text);
      }),
      { seed: 1 },
    );
  });
});
