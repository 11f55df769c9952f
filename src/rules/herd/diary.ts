import { addMonths, dateIn, dayNumber, daysInMonth, monthOf, type CalendarDate, type Month } from '../calendar';
import type { Entry, Kind, OpenSpan, Reason, StayedIn } from '../records';
import type { Herd } from './tracking';

/** Some days of a month, one bit each. The lowest is the 1st. */
export type DaySet = number;

/** The days of a category's month that have an entry of each kind, an entry with each reason, or a "stayed in". */
export type MonthDays = Record<Kind | Reason | 'stayedIn', DaySet>;

/** Gives any month of one category, without its entries having been read. */
export type Diary = (month: Month) => MonthDays;

export const BLANK_MONTH: MonthDays = { pasture: 0, exercise_yard: 0, heavy_rain: 0, dry_period: 0, stayedIn: 0 };

export const dayBit = (date: CalendarDate): DaySet => 1 << (dayNumber(date) - 1);

export const hasDay = (days: DaySet, date: CalendarDate): boolean => (days & dayBit(date)) !== 0;

export const daysOut = (days: MonthDays): DaySet => days.pasture | days.exercise_yard;

export const lastOfDays = (month: Month, days: DaySet): CalendarDate => dateIn(month, 32 - Math.clz32(days));

export const firstOfDays = (month: Month, days: DaySet): CalendarDate => lastOfDays(month, days & -days);

export function countDays(days: DaySet): number {
  let count = 0;
  for (let left = days; left !== 0; left &= left - 1) count += 1;
  return count;
}

export function datesIn(month: Month, days: DaySet): CalendarDate[] {
  const dates: CalendarDate[] = [];
  for (let left = days; left !== 0; left &= left - 1) dates.push(firstOfDays(month, left));
  return dates;
}

export function daysWithin({ first, last }: OpenSpan, month: Month): DaySet {
  if ((first && monthOf(first) > month) || (last && last < month)) return 0;
  const from = first && first > month ? dayNumber(first) : 1;
  const to = last && monthOf(last) === month ? dayNumber(last) : daysInMonth(month);
  return to < from ? 0 : 2 ** to - 2 ** (from - 1);
}

export const daysCovered = (spans: readonly OpenSpan[], month: Month): DaySet =>
  spans.reduce((days, span) => days | daysWithin(span, month), 0);

export function noteDay(days: MonthDays, record: Entry | StayedIn): void {
  const day = dayBit(record.date);
  days['kind' in record ? record.kind : 'stayedIn'] |= day;
  if ('reason' in record && record.reason) days[record.reason] |= day;
}

/** A category's last days out before a date, the latest first. `among` may narrow them to a kind. */
export function lastDaysBefore(
  { category, diary }: Herd,
  date: CalendarDate,
  most: number,
  among: (days: MonthDays) => DaySet = daysOut,
): CalendarDate[] {
  const found: CalendarDate[] = [];
  const firstMonth = monthOf(category.firstEntry ?? date);
  for (let month = monthOf(date); month >= firstMonth && found.length < most; month = addMonths(month, -1)) {
    let days = among(diary(month)) & (month === monthOf(date) ? dayBit(date) - 1 : -1);
    for (; days !== 0 && found.length < most; days ^= dayBit(found[found.length - 1]))
      found.push(lastOfDays(month, days));
  }
  return found;
}
