import { spawnSync } from 'node:child_process';

import { canInstallFromDebian, installFromDebian } from './debian.mjs';
import { run } from './run.mjs';

const PACKAGES = 'firefox-esr webkit2gtk-driver gir1.2-webkit2-4.1 gjs xvfb xauth fonts-liberation';

if (spawnSync('dpkg', ['--status', ...PACKAGES.split(' ')]).status !== 0) {
  if (!canInstallFromDebian()) {
    console.error(`These tests need Debian's packages. Install them as root: apt-get install ${PACKAGES}`);
    process.exit(1);
  }
  await installFromDebian(PACKAGES);
}
await run('node scripts/build.mjs');
await run('xvfb-run -a npx playwright test --config e2e/otherBrowsers/playwright.config.ts').catch(() =>
  process.exit(1),
);
