import type { Month } from '@/src/rules/calendar';

import type { Snapshot } from './snapshot';

/** Counts of live entries over all years, from the tallies alone. */
export interface Usage {
  entries: number;
  byMonth: Map<Month, number>;
  byCategory: Map<string, { entries: number; firstMonth: Month }>;
  byLocation: Map<string, number>;
}

const known = new WeakMap<Snapshot['tallies'], Usage>();

export function usageOf(tallies: Snapshot['tallies']): Usage {
  const usage = known.get(tallies) ?? addUp(tallies);
  known.set(tallies, usage);
  return usage;
}

function addUp(tallies: Snapshot['tallies']): Usage {
  const usage: Usage = { entries: 0, byMonth: new Map(), byCategory: new Map(), byLocation: new Map() };
  tallies.forEach(({ categories, locations }, month) => {
    const before = usage.entries;
    categories.forEach(([id, count]) => {
      const category = usage.byCategory.get(id);
      if (category) {
        category.entries += count;
        if (month < category.firstMonth) category.firstMonth = month;
      } else usage.byCategory.set(id, { entries: count, firstMonth: month });
      usage.entries += count;
    });
    locations.forEach(([id, count]) => usage.byLocation.set(id, (usage.byLocation.get(id) ?? 0) + count));
    if (usage.entries > before) usage.byMonth.set(month, usage.entries - before);
  });
  return usage;
}

export const monthsInUse = ({ byMonth }: Usage): Month[] => [...byMonth.keys()].sort();
