import { weakMapMemoize } from 'reselect';

import type { Month } from '@/src/rules/calendar';
import { withoutTwins } from '@/src/rules/herd/stays';
import type { Entry, Records, Row, StayedIn } from '@/src/rules/records';

import { headRows, headWith, type Bucket, type Head, type Local } from './documents';
import type { DatedRow } from './format/tables';
import { followMerges, mergesOf, type Merges } from './merges';
import type { Tally } from './tally';

/** What is on disk at one revision, as far as it has been read. Parts that did not change keep their identity. */
export interface Snapshot {
  revision: number;
  head: Head;
  local: Local;
  tallies: ReadonlyMap<Bucket, Tally>;
  buckets: ReadonlyMap<Bucket, readonly DatedRow[]>;
}

export const UNREAD: Snapshot = {
  revision: -1,
  head: headWith({}, []),
  local: { link: null, storeAnswer: false },
  tallies: new Map(),
  buckets: new Map(),
};

export interface ReadBucket {
  rows: readonly DatedRow[];
  tally: Tally;
}

/** A month that was never written has no tally. */
export type ReadBuckets = ReadonlyMap<Bucket, Pick<ReadBucket, 'rows'> & Partial<ReadBucket>>;

export function withBuckets(snapshot: Snapshot, changed: ReadBuckets): Snapshot {
  if (changed.size === 0) return snapshot;
  const buckets = new Map(snapshot.buckets);
  const newTallies: [Bucket, Tally][] = [];
  for (const [bucket, { rows, tally }] of changed) {
    buckets.set(bucket, rows);
    if (tally && tally !== snapshot.tallies.get(bucket)) newTallies.push([bucket, tally]);
  }
  const tallies = newTallies.length > 0 ? new Map([...snapshot.tallies, ...newTallies]) : snapshot.tallies;
  return { ...snapshot, buckets, tallies };
}

export const hasPremium = ({ head }: Snapshot): boolean => head.premium?.active ?? false;

/** A month without a tally is empty, so there is nothing to wait for. */
export const holdsMonths = ({ tallies, buckets }: Snapshot, months: readonly Month[]): boolean =>
  months.every((month) => buckets.has(month) || !tallies.has(month));

const NO_ROWS: readonly DatedRow[] = [];

/** Deleted and purged records too. */
export const bucketRows = ({ buckets }: Snapshot, bucket: Bucket): readonly DatedRow[] =>
  buckets.get(bucket) ?? NO_ROWS;

const liveAmong = weakMapMemoize((stored: readonly DatedRow[], wanted: DatedRow['table'], merges: Merges) =>
  stored
    .filter(({ table, record }) => table === wanted && !record.deleted)
    .map(({ record }) => followMerges(wanted, record as Entry | StayedIn, merges)),
);

/** Each points to the category and location that stand for its own. Entries are here with their twins. */
export const liveRecordsOf = <T extends DatedRow['table']>(
  snapshot: Snapshot,
  table: T,
  month: Month,
): readonly Records[T][] => liveAmong(bucketRows(snapshot, month), table, mergesOf(snapshot.head)) as Records[T][];

const shownAmong = weakMapMemoize(withoutTwins);

/** As the farmer sees them. Keeps its identity until the month changes. */
export const liveEntriesOf = (snapshot: Snapshot, month: Month): readonly Entry[] =>
  shownAmong(liveRecordsOf(snapshot, 'entry', month));

export const liveEntries = (snapshot: Snapshot, months: readonly Month[]): Entry[] =>
  ([] as Entry[]).concat(...months.map((month) => liveEntriesOf(snapshot, month)));

/** Of a snapshot with every month read. */
export const everyRow = (snapshot: Snapshot): Row[] => [
  ...headRows(snapshot.head),
  ...[...snapshot.tallies.keys()].flatMap((bucket) => bucketRows(snapshot, bucket)),
];
