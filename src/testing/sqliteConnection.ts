import type Sqlite from 'better-sqlite3';

import type { SqliteConnection } from '@/src/records/database/sqliteDatabase';

/** A real SQLite behind expo-sqlite's calls. */
export function asExpoConnection(sqlite: Sqlite.Database): SqliteConnection {
  return {
    execAsync: async (sql) => void sqlite.exec(sql),
    runAsync: async (sql, params) => sqlite.prepare(sql).run(params),
    getAllAsync: async <R>(sql: string, params: unknown[]) => sqlite.prepare(sql).all(params) as R[],
  };
}
