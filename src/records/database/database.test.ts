import 'fake-indexeddb/auto';

import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import Sqlite from 'better-sqlite3';
import { openDB } from 'idb';
import { describe, expect, test } from 'vitest';

import { scratchFolder } from '@/src/testing/serverProcess';
import { asExpoConnection } from '@/src/testing/sqliteConnection';

import { NewerDatabase, StaleRevision } from './database';
import { openIndexedDatabase } from './indexedDatabase';
import { openSqliteDatabase } from './sqliteDatabase';

const freshPlace = () => path.join(scratchFolder(), 'records.db');
const documents = (object) => new Map(Object.entries(object));

const STORES = {
  SQLite: {
    open: (place) => openSqliteDatabase(asExpoConnection(new Sqlite(place))),
    upgrade: async (place) => new Sqlite(place).pragma('user_version = 99'),
    version: async (place) => new Sqlite(place).pragma('user_version', { simple: true }),
  },
  IndexedDB: {
    open: openIndexedDatabase,
    upgrade: async (place) => (await openDB(place, 99)).close(),
    version: async (place) => (await openDB(place)).version,
  },
};

describe.each(Object.entries(STORES))('%s', (_name, { open, upgrade, version }) => {
  test('keeps what was written across a restart, and reads a range', async () => {
    const place = freshPlace();
    const database = await open(place);
    await database.write(0, documents({ a: '1', b: 'Kühe \'"; 🐄', c: '3', d: '4' }));
    await database.write(1, documents({ c: 'changed' }));
    expect(await (await open(place)).read('b', 'c')).toEqual({
      revision: 2,
      documents: documents({ b: 'Kühe \'"; 🐄', c: 'changed' }),
    });
  });

  test('refuses a write that has not seen the one before it', async () => {
    const place = freshPlace();
    const [one, other] = [await open(place), await open(place)];
    await one.write(0, documents({ a: 'first' }));
    await expect(other.write(0, documents({ a: 'second' }))).rejects.toBeInstanceOf(StaleRevision);
    expect(await other.read('', '~')).toEqual({ revision: 1, documents: documents({ a: 'first' }) });
  });

  test('a write that fails half-way leaves nothing', async () => {
    const database = await open(freshPlace());
    await expect(database.write(0, documents({ a: 'fine', b: () => 'cannot be stored' }))).rejects.toThrow();
    expect(await database.read('', '~')).toEqual({ revision: 0, documents: new Map() });
  });

  test('erasing removes every document and raises the revision', async () => {
    const database = await open(freshPlace());
    await database.write(0, documents({ a: '1' }));
    await database.erase();
    expect([await database.revision(), (await database.read('', '~')).documents.size]).toEqual([2, 0]);
  });

  test('a database from a newer release is refused and left as it is', async () => {
    const place = freshPlace();
    await open(place);
    await upgrade(place);
    await expect(open(place)).rejects.toBeInstanceOf(NewerDatabase);
    expect(await version(place)).toBe(99);
  });
});

test('erasing leaves no trace in the files of SQLite', async () => {
  const place = freshPlace();
  const database = await STORES.SQLite.open(place);
  await database.write(0, documents({ a: 'a private note' }));
  await database.erase();
  expect([place, `${place}-wal`].map((file) => readFileSync(file, 'latin1')).join()).not.toContain('private');
});

test('a file that SQLite cannot read is not overwritten', async () => {
  const place = freshPlace();
  writeFileSync(place, 'damaged '.repeat(200));
  await expect(STORES.SQLite.open(place)).rejects.toThrow('not a database');
  expect(readFileSync(place, 'utf8')).toBe('damaged '.repeat(200));
});
