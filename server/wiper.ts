import { setImmediate, setTimeout } from 'node:timers/promises';

import type { Connection } from './databases';

const MOST_ROWS_PER_STEP = 200;
const RETRY_MS = 250;

const isDiskFull = (error: unknown): boolean => (error as { code?: string }).code === 'SQLITE_FULL';

/** Moves the write-ahead log into the database and empties it. False while a backup is reading. */
function emptyLog(farms: Connection): boolean {
  const patience = farms.pragma('busy_timeout', { simple: true }) as number;
  farms.pragma('busy_timeout = 0');
  try {
    return farms.pragma('wal_checkpoint(TRUNCATE)', { simple: true }) === 0;
  } finally {
    farms.pragma(`busy_timeout = ${patience}`);
  }
}

/**
 * Overwrites all that a farm has stored. It goes in small steps, which need next to no room on the disk and
 * let other farms' calls in between, and it tries until it is done. False if the database was closed first.
 */
export async function wipeFarm(farms: Connection, farm: number): Promise<boolean> {
  const removeSome = farms.transaction((rows: number): boolean =>
    [
      'DELETE FROM records WHERE rowid IN (SELECT rowid FROM records WHERE farm = @farm ORDER BY stamp LIMIT @rows)',
      'DELETE FROM marks WHERE farm = @farm AND slot IN (SELECT slot FROM marks WHERE farm = @farm LIMIT @rows)',
    ].some((sql) => farms.prepare(sql).run({ farm, rows }).changes > 0),
  );

  let rows = MOST_ROWS_PER_STEP;
  let reported = false;
  while (farms.open) {
    try {
      const emptied = emptyLog(farms);
      if (removeSome.immediate(rows)) await setImmediate();
      else if (!emptied) await setTimeout(RETRY_MS);
      else {
        // The farm's row goes last, so that a restart takes the work up again.
        farms.prepare('DELETE FROM farms WHERE id = ?').run(farm);
        return true;
      }
    } catch (error) {
      if (isDiskFull(error) && rows > 1) rows = Math.ceil(rows / 4);
      else {
        if (!reported) console.error(`A deleted farm cannot be wiped yet: ${(error as Error).message}`);
        reported = true;
        await setTimeout(RETRY_MS);
      }
    }
  }
  return false;
}
