import type { PredictiveTest } from '@/lib/predictive-test/predictive-test';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';

import { ROOT_DIRECTORY } from '@/dev/launcher/environment';

import type { SeedAccount } from './create-account';

export const PAST_TEST_PHOTOS = ['dev/samples/past-test-1.jpg', 'dev/samples/past-test-2.jpg'];

const POLL_INTERVAL_MS = 100;

/** Returns a new predictive test once it is ready or failed. `photoPath` starts at the project's root. */
export async function generatePredictiveTest(
  { api }: SeedAccount,
  chapterId: string,
  photoPath: string,
): Promise<PredictiveTest> {
  const form = new FormData();
  form.append(
    'file',
    new Blob([await readFile(path.join(ROOT_DIRECTORY, photoPath))]),
    'photo.jpg',
  );
  const { url } = await api.request('post', '/media', { body: form });
  const id = randomUUID();
  let test = await api.request('post', '/predictive-tests', {
    body: { id, chapter_id: chapterId, past_test_urls: [url] },
  });
  while (test.status === 'generating') {
    await setTimeout(POLL_INTERVAL_MS);
    test = await api.request('get', '/predictive-tests/{id}', { path: { id } });
  }
  return test;
}
