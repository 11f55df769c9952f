import { existsSync } from 'node:fs';
import path from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** @returns {string | undefined} `CHROMIUM`, or the first one on PATH. Without either, Playwright uses its own. */
export function chromiumPath() {
  const folders = (process.env.PATH ?? '').split(path.delimiter);
  return (
    process.env.CHROMIUM ?? NAMES.flatMap((name) => folders.map((folder) => path.join(folder, name))).find(existsSync)
  );
}

export const launchOptions = { executablePath: chromiumPath(), args: ['--disable-quic'] };
