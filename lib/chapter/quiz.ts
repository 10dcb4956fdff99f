import type { QuizAnswer, QuizAttempt, QuizQuestion } from './types';

export const QUIZ_LENGTH = 10;
export const OPTION_LETTERS = ['A', 'B', 'C', 'D'] as const;

/** Each earlier answer to a question counts half as much as the next one. */
const HISTORY_DECAY = 0.5;

type QuizExplanation = {
  remark: string;
  /** The lesson's sentence, with its guillemets; empty when the explanation quotes nothing. */
  quote: string;
};

type TextSegment = { text: string; isHighlighted: boolean };

/**
 * Chooses a quiz, weakest first: questions last answered wrongly, then those never asked, then
 * known ones, least often asked first. `attempts` is ordered newest first.
 */
export function selectQuizQuestions(
  questions: readonly QuizQuestion[],
  attempts: readonly QuizAttempt[],
): QuizQuestion[] {
  const strengthByQuestionId = new Map<string, number>();
  for (const attempt of [...attempts].reverse()) {
    for (const answer of attempt.answers) {
      const previousStrength = strengthByQuestionId.get(answer.question_id) ?? 0;
      const strength = previousStrength * HISTORY_DECAY + (answer.is_correct ? 1 : -1);
      strengthByQuestionId.set(answer.question_id, strength);
    }
  }
  const getStrength = (question: QuizQuestion): number =>
    strengthByQuestionId.get(question.id) ?? 0;
  return [...questions]
    .sort((first, second) => getStrength(first) - getStrength(second))
    .slice(0, QUIZ_LENGTH);
}

export function gradeAnswer(question: QuizQuestion, selectedIndex: number): QuizAnswer {
  return {
    question_id: question.id,
    selected_index: selectedIndex,
    is_correct: selectedIndex === question.correct_index,
  };
}

export function getCorrectOption({ options, correct_index }: QuizQuestion): string {
  return options[correct_index] ?? '';
}

export function countCorrectAnswers(answers: readonly QuizAnswer[]): number {
  return answers.filter((answer) => answer.is_correct).length;
}

/** Returns the questions of "Refaire mes erreurs". */
export function selectMissedQuestions(
  questions: readonly QuizQuestion[],
  answers: readonly QuizAnswer[],
): QuizQuestion[] {
  return questions.filter((question) =>
    answers.some((answer) => answer.question_id === question.id && !answer.is_correct),
  );
}

/** Returns the attempts that count as scores: a retry of the mistakes is only practice. */
export function selectScoredAttempts(attempts: readonly QuizAttempt[]): QuizAttempt[] {
  return attempts.filter((attempt) => !attempt.is_retry);
}

/** Separates the lesson's sentence, on the last line between guillemets, from the remark. */
export function parseExplanation(explanation: string): QuizExplanation {
  const lines = explanation.trim().split('\n');
  const lastLine = lines.at(-1)?.trim() ?? '';
  if (!lastLine.startsWith('«') || !lastLine.endsWith('»')) {
    return { remark: explanation.trim(), quote: '' };
  }
  return { remark: lines.slice(0, -1).join('\n').trim(), quote: lastLine };
}

/** Splits `text` around the first occurrence of `term`, in any letter case. */
export function highlightTerm(text: string, term: string): TextSegment[] {
  const start = text.toLowerCase().indexOf(term.toLowerCase());
  if (start < 0) {
    return [{ text, isHighlighted: false }];
  }
  const end = start + term.length;
  return [
    { text: text.slice(0, start), isHighlighted: false },
    { text: text.slice(start, end), isHighlighted: true },
    { text: text.slice(end), isHighlighted: false },
  ].filter((segment) => segment.text !== '');
}
