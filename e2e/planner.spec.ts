import type { Page } from '@playwright/test';

import { createTestStudent } from '@/dev/seed/test-accounts';
import { formatStarts, parseWallClock, TIME_ZONES } from '@/tests/support/planner-builders';
import {
  fetchItems,
  MONDAY,
  MONDAY_MORNING,
  saveHomework,
  saveTest,
} from '@/tests/support/planner-seeds';

import { expect, test } from './support/fixtures';
import { getButton } from './support/get-button';

async function pickDueDate(page: Page, date: string) {
  await getButton(page, /^Pour quand/).click();
  await page.getByTestId('date-time-picker').fill(date);
  await getButton(page, 'Valider').click();
}

for (const timeZone of TIME_ZONES) {
  for (const time of ['00:30', '23:30']) {
    test.describe(`on Monday at ${time} in ${timeZone}`, () => {
      const now = parseWallClock(`${MONDAY} ${time}`, timeZone).toISOString();

      test.use({ timezoneId: timeZone });

      test('a test added for next Monday gets sessions on Wednesday, Friday and Sunday at 18:00', async ({
        app,
        page,
      }) => {
        await app.open({ account: await createTestStudent({ time_zone: timeZone }), now });

        await getButton(page, 'Ajouter à la main').click();
        await getButton(page, /^Un contrôle/).click();
        await page.getByLabel('Titre').fill('Les fractions');
        await page.getByRole('radio', { name: 'Maths' }).click();
        await pickDueDate(page, '2038-01-18');
        await getButton(page, 'Ajouter le contrôle').click();
        await getButton(page, 'Voir la semaine').click();

        const sessions = getButton(page, /^Révision, /);
        await expect(sessions).toHaveCount(3);
        await expect(sessions.nth(0)).toHaveAccessibleName(/mercredi 13 janvier à 18:00/);
        await expect(sessions.nth(1)).toHaveAccessibleName(/vendredi 15 janvier à 18:00/);
        await expect(sessions.nth(2)).toHaveAccessibleName(/dimanche 17 janvier à 18:00/);
      });

      test('moving that test to Thursday leaves a single session, on Wednesday', async ({
        app,
        page,
      }) => {
        const account = await createTestStudent({ time_zone: timeZone });
        const { id } = await saveTest(account);
        await app.open({ account, now, route: `/items/${id}` });

        await getButton(page, 'Modifier').click();
        await pickDueDate(page, '2038-01-14');
        await getButton(page, 'Enregistrer').click();

        await expect(getButton(page, /, Prévue$/)).toHaveText([/Mercredi 13 janvier18:00/]);
        await expect
          .poll(async () => formatStarts((await fetchItems(account))[0]?.sessions, timeZone))
          .toEqual(['2038-01-13 18:00']);
      });
    });
  }
}

test('the week strip follows the week buttons, and selects the day that is tapped', async ({
  app,
  page,
}) => {
  const account = await createTestStudent();
  await saveHomework(account, { due_date: '2038-01-21' });
  await app.open({ account, now: MONDAY_MORNING });

  await getButton(page, 'Semaine suivante').click();
  const thursday = getButton(page, 'jeudi 21 janvier · 1 devoir');
  await expect(thursday).toBeInViewport();
  await thursday.click();

  await expect(page.getByText('Exercice 4')).toBeVisible();
});

test('the planner opens from its cache, with its unsent edits, when the server is unreachable', async ({
  app,
  page,
}) => {
  const account = await createTestStudent();
  await saveHomework(account);
  await app.open({ account, now: MONDAY_MORNING });
  const checkbox = page.getByRole('checkbox', { name: /Exercice 4/ });
  await checkbox.waitFor();
  await app.interceptApi('/', 'unreachable');
  await checkbox.click();
  await expect(checkbox).toBeChecked();

  await page.reload();

  await expect(checkbox).toBeChecked();
  await expect(page.getByText('1 modification en attente')).toBeVisible();
});
