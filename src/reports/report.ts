import { entriesOfCategory, figuresIn } from '@/src/records/figures';
import type { ShownCategory } from '@/src/records/roster';
import type { Snapshot } from '@/src/records/snapshot';
import { dateIn, lastDayOf, type CalendarDate, type Month } from '@/src/rules/calendar';
import { overlaps } from '@/src/rules/exemptions';
import type { MonthStatus } from '@/src/rules/monthStatus';
import type { Entry } from '@/src/rules/records';
import type { TrackedExemption } from '@/src/rules/tracking';

export interface CategoryReport {
  category: ShownCategory;
  months: MonthStatus[];
  exemptions: TrackedExemption[];
  /** In no particular order. */
  entries: Entry[];
}

/** A category's months, which must have been read. */
export function reportOn(
  snapshot: Snapshot,
  category: ShownCategory,
  months: readonly Month[],
  today: CalendarDate,
): CategoryReport {
  const span = { first: dateIn(months[0], 1), last: lastDayOf(months[months.length - 1]) };
  return {
    category,
    months: months.map((month) => figuresIn(snapshot, category, month, today)),
    exemptions: category.exemptions.filter((exemption) => overlaps(exemption, span)),
    entries: months.flatMap((month) => entriesOfCategory(snapshot, category.id, month)),
  };
}
