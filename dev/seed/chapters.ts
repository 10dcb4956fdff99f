import { buildRequest } from '@/lib/api/api-request';
import { suggestChapter } from '@/lib/chapter/chapter-suggestion';
import { selectQuizQuestions } from '@/lib/chapter/quiz';
import type { Chapter, Flashcard, StudySet } from '@/lib/chapter/types';
import { addDays, type CalendarDate } from '@/lib/dates/calendar-date';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import type { SeedAccount } from './create-account';
import {
  EARTHQUAKES_LESSON,
  FIGURES_OF_SPEECH_LESSON,
  FRACTIONS_LESSON,
  OHM_LESSON,
  REVOLUTION_LESSON,
  TRAVEL_LESSON,
  type Lesson,
} from './lessons';

type SeededChapter = { chapter: Chapter; studySet: StudySet };

type DemoChapter = {
  lesson: Lesson;
  /** The boxes of the cards, repeated until each card has one. */
  boxes: number[];
  /** The number of wrong answers of each past quiz, oldest first. */
  mistakeCounts: number[];
};

const POLL_INTERVAL_MS = 100;
const GENERATION_TIMEOUT_MS = 90_000;
/** The cards of higher boxes are not due yet. */
const LAST_DUE_BOX = 2;
/** A seeded box must lose to any answer, whatever the phone's clock says. */
const EARLIEST_EDIT_TIME = '2000-01-01T00:00:00Z';
const DAY_MS = 24 * 60 * 60 * 1000;

const DEMO_CHAPTERS: DemoChapter[] = [
  { lesson: FIGURES_OF_SPEECH_LESSON, boxes: [5], mistakeCounts: [0] },
  { lesson: OHM_LESSON, boxes: [5, 4, 5], mistakeCounts: [1] },
  { lesson: TRAVEL_LESSON, boxes: [1, 3, 3], mistakeCounts: [3] },
  { lesson: EARTHQUAKES_LESSON, boxes: [2, 3, 4, 3], mistakeCounts: [] },
  { lesson: FRACTIONS_LESSON, boxes: [1, 2, 3, 4], mistakeCounts: [4] },
  { lesson: REVOLUTION_LESSON, boxes: [4, 5, 1, 4, 3, 2, 5, 4, 3], mistakeCounts: [5, 3] },
];

export function fetchStudySet({ api }: SeedAccount, id: string): Promise<StudySet> {
  return api.request('get', '/chapters/{id}/study-set', { path: { id } });
}

/** Creates a chapter and waits for the end of its generation, whatever the outcome. */
export async function createChapter(account: SeedAccount, lesson: Lesson): Promise<SeededChapter> {
  const { subject, title } = lesson;
  const id = randomUUID();
  const pages = lesson.pages.map((text) => ({ id: randomUUID(), text }));
  const deadline = performance.now() + GENERATION_TIMEOUT_MS;
  let chapter = await account.api.request('post', '/chapters', {
    body: { id, subject, title, pages },
  });
  while (chapter.status === 'generating') {
    if (performance.now() > deadline) {
      throw new Error(`chapter "${title}" is still generating after ${GENERATION_TIMEOUT_MS} ms`);
    }
    await sleep(POLL_INTERVAL_MS);
    chapter = await account.api.request('get', '/chapters/{id}', { path: { id } });
  }
  return { chapter, studySet: await fetchStudySet(account, id) };
}

export async function scheduleCard(
  { api }: SeedAccount,
  { id }: Flashcard,
  box: number,
  nextDue: CalendarDate,
): Promise<void> {
  const body = { box, next_due: nextDue };
  await api.sendRequest(buildRequest('patch', '/flashcards/{id}', { path: { id }, body }), {
    headers: { 'Edited-At': EARLIEST_EDIT_TIME },
  });
}

async function playQuiz(
  { api }: SeedAccount,
  { chapter, studySet }: SeededChapter,
  mistakeCount: number,
  daysAgo: number,
): Promise<void> {
  const answers = selectQuizQuestions(studySet.quiz_questions, []).map((question, index) => ({
    question_id: question.id,
    selected_index:
      (question.correct_index + Number(index < mistakeCount)) % question.options.length,
  }));
  if (answers.length === 0) return;
  const body = { id: randomUUID(), chapter_id: chapter.id, is_retry: false, answers };
  await api.sendRequest(buildRequest('post', '/quiz-attempts', { body }), {
    headers: { 'Edited-At': new Date(Date.now() - daysAgo * DAY_MS).toISOString() },
  });
}

async function linkTests(
  { api }: SeedAccount,
  chapters: Chapter[],
  today: CalendarDate,
): Promise<void> {
  const { items } = await api.request('get', '/items', { query: { from: today } });
  for (const test of items.filter((item) => item.type === 'test')) {
    const chapter = suggestChapter(test, chapters);
    if (!chapter) continue;
    await api.request('patch', '/items/{id}', {
      path: { id: test.id },
      body: { chapter_id: chapter.id },
    });
  }
}

/**
 * Gives `account` six chapters at various stages, linked to the tests that it already has.
 * "Séismes et volcans" starts with a due card in box 2, and its quiz is unplayed.
 */
export async function seedChapters(account: SeedAccount, today: CalendarDate): Promise<Chapter[]> {
  const chapters: Chapter[] = [];
  for (const { lesson, boxes, mistakeCounts } of DEMO_CHAPTERS) {
    const seeded = await createChapter(account, lesson);
    for (const [index, card] of seeded.studySet.flashcards.entries()) {
      const box = boxes[index % boxes.length] ?? 1;
      await scheduleCard(account, card, box, box <= LAST_DUE_BOX ? today : addDays(today, box));
    }
    for (const [index, mistakeCount] of mistakeCounts.entries()) {
      await playQuiz(account, seeded, mistakeCount, mistakeCounts.length - index);
    }
    chapters.push(seeded.chapter);
  }
  await linkTests(account, chapters, today);
  return chapters;
}
