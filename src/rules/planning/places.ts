import { addDays, monthOf, type CalendarDate, type Month } from '../calendar';
import { daysOut, hasDay, lastDaysBefore, type MonthDays } from '../herd/diary';
import { byDateAndTime, countsOn, DRY_PERIOD_DAYS, reasonOn } from '../herd/outings';
import { isAtStay } from '../herd/stays';
import type { Herd, TrackedCategory } from '../herd/tracking';
import { covers, isAbsence, overlaps } from '../law/exemptions';
import type { Entry, Location, Outing, Reason } from '../records';
import type { FarmNow } from './usualDays';

// Where a category is likely to have gone on a day. It is only ever a place that it has used itself.

export type Leg = Pick<Outing, 'locationId' | 'kind' | 'reason'>;

/** Why a category's last day out is not safe to repeat. */
export type Misgiving = Reason | 'season' | 'stay_ended' | 'back' | 'moved' | 'place_gone';

/** A category with the entries of `placeMonths`. */
export interface KnownHerd<C = TrackedCategory> extends Herd<C> {
  entriesOn: (date: CalendarDate) => readonly Entry[];
}

export interface Farmland<C = TrackedCategory> extends FarmNow<C> {
  herds: readonly KnownHerd<C>[];
  locations: readonly Location[];
}

/** So many days in a row, and the farmer chooses the reason again: each lowers the minimum. */
const REPEATS: Record<Reason, number> = { heavy_rain: 2, dry_period: DRY_PERIOD_DAYS };

export const legKey = ({ kind, locationId }: Omit<Leg, 'reason'>): string => `${kind} ${locationId}`;

export function legsOf(entries: readonly Leg[]): Leg[] {
  const legs = new Map<string, Leg>();
  for (const { locationId, kind, reason } of entries) {
    const key = legKey({ locationId, kind });
    legs.set(key, { locationId, kind, reason: legs.get(key)?.reason ?? reason });
  }
  return [...legs.values()];
}

/** The kinds of day that can be looked back to. */
const LAST = {
  out: daysOut,
  fine: (days: MonthDays) => days.pasture | (days.exercise_yard & ~days.heavy_rain & ~days.dry_period),
  pasture: (days: MonthDays) => days.pasture,
  exercise_yard: (days: MonthDays) => days.exercise_yard,
};

export type LookBack = keyof typeof LAST;

/** The last such day before a date. For a date before them all, the journal's first day out. */
export function modelDay(herd: Herd, date: CalendarDate, look: LookBack): CalendarDate | undefined {
  const first = herd.category.firstEntry;
  if (!first || first < date) return lastDaysBefore(herd, date, 1, LAST[look])[0];
  return hasDay(LAST[look](herd.diary(monthOf(first))), first) ? first : undefined;
}

const pastureDayBefore = (herd: Herd, day: CalendarDate): CalendarDate[] =>
  hasDay(herd.diary(monthOf(day)).pasture, day) ? lastDaysBefore(herd, day, 1, LAST.pasture) : [];

/** The months whose entries are needed to look back from a date. */
export function placeMonths(herds: readonly Herd[], date: CalendarDate, looks: readonly LookBack[]): Month[] {
  const days = herds.flatMap((herd) =>
    looks.flatMap((look) => modelDay(herd, date, look) ?? []).flatMap((day) => [day, ...pastureDayBefore(herd, day)]),
  );
  return [...new Set([date, ...days].map(monthOf))].sort();
}

export const isUsable = (locations: readonly Location[], { locationId }: Pick<Leg, 'locationId'>): boolean =>
  locations.some(({ id, archived }) => id === locationId && !archived);

const pasturesOn = (herd: KnownHerd, day: CalendarDate): Leg[] =>
  legsOf(herd.entriesOn(day)).filter(({ kind }) => kind === 'pasture');

export interface Whereabouts {
  /** Those places of the day that may still hold. */
  legs: Leg[];
  misgiving: Misgiving | null;
}

/** What an earlier day out says of the animals' places on a date. */
export function whereabouts(
  herd: KnownHerd,
  locations: readonly Location[],
  day: CalendarDate,
  date: CalendarDate,
): Whereabouts {
  const { stays, exemptions } = herd.category;
  const all = herd.entriesOn(day);
  const home = all.filter((entry) => !stays.some((stay) => isAtStay(stay, entry) && !covers(stay, date)));
  const legs = legsOf(home).filter((leg) => isUsable(locations, leg));
  if (home.length < all.length) return { legs, misgiving: 'stay_ended' };
  if (legs.length < legsOf(home).length) return { legs, misgiving: 'place_gone' };
  if (day < date && exemptions.some((one) => isAbsence(one) && overlaps(one, { first: addDays(day, 1), last: date })))
    return { legs, misgiving: 'back' };

  const before =
    pasturesOn(herd, day).length > 1
      ? pastureDayBefore(herd, day).flatMap((earlier) => pasturesOn(herd, earlier).map(legKey))
      : [];
  if (before.length === 0 || pasturesOn(herd, day).length <= before.length) return { legs, misgiving: null };
  return { legs: legs.filter((leg) => !before.includes(legKey(leg))), misgiving: 'moved' };
}

/** A category's last day out, as it would be logged on a date. */
export function repeatOn(
  { region, locations }: Farmland,
  herd: KnownHerd,
  date: CalendarDate,
): Whereabouts & { from?: CalendarDate } {
  const { category } = herd;
  const from = modelDay(herd, date, 'out');
  if (!from) return { legs: [], misgiving: null };
  const known = whereabouts(herd, locations, from, date);
  const legs = known.legs.map((leg) => ({ ...leg, reason: reasonOn(region, category, { ...leg, date }) }));
  if (known.misgiving || legs.some(({ kind }) => countsOn(region, category, kind, date)))
    return { ...known, legs, from };

  const reason = legs.find((leg) => leg.reason)?.reason;
  if (!reason) return { legs, from, misgiving: 'season' };
  const isFor = (day: CalendarDate): boolean =>
    hasDay(herd.diary(monthOf(day))[reason] & ~herd.diary(monthOf(day)).pasture, day);
  const spent = lastDaysBefore(herd, date, REPEATS[reason]).filter(isFor).length === REPEATS[reason];
  return { legs, from, misgiving: spent ? reason : null };
}

/** A category's last yard, or else the farm's last or only one. */
export function yardOn({ herds, locations }: Farmland, herd: KnownHerd, date: CalendarDate): Leg[] {
  const lastOf = (one: KnownHerd): Entry[] => {
    const day = modelDay(one, date, 'exercise_yard');
    return (day ? one.entriesOn(day) : []).filter(
      (entry) => entry.kind === 'exercise_yard' && isUsable(locations, entry),
    );
  };
  const own = lastOf(herd);
  const used = own.length > 0 ? own : herds.flatMap(lastOf).sort(byDateAndTime).slice(-1);
  const yards = locations.filter(({ type, archived }) => type === 'exercise_yard' && !archived);
  const ids = used.length > 0 ? used.map(({ locationId }) => locationId) : yards.length === 1 ? [yards[0].id] : [];
  return legsOf(ids.map((locationId) => ({ locationId, kind: 'exercise_yard', reason: null })));
}

export const rainYardOn = (farm: Farmland, herd: KnownHerd, date: CalendarDate): Leg[] =>
  yardOn(farm, herd, date).map((leg) => ({
    ...leg,
    reason: reasonOn(farm.region, herd.category, { ...leg, reason: 'heavy_rain', date }),
  }));

/** A category's last pastures that still hold. */
export function pastureOn({ locations }: Farmland, herd: KnownHerd, date: CalendarDate): Leg[] {
  const day = modelDay(herd, date, 'pasture');
  return day ? whereabouts(herd, locations, day, date).legs.filter(({ kind }) => kind === 'pasture') : [];
}

/** The place that a category went to the last time that it left this one. Takes its entries in the order of their days. */
export function placeAfter(entries: readonly Entry[], leg: Leg): string | undefined {
  const days = new Map<CalendarDate, string[]>();
  for (const { date, kind, locationId } of entries)
    if (kind === leg.kind) days.set(date, [...(days.get(date) ?? []), locationId]);
  return [...days.values()]
    .flatMap((places, at, all) =>
      all[at - 1]?.includes(leg.locationId) && !places.includes(leg.locationId)
        ? (places.find((id) => !all[at - 1].includes(id)) ?? places[0])
        : [],
    )
    .at(-1);
}
