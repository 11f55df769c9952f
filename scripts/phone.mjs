import { spawnSync } from 'node:child_process';

import { env } from './run.mjs';

// Expo's own menu needs the terminal, so its input is passed through.
process.exitCode =
  spawnSync(['npx expo start', ...process.argv.slice(2)].join(' '), { shell: true, env, stdio: 'inherit' }).status ?? 1;
