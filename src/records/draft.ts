import { zurichDate, type CalendarDate, type Month } from '@/src/rules/calendar';
import { isDeleted, isTombstone, NEVER } from '@/src/rules/records';
import type { Entry, Instant, ListTable, Records, Row, Stamped, Table } from '@/src/rules/records';

import { headRows, keyOf, tableOf, type Bucket, type Head, type Local } from './documents';
import { factId, stated, type FactName, type FactValues } from './facts';
import { isDatedTable, rowOf } from './format/tables';
import { Objection, type Answers, type AnswerTo, type Doubt } from './objection';
import type { Outbox } from './outbox';
import { PendingChanges } from './pendingChanges';
import type { Platform } from './platform';
import type { RecordCache } from './recordCache';
import { rosterOf, type Roster } from './roster';
import { bucketRows, liveEntries, type Snapshot } from './snapshot';
import { editStamp, followUpStamp, stampAt } from './stamps';

const ID_LETTERS = 'abcdefghijklmnopqrstuvwxyz234567';
const ID_LENGTH = 20;
const IDS_AT_ONCE = 50;

type Values<T extends Table> = Omit<Records[T], 'updatedAt'>;
type Created = 'category' | 'exemption' | 'stay' | 'entry' | 'stayedIn';

/** Each record before and after a change. One that did not exist stands here as deleted. */
export type Undo = { before: Row; after: Row }[];

/** What the user deletes, and what is not deleted, no longer follows its category's delete. */
function withoutCause<V extends object>(values: V): V {
  if (!('deletedWith' in values)) return values;
  const { deletedWith: _deletedWith, ...own } = values;
  return own as V;
}

/** One all-or-none change in the making. `head`, `outcome` and `entriesIn` show it already; `snapshot` does not. */
export class Draft {
  readonly now: Instant;
  readonly today: CalendarDate;
  /** The doubts that have come up so far. */
  readonly asked: Doubt['cause'][] = [];
  /** Days that the command was given and has left alone. */
  readonly skipped = { logged: 0, exempt: 0, unconfirmed: 0 };
  private readonly changes: PendingChanges;
  private readonly toSend = new Set<string>();
  private resendAll = false;
  private randomBytes: Uint8Array = new Uint8Array(0);

  /** With `presuming`, a doubt that has no answer yet takes its first. */
  constructor(
    private readonly cache: RecordCache,
    readonly outbox: Outbox,
    private readonly platform: Pick<Platform, 'now' | 'randomBytes'>,
    private readonly answers: Answers,
    private readonly presuming = false,
  ) {
    this.now = stampAt(platform.now());
    this.today = zurichDate(Date.parse(this.now));
    this.changes = new PendingChanges(cache);
  }

  get snapshot(): Snapshot {
    return this.cache.snapshot;
  }

  get head(): Head {
    return this.changes.head;
  }

  get local(): Local {
    return this.changes.local;
  }

  /** With the head's changes. A recovered record whose name has been purged has none here. */
  get roster(): Roster {
    return rosterOf({ head: this.head, tallies: this.snapshot.tallies }, '', this.today);
  }

  get undo(): Undo {
    return [...this.changes.rows].map(([key, after]) => {
      const stored = this.cache.row(key);
      const existed = stored && !isTombstone(stored.record);
      return { after, before: existed ? stored : rowOf(after.table, { ...after.record, deleted: true }) };
    });
  }

  freshId(): string {
    if (this.randomBytes.length === 0) this.randomBytes = this.platform.randomBytes(ID_LENGTH * IDS_AT_ONCE);
    const bytes = this.randomBytes.subarray(0, ID_LENGTH);
    this.randomBytes = this.randomBytes.subarray(ID_LENGTH);
    return Array.from(bytes, (byte) => ID_LETTERS[byte % ID_LETTERS.length]).join('');
  }

  /** Gives the user's answer, or stops the command so that the user can be asked. */
  ask<C extends Doubt['cause']>(doubt: Doubt & { cause: C }): AnswerTo<C> {
    const offered: AnswerTo[] = doubt.answers;
    const answer = offered.find((one) => one === this.answers[doubt.cause]) ?? (this.presuming && offered[0]);
    if (!answer) throw new Objection(doubt);
    this.asked.push(doubt.cause);
    return answer as AnswerTo<C>;
  }

  load(buckets: Iterable<Bucket>): Promise<void> {
    return this.cache.load(buckets);
  }

  /** The stored state with every month read. */
  async whole(): Promise<Snapshot> {
    await this.load(this.snapshot.tallies.keys());
    return this.snapshot;
  }

  /** The state that the change so far leads to, with these months read. */
  async outcome(months: readonly Month[] = []): Promise<Snapshot> {
    await this.load(months);
    return (await this.changes.applied()).next;
  }

  async entriesIn(months: readonly Month[]): Promise<Entry[]> {
    return liveEntries(await this.outcome(months), months);
  }

  /** The head's records with this change, and these months' as they are stored. Deleted ones are among them. */
  async rowsWith(months: readonly Bucket[]): Promise<Row[]> {
    await this.load(months);
    return [...headRows(this.head), ...months.flatMap((month) => bucketRows(this.snapshot, month))];
  }

  /** Looks among the records read so far. */
  row(key: string): Row | undefined {
    return this.changes.rows.get(key) ?? this.cache.row(key);
  }

  /** A record as it is stored, with the fields that only a later release knows. Nothing if it has been purged. */
  stored<T extends ListTable>(table: T, id: string): Records[T] | undefined {
    const record = this.row(keyOf(table, id))?.record;
    return record && !isTombstone(record) ? (record as Records[T]) : undefined;
  }

  /** A dated record that is not among those read so far may be in any month. */
  async find(keys: readonly string[]): Promise<(Row | undefined)[]> {
    if (keys.some((key) => !this.row(key) && isDatedTable(tableOf(key)))) await this.whole();
    return keys.map((key) => this.row(key));
  }

  /** Gives the id. */
  add<T extends Created>(table: T, values: Omit<Values<T>, 'id' | 'createdAt' | 'deleted'>): string {
    const id = this.freshId();
    this.put(rowOf(table, { id, ...values, createdAt: this.now, updatedAt: this.now, deleted: false } as Records[T]));
    return id;
  }

  /** A change that the user made on this device. An existing entry must have been read first. */
  edit<T extends Table>(table: T, values: Values<T>): void {
    const updatedAt = editStamp(this.now, this.row(keyOf(table, values.id))?.record);
    this.put(rowOf(table, { ...withoutCause(values), updatedAt } as Records[T]));
  }

  /** The user's word on one fact. Null takes it back. */
  state<Name extends FactName>(name: Name, subject: string, value: FactValues[Name] | null): void {
    this.edit('fact', { ...this.stored('fact', factId(name, subject)), ...stated(name, subject, value) });
  }

  /** An edit of some fields of a stored record. */
  amend<T extends ListTable>(table: T, id: string, changes: Partial<Records[T]>): void {
    const record = this.stored(table, id);
    if (!record) throw new Error(`There is no ${table} ${id} to change`);
    this.edit(table, { ...record, ...changes });
  }

  /** An edit, but a stand-in for a record that has not arrived must never replace it. */
  editOrStandIn<T extends 'category' | 'location'>(table: T, values: Values<T>): void {
    if ((this.row(keyOf(table, values.id))?.record.updatedAt ?? NEVER) !== NEVER) this.edit(table, values);
    else this.put(rowOf(table, { ...values, updatedAt: NEVER } as Records[T]));
  }

  /** A change that follows from another, and loses to whatever a user did to the record on another device. */
  followUp<T extends Table>(table: T, values: Values<T>): void {
    const own = isDeleted(values as Values<T> & Stamped) ? values : withoutCause(values);
    const updatedAt = followUpStamp(this.row(keyOf(table, values.id))?.record);
    this.put(rowOf(table, { ...own, updatedAt } as Records[T]));
  }

  /** Stores a record with the stamp it has, and sends it on. */
  put(row: Row): void {
    this.toSend.add(this.changes.store(row));
  }

  /** Stores a record that the server has. */
  receive(row: Row): void {
    this.changes.store(row);
  }

  /** So many of the entries that a damaged month had lost are back. */
  noteFound(bucket: Bucket, count: number): void {
    this.changes.noteFound(bucket, count);
  }

  /** Adds ids to one of this device's lists. */
  remember(list: 'arrived' | 'returned', ids: readonly string[]): void {
    if (ids.length > 0) this.setLocal({ [list]: [...new Set([...(this.local[list] ?? []), ...ids])] });
  }

  sendEverything(): void {
    this.resendAll = true;
  }

  setLocal(changes: Partial<Local>): void {
    this.changes.local = { ...this.local, ...changes };
  }

  /** The queue is written first: a key without a change is harmless, a change without a key would never be sent. */
  async commit(): Promise<void> {
    const revision = this.snapshot.revision + 1;
    const { link } = this.local;
    if (link && (this.resendAll || this.toSend.size > 0)) {
      await this.outbox.repair(link.queuedRevision);
      await this.outbox.add(this.resendAll ? 'everything' : [...this.toSend], revision);
      this.setLocal({ link: { ...link, queuedRevision: revision } });
    }
    await this.cache.write(await this.changes.applied());
  }
}
