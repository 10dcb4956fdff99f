import { createUniqueLogin } from '@/dev/seed/test-accounts';

import { expect, test } from './support/fixtures';

test('a new student signs up and finds an empty planner with a Scan button', async ({
  app,
  page,
}) => {
  await app.open();
  await page.getByRole('button', { name: 'Créer un compte' }).click();
  await page.getByLabel('Identifiant ou e-mail').fill(createUniqueLogin());
  await page.getByLabel('Mot de passe', { exact: true }).fill('correct horse battery');
  await page.getByRole('button', { name: 'Continuer' }).click();
  await page.getByLabel('Pseudo').fill('Comète');
  await page.getByRole('radio', { name: '4e, 13-14 ans' }).click();
  await page.getByRole('button', { name: 'Continuer' }).click();
  await page.getByRole('button', { name: 'Créer mon compte' }).click();

  await expect(page.getByRole('heading', { name: 'Ajoute ton emploi du temps' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Scanner' })).toBeVisible();
});
