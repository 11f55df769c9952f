import { FORMAT } from '@/src/protocol/format';
import { monthOf } from '@/src/rules/calendar';
import { isTombstone, type Tables } from '@/src/rules/records';

import { PURGED, type Bucket, type Head } from './documents';
import type { DatedRow } from './format/tables';
import type { ReadBucket } from './snapshot';
import { tallyOf, type Tally } from './tally';

// Turns documents into text and back, and tells a whole one from a damaged one.

export type StoredHead = Partial<Head> & { format?: number };

export const headText = (head: Head): string => JSON.stringify({ ...head, format: FORMAT } satisfies StoredHead);

export function parseOrNull(text: string | undefined): unknown {
  try {
    return JSON.parse(text ?? 'null');
  } catch {
    return null;
  }
}

export function readTally(text: string | undefined): Tally | null {
  const tally = parseOrNull(text) as Partial<Tally> | null;
  return Array.isArray(tally?.categories) && Array.isArray(tally.locations) ? (tally as Tally) : null;
}

/** In a month's document an entry stands as it is, and a "stayed in" is wrapped. */
type Item = Tables['entry'] | { stayedIn: Tables['stayedIn'] };

export const bucketText = (rows: readonly DatedRow[]): string =>
  JSON.stringify(rows.map(({ table, record }): Item => (table === 'entry' ? record : { stayedIn: record })));

const rowOfItem = (item: Partial<{ id: string; stayedIn: Tables['stayedIn'] }> | null): DatedRow =>
  item?.stayedIn && !item.id
    ? { table: 'stayedIn', record: item.stayedIn }
    : { table: 'entry', record: item as Tables['entry'] };

function belongsIn(bucket: Bucket, { table, record }: DatedRow): boolean {
  if (typeof record?.id !== 'string' || typeof record.updatedAt !== 'string') return false;
  if (isTombstone(record)) return bucket === PURGED;
  if (typeof record.date !== 'string' || monthOf(record.date) !== bucket || !record.categoryId) return false;
  return table === 'stayedIn' || (!!record.locationId && !!record.kind);
}

const liveCount = ({ categories }: Tally): number => categories.reduce((sum, [, count]) => sum + count, 0);

/**
 * A bucket's records, and a tally that agrees with them. Of a damaged document it gives what can still be read,
 * and the tally then points to a new document: taking it for an empty one would let the next save overwrite it.
 */
export function readBucket(
  bucket: Bucket,
  text: string | undefined,
  stored: Tally | Pick<Tally, 'copy' | 'lost' | 'revision'>,
): ReadBucket {
  const parsed = parseOrNull(text);
  const rows = Array.isArray(parsed) ? parsed.map(rowOfItem).filter((row) => belongsIn(bucket, row)) : [];
  const expected = 'size' in stored ? stored : null;
  const whole = Array.isArray(parsed) && rows.length === parsed.length && rows.length >= (expected?.size ?? 0);
  if (whole && expected?.size === rows.length) return { rows, tally: expected };

  const found = tallyOf(rows, stored.revision, stored);
  if (whole) return { rows, tally: found };
  const missing = bucket === PURGED ? 0 : expected ? liveCount(expected) - liveCount(found) : 1;
  const aside = { copy: (stored.copy ?? 0) + 1, lost: (stored.lost ?? 0) + missing };
  return { rows, tally: tallyOf(rows, stored.revision, aside) };
}
