import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export interface ServerProcess {
  url: string;
  dataDir: string;
  /** All that it has printed. */
  output(): string;
  /** Gives the exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

const scratchFolders: string[] = [];

export function removeScratchFolders(): void {
  for (const folder of scratchFolders.splice(0)) rmSync(folder, { recursive: true, force: true });
}

process.on('exit', removeScratchFolders);

export function scratchFolder(): string {
  scratchFolders.push(mkdtempSync(path.join(tmpdir(), 'pasture-log-')));
  return scratchFolders[scratchFolders.length - 1];
}

/** Starts a server, by default the built one, on a free port of this machine and waits for its address. */
export async function startServer({
  dataDir = scratchFolder(),
  script = 'dist/server.js',
} = {}): Promise<ServerProcess> {
  const env = { ...process.env, HOST: '127.0.0.1', PORT: '0', DATA_DIR: dataDir, SIGNUPS_PER_HOUR: '1000' };
  const child = spawn(process.execPath, [script], { env, stdio: ['ignore', 'pipe', 'pipe'] });
  const exited = once(child, 'exit') as Promise<[number | null]>;
  let output = '';
  const url = await new Promise<string>((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (text) => {
        const address = /http:\/\/\S+/.exec((output += String(text)));
        if (address) resolve(address[0]);
      });
    }
    void exited.then(() => reject(new Error(`The server did not start: ${output}`)));
  });
  return {
    url,
    dataDir,
    output: () => output,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}
