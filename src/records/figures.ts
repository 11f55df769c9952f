import { weakMapMemoize } from 'reselect';

import { monthOf, type CalendarDate, type Month } from '@/src/rules/calendar';
import type { MonthDays } from '@/src/rules/herd/diary';
import { byDateAndTime, groupedByCategory } from '@/src/rules/herd/outings';
import type { Herd, TrackedCategory } from '@/src/rules/herd/tracking';
import { monthStatus, type MonthStatus } from '@/src/rules/law/monthStatus';
import type { Cell, Entry, Region } from '@/src/rules/records';

import { isIncomplete } from './completeness';
import { regionOf } from './facts';
import { liveEntriesOf, type Snapshot } from './snapshot';
import { diaryOf } from './usage';

const NONE: readonly Entry[] = [];

const byCategory = weakMapMemoize(groupedByCategory<Entry>);

/** The month must have been read. */
export const entriesOfCategory = (snapshot: Snapshot, categoryId: string, month: Month): readonly Entry[] =>
  byCategory(liveEntriesOf(snapshot, month)).get(categoryId) ?? NONE;

export const entriesOfCell = (snapshot: Snapshot, { categoryId, date }: Cell): Entry[] =>
  entriesOfCategory(snapshot, categoryId, monthOf(date))
    .filter((entry) => entry.date === date)
    .sort(byDateAndTime);

export const herdOf = <C extends TrackedCategory>(snapshot: Snapshot, category: C): Herd<C> => ({
  category,
  diary: diaryOf(snapshot, category.id),
});

const figuresOf = weakMapMemoize(
  (
    category: TrackedCategory,
    days: MonthDays,
    region: Region,
    month: Month,
    today: CalendarDate,
    incomplete: boolean,
  ) => monthStatus({ category, days, region, month, today, incomplete }),
);

/** The one way from stored records to a verdict, for every screen and the report. */
export function figuresIn(
  snapshot: Snapshot,
  category: TrackedCategory,
  month: Month,
  today: CalendarDate,
): MonthStatus {
  const days = diaryOf(snapshot, category.id)(month);
  return figuresOf(category, days, regionOf(snapshot.head), month, today, isIncomplete(snapshot, month));
}
