import { createStudentWithLongTexts, LONG_CARD, LONG_QUESTION } from '@/dev/seed/long-texts';
import { createStudentWithChapter } from '@/dev/seed/test-chapters';

import { expect, test } from './support/fixtures';
import { getButton } from './support/get-button';
import { chooseOption, playQuiz } from './support/workshop-steps';

/** Not 1, since a scroll offset is rounded to a whole pixel. */
const FULLY_VISIBLE = { ratio: 0.99 };

test.use({ viewport: { width: 320, height: 640 } });

test('the longest front of a card fits a small phone', async ({ app, page }) => {
  const { account, route } = await createStudentWithLongTexts();
  await app.open({ account, route: `${route}/flashcards` });

  await expect(page.getByRole('button', { name: LONG_CARD.front })).toBeInViewport(FULLY_VISIBLE);
});

test('the longest back is in view as soon as its card is flipped', async ({ app, page }) => {
  const { account, route } = await createStudentWithLongTexts();
  await app.open({ account, route: `${route}/flashcards` });

  await getButton(page, 'Retourner la carte').click();

  await expect(page.getByText(LONG_CARD.back)).toBeInViewport(FULLY_VISIBLE);
});

test('the longest correct option is in view above its explanation', async ({ app, page }) => {
  const { account, route } = await createStudentWithLongTexts();
  await app.open({ account, route: `${route}/quiz` });

  await chooseOption(page, LONG_QUESTION, false);

  await expect(page.getByLabel(/^Bonne réponse/)).toBeInViewport(FULLY_VISIBLE);
});

test('the toast of the points does not cover "Refaire mes erreurs"', async ({ app, page }) => {
  const { account, studySet, route } = await createStudentWithChapter();
  await app.open({ account, route: `${route}/quiz` });

  await playQuiz(page, studySet.quiz_questions.slice(0, 10), 7);

  const toast = await page.getByRole('status').filter({ hasText: '+12 points' }).boundingBox();
  const button = await getButton(page, 'Refaire mes erreurs').boundingBox();
  expect(toast.y + toast.height).toBeLessThan(button.y);
});
