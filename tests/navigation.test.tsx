import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createTestStudent } from '@/dev/seed/test-accounts';
import { createStudentWithChapter } from '@/dev/seed/test-chapters';

import {
  fetchItems,
  MONDAY,
  MONDAY_MORNING,
  saveHomework,
  saveTest,
} from './support/planner-seeds';
import { pressButton } from './support/press-button';
import { renderApp } from './support/render-app';

async function pressButtonTwice(name: string | RegExp) {
  const button = await screen.findByRole('button', { name });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

/** Returns whether each native screen around `element` allows iOS's swipe back, innermost first. */
function listSwipeBackSettings(element) {
  const settings = [];
  for (let ancestor = element; ancestor; ancestor = ancestor.parent) {
    if (ancestor.type === 'RNSScreen') settings.push(ancestor.props.gestureEnabled);
  }
  return settings;
}

test('a double tap opens a screen once', async () => {
  const account = await createTestStudent();
  await saveHomework(account);
  const app = await renderApp({ account, now: MONDAY_MORNING });

  await pressButtonTwice(/^Exercice 4/);
  await pressButton('Retour');

  await waitFor(() => expect(app.getPathname()).toBe('/'));
});

test('one Undo brings back an item that a double tap deleted', async () => {
  const account = await createTestStudent();
  const { id } = await saveHomework(account);
  await renderApp({ account, route: `/items/${id}`, now: MONDAY_MORNING });

  await pressButtonTwice('Supprimer');
  await pressButton('Annuler');

  expect(await screen.findByRole('button', { name: /^Exercice 4/ })).toBeOnTheScreen();
});

test('a double tap on "Réviser maintenant" adds one session', async () => {
  const account = await createTestStudent();
  const { id } = await saveTest(account, { due_date: MONDAY }, []);
  await renderApp({ account, route: `/items/${id}`, now: MONDAY_MORNING });

  await pressButtonTwice('Réviser maintenant');
  await pressButton('J’ai terminé');

  await waitFor(async () =>
    expect((await fetchItems(account))[0].sessions).toMatchObject([{ status: 'done' }]),
  );
});

test('a chapter that is saved after its form was closed replaces no screen', async () => {
  const app = await renderApp({ account: await createTestStudent(), route: '/workshops' });
  await pressButton('Créer un chapitre');
  fireEvent.changeText(await screen.findByLabelText('Titre'), 'Séismes');
  fireEvent.press(screen.getByRole('radio', { name: 'SVT' }));

  fireEvent.press(screen.getByRole('button', { name: /sans cours/ }));
  fireEvent.press(screen.getByRole('button', { name: 'Fermer' }));

  expect(await screen.findByRole('button', { name: /^Séismes/ })).toBeOnTheScreen();
  expect(app.getPathname()).toBe('/workshops');
});

test('a test without a chapter asks for one, then sets up its predictive test', async () => {
  const { account, chapter, route } = await createStudentWithChapter();
  const { id } = await saveTest(account);
  const app = await renderApp({ account, route: `/items/${id}`, now: MONDAY_MORNING });

  await pressButton(/^Créer un contrôle blanc/);
  await pressButton(new RegExp(`^${chapter.title}`));

  await waitFor(() => expect(app.getPathname()).toBe(`${route}/predictive-tests/new`));
});

test('a swipe on a card leaves neither the drill nor its chapter', async () => {
  const { account, route } = await createStudentWithChapter();
  await renderApp({ account, route: `${route}/flashcards?scope=all` });

  const flipButton = await screen.findByRole('button', { name: 'Retourner la carte' });

  await waitFor(() =>
    expect(listSwipeBackSettings(flipButton).slice(0, 2)).toEqual([false, false]),
  );
});
