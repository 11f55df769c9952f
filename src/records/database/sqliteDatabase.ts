import { NewerDatabase, StaleRevision, type Database } from './database';

type Value = string | number;

/** The part of expo-sqlite's connection that is used here. */
export interface SqliteConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, params: Value[]): Promise<{ changes: number }>;
  getAllAsync<R>(sql: string, params: Value[]): Promise<R[]>;
}

/** Step n takes the schema from version n to n + 1. Released steps never change. */
const MIGRATIONS: readonly string[] = [
  `CREATE TABLE documents (key TEXT PRIMARY KEY, body TEXT NOT NULL);
   CREATE TABLE revision (value INTEGER NOT NULL);
   INSERT INTO revision VALUES (0);`,
  // Formats 2 and 3 change documents only. The version rises so that an earlier release cannot write to them.
  '',
  '',
];

/** Not expo-sqlite's own: on a full disk SQLite has rolled back already, and its second rollback hides the cause. */
async function inTransaction(connection: SqliteConnection, task: () => Promise<void>): Promise<void> {
  await connection.execAsync('BEGIN');
  try {
    await task();
    await connection.execAsync('COMMIT');
  } catch (error) {
    await connection.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

export async function openSqliteDatabase(connection: SqliteConnection): Promise<Database> {
  const [{ user_version: version }] = await connection.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  if (version > MIGRATIONS.length) throw new NewerDatabase(`Schema version ${version}`);
  await connection.execAsync('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA secure_delete = ON;');
  if (version < MIGRATIONS.length) {
    await inTransaction(connection, () =>
      connection.execAsync(`${MIGRATIONS.slice(version).join('\n')} PRAGMA user_version = ${MIGRATIONS.length};`),
    );
  }

  const revision = async (): Promise<number> =>
    (await connection.getAllAsync<{ value: number }>('SELECT value FROM revision', []))[0].value;

  return {
    revision,
    async read(first, last) {
      const rows = await connection.getAllAsync<{ key: string; body: string }>(
        'SELECT key, body FROM documents WHERE key BETWEEN ? AND ? ORDER BY key',
        [first, last],
      );
      return { revision: await revision(), documents: new Map(rows.map(({ key, body }) => [key, body])) };
    },
    async keys(first, last) {
      const sql = 'SELECT key FROM documents WHERE key BETWEEN ? AND ? ORDER BY key';
      return (await connection.getAllAsync<{ key: string }>(sql, [first, last])).map(({ key }) => key);
    },
    write: (expected, documents) =>
      inTransaction(connection, async () => {
        const { changes } = await connection.runAsync('UPDATE revision SET value = value + 1 WHERE value = ?', [
          expected,
        ]);
        if (changes === 0) throw new StaleRevision();
        for (const document of documents)
          await connection.runAsync('REPLACE INTO documents (key, body) VALUES (?, ?)', document);
      }),
    async erase() {
      await inTransaction(connection, () =>
        connection.execAsync('DELETE FROM documents; UPDATE revision SET value = value + 1;'),
      );
      // The write-ahead log would still hold the old pages.
      await connection.execAsync('PRAGMA wal_checkpoint(TRUNCATE)');
    },
  };
}
