import { WIRE_LIMITS, wireSize, type SealedRecord } from '@/src/protocol/wire';
import { headRows, rowKey, tableOf, type Bucket } from '@/src/records/documents';
import { ALL_TABLES } from '@/src/records/format/tables';
import type { Command } from '@/src/records/journal';
import type { EverythingMark } from '@/src/records/outbox';
import { bucketRows } from '@/src/records/snapshot';
import type { Row } from '@/src/rules/records';
import { inSlices, pause } from '@/src/tasks/inSlices';

import { startOver } from './linkCommands';
import { bucketsLeft } from './pending';
import { NONCE_BYTES, seal } from './sealing';
import type { Session } from './session';

/** The server went back to an earlier state during the push, so the sync begins again with a pull. */
export class WentBack extends Error {}

function firstBatch(records: readonly SealedRecord[], most: number): SealedRecord[] {
  let bytes = 0;
  return records.slice(0, most).filter((record) => (bytes += wireSize(record)) <= WIRE_LIMITS.bytesPerCall);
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
  const { api, pushes, journal } = session;
  let { cursor = 0, mark, generation = null } = journal.snapshot.local.link ?? {};
  for (let left = records; left.length > 0;) {
    const batch = firstBatch(left, pushes.size);
    const reply = await session.call((token) =>
      pushes.timed(
        () => api.push(token, batch, mark),
        () => batch.length,
      ),
    );
    if (reply.wentBack || reply.generation !== generation) {
      await session.run((draft, link) => startOver(draft, link, reply));
      throw new WentBack();
    }
    // Where nothing but a push lies between the cursor and `next`, there is no need to pull it back.
    if (reply.before === cursor) cursor = reply.next;
    ({ mark, generation } = reply);
    left = left.slice(batch.length);
  }
  // The mark first: with an older one, the device would miss that the server has lost what the queue no longer holds.
  await session.run((draft, link) => draft.setLocal({ link: { ...link, cursor, mark } }));
  await session.run(acknowledge);
}

/** Month by month, so that an upload which breaks off goes on where it was. */
async function pushEverything(session: Session, mark: EverythingMark, onProgress: () => void): Promise<void> {
  const snapshot = await session.journal.loadAll();
  const buckets = bucketsLeft(snapshot, mark);
  async function sealPart(first: Row[]): Promise<{ sealed: SealedRecord[]; through: Bucket | 'done' }> {
    let rows = first;
    let through = '';
    for (const bucket of [...buckets]) {
      const more = bucketRows(snapshot, bucket);
      if (through && rows.length + more.length > session.pushes.size) break;
      rows = rows.concat(more);
      through = bucket;
      buckets.shift();
    }
    const end = buckets.length > 0 ? through : 'done';
    return { sealed: await sealAll(session, rows), through: end };
  }

  let coming: ReturnType<typeof sealPart> | null = sealPart(mark.sentThrough === null ? headRows(snapshot.head) : []);
  while (coming) {
    const { sealed, through }: Awaited<ReturnType<typeof sealPart>> = await coming;
    // The next part is sealed while the server stores this one.
    coming = through === 'done' ? null : pause().then(() => sealPart([]));
    await send(session, sealed, (draft) => draft.outbox.advance(mark, through));
    onProgress();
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

const parentsFirst = (keys: string[]): string[] =>
  ALL_TABLES.flatMap((table) => keys.filter((key) => tableOf(key) === table));

export async function pushChanges(session: Session, onProgress: () => void): Promise<void> {
  for (;;) {
    const { keys, everything } = await session.run(async ({ outbox }, link) => {
      await outbox.repair(link.queuedRevision);
      return outbox.read();
    });
    if (everything) await pushEverything(session, everything, onProgress);
    else if (keys.length > 0) await pushKeys(session, parentsFirst(keys).slice(0, session.pushes.size));
    else return;
    onProgress();
  }
}
