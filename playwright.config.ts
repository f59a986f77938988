import { existsSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { defineConfig } from '@playwright/test';

function findChromium(): string | undefined {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = ['chromium', 'chromium-browser'].flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  return process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
}

export default defineConfig({
  globalSetup: './e2e/support/globalSetup.ts',
  reporter: 'dot',
  fullyParallel: true,
  workers: availableParallelism(),
  timeout: 240_000,
  expect: { timeout: 30_000 },
  use: {
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    contextOptions: { reducedMotion: 'reduce' },
    // Where there is no GPU, Chromium would emulate one, which is slower than drawing without it.
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu'] },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows', use: { locale: 'tr' } },
    { name: 'screenshots-tr', testDir: 'e2e/screenshots', timeout: 900_000, use: { locale: 'tr' } },
    { name: 'screenshots-en', testDir: 'e2e/screenshots', timeout: 900_000, use: { locale: 'en' } },
  ],
});
