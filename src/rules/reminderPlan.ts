import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone';

import {
  addDays,
  datesFrom,
  FARM_ZONE,
  monthOf,
  monthsFrom,
  wallClock,
  type CalendarDate,
  type Month,
} from './calendar';
import { monthStatus, type TrackedCategory } from './monthStatus';
import type { Entry, Region } from './records';

dayjs.extend(timezone);

/** iOS keeps 64 notifications. */
const PLAN_DAYS = 30;

export interface Reminder<C = TrackedCategory> {
  date: CalendarDate;
  at: number;
  atRisk: C[];
}

interface Situation<C> {
  region: Region;
  categories: readonly C[];
  entries: readonly Entry[];
  now: number;
  time: string;
  /** The last day on which a reminder has come. */
  remindedOn: CalendarDate | null;
}

export const monthsPlanned = (today: CalendarDate): Month[] =>
  monthsFrom(monthOf(today), monthOf(addDays(today, PLAN_DAYS - 1)));

/** A closed app cannot work out a status, so this plans ahead as if nothing more were logged. */
export function planReminders<C extends TrackedCategory>({
  region,
  categories,
  entries,
  now,
  time,
  remindedOn,
}: Situation<C>): Reminder<C>[] {
  const today = wallClock(now).date;
  const herds = categories.map((category) => ({
    category,
    entries: entries.filter(({ categoryId }) => categoryId === category.id),
  }));
  return datesFrom(today, addDays(today, PLAN_DAYS - 1)).flatMap((date) => {
    if (date === remindedOn) return [];
    const atRisk = herds
      .filter((herd) => monthStatus({ ...herd, region, month: monthOf(date), today: date }).status === 'at_risk')
      .map(({ category }) => category);
    if (atRisk.length === 0) return [];
    const at = dayjs.tz(`${date} ${time}`, FARM_ZONE).valueOf();
    return at > now ? [{ date, at, atRisk }] : [];
  });
}
