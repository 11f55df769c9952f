import { dateIn, dayNumber, type CalendarDate } from './calendar';
import { createdOn, isRated, type MonthStatus } from './monthStatus';
import type { Category } from './records';

export interface DateSpan {
  first: CalendarDate;
  last: CalendarDate;
}

export type NextStep = ({ reachable: true; needed: number; spare: number } | { reachable: false; possible: number }) & {
  /** The earliest run of past days without any entry, where the farmer may have some to add. */
  gap: DateSpan | null;
};

/** What the card advises for the current month. */
export function nextStep(category: Category, figures: MonthStatus, today: CalendarDate): NextStep | null {
  if (!isRated(figures.status) || figures.status === 'met') return null;
  const needed = figures.required - figures.achieved;
  const gap = firstGap(figures, today);
  if (needed > figures.openDays) return { reachable: false, possible: figures.achieved + figures.openDays, gap };
  const startedMidMonth = gap !== null && dayNumber(gap.first) === 1 && gap.first < createdOn(category);
  return { reachable: true, needed, spare: figures.openDays - needed, gap: startedMidMonth ? gap : null };
}

function firstGap({ marks, month }: MonthStatus, today: CalendarDate): DateSpan | null {
  const past = marks.slice(0, dayNumber(today) - 1);
  const start = past.indexOf('none');
  if (start < 0) return null;
  const after = past.findIndex((mark, index) => index > start && mark !== 'none');
  return { first: dateIn(month, start + 1), last: dateIn(month, after < 0 ? past.length : after) };
}
