import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakePushGateway } from '@/dev/push.fake';
import type { SeedAccount } from '@/dev/seed/create-account';
import { createTestStudent } from '@/dev/seed/test-accounts';

import {
  fetchItems,
  MONDAY_MORNING,
  saveHomework,
  saveSlot,
  saveTest,
} from './support/planner-seeds';
import { addFirstTest, listButtonLabels, pressRadio } from './support/planner-steps';
import { pressButton } from './support/press-button';
import { renderApp } from './support/render-app';

let account: SeedAccount;

beforeEach(async () => {
  account = await createTestStudent();
});

function openApp(options: Parameters<typeof renderApp>[0] = {}) {
  return renderApp({ account, now: MONDAY_MORNING, ...options });
}

function waitForSavedItems(expected: object[]) {
  return waitFor(async () => expect(await fetchItems(account)).toMatchObject(expected));
}

/** Ten weeks back is past the 60 days that the phone keeps. */
function showWeekOfSecondNovember() {
  for (let weekCount = 0; weekCount < 10; weekCount += 1) {
    fireEvent.press(screen.getByLabelText('Semaine précédente'));
  }
}

describe('adding by hand', () => {
  test('four taps add homework that is due at the next class of its subject', async () => {
    await saveSlot(account, { subject: 'Anglais', weekday: 4 });
    await openApp();

    await pressButton('Ajouter');
    await pressButton(/^Un devoir/);
    fireEvent.changeText(await screen.findByLabelText('Titre'), 'Vocabulaire');
    await pressRadio('Anglais');
    await pressButton('Ajouter le devoir');

    await waitForSavedItems([{ title: 'Vocabulaire', subject: 'Anglais', due_date: '2038-01-14' }]);
  });

  test('a date that the student chose is not replaced by the next class', async () => {
    await saveSlot(account, { subject: 'Anglais', weekday: 4 });
    await openApp();
    await pressButton('Noter un devoir');

    await pressRadio('Ven. 15');
    await pressRadio('Anglais');

    expect(screen.getByText('Vendredi 15 janvier')).toBeOnTheScreen();
  });

  test('a form without a title or a subject says what is missing', async () => {
    await saveSlot(account);
    await openApp();
    await pressButton('Noter un devoir');

    await pressButton('Ajouter le devoir');

    expect(await screen.findByText('Écris un titre.')).toBeOnTheScreen();
    expect(screen.getByText('Choisis une matière.')).toBeOnTheScreen();
  });

  test('a test added offline gets its reminders at once, and is sent on reconnection', async () => {
    const app = await openApp();
    await screen.findByText('Ajoute ton emploi du temps');
    await app.setOnline(false);

    await addFirstTest('2038-01-18');

    expect(await app.services.pushGateway.listPending()).toHaveLength(3);
    await app.setOnline(true);
    await waitForSavedItems([{ title: 'Les fractions' }]);
  });

  test('sessions show when notifications are denied', async () => {
    await openApp({
      services: { pushGateway: createFakePushGateway({ isPermissionGranted: false }) },
    });

    await addFirstTest('2038-01-12');

    expect(await screen.findByRole('button', { name: 'Commencer' })).toBeOnTheScreen();
  });
});

describe('the day', () => {
  test('ticking a card saves the homework as done', async () => {
    await saveHomework(account);
    await openApp();

    fireEvent.press(await screen.findByRole('checkbox', { name: /Exercice 4/ }));

    await waitForSavedItems([{ done: true }]);
  });

  test('overdue homework that was ticked by mistake comes back with Undo', async () => {
    await saveHomework(account, { due_date: '2038-01-04' });
    await openApp();
    fireEvent.press(await screen.findByRole('checkbox', { name: /Exercice 4/ }));
    await waitFor(() => expect(screen.queryByText('En retard')).toBeNull());

    await pressButton('Annuler');

    expect(await screen.findByText('En retard')).toBeOnTheScreen();
  });

  test('"Aujourd’hui" returns from another week', async () => {
    await saveHomework(account);
    await openApp();
    await pressButton('Semaine suivante');
    await screen.findByText('Lundi 18 janvier');

    await pressButton('Aujourd’hui');

    expect(screen.getByText('Lundi 11 janvier')).toBeOnTheScreen();
  });

  test('answering that this week is B hides the classes of week A', async () => {
    await saveSlot(account, { subject: 'SVT', week_rotation: 'A' });
    await saveSlot(account, { subject: 'EPS', week_rotation: 'B' });
    await openApp();

    await pressRadio(/Semaine\sB/);

    await waitFor(() =>
      expect(listButtonLabels(/8:00 – 9:00/)).toEqual([expect.stringMatching(/^EPS/)]),
    );
  });
});

describe('a week that is too old to be on the phone', () => {
  beforeEach(async () => {
    await saveSlot(account);
    await saveHomework(account, { due_date: '2037-11-02' });
  });

  test('loads online, and its homework can be ticked', async () => {
    await openApp();
    await screen.findByText('À faire');

    showWeekOfSecondNovember();
    fireEvent.press(await screen.findByRole('checkbox', { name: /Exercice 4/ }));

    await waitForSavedItems([{ done: true }]);
  });

  test('is not shown as empty while offline', async () => {
    const app = await openApp();
    await screen.findByText('À faire');
    await app.setOnline(false);

    showWeekOfSecondNovember();

    expect(await screen.findByText('Pas de connexion')).toBeOnTheScreen();
    expect(screen.queryByText('Rien à rendre')).toBeNull();
  });
});

describe('the detail of an item', () => {
  test('marking a test done removes its planned sessions', async () => {
    await openApp({ route: `/items/${(await saveTest(account)).id}` });

    await pressButton('Marquer comme fait');

    await waitForSavedItems([{ done: true, sessions: [] }]);
  });

  test('homework is postponed to the following class of its subject', async () => {
    await saveSlot(account, { weekday: 2 });
    await openApp({ route: `/items/${(await saveHomework(account)).id}` });

    await pressButton(/^Reporter au cours suivant/);

    await waitForSavedItems([{ due_date: '2038-01-19' }]);
  });

  test('a deleted item leaves the planner, and Undo brings it back', async () => {
    await saveHomework(account);
    await openApp();
    await pressButton(/^Exercice 4/);
    await pressButton('Supprimer');
    await screen.findByText('Ajoute ton emploi du temps');

    await pressButton('Annuler');

    expect(await screen.findByText('Exercice 4')).toBeOnTheScreen();
  });

  test('a link to an item that no longer exists says so', async () => {
    const { id } = await saveHomework(account);
    await account.api.request('delete', '/items/{id}', { path: { id } });

    await openApp({ route: `/items/${id}` });

    expect(await screen.findByText('Ce travail n’existe plus')).toBeOnTheScreen();
  });
});
