import { fireEvent, screen } from '@testing-library/react-native';

import { seedCompletedSessions } from '@/dev/seed/progress';
import { createTestStudent } from '@/dev/seed/test-accounts';

import { pressRadio } from './support/planner-steps';
import { renderApp } from './support/render-app';

const PAST_DATE = '2024-03-13';

async function openTab(name: string) {
  fireEvent.press(await screen.findByRole('tab', { name }));
}

test('the level card says how many points the next level needs', async () => {
  const account = await createTestStudent();
  await seedCompletedSessions(account, PAST_DATE, [7, 7, 7]);

  await renderApp({ account, route: '/progress' });

  expect(await screen.findByText('Encore 190 pour le niveau 3')).toBeOnTheScreen();
});

test('points earned elsewhere show on returning to the tab', async () => {
  const account = await createTestStudent();
  await renderApp({ account, route: '/progress' });
  await screen.findByText('Tes premiers points t’attendent');
  await openTab('Profil');
  await seedCompletedSessions(account, PAST_DATE, [1]);

  await openTab('Progrès');

  expect(await screen.findByText('10 points · 1 révision faite')).toBeOnTheScreen();
});

test('last week’s ranking shows the student’s own rank', async () => {
  const account = await createTestStudent({ grade: '1re' });
  await seedCompletedSessions(account, '2023-05-10', [3]);
  await renderApp({ account, route: '/ranking', now: '2023-05-17T10:00+02:00' });

  await pressRadio('Semaine dernière');

  expect(await screen.findByLabelText('Rang 1, Toi, 30 points')).toBeOnTheScreen();
});

test('offline, the progress stays and the ranking says that there is no connection', async () => {
  const app = await renderApp({ account: await createTestStudent(), route: '/progress' });
  await screen.findByText('Débutant');
  await openTab('Profil');
  await app.setOnline(false);

  await openTab('Progrès');

  expect(await screen.findByText('Pas de connexion')).toBeOnTheScreen();
  expect(screen.getByText('Débutant')).toBeOnTheScreen();
});
