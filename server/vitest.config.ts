import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{src,test}/**/*.test.ts'],
    reporters: 'dot',
    globalSetup: './test/support/globalSetup.ts',
    // Each file has its own database and application, so the files can share loaded modules.
    isolate: false,
    maxWorkers: '100%',
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
