import type { Schema } from '@/lib/api/api-request';

export type PredictiveTest = Schema<'PredictiveTest'>;
export type PredictiveMark = Schema<'PredictiveMark'>;

export const MAX_PAST_TEST_COUNT = 5;

const MARK_FRACTIONS = [0, 0.25, 0.5, 0.75, 1];

export function findMark(test: PredictiveTest, questionNumber: number): PredictiveMark | undefined {
  return test.marks.find((mark) => mark.n === questionNumber);
}

/** Adds or replaces a question's mark. A bare reveal leaves its points as they are. */
export function applyMark(test: PredictiveTest, mark: PredictiveMark): PredictiveTest {
  const points = mark.points ?? findMark(test, mark.n)?.points;
  return { ...test, marks: [...test.marks.filter(({ n }) => n !== mark.n), { n: mark.n, points }] };
}

export function sumPoints(entries: readonly { points?: number }[]): number {
  return entries.reduce((total, { points = 0 }) => total + points, 0);
}

export function countMarkedQuestions(test: PredictiveTest): number {
  return test.marks.filter(({ points }) => points !== undefined).length;
}

/** Returns the student's score, or undefined until every question is marked. */
export function computeScore(test: PredictiveTest): number | undefined {
  const isComplete =
    test.status === 'ready' && countMarkedQuestions(test) === test.questions.length;
  return isComplete ? sumPoints(test.marks) : undefined;
}

/** Returns up to five marks, in half points, from nothing to all of `maxPoints`. */
export function listMarkChoices(maxPoints: number): number[] {
  return [...new Set(MARK_FRACTIONS.map((fraction) => Math.round(2 * fraction * maxPoints) / 2))];
}

/** Writes a decimal comma: "2,5". */
export function formatPoints(points: number): string {
  return String(points).replace('.', ',');
}
