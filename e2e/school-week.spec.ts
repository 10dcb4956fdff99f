import type { Page } from '@playwright/test';

import { EARTHQUAKES_LESSON } from '@/dev/seed/lessons';
import { PAST_TEST_PHOTOS } from '@/dev/seed/predictive-tests';
import { createTestStudent, createUniqueLogin } from '@/dev/seed/test-accounts';
import { MONDAY_MORNING, saveHomework, saveTest } from '@/tests/support/planner-seeds';

import { expect, test } from './support/fixtures';
import { getButton } from './support/get-button';
import { addPhoto, TIMETABLE_PHOTO } from './support/scan-steps';
import { answerCard } from './support/workshop-steps';

async function signOut(page: Page) {
  await page.getByRole('tab', { name: 'Profil' }).click();
  await getButton(page, 'Se déconnecter').click();
  await getButton(page, 'Me déconnecter').click();
}

async function signIn(page: Page, { login, password }: { login: string; password: string }) {
  await getButton(page, 'J’ai déjà un compte').click();
  await page.getByLabel('Identifiant ou e-mail').fill(login);
  await page.getByLabel('Mot de passe', { exact: true }).fill(password);
  await getButton(page, 'Se connecter').click();
}

test('a new student goes from sign-up to a predictive test and back, in one launch', async ({
  app,
  page,
}) => {
  await app.open({ now: MONDAY_MORNING });

  await test.step('sign up', async () => {
    await getButton(page, 'Créer un compte').click();
    await page.getByLabel('Identifiant ou e-mail').fill(createUniqueLogin());
    await page.getByLabel('Mot de passe', { exact: true }).fill('correct horse battery');
    await getButton(page, 'Continuer').click();
    await page.getByLabel('Pseudo').fill('Comète');
    await page.getByRole('radio', { name: '4e, 13-14 ans' }).click();
    await getButton(page, 'Continuer').click();
    await getButton(page, 'Créer mon compte').click();
  });

  await test.step('scan the timetable', async () => {
    await getButton(page, 'Scanner').click();
    await addPhoto(app, TIMETABLE_PHOTO);
    await getButton(page, 'Continuer').click();
    await getButton(page, 'Passer cette étape').click();
    await getButton(page, /^Confirmer les/).click({ timeout: 90_000 });
    await page
      .getByRole('dialog')
      .getByRole('button', { name: /^Confirmer les/ })
      .click();
  });

  await test.step('add a test offline, for tomorrow’s class', async () => {
    await getButton(page, 'Ajouter').click();
    await app.setOnline(false);
    await getButton(page, /^Un contrôle/).click();
    await page.getByLabel('Titre').fill('Les séismes');
    await page.getByRole('radio', { name: 'SVT' }).click();
    await getButton(page, 'Ajouter le contrôle').click();
    await expect(getButton(page, /1 modification en attente/)).toBeVisible();
    await app.setOnline(true);
    await expect(getButton(page, /modification/)).toBeHidden();
  });

  await test.step('create its chapter from the review session', async () => {
    await getButton(page, /^Révision, Les séismes/).click();
    await getButton(page, 'Commencer').click();
    await getButton(page, /^Créer un chapitre/).click();
    await page.getByLabel('Titre').fill('Séismes');
    await page.getByRole('radio', { name: 'Texte' }).click();
    await page.getByRole('textbox', { name: 'Texte du cours' }).fill(EARTHQUAKES_LESSON.pages[0]);
    await getButton(page, 'Créer mes ateliers').click();
  });

  await test.step('study it', async () => {
    await getButton(page, /^Cartes mémoire/).click();
    await answerCard(page, 'Je savais');
    await getButton(page, 'Fermer').click();
    await getButton(page, /^Contrôle blanc/).click();
    await getButton(page, 'Créer un contrôle blanc').click();
    await addPhoto(app, PAST_TEST_PHOTOS[0]);
    await getButton(page, 'Générer').click();
    await page.getByText('Le style de ton prof', { exact: true }).waitFor();
  });

  await test.step('go back to the session and finish it', async () => {
    for (let screenCount = 3; screenCount > 0; screenCount -= 1) {
      await getButton(page, 'Retour').click();
    }
    await getButton(page, 'J’ai terminé').click();
    await getButton(page, 'Continuer').click();
  });

  await expect(getButton(page, /^Révision, Les séismes.*, Faite$/)).toBeVisible();
});

test('a double tap on "Commencer" does not finish the session', async ({ app, page }) => {
  const account = await createTestStudent();
  const { sessions } = await saveTest(account);
  await app.open({ account, now: MONDAY_MORNING, route: `/sessions/${sessions[0].id}` });

  await getButton(page, 'Commencer').dblclick();

  await expect(getButton(page, 'Reprendre')).toBeVisible();
});

test('the Undo toast leaves the add button uncovered', async ({ app, page }) => {
  const account = await createTestStudent();
  await Promise.all([saveHomework(account), saveTest(account)]);
  await app.open({ account, now: MONDAY_MORNING });
  await getButton(page, /^Exercice 4/).click();

  await getButton(page, 'Supprimer').click();

  const addButton = await getButton(page, 'Ajouter').boundingBox();
  await expect
    .poll(async () => {
      const toast = await page.getByRole('status').boundingBox();
      return toast.y + toast.height;
    })
    .toBeLessThanOrEqual(addButton.y);
});

test('a sibling sees none of the unsent edits, which leave when their account is back', async ({
  app,
  page,
}) => {
  const [student, sibling] = await Promise.all([createTestStudent(), createTestStudent()]);
  await saveHomework(student);
  await app.open({ account: student, now: MONDAY_MORNING });
  await page.getByRole('checkbox').waitFor();
  await app.interceptApi('/items/', 'unreachable');
  await page.getByRole('checkbox').click();
  await signOut(page);
  await app.restoreApi();

  await signIn(page, { login: sibling.profile.login, password: sibling.password });
  await expect(getButton(page, 'Ajouter à la main')).toBeVisible();

  await signOut(page);
  const editResponse = page.waitForResponse((response) => response.request().method() === 'PATCH');
  await signIn(page, { login: student.profile.login, password: student.password });
  expect(await (await editResponse).json()).toMatchObject({ title: 'Exercice 4', done: true });
});
