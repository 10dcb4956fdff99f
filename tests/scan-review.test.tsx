import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { Text } from 'react-native';

import type { Services } from '@/contexts/services-context';
import type { SeedAccount } from '@/dev/seed/create-account';
import { createTestStudent } from '@/dev/seed/test-accounts';
import { getDeviceTimeZone } from '@/lib/device/device-time-zone';
import type { ReviewRow } from '@/lib/scan/review-row';
import { AccountStorage } from '@/lib/sync/account-storage';

import { formatStarts } from './support/planner-builders';
import { fetchItems } from './support/planner-seeds';
import { pressRadio } from './support/planner-steps';
import { pressButton } from './support/press-button';
import { renderApp } from './support/render-app';
import { buildItemRow, buildReviewDraft, buildSlotRow } from './support/scan-builders';

const NOW = '2027-01-11T09:00+01:00';

async function openReview(
  rows: ReviewRow[],
  savedAccount?: SeedAccount,
  services?: Partial<Services>,
) {
  const account = savedAccount ?? (await createTestStudent());
  await new AccountStorage(AsyncStorage, account.profile.id, 'drafts').writeValue(
    'scan',
    buildReviewDraft(rows),
  );
  const app = await renderApp({ account, route: '/scan', now: NOW, services });
  await screen.findByText('Vérifie le résultat');
  return { account, app };
}

/** Presses the last Confirm button, which is the sheet's while it is open. */
async function pressConfirm() {
  fireEvent.press((await screen.findAllByRole('button', { name: /^Confirmer/ })).at(-1));
}

async function confirmRows() {
  await pressConfirm();
  await screen.findByText(/à ton planning/);
}

test('nothing is saved before Confirm', async () => {
  const { account } = await openReview([buildItemRow({ confidence: 0.4 })]);

  await pressButton('C’est bon');

  expect(await fetchItems(account)).toEqual([]);
});

test('Confirm saves a test with its review sessions', async () => {
  const { account } = await openReview([buildItemRow({ type: 'test' })]);

  await confirmRows();

  const [savedTest] = await fetchItems(account);
  expect(formatStarts(savedTest.sessions, getDeviceTimeZone())).toEqual([
    '2027-01-13 18:00',
    '2027-01-15 18:00',
    '2027-01-17 18:00',
  ]);
});

test('one tap turns an amber homework into a test', async () => {
  const { account } = await openReview([buildItemRow({ confidence: 0.4 })]);

  await pressRadio('Contrôle');

  await confirmRows();
  expect(await fetchItems(account)).toMatchObject([{ type: 'test' }]);
});

test('an unreadable line is fixed with one tap and the typing', async () => {
  await openReview([buildItemRow({ title: null, confidence: 0.1 })]);

  await pressButton(/Ligne illisible/);
  fireEvent.changeText(screen.getByLabelText('Titre'), 'Poésie');
  await pressButton('Valider');

  expect(await screen.findByRole('button', { name: 'Poésie, Maths · devoir' })).toBeOnTheScreen();
});

test('Undo brings a deleted row back', async () => {
  await openReview([buildItemRow({ title: 'Poésie' })]);
  await pressButton(/Poésie/);
  await pressButton('Supprimer');
  expect(screen.queryByText('Poésie')).toBeNull();

  await pressButton('Annuler');

  expect(screen.getByText('Poésie')).toBeOnTheScreen();
});

test('a row that was added by hand is saved', async () => {
  const { account } = await openReview([]);
  await pressButton('Ajouter à la main');
  fireEvent.changeText(screen.getByLabelText('Titre'), 'Poésie');
  await pressRadio('Français');
  await pressRadio('Demain');
  await pressButton('Valider');

  await confirmRows();

  expect(await fetchItems(account)).toMatchObject([
    { title: 'Poésie', subject: 'Français', due_date: '2027-01-12' },
  ]);
});

test('Confirm warns before it leaves an incomplete row out', async () => {
  await openReview([buildItemRow(), buildItemRow({ due_date: null })]);

  await pressConfirm();

  expect(screen.getByText(/Une ligne est incomplète/)).toBeOnTheScreen();
});

test('a row that is already in the planner is unticked and not saved again', async () => {
  const account = await createTestStudent();
  const savedRow = buildItemRow({ title: 'Poésie' });
  const items = [{ id: savedRow.id, ...savedRow.values }];
  await account.api.request('post', '/scan/confirm', {
    body: { id: randomUUID(), timetable_mode: 'merge', slots: [], items },
  });
  await openReview([buildItemRow({ title: 'Poésie' }), buildItemRow({ title: 'Dictée' })], account);
  expect(await screen.findByRole('checkbox', { name: /Poésie/ })).not.toBeChecked();

  await confirmRows();

  expect((await fetchItems(account)).map(({ title }) => title).sort()).toEqual([
    'Dictée',
    'Poésie',
  ]);
});

test.each([
  ['Le remplacer', ['Mathématiques']],
  ['Le compléter', ['Mathématiques', 'SVT']],
])('choosing "%s" leaves the timetable with %j', async (choice, expectedSubjects) => {
  const account = await createTestStudent();
  const savedSlot = {
    id: randomUUID(),
    subject: 'SVT',
    weekday: 2,
    start_time: '08:00',
    end_time: '09:00',
  };
  await account.api.request('post', '/slots', { body: savedSlot });
  await new AccountStorage(AsyncStorage, account.profile.id, 'cache').writeValue('slots', [
    { ...savedSlot, room: null, week_rotation: null },
  ]);
  await openReview([buildSlotRow()], account);
  await pressConfirm();

  await pressRadio(new RegExp(choice));

  await confirmRows();
  const { slots } = await account.api.request('get', '/slots');
  expect(slots.map(({ subject }) => subject)).toEqual(expectedSubjects);
});

test('a timetable with A and B weeks asks which one this is', async () => {
  const { account } = await openReview([buildSlotRow({ week_rotation: 'A' })]);
  await pressConfirm();

  await pressRadio('Semaine B');

  await confirmRows();
  await waitFor(async () =>
    expect(await account.api.request('get', '/me')).toMatchObject({ week_a_monday: '2027-01-04' }),
  );
});

test('a Confirm that failed offline keeps the rows for another try', async () => {
  const { account, app } = await openReview([buildItemRow()]);
  await app.setOnline(false);
  await pressConfirm();
  await screen.findByText(/Tu es hors ligne. Vérifie ta connexion/);
  await app.setOnline(true);

  await confirmRows();

  expect(await fetchItems(account)).toHaveLength(1);
});

test("the entry point's result notice shows above the rows", async () => {
  await openReview([buildItemRow()], undefined, { ResultNotice: () => <Text>Mode démo</Text> });

  expect(screen.getByText('Mode démo')).toBeOnTheScreen();
});
