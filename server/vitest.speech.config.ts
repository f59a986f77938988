import { defineConfig } from 'vitest/config';

/** The contract test needs whisper.cpp and ffmpeg, so it is not part of `npm test`. */
export default defineConfig({
  test: {
    include: ['test/voice/whisperServer.contract.ts'],
    testTimeout: 120_000,
    hookTimeout: 60_000,
  },
});
