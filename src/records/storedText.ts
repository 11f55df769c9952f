import { FORMAT } from '@/src/protocol/format';
import { monthOf } from '@/src/rules/calendar';
import { isTombstone, type Tables } from '@/src/rules/records';

import { PURGED, tallyOf, type Bucket, type Head, type Tally } from './documents';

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

function belongsIn(bucket: Bucket, entry: Tables['entry'] | null): entry is Tables['entry'] {
  if (typeof entry?.id !== 'string' || typeof entry.updatedAt !== 'string') return false;
  if (isTombstone(entry)) return bucket === PURGED;
  const { date, categoryId, locationId, kind } = entry;
  return typeof date === 'string' && monthOf(date) === bucket && !!categoryId && !!locationId && !!kind;
}

const liveCount = ({ categories }: Tally): number => categories.reduce((sum, [, count]) => sum + count, 0);

/**
 * A bucket's entries, and a tally that agrees with them. Of a damaged document it gives what can still be read,
 * and the tally then points to a new document: taking it for an empty one would let the next save overwrite it.
 */
export function readBucket(
  bucket: Bucket,
  text: string | undefined,
  stored: Tally | Pick<Tally, 'copy' | 'lost' | 'revision'>,
): { entries: Tables['entry'][]; tally: Tally } {
  const parsed = parseOrNull(text);
  const entries = Array.isArray(parsed) ? parsed.filter((entry) => belongsIn(bucket, entry)) : [];
  const expected = 'size' in stored ? stored : null;
  const whole = Array.isArray(parsed) && entries.length === parsed.length && entries.length >= (expected?.size ?? 0);
  if (whole && expected?.size === entries.length) return { entries, tally: expected };

  const found = tallyOf(entries, stored.revision, stored);
  if (whole) return { entries, tally: found };
  const missing = bucket === PURGED ? 0 : expected ? liveCount(expected) - liveCount(found) : 1;
  const aside = { copy: (stored.copy ?? 0) + 1, lost: (stored.lost ?? 0) + missing };
  return { entries, tally: tallyOf(entries, stored.revision, aside) };
}
