import { WIRE_LIMITS, wireSize } from '@/src/protocol/wire';
import type { Marked, PullReply, PushReply, SealedRecord } from '@/src/protocol/wire';

import type { Connection } from './databases';
import { createMarks } from './marks';
import { Refusal } from './refusal';

/** Who calls. A farm holds the latest format that was pushed to it, and refuses a device that knows less. */
export interface Caller {
  farm: number;
  format: number;
  mark: string | undefined;
}

export interface SealedRecords {
  push(caller: Caller, records: readonly SealedRecord[]): Marked<PushReply>;
  pull(caller: Caller, since: number, limit: number): Marked<PullReply>;
}

export interface FarmLimits {
  records: number;
  bytes: number;
}

interface FarmState {
  last_stamp: number;
  size: number;
  bytes: number;
  format: number;
  pushes: number;
}

type Stored = [id: string, updatedAt: string, deleted: number, payload: string, stamp: number];

/** For a record's id, stamps and indexes. */
const BYTES_BESIDE_PAYLOAD = 100;

export function createSealedRecords(farms: Connection, now: () => number, limits: FarmLimits): SealedRecords {
  const marks = createMarks(farms);
  const generation = farms.prepare<[], string>('SELECT generation FROM server').pluck();
  const farmState = farms.prepare<[number], FarmState>(
    'SELECT last_stamp, size, bytes, format, pushes FROM farms WHERE id = ?',
  );
  const saveFarmState = farms.prepare(
    'UPDATE farms SET last_stamp = ?, size = ?, bytes = ?, format = ?, pushes = ? WHERE id = ?',
  );
  const stored = farms
    .prepare<[number, string], [updatedAt: string, length: number]>(
      'SELECT updated_at, length(payload) FROM records WHERE farm = ? AND id = ?',
    )
    .raw();
  const store = farms.prepare('REPLACE INTO records VALUES (?, ?, ?, ?, ?, ?)');
  const after = farms
    .prepare<[number, number, number], Stored>(
      'SELECT id, updated_at, deleted, payload, stamp FROM records WHERE farm = ? AND stamp > ? ORDER BY stamp LIMIT ?',
    )
    .raw();

  function stateFor({ farm, format, mark }: Caller): FarmState & { wentBack: boolean } {
    const state = farmState.get(farm);
    if (!state) throw new Refusal('unauthorized');
    if (format < state.format) throw new Refusal('app_outdated');
    return { ...state, wentBack: mark !== undefined && !marks.knows(farm, mark) };
  }

  function push(caller: Caller, records: readonly SealedRecord[]): Marked<PushReply> {
    const { farm, format } = caller;
    const state = stateFor(caller);
    let { last_stamp: stamp, size, bytes, pushes } = state;
    for (const { id, updatedAt, deleted, payload } of records) {
      const known = stored.get(farm, id);
      // On a tie the server keeps what it has and devices take it, so all end up with the same version.
      if (known && Date.parse(updatedAt) <= Date.parse(known[0])) continue;
      if (!known && ++size > limits.records) throw new Refusal('farm_full');
      bytes += payload.length + (known ? -known[1] : BYTES_BESIDE_PAYLOAD);
      // The cursor is the server's own stamp: it only rises, whatever any clock says.
      stamp = Math.max(now(), stamp + 1);
      store.run(farm, id, stamp, updatedAt, Number(deleted), payload);
    }
    if (bytes > Math.max(limits.bytes, state.bytes)) throw new Refusal('farm_full');
    if (stamp !== state.last_stamp) marks.add(farm, ++pushes);
    if (stamp !== state.last_stamp || format > state.format)
      saveFarmState.run(stamp, size, bytes, format, pushes, farm);
    const reply = { before: state.last_stamp, next: stamp, generation: generation.get() ?? '' };
    return { ...reply, mark: marks.of(farm, pushes), wentBack: state.wentBack };
  }

  function pull(caller: Caller, since: number, limit: number): Marked<PullReply> {
    const { pushes, wentBack } = stateFor(caller);
    const rows = after.all(caller.farm, since, limit + 1);
    const records: SealedRecord[] = [];
    let next = since;
    let bytes = 0;
    for (const [id, updatedAt, deleted, payload, stamp] of rows) {
      const record = { id, updatedAt, deleted: deleted === 1, payload };
      bytes += wireSize(record);
      if (records.length === limit || bytes > WIRE_LIMITS.bytesPerCall) break;
      records.push(record);
      next = stamp;
    }
    const reply = { records, next, more: records.length < rows.length, generation: generation.get() ?? '' };
    return { ...reply, mark: marks.of(caller.farm, pushes), wentBack };
  }

  return { push: farms.transaction(push).immediate, pull: farms.transaction(pull) };
}
