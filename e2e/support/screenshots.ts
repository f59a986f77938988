import { mkdir, writeFile } from 'node:fs/promises';
import { setTimeout } from 'node:timers/promises';
import { expect } from '@playwright/test';
import { getLanguage } from '../../src/i18n';

/** Each differs from the one before in one way, and the first is the page's normal state. */
const VARIANTS = [
  { colorScheme: 'light', width: 390, height: 844 },
  { colorScheme: 'dark', width: 390, height: 844 },
  { colorScheme: 'dark', width: 360, height: 640 },
  { colorScheme: 'light', width: 360, height: 640 },
];

/** A spinner or a level meter never comes to rest. */
const MAX_SCREENSHOT_COUNT = 8;
const POLL_INTERVAL_MS = 60;

/** Returns the first screenshot that equals the one before it, so that no transition is half done. */
export async function waitUntilStable(page) {
  let image = await page.screenshot();
  for (let screenshotCount = 1; screenshotCount < MAX_SCREENSHOT_COUNT; screenshotCount += 1) {
    const previousImage = image;
    await setTimeout(POLL_INTERVAL_MS);
    image = await page.screenshot();
    if (image.equals(previousImage)) break;
  }
  return image;
}

async function applyVariant(page, { colorScheme, width, height }) {
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize({ width, height });
  // The app learns its new size in the next frame, and draws it in the one after.
  await page.evaluate(
    () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
  );
}

/** Writes the screen, in both themes and sizes, to `screenshots/<language>-<theme>-<width>`. */
export async function captureVariants(page, name, { hasToast = false, isMoving = false } = {}) {
  if (!hasToast) await expect(page.getByRole('status')).toBeHidden();
  for (const variant of VARIANTS) {
    const outputDirectory = `screenshots/${getLanguage()}-${variant.colorScheme}-${variant.width}`;
    await applyVariant(page, variant);
    await mkdir(outputDirectory, { recursive: true });
    const image = await (isMoving ? page.screenshot() : waitUntilStable(page));
    await writeFile(`${outputDirectory}/${name}.png`, image);
  }
  await applyVariant(page, VARIANTS[0]);
  if (!isMoving) await waitUntilStable(page);
}
