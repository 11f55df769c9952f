import type { Row } from '@/src/rules/records';
import { inSlices } from '@/src/tasks/inSlices';

import { bucketOf, headWith, rowKey, type Bucket, type Head, type Local } from './documents';
import { isDated, type DatedRow } from './format/tables';
import type { Changes, RecordCache } from './recordCache';
import { bucketRows, withBuckets, type ReadBucket, type Snapshot } from './snapshot';
import { tallyOf } from './tally';

/** The records that a draft has written, laid over those that are stored. */
export class PendingChanges {
  readonly rows = new Map<string, Row>();
  local: Local;
  private latestHead: Head;
  private headRowsWaiting: Row[] = [];
  private readonly buckets = new Map<Bucket, ReadBucket>();
  /** The buckets that a record has entered or left since they were last put together. */
  private readonly outdated = new Set<Bucket>();
  private readonly found = new Map<Bucket, number>();
  private laidOver: { stored: Snapshot; result: Snapshot } | null = null;

  constructor(private readonly cache: RecordCache) {
    this.latestHead = cache.snapshot.head;
    this.local = cache.snapshot.local;
  }

  get head(): Head {
    if (this.headRowsWaiting.length > 0) this.latestHead = headWith(this.latestHead, this.headRowsWaiting.splice(0));
    return this.latestHead;
  }

  /** Gives the record's key. */
  store(row: Row): string {
    const key = rowKey(row);
    const before = this.rows.get(key) ?? this.cache.row(key);
    this.rows.set(key, row);
    if (isDated(row)) this.outdated.add(bucketOf(row));
    else this.headRowsWaiting.push(row);
    if (before && isDated(before)) this.outdated.add(bucketOf(before));
    return key;
  }

  noteFound(bucket: Bucket, count: number): void {
    this.found.set(bucket, (this.found.get(bucket) ?? 0) + count);
    this.outdated.add(bucket);
  }

  async applied(): Promise<Changes> {
    if (this.outdated.size > 0) await this.rebuildBuckets();
    const stored = this.cache.snapshot;
    if (this.laidOver?.stored !== stored) this.laidOver = { stored, result: withBuckets(stored, this.buckets) };
    return {
      next: { ...this.laidOver.result, head: this.head, local: this.local },
      buckets: this.buckets,
      rows: this.rows,
    };
  }

  private async rebuildBuckets(): Promise<void> {
    const written = new Map<Bucket, DatedRow[]>([...this.outdated].map((bucket) => [bucket, []]));
    await this.cache.load(written.keys());
    const replaced = new Set<Row | undefined>();
    await inSlices([...this.rows], ([key, row]) => {
      if (isDated(row)) written.get(bucketOf(row))?.push(row);
      replaced.add(this.cache.row(key));
    });
    const { snapshot } = this.cache;
    const rebuild = ([bucket, fresh]: [Bucket, DatedRow[]]): void => {
      const rows = bucketRows(snapshot, bucket)
        .filter((row) => !replaced.has(row))
        .concat(fresh);
      const { copy, lost = 0 } = snapshot.tallies.get(bucket) ?? {};
      const tally = tallyOf(rows, snapshot.revision + 1, { copy, lost: lost - (this.found.get(bucket) ?? 0) });
      this.buckets.set(bucket, { rows, tally });
    };
    await inSlices([...written], rebuild, { step: 1 });
    this.outdated.clear();
    this.laidOver = null;
  }
}
