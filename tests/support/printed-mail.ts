import { readFile } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';

import { TEST_SERVER_LOG } from '@/dev/launcher/test-server';

const POLL_INTERVAL_MS = 100;
const MAIL_TIMEOUT_MS = 30_000;

/** Waits until the test server has printed a mail to `address`, and returns its text. */
export async function waitForMail(address: string): Promise<string> {
  const deadline = performance.now() + MAIL_TIMEOUT_MS;
  while (performance.now() < deadline) {
    const log = await readFile(TEST_SERVER_LOG, 'utf8');
    const mail = log.split(`--- Mail to ${address}:`)[1]?.split('--- End of mail')[0];
    if (mail) return mail;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`no mail to ${address} after ${MAIL_TIMEOUT_MS} ms`);
}

export async function waitForResetCode(address: string): Promise<string> {
  return /l’application\s:\s([\d ]+)/.exec(await waitForMail(address))[1];
}
