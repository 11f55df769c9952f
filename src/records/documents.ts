import { monthOf, type Month } from '@/src/rules/calendar';
import { isTombstone, type Instant, type ListTable, type Row, type Table, type Tables } from '@/src/rules/records';

import { ALL_TABLES, isDatedTable, isListTable, rowOf, TABLES, type DatedRow, type ListName } from './format/tables';

// The stored format. Documents under `index/` are small and read at start; those under `entries/` when needed.

export const INDEX = 'index/';
export const HEAD = 'index/head';
export const LOCAL = 'index/local';
export const TALLY = 'index/tally/';
export const ENTRIES = 'entries/';

type HeadTable = Exclude<Table, DatedRow['table']>;

/** Every record that is not stored by month. */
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
  /** The stamp of this device's mark that it is sending all it has, until the server has all. */
  uploading?: Instant;
  /** An upgrade has made records that the server lacks. */
  headUnsent?: boolean;
  /** The farm number that this device had when it joined, until it is known whether that farm has one. */
  ownNumber?: string;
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
  /** Names this device's marks on the server. */
  deviceId?: string;
  /** A download was given up, or an incomplete export imported, and the user has not accepted the rest as the whole farm. */
  partial?: boolean;
  /** Ids of categories and locations that came by sync, and may have a namesake here. */
  arrived?: string[];
  /** Ids of categories that were deleted and came back, until the user has seen that. */
  returned?: string[];
}

/** A month, or `PURGED` for the tombstones, which have no date. */
export type Bucket = Month;
export const PURGED: Bucket = 'purged';

export const bucketOf = ({ record }: DatedRow): Bucket => (isTombstone(record) ? PURGED : monthOf(record.date));

export const entriesKey = (bucket: Bucket, { copy }: { copy?: number } = {}): string =>
  `${ENTRIES}${bucket}${copy ? `+${copy}` : ''}`;

/** Names a record across tables, in the queue and on the wire. */
export const keyOf = (table: Table, id: string): string => (isListTable(table) ? `${table}:${id}` : table);

export const tableOf = (key: string): Table => key.split(':', 1)[0] as Table;

export const rowKey = ({ table, record }: Row): string => keyOf(table, record.id);

const HEAD_TABLES = ALL_TABLES.filter((table): table is HeadTable => !isDatedTable(table));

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
