#!/usr/bin/env node
import path from 'node:path';

import { backUp, restore } from './backups';
import { listen } from './listen';
import { openService } from './service';
import { readSettings, SETTINGS_HELP, type Settings } from './settings';

const HELP = `Usage:
  pasture-log                 serve the web app and the sync API
  pasture-log backup FILE     copy the sync database to a new file
  pasture-log restore FILE    replace the sync database with a backup

Settings, as environment variables:
${SETTINGS_HELP}`;

const causeOf = (error: unknown): string => (error instanceof Error ? error.message : String(error));

async function explaining<T>(failure: string, task: () => T | Promise<T>): Promise<T> {
  try {
    return await task();
  } catch (error) {
    const busy = (error as NodeJS.ErrnoException).code === 'EADDRINUSE';
    throw new Error(`${failure}: ${busy ? 'the port is in use, so set PORT to another' : causeOf(error)}.`);
  }
}

async function serve(settings: Settings): Promise<void> {
  const webRoot = path.join(__dirname, 'web');
  const service = await explaining(`Cannot use the data folder ${settings.dataDir} (DATA_DIR)`, () =>
    openService({ ...settings, webRoot }),
  );
  const { url, stop } = await explaining(`Cannot listen on ${settings.host}:${settings.port}`, () =>
    listen(service, settings),
  );
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => void stop());
  console.log(`Pasture Log is running at ${url}`);
}

async function main(words: string[]): Promise<void> {
  if (words.includes('--help') || words.includes('-h')) return console.log(HELP);
  const settings = readSettings(process.env);
  const [command, file] = words;
  if (words.length === 0) return serve(settings);
  if (words.length === 2 && command === 'backup') {
    await explaining(`Cannot back up ${settings.dataDir} to ${file}`, () => backUp(settings.dataDir, file));
    return console.log(`Backed up to ${file}`);
  }
  if (words.length === 2 && command === 'restore') {
    await explaining(`Cannot restore ${file} into ${settings.dataDir}`, () => restore(settings.dataDir, file));
    return console.log(`Restored from ${file}. Devices will send what it lacks.`);
  }
  throw new Error(`Cannot make sense of "${words.join(' ')}". See pasture-log --help.`);
}

main(process.argv.slice(2)).catch((error: unknown) => {
  console.error(causeOf(error));
  process.exitCode = 1;
});
