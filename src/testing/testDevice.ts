import { randomBytes } from 'node:crypto';

import Sqlite from 'better-sqlite3';

import type { FarmRecords } from '@/src/backup/backupFormat';
import { importBackup } from '@/src/backup/mergeBackup';
import { openSqliteDatabase } from '@/src/records/database/sqliteDatabase';
import { splitWhole } from '@/src/records/format/wholes';
import { Journal, type Command } from '@/src/records/journal';
import type { Answers, Doubt } from '@/src/records/objection';
import { NO_OTHER_TABS, type KeyValueStorage, type Platform } from '@/src/records/platform';
import { rosterOf, type Roster } from '@/src/records/roster';
import { save, type Choices, type Saved } from '@/src/records/saving';
import { everyRow, liveEntries } from '@/src/records/snapshot';
import { zurichDate } from '@/src/rules/calendar';
import type { Entry, Row } from '@/src/rules/records';
import type { Vault } from '@/src/sync/vault';

import { asExpoConnection } from './sqliteConnection';

export function memoryStorage(items = new Map<string, string>()): KeyValueStorage {
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    getAllKeys: async () => [...items.keys()],
    multiSet: async (pairs) => pairs.forEach(([key, value]) => items.set(key, value)),
    multiRemove: async (keys) => keys.forEach((key) => items.delete(key)),
  };
}

export function memoryVault(): Vault {
  const kept = new Map<string, string>();
  return {
    read: async (key = 'sync-code') => kept.get(key) ?? null,
    write: async (text, key = 'sync-code') => void kept.set(key, text),
    clear: async (key = 'sync-code') => void kept.delete(key),
  };
}

/** A phone: the app's own SQL on a real SQLite. A second Journal on the same platform is a restart. */
export function testPlatform(changes: Partial<Platform> = {}, sqlite = new Sqlite(':memory:')): Platform {
  return {
    openDatabase: () => openSqliteDatabase(asExpoConnection(sqlite)),
    storage: memoryStorage(),
    tabs: NO_OTHER_TABS,
    now: () => Date.now(),
    randomBytes,
    ...changes,
  };
}

export async function journalWith(
  records: FarmRecords,
  { premium = true, platform = testPlatform() } = {},
): Promise<Journal> {
  const journal = new Journal(platform);
  await journal.run((draft) => {
    splitWhole('farm', records.farm).forEach((row) => draft.put(row));
    if (premium)
      draft.put({ table: 'premium', record: { id: 'premium', active: true, updatedAt: records.farm.updatedAt } });
  });
  await journal.run(async (draft) => {
    await importBackup(records)(draft);
    draft.setLocal({ arrived: [] });
  });
  return journal;
}

export async function allEntries(journal: Journal): Promise<Entry[]> {
  await journal.load([]);
  const snapshot = await journal.loadAll();
  return liveEntries(snapshot, [...snapshot.tallies.keys()].sort());
}

/** Deleted and purged ones too. */
export async function allRows(journal: Journal): Promise<Row[]> {
  return everyRow(await journal.loadAll());
}

export const rosterOn = (journal: Journal): Roster =>
  rosterOf(journal.snapshot, 'Recovered', zurichDate(journal.platform.now()));

export interface Conversation<T> extends Saved<T> {
  asked: { doubt: Doubt; choices: Choices }[];
}

/** Saves as the app does. A question that has no answer here fails the test, and is named. */
export async function saveWith<T>(
  journal: Journal,
  command: Command<T>,
  answers: Answers = {},
): Promise<Conversation<T>> {
  const asked: Conversation<T>['asked'] = [];
  const saved = await save(journal, command, async (doubt, choices) => {
    asked.push({ doubt, choices });
    return choices.find(({ answer }) => answer === answers[doubt.cause])?.answer ?? null;
  });
  if (!saved) throw new Error(`Asked: ${asked.at(-1)?.doubt.cause}`);
  return { ...saved, asked };
}
