import {
  monthNumber,
  shortDate,
  wallClock,
  weekdayOf,
  yearOf,
  type CalendarDate,
  type Month,
} from '@/src/rules/calendar';
import type { Instant, Language } from '@/src/rules/records';

// Shipped here because neither dayjs nor Chromium knows Romansh.
const MONTHS: Record<Language, string> = {
  de: 'Januar Februar März April Mai Juni Juli August September Oktober November Dezember',
  fr: 'janvier février mars avril mai juin juillet août septembre octobre novembre décembre',
  en: 'January February March April May June July August September October November December',
  it: 'gennaio febbraio marzo aprile maggio giugno luglio agosto settembre ottobre novembre dicembre',
  rm: 'schaner favrer mars avrigl matg zercladur fanadur avust settember october november december',
};

const WEEKDAYS: Record<Language, string> = {
  de: 'Mo Di Mi Do Fr Sa So',
  fr: 'lu ma me je ve sa di',
  en: 'Mo Tu We Th Fr Sa Su',
  it: 'lu ma me gi ve sa do',
  rm: 'gli ma me gie ve so du',
};

const FULL_WEEKDAYS: Record<Language, string> = {
  de: 'Montag Dienstag Mittwoch Donnerstag Freitag Samstag Sonntag',
  fr: 'lundi mardi mercredi jeudi vendredi samedi dimanche',
  en: 'Monday Tuesday Wednesday Thursday Friday Saturday Sunday',
  it: 'lunedì martedì mercoledì giovedì venerdì sabato domenica',
  rm: 'glindesdi mardi mesemna gievgia venderdi sonda dumengia',
};

/** As it stands after a day's number. */
export const plainMonthName = (language: Language, month: Month): string =>
  MONTHS[language].split(' ')[monthNumber(month) - 1];

/** With a capital, for a title or the start of a line. */
export function monthName(language: Language, month: Month): string {
  const name = plainMonthName(language, month);
  return name[0].toUpperCase() + name.slice(1);
}

/** A name of four letters stays whole, and so do juin and juillet as far as they differ. */
export const shortMonthName = (language: Language, month: Month): string =>
  monthName(language, month).match(/^(.{4}$|Juil|.{3})/)?.[0] ?? '';

export const monthTitle = (language: Language, month: Month): string =>
  `${monthName(language, month)} ${yearOf(month)}`;

/** "May – October 2027", or with both years where they differ. */
export function monthsTitle(language: Language, months: readonly Month[]): string {
  const [first, last] = [months[0], months[months.length - 1]];
  const from = yearOf(first) === yearOf(last) ? monthName(language, first) : monthTitle(language, first);
  return `${from} – ${monthTitle(language, last)}`;
}

/** From Monday on. */
export const weekdayNames = (language: Language): string[] => WEEKDAYS[language].split(' ');

export const weekdayOptions = (language: Language): { value: number; label: string }[] =>
  weekdayNames(language).map((label, value) => ({ value, label }));

export const weekdayTitle = (language: Language, date: CalendarDate): string =>
  FULL_WEEKDAYS[language].split(' ')[weekdayOf(date)];

export const dayTitle = (language: Language, date: CalendarDate): string =>
  `${weekdayNames(language)[weekdayOf(date)]} ${shortDate(date)}`;

export function instantTitle(instant: Instant): string {
  const { date, time } = wallClock(Date.parse(instant));
  return `${shortDate(date)} ${time}`;
}
