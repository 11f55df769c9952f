import type { ShownCategory } from '@/src/records/roster';
import type { CalendarDate } from '@/src/rules/calendar';
import { overshootMonths, overshotStays, unconfirmedDays, unconfirmedMonths } from '@/src/rules/herd/stays';
import type { Stay } from '@/src/rules/records';

import { useAfterPaint } from './useAfterPaint';
import { useEntries, useRoster } from './useRecords';
import { useToday } from './useToday';

export interface WaitingStay {
  category: ShownCategory;
  stay: Stay;
  days: CalendarDate[];
}

/** The stays that have days to confirm through a date. Null while their months are being read. */
export function useWaitingStays(through: CalendarDate): WaitingStay[] | null {
  const { categories } = useRoster();
  const months = unconfirmedMonths(
    categories.flatMap(({ stays }) => stays),
    through,
  );
  const entries = useEntries(months);
  return (
    entries &&
    categories
      .flatMap((category) =>
        category.stays.map((stay) => ({ category, stay, days: unconfirmedDays(category, stay, entries, through) })),
      )
      .filter(({ days }) => days.length > 0)
  );
}

/** Their months are read only after the first frame. */
export function useOvershotStays(): Omit<WaitingStay, 'days'>[] {
  const today = useToday();
  const { categories } = useRoster();
  const all = categories.flatMap(({ stays }) => stays);
  const entries = useEntries(useAfterPaint(true, false) ? overshootMonths(all, today) : []) ?? [];
  return categories.flatMap((category) =>
    overshotStays(category.stays, entries, today).map((stay) => ({ category, stay })),
  );
}
