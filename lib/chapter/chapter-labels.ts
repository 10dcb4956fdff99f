import { countDaysBetween, type CalendarDate } from '@/lib/dates/calendar-date';
import { i18n } from '@/lib/i18n/i18n';

import type { ChapterOverview } from './chapter-overview';
import { countSolvedExercises } from './exercise-order';
import { selectDueFlashcards } from './flashcard-schedule';
import { QUIZ_LENGTH, selectScoredAttempts } from './quiz';
import type { Flashcard, StudySet } from './types';

export type Workshop = 'flashcards' | 'quiz' | 'exercises' | 'predictiveTest';

/** Returns "Contrôle demain" or "Contrôle dans 5 jours". */
export function formatTestCountdown(dueDate: CalendarDate, today: CalendarDate): string {
  return i18n.t('chapter:testCountdown', { day: formatCountdown(dueDate, today) });
}

/** Returns the one status that the student most needs to know about a chapter. */
export function formatChapterCaption(overview: ChapterOverview, today: CalendarDate): string {
  const { chapter, flashcards, dueCount, nextTest } = overview;
  if (chapter.status !== 'ready' && chapter.failure_code !== 'material_too_thin') {
    return i18n.t(`chapter:caption.${chapter.status}`);
  }
  if (nextTest) return formatTestCountdown(nextTest.due_date, today);
  if (flashcards === undefined) return i18n.t('chapter:caption.notDownloaded');
  if (flashcards.length === 0) return i18n.t('chapter:caption.noCards');
  return i18n.t('chapter:caption.dueCards', { count: dueCount });
}

/** Returns "Boîte 3 · à revoir dans 4 jours". An overdue card is due "aujourd’hui". */
export function formatCardSchedule({ box, next_due }: Flashcard, today: CalendarDate): string {
  const day = formatCountdown(next_due > today ? next_due : today, today);
  return i18n.t('study:cards.schedule', { box, day });
}

export function formatWorkshopCaption(
  workshop: Workshop,
  studySet: StudySet,
  today: CalendarDate,
): string {
  switch (workshop) {
    case 'flashcards':
      return formatFlashcardsCaption(studySet, today);
    case 'quiz':
      return formatQuizCaption(studySet);
    case 'exercises':
      return formatExercisesCaption(studySet);
    case 'predictiveTest':
      return i18n.t('chapter:tiles.predictiveTest');
  }
}

function formatFlashcardsCaption({ flashcards }: StudySet, today: CalendarDate): string {
  if (flashcards.length === 0) return i18n.t('chapter:caption.noCards');
  const count = selectDueFlashcards(flashcards, today).length;
  return i18n.t('chapter:tiles.dueCards', { count, total: flashcards.length });
}

function formatQuizCaption({ quiz_attempts, quiz_questions }: StudySet): string {
  const attempt = selectScoredAttempts(quiz_attempts).at(0);
  return attempt
    ? i18n.t('chapter:tiles.lastScore', { score: attempt.score, total: attempt.total })
    : i18n.t('chapter:count.questions', { count: Math.min(quiz_questions.length, QUIZ_LENGTH) });
}

function formatExercisesCaption({ exercises }: StudySet): string {
  const count = countSolvedExercises(exercises);
  return count === 0
    ? i18n.t('chapter:count.exercises', { count: exercises.length })
    : i18n.t('chapter:tiles.solved', { count, total: exercises.length });
}

function formatCountdown(date: CalendarDate, today: CalendarDate): string {
  return i18n.t('chapter:countdown', { count: countDaysBetween(today, date) });
}
