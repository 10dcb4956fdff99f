import type { Page } from '@playwright/test';
import path from 'node:path';

import { ROOT_DIRECTORY } from '@/dev/launcher/environment';

const LARGE_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 640 };
const RENDER_DELAY_MS = 250;

/** The browser has no system text size, so this doubles each text's size until it is undone. */
function doubleTextSize() {
  const texts = [...document.querySelectorAll<HTMLElement>('[dir="auto"], input, textarea')];
  const styles = texts.map((text) => {
    const { fontSize, lineHeight } = getComputedStyle(text);
    return { text, fontSize, lineHeight, original: text.style.cssText };
  });
  for (const { text, fontSize, lineHeight } of styles) {
    text.style.fontSize = `calc(${fontSize} * 2)`;
    text.style.lineHeight = `calc(${lineHeight} * 2)`;
  }
  return () => styles.forEach(({ text, original }) => (text.style.cssText = original));
}

/** Writes the current screen to `screenshots/`: light and dark, on two phones, and with large text. */
export async function captureScreen(page: Page, name: string) {
  async function writePicture(variant: string) {
    await page.waitForTimeout(RENDER_DELAY_MS);
    await page.screenshot({
      path: path.join(ROOT_DIRECTORY, 'screenshots', `${name}-${variant}.png`),
    });
  }

  for (const viewport of [SMALL_PHONE, LARGE_PHONE]) {
    await page.setViewportSize(viewport);
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await writePicture(`${colorScheme}-${viewport.width}`);
    }
  }
  const undo = await page.evaluateHandle(doubleTextSize);
  await writePicture('large-text');
  await undo.evaluate((restoreTextSize) => restoreTextSize());
}
