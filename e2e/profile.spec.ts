import { createTestParent, createTestStudent, createUniqueLogin } from '@/dev/seed/test-accounts';
import { waitForResetCode } from '@/tests/support/printed-mail';

import { expect, test } from './support/fixtures';

test('signing out returns to Welcome', async ({ app, page }) => {
  await app.open({ account: await createTestStudent(), route: '/profile' });

  await page.getByRole('button', { name: 'Se déconnecter' }).click();
  await page.getByRole('button', { name: 'Me déconnecter' }).click();

  await expect(page.getByRole('button', { name: 'Créer un compte' })).toBeVisible();
});

test('a parent who deletes their account loses its session', async ({ app, page }) => {
  const account = await createTestParent();
  await app.open({ account, route: '/parent' });
  await page.getByRole('button', { name: 'Réglages' }).click();
  await page.getByRole('button', { name: 'Supprimer mon compte' }).click();
  await page.getByLabel('Mot de passe', { exact: true }).fill(account.password);

  await page.getByRole('button', { name: 'Supprimer définitivement' }).click();

  await expect(page.getByRole('button', { name: 'Créer un compte' })).toBeVisible();
  await expect(account.api.request('get', '/me')).rejects.toMatchObject({ code: 'unauthorized' });
});

test('a forgotten password is replaced with a mailed code', async ({ app, page }) => {
  const login = `${createUniqueLogin()}@example.org`;
  await createTestStudent({ login });
  await app.open({ route: '/sign-in' });
  await page.getByRole('button', { name: 'Mot de passe oublié' }).click();
  await page.getByRole('textbox', { name: 'Identifiant ou e-mail' }).fill(login);
  await page.getByRole('button', { name: 'Recevoir un code' }).click();
  await page.getByLabel('Code à 8 chiffres').fill(await waitForResetCode(login));
  await page.getByLabel('Nouveau mot de passe').fill('un tout nouveau secret');

  await page.getByRole('button', { name: 'Changer le mot de passe' }).click();

  await expect(page.getByText('Ajoute ton emploi du temps')).toBeVisible();
});
