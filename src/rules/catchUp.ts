import { addDays, datesFrom, type CalendarDate } from './calendar';
import type { Entry } from './records';

/** The law wants an outing written down within this many days (Annex 6 B 1.6). */
const DAYS_TO_RECORD = 3;

/** The days that can still be written down in time, and on which the farm has no entry. */
export function unrecordedDays(
  entries: readonly Entry[],
  today: CalendarDate,
  dismissedThrough: CalendarDate | null,
): CalendarDate[] {
  return datesFrom(addDays(today, -DAYS_TO_RECORD), addDays(today, -1)).filter(
    (day) => day > (dismissedThrough ?? '') && !entries.some(({ date, deleted }) => date === day && !deleted),
  );
}
