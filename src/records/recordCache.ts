import type { Row, Tables } from '@/src/rules/records';
import { inSlices } from '@/src/tasks/inSlices';

import { StaleRevision, type Database } from './database/database';
import { entriesKey, HEAD, headRows, headWith, INDEX, keyOf, LOCAL, rowKey, TALLY } from './documents';
import type { Bucket, Head, Local, Tally } from './documents';
import { UNREAD, type Snapshot } from './snapshot';
import { headText, readBucket, readTally } from './storedText';
import { upgradeOf } from './upgrade';

type Entries = readonly Tables['entry'][];

export interface BucketChange {
  entries: Entries;
  tally: Tally;
}

/** What one write changes. */
export interface Changes {
  head?: Head;
  local?: Local;
  buckets: ReadonlyMap<Bucket, BucketChange>;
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
    const missing = [...wanted].filter((bucket) => !this.snapshot.buckets.has(bucket));
    if (missing.length > 0) await this.adopt(this.snapshot, missing);
  }

  async inspect(bucket: Bucket): Promise<void> {
    if (this.snapshot.buckets.has(bucket)) return;
    const read = await this.readBuckets([bucket], this.snapshot);
    if (read.get(bucket)?.tally !== this.snapshot.tallies.get(bucket)) await this.load([bucket]);
  }

  /** Memory changes only once the write is on disk. */
  async write({ head, local, buckets, rows }: Changes): Promise<void> {
    const index = new Map<string, string>();
    const bodies = new Map<string, string>();
    if (head) index.set(HEAD, headText(head));
    if (local) index.set(LOCAL, JSON.stringify(local));
    const toText = ([bucket, { entries, tally }]: [Bucket, BucketChange]): void => {
      index.set(TALLY + bucket, JSON.stringify(tally));
      bodies.set(entriesKey(bucket, tally), JSON.stringify(entries));
    };
    await inSlices([...buckets], toText, { step: 1 });
    const before = this.snapshot;
    await this.database.write(before.revision, new Map([...index, ...bodies]));

    rows.forEach((row, key) => this.rows.set(key, row));
    this.indexTexts = new Map([...this.indexTexts, ...index]);
    const next = { ...before, revision: before.revision + 1, head: head ?? before.head, local: local ?? before.local };
    this.snapshot = withBuckets(next, buckets);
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

  private async readBuckets(wanted: readonly Bucket[], { revision, tallies }: Snapshot): Promise<Read> {
    const read: Read = new Map(wanted.map((bucket) => [bucket, { entries: [] }]));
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
    for (const bucket of wanted)
      for (const { id } of before.buckets.get(bucket) ?? []) this.rows.delete(keyOf('entry', id));
    for (const { entries } of buckets.values())
      for (const record of entries) this.rows.set(keyOf('entry', record.id), { table: 'entry', record });
    this.snapshot = withBuckets(next, buckets);
  }
}

type Read = Map<Bucket, { entries: Entries; tally?: Tally }>;

/** One read per run, so that two months far apart do not bring all that lies between them. */
function unbrokenRuns(wanted: readonly Bucket[], all: readonly Bucket[]): Bucket[][] {
  const runs: Bucket[][] = [];
  wanted.forEach((bucket, at) => {
    if (at === 0 || all[all.indexOf(bucket) - 1] !== wanted[at - 1]) runs.push([]);
    runs[runs.length - 1].push(bucket);
  });
  return runs;
}

function withBuckets(snapshot: Snapshot, changed: Read | Changes['buckets']): Snapshot {
  if (changed.size === 0) return snapshot;
  const buckets = new Map(snapshot.buckets);
  const newTallies: [Bucket, Tally][] = [];
  for (const [bucket, { entries, tally }] of changed) {
    buckets.set(bucket, entries);
    if (tally && tally !== snapshot.tallies.get(bucket)) newTallies.push([bucket, tally]);
  }
  const tallies = newTallies.length > 0 ? new Map([...snapshot.tallies, ...newTallies]) : snapshot.tallies;
  return { ...snapshot, buckets, tallies };
}
