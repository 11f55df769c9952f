import { addMonths, monthIn, monthNumber, monthOf, monthsFrom, yearOf } from '../calendar';
import type { CalendarDate, Month } from '../calendar';

/** `recent` is the twelve finished months and the current one, whatever the year says. */
export const PERIODS = ['recent', 'summer', 'winter', 'year'] as const;

export interface Period {
  year: number;
  span: (typeof PERIODS)[number];
}

const SPANS = {
  summer: { firstMonth: 5, months: 6 },
  winter: { firstMonth: 11, months: 6 },
  year: { firstMonth: 1, months: 12 },
};

export function monthsOfPeriod({ year, span }: Period, today: CalendarDate): Month[] {
  if (span === 'recent') return monthsFrom(addMonths(monthOf(today), -12), monthOf(today));
  const first = monthIn(year, SPANS[span].firstMonth);
  return monthsFrom(first, addMonths(first, SPANS[span].months - 1));
}

/** The last one that has begun. */
export function latestPeriod(span: Period['span'], today: CalendarDate): Period {
  const begun = span === 'recent' || monthNumber(today) >= SPANS[span].firstMonth;
  return { span, year: yearOf(today) - Number(!begun) };
}

/** "2026", or "2026/27" for a winter. */
export const periodYears = ({ year, span }: Period): string =>
  span === 'winter' ? `${year}/${String(year + 1).slice(2)}` : String(year);

export function halfYearOf(today: CalendarDate): Period {
  const inSummer = monthNumber(today) >= SPANS.summer.firstMonth && monthNumber(today) < SPANS.winter.firstMonth;
  return latestPeriod(inSummer ? 'summer' : 'winter', today);
}
