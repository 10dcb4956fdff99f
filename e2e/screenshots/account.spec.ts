import { createUniqueLogin } from '@/dev/seed/test-accounts';

import { test } from '../support/fixtures';

test('welcome and parent sign-up', async ({ app, page, capture }) => {
  await app.open();
  await page.getByRole('radio', { name: 'Je suis parent' }).waitFor();
  await capture('account-welcome');
  await page.getByRole('radio', { name: 'Je suis parent' }).click();
  await capture('account-welcome-parent');
  await page.getByRole('button', { name: 'Créer un compte' }).click();
  await page.getByRole('button', { name: 'Créer mon compte' }).click();
  await capture('account-sign-up-parent-errors');
});

test('student sign-up', async ({ app, page, capture }) => {
  await app.open({ route: '/sign-up' });
  await page.getByLabel('Identifiant ou e-mail').fill(createUniqueLogin());
  await page.getByLabel('Mot de passe', { exact: true }).fill('correct horse battery');
  await capture('account-sign-up-credentials');
  await page.getByRole('button', { name: 'Continuer' }).click();
  await page.getByLabel('Pseudo').fill('Comète');
  await page.getByRole('radio', { name: /^4e/ }).click();
  await capture('account-sign-up-identity');
  await page.getByRole('button', { name: 'Continuer' }).click();
  await page.getByText('Tes matières').waitFor();
  await capture('account-sign-up-subjects');
});

test('sign-in', async ({ app, page, capture }) => {
  await app.open({ route: '/sign-in' });
  await page.getByLabel('Identifiant ou e-mail').fill('comete');
  await page.getByLabel('Mot de passe', { exact: true }).fill('correct horse battery');
  await app.interceptApi('/auth', 'unreachable');
  await page.getByRole('button', { name: 'Se connecter' }).click();
  await page.getByText('Tu es hors ligne').waitFor();
  await capture('account-sign-in-offline');
});
