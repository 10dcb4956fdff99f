import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { SeedAccount } from '@/dev/seed/create-account';
import { createTestStudent } from '@/dev/seed/test-accounts';

import { MONDAY, MONDAY_MORNING, saveSlot } from './support/planner-seeds';
import { pickValue, pressRadio } from './support/planner-steps';
import { pressButton } from './support/press-button';
import { renderApp } from './support/render-app';

let account: SeedAccount;

beforeEach(async () => {
  account = await createTestStudent();
});

function openRoute(route: string) {
  return renderApp({ account, route, now: MONDAY_MORNING });
}

function waitForSaved(path: '/slots' | '/me', expected: object) {
  return waitFor(async () =>
    expect(await account.api.request('get', path)).toMatchObject(expected),
  );
}

test('a class of week B is added on the weekday that is shown', async () => {
  await openRoute('/timetable?weekday=4');

  await pressButton('Ajouter un cours');
  await pressRadio('SVT');
  await pickValue(/^Début/, '14:00');
  await pressRadio(/Semaine\sB/);
  await pressButton('Ajouter le cours');

  const slot = { subject: 'SVT', weekday: 4, start_time: '14:00', end_time: '14:55' };
  await waitForSaved('/slots', { slots: [{ ...slot, week_rotation: 'B' }] });
});

test('emptying the room of a class removes it', async () => {
  await saveSlot(account, { room: '204' });
  await openRoute('/timetable');

  await pressButton(/^Maths/);
  fireEvent.changeText(screen.getByLabelText('Salle'), '');
  await pressButton('Enregistrer');

  await waitForSaved('/slots', { slots: [{ room: null }] });
});

test('a class that ends before it starts is refused', async () => {
  await saveSlot(account);
  await openRoute('/timetable');

  await pressButton(/^Maths/);
  await pickValue(/^Fin/, '07:00');
  await pressButton('Enregistrer');

  expect(await screen.findByText('La fin doit suivre le début.')).toBeOnTheScreen();
});

test('a deleted class leaves its day', async () => {
  await saveSlot(account);
  await openRoute('/timetable');

  await pressButton(/^Maths/);
  await pressButton('Supprimer ce cours');

  expect(await screen.findByText('Aucun cours le lundi')).toBeOnTheScreen();
});

test('saying that this week is A makes weeks alternate from its Monday', async () => {
  await openRoute('/timetable');

  await pressButton('Semaines A et B');
  await pressButton(/^Semaine\sA$/);

  await waitForSaved('/me', { week_a_monday: MONDAY });
});

test('holidays are saved with their first and last days', async () => {
  await openRoute('/timetable/holidays');

  await pressButton('Ajouter des vacances');
  await pickValue(/^Premier jour/, '2038-02-06');
  await pickValue(/^Dernier jour/, '2038-02-21');
  await pressButton('Enregistrer');

  await waitForSaved('/me', { holidays: [{ start_date: '2038-02-06', end_date: '2038-02-21' }] });
});
