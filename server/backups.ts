import { existsSync, mkdirSync, mkdtempSync, renameSync, rmSync } from 'node:fs';
import path from 'node:path';

import Sqlite from 'better-sqlite3';

import { createAccounts } from './accounts';
import { FARMS_FILE, openDeletedAccounts, openFarms } from './databases';

function copyDatabase(from: string, to: string): void {
  const source = new Sqlite(from, { fileMustExist: true });
  try {
    if (!source.prepare("SELECT 1 FROM sqlite_schema WHERE name = 'records_by_stamp'").get())
      throw new Error('it holds no sync records');
    source.prepare('VACUUM INTO ?').run(to);
  } finally {
    source.close();
  }
}

/** Safe while the server runs. */
export function backUp(dataDir: string, file: string): void {
  if (existsSync(file)) throw new Error('that file exists already');
  // Under its name it is whole or not there.
  const unfinished = `${file}.${process.pid}.part`;
  try {
    copyDatabase(path.join(dataDir, FARMS_FILE), unfinished);
    renameSync(unfinished, file);
  } finally {
    for (const leftover of [unfinished, `${unfinished}-journal`]) rmSync(leftover, { force: true });
  }
}

/** Prepares a copy first, so that the live database is replaced in one step or not at all. */
export async function restore(dataDir: string, file: string): Promise<void> {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const scratch = mkdtempSync(path.join(dataDir, 'restore-'));
  try {
    copyDatabase(file, path.join(scratch, FARMS_FILE));
    const copy = openFarms(path.join(scratch, FARMS_FILE));
    const deleted = openDeletedAccounts(dataDir);
    try {
      // Devices that see a new generation send everything again.
      copy.exec('UPDATE server SET generation = lower(hex(randomblob(16)))');
      await createAccounts(copy, deleted).wipeDeleted();
      await copy.backup(path.join(dataDir, FARMS_FILE));
    } finally {
      copy.close();
      deleted.close();
    }
  } finally {
    rmSync(scratch, { recursive: true });
  }
}
