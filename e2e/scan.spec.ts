import { createTestStudent } from '@/dev/seed/test-accounts';
import { addDays, DAYS_PER_WEEK } from '@/lib/dates/calendar-date';

import { expect, test } from './support/fixtures';
import { addPhoto, HOMEWORK_PHOTO, swipeRow, TIMETABLE_PHOTO } from './support/scan-steps';

test('after a scan with one subject edited and one row deleted, the week view shows exactly the remaining rows', async ({
  app,
  page,
}) => {
  const account = await createTestStudent();
  await app.open({ account });
  await page.getByRole('button', { name: 'Scanner' }).click();
  await addPhoto(app, TIMETABLE_PHOTO);
  await page.getByRole('button', { name: 'Continuer' }).click();
  await addPhoto(app, HOMEWORK_PHOTO);
  await page.getByRole('button', { name: 'Lire mes 2 photos' }).click();
  await page.getByRole('tab', { name: 'Devoirs et contrôles · 6' }).click({ timeout: 90_000 });

  // Both rows are due in the last week of the page, which has one other row.
  await page.getByRole('button', { name: /Louis XIV/ }).click();
  await page.getByRole('radio', { name: 'Anglais' }).click();
  await page.getByRole('button', { name: 'Valider' }).click();
  await swipeRow(app, /Lire le document/);
  await page.getByRole('button', { name: 'Supprimer' }).click();
  await page.getByRole('button', { name: 'Confirmer les 36 lignes' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Confirmer les 36 lignes' }).click();
  await expect(page.getByText('36 lignes ajoutées à ton planning')).toBeVisible();

  // The page gives no year, so its dates depend on the server's clock.
  const { items } = await account.api.request('get', '/items');
  const { due_date } = items.find(({ title }) => title.includes('Louis XIV'));
  await app.open({ account, now: `${addDays(due_date, -DAYS_PER_WEEK)}T12:00Z` });
  await page.getByRole('button', { name: 'Voir la semaine' }).click();
  await page.getByRole('button', { name: 'Semaine suivante' }).click();

  expect(items).toHaveLength(5);
  await expect(page.getByRole('button', { name: /\d:\d\d – \d+:\d\d/ })).toHaveCount(31);
  await expect(page.getByRole('checkbox')).toHaveCount(2);
  await expect(page.getByRole('button', { name: /Louis XIV.*Anglais/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /copie double.*Physique-Chimie/ })).toBeVisible();
});

test('a rotated and cropped photo is kept as a JPEG of that part alone', async ({ app, page }) => {
  await app.open({ account: await createTestStudent(), route: '/scan' });
  await app.pickFiles(page.getByRole('button', { name: /galerie/ }), [TIMETABLE_PHOTO]);
  await page.getByRole('button', { name: 'Pivoter' }).click();
  const bottomHandle = page.getByTestId('crop-handle-bottomRight');
  await bottomHandle.hover();
  const bottom = await bottomHandle.boundingBox();
  const top = await page.getByTestId('crop-handle-topRight').boundingBox();
  await page.mouse.down();
  await page.mouse.move(bottom.x + bottom.width / 2, (top.y + bottom.y + bottom.height) / 2, {
    steps: 20,
  });
  await page.mouse.up();

  await page.getByRole('button', { name: 'Utiliser cette photo' }).click();

  const thumbnail = page.getByRole('button', { name: 'Agrandir la photo 1' }).locator('img');
  await expect(thumbnail).toHaveAttribute('src', /^data:image\/jpeg/);
  await expect(thumbnail).toHaveJSProperty('naturalWidth', 1200);
  const height = await thumbnail.evaluate((image: HTMLImageElement) => image.naturalHeight);
  expect(height / 1600).toBeCloseTo(0.5, 1);
});
