import type { AppDriver } from './app-driver';

export const TIMETABLE_PHOTO = 'dev/samples/timetable.jpg';
export const HOMEWORK_PHOTO = 'dev/samples/homework.jpg';

/** Picks a photo from the library and accepts its crop. */
export async function addPhoto(app: AppDriver, filePath: string) {
  await app.pickFiles(app.page.getByRole('button', { name: /galerie/i }), [filePath]);
  const confirmButton = app.page.getByRole('button', { name: 'Utiliser cette photo' });
  await confirmButton.click();
  await confirmButton.waitFor({ state: 'hidden' });
}

/** Drags the row named `name` to the left, which reveals its actions. */
export async function swipeRow({ page }: AppDriver, name: RegExp) {
  const row = page.getByRole('button', { name });
  await row.hover();
  const { x, y, width, height } = await row.boundingBox();
  await page.mouse.move(x + width - 20, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + 60, y + height / 2, { steps: 10 });
  await page.mouse.up();
}
