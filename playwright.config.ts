import { existsSync } from 'node:fs';
import path from 'node:path';
import { defineConfig } from '@playwright/test';

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 360, height: 640 },
];

function findChromium(): string | undefined {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = ['chromium', 'chromium-browser'].flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  return process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
}

const screenshotProjects = (['tr', 'en'] as const).flatMap((locale) =>
  (['light', 'dark'] as const).flatMap((colorScheme) =>
    VIEWPORTS.map((viewport) => ({
      name: `screenshots-${locale}-${colorScheme}-${viewport.width}`,
      testDir: 'e2e/screenshots',
      use: { locale, colorScheme, viewport },
    })),
  ),
);

export default defineConfig({
  globalSetup: './e2e/support/globalSetup.ts',
  reporter: 'dot',
  timeout: 240_000,
  expect: { timeout: 30_000 },
  use: {
    actionTimeout: 30_000,
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows', use: { locale: 'tr', viewport: VIEWPORTS[0] } },
    ...screenshotProjects,
  ],
});
