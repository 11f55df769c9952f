import { randomBytes } from 'node:crypto';
import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';

import Sqlite from 'better-sqlite3';
import { expect, onTestFinished, test, vi } from 'vitest';

import { httpApi } from '@/src/sync/httpApi';
import { localServer } from '@/src/testing/localServer';
import { scratchFolder } from '@/src/testing/serverProcess';

import { backUp } from './backups';

const CIPHERTEXT = 'Q2lwaGVydGV4dA'.repeat(100);

async function setUp(records = 8000) {
  const server = await localServer();
  onTestFinished(() => server.stop().catch(() => undefined));
  const api = httpApi(server.url);
  const [secret, otherSecret] = [1, 2].map(() => randomBytes(32).toString('hex'));
  const [large, other] = [await api.session('create', secret), await api.session('create', otherSecret)];
  for (let sent = 0; sent < records; sent += 2000) {
    const record = () => ({
      id: randomBytes(12).toString('hex'),
      updatedAt: '2027-01-01T00:00:00Z',
      deleted: false,
      payload: CIPHERTEXT,
    });
    await api.push(large, Array.from({ length: 2000 }, record));
  }
  const file = (name) => path.join(server.dataDir, name);
  const holdsCiphertext = () =>
    readdirSync(server.dataDir).some((name) => readFileSync(file(name)).includes(CIPHERTEXT.slice(0, 28)));
  return { server, api, secret, large, other, file, holdsCiphertext };
}

test('a large farm goes in steps that need little room, and other farms are served in between', async () => {
  const { api, large, other, file, holdsCiphertext } = await setUp();
  let done = false;
  const deleting = api.deleteFarm(large).then(() => (done = true));
  const logSizes = [];
  while (!done) await api.pull(other, 0).then(() => logSizes.push(statSync(file('farms.db-wal')).size));
  await deleting;
  expect(logSizes.length).toBeGreaterThan(4);
  expect(Math.max(...logSizes.slice(2))).toBeLessThan(2_000_000);
  expect(holdsCiphertext()).toBe(false);
});

test('during a backup nobody waits, and the farm counts as deleted only once it is gone', async () => {
  const { api, secret, large, other, file, holdsCiphertext } = await setUp(2000);
  const backup = new Sqlite(file('farms.db'));
  backup.exec('BEGIN; SELECT count(*) FROM records');
  const deleted = vi.fn();
  const deleting = api.deleteFarm(large).then(deleted);
  await setTimeout(500);
  expect(
    (await api.push(other, [{ id: 'a', updatedAt: '2027-01-01T00:00:00Z', deleted: false, payload: '' }])).next,
  ).toBeGreaterThan(0);
  await expect(api.session('join', secret)).rejects.toThrow('server_error');
  expect(deleted).not.toHaveBeenCalled();
  backup.close();
  await deleting;
  expect(holdsCiphertext()).toBe(false);
});

test('a delete that a stop has cut short is finished after the next start', async () => {
  const { server, api, large, file, holdsCiphertext } = await setUp(2000);
  const blocker = new Sqlite(file('farms.db'));
  blocker.exec('BEGIN; SELECT count(*) FROM records');
  const deleting = api.deleteFarm(large).catch(() => 'unconfirmed');
  await setTimeout(100);
  await server.stop();
  expect([await deleting, holdsCiphertext()]).toEqual(['unconfirmed', true]);
  const again = await localServer({ dataDir: server.dataDir });
  onTestFinished(again.stop);
  blocker.close();
  await vi.waitFor(() => expect(holdsCiphertext()).toBe(false), 5000);
});

test('a backup that fails leaves no file to block the next', async () => {
  const { server, file } = await setUp(2000);
  const db = file('farms.db');
  const reader = new Sqlite(db);
  reader.pragma('wal_checkpoint(TRUNCATE)');
  reader.close();
  await server.stop();
  const bytes = readFileSync(db);
  writeFileSync(db, Buffer.concat([bytes.subarray(0, 100_000), Buffer.alloc(bytes.length - 100_000)]));
  const target = scratchFolder();
  expect(() => backUp(server.dataDir, path.join(target, 'copy.db'))).toThrow(/malformed/);
  expect(readdirSync(target)).toEqual([]);
});
