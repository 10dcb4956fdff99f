import { seedPlanner } from '@/dev/seed/planner';
import { createTestStudent } from '@/dev/seed/test-accounts';
import { saveHomework, saveSlot, saveTest } from '@/tests/support/planner-seeds';

import type { AppDriver } from '../support/app-driver';
import { test } from '../support/fixtures';
import { getButton } from '../support/get-button';

/** A Wednesday that is far ahead, so that the server marks no session missed. */
const TODAY = '2038-01-13';

async function openSeededPlanner(app: AppDriver, time = '16:30', route = '/') {
  const account = await createTestStudent();
  await seedPlanner(account, TODAY);
  await app.open({ account, route, now: `${TODAY}T${time}+01:00` });
}

test('empty planner', async ({ app, page, capture }) => {
  await app.open({ account: await createTestStudent(), now: `${TODAY}T16:30+01:00` });
  await getButton(page, 'Scanner').waitFor();
  await capture('planner-empty');
});

test('planner without its data', async ({ app, page, capture }) => {
  await app.interceptApi('/items', 'loading');
  await app.open({ account: await createTestStudent(), now: `${TODAY}T16:30+01:00` });
  await page.getByRole('progressbar').first().waitFor();
  await capture('planner-loading');

  await app.interceptApi('/items', 'unreachable');
  await page.reload();
  await getButton(page, 'Réessayer').waitFor();
  await capture('planner-offline');
});

test('day and week', async ({ app, page, capture }) => {
  await openSeededPlanner(app);
  await getButton(page, 'Commencer').waitFor();
  await capture('planner-day');

  await getButton(page, /^dimanche 17 janvier/).click();
  await capture('planner-sunday');

  await getButton(page, 'Aujourd’hui').click();
  await getButton(page, 'Voir la semaine').click();
  await capture('planner-week');
});

test('adding during a class', async ({ app, page, capture }) => {
  await openSeededPlanner(app, '09:20');
  await getButton(page, 'Noter un devoir').waitFor();
  await capture('planner-class');

  await getButton(page, 'Ajouter').click();
  await capture('planner-add-menu');

  await getButton(page, /^Un contrôle/).click();
  await page.getByRole('radio', { name: 'Maths' }).click();
  await getButton(page, 'Ajouter le contrôle').click();
  await capture('planner-item-form');
});

test('a late evening before a test', async ({ app, page, capture }) => {
  const account = await createTestStudent({ display_name: 'Étoile filante du matin' });
  const title = 'Rédiger un paragraphe argumenté sur les causes de la Révolution française';
  await saveHomework(account, { title, subject: 'Histoire-Géographie', due_date: '2038-01-08' });
  await saveTest(account, { due_date: '2038-01-14' }, ['2038-01-11 18:00']);
  await saveSlot(account, { weekday: 3, subject: 'SVT', week_rotation: 'A' });
  await saveSlot(account, { weekday: 3, subject: 'Théâtre', week_rotation: 'B' });
  await app.open({ account, now: `${TODAY}T21:00+01:00` });
  await page.getByText('En retard').waitFor();
  await capture('planner-rotation-prompt');

  await page.getByRole('radio', { name: /Semaine\sB/ }).click();
  await capture('planner-overdue');

  await getButton(page, /^Révision, /).click();
  await getButton(page, 'Commencer').waitFor();
  await capture('planner-session-missed');
});

test('item detail', async ({ app, page, capture }) => {
  await openSeededPlanner(app);
  await getButton(page, /^La Révolution française/).click();
  await getButton(page, 'Marquer comme fait').waitFor();
  await capture('planner-test-detail');

  await getButton(page, 'Retour').click();
  await getButton(page, /^Exercices 2 et 3/).click();
  await capture('planner-homework-detail');
});

test('review session', async ({ app, page, capture }) => {
  await openSeededPlanner(app, '18:00');
  await getButton(page, 'Commencer').click();
  await getButton(page, 'Pause').waitFor();
  await page.clock.setSystemTime(`${TODAY}T18:11:20+01:00`);
  await page.getByText(/^1\d:\d\d$/).waitFor();
  await capture('planner-session');

  await getButton(page, 'Déplacer la révision').click();
  await getButton(page, 'Déplacer').click();
  await capture('planner-session-move');

  await page.getByRole('dialog').getByRole('button', { name: 'Fermer' }).click();
  await getButton(page, 'J’ai terminé').click();
  await getButton(page, 'Continuer').waitFor();
  await capture('planner-session-done');
});

test('timetable editor', async ({ app, page, capture }) => {
  await openSeededPlanner(app, '16:30', '/timetable?weekday=2');
  await getButton(page, /^Anglais/).waitFor();
  await capture('planner-timetable');

  await getButton(page, /^Anglais/).click();
  await capture('planner-slot-form');

  await getButton(page, 'Fermer').click();
  await getButton(page, /^Vacances/).click();
  await getButton(page, 'Ajouter des vacances').waitFor();
  await capture('planner-holidays');

  await getButton(page, 'Ajouter des vacances').click();
  await capture('planner-holiday-form');
});
