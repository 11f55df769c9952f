import type { ShownCategory } from '@/src/records/roster';
import { monthOf, type CalendarDate, type Month } from '@/src/rules/calendar';
import { monthStatus, type MonthStatus } from '@/src/rules/monthStatus';
import type { Entry, Region } from '@/src/rules/records';

export interface CategoryReport {
  category: ShownCategory;
  months: MonthStatus[];
  /** In no particular order. */
  entries: Entry[];
}

interface Request {
  region: Region;
  categories: readonly ShownCategory[];
  months: readonly Month[];
  entries: readonly Entry[];
  today: CalendarDate;
}

/** Each category's figures month by month, from the same rule as the Dashboard's. */
export function reportOn({ region, categories, months, entries, today }: Request): CategoryReport[] {
  const groups = new Map(
    categories.map(({ id }) => [id, new Map(months.map((month): [Month, Entry[]] => [month, []]))]),
  );
  for (const entry of entries) groups.get(entry.categoryId)?.get(monthOf(entry.date))?.push(entry);
  return categories.map((category) => {
    const byMonth = [...(groups.get(category.id) ?? [])];
    return {
      category,
      months: byMonth.map(([month, ofMonth]) => monthStatus({ region, category, month, entries: ofMonth, today })),
      entries: byMonth.flatMap(([, ofMonth]) => ofMonth),
    };
  });
}
