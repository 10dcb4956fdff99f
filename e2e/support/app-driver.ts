import type { Locator, Page } from '@playwright/test';
import path from 'node:path';

import { CREDENTIALS_KEY } from '@/dev/browser/token-store';
import { ROOT_DIRECTORY } from '@/dev/launcher/environment';
import { getTestServer } from '@/dev/launcher/test-server';
import type { SeedAccount } from '@/dev/seed/create-account';

type OpenOptions = {
  /** The signed-in account. Without one, the app opens on Welcome. */
  account?: SeedAccount;
  route?: string;
  /** The phone's time, in ISO form. The clock keeps running from it. */
  now?: string;
};

/** Drives the browser preview as a phone. */
export class AppDriver {
  constructor(readonly page: Page) {}

  /** Opens the app with an empty cache, in place of any account that was signed in. */
  async open({ account, route = '/', now }: OpenOptions = {}) {
    const previewUrl = process.env.BUVARD_PREVIEW_URL;
    if (now) await this.page.clock.setSystemTime(now);
    await this.page.addInitScript(`BUVARD_API_URL = ${JSON.stringify(getTestServer().apiUrl)}`);
    await this.page.goto(`${previewUrl}/blank`);
    const entries = account
      ? {
          [CREDENTIALS_KEY]: { accountId: account.profile.id, token: account.token },
          [`${account.profile.id}/cache/profile`]: await account.api.request('get', '/me'),
        }
      : {};
    await this.page.evaluate((values) => {
      localStorage.clear();
      Object.entries(values).forEach(([key, value]) =>
        localStorage.setItem(key, JSON.stringify(value)),
      );
    }, entries);
    await this.page.goto(previewUrl + route);
  }

  /** Switches airplane mode. */
  async setOnline(isOnline: boolean) {
    await this.page.context().setOffline(!isOnline);
  }

  /** Makes the API paths that start with `pathPrefix` hang, fail or be unreachable. */
  async interceptApi(pathPrefix: string, outcome: 'loading' | 'error' | 'unreachable') {
    const urlPrefix = getTestServer().apiUrl + pathPrefix;
    await this.page.route(
      (url) => url.href.startsWith(urlPrefix),
      async (route) => {
        if (outcome === 'unreachable') await route.abort();
        if (outcome === 'error') {
          await route.fulfill({
            status: 500,
            json: { code: 'internal_error', message: 'simulated' },
          });
        }
      },
    );
  }

  async restoreApi() {
    await this.page.unrouteAll({ behavior: 'ignoreErrors' });
  }

  /** Presses `button`, then answers the photo or file picker with paths from the project's root. */
  async pickFiles(button: Locator, filePaths: string[]) {
    const fileChooser = this.page.waitForEvent('filechooser');
    await button.click();
    await (
      await fileChooser
    ).setFiles(filePaths.map((filePath) => path.resolve(ROOT_DIRECTORY, filePath)));
  }
}
