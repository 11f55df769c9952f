import { headRows, rowKey, tableOf, type Bucket } from '@/src/records/documents';
import type { EverythingMark, Queue } from '@/src/records/outbox';
import type { Snapshot } from '@/src/records/snapshot';
import type { Table } from '@/src/rules/records';

export const bucketsLeft = ({ tallies }: Snapshot, { sentThrough }: EverythingMark): Bucket[] =>
  [...tallies.keys()].filter((bucket) => bucket > (sentThrough ?? '')).sort();

/** How many records of each kind the server has not acknowledged. */
export function pendingByTable(snapshot: Snapshot, { keys, everything }: Queue): Map<Table, number> {
  const counts = new Map<Table, number>();
  const add = (table: Table, count = 1): void => void counts.set(table, (counts.get(table) ?? 0) + count);
  const waiting = [...keys, ...(everything?.sentThrough === null ? headRows(snapshot.head).map(rowKey) : [])];
  const ids = new Set(waiting.map((key) => key.slice(key.indexOf(':') + 1)));
  // To the user, a record and its facts are one change.
  for (const key of waiting)
    if (tableOf(key) !== 'fact' || !ids.has(key.slice(key.indexOf('/') + 1))) add(tableOf(key));
  if (everything)
    for (const bucket of bucketsLeft(snapshot, everything)) add('entry', snapshot.tallies.get(bucket)?.size);
  return counts;
}

export const totalOf = (counts: ReadonlyMap<Table, number>): number =>
  [...counts.values()].reduce((sum, count) => sum + count, 0);
