import { dayNumber, daysInMonth, monthOf, wallClock, type CalendarDate, type Month } from './calendar';
import { kindCounts, minimumFor, type Minimum } from './minimums';
import type { Category, Entry, Kind, Reason, Region } from './records';

export type Status = 'met' | 'missed' | 'at_risk' | 'on_track';
/** Why a month has day counts but no status. */
export type Unrated = 'future' | 'not_recorded' | 'archived' | 'outside_programme';
export type DayMark = Kind | 'both' | 'none';

export type TrackedCategory = Category & {
  /** The month of the category's earliest entry. */
  firstMonth: Month | null;
};

export interface MonthStatus extends Minimum {
  month: Month;
  status: Status | Unrated;
  achieved: number;
  /** Includes today, even when today is logged. */
  remainingDays: number;
  /** Days on which an outing could still add to the count. */
  openDays: number;
  /** Yard days that the law may accept in place of pasture. They change neither count nor status. */
  reasonDays: Record<Reason, number>;
  /** One per day of the month. */
  marks: DayMark[];
}

export interface MonthQuestion {
  region: Region;
  category: TrackedCategory;
  month: Month;
  /** May hold any entries: only the category's live ones of this month are read. */
  entries: readonly Entry[];
  today: CalendarDate;
}

const SPARE_DAYS_AT_RISK = 3;

export const isRated = (status: Status | Unrated): status is Status =>
  status === 'met' || status === 'missed' || status === 'at_risk' || status === 'on_track';

export function monthStatus({ region, category, month, entries, today }: MonthQuestion): MonthStatus {
  const minimum = minimumFor(region, category, month);
  const length = daysInMonth(month);
  const marks = Array<DayMark>(length).fill('none');
  const counted = new Set<CalendarDate>();
  const excused = new Map<CalendarDate, Reason>();

  for (const { categoryId, deleted, date, kind, reason } of entries) {
    if (categoryId !== category.id || deleted || !date.startsWith(month)) continue;
    const index = dayNumber(date) - 1;
    marks[index] = marks[index] === 'none' || marks[index] === kind ? kind : 'both';
    if (date > today) continue;
    if (kindCounts(kind, minimum)) counted.add(date);
    else if (reason && excused.get(date) !== 'heavy_rain') excused.set(date, reason);
  }

  const reasonDays = { heavy_rain: 0, dry_period: 0 };
  for (const [date, reason] of excused) if (!counted.has(date)) reasonDays[reason] += 1;

  const thisMonth = monthOf(today);
  const remainingDays = month < thisMonth ? 0 : month > thisMonth ? length : length - dayNumber(today) + 1;
  const figures = {
    ...minimum,
    achieved: counted.size,
    remainingDays,
    openDays: remainingDays - Number(counted.has(today)),
  };
  return { ...figures, month, reasonDays, marks, status: whyUnrated(category, month, thisMonth) ?? rate(figures) };
}

function whyUnrated(category: TrackedCategory, month: Month, thisMonth: Month): Unrated | null {
  if (month > thisMonth) return 'future';
  const beforeFirstEntry = category.firstMonth === null || month < category.firstMonth;
  if (month < thisMonth && beforeFirstEntry && month < monthOf(createdOn(category))) return 'not_recorded';
  if (category.archived) return 'archived';
  return category.countsTowardMinimum ? null : 'outside_programme';
}

export const createdOn = (category: Category): CalendarDate => wallClock(Date.parse(category.createdAt)).date;

// 20 July leaves 12 days. With 8 of 26 achieved, 18 are needed: missed. With 14, 12 are needed: at risk.
function rate(figures: Pick<MonthStatus, 'scheme' | 'required' | 'achieved' | 'remainingDays' | 'openDays'>): Status {
  const { scheme, required, achieved, remainingDays, openDays } = figures;
  const needed = required - achieved;
  if (needed <= 0) return 'met';
  if (scheme === 'daily') {
    if (needed > openDays) return 'missed';
    return openDays === remainingDays ? 'at_risk' : 'on_track';
  }
  if (needed > remainingDays) return 'missed';
  return needed >= remainingDays - SPARE_DAYS_AT_RISK ? 'at_risk' : 'on_track';
}
