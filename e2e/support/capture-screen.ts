import type { Page } from '@playwright/test';
import path from 'node:path';

import { ROOT_DIRECTORY } from '@/dev/launcher/environment';

const LARGE_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 640 };
const RENDER_DELAY_MS = 250;

/**
 * The browser has no system text size, so this enlarges each text until it is undone: to 200%,
 * or to the lower limit that AppText gives to titles and tab labels. Icons keep their size.
 */
function enlargeText() {
  const scalesByFontSize = { '40px': 1.3, '28px': 1.4, '21px': 1.6, '11px': 1.1 };
  const styles = [...document.querySelectorAll<HTMLElement>('[dir="auto"], span, input, textarea')]
    .map((text) => {
      const { fontFamily, fontSize, lineHeight } = getComputedStyle(text);
      return { text, fontFamily, fontSize, lineHeight, original: text.style.cssText };
    })
    .filter(({ fontFamily }) => fontFamily.includes('Nunito'));
  for (const { text, fontSize, lineHeight } of styles) {
    const scale = scalesByFontSize[fontSize] ?? 2;
    text.style.fontSize = `calc(${fontSize} * ${scale})`;
    text.style.lineHeight = `calc(${lineHeight} * ${scale})`;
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
  const undo = await page.evaluateHandle(enlargeText);
  await writePicture('large-text');
  await undo.evaluate((restoreTextSize) => restoreTextSize());
}
