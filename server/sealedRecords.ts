import { WIRE_LIMITS, wireSize, type PullReply, type PushReply, type SealedRecord } from '@/src/protocol/wire';

import type { Connection } from './databases';
import { Refusal } from './refusal';

/** `format` is the device's. A farm holds the latest that was pushed to it, and refuses a device that knows less. */
export interface SealedRecords {
  push(farm: number, format: number, records: readonly SealedRecord[]): PushReply;
  pull(farm: number, format: number, since: number): PullReply;
}

interface FarmState {
  last_stamp: number;
  size: number;
  format: number;
}

type Stored = [id: string, updatedAt: string, deleted: number, payload: string, stamp: number];

export function createSealedRecords(farms: Connection, now: () => number, recordsPerFarm: number): SealedRecords {
  const generation = farms.prepare<[], string>('SELECT generation FROM server').pluck();
  const farmState = farms.prepare<[number], FarmState>('SELECT last_stamp, size, format FROM farms WHERE id = ?');
  const saveFarmState = farms.prepare('UPDATE farms SET last_stamp = ?, size = ?, format = ? WHERE id = ?');
  const storedAt = farms
    .prepare<[number, string], string>('SELECT updated_at FROM records WHERE farm = ? AND id = ?')
    .pluck();
  const store = farms.prepare('REPLACE INTO records VALUES (?, ?, ?, ?, ?, ?)');
  const after = farms
    .prepare<[number, number, number], Stored>(
      'SELECT id, updated_at, deleted, payload, stamp FROM records WHERE farm = ? AND stamp > ? ORDER BY stamp LIMIT ?',
    )
    .raw();

  function stateFor(farm: number, format: number): FarmState {
    const state = farmState.get(farm);
    if (!state) throw new Refusal('unauthorized');
    if (format < state.format) throw new Refusal('app_outdated');
    return state;
  }

  function push(farm: number, format: number, records: readonly SealedRecord[]): PushReply {
    const state = stateFor(farm, format);
    let { last_stamp: stamp, size } = state;
    for (const { id, updatedAt, deleted, payload } of records) {
      const known = storedAt.get(farm, id);
      // On a tie the server keeps what it has and devices take it, so all end up with the same version.
      if (known !== undefined && Date.parse(updatedAt) <= Date.parse(known)) continue;
      if (known === undefined && ++size > recordsPerFarm) throw new Refusal('farm_full');
      // The cursor is the server's own stamp: it only rises, whatever any clock says.
      stamp = Math.max(now(), stamp + 1);
      store.run(farm, id, stamp, updatedAt, Number(deleted), payload);
    }
    if (stamp !== state.last_stamp || format > state.format) saveFarmState.run(stamp, size, format, farm);
    return { before: state.last_stamp, next: stamp, generation: generation.get() ?? '' };
  }

  function pull(farm: number, format: number, since: number): PullReply {
    stateFor(farm, format);
    const rows = after.all(farm, since, WIRE_LIMITS.recordsPerCall + 1);
    const records: SealedRecord[] = [];
    let next = since;
    let bytes = 0;
    for (const [id, updatedAt, deleted, payload, stamp] of rows) {
      const record = { id, updatedAt, deleted: deleted === 1, payload };
      bytes += wireSize(record);
      if (records.length === WIRE_LIMITS.recordsPerCall || bytes > WIRE_LIMITS.bytesPerCall) break;
      records.push(record);
      next = stamp;
    }
    return { records, next, more: records.length < rows.length, generation: generation.get() ?? '' };
  }

  return { push: farms.transaction(push).immediate, pull: farms.transaction(pull) };
}
