import type { ListTable, Records, Row, Table } from '@/src/rules/records';

interface TableRules<T extends Table> {
  /** The name of its list in the head document and in a backup. Null for a kind of which a farm has one. */
  list: T extends ListTable ? string : null;
  /** The fields that hold another record's id. */
  references: { [F in keyof Records[T]]?: 'category' | 'location' };
}

/**
 * Drives storage, sealing, purge and backup. They are sent in this order: facts before the records that
 * they are about, and parents before the records that point to them.
 */
export const TABLES = {
  fact: { list: 'facts', references: {} },
  farm: { list: null, references: {} },
  premium: { list: null, references: {} },
  category: { list: 'categories', references: {} },
  location: { list: 'locations', references: {} },
  exemption: { list: 'exemptions', references: { categoryId: 'category' } },
  stay: { list: 'stays', references: { categoryId: 'category', locationId: 'location' } },
  entry: { list: 'entries', references: { categoryId: 'category', locationId: 'location' } },
  stayedIn: { list: 'stayedIn', references: { categoryId: 'category' } },
} as const satisfies { [T in Table]: TableRules<T> };

export type ListName<T extends ListTable = ListTable> = (typeof TABLES)[T]['list'];

export const ALL_TABLES = Object.keys(TABLES) as Table[];

export const isTable = (name: string): name is Table => (ALL_TABLES as string[]).includes(name);

export const isListTable = (table: Table): table is ListTable => TABLES[table].list !== null;

/** TypeScript cannot see that a row's table and record belong together. */
export const rowOf = (table: Table, record: Row['record']): Row => ({ table, record }) as Row;

/** The records that are stored by month. */
export type DatedRow = Extract<Row, { table: 'entry' | 'stayedIn' }>;

export const isDatedTable = (table: Table): table is DatedRow['table'] => table === 'entry' || table === 'stayedIn';

export const isDated = (row: Row): row is DatedRow => isDatedTable(row.table);
