import { headRows, tableOf, type Bucket } from '@/src/records/documents';
import type { EverythingMark, Queue } from '@/src/records/outbox';
import type { Snapshot } from '@/src/records/snapshot';
import type { Table } from '@/src/rules/records';

export const bucketsLeft = ({ tallies }: Snapshot, { sentThrough }: EverythingMark): Bucket[] =>
  [...tallies.keys()].filter((bucket) => bucket > (sentThrough ?? '')).sort();

/** How many records of each kind the server has not acknowledged. */
export function pendingByTable(snapshot: Snapshot, { keys, everything }: Queue): Map<Table, number> {
  const counts = new Map<Table, number>();
  const add = (table: Table, count = 1): void => void counts.set(table, (counts.get(table) ?? 0) + count);
  for (const key of keys) add(tableOf(key));
  if (everything?.sentThrough === null) for (const { table } of headRows(snapshot.head)) add(table);
  if (everything)
    for (const bucket of bucketsLeft(snapshot, everything)) add('entry', snapshot.tallies.get(bucket)?.size);
  return counts;
}

export const totalOf = (counts: ReadonlyMap<Table, number>): number =>
  [...counts.values()].reduce((sum, count) => sum + count, 0);
