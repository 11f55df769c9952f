import { weakMapMemoize } from 'reselect';

import type { CalendarDate, Month } from '@/src/rules/calendar';
import { groupedByCategory } from '@/src/rules/herd/outings';
import type { TrackedCategory } from '@/src/rules/herd/tracking';
import { monthStatus, type MonthStatus } from '@/src/rules/law/monthStatus';
import type { Entry, Region } from '@/src/rules/records';

import { liveEntriesOf, type Snapshot } from './snapshot';

const NONE: readonly Entry[] = [];

const byCategory = weakMapMemoize(groupedByCategory<Entry>);

/** The same entries give the same list, so a save for one category leaves the others' figures as they are. */
const listOf = weakMapMemoize((...entries: Entry[]): readonly Entry[] => entries);
const MOST_ARGUMENTS = 1000;
const steady = weakMapMemoize((entries: readonly Entry[]) =>
  entries.length > MOST_ARGUMENTS ? entries : listOf(...entries),
);

export const entriesOfCategory = (snapshot: Snapshot, categoryId: string, month: Month): readonly Entry[] =>
  steady(byCategory(liveEntriesOf(snapshot, month)).get(categoryId) ?? NONE);

/** The months that have lost entries with a damaged document. */
export const damagedMonths = ({ tallies }: Pick<Snapshot, 'tallies'>): Month[] =>
  [...tallies].flatMap(([month, { lost }]) => (lost ? month : [])).sort();

/** Some of the month's entries are damaged, or may still be on the server. */
export const isIncomplete = ({ tallies, local }: Snapshot, month: Month): boolean =>
  !!tallies.get(month)?.lost || !!local.link?.behind;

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
