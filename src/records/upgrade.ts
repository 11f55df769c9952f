import { FORMAT } from '@/src/protocol/format';
import { isTombstone } from '@/src/rules/records';

import type { Database } from './database/database';
import { ENTRIES, entriesKey, HEAD, headRows, headWith, LOCAL, TALLY, tallyOf } from './documents';
import type { Bucket, Local } from './documents';
import { TABLES, upgraded } from './format/tables';
import { headText, readBucket, readTally, type StoredHead } from './storedText';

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
  // What the earlier format had to set aside may open now.
  const again = local?.link?.setAside.length ? { ...local, link: { ...local.link, cursor: 0 } } : null;
  const documents: [string, string][] = [[HEAD, headText(headWith({}, headRows(head).map(upgraded)))]];
  return again ? [...documents, [LOCAL, JSON.stringify(again)]] : documents;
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
    const { entries, tally } = readBucket(bucket, text, before ?? { revision, copy });
    const current = entries.map((entry) => (isTombstone(entry) ? entry : TABLES.entry.upgrade(entry)));
    writes.set(TALLY + bucket, JSON.stringify(tallyOf(current, revision + 1, tally)));
    if ((tally.copy ?? 0) !== copy || current.some((entry, at) => entry !== entries[at]))
      writes.set(entriesKey(bucket, tally), JSON.stringify(current));
  }
  return writes;
}
