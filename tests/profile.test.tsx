import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createFakePushGateway } from '@/dev/push.fake';
import type { SeedAccount } from '@/dev/seed/create-account';
import { createTestParent, createTestStudent, createUniqueLogin } from '@/dev/seed/test-accounts';

import { pressButton } from './support/press-button';
import { waitForResetCode } from './support/printed-mail';
import { renderApp } from './support/render-app';

const NEW_PASSWORD = 'un tout nouveau secret';

async function openProfile(route = '/profile') {
  const account = await createTestStudent();
  return { account, app: await renderApp({ account, route }) };
}

async function typeText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

async function saveNickname(nickname: string) {
  await pressButton('Changer de pseudo');
  await typeText('Pseudo', nickname);
  await pressButton('Enregistrer');
}

async function submitDeletion(password: string) {
  await pressButton('Supprimer mon compte');
  await typeText('Mot de passe', password);
  await pressButton('Supprimer définitivement');
}

async function toggleRankingVisibility() {
  fireEvent.press(await screen.findByRole('switch', { name: 'Apparaître au classement' }));
}

function waitForProfile({ api }: SeedAccount, expectedFields: object) {
  return waitFor(async () => expect(await api.request('get', '/me')).toMatchObject(expectedFields));
}

describe('settings', () => {
  test('a change made offline reaches the server on reconnection', async () => {
    const { account, app } = await openProfile();
    await app.setOnline(false);
    await toggleRankingVisibility();
    await screen.findByText(/1 modification en attente/);

    await app.setOnline(true);

    await waitForProfile(account, { visible_in_ranking: false });
  });

  test('a refused nickname shows its reason until it is corrected', async () => {
    const { account } = await openProfile();
    await saveNickname('06 12 34 56 78');
    await screen.findByText(/sans insulte ni coordonnées/);

    await saveNickname('Comète');

    await waitForProfile(account, { display_name: 'Comète' });
    expect(screen.queryByText(/sans insulte ni coordonnées/)).toBeNull();
  });

  test('the default review hour is saved', async () => {
    const { account } = await openProfile('/settings/reminders');
    await pressButton(/^Heure des révisions/);

    fireEvent.changeText(screen.getByTestId('date-time-picker'), '19:30');

    await waitForProfile(account, { review_time: '19:30' });
  });

  test('denied notifications offer the phone’s settings', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    const pushGateway = createFakePushGateway({ isPermissionGranted: false });
    await renderApp({
      account: await createTestStudent(),
      route: '/settings/reminders',
      services: { pushGateway },
    });

    await pressButton('Ouvrir les réglages');

    expect(openSettings).toHaveBeenCalled();
  });

  test('a blocked author can be unblocked', async () => {
    const account = await createTestStudent();
    const author = await createTestStudent({ display_name: 'Pixel' });
    await account.api.request('put', '/me/blocks/{id}', { path: { id: author.profile.id } });
    await renderApp({ account, route: '/settings/blocked-authors' });

    await pressButton('Débloquer Pixel');

    expect(await screen.findByText('Personne n’est bloqué')).toBeOnTheScreen();
  });
});

describe('password', () => {
  test('a changed password signs in', async () => {
    const { account } = await openProfile();
    await pressButton('Changer le mot de passe');
    await typeText('Mot de passe actuel', account.password);
    await typeText('Nouveau mot de passe', NEW_PASSWORD);

    await pressButton('Enregistrer');

    await screen.findByText(/^Mot de passe changé/);
    const body = { login: account.profile.login, password: NEW_PASSWORD };
    expect(await account.api.request('post', '/auth/login', { body })).toHaveProperty('token');
  });

  test('a mailed code sets a new password and opens the account', async () => {
    const address = `${createUniqueLogin()}@example.org`;
    const { profile } = await createTestParent({ recovery_email: address });
    await renderApp({ route: '/reset-password?role=parent' });
    await typeText('Identifiant ou e-mail', profile.login);
    await pressButton('Recevoir un code');
    await typeText('Code à 8 chiffres', await waitForResetCode(address));
    await typeText('Nouveau mot de passe', NEW_PASSWORD);

    await pressButton('Changer le mot de passe');

    expect(await screen.findByText('Espace parent')).toBeOnTheScreen();
  });
});

describe('personal data', () => {
  test('the export is handed to the share sheet as JSON', async () => {
    const { account, app } = await openProfile();
    const shareJsonFile = jest.mocked(app.services.fileStore.shareJsonFile);

    await pressButton(/^Exporter mes données/);

    await waitFor(() => expect(shareJsonFile).toHaveBeenCalled());
    expect(JSON.parse(shareJsonFile.mock.lastCall[1]).profile.id).toBe(account.profile.id);
  });

  test('deletion signs out and leaves nothing of the account on the phone', async () => {
    const { account, app } = await openProfile();

    await submitDeletion(account.password);

    await screen.findByText('Ton compte est supprimé');
    expect(await app.services.tokenStore.readCredentials()).toBeNull();
    expect(app.services.fileStore.deleteAccountFiles).toHaveBeenCalledWith(account.profile.id);
    expect((await AsyncStorage.getAllKeys()).join()).not.toContain(account.profile.id);
  });

  test('a wrong password deletes nothing', async () => {
    const { account } = await openProfile();

    await submitDeletion('not the password');

    expect(await screen.findByText('Ce n’est pas le bon mot de passe.')).toBeOnTheScreen();
    await waitForProfile(account, { id: account.profile.id });
  });

  test('signing out offline warns about unsent edits first', async () => {
    const { app } = await openProfile();
    await app.setOnline(false);
    await toggleRankingVisibility();

    await pressButton('Se déconnecter');

    expect(await screen.findByText(/^1 modification n’est pas encore envoyée/)).toBeOnTheScreen();
    await pressButton('Me déconnecter');
    expect(await screen.findByRole('button', { name: 'Créer un compte' })).toBeOnTheScreen();
  });
});
