import { existsSync, readFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';

import { chromium } from '@playwright/test';

import { chromiumPath } from './chromium.mjs';
import { canInstallFromDebian, installFromDebian } from './debian.mjs';
import { run } from './run.mjs';

const PHONE_BUNDLES = '.cache/phones';
const FONTS_IN_USE = 4;

async function ensureChromium() {
  if (chromiumPath() ?? existsSync(chromium.executablePath())) return;
  await (canInstallFromDebian()
    ? installFromDebian('chromium fonts-liberation')
    : run('npx playwright install chromium'));
}

/** Catches imports that only the web accepts, and fonts that came along unasked. */
async function exportForPhones() {
  await run(
    `npx expo export --platform ios --platform android --no-bytecode --no-minify --output-dir ${PHONE_BUNDLES}`,
    { quiet: true },
  );
  const { fileMetadata } = JSON.parse(readFileSync(`${PHONE_BUNDLES}/metadata.json`, 'utf8'));
  for (const platform of ['ios', 'android']) {
    const fonts = fileMetadata[platform].assets.filter(({ ext }) => /ttf|otf|woff/.test(ext)).length;
    if (fonts !== FONTS_IN_USE) throw new Error(`The ${platform} bundle carries ${fonts} fonts, not ${FONTS_IN_USE}`);
  }
}

const quietly = (command) => () => run(command, { quiet: true });
const waiting = [
  exportForPhones,
  quietly('npx jest'),
  quietly('npx vitest run --reporter=dot'),
  // "customize" writes the types of the routes.
  quietly(
    'npx prettier --check . && npx eslint --max-warnings 0 . && npx expo customize tsconfig.json && npx tsc --noEmit',
  ),
];

const failures = [];
const noteFailure = (error) => failures.push(error.message);

await Promise.all([ensureChromium(), run('node scripts/build.mjs')]);
await Promise.all(
  Array.from({ length: availableParallelism() }, async () => {
    while (waiting.length > 0) await waiting.shift()().catch(noteFailure);
  }),
);
// Alone, because the browser tests wait on real time.
await run('npx playwright test').catch(noteFailure);

console.log(failures.join('\n') || 'All checks passed.');
process.exitCode = failures.length > 0 ? 1 : 0;
