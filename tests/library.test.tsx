import { fireEvent, screen } from '@testing-library/react-native';

import { PENDING_SHEET, PYTHAGORAS_SHEET } from '@/dev/seed/demo-sheets';
import { createComment, publishSheet, reportComment, submitSheet } from '@/dev/seed/library';
import {
  createTestModerator,
  createTestStudent,
  createUniqueLogin,
} from '@/dev/seed/test-accounts';

import { pressButton } from './support/press-button';
import { renderApp } from './support/render-app';

async function createPublishedSheet() {
  const author = await createTestStudent();
  return { author, id: await publishSheet(author, await createTestModerator(), PYTHAGORAS_SHEET) };
}

test('a submitted sheet waits for moderation', async () => {
  await renderApp({ account: await createTestStudent(), route: '/sheets/edit' });

  fireEvent.changeText(await screen.findByLabelText('Titre'), 'Le carré');
  fireEvent.press(screen.getByRole('radio', { name: 'Maths' }));
  fireEvent.changeText(screen.getByLabelText('Paragraphe'), 'Il a quatre angles droits.');
  await pressButton('Aperçu');
  await pressButton('Publier');
  await pressButton('J’accepte et je publie');

  expect(await screen.findByText('En relecture')).toBeOnTheScreen();
});

test('approving a sheet earns its author 20 points', async () => {
  const author = await createTestStudent();
  const title = createUniqueLogin();
  await submitSheet(author, { ...PENDING_SHEET, title });
  await renderApp({ account: await createTestModerator() });

  fireEvent.press(await screen.findByText(title));
  await pressButton('Approuver');

  await screen.findByText('Fiche publiée.');
  expect((await author.api.request('get', '/me')).points).toBe(20);
});

test('a rejection is not sent without a reason', async () => {
  const id = await submitSheet(await createTestStudent(), PENDING_SHEET);
  await renderApp({ account: await createTestModerator(), route: `/moderation/sheets/${id}` });

  await pressButton('Refuser');
  await pressButton('Envoyer le motif');

  expect(await screen.findByText('Choisissez ou écrivez un motif.')).toBeOnTheScreen();
});

test('the third report hides a comment', async () => {
  const { author, id } = await createPublishedSheet();
  const comment = await createComment(await createTestStudent(), id, 'Hors sujet');
  await reportComment(author, comment.id);
  await reportComment(await createTestStudent(), comment.id);
  await renderApp({ account: await createTestStudent(), route: `/sheets/${id}` });

  await pressButton(/Options du commentaire/);
  await pressButton('Signaler');
  fireEvent.press(await screen.findByRole('radio', { name: 'Publicité ou hors sujet' }));
  await pressButton('Envoyer le signalement');

  expect(await screen.findByText(/Aucun commentaire/)).toBeOnTheScreen();
});

test('a comment with a phone number is refused with the reason, and stays in its field', async () => {
  const { id } = await createPublishedSheet();
  await renderApp({ account: await createTestStudent(), route: `/sheets/${id}` });

  fireEvent.changeText(await screen.findByLabelText('Écris un commentaire'), '06 12 34 56 78');
  await pressButton('Envoyer le commentaire');

  expect(await screen.findByText(/ni numéro, ni adresse e-mail, ni lien/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('06 12 34 56 78')).toBeOnTheScreen();
});

test('saving a published sheet asks before it is withdrawn', async () => {
  const { author, id } = await createPublishedSheet();
  await renderApp({ account: author, route: `/sheets/edit?id=${id}` });

  await pressButton('Aperçu');
  await pressButton('Publier');

  expect(await screen.findByText(/Retirer ta fiche en attendant/)).toBeOnTheScreen();
  expect((await author.api.request('get', '/sheets/{id}', { path: { id } })).summary.status).toBe(
    'published',
  );
});

test('studying a sheet opens a new chapter of the same title', async () => {
  const { id } = await createPublishedSheet();
  const student = await createTestStudent();
  const app = await renderApp({ account: student, route: `/sheets/${id}` });

  await pressButton('Réviser cette fiche');

  await screen.findByText('Cartes mémoire');
  const { chapters } = await student.api.request('get', '/chapters');
  expect(chapters).toMatchObject([{ title: PYTHAGORAS_SHEET.title }]);
  expect(app.getPathname()).toBe(`/chapters/${chapters[0].id}`);
});

test('the library says that the phone is offline', async () => {
  const app = await renderApp({ account: await createTestStudent() });
  await app.setOnline(false);

  fireEvent.press(await screen.findByRole('tab', { name: 'Bibliothèque' }));

  expect(await screen.findByText(/Tu es hors ligne\. Vérifie/)).toBeOnTheScreen();
});
