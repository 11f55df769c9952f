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

/** With a capital, for a title or the start of a line. */
export function monthName(language: Language, month: Month): string {
  const name = MONTHS[language].split(' ')[monthNumber(month) - 1];
  return name[0].toUpperCase() + name.slice(1);
}

/** Three letters, or four for juin and juillet. */
export const shortMonthName = (language: Language, month: Month): string =>
  monthName(language, month).match(/^(Jui.|.{3})/)?.[0] ?? '';

export const monthTitle = (language: Language, month: Month): string =>
  `${monthName(language, month)} ${yearOf(month)}`;

/** From Monday on. */
export const weekdayNames = (language: Language): string[] => WEEKDAYS[language].split(' ');

export const dayTitle = (language: Language, date: CalendarDate): string =>
  `${weekdayNames(language)[weekdayOf(date)]} ${shortDate(date)}`;

export function instantTitle(instant: Instant): string {
  const { date, time } = wallClock(Date.parse(instant));
  return `${shortDate(date)} ${time}`;
}
