import { weakMapMemoize } from 'reselect';

import { dateIn, type CalendarDate, type Month } from '@/src/rules/calendar';

import { mergesOf, survivorOf, type Merges } from './merges';
import type { Snapshot } from './snapshot';

/** Counts of live entries over all years, from the tallies alone. */
export interface Usage {
  entries: number;
  byMonth: Map<Month, number>;
  byCategory: Map<string, { entries: number; firstMonth: Month; lastMonth: Month; lastDay: number }>;
  byLocation: Map<string, number>;
}

const addUp = weakMapMemoize((tallies: Snapshot['tallies'], merges: Merges): Usage => {
  const usage: Usage = { entries: 0, byMonth: new Map(), byCategory: new Map(), byLocation: new Map() };
  tallies.forEach(({ categories, locations }, month) => {
    const before = usage.entries;
    categories.forEach((line) => {
      const id = survivorOf(merges.category, line[0]);
      const lastDay = Math.max(line[2], line[3]);
      let category = usage.byCategory.get(id);
      if (!category)
        usage.byCategory.set(id, (category = { entries: 0, firstMonth: month, lastMonth: month, lastDay }));
      category.entries += line[1];
      if (month < category.firstMonth) category.firstMonth = month;
      if (month > category.lastMonth || (month === category.lastMonth && lastDay > category.lastDay)) {
        category.lastMonth = month;
        category.lastDay = lastDay;
      }
      usage.entries += line[1];
    });
    locations.forEach((line) => {
      const id = survivorOf(merges.location, line[0]);
      usage.byLocation.set(id, (usage.byLocation.get(id) ?? 0) + line[1]);
    });
    if (usage.entries > before) usage.byMonth.set(month, usage.entries - before);
  });
  return usage;
});

export const usageOf = ({ tallies, head }: Pick<Snapshot, 'tallies' | 'head'>): Usage => addUp(tallies, mergesOf(head));

export const monthsInUse = ({ byMonth }: Usage): Month[] => [...byMonth.keys()].sort();

export function lastEntryOf({ byCategory }: Usage, categoryId: string): CalendarDate | null {
  const category = byCategory.get(categoryId);
  return category ? dateIn(category.lastMonth, category.lastDay) : null;
}

/** The months in which a category has entries. */
export function monthsOfCategory({ tallies, head }: Snapshot, categoryId: string): Month[] {
  const aliases = mergesOf(head).category;
  return [...tallies]
    .filter(([, { categories }]) => categories.some(([id]) => survivorOf(aliases, id) === categoryId))
    .map(([month]) => month);
}

/** Each category's last month with pasture and with the yard up to a month, however long ago. */
export function lastMonthsOut({ tallies, head }: Snapshot, categoryIds: readonly string[], until: Month): Month[] {
  const aliases = mergesOf(head).category;
  const months = [...tallies.keys()].filter((bucket) => bucket <= until).sort();
  const [noPasture, noYard] = [new Set(categoryIds), new Set(categoryIds)];
  const found = new Set<Month>();
  for (const month of months.reverse()) {
    if (noPasture.size + noYard.size === 0) break;
    for (const line of tallies.get(month)?.categories ?? []) {
      const id = survivorOf(aliases, line[0]);
      if (line[2] > 0 && noPasture.delete(id)) found.add(month);
      if (line[3] > 0 && noYard.delete(id)) found.add(month);
    }
  }
  return [...found].sort();
}
