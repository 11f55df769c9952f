import { useState } from 'react';

import type { ShownCategory } from '@/src/records/roster';
import { monthOf, type Month } from '@/src/rules/calendar';
import { monthStatus, type MonthStatus } from '@/src/rules/monthStatus';

import { useEntries, useFarm, useRoster } from './useRecords';
import { useToday } from './useToday';

export interface CategoryMonth {
  category: ShownCategory;
  figures: MonthStatus;
}

/** Every category's figures for a month. While that is being read, the month before it stays, so nothing flickers. */
export function useMonthFigures(wanted: Month): { shownMonth: Month | null; all: CategoryMonth[] } {
  const { region } = useFarm();
  const { categories } = useRoster();
  const today = useToday();
  const [lastRead, setLastRead] = useState(wanted);
  const ofWanted = useEntries([wanted]);
  const ofLastRead = useEntries([lastRead]);
  if (ofWanted && lastRead !== wanted) setLastRead(wanted);
  const month = ofWanted ? wanted : lastRead;
  const entries = ofWanted ?? ofLastRead;
  if (!entries) return { shownMonth: null, all: [] };
  return {
    shownMonth: month,
    all: categories.map((category) => ({
      category,
      figures: monthStatus({ region, category, month, entries, today }),
    })),
  };
}

export function useCurrentFigures(): CategoryMonth[] {
  const month = monthOf(useToday());
  const { shownMonth, all } = useMonthFigures(month);
  return shownMonth === month ? all.filter(({ category }) => !category.archived) : [];
}

export const atRisk = (months: readonly CategoryMonth[]): CategoryMonth[] =>
  months.filter(({ figures }) => figures.status === 'at_risk');
