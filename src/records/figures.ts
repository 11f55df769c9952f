import { weakMapMemoize } from 'reselect';

import type { CalendarDate, Month } from '@/src/rules/calendar';
import { monthStatus, type MonthStatus } from '@/src/rules/monthStatus';
import type { Entry, Region } from '@/src/rules/records';
import type { TrackedCategory } from '@/src/rules/tracking';

import { liveEntriesOf, type Snapshot } from './snapshot';

const NONE: readonly Entry[] = [];

const byCategory = weakMapMemoize((entries: readonly Entry[]): ReadonlyMap<string, Entry[]> => {
  const groups = new Map<string, Entry[]>();
  for (const entry of entries) {
    const group = groups.get(entry.categoryId);
    if (group) group.push(entry);
    else groups.set(entry.categoryId, [entry]);
  }
  return groups;
});

export const entriesOfCategory = (snapshot: Snapshot, categoryId: string, month: Month): readonly Entry[] =>
  byCategory(liveEntriesOf(snapshot, month)).get(categoryId) ?? NONE;

export const isIncomplete = ({ tallies }: Snapshot, month: Month): boolean => !!tallies.get(month)?.lost;

const figuresOf = weakMapMemoize(
  (
    category: TrackedCategory,
    entries: readonly Entry[],
    region: Region,
    month: Month,
    today: CalendarDate,
    incomplete: boolean,
  ) => monthStatus({ category, entries, region, month, today, incomplete }),
);

/** The one way from stored records to a verdict, for every screen and the report. The month must have been read. */
export function figuresIn(
  snapshot: Snapshot,
  category: TrackedCategory,
  month: Month,
  today: CalendarDate,
): MonthStatus {
  const entries = entriesOfCategory(snapshot, category.id, month);
  const region = snapshot.head.farm?.region ?? 'valley';
  return figuresOf(category, entries, region, month, today, isIncomplete(snapshot, month));
}
