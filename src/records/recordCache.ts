import type { Row, Tables } from '@/src/rules/records';

import { StaleRevision, type Database } from './database/database';
import { ENTRIES, HEAD, headRows, INDEX, keyOf, LOCAL, rowKey, TALLY } from './documents';
import type { Bucket, Head, Local, Tally } from './documents';
import { UNREAD, type Snapshot } from './snapshot';

type Buckets = Map<Bucket, readonly Tables['entry'][]>;

/** Mirrors the database in memory. Months are read on demand, so a start costs the same after ten years as after one. */
export class RecordCache {
  snapshot: Snapshot = UNREAD;
  private indexTexts = new Map<string, string>();
  private readonly rows = new Map<string, Row>();

  constructor(private readonly database: Database) {}

  /** Looks among the records read so far. */
  row(key: string): Row | undefined {
    return this.rows.get(key);
  }

  /** Catches up with what other tabs wrote. */
  async refresh(): Promise<void> {
    if (this.snapshot !== UNREAD && (await this.database.revision()) === this.snapshot.revision) return;
    const { revision, documents } = await this.database.read(INDEX, `${INDEX}~`);
    const changed = [...this.snapshot.buckets.keys()].filter(
      (bucket) => documents.get(TALLY + bucket) !== this.indexTexts.get(TALLY + bucket),
    );
    const index = this.parseIndex(documents);
    this.adopt({ revision, ...index }, await this.readBuckets(changed, revision, index.tallies));
    this.indexTexts = documents;
  }

  async load(wanted: Iterable<Bucket>): Promise<void> {
    const { buckets, revision, tallies } = this.snapshot;
    const missing = [...wanted].filter((bucket) => !buckets.has(bucket));
    if (missing.length > 0) this.adopt({}, await this.readBuckets(missing, revision, tallies));
  }

  /** Memory changes only once the write is on disk. */
  async write(
    index: ReadonlyMap<string, Head | Local | Tally>,
    buckets: Buckets,
    changed: ReadonlyMap<string, Row>,
  ): Promise<void> {
    const texts = new Map([...index].map(([key, document]) => [key, JSON.stringify(document)]));
    const bodies = [...buckets].map(([bucket, entries]): [string, string] => [
      ENTRIES + bucket,
      JSON.stringify(entries),
    ]);
    await this.database.write(this.snapshot.revision, new Map([...texts, ...bodies]));
    const documents = new Map([...this.indexTexts, ...texts]);
    this.advance({ revision: this.snapshot.revision + 1, ...this.parseIndex(documents) }, buckets);
    changed.forEach((row, key) => this.rows.set(key, row));
    this.indexTexts = documents;
  }

  async erase(): Promise<void> {
    await this.database.erase();
    await this.refresh();
  }

  private parseIndex(documents: ReadonlyMap<string, string>): Pick<Snapshot, 'head' | 'local' | 'tallies'> {
    const parse = <D>(key: string, known: D | undefined): D | undefined => {
      const text = documents.get(key);
      if (text === undefined) return undefined;
      return text === this.indexTexts.get(key) ? known : (JSON.parse(text) as D);
    };
    const known = this.snapshot.tallies;
    const tallies = new Map<Bucket, Tally>();
    for (const key of documents.keys()) {
      const bucket = key.slice(TALLY.length);
      const tally = key.startsWith(TALLY) ? parse(key, known.get(bucket)) : undefined;
      if (tally) tallies.set(bucket, tally);
    }
    const sameTallies =
      tallies.size === known.size && [...tallies].every(([bucket, tally]) => known.get(bucket) === tally);
    return {
      head: parse(HEAD, this.snapshot.head) ?? UNREAD.head,
      local: parse(LOCAL, this.snapshot.local) ?? UNREAD.local,
      tallies: sameTallies ? known : tallies,
    };
  }

  private async readBuckets(wanted: Bucket[], revision: number, tallies: Snapshot['tallies']): Promise<Buckets> {
    const buckets: Buckets = new Map(wanted.map((bucket) => [bucket, []]));
    const stored = wanted.filter((bucket) => tallies.has(bucket)).sort();
    if (stored.length === 0) return buckets;
    const read = await this.database.read(ENTRIES + stored[0], ENTRIES + stored[stored.length - 1]);
    if (read.revision !== revision) throw new StaleRevision();
    for (const bucket of stored) {
      const entries: unknown = JSON.parse(read.documents.get(ENTRIES + bucket) ?? 'null');
      // Taking a damaged month for an empty one would let the next save overwrite it.
      if (!Array.isArray(entries) || entries.length !== tallies.get(bucket)?.size)
        throw new Error(`The entries of ${bucket} are damaged`);
      buckets.set(bucket, entries as Tables['entry'][]);
    }
    return buckets;
  }

  /** Takes over what was read, and notes where each record in it is found. */
  private adopt(changes: Partial<Snapshot>, buckets: Buckets): void {
    const before = this.snapshot;
    if (changes.head && changes.head !== before.head) {
      const rows = headRows(changes.head);
      for (const row of headRows(before.head)) this.rows.delete(rowKey(row));
      for (const row of rows) this.rows.set(rowKey(row), row);
    }
    for (const bucket of buckets.keys())
      for (const { id } of before.buckets.get(bucket) ?? []) this.rows.delete(keyOf('entry', id));
    for (const entries of buckets.values())
      for (const record of entries) this.rows.set(keyOf('entry', record.id), { table: 'entry', record });
    this.advance(changes, buckets);
  }

  private advance(changes: Partial<Snapshot>, buckets: Buckets): void {
    const known = this.snapshot.buckets;
    this.snapshot = {
      ...this.snapshot,
      ...changes,
      buckets: buckets.size > 0 ? new Map([...known, ...buckets]) : known,
    };
  }
}
