import { addMonths, addYears, monthOf, type CalendarDate, type Month } from '../calendar';
import { hasMinimum, type MonthStatus } from './monthStatus';
import { halfYearOf, monthsOfPeriod } from './periods';

export interface SeasonChart {
  /** Each month beside the same one a year before, with that year's own minimum. */
  columns: { now: MonthStatus; before: MonthStatus }[];
  /** Days over the months that both years have recorded, up to today's date in each. Null if there are none. */
  comparison: { months: Month[]; now: number; before: number } | null;
}

const seasonAround = (today: CalendarDate): Month[] => monthsOfPeriod(halfYearOf(today), today);

/** A month that was not recorded or is still to come has no bar. */
export const isCharted = (figures: MonthStatus): boolean => hasMinimum(figures) || figures.achieved > 0;

/** `figuresOn` gives a month as it stood on a day. */
export function seasonChart(
  today: CalendarDate,
  figuresOn: (month: Month, day: CalendarDate) => MonthStatus,
): SeasonChart {
  const columns = seasonAround(today).map((month) => ({
    now: figuresOn(month, today),
    before: figuresOn(addMonths(month, -12), today),
  }));
  const alike = columns.filter(({ now, before }) => isCharted(now) && isCharted(before));
  const aYearAgo = addYears(today, -1);
  const soFar = (before: MonthStatus): MonthStatus =>
    before.month === monthOf(aYearAgo) ? figuresOn(before.month, aYearAgo) : before;
  const comparison = {
    months: alike.map(({ now }) => now.month),
    now: alike.reduce((sum, { now }) => sum + now.achieved, 0),
    before: alike.reduce((sum, { before }) => sum + soFar(before).achieved, 0),
  };
  return { columns, comparison: alike.length > 0 ? comparison : null };
}
