import { seedLibrary } from '@/dev/seed/library';
import { createTestModerator, createTestStudent } from '@/dev/seed/test-accounts';

import { test } from '../support/fixtures';

// The library and the queue are shared by every account, so these tests take turns on one seed.
test.describe.configure({ mode: 'default' });

let student, moderator, sheetIds;

test.beforeAll(async () => {
  [student, moderator] = await Promise.all([createTestStudent(), createTestModerator()]);
  const classmates = await Promise.all(
    ['Comète', 'Pixel', 'Lune_42'].map((name) => createTestStudent({ display_name: name })),
  );
  sheetIds = await seedLibrary(student, classmates, moderator);
});

test('library', async ({ app, page, capture }) => {
  await app.open({ account: student, route: '/library' });
  await page.getByText('Pythagore en 3 étapes').waitFor();
  await capture('library');
  await page.getByRole('button', { name: 'Matière' }).click();
  await capture('library-subject-filter');
  await page.getByRole('radio', { name: 'Latin' }).click();
  await page.getByText('Aucune fiche trouvée').waitFor();
  await capture('library-no-results');

  await app.open({ account: await createTestStudent({ grade: 'Tle' }), route: '/library' });
  await page.getByText('Pas encore de fiche ici').waitFor();
  await capture('library-empty');
});

for (const outcome of ['loading', 'error', 'unreachable'] as const) {
  test(`library ${outcome}`, async ({ app, page, capture }) => {
    for (const [name, account, route, apiPath] of [
      ['library', student, '/library', '/sheets'],
      ['sheet', student, `/sheets/${sheetIds[0]}`, '/sheets'],
      ['own-sheets', student, '/sheets/mine', '/me/sheets'],
      ['moderation', moderator, '/moderation', '/moderation'],
    ]) {
      await app.interceptApi(apiPath, outcome);
      await app.open({ account, route });
      await (
        outcome === 'loading'
          ? page.getByLabel('Chargement')
          : page.getByText('Réessayer', { exact: true })
      )
        .last()
        .waitFor();
      await capture(`${name}-${outcome}`);
    }
  });
}

test('sheet', async ({ app, page, capture }) => {
  await app.open({ account: student, route: `/sheets/${sheetIds[0]}` });
  await page.getByRole('button', { name: 'J’aime' }).waitFor();
  await capture('sheet');
  await page.getByRole('button', { name: 'J’aime' }).click();
  await page.getByRole('textbox').fill('Mon numéro : 06 12 34 56 78');
  await page.getByRole('button', { name: 'Envoyer le commentaire' }).click();
  await page.getByText('Pour ta sécurité').waitFor();
  await page.getByText('enfin compris').scrollIntoViewIfNeeded();
  await capture('sheet-comments');
  await page.getByRole('button', { name: 'Options du commentaire' }).first().click();
  await page.getByRole('button', { name: 'Signaler' }).click();
  await page.getByRole('radio', { name: 'Moquerie' }).click();
  await capture('sheet-report');
});

test('editor', async ({ app, page, capture }) => {
  await app.open({ account: student, route: '/sheets/edit' });
  await page.getByRole('button', { name: 'Gras' }).waitFor();
  await capture('sheet-editor-empty');

  await app.open({ account: student, route: '/sheets/mine' });
  await page.getByText('Refusée').first().waitFor();
  await capture('own-sheets');
  await page.getByText('La loi d’Ohm').click();
  await page.getByRole('button', { name: 'Modifier ma fiche' }).click();
  await page.getByRole('button', { name: 'Symboles de maths' }).click();
  await capture('sheet-editor');
  await page.getByRole('button', { name: 'Aperçu' }).click();
  await capture('sheet-preview');
  await page.getByRole('button', { name: 'Publier' }).click();
  await capture('sheet-charter');
});

test('moderation', async ({ app, page, capture }) => {
  await app.open({ account: moderator, route: '/moderation' });
  await page.getByText('La loi d’Ohm').waitFor();
  await capture('moderation');
  await page.getByRole('radio', { name: 'Signalements' }).click();
  await capture('moderation-reports');
  await page.getByRole('radio', { name: 'Sanctions' }).click();
  await capture('moderation-empty');
  await page.getByRole('radio', { name: 'À relire' }).click();
  await page.getByText('La loi d’Ohm').click();
  await page.getByRole('button', { name: 'Refuser' }).waitFor();
  await capture('moderation-sheet');
  await page.getByRole('button', { name: 'Refuser' }).click();
  await page.getByRole('radio', { name: 'Incomplète' }).click();
  await capture('moderation-rejection');
});
