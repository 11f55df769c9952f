import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('.', import.meta.url)) } },
  test: {
    include: ['{src,server}/**/*.test.ts'],
    setupFiles: ['src/testing/vitestSetup.ts'],
    // Far from Zurich, so that a date which passes through the device's zone shows.
    env: { TZ: 'America/Los_Angeles' },
    testTimeout: 300_000,
  },
});
