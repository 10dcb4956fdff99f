import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import type { SeedAccount } from '@/dev/seed/create-account';
import { EARTHQUAKES_LESSON, FRACTIONS_LESSON } from '@/dev/seed/lessons';
import { createTestStudent } from '@/dev/seed/test-accounts';
import { createStudentWithChapter } from '@/dev/seed/test-chapters';

import { pressButton } from './support/press-button';
import { renderApp } from './support/render-app';

async function typeLesson(text: string) {
  fireEvent.press(await screen.findByRole('radio', { name: 'Texte' }));
  fireEvent.changeText(screen.getByLabelText('Texte du cours'), text);
}

async function fillNewChapter(text: string) {
  const account = await createTestStudent();
  const app = await renderApp({ account, route: '/workshops' });
  await pressButton('Créer un chapitre');
  fireEvent.changeText(await screen.findByLabelText('Titre'), 'Séismes');
  fireEvent.press(screen.getByRole('radio', { name: 'SVT' }));
  await typeLesson(text);
  return { account, app };
}

async function fetchChapters({ api }: SeedAccount) {
  return (await api.request('get', '/chapters')).chapters;
}

describe('new chapter', () => {
  test('a typed lesson becomes workshops without any further tap', async () => {
    await fillNewChapter(EARTHQUAKES_LESSON.pages[0]);
    await pressButton('Créer mes ateliers');
    expect(await screen.findByRole('button', { name: 'Quiz, 10 questions' })).toBeOnTheScreen();
  });

  test('a thin lesson says so and offers to write cards by hand', async () => {
    await fillNewChapter('Apprendre la leçon.');
    await pressButton('Créer mes ateliers');
    await screen.findByText('Pas assez de cours');
    await pressButton('Écrire mes cartes');
    expect(await screen.findByText('Pas encore de cartes')).toBeOnTheScreen();
  });

  test('offline, nothing is created and the form waits on the phone', async () => {
    const { account, app } = await fillNewChapter('Mon cours');
    await app.setOnline(false);
    await pressButton('Créer mes ateliers');
    await screen.findByText(/Vérifie ta connexion/);
    await pressButton('Fermer');
    await pressButton('Nouveau chapitre');
    expect(await screen.findByLabelText('Texte du cours')).toHaveDisplayValue('Mon cours');
    expect(await fetchChapters(account)).toEqual([]);
  });
});

describe('chapter', () => {
  test('added pages bring their cards', async () => {
    const { account, route } = await createStudentWithChapter({ ...EARTHQUAKES_LESSON, pages: [] });
    await renderApp({ account, route });
    await pressButton('Ajouter des pages');
    await typeLesson(EARTHQUAKES_LESSON.pages[0]);
    await pressButton('Ajouter au cours');
    expect(await screen.findByRole('button', { name: 'Quiz, 10 questions' })).toBeOnTheScreen();
  });

  test('a corrected page shows its new text', async () => {
    const { account, route } = await createStudentWithChapter();
    await renderApp({ account, route: `${route}/lesson` });
    await pressButton('Modifier le texte de la page 1');
    fireEvent.changeText(await screen.findByLabelText('Texte du cours'), 'Texte corrigé');
    await pressButton('Enregistrer');
    expect(await screen.findByText('Texte corrigé')).toBeOnTheScreen();
  });

  test('an archived chapter leaves the list and its cards are no longer due', async () => {
    const { account } = await createStudentWithChapter();
    await renderApp({ account, route: '/workshops' });
    await pressButton(/^Séismes et volcans/);
    await pressButton('Plus d’options');
    await pressButton(/^Archiver/);
    await screen.findByText('Chapitre archivé');
    await pressButton('Retour');
    await screen.findByText('1 chapitre archivé');
    expect(screen.queryByRole('button', { name: 'Réviser' })).toBeNull();
  });

  test('deleting asks first', async () => {
    const { account } = await createStudentWithChapter();
    await renderApp({ account, route: '/workshops' });
    await pressButton(/^Séismes et volcans/);
    await pressButton('Plus d’options');
    await pressButton('Supprimer le chapitre');
    await screen.findByText(/^Supprimer ce chapitre/);
    await pressButton('Supprimer');
    await waitFor(async () => expect(await fetchChapters(account)).toEqual([]));
  });
});

describe('a test’s chapter', () => {
  async function openSession(account: SeedAccount) {
    const session = { id: randomUUID(), scheduled_at: '2038-01-13T17:00:00Z', duration_min: 30 };
    const { id } = await account.api.request('post', '/items', {
      body: {
        id: randomUUID(),
        type: 'test',
        subject: 'Mathématiques',
        title: 'Contrôle fractions',
        due_date: '2038-01-18',
        planned_sessions: [session],
      },
    });
    const app = await renderApp({
      account,
      route: `/sessions/${session.id}`,
      now: session.scheduled_at,
    });
    const fetchChapterId = async () =>
      (await account.api.request('get', '/items/{id}', { path: { id } })).chapter_id;
    return { app, fetchChapterId };
  }

  test('once the suggested chapter is linked, the session lists its lesson, cards and quiz', async () => {
    const { account, chapter } = await createStudentWithChapter(FRACTIONS_LESSON);
    const { fetchChapterId } = await openSession(account);
    await pressButton('Lier');
    for (const title of ['Relire le cours', 'Cartes mémoire', 'Quiz'])
      await screen.findByText(title);
    await waitFor(async () => expect(await fetchChapterId()).toBe(chapter.id));
  });

  test('a chapter created from a session is linked to its test', async () => {
    const account = await createTestStudent();
    const { fetchChapterId } = await openSession(account);
    await pressButton(/^Créer un chapitre/);
    fireEvent.changeText(await screen.findByLabelText('Titre'), 'Les fractions');
    await pressButton('Créer sans cours');
    await screen.findByText('À toi de le remplir');
    const [chapter] = await fetchChapters(account);
    await waitFor(async () => expect(await fetchChapterId()).toBe(chapter.id));
  });
});
