import type { CalendarDate } from '@/lib/dates/calendar-date';
import { toWallClock } from '@/lib/dates/time-zone';

import { QUIZ_LENGTH, selectScoredAttempts } from './quiz';
import type { StudySet } from './types';

export type SessionStep = {
  kind: 'lesson' | 'flashcards' | 'quiz';
  /** The number of pages, cards or questions. */
  count: number;
  isDone: boolean;
};

type SessionDay = { today: CalendarDate; timeZone: string; isLessonRead: boolean };

/** Lists what a review session offers of a chapter, and what of it was done today. */
export function listSessionSteps(
  { pages, flashcards, quiz_questions, quiz_attempts }: StudySet,
  { today, timeZone, isLessonRead }: SessionDay,
): SessionStep[] {
  const steps: SessionStep[] = [
    { kind: 'lesson', count: pages.length, isDone: isLessonRead },
    {
      kind: 'flashcards',
      count: flashcards.length,
      isDone: flashcards.every((card) => card.last_answered_on === today),
    },
    {
      kind: 'quiz',
      count: Math.min(quiz_questions.length, QUIZ_LENGTH),
      isDone: selectScoredAttempts(quiz_attempts).some(
        (attempt) => toWallClock(attempt.created_at, timeZone).date === today,
      ),
    },
  ];
  return steps.filter((step) => step.count > 0);
}
