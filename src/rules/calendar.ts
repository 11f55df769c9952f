import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

/** `YYYY-MM-DD`. It never passes through the device's time zone. */
export type CalendarDate = string;
/** `YYYY-MM` */
export type Month = string;

export interface DateSpan {
  first: CalendarDate;
  last: CalendarDate;
}

export const FARM_ZONE = 'Europe/Zurich';

// Not dayjs().tz(): it re-parses a locale string, which fails on Hermes and in a foreign device's DST gap.
const ZURICH_CLOCK: Intl.DateTimeFormatOptions = {
  timeZone: FARM_ZONE,
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
  hour: '2-digit',
  minute: '2-digit',
  hourCycle: 'h23',
};
let zurichClock: Intl.DateTimeFormat | undefined;

/** The date and time that a clock in Switzerland shows at an instant. */
export function wallClock(epochMs: number): { date: CalendarDate; time: string } {
  zurichClock ??= new Intl.DateTimeFormat('en-GB', ZURICH_CLOCK);
  const [day, month, year, hour, minute] = zurichClock.format(epochMs).match(/\d+/g) ?? [];
  return { date: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
}

const HOUR = 3_600_000;
const DAY = 24 * HOUR;

const asDate = (instant: Date | dayjs.Dayjs): CalendarDate => instant.toISOString().slice(0, 10);

/** Zurich is one or two hours ahead of UTC. Its rules are slow to load, and only one hour a day needs them. */
export function zurichDate(epochMs: number): CalendarDate {
  const [winter, summer] = [1, 2].map((hours) => asDate(new Date(epochMs + hours * HOUR)));
  return winter === summer ? winter : wallClock(epochMs).date;
}

const twoDigits = (value: number): string => String(value).padStart(2, '0');

export const monthOf = (date: CalendarDate): Month => date.slice(0, 7);
export const yearOf = (dateOrMonth: string): number => Number(dateOrMonth.slice(0, 4));
export const monthNumber = (dateOrMonth: string): number => Number(dateOrMonth.slice(5, 7));
export const dayNumber = (date: CalendarDate): number => Number(date.slice(8, 10));
export const monthIn = (year: number, month: number): Month => `${year}-${twoDigits(month)}`;
export const dateIn = (month: Month, day: number): CalendarDate => `${month}-${twoDigits(day)}`;

export const lastDayOf = (month: Month): CalendarDate => dateIn(month, daysInMonth(month));

export const earlier = (one: CalendarDate, other: CalendarDate): CalendarDate => (one < other ? one : other);
export const later = (one: CalendarDate, other: CalendarDate): CalendarDate => (one > other ? one : other);

const SHORTEST_MONTH = 28;

export function addDays(date: CalendarDate, days: number): CalendarDate {
  const day = dayNumber(date) + days;
  return day >= 1 && day <= SHORTEST_MONTH
    ? dateIn(monthOf(date), day)
    : asDate(new Date(Date.parse(date) + days * DAY));
}

export const addYears = (date: CalendarDate, years: number): CalendarDate => asDate(dayjs.utc(date).add(years, 'year'));

export function addMonths(month: Month, months: number): Month {
  const sinceYearZero = yearOf(month) * 12 + monthNumber(month) - 1 + months;
  return monthIn(Math.floor(sinceYearZero / 12), (sinceYearZero % 12) + 1);
}

const monthLengths = new Map<Month, number>();

export function daysInMonth(month: Month): number {
  const length = monthLengths.get(month) ?? dayjs.utc(month).daysInMonth();
  monthLengths.set(month, length);
  return length;
}

export const daysBetween = (first: CalendarDate, last: CalendarDate): number =>
  (Date.parse(last) - Date.parse(first)) / DAY;

/** 0 is Monday. */
export const weekdayOf = (date: CalendarDate): number => (new Date(date).getUTCDay() + 6) % 7;

export const datesOfMonth = (month: Month): CalendarDate[] =>
  Array.from({ length: daysInMonth(month) }, (_, index) => dateIn(month, index + 1));

export const datesFrom = (first: CalendarDate, last: CalendarDate): CalendarDate[] =>
  monthsFrom(monthOf(first), monthOf(last))
    .flatMap(datesOfMonth)
    .filter((date) => date >= first && date <= last);

export function monthsFrom(first: Month, last: Month): Month[] {
  const count = (yearOf(last) - yearOf(first)) * 12 + monthNumber(last) - monthNumber(first) + 1;
  return Array.from({ length: Math.max(0, count) }, (_, offset) => addMonths(first, offset));
}

/** The months that reach from so many days before a date up to it. */
export const monthsBack = (date: CalendarDate, days: number): Month[] =>
  monthsFrom(monthOf(addDays(date, -days)), monthOf(date));

export const monthsOf = (dated: readonly { date: CalendarDate }[]): Month[] => [
  ...new Set(dated.map(({ date }) => monthOf(date))),
];

export const isMonth = (text: string): boolean => /^[12]\d{3}-(0[1-9]|1[0-2])$/.test(text);

export function isCalendarDate(text: string): boolean {
  if (!/^.{7}-\d\d$/.test(text) || !isMonth(monthOf(text))) return false;
  const day = dayNumber(text);
  return day >= 1 && (day <= SHORTEST_MONTH || day <= daysInMonth(monthOf(text)));
}

/** For a value from an address. */
export const dateOrNothing = (text: unknown): CalendarDate | undefined =>
  typeof text === 'string' && isCalendarDate(text) ? text : undefined;

export const isTime = (text: string): boolean => /^([01]\d|2[0-3]):[0-5]\d$/.test(text);

/** 17.07.2027, in every language. */
export const shortDate = (date: CalendarDate): string => `${date.slice(8)}.${date.slice(5, 7)}.${date.slice(0, 4)}`;

/** Sorted dates, as spans of days that follow each other. */
export function runsOf(dates: readonly CalendarDate[]): DateSpan[] {
  const runs: DateSpan[] = [];
  for (const date of dates) {
    const run = runs.at(-1);
    const follows =
      run &&
      (monthOf(run.last) === monthOf(date)
        ? dayNumber(date) - dayNumber(run.last) <= 1
        : addDays(run.last, 1) === date);
    if (follows) run.last = date;
    else runs.push({ first: date, last: date });
  }
  return runs;
}

/** From the first to the last of at least one. */
export function spanOf(dated: readonly { date: CalendarDate }[]): DateSpan {
  const dates = dated.map(({ date }) => date);
  return { first: dates.reduce(earlier), last: dates.reduce(later) };
}
