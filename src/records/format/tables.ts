import { withProgrammeFlag } from '@/src/rules/law/minimums';
import { isTombstone, type ListTable, type Records, type Row, type Table } from '@/src/rules/records';

import { settleCategory, settleEntry, settleFarm, settleMerge } from './conflicts';

interface TableRules<T extends Table> {
  /** The name of its list in the head document and in a backup. Null for a kind of which a farm has one. */
  list: T extends ListTable ? string : null;
  /** The fields that hold another record's id. */
  references: { [F in keyof Records[T]]?: 'category' | 'location' };
  /** Takes a record of any released format to today's. It keeps the stamp, so every device gets the same result. */
  upgrade(stored: Records[T]): Records[T];
  /** The newer version wins. This adds what it must not take from the older one. */
  settle(newer: Records[T], older: Records[T]): Records[T];
}

const asItIs = <R>(record: R): R => record;

/** Drives storage, sealing, purge, backup and upgrade. Parents come before the records that point to them. */
export const TABLES = {
  farm: { list: null, references: {}, upgrade: asItIs, settle: settleFarm },
  premium: { list: null, references: {}, upgrade: asItIs, settle: asItIs },
  category: { list: 'categories', references: {}, upgrade: withProgrammeFlag, settle: settleCategory },
  location: { list: 'locations', references: {}, upgrade: asItIs, settle: settleMerge },
  exemption: { list: 'exemptions', references: { categoryId: 'category' }, upgrade: asItIs, settle: asItIs },
  stay: {
    list: 'stays',
    references: { categoryId: 'category', locationId: 'location' },
    upgrade: asItIs,
    settle: asItIs,
  },
  entry: {
    list: 'entries',
    references: { categoryId: 'category', locationId: 'location' },
    upgrade: asItIs,
    settle: settleEntry,
  },
} as const satisfies { [T in Table]: TableRules<T> };

export type ListName<T extends ListTable = ListTable> = (typeof TABLES)[T]['list'];

/** Every list of a farm, without tombstones. */
export type Lists = { [T in ListTable as ListName<T>]: Records[T][] };

export const ALL_TABLES = Object.keys(TABLES) as Table[];

export const isTable = (name: string): name is Table => (ALL_TABLES as string[]).includes(name);

export const isListTable = (table: Table): table is ListTable => TABLES[table].list !== null;

export const LIST_TABLES = ALL_TABLES.filter(isListTable);

/** TypeScript cannot see that a row's table and record belong together. */
const rulesOf = (table: Table): TableRules<Table> => TABLES[table] as TableRules<Table>;

export const rowOf = (table: Table, record: Row['record']): Row => ({ table, record }) as Row;

export const rowsOf = (lists: Lists): Row[] =>
  LIST_TABLES.flatMap((table) => lists[TABLES[table].list].map((record) => rowOf(table, record)));

/** The one upgrade, for stored, pulled and imported records alike. */
export function upgraded(row: Row): Row {
  const record = isTombstone(row.record) ? row.record : rulesOf(row.table).upgrade(row.record);
  return record === row.record ? row : rowOf(row.table, record);
}

/** Gives `newer` itself unless something of `older` must stay. */
export function settled(newer: Row, older: Row): Row {
  if (isTombstone(newer.record) || isTombstone(older.record)) return newer;
  const record = rulesOf(newer.table).settle(newer.record, older.record);
  return record === newer.record ? newer : rowOf(newer.table, record);
}
