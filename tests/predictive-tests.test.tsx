import { fireEvent, screen } from '@testing-library/react-native';

import { generatePredictiveTest, PAST_TEST_PHOTOS } from '@/dev/seed/predictive-tests';
import { createStudentWithChapter } from '@/dev/seed/test-chapters';

import { addPhotos } from './support/photo-picker';
import { pressButton } from './support/press-button';
import { renderApp } from './support/render-app';

async function listTests(account, chapter) {
  const query = { chapter_id: chapter.id };
  return (await account.api.request('get', '/predictive-tests', { query })).predictive_tests;
}

test('two past tests give a paper whose answers are revealed one at a time', async () => {
  const { account, chapter } = await createStudentWithChapter();
  await renderApp({ account, route: `/chapters/${chapter.id}/predictive-tests/new` });
  await addPhotos(PAST_TEST_PHOTOS);

  await pressButton('Générer');
  await pressButton('Voir le corrigé de la question 1');

  const [paper] = await listTests(account, chapter);
  expect(await screen.findByText(paper.answers[0].worked_answer)).toBeOnTheScreen();
  expect(screen.getAllByText('Voir le corrigé')).toHaveLength(paper.questions.length - 1);
});

test('generating offline shows the offline message and creates no record', async () => {
  const { account, chapter } = await createStudentWithChapter();
  const app = await renderApp({ account, route: `/chapters/${chapter.id}/predictive-tests/new` });
  await addPhotos([PAST_TEST_PHOTOS[0]]);
  await app.setOnline(false);

  await pressButton('Générer');

  expect(await screen.findByText(/Tu es hors ligne\. Vérifie/)).toBeOnTheScreen();
  expect(await listTests(account, chapter)).toEqual([]);
});

test('marking the last question shows the score', async () => {
  const { account, chapter } = await createStudentWithChapter();
  const { id, questions } = await generatePredictiveTest(account, chapter.id, PAST_TEST_PHOTOS[0]);
  for (const { n, points } of questions.slice(1)) {
    await account.api.request('patch', '/predictive-tests/{id}', {
      path: { id },
      body: { n, points },
    });
  }
  await renderApp({ account, route: `/chapters/${chapter.id}/predictive-tests/${id}` });

  await pressButton('Voir le corrigé de la question 1');
  await screen.findByLabelText('Note de la question 1');
  fireEvent.press(screen.getAllByRole('radio')[0]);

  expect(
    await screen.findByText(`${20 - questions[0].points}/20`.replace('.', ',')),
  ).toBeOnTheScreen();
});
