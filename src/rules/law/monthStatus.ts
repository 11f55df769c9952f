import { addDays, dateIn, daysInMonth, lastDayOf, monthOf, monthsBack } from '../calendar';
import type { CalendarDate, Month } from '../calendar';
import { awaitingStay } from '../herd/stays';
import { recordedSince, type TrackedCategory } from '../herd/tracking';
import type { Entry, Kind, Reason, Region } from '../records';
import { exemptionOn, isAbsence, overlaps } from './exemptions';
import { kindCounts, minimumFor, type Minimum } from './minimums';

export type Status = 'met' | 'missed' | 'at_risk' | 'on_track';

/** Why a month has day counts but no status. */
export type Unrated =
  | 'future'
  | 'not_recorded'
  | 'not_on_farm'
  | 'exempt'
  | 'outside_programme'
  | 'permanent_yard'
  | 'to_confirm'
  | 'unreadable';

/** A yard day that took the pasture's place is marked with its reason. */
export type DayMark = Kind | 'both' | Reason | 'exempt' | 'not_on_farm' | 'unconfirmed' | 'none';

/** What a day does to the month. An open one is unconfirmed or still to come; a lacking one is past and does nothing. */
type Effect = 'counts' | Reason | 'exempt' | 'not_on_farm' | 'open' | 'lacking';

export interface MonthStatus extends Minimum {
  month: Month;
  status: Status | Unrated;
  achieved: number;
  required: number;
  /** Includes today, even when today is logged, and leaves out exempt days. */
  remainingDays: number;
  /** Days on which an outing could still add to the count, unconfirmed ones included. */
  openDays: number;
  substituteDays: Record<Reason, number>;
  absentDays: number;
  /** Exempt for another reason than absence. */
  excusedDays: number;
  /** Past days that neither count nor are excused. */
  lackingDays: number;
  /** Today is in this month, and an outing would still add to the count. */
  openToday: boolean;
  /** One per day of the month. */
  marks: DayMark[];
}

export interface MonthQuestion {
  region: Region;
  category: TrackedCategory;
  month: Month;
  /** Live ones. It needs those of this month alone, and reads only the category's. */
  entries: readonly Entry[];
  /** Some of the month's entries cannot be read, so no verdict can be trusted. */
  incomplete?: boolean;
  today: CalendarDate;
}

const SPARE_DAYS_AT_RISK = 3;

/** The law wants an outing written down within this many days (Annex 6 B 1.6). */
export const DAYS_TO_RECORD = 3;

/** The months that can be at risk on a day: a day that the month before lacks can still be written down. */
export const monthsAtStake = (today: CalendarDate): Month[] => monthsBack(today, DAYS_TO_RECORD);

export const isRated = (status: Status | Unrated): status is Status =>
  status === 'met' || status === 'missed' || status === 'at_risk' || status === 'on_track';

/** Whether the month's count is set against a minimum. */
export const hasMinimum = ({ status }: MonthStatus): boolean => isRated(status) || status === 'to_confirm';

interface Day {
  date: CalendarDate;
  mark: DayMark;
  effect: Effect;
}

function readDays({ category, month, entries, today }: MonthQuestion, minimum: Minimum): Day[] {
  const logged = new Map<CalendarDate, { kinds: Kind | 'both'; reason: Reason | null }>();
  for (const { categoryId, date, kind, reason } of entries) {
    if (categoryId !== category.id) continue;
    const known = logged.get(date);
    logged.set(date, {
      kinds: known && known.kinds !== kind ? 'both' : kind,
      reason: known?.reason === 'heavy_rain' ? known.reason : (reason ?? known?.reason ?? null),
    });
  }
  const span = { first: dateIn(month, 1), last: lastDayOf(month) };
  const exemptions = category.exemptions.filter((exemption) => overlaps(exemption, span));
  const stays = category.stays.filter((stay) => overlaps(stay, span));

  return Array.from({ length: daysInMonth(month) }, (_, index): Day => {
    const date = dateIn(month, index + 1);
    const day = logged.get(date);
    // An entry dated after today is shown, and has its effect once its day comes.
    if (day && date <= today) {
      if (day.kinds === 'both' || kindCounts(day.kinds, minimum)) return { date, mark: day.kinds, effect: 'counts' };
      if (day.reason) return { date, mark: day.reason, effect: day.reason };
    }
    const exemption = exemptions.length > 0 && exemptionOn({ exemptions }, date);
    if (exemption) {
      const effect = isAbsence(exemption) ? 'not_on_farm' : 'exempt';
      return { date, mark: day?.kinds ?? effect, effect };
    }
    const stay = !day && date <= today && stays.length > 0 && awaitingStay({ stays }, date);
    const open = date >= today || (stay && kindCounts(stay.kind, minimum));
    return { date, mark: day?.kinds ?? (stay ? 'unconfirmed' : 'none'), effect: open ? 'open' : 'lacking' };
  });
}

export function monthStatus(question: MonthQuestion): MonthStatus {
  const { region, category, month, today } = question;
  const minimum = minimumFor(region, category, month);
  const days = readDays(question, minimum);
  const count = { counts: 0, heavy_rain: 0, dry_period: 0, exempt: 0, not_on_farm: 0, open: 0, lacking: 0 };
  let remainingDays = 0;
  let unconfirmed = 0;
  for (const { date, effect } of days) {
    count[effect] += 1;
    if (date >= today && effect !== 'exempt' && effect !== 'not_on_farm') remainingDays += 1;
    if (date < today && effect === 'open') unconfirmed += 1;
  }

  // On the farm for 13 of September's 30 days, 2 of them in the yard for rain: ceil(26 × 13 / 30) − 2 = 10.
  const owedDays = days.length - count.exempt - count.not_on_farm;
  const required = Math.max(
    0,
    Math.ceil((minimum.base * owedDays) / days.length) - count.heavy_rain - count.dry_period,
  );
  const needed = required - count.counts;

  const status = (): Status | Unrated => {
    if (question.incomplete) return 'unreadable';
    if (owedDays === 0) return count.exempt === 0 ? 'not_on_farm' : 'exempt';
    const unrated = whyUnrated(question, minimum);
    if (unrated) return unrated;
    if (needed <= 0) return 'met';
    if (month < monthOf(today) && needed <= unconfirmed) return 'to_confirm';
    return minimum.everyDay ? rateEveryDay(days, today) : rate(needed, remainingDays + unconfirmed);
  };

  return {
    ...minimum,
    month,
    status: status(),
    achieved: count.counts,
    required,
    remainingDays,
    openDays: count.open,
    substituteDays: { heavy_rain: count.heavy_rain, dry_period: count.dry_period },
    absentDays: count.not_on_farm,
    excusedDays: count.exempt,
    lackingDays: count.lacking,
    openToday: days.some(({ date, effect }) => date === today && effect === 'open'),
    marks: days.map(({ mark }) => mark),
  };
}

function whyUnrated({ category, month, today }: MonthQuestion, { scheme }: Minimum): Unrated | null {
  const thisMonth = monthOf(today);
  if (month > thisMonth) return 'future';
  const hasEarlierEntry = category.firstMonth !== null && category.firstMonth <= month;
  if (month < thisMonth && !hasEarlierEntry && month < recordedSince(category)) return 'not_recorded';
  return scheme === 'none' ? 'outside_programme' : scheme === 'permanent_yard' ? scheme : null;
}

// 20 July leaves 12 days. With 8 of 26 achieved, 18 are needed: missed. With 14, 12 are needed: at risk.
function rate(needed: number, daysLeft: number): Status {
  if (needed > daysLeft) return 'missed';
  return needed >= daysLeft - SPARE_DAYS_AT_RISK ? 'at_risk' : 'on_track';
}

function rateEveryDay(days: readonly Day[], today: CalendarDate): Status {
  const firstLacking = days.find(({ effect }) => effect === 'lacking');
  if (!firstLacking) return 'on_track';
  return firstLacking.date >= addDays(today, -DAYS_TO_RECORD) ? 'at_risk' : 'missed';
}
