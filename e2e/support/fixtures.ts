import { test as baseTest, expect } from '@playwright/test';

import { AppDriver } from './app-driver';
import { captureScreen } from './capture-screen';

export const test = baseTest.extend<{ app: AppDriver; capture: (name: string) => Promise<void> }>({
  app: async ({ page }, provide) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await provide(new AppDriver(page));
    expect(uncaughtErrors).toEqual([]);
  },
  capture: async ({ page }, provide) => provide((name) => captureScreen(page, name)),
});

export { expect };
