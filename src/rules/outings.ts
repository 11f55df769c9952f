import { datesFrom, monthOf, type CalendarDate } from './calendar';
import { kindCounts, minimumFor } from './minimums';
import { compareText } from './names';
import type { Category, Entry, Kind, LocationType, Outing, Region } from './records';

export type Trip = Pick<Outing, 'categoryId' | 'locationId' | 'kind'>;

export const tripKey = ({ categoryId, locationId, kind }: Trip): string =>
  `${kind} ${categoryId.length} ${categoryId}${locationId}`;

/** A usual trip, logged with one tap: no times, note or reason. */
export function quickOuting({ categoryId, locationId, kind }: Trip, date: CalendarDate): Outing {
  return {
    categoryId,
    locationId,
    kind,
    date,
    reason: null,
    start: null,
    end: null,
    note: null,
    source: 'quick_action',
  };
}

export const countsOn = (region: Region, category: Category, kind: Kind, date: CalendarDate): boolean =>
  kindCounts(kind, minimumFor(region, category, monthOf(date)));

/** A place of type "other" gets the kind that counts in that month. */
export function kindAt(type: LocationType, pastureMonth: boolean): Kind {
  if (type === 'other') return pastureMonth ? 'pasture' : 'exercise_yard';
  return type === 'exercise_yard' ? 'exercise_yard' : 'pasture';
}

type Slot = Pick<Outing, 'categoryId' | 'date' | 'kind'>;

const slotKey = ({ categoryId, date, kind }: Slot): string => `${date} ${kind} ${categoryId}`;

export const sameSlot = (one: Slot, other: Slot): boolean =>
  one.date === other.date && one.kind === other.kind && one.categoryId === other.categoryId;

/** Splits off the outings whose category already has an entry of that kind that day. */
export function splitDuplicates<S extends Slot>(
  outings: readonly S[],
  entries: readonly Entry[],
): { fresh: S[]; duplicates: S[] } {
  const taken = new Set(entries.filter(({ deleted }) => !deleted).map(slotKey));
  return {
    fresh: outings.filter((outing) => !taken.has(slotKey(outing))),
    duplicates: outings.filter((outing) => taken.has(slotKey(outing))),
  };
}

export interface OutingPlan extends Omit<Outing, 'categoryId' | 'date' | 'source'> {
  categories: Category[];
  first: CalendarDate;
  last: CalendarDate;
}

/** One outing per category and day. A reason stays only on the days that need one. */
export function expandPlan(region: Region, { categories, first, last, reason, ...details }: OutingPlan): Outing[] {
  return datesFrom(first, last).flatMap((date) =>
    categories.map((category) => ({
      ...details,
      categoryId: category.id,
      date,
      reason: reason && !countsOn(region, category, details.kind, date) ? reason : null,
      source: 'manual' as const,
    })),
  );
}

export const byDateAndTime = (one: Entry, other: Entry): number =>
  compareText(one.date, other.date) ||
  compareText(one.start ?? '', other.start ?? '') ||
  compareText(one.createdAt, other.createdAt) ||
  compareText(one.id, other.id);

/** The entries of the latest save, on its last day. "Same as yesterday" can save several locations at once: one stands for them. */
export function lastSaved(entries: readonly Entry[]): Entry[] {
  const order = (entry: Entry): string => entry.createdAt + entry.date + entry.locationId;
  const live = entries.filter(({ deleted }) => !deleted);
  const latest = live.reduce((best, entry) => (order(entry) > best ? order(entry) : best), '');
  return live.filter((entry) => order(entry) === latest);
}
