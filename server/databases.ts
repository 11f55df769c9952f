import { mkdirSync } from 'node:fs';
import path from 'node:path';

import Sqlite from 'better-sqlite3';

export type Connection = Sqlite.Database;

export const FARMS_FILE = 'farms.db';

// In each list, step n takes the schema from version n to n + 1. Released steps never change.
const FARM_MIGRATIONS = [
  `CREATE TABLE server (generation TEXT NOT NULL);
   INSERT INTO server VALUES (lower(hex(randomblob(16))));
   CREATE TABLE farms (
     id INTEGER PRIMARY KEY AUTOINCREMENT,
     token_hash TEXT NOT NULL UNIQUE,
     last_stamp INTEGER NOT NULL DEFAULT 0,
     size INTEGER NOT NULL DEFAULT 0
   );
   CREATE TABLE records (
     farm INTEGER NOT NULL,
     id TEXT NOT NULL,
     stamp INTEGER NOT NULL,
     updated_at TEXT NOT NULL,
     deleted INTEGER NOT NULL,
     payload TEXT NOT NULL
   );
   CREATE UNIQUE INDEX records_by_id ON records (farm, id);
   CREATE INDEX records_by_stamp ON records (farm, stamp);`,
  `ALTER TABLE farms ADD COLUMN format INTEGER NOT NULL DEFAULT 1;
   ALTER TABLE farms ADD COLUMN bytes INTEGER NOT NULL DEFAULT 0;
   ALTER TABLE farms ADD COLUMN pushes INTEGER NOT NULL DEFAULT 0;
   UPDATE farms SET bytes = (SELECT total(length(payload) + 100) FROM records WHERE farm = farms.id);
   CREATE TABLE marks (
     farm INTEGER NOT NULL,
     slot INTEGER NOT NULL,
     mark TEXT NOT NULL,
     PRIMARY KEY (farm, slot)
   ) WITHOUT ROWID;`,
];

const DELETED_MIGRATIONS = ['CREATE TABLE deleted (token_hash TEXT PRIMARY KEY) WITHOUT ROWID;'];

function open(file: string, migrations: readonly string[]): Connection {
  mkdirSync(path.dirname(file), { recursive: true, mode: 0o700 });
  const connection = new Sqlite(file);
  const version = connection.pragma('user_version', { simple: true }) as number;
  if (version > migrations.length) {
    connection.close();
    throw new Error(`${file} was written by a newer version`);
  }
  connection.pragma('journal_mode = WAL');
  // A reply promises that the push survives a power cut.
  connection.pragma('synchronous = FULL');
  connection.pragma('secure_delete = ON');
  // Writes even when there is nothing to migrate, so that a read-only folder fails at start.
  connection
    .transaction(() =>
      connection.exec(`${migrations.slice(version).join('\n')} PRAGMA user_version = ${migrations.length};`),
    )
    .immediate();
  return connection;
}

export const openFarms = (file: string): Connection => open(file, FARM_MIGRATIONS);

/** A file of its own, which no backup holds: restoring one must not bring a deleted farm back. */
export const openDeletedAccounts = (dataDir: string): Connection =>
  open(path.join(dataDir, 'deleted-accounts.db'), DELETED_MIGRATIONS);
