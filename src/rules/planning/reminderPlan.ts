import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone';

import { addDays, datesFrom, FARM_ZONE, type CalendarDate } from '../calendar';
import { concernsOf, type Concern, type Situation } from './attention';
import type { TrackedCategory } from '../herd/tracking';

dayjs.extend(timezone);

/** iOS keeps 64 notifications. */
const PLAN_DAYS = 30;

/** Only the legal limits send a reminder. */
const REMINDED = ['tether', 'atRisk', 'due'] as const;

export interface Reminder<C = TrackedCategory> {
  date: CalendarDate;
  at: number;
  concerns: Concern<C, (typeof REMINDED)[number]>[];
}

/** A closed app cannot work out a status, so this plans ahead as if nothing more were logged. Today's may be past. */
export function planReminders<C extends TrackedCategory>(farm: Situation<C>, time: string): Reminder<C>[] {
  return datesFrom(farm.today, addDays(farm.today, PLAN_DAYS - 1)).flatMap((date) => {
    const concerns = concernsOf({ ...farm, today: date }, REMINDED);
    return concerns.length > 0 ? [{ date, concerns, at: dayjs.tz(`${date} ${time}`, FARM_ZONE).valueOf() }] : [];
  });
}
