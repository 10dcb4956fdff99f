import { generatePredictiveTest, PAST_TEST_PHOTOS } from '@/dev/seed/predictive-tests';
import { createStudentWithChapter } from '@/dev/seed/test-chapters';

import { expect, test } from './support/fixtures';
import { addPhoto } from './support/scan-steps';

test('a chapter and two past tests give 5 to 12 questions, each with a worked answer', async ({
  app,
  page,
}) => {
  const { account, chapter } = await createStudentWithChapter();
  await app.open({ account, route: `/chapters/${chapter.id}` });
  await page.getByRole('button', { name: 'Contrôle blanc' }).click();
  await page.getByRole('button', { name: 'Créer un contrôle blanc' }).click();
  for (const photo of PAST_TEST_PHOTOS) await addPhoto(app, photo);

  await page.getByRole('button', { name: 'Générer' }).click();

  await expect(page.getByText('Le style de ton prof', { exact: true })).toBeVisible();
  const revealButtons = page.getByRole('button', { name: 'Voir le corrigé' });
  const questionCount = await revealButtons.count();
  expect(questionCount).toBeGreaterThanOrEqual(5);
  expect(questionCount).toBeLessThanOrEqual(12);
  for (let number = 1; number <= questionCount; number += 1) {
    await revealButtons.first().click();
    await expect(page.getByText('Corrigé', { exact: true })).toHaveCount(number);
  }
  await expect(page.getByText('+15 points')).toBeVisible();
});

test('generating in airplane mode shows the offline message and creates no record', async ({
  app,
  page,
}) => {
  const { account, chapter } = await createStudentWithChapter();
  await app.open({ account, route: `/chapters/${chapter.id}/predictive-tests/new` });
  await addPhoto(app, PAST_TEST_PHOTOS[0]);
  await app.setOnline(false);

  await page.getByRole('button', { name: 'Générer' }).click();

  await expect(page.getByText('Tu es hors ligne. Vérifie ta connexion')).toBeVisible();
  await app.setOnline(true);
  const list = await account.api.request('get', '/predictive-tests', {
    query: { chapter_id: chapter.id },
  });
  expect(list.predictive_tests).toEqual([]);
});

test('a paper opens again after a restart with no server', async ({ app, page }) => {
  const { account, chapter } = await createStudentWithChapter();
  const paper = await generatePredictiveTest(account, chapter.id, PAST_TEST_PHOTOS[0]);
  await app.open({ account, route: `/chapters/${chapter.id}/predictive-tests/${paper.id}` });
  await expect(page.getByText('Entraînement', { exact: true })).toBeVisible();

  await app.interceptApi('/', 'unreachable');
  await page.reload();
  await page.getByRole('button', { name: 'Voir le corrigé' }).first().click();

  await expect(page.getByText(paper.answers[0].worked_answer, { exact: true })).toBeVisible();
});
