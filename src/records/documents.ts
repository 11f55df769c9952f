import { dayNumber, monthOf, type Month } from '@/src/rules/calendar';
import { isTombstone, type Instant, type ListTable, type Row, type Table, type Tables } from '@/src/rules/records';

import { ALL_TABLES, isListTable, rowOf, TABLES, type ListName } from './format/tables';
import { deletedAt } from './stamps';

// The stored format. Documents under `index/` are small and read at start; those under `entries/` when needed.

export const INDEX = 'index/';
export const HEAD = 'index/head';
export const LOCAL = 'index/local';
export const TALLY = 'index/tally/';
export const ENTRIES = 'entries/';

type HeadTable = Exclude<Table, 'entry'>;

/** Every record but the entries. */
export type Head = {
  [T in HeadTable as T extends ListTable ? ListName<T> : T]: T extends ListTable ? Tables[T][] : Tables[T] | null;
};

/** This device's tie to a sync account. Kept with the records, so that a page and its cursor are stored as one. */
export interface SyncLink {
  /** New with every account set up here, so that a late reply cannot reach another account or an erased device. */
  id: string;
  server: string;
  account: 'available' | 'missing' | 'code_lost' | 'deleted' | 'app_outdated' | 'server_outdated';
  cursor: number;
  generation: string | null;
  /** Of the server's last reply that was acted on. */
  mark?: string;
  linkedAt?: Instant;
  lastSyncAt: Instant | null;
  /** The server holds entries that have not arrived. */
  behind?: boolean;
  /** The keys of the documents that stand in for damaged ones, and for which all was pulled again. */
  refilled?: string[];
  /** This device has asked the server to delete the farm. */
  deleting?: boolean;
  /** Keys of pulled records that did not open or validate. */
  setAside: string[];
  /** The last revision that put something in the queue. */
  queuedRevision: number;
}

/** What belongs to this device alone and is never synced or exported. */
export interface Local {
  link: SyncLink | null;
  /** Whether this device's store last said "premium". */
  storeAnswer: boolean;
  /** Ids of categories and locations that came by sync or import, and may have a namesake here. */
  arrived?: string[];
  /** Ids of categories that were deleted and came back, until the user has seen that. */
  returned?: string[];
}

/** A month, or `PURGED` for the tombstones, which have no date. */
export type Bucket = Month;
export const PURGED: Bucket = 'purged';

export const bucketOf = (entry: Tables['entry']): Bucket => (isTombstone(entry) ? PURGED : monthOf(entry.date));

/** What can be said of a bucket without reading it. */
export interface Tally {
  revision: number;
  size: number;
  /** Per id: its live entries, and the last day of the month with each kind, or 0. */
  categories: [id: string, entries: number, lastPasture: number, lastYard: number][];
  locations: [id: string, entries: number][];
  oldestDelete: Instant | null;
  /** The categories whose delete has taken entries of this bucket. */
  deletedWith?: string[];
  /** A document that cannot be read stays as it is, and the bucket goes on in a numbered one beside it. */
  copy?: number;
  /** How many entries went with such a document and have not come back. */
  lost?: number;
}

export const entriesKey = (bucket: Bucket, { copy }: Pick<Tally, 'copy'> = {}): string =>
  `${ENTRIES}${bucket}${copy ? `+${copy}` : ''}`;

export function tallyOf(
  entries: readonly Tables['entry'][],
  revision: number,
  { copy, lost }: Pick<Tally, 'copy' | 'lost'> = {},
): Tally {
  const categories = new Map<string, Tally['categories'][number]>();
  const locations = new Map<string, number>();
  const deletedWith = new Set<string>();
  let oldestDelete: Instant | null = null;
  for (const entry of entries) {
    if (isTombstone(entry)) continue;
    if (entry.deleted) {
      if (oldestDelete === null || deletedAt(entry) < oldestDelete) oldestDelete = deletedAt(entry);
      if (entry.deletedWith) deletedWith.add(entry.categoryId);
      continue;
    }
    const line = categories.get(entry.categoryId) ?? [entry.categoryId, 0, 0, 0];
    const ofKind = entry.kind === 'pasture' ? 2 : 3;
    line[1] += 1;
    line[ofKind] = Math.max(line[ofKind], dayNumber(entry.date));
    categories.set(entry.categoryId, line);
    locations.set(entry.locationId, (locations.get(entry.locationId) ?? 0) + 1);
  }
  return {
    revision,
    size: entries.length,
    categories: [...categories.values()],
    locations: [...locations],
    oldestDelete,
    ...(deletedWith.size > 0 && { deletedWith: [...deletedWith] }),
    ...(!!copy && { copy }),
    ...(!!lost && lost > 0 && { lost }),
  };
}

/** Names a record across tables, in the queue and on the wire. */
export const keyOf = (table: Table, id: string): string => (isListTable(table) ? `${table}:${id}` : table);

export const tableOf = (key: string): Table => key.split(':', 1)[0] as Table;

export const rowKey = ({ table, record }: Row): string => keyOf(table, record.id);

const HEAD_TABLES = ALL_TABLES.filter((table): table is HeadTable => table !== 'entry');

const fieldOf = (table: HeadTable): keyof Head => (isListTable(table) ? TABLES[table].list : table);

const recordsIn = (head: Partial<Head>, table: HeadTable): Row['record'][] => [head[fieldOf(table)] ?? []].flat();

/** Also of a head in an earlier format, which lacks some lists. */
export const headRows = (head: Partial<Head>): Row[] =>
  HEAD_TABLES.flatMap((table) => recordsIn(head, table).map((record) => rowOf(table, record)));

/** A list that none of the rows belongs to keeps its identity. */
export function headWith(head: Partial<Head>, rows: readonly Row[]): Head {
  const fields = HEAD_TABLES.map((table) => {
    const changed = rows.filter((row) => row.table === table).map(({ record }) => record);
    const kept = head[fieldOf(table)];
    if (!isListTable(table)) return [table, changed.at(-1) ?? kept ?? null];
    if (changed.length === 0) return [fieldOf(table), kept ?? []];
    const byId = new Map([...recordsIn(head, table), ...changed].map((record) => [record.id, record]));
    return [fieldOf(table), [...byId.values()]];
  });
  return Object.fromEntries(fields) as Head;
}
