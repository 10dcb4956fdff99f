import { defineConfig } from '@playwright/test';

import { loadEnvironmentFile } from './dev/launcher/environment';
import { findProgram } from './dev/launcher/prerequisites';

loadEnvironmentFile();

const chromiumPath =
  process.env.CHROMIUM_PATH ??
  ['chromium', 'chromium-browser', 'google-chrome'].map(findProgram).find(Boolean);
if (!chromiumPath) throw new Error('Chromium is missing: install it or set CHROMIUM_PATH in .env.');

export default defineConfig({
  globalSetup: './e2e/support/global-setup.ts',
  timeout: 120_000,
  expect: { timeout: 30_000 },
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'fr-FR',
    timezoneId: 'Europe/Paris',
    hasTouch: true,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: chromiumPath, args: ['--disable-gpu', '--disable-quic'] },
  },
  projects: [
    { name: 'e2e', testDir: './e2e', testIgnore: 'screenshots/**' },
    { name: 'screenshots', testDir: './e2e/screenshots', use: { deviceScaleFactor: 2 } },
  ],
});
