import { daysBetween, monthOf, weekdayOf, type CalendarDate } from '../calendar';
import { hasDay } from '../herd/diary';
import { daysOffered, stayOn } from '../herd/stays';
import type { TrackedCategory, TrackedExemption, TrackedStay } from '../herd/tracking';
import { exemptionOn } from '../law/exemptions';
import type { Entry } from '../records';
import { pastureOn, rainYardOn, repeatOn, yardOn } from './places';
import type { Farmland, KnownHerd, Leg, Misgiving, Whereabouts } from './places';
import { needsJournal, usualWeekdays } from './usualDays';

// What the whole farm is likely to have done on one day, for the day sheet and the Dashboard's main button.

export type Fill = 'usual' | 'pasture' | 'yard' | 'rain';

export type DayRow<C = TrackedCategory> = { category: C } & (
  | { state: 'logged'; entries: readonly Entry[] }
  | { state: 'stayed_in' }
  | { state: 'exempt'; exemption: TrackedExemption }
  | { state: 'stay'; stay: TrackedStay }
  | OpenRow
);

interface OpenRow extends Whereabouts {
  state: 'open';
  /** Its last day out, which `legs` repeats. */
  from?: CalendarDate;
  /** False on a day that is not one of its usual ones, or that was taken out of a stay. */
  usual: boolean;
  /** False for a category that needs no journal and has not been logged for long. */
  kept: boolean;
}

const KEPT_FOR_DAYS = 10;

export function dayRows<C extends TrackedCategory>(farm: Farmland<C>, date: CalendarDate): DayRow<C>[] {
  return farm.herds.flatMap((herd): DayRow<C>[] => {
    const { category } = herd;
    const entries = herd.entriesOn(date);
    if (entries.length > 0) return [{ category, state: 'logged', entries }];
    const exemption = exemptionOn(category, date);
    // An archived category has a row for the days on which it was still there.
    if (exemption) return category.archived ? [] : [{ category, state: 'exempt', exemption }];
    if (hasDay(herd.diary(monthOf(date)).stayedIn, date)) return [{ category, state: 'stayed_in' }];
    const stay = stayOn(category, date);
    if (stay && hasDay(daysOffered(herd, stay, monthOf(date), farm.today), date))
      return [{ category, state: 'stay', stay }];

    const repeat = repeatOn(farm, herd, date);
    const weekdays = usualWeekdays(farm.region, herd, date);
    const usual = !stay && (weekdays.length === 0 || weekdays.includes(weekdayOf(date)));
    const kept =
      needsJournal(category, date) || (!!repeat.from && Math.abs(daysBetween(repeat.from, date)) <= KEPT_FOR_DAYS);
    return [{ category, state: 'open', ...repeat, usual, kept }];
  });
}

export function legsFor(farm: Farmland, herd: KnownHerd, date: CalendarDate, fill: Fill): Leg[] {
  if (fill === 'usual') return repeatOn(farm, herd, date).legs;
  return { pasture: pastureOn, yard: yardOn, rain: rainYardOn }[fill](farm, herd, date);
}

export interface Repeat<C = TrackedCategory> {
  /** The latest of the days that are repeated. */
  from: CalendarDate | undefined;
  /** What is safe to repeat. */
  rows: { category: C; legs: Leg[] }[];
  inDoubt: { category: C; misgiving: Misgiving }[];
}

export function repeatOf<C extends TrackedCategory>(rows: readonly DayRow<C>[], today: CalendarDate): Repeat<C> {
  const due = rows.flatMap((row) =>
    row.state === 'open' && row.usual && row.kept && !row.category.archived && row.from && row.from < today
      ? [{ ...row, from: row.from }]
      : [],
  );
  const safe = due.filter(({ misgiving, legs }) => !misgiving && legs.length > 0);
  return {
    from: safe
      .map(({ from }) => from)
      .sort()
      .at(-1),
    rows: safe,
    inDoubt: due.flatMap(({ category, misgiving }) => (misgiving ? [{ category, misgiving }] : [])),
  };
}
