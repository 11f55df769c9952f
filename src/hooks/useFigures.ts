import { useShallow } from 'zustand/react/shallow';

import { figuresIn } from '@/src/records/figures';
import type { ShownCategory } from '@/src/records/roster';
import { holdsMonths, liveEntries } from '@/src/records/snapshot';
import { lastEntryOf, usageOf } from '@/src/records/usage';
import type { CalendarDate, Month } from '@/src/rules/calendar';
import type { MonthStatus } from '@/src/rules/law/monthStatus';
import { tetherDeadline, tetherMonths } from '@/src/rules/law/tether';

import { useMonthsRead, useRoster, useSnapshot } from './useRecords';
import { useToday } from './useToday';

/** A category's figures for a month that has been read. They keep their identity while other categories are logged. */
export function useFigures(category: ShownCategory, month: Month): MonthStatus {
  const today = useToday();
  return useSnapshot((snapshot) => figuresIn(snapshot, category, month, today));
}

export function useActiveCategories(): ShownCategory[] {
  return useRoster().categories.filter(({ archived }) => !archived);
}

/** The categories that are at risk in one of these months. */
export function useAtRisk(months: readonly Month[]): ShownCategory[] {
  const categories = useActiveCategories();
  const today = useToday();
  useMonthsRead(months);
  return useSnapshot(
    useShallow((snapshot) =>
      categories.filter(
        (category) =>
          holdsMonths(snapshot, months) &&
          months.some((month) => figuresIn(snapshot, category, month, today).status === 'at_risk'),
      ),
    ),
  );
}

export function useTetherDeadline(category: ShownCategory): CalendarDate | null {
  const today = useToday();
  const months = tetherMonths(today);
  useMonthsRead(months);
  return useSnapshot((snapshot) => {
    if (!category.tethered || !holdsMonths(snapshot, months)) return null;
    const lastEntry = lastEntryOf(usageOf(snapshot), category.id);
    return tetherDeadline({ category, entries: liveEntries(snapshot, months), lastEntry, today });
  });
}
