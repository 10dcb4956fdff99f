import { generatePredictiveTest, PAST_TEST_PHOTOS } from '@/dev/seed/predictive-tests';
import { createStudentWithChapter } from '@/dev/seed/test-chapters';

import { test } from '../support/fixtures';
import { addPhoto } from '../support/scan-steps';

test('predictive test', async ({ app, page, capture }) => {
  const { account, chapter } = await createStudentWithChapter();
  const route = `/chapters/${chapter.id}/predictive-tests`;
  await app.open({ account, route });
  await page.getByText('comme le jour J').waitFor();
  await capture('predictive-empty');

  const paper = await generatePredictiveTest(account, chapter.id, PAST_TEST_PHOTOS[0]);
  await page.getByRole('button', { name: 'Créer un contrôle blanc' }).click();
  await page.getByRole('checkbox').click();
  await addPhoto(app, PAST_TEST_PHOTOS[1]);
  await capture('predictive-setup');
  await app.interceptApi('/predictive-tests/', 'loading');
  await page.getByRole('button', { name: 'Générer' }).click();
  await page.getByText('Buvard écrit ton sujet').waitFor();
  await capture('predictive-generating');
  await app.restoreApi();

  await app.open({ account, route: `${route}/${paper.id}` });
  await page.getByText('Entraînement', { exact: true }).waitFor();
  await capture('predictive-paper');
  await page.getByRole('button', { name: 'Voir le corrigé' }).first().click();
  await page.getByRole('radio').last().click();
  await page.getByRole('button', { name: 'Voir le corrigé' }).nth(1).scrollIntoViewIfNeeded();
  await capture('predictive-answer');

  for (const { n, points } of paper.questions) {
    const body = { n, points: n === 2 ? points - 0.5 : points };
    await account.api.request('patch', '/predictive-tests/{id}', { path: { id: paper.id }, body });
  }
  await app.open({ account, route: `${route}/${paper.id}` });
  await page.getByRole('button', { name: 'Générer un autre sujet' }).scrollIntoViewIfNeeded();
  await capture('predictive-score');

  await generatePredictiveTest(account, chapter.id, 'assets/images/icon.png');
  await app.open({ account, route });
  await page.getByText('Sujet 3').waitFor();
  await capture('predictive-list');
  await page.getByText('Sujet 3').click();
  await capture('predictive-failed');
});
