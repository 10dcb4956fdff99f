import type { CalendarDate } from '@/lib/dates/calendar-date';
import type { PlannerItem } from '@/lib/planner/planner-types';
import { foldText } from '@/lib/text/fold-text';

import { computeMastery, selectDueFlashcards } from './flashcard-schedule';
import type { Chapter, Flashcard, StudySet } from './types';

/** What a chapter's card shows in the list. */
export type ChapterOverview = {
  chapter: Chapter;
  /** Undefined until the study set reaches the phone. */
  flashcards: Flashcard[] | undefined;
  dueCount: number;
  mastery: number;
  nextTest: PlannerItem | undefined;
};

/** Returns the soonest test of the chapter that is neither done nor past. */
export function findNextTest(
  chapterId: string,
  items: readonly PlannerItem[],
  today: CalendarDate,
): PlannerItem | undefined {
  return items
    .filter(
      (item) =>
        item.type === 'test' &&
        item.chapter_id === chapterId &&
        !item.done &&
        item.due_date >= today,
    )
    .sort((first, second) => first.due_date.localeCompare(second.due_date))
    .at(0);
}

export function buildChapterOverview(
  chapter: Chapter,
  studySet: StudySet | undefined,
  items: readonly PlannerItem[],
  today: CalendarDate,
): ChapterOverview {
  const flashcards = studySet?.flashcards;
  return {
    chapter,
    flashcards,
    dueCount: selectDueFlashcards(flashcards ?? [], today).length,
    mastery: computeMastery(flashcards ?? []),
    nextTest: findNextTest(chapter.id, items, today),
  };
}

/** Puts the chapters with a coming test first, soonest first, and keeps the others' order. */
export function sortByNextTest(overviews: readonly ChapterOverview[]): ChapterOverview[] {
  const getDate = ({ nextTest }: ChapterOverview): string => nextTest?.due_date ?? '9999-12-31';
  return [...overviews].sort((first, second) => getDate(first).localeCompare(getDate(second)));
}

/** Whether `texts` hold every word of `query`, in any letter case and without accents. */
export function matchesQuery(texts: readonly string[], query: string): boolean {
  const content = foldText(texts.join(' '));
  return foldText(query)
    .split(' ')
    .every((word) => content.includes(word));
}

export function hasStudyMaterial({ flashcards, quiz_questions, exercises }: StudySet): boolean {
  return flashcards.length + quiz_questions.length + exercises.length > 0;
}
