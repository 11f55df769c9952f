import { weakMapMemoize } from 'reselect';

import type { CalendarDate, DateSpan, Month } from '@/src/rules/calendar';
import { BLANK_MONTH, countDays, firstOfDays, lastOfDays } from '@/src/rules/herd/diary';
import type { DaySet, Diary, MonthDays } from '@/src/rules/herd/diary';
import type { Aliases } from '@/src/rules/herd/merges';
import type { Stay } from '@/src/rules/records';

import { TABLES } from './format/tables';
import { mergesOf, survivorOf, type Merges } from './merges';
import type { Snapshot } from './snapshot';
import { addedUp, daysOfLines, type Tally } from './tally';

type Index = Pick<Snapshot, 'tallies' | 'head'>;

/** Counts of live entries over all years, from the tallies alone. Twins count as one. */
export interface Usage {
  entries: number;
  byMonth: Map<Month, number>;
  byCategory: Map<string, number>;
  byLocation: Map<string, number>;
  /** The first and last entry under each category's own id, whatever it has been merged into. */
  spans: Map<string, DateSpan>;
}

const confirmedIn = (tally: Tally | undefined, merges: Merges): NonNullable<Tally['confirmed']> =>
  addedUp(
    (tally?.confirmed ?? []).map(([categoryId, locationId, ...rest]) => [
      survivorOf(merges.category, categoryId),
      survivorOf(merges.location, locationId),
      ...rest,
    ]),
  );

const add = <K>(counts: Map<K, number>, key: K, count: number): void =>
  void counts.set(key, (counts.get(key) ?? 0) + count);

const addUp = weakMapMemoize((tallies: Snapshot['tallies'], merges: Merges): Usage => {
  const usage: Usage = {
    entries: 0,
    byMonth: new Map(),
    byCategory: new Map(),
    byLocation: new Map(),
    spans: new Map(),
  };
  const seen = new Map<string, { entries: number; first: Month; firstDays: DaySet; last: Month; lastDays: DaySet }>();
  tallies.forEach((tally, month) => {
    const before = usage.entries;
    tally.categories.forEach((line) => {
      const days = line[2] | line[3];
      if (days === 0) return;
      const own = seen.get(line[0]) ?? { entries: 0, first: month, firstDays: days, last: month, lastDays: days };
      if (own.entries === 0) seen.set(line[0], own);
      if (month < own.first) [own.first, own.firstDays] = [month, days];
      if (month > own.last) {
        own.last = month;
        own.lastDays = days;
      }
      own.entries += line[1];
      usage.entries += line[1];
    });
    tally.locations.forEach((line) => add(usage.byLocation, survivorOf(merges.location, line[0]), line[1]));
    for (const [categoryId, locationId, entries, days] of tally.confirmed ? confirmedIn(tally, merges) : []) {
      const twins = entries - countDays(days);
      add(usage.byCategory, categoryId, -twins);
      add(usage.byLocation, locationId, -twins);
      usage.entries -= twins;
    }
    if (usage.entries > before) usage.byMonth.set(month, usage.entries - before);
  });
  seen.forEach(({ entries, first, firstDays, last, lastDays }, id) => {
    add(usage.byCategory, survivorOf(merges.category, id), entries);
    usage.spans.set(id, { first: firstOfDays(first, firstDays), last: lastOfDays(last, lastDays) });
  });
  return usage;
});

export const usageOf = ({ tallies, head }: Index): Usage => addUp(tallies, mergesOf(head));

export const monthsInUse = ({ byMonth }: Usage): Month[] => [...byMonth.keys()].sort();

export const lastEntryOf = ({ spans }: Usage, { memberIds }: { memberIds: readonly string[] }): CalendarDate | null =>
  memberIds
    .flatMap((id) => spans.get(id)?.last ?? [])
    .sort()
    .at(-1) ?? null;

/** The months in which a category or location has records. */
export function monthsUsing({ tallies, head }: Index, table: keyof Merges, id: string): Month[] {
  const aliases = mergesOf(head)[table];
  return [...tallies]
    .filter(([, tally]) => tally[TABLES[table].list].some((line) => survivorOf(aliases, line[0]) === id))
    .map(([month]) => month);
}

/** The same days give the same object, so a save for one category leaves the others' figures as they are. */
const steadyDays = weakMapMemoize((text: string) => JSON.parse(text) as MonthDays, { maxSize: 500 });

const daysOfCategory = weakMapMemoize((tally: Tally, aliases: Aliases, id: string): MonthDays =>
  steadyDays(JSON.stringify(daysOfLines(tally.categories.filter((line) => survivorOf(aliases, line[0]) === id)))),
);

export function diaryOf({ tallies, head }: Index, categoryId: string): Diary {
  const aliases = mergesOf(head).category;
  return (month) => {
    const tally = tallies.get(month);
    return tally ? daysOfCategory(tally, aliases, categoryId) : BLANK_MONTH;
  };
}

/** The days of a month that were confirmed for a category at a place. */
export const confirmedDays = ({ tallies, head }: Index, { categoryId, locationId }: Stay, month: Month): DaySet =>
  confirmedIn(tallies.get(month), mergesOf(head))
    .filter((line) => line[0] === categoryId && line[1] === locationId)
    .reduce((days, line) => days | line[3], 0);
