import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createTestStudent } from '@/dev/seed/test-accounts';

import { fetchItems, MONDAY_MORNING } from './support/planner-seeds';
import { pressRadio } from './support/planner-steps';
import { pressButton } from './support/press-button';
import { renderApp } from './support/render-app';

/** The form accepts it, and the server refuses its NUL character. */
const REFUSED_TITLE = 'Exercice\u00004';

async function openRefusedHomework() {
  const account = await createTestStudent();
  await renderApp({ account, now: MONDAY_MORNING });
  await pressButton('Ajouter à la main');
  await pressButton(/^Un devoir/);
  fireEvent.changeText(await screen.findByLabelText('Titre'), REFUSED_TITLE);
  await pressRadio('Maths');
  await pressButton('Ajouter le devoir');
  await pressButton('1 modification à corriger');
  return account;
}

test('a refused homework is saved once it is corrected', async () => {
  const account = await openRefusedHomework();

  await pressButton('Corriger');
  await pressButton('Modifier');
  fireEvent.changeText(await screen.findByLabelText('Titre'), 'Exercice 4');
  await pressButton('Enregistrer');

  await waitFor(async () =>
    expect(await fetchItems(account)).toMatchObject([{ title: 'Exercice 4' }]),
  );
  expect(screen.queryByText('1 modification à corriger')).toBeNull();
});

test('a refused homework that is given up leaves the planner', async () => {
  await openRefusedHomework();

  await pressButton('Supprimer');

  expect(await screen.findByRole('button', { name: 'Ajouter à la main' })).toBeOnTheScreen();
});
