import { dateIn, dayNumber, type CalendarDate, type DateSpan } from '../calendar';
import { createdOn } from '../herd/tracking';
import { isRated, type MonthStatus } from '../law/monthStatus';
import type { Category } from '../records';

type Advice =
  | { advice: 'go'; needed: number; spare: number }
  | { advice: 'short'; possible: number }
  | { advice: 'daily'; lacking: number };

export type NextStep = Advice & {
  /** The earliest run of past days without any entry, where the farmer may have some to add. */
  gap: DateSpan | null;
};

/** What the card advises for the current month. */
export function nextStep(category: Category, figures: MonthStatus, today: CalendarDate): NextStep | null {
  const { status, required, achieved, openDays, everyDay, lackingDays } = figures;
  if (!isRated(status) || status === 'met') return null;
  const needed = required - achieved;
  const gap = firstGap(figures, today);
  if (everyDay) return { advice: 'daily', lacking: lackingDays, gap };
  if (needed > openDays) return { advice: 'short', possible: achieved + openDays, gap };
  const startedMidMonth = gap !== null && dayNumber(gap.first) === 1 && gap.first < createdOn(category);
  return { advice: 'go', needed, spare: openDays - needed, gap: startedMidMonth ? gap : null };
}

function firstGap({ marks, month }: MonthStatus, today: CalendarDate): DateSpan | null {
  const past = marks.slice(0, dayNumber(today) - 1);
  const start = past.indexOf('none');
  if (start < 0) return null;
  const after = past.findIndex((mark, index) => index > start && mark !== 'none');
  return { first: dateIn(month, start + 1), last: dateIn(month, after < 0 ? past.length : after) };
}
