import { act, screen, waitFor } from '@testing-library/react-native';

import { createFakePushGateway } from '@/dev/push.fake';
import type { SeedAccount } from '@/dev/seed/create-account';
import { createTestStudent } from '@/dev/seed/test-accounts';
import { addDays, fromLocalDate } from '@/lib/dates/calendar-date';

import { formatStarts } from './support/planner-builders';
import { fetchItems, saveTest } from './support/planner-seeds';
import { pickValue } from './support/planner-steps';
import { pressButton } from './support/press-button';
import { renderApp } from './support/render-app';

const SESSION_START = '2038-01-13T18:00+01:00';

let account: SeedAccount;

beforeEach(async () => {
  account = await createTestStudent();
});

async function saveSessionRoute(): Promise<string> {
  const { sessions } = await saveTest(account);
  return `/sessions/${sessions[0]?.id}`;
}

describe('the timer', () => {
  test('keeps running while the app is closed', async () => {
    const route = await saveSessionRoute();
    await renderApp({ account, route, now: SESSION_START });
    await pressButton('Commencer');
    await screen.findByText('restantes');
    screen.unmount();

    await renderApp({ account, route, now: '2038-01-13T18:45+01:00' });

    expect(await screen.findByText('0:00')).toBeOnTheScreen();
  });

  test('stays paused while the app is closed', async () => {
    const route = await saveSessionRoute();
    await renderApp({ account, route, now: SESSION_START });
    await pressButton('Commencer');
    await pressButton('Pause');
    screen.unmount();

    await renderApp({ account, route, now: '2038-01-13T18:45+01:00' });

    expect(await screen.findByText('en pause')).toBeOnTheScreen();
  });
});

describe('moving a session', () => {
  beforeEach(async () => {
    await renderApp({ account, route: await saveSessionRoute(), now: '2038-01-13T16:00+01:00' });
    await pressButton('Déplacer la révision');
  });

  test('saves its new day and time', async () => {
    await pickValue(/^Jour/, '2038-01-14');
    await pickValue(/^Heure/, '19:15');
    await pressButton('Déplacer');

    await waitFor(async () => {
      const [item] = await fetchItems(account);
      expect(formatStarts(item?.sessions)[0]).toBe('2038-01-14 19:15');
    });
  });

  test('refuses a time that has passed', async () => {
    await pickValue(/^Heure/, '15:00');
    await pressButton('Déplacer');

    expect(await screen.findByText('Cette heure est déjà passée.')).toBeOnTheScreen();
  });
});

test('"Réviser maintenant" on a past test starts a session that earns 10 points', async () => {
  const dueDate = addDays(fromLocalDate(new Date()), -2);
  const { id } = await saveTest(account, { due_date: dueDate }, []);
  await renderApp({ account, route: `/items/${id}` });

  await pressButton('Réviser maintenant');
  await pressButton('J’ai terminé');

  expect(await screen.findByText('+10 points')).toBeOnTheScreen();
});

test('a session opened before its day warns that it earns nothing yet', async () => {
  await renderApp({ account, route: await saveSessionRoute(), now: '2038-01-12T18:00+01:00' });

  expect(await screen.findByText(/ne rapporte pas de points/)).toBeOnTheScreen();
});

test('tapping a reminder opens its session', async () => {
  const { sessions } = await saveTest(account);
  const pushGateway = createFakePushGateway();
  await renderApp({ account, now: SESSION_START, services: { pushGateway } });
  await screen.findByText('À faire');

  act(() => pushGateway.tapReminder(sessions[1]!.id));

  expect(await screen.findByText('Révision 2 sur 3')).toBeOnTheScreen();
});
