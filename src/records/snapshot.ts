import { weakMapMemoize } from 'reselect';

import type { Month } from '@/src/rules/calendar';
import { isLive, type Entry, type Row, type Tables } from '@/src/rules/records';

import { headRows, headWith, type Bucket, type Head, type Local, type Tally } from './documents';
import { followMerges, mergesOf, type Merges } from './merges';

/** What is on disk at one revision, as far as it has been read. Parts that did not change keep their identity. */
export interface Snapshot {
  revision: number;
  head: Head;
  local: Local;
  tallies: ReadonlyMap<Bucket, Tally>;
  buckets: ReadonlyMap<Bucket, readonly Tables['entry'][]>;
}

export const UNREAD: Snapshot = {
  revision: -1,
  head: headWith({}, []),
  local: { link: null, storeAnswer: false },
  tallies: new Map(),
  buckets: new Map(),
};

export const hasPremium = ({ head }: Snapshot): boolean => head.premium?.active ?? false;

/** A month without a tally is empty, so there is nothing to wait for. */
export const holdsMonths = ({ tallies, buckets }: Snapshot, months: readonly Month[]): boolean =>
  months.every((month) => buckets.has(month) || !tallies.has(month));

const NONE: readonly Entry[] = [];

const liveAmong = weakMapMemoize((stored: readonly Tables['entry'][], merges: Merges): readonly Entry[] =>
  stored.filter(isLive<Entry>).map((entry) => followMerges('entry', entry, merges)),
);

/** Each points to the category and location that stand for its own. Keeps its identity until the month changes. */
export function liveEntriesOf({ buckets, head }: Snapshot, month: Month): readonly Entry[] {
  const stored = buckets.get(month);
  return stored ? liveAmong(stored, mergesOf(head)) : NONE;
}

export const liveEntries = (snapshot: Snapshot, months: readonly Month[]): Entry[] =>
  months.flatMap((month) => liveEntriesOf(snapshot, month));

/** Deleted and purged entries too. */
export const bucketRows = ({ buckets }: Snapshot, bucket: Bucket): Row[] =>
  (buckets.get(bucket) ?? []).map((record) => ({ table: 'entry', record }));

/** Of a snapshot with every month read. */
export const everyRow = (snapshot: Snapshot): Row[] => [
  ...headRows(snapshot.head),
  ...[...snapshot.tallies.keys()].flatMap((bucket) => bucketRows(snapshot, bucket)),
];
