import type { Page } from '@playwright/test';

import { createExpiredParentCode } from '@/dev/seed/parent-links';
import { seedCompletedSessions } from '@/dev/seed/progress';
import { createTestParent, createTestStudent } from '@/dev/seed/test-accounts';

import { expect, test } from './support/fixtures';

async function submitCode(page: Page, code: string) {
  await page.getByLabel('Code de votre enfant').fill(code);
  await page.getByRole('button', { name: 'Valider' }).click();
}

test('a parent sees subject progress from the student’s code until it is revoked', async ({
  app,
  page,
}) => {
  const [student, parent] = await Promise.all([createTestStudent(), createTestParent()]);
  await seedCompletedSessions(student, '2024-01-10', [2]);
  await app.open({ account: student, route: '/profile' });
  await page.getByRole('button', { name: 'Code parent' }).click();
  await page.getByRole('button', { name: 'Créer un code' }).click();
  const code = await page.getByText(/^[A-Z\d]{4} [A-Z\d]{4}$/).innerText();

  await app.open({ account: parent, route: '/parent' });
  await submitCode(page, code.toLowerCase());
  await expect(page.getByText('2 révisions faites', { exact: true })).toBeVisible();

  await app.open({ account: student, route: '/settings/parents' });
  await page.getByRole('button', { name: 'Retirer Parent de Plume' }).click();
  await page.getByRole('button', { name: 'Retirer l’accès' }).click();
  await expect(page.getByText('Montre tes progrès')).toBeVisible();

  await app.open({ account: parent, route: '/parent' });
  await expect(page.getByText('Suivez ses révisions')).toBeVisible();
});

test('an expired code is refused', async ({ app, page }) => {
  const code = await createExpiredParentCode(await createTestStudent());
  await app.open({ account: await createTestParent(), route: '/parent' });

  await submitCode(page, code);

  await expect(page.getByText('Code invalide ou expiré')).toBeVisible();
});
