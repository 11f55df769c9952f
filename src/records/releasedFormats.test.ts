import { readFileSync } from 'node:fs';
import path from 'node:path';

import Sqlite from 'better-sqlite3';
import { openDB } from 'idb';
import { describe, expect, onTestFinished, test } from 'vitest';

import { backupOf } from '@/src/backup/backupFormat';
import { checkBackup } from '@/src/backup/checkBackup';
import { importBackup } from '@/src/backup/mergeBackup';
import { httpApi } from '@/src/sync/httpApi';
import { SyncClient } from '@/src/sync/syncClient';
import { CODE_BYTES, writeCode } from '@/src/sync/syncCode';
import { farmhandOf, twoPhones } from '@/src/testing/farmhand';
import { entry, farmWith, stay } from '@/src/testing/fixtures';
import { localServer } from '@/src/testing/localServer';
import { scratchFolder } from '@/src/testing/serverProcess';
import { asExpoConnection } from '@/src/testing/sqliteConnection';
import { devicesOn, EMPTY } from '@/src/testing/syncedDevices';
import { allRows, journalWith, memoryStorage, memoryVault, rosterOn, testPlatform } from '@/src/testing/testDevice';

import { openIndexedDatabase } from './database/indexedDatabase';
import { openSqliteDatabase } from './database/sqliteDatabase';
import { Journal } from './journal';

import 'fake-indexeddb/auto';

// The fixtures hold one farm as each format stores it. Those of a released format never change.

const deviceDatabase = (version) =>
  new Sqlite(':memory:').exec(readFileSync(`src/records/fixtures/version-${version}.sql`, 'utf8'));
const backupFile = (version) => JSON.parse(readFileSync(`src/backup/fixtures/version-${version}.json`, 'utf8'));
const newFarm = (premium = false) => journalWith(farmWith({ categories: [], locations: [] }), { premium });

async function expectWholeFarm(journal, version, { withDeleted = true } = {}) {
  const { schemaVersion: _version, exportedAt: _at, farm, ...lists } = backupFile(version);
  // In version 1 the sheep did not count, which now reads as no minimum.
  if (version === 1) lists.categories[1].minimums = { 2026: 'none' };
  await journal.load([]);
  const backup = await backupOf(await journal.loadAll(), farm, '', Date.parse('2027-01-12T08:00:00Z'));
  expect(backup).toMatchObject({ exemptions: [], stays: [], ...lists });
  const { name, region, number } = farm;
  expect(backup.farm).toMatchObject(withDeleted ? farm : { name, region, ...(number && { number }) });
  const deleted = (await allRows(journal)).filter(({ table, record }) => table === 'entry' && record.deleted);
  expect(deleted.map(({ record }) => record.id).sort()).toEqual(withDeleted ? ['q3deleted', 'q3purged'] : []);
  expect(rosterOn(journal).categories[1].exemptions).toMatchObject([{ first: '2026-10-01', last: null }]);
}

describe.each([1, 2, 3])('version %i', (version) => {
  test('a phone’s database opens whole', async () => {
    const sqlite = deviceDatabase(version);
    const journal = new Journal(testPlatform({}, sqlite));
    await expectWholeFarm(journal, version);
    expect(journal.snapshot.local.link).toMatchObject({ server: 'https://sync.example.ch', account: 'available' });
    expect(sqlite.pragma('user_version', { simple: true })).toBe(3);
  });

  test('a browser’s database opens whole, and then no longer for an earlier release', async () => {
    const name = `version-${version}`;
    const old = await openDB(name, version, {
      upgrade: (database) => ['documents', 'revision'].forEach((store) => database.createObjectStore(store)),
    });
    for (const { key, body } of deviceDatabase(version).prepare('SELECT * FROM documents').all())
      await old.put('documents', body, key);
    await old.put('revision', 8, 'value');
    old.close();
    await expectWholeFarm(new Journal(testPlatform({ openDatabase: () => openIndexedDatabase(name) })), version);
    await expect(openDB(name, 2)).rejects.toMatchObject({ name: 'VersionError' });
  });

  test('a backup opens whole', async () => {
    const journal = await newFarm();
    await journal.run(importBackup(await checkBackup(backupFile(version), () => undefined)));
    await expectWholeFarm(journal, version, { withDeleted: false });
  });

  test('a server database opens, and its sync code still unseals the farm', async () => {
    const dump = readFileSync(`server/fixtures/version-${version}.sql`, 'utf8');
    const dataDir = scratchFolder();
    new Sqlite(path.join(dataDir, 'farms.db')).exec(dump).close();
    const server = await localServer({ dataDir });
    onTestFinished(server.stop);
    const journal = await newFarm();
    const client = new SyncClient(journal, memoryVault(), httpApi);
    await client.join(server.url, /sync code: (\S+)/.exec(dump)[1]);
    await client.sync();
    await expectWholeFarm(journal, version);

    // An edit replaces a whole record on the server, so its facts must have gone up beside it.
    await farmhandOf(journal).edit({ headCount: 19 }, 'q3cows');
    await client.sync();
    const next = await devicesOn(server.url).device(EMPTY);
    await next.client.join(server.url, await client.vault.read());
    await next.client.sync();
    expect(next.roster()).toEqual(rosterOn(journal));
  });
});

test.each([1, 2])(
  'an upgrade from %i that is cut off at any statement loses nothing, and finishes on the next start',
  async (version) => {
    let cuts = 0;
    for (let finished = false; !finished; cuts += 1) {
      const sqlite = deviceDatabase(version);
      let left = cuts;
      const dying =
        (call) =>
        (...args) =>
          left-- > 0 ? call(...args) : Promise.reject(new Error('Power cut'));
      const { execAsync, runAsync, ...connection } = asExpoConnection(sqlite);
      const openDatabase = () =>
        openSqliteDatabase({ ...connection, execAsync: dying(execAsync), runAsync: dying(runAsync) });
      finished = await new Journal(testPlatform({ openDatabase })).load([]).then(
        () => true,
        () => false,
      );
      if (sqlite.inTransaction) sqlite.exec('ROLLBACK');
      await expectWholeFarm(new Journal(testPlatform({}, sqlite)), version);
    }
    expect(cuts).toBeGreaterThan(6);
  },
);

test('after the upgrade, a device fetches again what it had set aside', async () => {
  const sqlite = deviceDatabase(1);
  sqlite.exec(`UPDATE documents SET body = replace(body, '"setAside":[]', '"setAside":["exemption:x"]')`);
  const journal = new Journal(testPlatform({}, sqlite));
  await journal.load([]);
  expect(journal.snapshot.local.link.cursor).toBe(0);
});

test('an upgraded device sends the facts that the upgrade has made', async () => {
  const storage = memoryStorage(new Map([['queue/revision', '5']]));
  const journal = new Journal(testPlatform({ storage }, deviceDatabase(2)));
  const vault = memoryVault();
  await vault.write(writeCode(new Uint8Array(CODE_BYTES)));
  await journal.load([]);
  const { generation, cursor: next } = journal.snapshot.local.link;
  const sent = [];
  const api = {
    session: async () => 'token',
    pull: async () => ({ records: [], next, more: false, generation }),
    push: async (_token, records) => (sent.push(...records.map(({ id }) => id)), { before: next, next, generation }),
  };
  await new SyncClient(journal, vault, () => api).sync();
  expect(sent).toEqual(
    expect.arrayContaining(['fact:minimum-2027/q3cows', 'fact:end/q3stay', 'fact:categoryMerge/q3twin']),
  );
  expect(sent.filter((id) => id.startsWith('entry:'))).toEqual([]);
});

test('a stay of format 2 offers no day that was taken out of it, and a late device’s undone confirmation takes none', async () => {
  const confirmed = entry('2027-07-10', { id: 'stay/2027-07-10/cows-2027-07-10' });
  const { b, both } = await twoPhones({ stays: [stay('2027-07-10', '2027-07-17')], entries: [confirmed] });
  const undone = {
    ...confirmed,
    createdAt: '2027-07-19T08:00:00.000Z',
    updatedAt: '2027-07-19T08:00:00.001Z',
    deleted: true,
  };
  await b.journal.run((draft) => draft.put({ table: 'entry', record: undone }));
  await both();
  expect([await b.entries(), b.offered()]).toMatchObject([[{ stayId: 'cows-2027-07-10' }], ['07-18..07-20']]);
});
