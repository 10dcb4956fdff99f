import { fetchStudySet, scheduleCard } from '@/dev/seed/chapters';
import { EARTHQUAKES_LESSON } from '@/dev/seed/lessons';
import { createTestStudent } from '@/dev/seed/test-accounts';
import { createStudentWithChapter } from '@/dev/seed/test-chapters';

import type { AppDriver } from './support/app-driver';
import { expect, test } from './support/fixtures';
import { getButton } from './support/get-button';
import { addPhoto } from './support/scan-steps';
import { answerCard, LESSON_PHOTO, playQuiz } from './support/workshop-steps';

/** Before the server's today, so that only the cards scheduled by a test are due. */
const TODAY = '2024-03-11';

async function openWithDueCard(app: AppDriver) {
  const { account, chapter, studySet, route } = await createStudentWithChapter();
  await scheduleCard(account, studySet.flashcards[0], 2, TODAY);
  await app.open({ account, route, now: `${TODAY}T18:00+01:00` });
  await getButton(app.page, /^Cartes mémoire, 1 à revoir/).click();
  return async () => (await fetchStudySet(account, chapter.id)).flashcards[0];
}

async function startNewChapter(app: AppDriver) {
  const { page } = app;
  await app.open({ account: await createTestStudent(), route: '/workshops' });
  await getButton(page, 'Créer un chapitre').click();
  await page.getByLabel('Titre').fill('Mon chapitre');
  await page.getByRole('radio', { name: 'SVT' }).click();
}

async function submitPdf(app: AppDriver, filePath: string) {
  await app.page.getByRole('radio', { name: 'PDF' }).click();
  await app.pickFiles(getButton(app.page, 'Choisir un PDF'), [filePath]);
  await getButton(app.page, 'Créer mes ateliers').click();
}

test('acceptance 7: a card in box 2 marked known goes to box 3, due in four days', async ({
  app,
  page,
}) => {
  const fetchCard = await openWithDueCard(app);
  await expect(page.getByText('Boîte 2 sur 5')).toBeVisible();

  await answerCard(page, 'Je savais');

  await expect.poll(fetchCard).toMatchObject({ box: 3, next_due: '2024-03-15' });
});

test('acceptance 8: seven right answers out of ten score 7/10, with explanations, and earn 12 points', async ({
  app,
  page,
}) => {
  const { account, studySet, route } = await createStudentWithChapter();
  await app.open({ account, route });
  await getButton(page, 'Quiz, 10 questions').click();

  await playQuiz(page, studySet.quiz_questions.slice(0, 10), 7);

  await expect(page.getByRole('progressbar', { name: /7 sur 10/ })).toHaveText('7/10');
  await expect(page.getByText('Dans ton cours')).toHaveCount(10);
  await expect(page.getByText('+12 points')).toBeVisible();
  expect((await account.api.request('get', '/me')).points).toBe(12);
});

test('a swipe to the left marks the flipped card unknown', async ({ app, page }) => {
  const fetchCard = await openWithDueCard(app);
  await getButton(page, 'Retourner la carte').click();
  await getButton(page, 'À revoir').waitFor();

  await page.mouse.move(320, 250);
  await page.mouse.down();
  await page.mouse.move(60, 250, { steps: 10 });
  await page.mouse.up();

  await expect.poll(fetchCard).toMatchObject({ box: 1, next_due: '2024-03-12' });
});

test('a photographed lesson becomes cards once its smudged line is corrected', async ({
  app,
  page,
}) => {
  await startNewChapter(app);
  await addPhoto(app, LESSON_PHOTO);
  await getButton(page, 'Créer mes ateliers').click();
  await getButton(page, 'Vérifier le texte').click({ timeout: 90_000 });

  await page
    .getByLabel('Texte lu')
    .first()
    .fill('Le cytoplasme est le liquide qui remplit la cellule.');
  await getButton(page, 'Créer mes ateliers').click();
  await getButton(page, /^Mes cartes, \d+ cartes/).click();

  await expect(getButton(page, /cytoplasme/).first()).toBeVisible();
});

test('a PDF becomes cards', async ({ app, page, context }, testInfo) => {
  const lessonPage = await context.newPage();
  await lessonPage.setContent(
    `<pre style="white-space: pre-wrap">${EARTHQUAKES_LESSON.pages[0]}</pre>`,
  );
  await lessonPage.pdf({ path: testInfo.outputPath('lesson.pdf') });
  await lessonPage.close();
  await startNewChapter(app);

  await submitPdf(app, testInfo.outputPath('lesson.pdf'));

  await expect(getButton(page, 'Quiz, 10 questions')).toBeVisible();
});

test('an encrypted PDF is refused with its cause, and the form is kept', async ({ app, page }) => {
  await startNewChapter(app);

  await submitPdf(app, 'server/internal/pdf/testdata/encrypted.pdf');

  await expect(page.getByText(/protégé par un mot de passe/)).toBeVisible();
  await expect(page.getByLabel('Titre')).toHaveValue('Mon chapitre');
});
