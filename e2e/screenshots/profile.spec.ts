import { seedChapters } from '@/dev/seed/chapters';
import { createParentCode, linkParent } from '@/dev/seed/parent-links';
import { seedPlanner } from '@/dev/seed/planner';
import { createTestParent, createTestStudent } from '@/dev/seed/test-accounts';
import { toWallClock } from '@/lib/dates/time-zone';

import { test } from '../support/fixtures';

test('profile', async ({ app, page, capture }) => {
  await app.open({ account: await createTestStudent(), route: '/profile' });
  await page.getByText('Ma scolarité').waitFor();
  await capture('profile');
  await page.getByText('Apparence').evaluate((heading) => heading.scrollIntoView());
  await capture('profile-account');
  for (const [row, name] of [
    ['Vie privée', 'privacy'],
    ['Supprimer mon compte', 'deletion'],
    ['Classe', 'grade'],
  ]) {
    await page.getByRole('button', { name: row }).click();
    await capture(`profile-${name}`);
    await page.getByRole('button', { name: 'Fermer' }).last().click();
  }
  await page.getByRole('button', { name: 'Rappels' }).click();
  await capture('profile-reminders');
  await page.getByRole('button', { name: 'Retour' }).click();
  await page.getByRole('button', { name: 'Changer de pseudo' }).click();
  await page.getByRole('textbox', { name: 'Pseudo' }).fill('06 12 34 56 78');
  await page.getByRole('button', { name: 'Enregistrer' }).click();
  await page.getByText('a été refusé').waitFor();
  await capture('profile-nickname-refused');
  await page.getByRole('button', { name: 'Auteurs bloqués' }).click();
  await page.getByText('Personne n’est bloqué').waitFor();
  await capture('profile-blocked-authors-empty');
});

test('parent link', async ({ app, page, capture }) => {
  const [student, parent] = await Promise.all([
    createTestStudent(),
    createTestParent({ display_name: 'Maman' }),
  ]);
  await app.open({ account: parent, route: '/parent' });
  await page.getByText('Suivez ses révisions').waitFor();
  await capture('parent-empty');
  await app.open({ account: student, route: '/settings/parents' });
  await page.getByText('Montre tes progrès').waitFor();
  await capture('profile-parents-empty');

  const today = toWallClock(new Date(), student.profile.time_zone).date;
  await seedPlanner(student, today);
  await seedChapters(student, today);
  await linkParent(parent, student);
  await linkParent(parent, await createTestStudent({ display_name: 'Pixel', grade: '6e' }));
  await createParentCode(student);
  await app.open({ account: student, route: '/settings/parents' });
  await page.getByText('Maman').waitFor();
  await capture('profile-parents');
  await app.open({ account: parent, route: '/parent' });
  await page.getByText('Élève de 4e').waitFor();
  await capture('parent-home');
});

test('password reset', async ({ app, page, capture }) => {
  await app.open({ route: '/reset-password' });
  await page.getByLabel('Identifiant ou e-mail').fill('comete');
  await page.getByRole('button', { name: 'Recevoir un code' }).click();
  await page.getByLabel('Code à 8 chiffres').waitFor();
  await capture('account-reset-password');
});
