// Writes android/ and ios/, which `expo run:android` and `expo run:ios` then build.
import { readFileSync, writeFileSync } from 'node:fs';

import { run } from './run.mjs';

// Prebuild adds React Native to the server's dependencies. Its --skip-dependency-update spares only those listed there.
const manifest = readFileSync('package.json');
try {
  await run('npx expo prebuild --no-install');
} finally {
  writeFileSync('package.json', manifest);
}
