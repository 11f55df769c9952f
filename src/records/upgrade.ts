import { FORMAT } from '@/src/protocol/format';

import type { Database } from './database/database';
import { ENTRIES, entriesKey, HEAD, headRows, headWith, LOCAL, TALLY, type Bucket, type Local } from './documents';
import { isDated } from './format/tables';
import { upgraded } from './format/wholes';
import type { ReadBucket } from './snapshot';
import { bucketText, headText, readBucket, readTally, type StoredHead } from './storedText';
import { tallyOf } from './tally';

type Documents = ReadonlyMap<string, string>;

/** The highest copy of each bucket that has a document. */
export function copiesAmong(keys: readonly string[]): Map<Bucket, number> {
  const copies = new Map<Bucket, number>();
  for (const key of keys) {
    const [bucket, copy = 0] = key.slice(ENTRIES.length).split('+');
    copies.set(bucket, Math.max(Number(copy), copies.get(bucket) ?? 0));
  }
  return copies;
}

function upgradedIndex(head: StoredHead, index: Documents): [string, string][] {
  const local = JSON.parse(index.get(LOCAL) ?? 'null') as Local | null;
  const documents: [string, string][] = [[HEAD, headText(headWith({}, headRows(head).flatMap(upgraded)))]];
  if (!local?.link) return documents;
  // What the earlier format had to set aside may open now.
  const link = { ...local.link, cursor: local.link.setAside.length > 0 ? 0 : local.link.cursor, headUnsent: true };
  return [...documents, [LOCAL, JSON.stringify({ ...local, link } satisfies Local)]];
}

export function upgradedBucket({ rows, tally }: ReadBucket, revision: number): ReadBucket {
  const current = rows.flatMap(upgraded).filter(isDated);
  return { rows: current, tally: tallyOf(current, revision, tally) };
}

/**
 * The documents to write, as one, so that SQLite or IndexedDB holds today's format and every month has its tally.
 * Empty if there is nothing to do.
 */
export async function upgradeOf(database: Database, index: Documents, revision: number): Promise<Documents> {
  const head = JSON.parse(index.get(HEAD) ?? 'null') as StoredHead | null;
  const outdated = head !== null && head.format !== FORMAT;
  const writes = new Map(outdated ? upgradedIndex(head, index) : []);

  for (const [bucket, copy] of copiesAmong(await database.keys(ENTRIES, `${ENTRIES}~`))) {
    const before = readTally(index.get(TALLY + bucket));
    if (before && !outdated) continue;
    const key = entriesKey(bucket, { copy });
    const text = (await database.read(key, key)).documents.get(key);
    const read = readBucket(bucket, text, before ?? { revision, copy });
    const { rows, tally } = upgradedBucket(read, revision + 1);
    writes.set(TALLY + bucket, JSON.stringify(tally));
    if ((tally.copy ?? 0) !== copy || rows.some(({ record }, at) => record !== read.rows[at].record))
      writes.set(entriesKey(bucket, tally), bucketText(rows));
  }
  return writes;
}
