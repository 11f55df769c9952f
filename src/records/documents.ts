import { monthOf, type Month } from '@/src/rules/calendar';
import {
  isTombstone,
  type Farm,
  type Instant,
  type Premium,
  type Row,
  type Table,
  type Tables,
} from '@/src/rules/records';

// The stored format. Documents under `index/` are small and read at start; those under `entries/` when needed.

export const INDEX = 'index/';
export const HEAD = 'index/head';
export const LOCAL = 'index/local';
export const TALLY = 'index/tally/';
export const ENTRIES = 'entries/';

/** Every record but the entries. */
export interface Head {
  farm: Farm | null;
  premium: Premium | null;
  categories: Tables['category'][];
  locations: Tables['location'][];
}

/** This device's tie to a sync account. Kept with the records, so that a page and its cursor are stored as one. */
export interface SyncLink {
  /** New with every account set up here, so that a late reply cannot reach another account or an erased device. */
  id: string;
  server: string;
  account: 'available' | 'missing' | 'deleted';
  cursor: number;
  generation: string | null;
  lastSyncAt: Instant | null;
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
}

/** A month, or `PURGED` for the tombstones, which have no date. */
export type Bucket = Month;
const PURGED: Bucket = 'purged';

export const bucketOf = (entry: Tables['entry']): Bucket => (isTombstone(entry) ? PURGED : monthOf(entry.date));

/** What can be said of a bucket without reading it. */
export interface Tally {
  revision: number;
  size: number;
  /** Live entries per id. */
  categories: [string, number][];
  locations: [string, number][];
  oldestDelete: Instant | null;
}

export function tallyOf(entries: readonly Tables['entry'][], revision: number): Tally {
  const categories = new Map<string, number>();
  const locations = new Map<string, number>();
  let oldestDelete: Instant | null = null;
  for (const entry of entries) {
    if (isTombstone(entry)) continue;
    if (entry.deleted) {
      if (oldestDelete === null || entry.updatedAt < oldestDelete) oldestDelete = entry.updatedAt;
    } else {
      categories.set(entry.categoryId, (categories.get(entry.categoryId) ?? 0) + 1);
      locations.set(entry.locationId, (locations.get(entry.locationId) ?? 0) + 1);
    }
  }
  return { revision, size: entries.length, categories: [...categories], locations: [...locations], oldestDelete };
}

/** Names a record across tables, in the queue and on the wire. A farm has one `farm` and one `premium`. */
export const keyOf = (table: Table, id: string): string =>
  table === 'farm' || table === 'premium' ? table : `${table}:${id}`;

export const rowKey = ({ table, record }: Row): string => keyOf(table, record.id);

export function headRows({ farm, premium, categories, locations }: Head): Row[] {
  return [
    ...(farm ? [{ table: 'farm' as const, record: farm }] : []),
    ...(premium ? [{ table: 'premium' as const, record: premium }] : []),
    ...categories.map((record) => ({ table: 'category' as const, record })),
    ...locations.map((record) => ({ table: 'location' as const, record })),
  ];
}

export function headOf(rows: Iterable<Row>): Head {
  const head: Head = { farm: null, premium: null, categories: [], locations: [] };
  for (const row of rows) {
    if (row.table === 'farm') head.farm = row.record;
    else if (row.table === 'premium') head.premium = row.record;
    else if (row.table === 'category') head.categories.push(row.record);
    else if (row.table === 'location') head.locations.push(row.record);
  }
  return head;
}
