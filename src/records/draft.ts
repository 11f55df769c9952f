import { wallClock, type CalendarDate, type Month } from '@/src/rules/calendar';
import type { Entry, Instant, Row, Table, Tables, Tombstone } from '@/src/rules/records';
import { editStamp } from '@/src/rules/stamps';

import { bucketOf, HEAD, headOf, headRows, keyOf, LOCAL, rowKey, TALLY, tallyOf } from './documents';
import type { Bucket, Head, Local, Tally } from './documents';
import type { Outbox } from './outbox';
import type { Platform } from './platform';
import type { RecordCache } from './recordCache';
import { liveEntries, type Snapshot } from './snapshot';

const ID_LETTERS = 'abcdefghijklmnopqrstuvwxyz234567';
const ID_LENGTH = 20;

/** One all-or-none change in the making. Reads show the state before it. */
export class Draft {
  readonly now: Instant;
  private readonly changed = new Map<string, Row>();
  private readonly toSend: Row[] = [];
  private resendAll = false;
  private local: Local | null = null;

  constructor(
    private readonly cache: RecordCache,
    readonly outbox: Outbox,
    private readonly platform: Pick<Platform, 'now' | 'randomBytes'>,
  ) {
    this.now = new Date(platform.now()).toISOString();
  }

  get snapshot(): Snapshot {
    return this.cache.snapshot;
  }

  get today(): CalendarDate {
    return wallClock(Date.parse(this.now)).date;
  }

  freshId(): string {
    return Array.from(this.platform.randomBytes(ID_LENGTH), (byte) => ID_LETTERS[byte % ID_LETTERS.length]).join('');
  }

  load(buckets: Iterable<Bucket>): Promise<void> {
    return this.cache.load(buckets);
  }

  /** The state with every month read. */
  async whole(): Promise<Snapshot> {
    await this.load(this.snapshot.tallies.keys());
    return this.snapshot;
  }

  async entriesIn(months: readonly Month[]): Promise<Entry[]> {
    await this.load(months);
    return liveEntries(this.snapshot, months);
  }

  /** An entry that is not among those read so far may be in any month. */
  async find(keys: readonly string[]): Promise<(Row | undefined)[]> {
    const entryKey = keyOf('entry', '');
    if (keys.some((key) => key.startsWith(entryKey) && !this.cache.row(key))) await this.whole();
    return keys.map((key) => this.cache.row(key));
  }

  /** A change made on this device. An existing entry must have been read first. */
  edit<T extends Table>(table: T, values: Omit<Exclude<Tables[T], Tombstone>, 'updatedAt'>): void {
    const updatedAt = editStamp(Date.parse(this.now), this.cache.row(keyOf(table, values.id))?.record);
    this.put({ table, record: { ...values, updatedAt } } as unknown as Row);
  }

  /** Stores a record with the stamp it has, and sends it on. */
  put(row: Row): void {
    this.receive(row);
    this.toSend.push(row);
  }

  /** Stores a record that the server has already. */
  receive(row: Row): void {
    this.changed.set(rowKey(row), row);
  }

  sendEverything(): void {
    this.resendAll = true;
  }

  setLocal(changes: Partial<Local>): void {
    this.local = { ...(this.local ?? this.snapshot.local), ...changes };
  }

  /** The queue is written first: a key without a change is harmless, a change without a key would never be sent. */
  async commit(): Promise<void> {
    const revision = this.snapshot.revision + 1;
    const buckets = await this.changedBuckets();
    const { link } = this.local ?? this.snapshot.local;
    if (link && (this.resendAll || this.toSend.length > 0)) {
      await this.outbox.repair(link.queuedRevision);
      await this.outbox.add(this.resendAll ? 'everything' : this.toSend, revision);
      this.setLocal({ link: { ...link, queuedRevision: revision } });
    }

    const index = new Map<string, Head | Local | Tally>();
    const inHead = [...this.changed].filter(([, { table }]) => table !== 'entry');
    if (inHead.length > 0) {
      const before = headRows(this.snapshot.head).map((row): [string, Row] => [rowKey(row), row]);
      index.set(HEAD, headOf(new Map([...before, ...inHead]).values()));
    }
    if (this.local) index.set(LOCAL, this.local);
    for (const [bucket, entries] of buckets) index.set(TALLY + bucket, tallyOf(entries, revision));
    if (index.size > 0) await this.cache.write(index, buckets, this.changed);
  }

  private async changedBuckets(): Promise<Map<Bucket, Tables['entry'][]>> {
    const entries = new Map<string, Tables['entry']>();
    const touched = new Set<Bucket>();
    for (const [key, row] of this.changed) {
      if (row.table !== 'entry') continue;
      entries.set(row.record.id, row.record);
      touched.add(bucketOf(row.record));
      const before = this.cache.row(key);
      if (before?.table === 'entry') touched.add(bucketOf(before.record));
    }
    await this.load(touched);
    const kept = (bucket: Bucket): Tables['entry'][] =>
      (this.snapshot.buckets.get(bucket) ?? []).filter(({ id }) => !entries.has(id));
    const buckets = new Map([...touched].map((bucket) => [bucket, kept(bucket)]));
    for (const entry of entries.values()) buckets.get(bucketOf(entry))?.push(entry);
    return buckets;
  }
}
