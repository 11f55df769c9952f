import { monthOf, zurichDate, type CalendarDate, type Month } from '@/src/rules/calendar';
import { isDeleted, isLive, isTombstone, NEVER } from '@/src/rules/records';
import type { Entry, Instant, Records, Row, Stamped, Table, Tables } from '@/src/rules/records';
import { inSlices } from '@/src/tasks/inSlices';

import { bucketOf, headRows, headWith, keyOf, rowKey, tallyOf, type Bucket, type Head, type Local } from './documents';
import { rowOf, settled } from './format/tables';
import { Objection, type Answers, type Doubt } from './objection';
import type { Outbox } from './outbox';
import type { Platform } from './platform';
import type { BucketChange, Changes, RecordCache } from './recordCache';
import { rosterOf, type Roster } from './roster';
import { bucketRows, liveEntries, type Snapshot } from './snapshot';
import { editStamp, followUpStamp, stampAt } from './stamps';

const ID_LETTERS = 'abcdefghijklmnopqrstuvwxyz234567';
const ID_LENGTH = 20;
const IDS_AT_ONCE = 50;

type Values<T extends Table> = Omit<Records[T], 'updatedAt'>;

/** The records as they were before a change. One that did not exist stands here as deleted. */
export type Undo = { row: Row; followUp: boolean }[];

/** What the user deletes, and what is not deleted, no longer follows its category's delete. */
function withoutCause<V extends object>(values: V): V {
  if (!('deletedWith' in values)) return values;
  const { deletedWith: _deletedWith, ...own } = values;
  return own as V;
}

/** One all-or-none change in the making. `head`, `roster` and `entriesIn` show it already; `snapshot` does not. */
export class Draft {
  readonly now: Instant;
  private readonly changed = new Map<string, Row>();
  private readonly toSend = new Set<string>();
  private readonly before = new Map<string, Undo[number]>();
  private readonly found = new Map<Bucket, number>();
  private changedHead: Head | null = null;
  private headRowsWaiting: Row[] = [];
  private resendAll = false;
  private changedLocal: Local | null = null;
  private randomBytes: Uint8Array = new Uint8Array(0);

  constructor(
    private readonly cache: RecordCache,
    readonly outbox: Outbox,
    private readonly platform: Pick<Platform, 'now' | 'randomBytes'>,
    private readonly answers: Answers,
  ) {
    this.now = stampAt(platform.now());
  }

  get snapshot(): Snapshot {
    return this.cache.snapshot;
  }

  get head(): Head {
    if (this.headRowsWaiting.length > 0)
      this.changedHead = headWith(this.changedHead ?? this.snapshot.head, this.headRowsWaiting.splice(0));
    return this.changedHead ?? this.snapshot.head;
  }

  get local(): Local {
    return this.changedLocal ?? this.snapshot.local;
  }

  /** A recovered record whose name has been purged has none here. */
  get roster(): Roster {
    return rosterOf({ head: this.head, tallies: this.snapshot.tallies }, '');
  }

  get today(): CalendarDate {
    return zurichDate(Date.parse(this.now));
  }

  get undo(): Undo {
    return [...this.before.values()];
  }

  /** How many live entries more there will be. */
  get entriesAdded(): number {
    const lives = (row: Row | undefined): number => Number(row?.table === 'entry' && !isDeleted(row.record));
    return [...this.changed].reduce((sum, [key, row]) => sum + lives(row) - lives(this.cache.row(key)), 0);
  }

  freshId(): string {
    if (this.randomBytes.length === 0) this.randomBytes = this.platform.randomBytes(ID_LENGTH * IDS_AT_ONCE);
    const bytes = this.randomBytes.subarray(0, ID_LENGTH);
    this.randomBytes = this.randomBytes.subarray(ID_LENGTH);
    return Array.from(bytes, (byte) => ID_LETTERS[byte % ID_LETTERS.length]).join('');
  }

  /** Gives the user's answer, or stops the command so that the user can be asked. */
  ask<Cause extends keyof Answers>(doubt: Doubt & { cause: Cause }): NonNullable<Answers[Cause]> {
    const answer = this.answers[doubt.cause as Cause];
    if (answer === undefined) throw new Objection(doubt);
    return answer;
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
    const stored = liveEntries(this.snapshot, months);
    if (this.changed.size === 0) return stored;
    const written = [...this.changed.values()].flatMap(({ table, record }) =>
      table === 'entry' && isLive<Entry>(record) && months.includes(monthOf(record.date)) ? [record] : [],
    );
    return [...stored.filter(({ id }) => !this.changed.has(keyOf('entry', id))), ...written];
  }

  /** The head's records with this change, and these months' as they are stored. Deleted ones are among them. */
  async rowsWith(months: readonly Bucket[]): Promise<Row[]> {
    await this.load(months);
    return [...headRows(this.head), ...months.flatMap((month) => bucketRows(this.snapshot, month))];
  }

  /** Looks among the records read so far. */
  row(key: string): Row | undefined {
    return this.changed.get(key) ?? this.cache.row(key);
  }

  /** An entry that is not among those read so far may be in any month. */
  async find(keys: readonly string[]): Promise<(Row | undefined)[]> {
    const entryKey = keyOf('entry', '');
    if (keys.some((key) => key.startsWith(entryKey) && !this.row(key))) await this.whole();
    return keys.map((key) => this.row(key));
  }

  /** A change that the user made on this device. An existing entry must have been read first. */
  edit<T extends Table>(table: T, values: Values<T>, step?: number): void {
    this.write(table, withoutCause(values), false, (previous) => editStamp(Date.parse(this.now), previous, step));
  }

  /** The same, but a stand-in for a record that has not arrived must never replace it. */
  editOrStandIn<T extends 'category' | 'location'>(table: T, values: Values<T>): void {
    if ((this.row(keyOf(table, values.id))?.record.updatedAt ?? NEVER) !== NEVER) this.edit(table, values);
    else this.put(rowOf(table, { ...values, updatedAt: NEVER } as Records[T]));
  }

  /** A change that follows from another, and loses to whatever a user did to the record on another device. */
  followUp<T extends Table>(table: T, values: Values<T>, steps?: number): void {
    const own = isDeleted(values as Values<T> & Stamped) ? values : withoutCause(values);
    this.write(table, own, true, (previous) => (previous ? followUpStamp(previous, steps) : this.now));
  }

  /** Stores a record with the stamp it has, and sends it on. */
  put(row: Row): void {
    this.toSend.add(this.store(row));
  }

  /**
   * Merges a version from the server or a backup with the one here, which must have been looked for first.
   * A device takes a tie and the server does not, so all settle on the version that arrived first.
   */
  merge(incoming: Row, from: 'server' | 'backup'): void {
    const local = this.row(rowKey(incoming));
    const wins = !local || incoming.record.updatedAt >= local.record.updatedAt;
    const newer = wins ? incoming : local;
    const result = local ? settled(newer, wins ? local : incoming) : incoming;
    if (result !== newer) this.put(rowOf(result.table, { ...result.record, updatedAt: followUpStamp(newer.record) }));
    else if (wins && (!local || differs(incoming, local))) {
      if (from === 'backup') this.put(incoming);
      else this.store(incoming);
    }
    const { table, record } = incoming;
    if (!local && (table === 'category' || table === 'location')) this.remember('arrived', [record.id]);
    if (
      local &&
      table === 'category' &&
      isDeleted(local.record) &&
      !isDeleted(result.record) &&
      !('mergedInto' in result.record)
    )
      this.remember('returned', [record.id]);
    if (!local && incoming.table === 'entry' && !incoming.record.deleted) this.noteFound(bucketOf(incoming.record), 1);
  }

  /** So many of the entries that a damaged month had lost are back. */
  noteFound(bucket: Bucket, count: number): void {
    this.found.set(bucket, (this.found.get(bucket) ?? 0) + count);
  }

  /** Adds ids to one of this device's lists. */
  remember(list: 'arrived' | 'returned', ids: readonly string[]): void {
    if (ids.length > 0) this.setLocal({ [list]: [...new Set([...(this.local[list] ?? []), ...ids])] });
  }

  sendEverything(): void {
    this.resendAll = true;
  }

  setLocal(changes: Partial<Local>): void {
    this.changedLocal = { ...this.local, ...changes };
  }

  /** The queue is written first: a key without a change is harmless, a change without a key would never be sent. */
  async commit(): Promise<void> {
    const revision = this.snapshot.revision + 1;
    const buckets = await this.changedBuckets(revision);
    const { link } = this.local;
    if (link && (this.resendAll || this.toSend.size > 0)) {
      await this.outbox.repair(link.queuedRevision);
      await this.outbox.add(this.resendAll ? 'everything' : [...this.toSend], revision);
      this.setLocal({ link: { ...link, queuedRevision: revision } });
    }
    const head = this.head === this.snapshot.head ? undefined : this.head;
    const local = this.changedLocal ?? undefined;
    if (head || local || buckets.size > 0) await this.cache.write({ head, local, buckets, rows: this.changed });
  }

  private write<T extends Table>(
    table: T,
    values: Values<T>,
    followUp: boolean,
    stamp: (previous: Row['record'] | undefined) => Instant,
  ): void {
    const key = keyOf(table, values.id);
    const previous = this.row(key);
    const row = rowOf(table, { ...values, updatedAt: stamp(previous?.record) } as Records[T]);
    if (!this.before.has(key)) {
      const existed = previous && !isTombstone(previous.record);
      this.before.set(key, { row: existed ? previous : rowOf(table, { ...row.record, deleted: true }), followUp });
    }
    this.put(row);
  }

  private store(row: Row): string {
    const key = rowKey(row);
    this.changed.set(key, row);
    if (row.table !== 'entry') this.headRowsWaiting.push(row);
    return key;
  }

  private async changedBuckets(revision: number): Promise<Changes['buckets']> {
    const written = new Map<Bucket, Tables['entry'][]>([...this.found.keys()].map((bucket) => [bucket, []]));
    const ids = new Set<string>();
    const listOf = (entry: Tables['entry']): Tables['entry'][] => {
      const bucket = bucketOf(entry);
      if (!written.has(bucket)) written.set(bucket, []);
      return written.get(bucket) ?? [];
    };
    await inSlices([...this.changed.keys()], (key) => {
      const [row, before] = [this.changed.get(key), this.cache.row(key)];
      if (row?.table !== 'entry') return;
      ids.add(row.record.id);
      listOf(row.record).push(row.record);
      if (before?.table === 'entry') listOf(before.record);
    });
    await this.load(written.keys());
    const rebuild = ([bucket, fresh]: [Bucket, Tables['entry'][]]): [Bucket, BucketChange] => {
      const entries = (this.snapshot.buckets.get(bucket) ?? []).filter(({ id }) => !ids.has(id)).concat(fresh);
      const { copy, lost = 0 } = this.snapshot.tallies.get(bucket) ?? {};
      const tally = tallyOf(entries, revision, { copy, lost: lost - (this.found.get(bucket) ?? 0) });
      return [bucket, { entries, tally }];
    };
    return new Map(await inSlices([...written], rebuild, { step: 1 }));
  }
}

const differs = (one: Row, other: Row): boolean =>
  one.record.updatedAt !== other.record.updatedAt || JSON.stringify(one.record) !== JSON.stringify(other.record);
