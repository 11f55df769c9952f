import { addMonths, monthIn, monthNumber, monthsFrom, yearOf, type Month } from './calendar';

export const PERIODS = ['summer', 'winter', 'year'] as const;

export interface Period {
  year: number;
  span: (typeof PERIODS)[number];
}

const SPANS: Record<Period['span'], { firstMonth: number; months: number }> = {
  summer: { firstMonth: 5, months: 6 },
  winter: { firstMonth: 11, months: 6 },
  year: { firstMonth: 1, months: 12 },
};

export function monthsOfPeriod({ year, span }: Period): Month[] {
  const first = monthIn(year, SPANS[span].firstMonth);
  return monthsFrom(first, addMonths(first, SPANS[span].months - 1));
}

/** "2026", or "2026/27" for a winter. */
export const periodYears = ({ year, span }: Period): string =>
  span === 'winter' ? `${year}/${String(year + 1).slice(2)}` : String(year);

export function halfYearOf(month: Month): Period {
  const year = yearOf(month);
  if (monthNumber(month) < SPANS.summer.firstMonth) return { year: year - 1, span: 'winter' };
  return { year, span: monthNumber(month) < SPANS.winter.firstMonth ? 'summer' : 'winter' };
}
