import type { Row } from '@/src/rules/records';
import { inSlices } from '@/src/tasks/inSlices';

import { StaleRevision, type Database } from './database/database';
import { entriesKey, HEAD, headRows, headWith, INDEX, LOCAL, rowKey, TALLY } from './documents';
import type { Bucket, Head, Local } from './documents';
import { bucketRows, UNREAD, withBuckets, type ReadBucket, type ReadBuckets, type Snapshot } from './snapshot';
import { bucketText, headText, readBucket, readTally } from './storedText';
import type { Tally } from './tally';
import { upgradeOf } from './upgrade';

/** What one write changes. */
export interface Changes {
  /** The state that it leads to. */
  next: Snapshot;
  buckets: ReadonlyMap<Bucket, ReadBucket>;
  rows: ReadonlyMap<string, Row>;
}

/** Mirrors the database in memory. Months are read on demand, so a start costs the same after ten years as after one. */
export class RecordCache {
  snapshot: Snapshot = UNREAD;
  private indexTexts: ReadonlyMap<string, string> = new Map();
  private readonly rows = new Map<string, Row>();

  constructor(private readonly database: Database) {}

  /** Looks among the records read so far. */
  row(key: string): Row | undefined {
    return this.rows.get(key);
  }

  /** Catches up with what other tabs wrote. The first time, it upgrades what an earlier release wrote. */
  async refresh(): Promise<void> {
    if (this.snapshot !== UNREAD && (await this.database.revision()) === this.snapshot.revision) return;
    const { revision, documents } = await this.database.read(INDEX, `${INDEX}~`);
    const upgrade = this.snapshot === UNREAD ? await upgradeOf(this.database, documents, revision) : null;
    if (upgrade?.size) return this.database.write(revision, upgrade).then(() => this.refresh());

    const changed = [...this.snapshot.buckets.keys()].filter(
      (bucket) => documents.get(TALLY + bucket) !== this.indexTexts.get(TALLY + bucket),
    );
    await this.adopt({ ...this.snapshot, revision, ...this.parseIndex(documents) }, changed);
    this.indexTexts = documents;
  }

  async load(wanted: Iterable<Bucket>): Promise<void> {
    const missing = [...new Set(wanted)].filter((bucket) => !this.snapshot.buckets.has(bucket));
    if (missing.length > 0) await this.adopt(this.snapshot, missing);
  }

  async inspect(bucket: Bucket): Promise<void> {
    if (this.snapshot.buckets.has(bucket)) return;
    const read = await this.readBuckets([bucket], this.snapshot);
    if (read.get(bucket)?.tally !== this.snapshot.tallies.get(bucket)) await this.load([bucket]);
  }

  /** Memory changes only once the write is on disk. */
  async write({ next, buckets, rows }: Changes): Promise<void> {
    const before = this.snapshot;
    const index = new Map<string, string>();
    const bodies = new Map<string, string>();
    if (next.head !== before.head) index.set(HEAD, headText(next.head));
    if (next.local !== before.local) index.set(LOCAL, JSON.stringify(next.local));
    const toText = ([bucket, read]: [Bucket, ReadBucket]): void => {
      index.set(TALLY + bucket, JSON.stringify(read.tally));
      bodies.set(entriesKey(bucket, read.tally), bucketText(read.rows));
    };
    await inSlices([...buckets], toText, { step: 1 });
    if (index.size === 0) return;
    await this.database.write(before.revision, new Map([...index, ...bodies]));

    rows.forEach((row, key) => this.rows.set(key, row));
    this.indexTexts = new Map([...this.indexTexts, ...index]);
    this.snapshot = { ...next, revision: before.revision + 1 };
  }

  async erase(): Promise<void> {
    await this.database.erase();
    await this.refresh();
  }

  private parseIndex(documents: ReadonlyMap<string, string>): Pick<Snapshot, 'head' | 'local' | 'tallies'> {
    const { head, local, tallies: known } = this.snapshot;
    const unchanged = (key: string): boolean => documents.get(key) === this.indexTexts.get(key);
    const tallies = new Map<Bucket, Tally>();
    for (const [key, text] of documents) {
      const bucket = key.slice(TALLY.length);
      const tally = key.startsWith(TALLY) && (unchanged(key) ? known.get(bucket) : readTally(text));
      if (tally) tallies.set(bucket, tally);
    }
    const sameTallies =
      tallies.size === known.size && [...tallies].every(([bucket, tally]) => known.get(bucket) === tally);
    const parsed = <D>(key: string): Partial<D> => JSON.parse(documents.get(key) ?? '{}') as Partial<D>;
    return {
      head: unchanged(HEAD) ? head : headWith(parsed<Head>(HEAD), []),
      local: unchanged(LOCAL) ? local : { ...UNREAD.local, ...parsed<Local>(LOCAL) },
      tallies: sameTallies ? known : tallies,
    };
  }

  private async readBuckets(wanted: readonly Bucket[], { revision, tallies }: Snapshot): Promise<ReadBuckets> {
    const read = new Map<Bucket, Pick<ReadBucket, 'rows'>>(wanted.map((bucket) => [bucket, { rows: [] }]));
    const stored = wanted.filter((bucket) => tallies.has(bucket)).sort();
    const ranges = unbrokenRuns(stored, [...tallies.keys()].sort()).map(async (run) => ({
      run,
      ...(await this.database.read(entriesKey(run[0]), `${entriesKey(run[run.length - 1])}~`)),
    }));
    for (const range of await Promise.all(ranges)) {
      if (range.revision !== revision) throw new StaleRevision();
      for (const bucket of range.run) {
        const tally = tallies.get(bucket);
        if (tally) read.set(bucket, readBucket(bucket, range.documents.get(entriesKey(bucket, tally)), tally));
      }
    }
    return read;
  }

  /** Reads these buckets into the next snapshot, and notes where each record is found. */
  private async adopt(next: Snapshot, wanted: readonly Bucket[]): Promise<void> {
    const buckets = await this.readBuckets(wanted, next);
    const before = this.snapshot;
    if (next.head !== before.head) {
      for (const row of headRows(before.head)) this.rows.delete(rowKey(row));
      for (const row of headRows(next.head)) this.rows.set(rowKey(row), row);
    }
    for (const bucket of wanted) for (const row of bucketRows(before, bucket)) this.rows.delete(rowKey(row));
    for (const { rows } of buckets.values()) for (const row of rows) this.rows.set(rowKey(row), row);
    this.snapshot = withBuckets(next, buckets);
  }
}

/** One read per run, so that two months far apart do not bring all that lies between them. */
function unbrokenRuns(wanted: readonly Bucket[], all: readonly Bucket[]): Bucket[][] {
  const runs: Bucket[][] = [];
  wanted.forEach((bucket, at) => {
    if (at === 0 || all[all.indexOf(bucket) - 1] !== wanted[at - 1]) runs.push([]);
    runs[runs.length - 1].push(bucket);
  });
  return runs;
}
