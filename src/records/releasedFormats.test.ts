import { readFileSync } from 'node:fs';
import path from 'node:path';

import Sqlite from 'better-sqlite3';
import { expect, onTestFinished, test } from 'vitest';

import { backupOf } from '@/src/backup/backupFormat';
import { httpApi } from '@/src/sync/httpApi';
import { SyncClient } from '@/src/sync/syncClient';
import { farmWith } from '@/src/testing/fixtures';
import { localServer } from '@/src/testing/localServer';
import { scratchFolder } from '@/src/testing/serverProcess';
import { allRows, journalWith, memoryVault, testPlatform } from '@/src/testing/testDevice';

import { Journal } from './journal';

// The fixtures hold one farm as each released format stores it. They never change.

const { farm, categories, locations, entries } = JSON.parse(readFileSync('src/backup/fixtures/version-1.json', 'utf8'));

async function expectWholeFarm(journal) {
  await journal.load([]);
  expect(backupOf(await journal.loadAll(), farm, '', 0)).toMatchObject({ farm, categories, locations, entries });
  const deleted = (await allRows(journal)).filter(({ record }) => record.deleted);
  expect(deleted.map(({ record }) => record.id).sort()).toEqual(['q3deleted', 'q3purged']);
}

test('a version 1 device database opens whole', async () => {
  const sqlite = new Sqlite(':memory:').exec(readFileSync('src/records/fixtures/version-1.sql', 'utf8'));
  const journal = new Journal(testPlatform({}, sqlite));
  await expectWholeFarm(journal);
  expect(journal.snapshot.local.link).toMatchObject({ server: 'https://sync.example.ch', account: 'available' });
});

test('a version 1 server database opens, and its sync code still unseals the farm', async () => {
  const dump = readFileSync('server/fixtures/version-1.sql', 'utf8');
  const dataDir = scratchFolder();
  new Sqlite(path.join(dataDir, 'farms.db')).exec(dump).close();
  const server = await localServer({ dataDir });
  onTestFinished(server.stop);
  const journal = await journalWith(farmWith({ categories: [], locations: [] }), { premium: false });
  const client = new SyncClient(journal, memoryVault(), httpApi);
  await client.join(server.url, /sync code: (\S+)/.exec(dump)[1]);
  await client.sync();
  await expectWholeFarm(journal);
});
