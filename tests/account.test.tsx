import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { DEFAULT_SUBJECTS_BY_GRADE } from '@/constants/subjects';
import { createTestStudent, createUniqueLogin } from '@/dev/seed/test-accounts';

import { pressRadio } from './support/planner-steps';
import { pressButton } from './support/press-button';
import { renderApp } from './support/render-app';

const PASSWORD = 'correct horse battery';

async function typeCredentials(login: string, password = PASSWORD) {
  fireEvent.changeText(await screen.findByLabelText('Identifiant ou e-mail'), login);
  fireEvent.changeText(screen.getByLabelText('Mot de passe'), password);
}

async function fillStudentSignUp(login: string) {
  await typeCredentials(login);
  await pressButton('Continuer');
  fireEvent.changeText(await screen.findByLabelText('Pseudo'), 'Comète');
  await pressRadio('4e, 13-14 ans');
  await pressButton('Continuer');
  await screen.findByText('Tes matières');
}

async function fetchProfile(app: Awaited<ReturnType<typeof renderApp>>) {
  await waitFor(async () => expect(await app.services.tokenStore.readCredentials()).not.toBeNull());
  const { token } = await app.services.tokenStore.readCredentials();
  return (
    await app.services.httpClient.get('/me', { headers: { Authorization: `Bearer ${token}` } })
  ).data;
}

describe('sign-up', () => {
  test('a new student lands on an empty planner that offers Scan', async () => {
    await renderApp();
    await pressButton('Créer un compte');
    await fillStudentSignUp(createUniqueLogin());

    await pressButton('Créer mon compte');

    expect(await screen.findByText('Ajoute ton emploi du temps')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Scanner' })).toBeOnTheScreen();
  });

  test("the profile gets the grade's subjects, as the student adjusted them", async () => {
    const app = await renderApp({ route: '/sign-up' });
    await fillStudentSignUp(createUniqueLogin());
    fireEvent.press(screen.getByRole('checkbox', { name: 'Espagnol' }));
    fireEvent.changeText(screen.getByLabelText('Autre matière'), 'Théâtre');
    await pressButton('Ajouter cette matière');

    await pressButton('Créer mon compte');

    const keptSubjects = DEFAULT_SUBJECTS_BY_GRADE['4e'].filter(
      (subject) => subject !== 'Espagnol',
    );
    expect(await fetchProfile(app)).toMatchObject({
      grade: '4e',
      subjects: [...keptSubjects, 'Théâtre'],
    });
  });

  test('a parent signs up in one step, with no grade', async () => {
    const app = await renderApp();
    await pressRadio('Je suis parent');
    await pressButton('Créer un compte');
    await screen.findByText('Créez votre compte');
    await typeCredentials(createUniqueLogin());
    fireEvent.changeText(screen.getByLabelText('Pseudo'), 'Maman');

    await pressButton('Créer mon compte');

    expect(await fetchProfile(app)).toMatchObject({ role: 'parent', grade: null });
  });

  test('a taken login returns to its field with the password kept', async () => {
    const { profile } = await createTestStudent();
    await renderApp({ route: '/sign-up' });
    await fillStudentSignUp(profile.login);

    await pressButton('Créer mon compte');

    expect(await screen.findByText(/Cet identifiant est déjà pris/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Mot de passe')).toHaveDisplayValue(PASSWORD);
  });

  test('a short password is refused on the first step', async () => {
    await renderApp({ route: '/sign-up' });
    await typeCredentials(createUniqueLogin(), 'short');

    await pressButton('Continuer');

    expect(await screen.findByText('Il faut au moins 8 caractères.')).toBeOnTheScreen();
  });
});

describe('sign-in', () => {
  test('the right password opens the account', async () => {
    const { profile, password } = await createTestStudent();
    await renderApp({ route: '/sign-in' });
    await typeCredentials(profile.login, password);

    await pressButton('Se connecter');

    expect(await screen.findByText(`Salut, ${profile.display_name}`)).toBeOnTheScreen();
  });

  test('a wrong password is explained', async () => {
    const { profile } = await createTestStudent();
    await renderApp({ route: '/sign-in' });
    await typeCredentials(profile.login, 'another password');

    await pressButton('Se connecter');

    expect(await screen.findByText('Identifiant ou mot de passe incorrect.')).toBeOnTheScreen();
  });

  test('without a network, the student is told that they are offline', async () => {
    const app = await renderApp({ route: '/sign-in' });
    await app.setOnline(false);
    await typeCredentials(createUniqueLogin());

    await pressButton('Se connecter');

    expect(await screen.findByText(/Tu es hors ligne/)).toBeOnTheScreen();
  });
});
