import { defineConfig } from '@playwright/test';

// Only the runner is Playwright's. The browsers are Debian's own, driven by drivers.ts.
export default defineConfig({
  testMatch: 'mainJob.ts',
  timeout: 180_000,
  reporter: 'list',
  outputDir: '../../test-results',
});
