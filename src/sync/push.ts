import { WIRE_LIMITS, wireSize, type SealedRecord } from '@/src/protocol/wire';
import { headRows, rowKey, tableOf, type Bucket, type SyncLink } from '@/src/records/documents';
import type { Draft } from '@/src/records/draft';
import { factsAbout, stated } from '@/src/records/facts';
import { ALL_TABLES, rowOf } from '@/src/records/format/tables';
import type { Command } from '@/src/records/journal';
import type { EverythingMark } from '@/src/records/outbox';
import { bucketRows, type Snapshot } from '@/src/records/snapshot';
import { editStamp, followUpStamp } from '@/src/records/stamps';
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

/** A first upload is framed by two marks, so that no other device takes a part of it for the whole farm. */
function framed({ head, local }: Snapshot, rows: readonly Row[], isLast: boolean): readonly Row[] {
  const { link, deviceId = '', partial } = local;
  if (!link?.uploading) return rows;
  const updatedAt = editStamp(link.uploading, factsAbout(head, deviceId).get('uploading'));
  const begun = { ...stated('uploading', deviceId, true), updatedAt };
  const ended = { ...begun, value: false, updatedAt: followUpStamp(begun) };
  return [rowOf('fact', begun), ...rows, ...(isLast && !partial ? [rowOf('fact', ended)] : [])];
}

/** `acknowledge` runs once the server has all of them. With `isLast`, nothing was queued beside them. */
async function send(
  session: Session,
  records: readonly SealedRecord[],
  isLast: boolean,
  acknowledge: Command<void>,
): Promise<void> {
  const { api, pushes, journal } = session;
  let { cursor = 0, mark, generation = null } = journal.snapshot.local.link ?? {};
  const complete = isLast && !journal.snapshot.local.partial && { uploading: undefined };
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
  await session.run((draft, link) => draft.setLocal({ link: { ...link, cursor, mark, ...complete } }));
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
    return { sealed: await sealAll(session, framed(snapshot, rows, end === 'done')), through: end };
  }

  let coming: ReturnType<typeof sealPart> | null = sealPart(mark.sentThrough === null ? headRows(snapshot.head) : []);
  while (coming) {
    const { sealed, through }: Awaited<ReturnType<typeof sealPart>> = await coming;
    // The next part is sealed while the server stores this one.
    coming = through === 'done' ? null : pause().then(() => sealPart([]));
    await send(session, sealed, through === 'done', (draft) => draft.outbox.advance(mark, through));
    onProgress();
  }
}

const parentsFirst = (keys: string[]): string[] =>
  ALL_TABLES.flatMap((table) => keys.filter((key) => tableOf(key) === table));

const ROOM_FOR_MARKS = 2;

async function pushKeys(session: Session, queued: string[]): Promise<void> {
  const keys = parentsFirst(queued).slice(0, session.pushes.size - ROOM_FOR_MARKS);
  const isLast = keys.length === queued.length;
  const rows = await session.run(async (draft) => {
    const found = await draft.find(keys);
    // The queue is written before the record, so a failed save leaves a key with nothing behind it.
    await draft.outbox.remove(keys.filter((_key, index) => !found[index]));
    return found.filter((row) => row !== undefined);
  });
  await send(session, await sealAll(session, framed(session.journal.snapshot, rows, isLast)), isLast, async (draft) => {
    const current = await draft.find(rows.map(rowKey));
    // What was edited during the push stays queued.
    await draft.outbox.remove(
      rows.filter(({ record }, index) => current[index]?.record.updatedAt === record.updatedAt).map(rowKey),
    );
  });
}

function queueUpgradedHead(draft: Draft, link: SyncLink): void {
  for (const row of headRows(draft.head)) draft.put(row);
  draft.setLocal({ link: { ...link, headUnsent: undefined } });
}

export async function pushChanges(session: Session, onProgress: () => void): Promise<void> {
  if (session.journal.snapshot.local.link?.headUnsent) await session.run(queueUpgradedHead);
  for (;;) {
    const { keys, everything } = await session.run(async ({ outbox }, link) => {
      await outbox.repair(link.queuedRevision);
      return outbox.read();
    });
    const { link, partial } = session.journal.snapshot.local;
    if (everything) await pushEverything(session, everything, onProgress);
    else if (keys.length > 0 || (link?.uploading && !partial)) await pushKeys(session, keys);
    else return;
    onProgress();
  }
}
