import { getTestServer } from '@/dev/launcher/test-server';
import { EARTHQUAKES_LESSON } from '@/dev/seed/lessons';
import { seedCompletedSessions } from '@/dev/seed/progress';
import { createTestStudent } from '@/dev/seed/test-accounts';
import { createStudentWithChapter } from '@/dev/seed/test-chapters';
import { addDays } from '@/lib/dates/calendar-date';
import { toWallClock } from '@/lib/dates/time-zone';
import { MONDAY_MORNING, saveHomework, saveTest } from '@/tests/support/planner-seeds';

import { test } from '../support/fixtures';
import { getButton } from '../support/get-button';

const LONGEST_TITLE =
  'Rédiger un développement construit sur les causes et les conséquences de la Révolution française, avec trois exemples...';

test('unsent and refused edits', async ({ app, page, capture }) => {
  const account = await createTestStudent();
  await saveHomework(account, { title: LONGEST_TITLE, subject: 'Histoire-Géographie' });
  await saveHomework(account);
  await app.open({ account, now: MONDAY_MORNING });
  await page.getByRole('checkbox').first().waitFor();
  await app.setOnline(false);
  for (const checkbox of await page.getByRole('checkbox').all()) await checkbox.click();
  await getButton(page, /2 modifications en attente/).waitFor();
  await capture('sync-offline');
  await getButton(page, /2 modifications en attente/).click();
  await capture('sync-unsent-edits');
  await getButton(page, 'Fermer').click();

  await page.route(`${getTestServer().apiUrl}/items/*`, (route) =>
    route.fulfill({ status: 400, json: { code: 'validation_failed', message: 'simulated' } }),
  );
  await app.setOnline(true);
  await getButton(page, '2 modifications à corriger').click();
  await capture('sync-refused-edits');
  await getButton(page, 'Corriger').first().click();
  await getButton(page, 'Modifier').waitFor();
  await capture('sync-correction');
});

test('a new level', async ({ app, page, capture }) => {
  const account = await createTestStudent();
  const today = toWallClock(new Date(), account.profile.time_zone).date;
  await seedCompletedSessions(account, addDays(today, -1), [7, 7, 5]);
  const { id } = await saveTest(account, { due_date: today }, []);
  await app.open({ account, route: `/items/${id}` });
  await getButton(page, 'Réviser maintenant').waitFor();
  await capture('planner-test-today');
  await getButton(page, 'Réviser maintenant').click();
  await getButton(page, 'J’ai terminé').click();
  await page.getByRole('alertdialog').waitFor();
  await capture('points-new-level');
});

test('a chapter whose generation failed', async ({ app, page, capture }) => {
  const lesson = { ...EARTHQUAKES_LESSON, title: LONGEST_TITLE, pages: [] };
  const { account, chapter, route } = await createStudentWithChapter(lesson);
  const failedChapter = { ...chapter, status: 'failed', failure_code: 'generation_failed' };
  await page.route(`${getTestServer().apiUrl}/chapters`, (request) =>
    request.fulfill({ json: { chapters: [failedChapter] } }),
  );
  await app.open({ account, route });
  await getButton(page, 'Réessayer').waitFor();
  await capture('workshops-generation-failed');
  await getButton(page, 'Plus d’options').click();
  await getButton(page, /^Supprimer/).click();
  await page.getByRole('alertdialog').waitFor();
  await capture('workshops-deletion');
});
