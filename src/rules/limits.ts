import { weakMapMemoize } from 'reselect';

import { addYears, type CalendarDate } from './calendar';

export const FREE_TIER = { categories: 2, entries: 150, warnFromEntries: 120 } as const;

export const LIMITS = {
  idLength: 64,
  farmNameLength: 80,
  farmNumberLength: 40,
  nameLength: 60,
  noteLength: 500,
  altitudeM: 4500,
  headCount: 1_000_000,
  areaAres: 1_000_000,
  yearsBack: 10,
  yearsAhead: 2,
  daysInOneSave: 366,
  backupBytes: 150_000_000,
  backupRecords: 500_000,
} as const;

export const earliestDate = weakMapMemoize((today: CalendarDate): CalendarDate => addYears(today, -LIMITS.yearsBack));

export type LimitedList = 'categories' | 'entries';

export function exceedsFreeTier(list: LimitedList, existing: number, added: number, premium: boolean): boolean {
  return !premium && added > 0 && existing + added > FREE_TIER[list];
}

/** The free entries left, once they are few enough to mention. */
export function freeEntriesLeft(entries: number, premium: boolean): number | null {
  if (premium || entries < FREE_TIER.warnFromEntries) return null;
  return Math.max(0, FREE_TIER.entries - entries);
}
