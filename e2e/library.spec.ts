import { PYTHAGORAS_SHEET } from '@/dev/seed/demo-sheets';
import { createComment, publishSheet, reportComment } from '@/dev/seed/library';
import {
  createTestModerator,
  createTestStudent,
  createUniqueLogin,
} from '@/dev/seed/test-accounts';

import { expect, test } from './support/fixtures';

async function searchLibrary(app, account, text) {
  await app.open({ account, route: '/library' });
  await app.page.getByPlaceholder('Chercher une fiche').fill(text);
}

test('a sheet is hidden until a moderator approves it, which earns its author 20 points', async ({
  app,
  page,
}) => {
  const [author, reader, moderator] = await Promise.all([
    createTestStudent(),
    createTestStudent(),
    createTestModerator(),
  ]);
  const title = `Fiche ${createUniqueLogin()}`;

  await app.open({ account: author, route: '/sheets/edit' });
  await page.getByRole('textbox', { name: 'Titre' }).fill(title);
  await page.getByRole('radio', { name: 'Maths' }).click();
  await page.getByRole('textbox', { name: 'Paragraphe' }).fill('Un carré a quatre angles droits.');
  await page.getByRole('button', { name: 'Aperçu' }).click();
  await page.getByRole('button', { name: 'Publier' }).click();
  await page.getByRole('button', { name: 'J’accepte et je publie' }).click();
  await expect(page.getByRole('button', { name: title })).toContainText('En relecture');

  await searchLibrary(app, reader, title);
  await expect(page.getByText('Aucune fiche trouvée')).toBeVisible();

  await app.open({ account: moderator, route: '/moderation' });
  await page.getByRole('button', { name: title }).click();
  await page.getByRole('button', { name: 'Approuver' }).click();
  await expect(page.getByText('Fiche publiée.')).toBeVisible();

  await searchLibrary(app, reader, title);
  await expect(page.getByRole('button', { name: title })).toBeVisible();
  expect((await author.api.request('get', '/me')).points).toBe(20);
});

test('a comment that three accounts report is hidden from the library', async ({ app, page }) => {
  const [author, commenter, firstReporter, lastReporter] = await Promise.all(
    Array.from({ length: 4 }, () => createTestStudent()),
  );
  const sheetId = await publishSheet(author, await createTestModerator(), PYTHAGORAS_SHEET);
  const comment = await createComment(commenter, sheetId, 'Hors sujet');
  await reportComment(author, comment.id);
  await reportComment(firstReporter, comment.id);

  await app.open({ account: lastReporter, route: `/sheets/${sheetId}` });
  await page.getByRole('button', { name: 'Options du commentaire' }).click();
  await page.getByRole('button', { name: 'Signaler' }).click();
  await page.getByRole('radio', { name: 'Publicité ou hors sujet' }).click();
  await page.getByRole('button', { name: 'Envoyer le signalement' }).click();

  await expect(page.getByText('Aucun commentaire')).toBeVisible();
});

test('a sheet typed with the toolbar survives a restart', async ({ app, page }) => {
  await app.open({ account: await createTestStudent(), route: '/sheets/edit' });
  await page.getByRole('textbox', { name: 'Paragraphe' }).click();
  await page.getByRole('button', { name: 'Liste' }).click();
  await page.keyboard.type('aire\nx');
  await page.getByRole('button', { name: 'Symboles de maths' }).click();
  await page.getByRole('button', { name: '²', exact: true }).click();
  await page.keyboard.type(' carré');
  await page.getByRole('button', { name: 'Gras' }).click();

  await page.reload();

  const items = page.getByRole('textbox', { name: 'Liste' });
  await expect(items.first()).toHaveValue('aire');
  await expect(items.last()).toHaveValue('x² **carré**');
});
