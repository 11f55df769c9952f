import { spawn } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

// These scripts run before anything is installed, so they are plain JavaScript on Node's own modules.

process.chdir(fileURLToPath(new URL('..', import.meta.url)));

export const env = { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' };

/**
 * Runs a command line, and rejects if it fails. A quiet one prints its output only at the end.
 * @param {string} command
 * @returns {Promise<void>}
 */
export function run(command, { quiet = false } = {}) {
  return new Promise((resolve, reject) => {
    const child = spawn(command, { shell: true, env, stdio: ['ignore', quiet ? 'pipe' : 2, quiet ? 'pipe' : 2] });
    let output = '';
    for (const stream of [child.stdout, child.stderr]) stream?.on('data', (text) => (output += text));
    child.on('close', (code) => {
      if (quiet) console.log(`\n> ${command}\n${output}`);
      if (code === 0) resolve();
      else reject(new Error(`Failed: ${command}`));
    });
  });
}

/**
 * A hash of the names and contents of these files and folders, tests aside.
 * @param {string[]} places
 * @returns {string}
 */
export function fingerprint(places) {
  const hash = createHash('sha256');
  for (const place of places) {
    const files = statSync(place).isDirectory()
      ? readdirSync(place, { recursive: true }).map((name) => path.join(place, String(name)))
      : [place];
    for (const file of files.sort())
      if (statSync(file).isFile() && !file.includes('.test.')) hash.update(file).update(readFileSync(file));
  }
  return hash.digest('hex');
}

/** @type {(file: string, text: string) => boolean} */
export const holds = (file, text) => existsSync(file) && readFileSync(file, 'utf8') === text;
