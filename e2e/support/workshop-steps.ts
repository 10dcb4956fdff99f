import type { Page } from '@playwright/test';

import type { QuizQuestion } from '@/lib/chapter/types';

/** A printed lesson with one smudged line. */
import { getButton } from './get-button';

export const LESSON_PHOTO = 'dev/samples/lesson.jpg';

export async function chooseOption(page: Page, question: QuizQuestion, isCorrect: boolean) {
  const index = (question.correct_index + Number(!isCorrect)) % question.options.length;
  await getButton(page, question.options[index]).click();
}

/** Answers the first `correctCount` questions correctly, and ends on the score. */
export async function playQuiz(page: Page, questions: QuizQuestion[], correctCount: number) {
  for (const [index, question] of questions.entries()) {
    await chooseOption(page, question, index < correctCount);
    await page.getByText('Dans ton cours').waitFor();
    await getButton(page, /^(Continuer|Voir mon score)$/).click();
  }
}

export async function answerCard(page: Page, answer: 'Je savais' | 'À revoir') {
  await getButton(page, 'Retourner la carte').click();
  await getButton(page, answer).click();
}
