import { BLANK_MONTH, dayBit, noteDay, type DaySet, type MonthDays } from '@/src/rules/herd/diary';
import { bearingOf } from '@/src/rules/herd/stays';
import { isTombstone, type Instant } from '@/src/rules/records';

import type { DatedRow } from './format/tables';
import { deletedAt } from './stamps';

type CategoryLine = [
  id: string,
  entries: number,
  pasture: DaySet,
  yard: DaySet,
  rain: DaySet,
  dry: DaySet,
  stayedIn: DaySet,
];
type ConfirmedLine = [categoryId: string, locationId: string, entries: number, days: DaySet, bearing: string];

/** What can be said of a bucket without reading it. That is enough for every verdict. */
export interface Tally {
  revision: number;
  size: number;
  categories: CategoryLine[];
  locations: [id: string, entries: number][];
  /** Of the entries that stays offered. A merge can make twins of them after this was written. */
  confirmed?: ConfirmedLine[];
  oldestDelete: Instant | null;
  /** The categories whose delete has taken records of this bucket. */
  deletedWith?: string[];
  /** A document that cannot be read stays as it is, and the bucket goes on in a numbered one beside it. */
  copy?: number;
  /** How many entries went with such a document and have not come back. */
  lost?: number;
}

export function tallyOf(
  rows: readonly DatedRow[],
  revision: number,
  { copy, lost }: Pick<Tally, 'copy' | 'lost'> = {},
): Tally {
  const categories = new Map<string, MonthDays & { entries: number }>();
  const locations = new Map<string, number>();
  const confirmed: ConfirmedLine[] = [];
  const deletedWith = new Set<string>();
  let oldestDelete: Instant | null = null;
  for (const { table, record } of rows) {
    if (isTombstone(record)) continue;
    if (record.deleted) {
      if (oldestDelete === null || deletedAt(record) < oldestDelete) oldestDelete = deletedAt(record);
      if (record.deletedWith) deletedWith.add(record.categoryId);
      continue;
    }
    const line = categories.get(record.categoryId) ?? { ...BLANK_MONTH, entries: 0 };
    categories.set(record.categoryId, line);
    noteDay(line, record);
    if (table !== 'entry') continue;
    line.entries += 1;
    locations.set(record.locationId, (locations.get(record.locationId) ?? 0) + 1);
    if (record.stayId)
      confirmed.push([record.categoryId, record.locationId, 1, dayBit(record.date), bearingOf(record)]);
  }
  return {
    revision,
    size: rows.length,
    categories: [...categories].map(([id, days]) => [
      id,
      days.entries,
      days.pasture,
      days.exercise_yard,
      days.heavy_rain,
      days.dry_period,
      days.stayedIn,
    ]),
    locations: [...locations],
    ...(confirmed.length > 0 && { confirmed: addedUp(confirmed) }),
    oldestDelete,
    ...(deletedWith.size > 0 && { deletedWith: [...deletedWith] }),
    ...(!!copy && { copy }),
    ...(!!lost && lost > 0 && { lost }),
  };
}

/** One line for each category, place and bearing. */
export function addedUp(lines: readonly ConfirmedLine[]): ConfirmedLine[] {
  const sums: ConfirmedLine[] = [];
  for (const [categoryId, locationId, entries, days, bearing] of lines) {
    const sum = sums.find((other) => other[0] === categoryId && other[1] === locationId && other[4] === bearing);
    if (sum) [sum[2], sum[3]] = [sum[2] + entries, sum[3] | days];
    else sums.push([categoryId, locationId, entries, days, bearing]);
  }
  return sums;
}

export function daysOfLines(lines: readonly CategoryLine[]): MonthDays {
  const column = (at: 2 | 3 | 4 | 5 | 6): DaySet => lines.reduce((days, line) => days | line[at], 0);
  return {
    pasture: column(2),
    exercise_yard: column(3),
    heavy_rain: column(4),
    dry_period: column(5),
    stayedIn: column(6),
  };
}
