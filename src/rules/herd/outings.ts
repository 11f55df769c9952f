import { monthOf, type CalendarDate } from '../calendar';
import { kindCounts, minimumFor } from '../law/minimums';
import { REASONS } from '../records';
import type { Category, Cell, Entry, Kind, LocationType, Outing, Reason, Region, Species } from '../records';
import { compareText } from './names';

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

export function outingOf({ categoryId, locationId, kind, date, reason, start, end, note, source }: Entry): Outing {
  return { categoryId, locationId, kind, date, reason, start, end, note, source };
}

export const countsOn = (region: Region, category: Category, kind: Kind, date: CalendarDate): boolean =>
  kindCounts(kind, minimumFor(region, category, monthOf(date)));

/** A place of type "other" gets the kind that counts in that month. */
export function kindAt(type: LocationType, pastureMonth: boolean): Kind {
  if (type === 'other') return pastureMonth ? 'pasture' : 'exercise_yard';
  return type === 'exercise_yard' ? 'exercise_yard' : 'pasture';
}

/** Pasture in a yard, or the yard on a pasture. */
export const contradicts = (type: LocationType, kind: Kind): boolean => type !== 'other' && kindAt(type, true) !== kind;

type Slot = Pick<Outing, 'categoryId' | 'date' | 'kind'>;

export const slotKey = ({ categoryId, date, kind }: Slot): string => `${date} ${kind} ${categoryId}`;

export const cellKey = ({ categoryId, date }: Cell): string => `${date} ${categoryId}`;

/** The yard may replace pasture on the first ten days of the dry period (B 2.5). */
export const DRY_PERIOD_DAYS = 10;

const MILKED: Species[] = ['cattle', 'goats', 'sheep'];

export const reasonFits = (reason: Reason, species: Species): boolean =>
  reason !== 'dry_period' || MILKED.includes(species);

export const reasonsOffered = (species: readonly Species[]): Reason[] =>
  REASONS.filter((reason) => species.some((one) => reasonFits(reason, one)));

/** A reason stays only on a day that needs one. */
export const reasonOn = (
  region: Region,
  category: Category,
  { kind, reason, date }: Pick<Outing, 'kind' | 'reason' | 'date'>,
): Reason | null => (reason && !countsOn(region, category, kind, date) ? reason : null);

export interface OutingPlan extends Omit<Outing, 'categoryId' | 'date' | 'source'> {
  categories: Category[];
  dates: CalendarDate[];
}

/** One outing per category and day. */
export function expandPlan(region: Region, { categories, dates, ...details }: OutingPlan): Outing[] {
  return dates.flatMap((date) =>
    categories.map((category) => ({
      ...details,
      categoryId: category.id,
      date,
      reason: reasonOn(region, category, { ...details, date }),
      source: 'manual' as const,
    })),
  );
}

export const byDateAndTime = (one: Entry, other: Entry): number =>
  compareText(one.date, other.date) ||
  compareText(one.start ?? '', other.start ?? '') ||
  compareText(one.createdAt, other.createdAt) ||
  compareText(one.locationId, other.locationId) ||
  compareText(one.id, other.id);

/** The entries of the latest day's last save. "Same as yesterday" can save several locations at once: one stands for them. */
export function lastSaved(entries: readonly Entry[]): Entry[] {
  const order = (entry: Entry): string => entry.date + entry.createdAt + entry.locationId;
  const latest = entries.reduce((best, entry) => (order(entry) > best ? order(entry) : best), '');
  return entries.filter((entry) => order(entry) === latest);
}

export function groupedByCategory<T extends { categoryId: string }>(records: readonly T[]): Map<string, T[]> {
  const groups = new Map<string, T[]>();
  for (const record of records) {
    const group = groups.get(record.categoryId);
    if (group) group.push(record);
    else groups.set(record.categoryId, [record]);
  }
  return groups;
}
