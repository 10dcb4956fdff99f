import { createTestStudent } from '@/dev/seed/test-accounts';
import type { ScanRow } from '@/lib/scan/review-row';
import { buildItemScanRow, buildSlotScanRow } from '@/tests/support/scan-builders';

import type { AppDriver } from '../support/app-driver';
import { test } from '../support/fixtures';
import { addPhoto, HOMEWORK_PHOTO, swipeRow, TIMETABLE_PHOTO } from '../support/scan-steps';

const NOW = '2027-01-11T09:00+01:00';

// Fixed rows, so that the pictures show every kind of row whatever the extractor reads.
const ROWS = [
  buildItemScanRow({
    type: 'test',
    subject: 'SVT',
    title: 'DS n°3 (1h) sur la digestion',
    due_date: '2027-01-12',
    confidence: 0.5,
    bounding_box: { x: 0.14, y: 0.228, width: 0.23, height: 0.016 },
  }),
  buildItemScanRow({
    subject: 'Espagnol',
    title: 'Exercices 2 et 3 p. 48',
    due_date: '2027-01-15',
  }),
  buildItemScanRow({ subject: 'SVT', title: 'Schéma du volcan', due_date: '2027-01-15' }),
  buildItemScanRow({ type: 'test', title: 'Contrôle fractions' }),
  buildItemScanRow({ subject: 'Français', title: 'Rédaction à rendre' }),
  buildSlotScanRow({ room: '204' }),
  buildSlotScanRow({
    subject: 'EPS',
    time: '09:00',
    end_time: '11:00',
    room: 'Gymnase',
    week_rotation: 'A',
  }),
  buildSlotScanRow({
    subject: null,
    day: 'mardi',
    confidence: 0.2,
    bounding_box: { x: 0.14, y: 0.435, width: 0.22, height: 0.03 },
  }),
];

async function readHomeworkAs(app: AppDriver, rows: ScanRow[]) {
  await app.page.route('**/scan', async (route) => {
    const [mediaUrl] = route.request().postDataJSON().homework_urls;
    await route.fulfill({ json: { rows: rows.map((row) => ({ ...row, media_url: mediaUrl })) } });
  });
  await app.page.getByRole('tab', { name: 'Devoirs' }).click();
  await addPhoto(app, HOMEWORK_PHOTO);
  await app.page.getByRole('button', { name: 'Lire ma photo' }).click();
  await app.page.getByText('Vérifie le résultat').waitFor();
}

test('photo steps', async ({ app, page, capture }) => {
  await app.open({ account: await createTestStudent(), route: '/scan', now: NOW });
  await page.getByText('Photographie ta grille').waitFor();
  await capture('scan-timetable-empty');
  await app.pickFiles(page.getByRole('button', { name: /galerie/ }), [TIMETABLE_PHOTO]);
  await page.getByTestId('crop-handle-topLeft').hover();
  await page.mouse.down();
  await page.mouse.move(50, 290, { steps: 5 });
  await page.mouse.up();
  await capture('scan-crop');
  await page.getByRole('button', { name: 'Utiliser cette photo' }).click();
  await page.getByRole('button', { name: 'Continuer' }).waitFor();
  await capture('scan-timetable-photo');
  await page.getByRole('button', { name: 'Continuer' }).click();
  await capture('scan-homework-empty');
  await addPhoto(app, HOMEWORK_PHOTO);
  await app.setOnline(false);
  await capture('scan-homework-offline');
  await app.setOnline(true);
  await app.interceptApi('/media', 'loading');
  await page.getByRole('button', { name: 'Lire mes 2 photos' }).click();
  await capture('scan-reading');
  await page.getByRole('button', { name: 'Annuler' }).click();
  await app.interceptApi('/media', 'error');
  await page.getByRole('button', { name: 'Lire mes 2 photos' }).click();
  await page.getByRole('button', { name: 'Réessayer' }).waitFor();
  await capture('scan-upload-failure');
});

test('review', async ({ app, page, capture }) => {
  const account = await createTestStudent();
  await account.api.request('post', '/scan/confirm', {
    body: {
      id: crypto.randomUUID(),
      timetable_mode: 'merge',
      slots: [
        {
          id: crypto.randomUUID(),
          subject: 'SVT',
          weekday: 2,
          start_time: '08:00',
          end_time: '09:00',
        },
      ],
      items: [
        {
          id: crypto.randomUUID(),
          type: 'homework',
          subject: 'Français',
          title: 'Rédaction à rendre',
          due_date: '2027-01-18',
        },
      ],
    },
  });
  await app.open({ account, route: '/scan', now: NOW });
  await readHomeworkAs(app, ROWS);
  await capture('scan-review-items');
  await swipeRow(app, /^Schéma du volcan/);
  await capture('scan-review-swipe');
  await page.getByRole('button', { name: 'Supprimer' }).click();
  await capture('scan-review-undo');
  await page.getByRole('button', { name: /digestion/ }).click();
  await capture('scan-review-editor');
  await page.getByRole('button', { name: 'Fermer' }).click();
  await page.getByRole('tab', { name: /^Cours/ }).click();
  await capture('scan-review-classes');
  await page.getByRole('button', { name: /^Confirmer/ }).click();
  await capture('scan-confirmation');
});

test('nothing readable', async ({ app, page, capture }) => {
  await app.open({ account: await createTestStudent(), route: '/scan', now: NOW });
  await readHomeworkAs(app, []);
  await capture('scan-unreadable');
  await page.getByRole('button', { name: 'Abandonner ce scan' }).click();
  await capture('scan-discard');
});
