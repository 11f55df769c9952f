import memoizeOne from 'memoize-one';
import { useEffect, useState } from 'react';

import { journal } from '@/src/records/deviceJournal';
import type { ShownCategory } from '@/src/records/roster';
import { reportOn } from '@/src/reports/report';
import { addMonths, monthOf, type CalendarDate, type Month } from '@/src/rules/calendar';
import type { MonthStatus } from '@/src/rules/monthStatus';
import type { Entry, Region } from '@/src/rules/records';

import { useEntries, useFarm, useRoster } from './useRecords';
import { useToday } from './useToday';

export interface CategoryMonth {
  category: ShownCategory;
  figures: MonthStatus;
}

const figuresOf = (
  region: Region,
  categories: ShownCategory[],
  month: Month,
  entries: readonly Entry[],
  today: CalendarDate,
): CategoryMonth[] =>
  reportOn({ region, categories, months: [month], entries, today }).map(({ category, months: [figures] }) => ({
    category,
    figures,
  }));

/** Reads the neighbouring months, so that turning to one need not wait. */
function useReadAhead(month: Month): void {
  useEffect(() => {
    // Should one be unreadable, turning to it shows the error.
    journal.load([addMonths(month, -1), addMonths(month, 1)]).catch(console.warn);
  }, [month]);
}

/** Every category's figures for a month. While that is being read, the month before it stays, so nothing flickers. */
export function useMonthFigures(wanted: Month): { shownMonth: Month | null; all: CategoryMonth[] } {
  const { region } = useFarm();
  const { categories } = useRoster();
  const today = useToday();
  const entries = useEntries([wanted]);
  useReadAhead(wanted);
  const [last, setLast] = useState<{ month: Month; entries: readonly Entry[] } | null>(null);
  if (entries && (last?.entries !== entries || last.month !== wanted)) setLast({ month: wanted, entries });
  return {
    shownMonth: last?.month ?? null,
    all: last ? figuresOf(region, categories, last.month, last.entries, today) : [],
  };
}

// The cards, the notice and the badge all ask after every save.
const currentFigures = memoizeOne(figuresOf);

export function useCurrentFigures(): CategoryMonth[] {
  const { region } = useFarm();
  const { categories } = useRoster();
  const today = useToday();
  const entries = useEntries([monthOf(today)]);
  return entries
    ? currentFigures(region, categories, monthOf(today), entries, today).filter(({ category }) => !category.archived)
    : [];
}

export const atRisk = (months: readonly CategoryMonth[]): CategoryMonth[] =>
  months.filter(({ figures }) => figures.status === 'at_risk');
