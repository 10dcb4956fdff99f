import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createTestStudent } from '@/dev/seed/test-accounts';
import { addDays, DAYS_PER_WEEK } from '@/lib/dates/calendar-date';

import { addPhotos, denyNextCameraRequest, setPendingPhoto } from './support/photo-picker';
import { pressButton } from './support/press-button';
import { renderApp } from './support/render-app';

const TIMETABLE_PHOTO = 'dev/samples/timetable.jpg';
const HOMEWORK_PHOTO = 'dev/samples/homework.jpg';
const BLANK_PHOTO = 'assets/images/favicon.png';
const READING_TIMEOUT = { timeout: 90_000 };

async function openHomeworkStep() {
  const account = await createTestStudent();
  const app = await renderApp({ account, route: '/scan' });
  await pressButton('Passer cette étape');
  return { account, app };
}

test('after a scan with one subject edited and one row deleted, the week view shows exactly the remaining rows', async () => {
  const account = await createTestStudent();
  const app = await renderApp({ account });
  await pressButton('Scanner');
  await addPhotos([TIMETABLE_PHOTO]);
  await pressButton('Continuer');
  await addPhotos([HOMEWORK_PHOTO]);
  await pressButton('Lire mes 2 photos');
  fireEvent.press(
    await screen.findByRole('tab', { name: 'Devoirs et contrôles · 6' }, READING_TIMEOUT),
  );

  await pressButton(/Louis XIV/);
  fireEvent.press(await screen.findByRole('radio', { name: 'Anglais' }));
  await pressButton('Valider');
  await screen.findByRole('button', { name: /Louis XIV.*Anglais/ });
  await pressButton(/Lire le document/);
  await pressButton('Supprimer');
  await pressButton('Confirmer les 36 lignes');
  fireEvent.press(screen.getAllByRole('button', { name: 'Confirmer les 36 lignes' }).at(-1));
  await waitFor(() => expect(app.getPathname()).toBe('/'));

  // The page gives no year, so its dates depend on the server's clock.
  const { items } = await account.api.request('get', '/items');
  const { due_date } = items.find(({ title }) => title.includes('Louis XIV'));
  screen.unmount();
  await renderApp({ account, now: `${addDays(due_date, -DAYS_PER_WEEK)}T12:00Z` });
  await pressButton('Voir la semaine');
  await pressButton('Semaine suivante');

  expect(items).toHaveLength(5);
  expect(await screen.findByLabelText(/Louis XIV.*Anglais/)).toBeOnTheScreen();
  expect(screen.getAllByRole('checkbox')).toHaveLength(2);
  expect(screen.getAllByLabelText(/\d:\d\d – \d+:\d\d/)).toHaveLength(31);
});

test('a photo without rows says that nothing is readable', async () => {
  await openHomeworkStep();
  await addPhotos([BLANK_PHOTO]);

  await pressButton('Lire ma photo');

  expect(await screen.findByText('Rien de lisible', {}, READING_TIMEOUT)).toBeOnTheScreen();
});

test('a reading that failed offline works on Retry, with the same photo', async () => {
  const { app } = await openHomeworkStep();
  await addPhotos([BLANK_PHOTO]);
  await app.setOnline(false);
  await pressButton('Lire ma photo');
  await screen.findByText(/Tu es hors ligne. Vérifie ta connexion/);
  await app.setOnline(true);

  await pressButton('Réessayer');

  expect(await screen.findByText('Vérifie le résultat', {}, READING_TIMEOUT)).toBeOnTheScreen();
});

test('Cancel stops the reading and keeps the photo', async () => {
  const { app } = await openHomeworkStep();
  await addPhotos([HOMEWORK_PHOTO]);
  jest
    .spyOn(app.services.fileStore, 'createUploadForm')
    .mockReturnValue(new Promise(() => undefined));
  await pressButton('Lire ma photo');

  await pressButton('Annuler');

  expect(screen.queryByText('Buvard lit ta photo')).toBeNull();
  expect(screen.getByText('1 page sur 7')).toBeOnTheScreen();
});

test('a denied camera offers the photo library instead', async () => {
  denyNextCameraRequest();
  await openHomeworkStep();

  await pressButton('Prendre une photo');

  expect(await screen.findByText(/pas accès à l’appareil photo/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Choisir dans la galerie' })).toBeOnTheScreen();
});

test('the homework step keeps 7 pages, even from a gallery that returns more', async () => {
  await openHomeworkStep();
  const filePaths = Array.from({ length: 8 }, (_, index) => `page-${index}.jpg`);

  await addPhotos(filePaths, 7);

  expect(await screen.findByText('7 pages sur 7')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /galerie|Utiliser/i })).toBeNull();
});

test('photos are still there after a restart', async () => {
  const { account } = await openHomeworkStep();
  await addPhotos([HOMEWORK_PHOTO]);
  screen.unmount();

  await renderApp({ account, route: '/scan' });

  expect(await screen.findByText('1 page sur 7')).toBeOnTheScreen();
});

test('discarding a scan deletes its photos', async () => {
  const { app } = await openHomeworkStep();
  await addPhotos([HOMEWORK_PHOTO]);
  await pressButton('Abandonner ce scan');

  await pressButton('Abandonner');

  expect(app.services.fileStore.deleteFile).toHaveBeenCalledWith(HOMEWORK_PHOTO);
});

test('only Android recovers a photo that was taken while the app was killed', async () => {
  setPendingPhoto(TIMETABLE_PHOTO);

  await renderApp({ account: await createTestStudent(), route: '/scan' });

  await screen.findByText('Ton emploi du temps');
  await waitFor(() =>
    expect(screen.queryAllByText('Recadre ta photo')).toHaveLength(
      Platform.OS === 'android' ? 1 : 0,
    ),
  );
});
