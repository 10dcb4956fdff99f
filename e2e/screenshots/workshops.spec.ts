import { randomUUID } from 'node:crypto';

import { scheduleCard, seedChapters } from '@/dev/seed/chapters';
import { FRACTIONS_LESSON, REVOLUTION_LESSON } from '@/dev/seed/lessons';
import { createStudentWithLongTexts, LONG_QUESTION } from '@/dev/seed/long-texts';
import { seedPlanner } from '@/dev/seed/planner';
import { createTestStudent } from '@/dev/seed/test-accounts';
import { createStudentWithChapter } from '@/dev/seed/test-chapters';

import { test } from '../support/fixtures';
import { getButton } from '../support/get-button';
import { addPhoto } from '../support/scan-steps';
import { answerCard, chooseOption, LESSON_PHOTO, playQuiz } from '../support/workshop-steps';

/** A Wednesday that is far ahead, so that the server marks no session missed. */
const TODAY = '2038-01-13';
const NOW = `${TODAY}T18:00+01:00`;

test.describe.configure({ timeout: 300_000 });

test('workshops without chapters', async ({ app, page, capture }) => {
  await app.interceptApi('/chapters', 'loading');
  await app.open({ account: await createTestStudent(), route: '/workshops' });
  await page.getByRole('progressbar').first().waitFor();
  await capture('workshops-loading');

  await app.interceptApi('/chapters', 'unreachable');
  await page.reload();
  await getButton(page, 'Réessayer').waitFor();
  await capture('workshops-offline');

  await app.restoreApi();
  await getButton(page, 'Réessayer').click();
  await getButton(page, 'Créer un chapitre').waitFor();
  await capture('workshops-empty');
});

test('chapter list and detail', async ({ app, page, capture }) => {
  const account = await createTestStudent();
  await seedPlanner(account, TODAY);
  await seedChapters(account, TODAY);
  await app.open({ account, route: '/workshops', now: NOW });
  await getButton(page, /^Les figures de style.*À jour/).waitFor();
  await capture('workshops-list');

  await getButton(page, /^La Révolution française/).click();
  await getButton(page, /^Quiz/).waitFor();
  await capture('chapter-detail');

  await getButton(page, /^Scores et questions/).click();
  await capture('chapter-questions');
  await getButton(page, 'Modifier la question').first().click();
  await capture('chapter-question-form');
  await getButton(page, 'Fermer').click();
  await page.goBack();

  await getButton(page, 'Plus d’options').click();
  await capture('chapter-menu');
  await getButton(page, /^Archiver/).click();
  await page.getByText('Chapitre archivé', { exact: true }).waitFor();
  await page.goBack();
  await getButton(page, '1 chapitre archivé').click();
  await capture('chapter-archive');
});

test('new chapter from a photo', async ({ app, page, capture }) => {
  await app.open({ account: await createTestStudent(), route: '/chapters/new' });
  await getButton(page, 'Créer sans cours').click();
  await capture('chapter-new-invalid');

  await page.getByLabel('Titre').fill('La cellule');
  await page.getByRole('radio', { name: 'SVT' }).click();
  await page.getByRole('radio', { name: 'Texte' }).click();
  await capture('chapter-new-text');
  await page.getByRole('radio', { name: 'Photos' }).click();
  await addPhoto(app, LESSON_PHOTO);
  await capture('chapter-new-photo');

  await getButton(page, 'Créer mes ateliers').click();
  await getButton(page, 'Vérifier le texte').waitFor({ timeout: 90_000 });
  await capture('chapter-needs-correction');
  await getButton(page, 'Vérifier le texte').click();
  await capture('chapter-corrections');
  await page.goBack();
  await getButton(page, /^Mon cours/).click();
  await capture('chapter-lesson');
});

test('chapter with a thin lesson', async ({ app, page, capture }) => {
  const lesson = { subject: 'Espagnol', title: 'Los viajes', pages: ['Apprendre la leçon.'] };
  const { account, chapter, route } = await createStudentWithChapter(lesson);
  await app.open({ account, route });
  await getButton(page, 'Écrire mes cartes').waitFor();
  await capture('chapter-too-thin');

  await getButton(page, 'Écrire mes cartes').click();
  await capture('chapter-cards-empty');
  await getButton(page, 'Coller une liste').click();
  await page
    .getByLabel('Ta liste')
    .fill('Vocabulario\nel tren - le train\nla maleta - la valise\nviajar - voyager');
  await capture('chapter-paste');
  await getButton(page, 'Ajouter 3 cartes').click();
  await getButton(page, 'Tout réviser').waitFor();
  await capture('chapter-cards');
  await getButton(page, /^el tren/).click();
  await capture('chapter-card-form');

  const generatingChapter = { ...chapter, status: 'generating', failure_code: null };
  await page.route('**/chapters', (request) =>
    request.fulfill({ json: { chapters: [generatingChapter] } }),
  );
  await page.route('**/study-set', async (request) =>
    request.fulfill({ json: { ...(await (await request.fetch()).json()), flashcards: [] } }),
  );
  await app.open({ account, route });
  await page.getByText('Buvard lit ton cours…').waitFor();
  await capture('chapter-generating');
});

test('flashcards', async ({ app, page, capture }) => {
  const { account, studySet, route } = await createStudentWithChapter();
  for (const card of studySet.flashcards.slice(0, 4))
    await scheduleCard(account, card, 2, '2024-03-11');
  await app.open({ account, route: `${route}/flashcards`, now: '2024-03-11T18:00+01:00' });
  await answerCard(page, 'Je savais');
  await capture('flashcard-front');
  await getButton(page, 'Retourner la carte').click();
  await capture('flashcard-back');
  await getButton(page, 'À revoir').click();
  for (let cardIndex = 0; cardIndex < 3; cardIndex++) await answerCard(page, 'Je savais');
  await page.getByText('+5 points').waitFor();
  await page.getByText('+5 points').waitFor({ state: 'hidden' });
  await capture('flashcard-summary');
  await page.reload();
  await page.getByText('Tout est à jour').waitFor();
  await capture('flashcard-up-to-date');
});

test('quiz', async ({ app, page, capture }) => {
  const { account, studySet, route } = await createStudentWithChapter(REVOLUTION_LESSON);
  const [firstQuestion, ...otherQuestions] = studySet.quiz_questions.slice(0, 10);
  await app.open({ account, route: `${route}/quiz` });
  await page.getByText('1/10').waitFor();
  await capture('quiz-question');
  await chooseOption(page, firstQuestion, false);
  await capture('quiz-wrong');
  await getButton(page, 'Continuer').click();
  await playQuiz(page, otherQuestions, 7);
  await page.getByText('+12 points').waitFor();
  await page.getByText('+12 points').waitFor({ state: 'hidden' });
  await capture('quiz-score');
});

test('the longest card and question', async ({ app, page, capture }) => {
  const { account, route } = await createStudentWithLongTexts();
  await app.open({ account, route: `${route}/flashcards` });
  await getButton(page, 'Retourner la carte').waitFor();
  await capture('flashcard-long-front');
  await getButton(page, 'Retourner la carte').click();
  await capture('flashcard-long-back');
  await getButton(page, 'Modifier').click();
  await capture('flashcard-long-form');

  await app.open({ account, route: `${route}/quiz` });
  await page.getByText('1/10').waitFor();
  await capture('quiz-long-question');
  await chooseOption(page, LONG_QUESTION, false);
  await capture('quiz-long-wrong');

  await app.open({ account, route: `${route}/questions` });
  await getButton(page, 'Modifier la question').first().click();
  await capture('quiz-long-form');
});

test('exercises', async ({ app, page, capture }) => {
  const { account, route } = await createStudentWithChapter(FRACTIONS_LESSON);
  await app.open({ account, route: `${route}/exercises` });
  await getButton(page, 'Un autre').waitFor();
  await capture('exercise-statement');
  await getButton(page, 'Voir la correction').click();
  await getButton(page, /^(Tout afficher|Étape suivante)$/)
    .first()
    .click();
  await capture('exercise-answer');
});

test('a test and its chapter', async ({ app, page, capture }) => {
  const { account } = await createStudentWithChapter(FRACTIONS_LESSON);
  const sessionId = randomUUID();
  const item = await account.api.request('post', '/items', {
    body: {
      id: randomUUID(),
      type: 'test',
      subject: 'Mathématiques',
      title: 'Contrôle fractions',
      due_date: '2038-01-18',
      planned_sessions: [{ id: sessionId, scheduled_at: `${TODAY}T17:00:00Z`, duration_min: 30 }],
    },
  });
  await app.open({ account, route: `/items/${item.id}`, now: NOW });
  await getButton(page, 'Lier').scrollIntoViewIfNeeded();
  await capture('test-chapter-suggested');

  await app.open({ account, route: `/sessions/${sessionId}`, now: NOW });
  await getButton(page, 'Lier').click();
  await getButton(page, /^Relire le cours/).click();
  await getButton(page, 'Retour').click();
  await capture('session-programme');
});
