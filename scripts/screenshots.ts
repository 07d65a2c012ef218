/** Draws every screen and state into build/screenshots/<language>. The language is an argument. */
import { rmSync } from 'node:fs';
import type { Page } from 'playwright-core';
import { bestLanguage } from '../src/utils/i18n/languages';
import { withDoubledText } from '../test/browser/inspect';
import { startPreview } from '../test/browser/preview';
import { takeTour, TOUR_DAY } from '../test/browser/tour';

const PHONES = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
];
const SETTLE_MS = 350;

const language = bestLanguage(process.argv.slice(2));
const folder = `build/screenshots/${language}`;

/** A page that scrolls is drawn whole, on a phone made tall enough. */
async function draw(page: Page, path: string): Promise<void> {
  const phone = page.viewportSize()!;
  const hidden = await page.evaluate(() =>
    Math.max(
      0,
      ...[...document.body.querySelectorAll('div')]
        .filter(element => getComputedStyle(element).overflowY === 'auto')
        .map(element => element.scrollHeight - element.clientHeight),
    ),
  );
  await page.setViewportSize({ ...phone, height: phone.height + hidden });
  await page.evaluate(() => window.scrollTo(0, 0));
  await page.screenshot({ path: `${folder}/${path}.png` });
  await page.setViewportSize(phone);
}

async function drawEveryWay(page: Page, name: string): Promise<void> {
  await page.waitForTimeout(SETTLE_MS);
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    for (const phone of PHONES) {
      await page.setViewportSize(phone);
      await draw(page, `${colorScheme}-${phone.width}/${name}`);
    }
  }
  await withDoubledText(page, () => draw(page, `large-text/${name}`));
}

async function main(): Promise<void> {
  rmSync(folder, { recursive: true, force: true });
  const preview = await startPreview();
  try {
    const phone = await preview.open({ locale: language, now: TOUR_DAY });
    let count = 0;
    await takeTour(phone, language, name =>
      drawEveryWay(phone.page, `${String(++count).padStart(2, '0')}-${name}`),
    );
    console.log(`Drew ${count} screens into ${folder}.`, ...phone.errors);
  } finally {
    await preview.stop();
  }
}

main();
