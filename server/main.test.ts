import { spawnSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as wait } from 'node:timers/promises';

import Sqlite from 'better-sqlite3';
import { expect, onTestFinished, test } from 'vitest';

import { httpApi } from '@/src/sync/httpApi';
import { SyncClient } from '@/src/sync/syncClient';
import { deriveKeys, readCode } from '@/src/sync/syncCode';
import { entry, farmWith } from '@/src/testing/fixtures';
import { scratchFolder, startServer } from '@/src/testing/serverProcess';
import { journalWith, memoryVault } from '@/src/testing/testDevice';

// These run the built command, dist/server.js.

const secret = () => randomBytes(32).toString('hex');
const record = (id) => ({
  id,
  updatedAt: '2027-07-01T05:00:00.000Z',
  deleted: false,
  payload: Buffer.from(`payload of ${id}`).toString('base64'),
});
const filesIn = (folder) =>
  readdirSync(folder)
    .map((name) => readFileSync(path.join(folder, name), 'latin1'))
    .join();

function command(words, settings = {}) {
  const { status, stdout, stderr } = spawnSync(process.execPath, ['dist/server.js', ...words], {
    env: { ...process.env, PORT: '0', DATA_DIR: scratchFolder(), ...settings },
    encoding: 'utf8',
    timeout: 20_000,
  });
  return { status, stdout, stderr };
}

async function running(options = {}) {
  const server = await startServer(options);
  onTestFinished(() => server.stop());
  return { ...server, api: httpApi(server.url) };
}

test('--help names every setting', () => {
  expect(command(['--help']).stdout).toMatch(/PORT[^]*HOST[^]*DATA_DIR[^]*SIGNUPS_PER_HOUR[^]*TRUSTED_PROXIES/);
});

test('what keeps it from starting is said in one line', async () => {
  const { url } = await running();
  const file = path.join(scratchFolder(), 'a-file');
  writeFileSync(file, 'not a folder, nor a database');
  const newer = scratchFolder();
  new Sqlite(path.join(newer, 'farms.db')).pragma('user_version = 99');
  for (const [words, settings, line] of [
    [[], { PORT: new URL(url).port }, /port is in use/],
    [[], { DATA_DIR: path.join(file, 'data') }, /Cannot use the data folder/],
    [[], { DATA_DIR: newer }, /newer version/],
    [[], { PORT: 'eighty' }, /PORT must be a whole number/],
    [['restore', file], {}, /Cannot restore/],
    [['backup', file], {}, /exists already/],
    [['serve', 'now'], {}, /--help/],
  ]) {
    const { status, stderr } = command(words, settings);
    expect([status, stderr.trim().split('\n')]).toEqual([1, [expect.stringMatching(line)]]);
  }
});

test('killed during pushes, it loses nothing that it acknowledged and keeps no half push', async () => {
  const dataDir = scratchFolder();
  const own = secret();
  const acknowledged = [];
  for (let round = 0; round < 5; round += 1) {
    const { api, stop } = await running({ dataDir });
    const token = await api.session('create', own);
    const push = async (batch) => {
      await api.push(
        token,
        Array.from({ length: 50 }, (_, index) => record(`${round}-${batch}/${index}`)),
      );
      acknowledged.push(`${round}-${batch}`);
    };
    await push('first');
    const pushing = Promise.allSettled(Array.from({ length: 100 }, (_, batch) => push(batch)));
    await wait(20 + round * 25);
    await stop('SIGKILL');
    await pushing;
  }

  const { api } = await running({ dataDir });
  const token = await api.session('join', own);
  const sizes = new Map();
  for (let page = { next: 0, more: true }; page.more;) {
    page = await api.pull(token, page.next);
    for (const batch of page.records.map(({ id }) => id.split('/')[0])) sizes.set(batch, (sizes.get(batch) ?? 0) + 1);
  }
  expect([...sizes.keys()]).toEqual(expect.arrayContaining(acknowledged));
  expect(new Set(sizes.values())).toEqual(new Set([50]));
});

test('no name, note, code, secret or token is in its files or its output, and it stops cleanly', async () => {
  const { url, api, dataDir, output, stop } = await running();
  const client = new SyncClient(
    await journalWith(farmWith({ entries: [entry('2027-07-01', { id: 'one', note: 'Vet came today' })] })),
    memoryVault(),
    httpApi,
  );
  await client.createAccount(url);
  await client.sync();
  const code = await client.vault.read();
  const own = deriveKeys(readCode(code)).secret;
  const token = await api.session('join', own);
  const payloads = (await api.pull(token, 0)).records.map(({ payload }) => atob(payload));
  expect(payloads).toHaveLength(9);
  const everything = filesIn(dataDir) + output() + payloads.join();
  for (const text of ['Sonnenhof', 'Dairy cows', 'Lower meadow', 'Vet came', code, own, token])
    expect(everything).not.toContain(text);
  expect([await stop(), readdirSync(dataDir).sort()]).toEqual([0, ['deleted-accounts.db', 'farms.db']]);
});

test('a restore brings back the backup under a new generation, but no deleted farm', async () => {
  const { api, dataDir } = await running();
  const file = path.join(scratchFolder(), 'backup.db');
  const [kept, deleted] = [await api.session('create', secret()), await api.session('create', secret())];
  const { generation } = await api.push(kept, [record('before')]);
  await api.push(deleted, [record('doomed')]);
  expect(command(['backup', file], { DATA_DIR: dataDir }).status).toBe(0);

  await api.push(kept, [record('after')]);
  await api.deleteFarm(deleted);
  expect(filesIn(dataDir)).not.toContain(record('doomed').payload);
  expect(command(['restore', file], { DATA_DIR: dataDir })).toMatchObject({ status: 0, stderr: '' });

  const page = await api.pull(kept, 0);
  expect([page.records, page.generation === generation]).toEqual([[record('before')], false]);
  await expect(api.pull(deleted, 0)).rejects.toThrow('farm_deleted');
  expect(filesIn(dataDir)).not.toContain(record('doomed').payload);
});
