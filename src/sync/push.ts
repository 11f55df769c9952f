import { WIRE_LIMITS, wireSize, type PushReply, type SealedRecord } from '@/src/protocol/wire';
import { headRows, rowKey, type Bucket } from '@/src/records/documents';
import type { Command } from '@/src/records/journal';
import type { EverythingMark, Queue } from '@/src/records/outbox';
import { bucketRows, type Snapshot } from '@/src/records/snapshot';
import type { Row } from '@/src/rules/records';
import { inSlices, pause } from '@/src/tasks/inSlices';

import { NONCE_BYTES, seal } from './sealing';
import type { Session } from './session';

function inBatches(records: readonly SealedRecord[]): SealedRecord[][] {
  const batches: SealedRecord[][] = [];
  let bytes = Infinity;
  for (const record of records) {
    bytes += wireSize(record);
    if (bytes > WIRE_LIMITS.bytesPerCall || batches[batches.length - 1].length === WIRE_LIMITS.recordsPerCall) {
      batches.push([]);
      bytes = wireSize(record);
    }
    batches[batches.length - 1].push(record);
  }
  return batches;
}

const NONCES_AT_ONCE = 2000;

function sealAll({ journal, keys }: Session, rows: readonly Row[]): Promise<SealedRecord[]> {
  let nonces: Uint8Array;
  return inSlices(rows, (row, index) => {
    const at = (index % NONCES_AT_ONCE) * NONCE_BYTES;
    if (at === 0) nonces = journal.platform.randomBytes(Math.min(NONCES_AT_ONCE, rows.length - index) * NONCE_BYTES);
    return seal(row, keys.recordKey, nonces.subarray(at, at + NONCE_BYTES));
  });
}

/** `acknowledge` runs once the server has all of them. */
async function send(session: Session, records: readonly SealedRecord[], acknowledge: Command<void>): Promise<void> {
  const replies: PushReply[] = [];
  for (const batch of inBatches(records)) replies.push(await session.call((token) => session.api.push(token, batch)));
  await session.run(async (draft, link) => {
    await acknowledge(draft);
    // Where nothing but a push lies between the cursor and `next`, there is no need to pull it back.
    const cursor = replies.reduce(
      (at, { before, next, generation }) => (before === at && generation === link.generation ? next : at),
      link.cursor,
    );
    draft.setLocal({ link: { ...link, cursor } });
  });
}

const bucketsLeft = ({ tallies }: Snapshot, { sentThrough }: EverythingMark): Bucket[] =>
  [...tallies.keys()].filter((bucket) => bucket > (sentThrough ?? '')).sort();

export function pendingCount(snapshot: Snapshot, { keys, everything }: Queue): number {
  if (!everything) return keys.length;
  const ofHead = everything.sentThrough === null ? headRows(snapshot.head).length : 0;
  return bucketsLeft(snapshot, everything).reduce(
    (sum, bucket) => sum + (snapshot.tallies.get(bucket)?.size ?? 0),
    keys.length + ofHead,
  );
}

/** Month by month, so that an upload which breaks off goes on where it was. */
async function pushEverything(session: Session, mark: EverythingMark, onProgress: () => void): Promise<void> {
  const snapshot = await session.journal.loadAll();
  const parts: { rows: Row[]; through: Bucket | null }[] = [
    { rows: mark.sentThrough === null ? headRows(snapshot.head) : [], through: null },
  ];
  for (const bucket of bucketsLeft(snapshot, mark)) {
    const rows = bucketRows(snapshot, bucket);
    const last = parts[parts.length - 1];
    if (last.through !== null && last.rows.length + rows.length > WIRE_LIMITS.recordsPerCall)
      parts.push({ rows, through: bucket });
    else Object.assign(last, { rows: last.rows.concat(rows), through: bucket });
  }
  let sealed = await sealAll(session, parts[0].rows);
  for (const [index, { through }] of parts.entries()) {
    const next = parts.at(index + 1);
    // The next part is sealed while the server stores this one.
    const sealingNext = pause().then(() => sealAll(session, next?.rows ?? []));
    await send(session, sealed, (draft) => draft.outbox.advance(mark, next && through ? through : 'done'));
    onProgress();
    sealed = await sealingNext;
  }
}

async function pushKeys(session: Session, keys: string[]): Promise<void> {
  const rows = await session.run(async (draft) => {
    const found = await draft.find(keys);
    // The queue is written before the record, so a failed save leaves a key with nothing behind it.
    await draft.outbox.remove(keys.filter((_key, index) => !found[index]));
    return found.filter((row) => row !== undefined);
  });
  await send(session, await sealAll(session, rows), async (draft) => {
    const current = await draft.find(rows.map(rowKey));
    // What was edited during the push stays queued.
    await draft.outbox.remove(
      rows.filter(({ record }, index) => current[index]?.record.updatedAt === record.updatedAt).map(rowKey),
    );
  });
}

export async function pushChanges(session: Session, onProgress: () => void): Promise<void> {
  for (;;) {
    const { keys, everything } = await session.run(async ({ outbox }, link) => {
      await outbox.repair(link.queuedRevision);
      return outbox.read();
    });
    if (everything) await pushEverything(session, everything, onProgress);
    else if (keys.length > 0) await pushKeys(session, keys.slice(0, WIRE_LIMITS.recordsPerCall));
    else return;
    onProgress();
  }
}
