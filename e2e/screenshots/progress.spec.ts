import { seedChapters } from '@/dev/seed/chapters';
import { seedProgress } from '@/dev/seed/progress';
import { createTestStudent } from '@/dev/seed/test-accounts';
import { toWallClock } from '@/lib/dates/time-zone';

import { test } from '../support/fixtures';

test('progress and ranking', async ({ app, page, capture }) => {
  const [account, ...classmates] = await Promise.all(
    ['Plume', 'Comète', 'Pixel', 'Lune_42'].map((name) =>
      createTestStudent({ display_name: name, grade: '3e' }),
    ),
  );
  const today = toWallClock(new Date(), account.profile.time_zone).date;
  await seedChapters(account, today);
  await seedProgress(account, classmates, today);
  await app.open({ account, route: '/progress' });
  await page.getByText('Comète').waitFor();
  await capture('progress');
  await page.getByText('Classement des 3e').evaluate((heading) => heading.scrollIntoView());
  await capture('progress-podium');
  await page.getByRole('button', { name: 'Top 50' }).click();
  await page.getByRole('radio', { name: 'Semaine dernière' }).waitFor();
  await capture('progress-ranking');
});

test('progress without data', async ({ app, page, capture }) => {
  const account = await createTestStudent({ grade: 'Tle' });
  await app.interceptApi('/progress', 'loading');
  await app.open({ account, route: '/progress' });
  await page.getByLabel('Chargement…').waitFor();
  await capture('progress-loading');
  await app.restoreApi();
  await app.open({ account, route: '/progress' });
  await page.getByText('Le podium est libre').waitFor();
  await capture('progress-empty');
  await app.setOnline(false);
  await page.getByRole('button', { name: 'Voir le classement' }).click();
  await page.getByRole('heading', { name: 'Pas de connexion' }).waitFor();
  await capture('progress-ranking-offline');
});
