import { weakMapMemoize } from 'reselect';

import { addDays, addMonths, dateIn, daysBetween, monthOf, monthsFrom, runsOf, weekdayOf, yearOf } from '../calendar';
import type { CalendarDate, DateSpan, Month } from '../calendar';
import { datesIn, daysCovered, daysOut, daysWithin, hasDay, lastDaysBefore, lastOfDays } from '../herd/diary';
import type { DaySet } from '../herd/diary';
import { daysOnPaper, type Herd, type TrackedCategory } from '../herd/tracking';
import { minimumFor, schemeIn, seasonOf } from '../law/minimums';
import { DAYS_TO_RECORD } from '../law/monthStatus';
import type { Category, OpenSpan, Region } from '../records';

// Which days a category is expected out, and which past ones lack an answer. Every shortcut and notice reads this.

/** One farm on one day. */
export interface FarmNow<C = TrackedCategory> {
  region: Region;
  herds: readonly Herd<C>[];
  today: CalendarDate;
}

export const EVERY_WEEKDAY = [0, 1, 2, 3, 4, 5, 6];
const WEEK = EVERY_WEEKDAY.length;
const OPEN_DAYS_IN_A_GAP = 3;

/** Permanent yards need none, nor do categories with no minimum that are not tethered. */
export function needsJournal({ minimums, tethered }: Category, date: CalendarDate): boolean {
  const scheme = schemeIn(minimums, yearOf(date));
  return scheme === 'none' ? !!tethered : scheme !== 'permanent_yard';
}

/** The weekdays out in the two weeks up to a last day out, if both weeks were alike and lie in the month's season. */
function habitOf(region: Region, { diary }: Herd, lastOut: CalendarDate, month: Month): number[] | null {
  const isOut = (daysBack: number): boolean => {
    const date = addDays(lastOut, -daysBack);
    return hasDay(daysOut(diary(monthOf(date))), date);
  };
  if (EVERY_WEEKDAY.some((back) => isOut(back) !== isOut(back + WEEK))) return null;
  const months = monthsFrom(monthOf(addDays(lastOut, 1 - 2 * WEEK)), month);
  if (months.some((one) => seasonOf(region, one) !== seasonOf(region, month))) return null;
  const last = weekdayOf(lastOut);
  return EVERY_WEEKDAY.filter((weekday) => isOut((last - weekday + WEEK) % WEEK));
}

const usualAfter = weakMapMemoize(
  (region: Region, herd: Herd, lastOut: CalendarDate | undefined, month: Month): number[] => {
    const { everyDay, season } = minimumFor(region, herd.category, month);
    if (everyDay) return EVERY_WEEKDAY;
    const habit = lastOut && habitOf(region, herd, lastOut, month);
    return habit || (season === 'summer' && needsJournal(herd.category, month) ? EVERY_WEEKDAY : []);
  },
);

/** 0 is Monday. With no habit to go by they are all days in a pasture month, and none in another. */
export const usualWeekdays = (region: Region, herd: Herd, date: CalendarDate): number[] =>
  usualAfter(region, herd, lastDaysBefore(herd, date, 1)[0], monthOf(date));

/** The days of a month with no entry, exemption, stay or "stayed in", that are not on paper either. */
export function blankDays({ category, diary }: Herd, month: Month, within: OpenSpan): DaySet {
  const { exemptions, stays } = category;
  const answered = daysOut(diary(month)) | diary(month).stayedIn | daysOnPaper(category, month);
  const blank = daysWithin(within, month) & ~answered;
  return blank && blank & ~daysCovered(exemptions, month) & ~daysCovered(stays, month);
}

/** The blank days between the first entry and today. */
function emptyDays(herd: Herd, month: Month, today: CalendarDate): DaySet {
  const first = herd.category.firstEntry;
  return first ? blankDays(herd, month, { first, last: addDays(today, -1) }) : 0;
}

/** The empty usual days of a month, or of these days in it. A permanent yard has none. */
export function openDays(
  region: Region,
  herd: Herd,
  month: Month,
  today: CalendarDate,
  among: DaySet = -1,
): CalendarDate[] {
  if (schemeIn(herd.category.minimums, yearOf(month)) === 'permanent_yard') return [];
  return datesIn(month, emptyDays(herd, month, today) & among).filter((date) =>
    usualWeekdays(region, herd, date).includes(weekdayOf(date)),
  );
}

const monthsOfSpan = ({ first, last }: DateSpan): Month[] => monthsFrom(monthOf(first), monthOf(last));

export const openDaysWithin = (region: Region, herd: Herd, span: DateSpan, today: CalendarDate): CalendarDate[] =>
  monthsOfSpan(span).flatMap((month) => openDays(region, herd, month, today, daysWithin(span, month)));

/** The runs of empty days that reach into this month or the one before. */
export function emptyRuns(herd: Herd, today: CalendarDate): DateSpan[] {
  const months = [addMonths(monthOf(today), -1), monthOf(today)];
  const runs = runsOf(months.flatMap((month) => datesIn(month, emptyDays(herd, month, today))));
  for (let month = months[0]; runs[0]?.first === dateIn(month, 1);) {
    month = addMonths(month, -1);
    const answered = daysWithin({ first: null, last: null }, month) & ~emptyDays(herd, month, today);
    runs[0].first = answered ? addDays(lastOfDays(month, answered), 1) : dateIn(month, 1);
  }
  return runs;
}

const lengthOf = ({ first, last }: DateSpan): number => (first === last ? 1 : daysBetween(first, last) + 1);

export const isLongRun = (run: DateSpan): boolean => lengthOf(run) >= WEEK;

/** A farmer who opens the app once a week leaves six days empty, which a monthly minimum hardly allows. */
const isWeekUnseen = ({ minimums }: Category, run: DateSpan): boolean =>
  lengthOf(run) >= WEEK - 1 && schemeIn(minimums, yearOf(run.last)) !== 'none';

/** Of those runs, each of about a week or more, and each that holds three open days and begins before the last three. */
export function gapsOf(region: Region, herd: Herd, today: CalendarDate, isMet: (month: Month) => boolean): DateSpan[] {
  const isGap = (run: DateSpan): boolean =>
    isLongRun(run) ||
    isWeekUnseen(herd.category, run) ||
    (lengthOf(run) >= OPEN_DAYS_IN_A_GAP &&
      run.first < addDays(today, -DAYS_TO_RECORD) &&
      openDaysWithin(region, herd, run, today).length >= OPEN_DAYS_IN_A_GAP);
  return emptyRuns(herd, today).filter(
    (run) => needsJournal(herd.category, run.last) && isGap(run) && !monthsOfSpan(run).every(isMet),
  );
}
