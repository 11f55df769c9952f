import { weakMapMemoize } from 'reselect';

import type { CalendarDate, Month } from '@/src/rules/calendar';
import type { Aliases } from '@/src/rules/herd/merges';
import { compareNames, compareText, withLabels } from '@/src/rules/herd/names';
import type { TrackedCategory } from '@/src/rules/herd/tracking';
import { assumedDeparture, isDeparture } from '@/src/rules/law/exemptions';
import { isLive, isTombstone, NEVER } from '@/src/rules/records';
import type { Category, Exemption, Location, OpenSpan, Stay, Tombstone } from '@/src/rules/records';

import type { Head } from './documents';
import { followMerges, mergesOf } from './merges';
import type { Snapshot } from './snapshot';
import { lastEntryOf, usageOf, type Usage } from './usage';

interface Shown {
  /** The name, with a number if another record has the same. */
  label: string;
  /** Deleted on one device while another logged entries for it. It shows as archived, so that those are not lost. */
  recovered: boolean;
}

export type ShownCategory = TrackedCategory & Shown;
export type ShownLocation = Location & Shown;

/** The categories and locations as the user sees them. */
export interface Roster {
  categories: ShownCategory[];
  locations: ShownLocation[];
}

/** All that the roster takes from the entries. An ordinary save changes none of it. */
interface Facts {
  categories: [id: string, firstMonth: Month, lastEntryIfGone: CalendarDate | null][];
  locationIds: string[];
}

function withRecovered<R extends Category | Location>(
  stored: readonly (R | Tombstone)[],
  aliases: Aliases,
  usedIds: Iterable<string>,
  standIn: (id: string) => R,
): (R & { recovered: boolean })[] {
  const whole = byId(stored.filter((record): record is R => !isTombstone(record) && !aliases.has(record.id)));
  const live = [...whole.values()].filter(({ deleted }) => !deleted).map((record) => ({ ...record, recovered: false }));
  const recovered = [...new Set(usedIds)]
    .filter((id) => whole.get(id)?.deleted ?? true)
    .map((id) => ({ ...(whole.get(id) ?? standIn(id)), archived: true, deleted: false, recovered: true }));
  return [...live, ...recovered];
}

const byFirstDay = (one: OpenSpan & { id: string }, other: typeof one): number =>
  compareText(one.first ?? '', other.first ?? '') || compareText(one.id, other.id);

const assemble = weakMapMemoize((head: Head, factsText: string, unnamed: string): Roster => {
  const facts = JSON.parse(factsText) as Facts;
  const used = new Map(facts.categories.map(([id, firstMonth, lastEntry]) => [id, { firstMonth, lastEntry }]));
  const merges = mergesOf(head);
  const exemptions = head.exemptions.filter(isLive<Exemption>).map((one) => followMerges('exemption', one, merges));
  const stays = head.stays.filter(isLive<Stay>).map((one) => followMerges('stay', one, merges));
  const blank = { name: unnamed, archived: true, updatedAt: NEVER, deleted: false };

  const track = (category: Category & { recovered: boolean }): Omit<ShownCategory, 'label'> => {
    const { id, archived, recovered } = category;
    const { firstMonth = null, lastEntry = null } = used.get(id) ?? {};
    const own = exemptions.filter(({ categoryId }) => categoryId === id).sort(byFirstDay);
    return {
      ...category,
      // Its earlier entries went with the delete, so those months were not missed.
      ...(recovered && { createdAt: `${firstMonth}-01T12:00:00.000Z` }),
      firstMonth,
      exemptions: archived && !own.some(isDeparture) ? [...own, assumedDeparture(id, lastEntry)] : own,
      stays: stays.filter(({ categoryId }) => categoryId === id).sort(byFirstDay),
    };
  };
  const categories = withRecovered<Category>(head.categories, merges.category, used.keys(), (id) => ({
    ...blank,
    id,
    species: 'other',
    headCount: null,
    countsTowardMinimum: true,
    minimums: {},
    colour: '#8C8C8C',
    createdAt: NEVER,
  }))
    .map(track)
    .sort(
      (one, other) =>
        compareText(one.createdAt, other.createdAt) ||
        compareNames(one.name, other.name) ||
        compareText(one.id, other.id),
    );

  const locationIds = [...facts.locationIds, ...categories.flatMap((one) => one.stays.map((stay) => stay.locationId))];
  const locations = withRecovered<Location>(head.locations, merges.location, locationIds, (id) => ({
    ...blank,
    id,
    type: 'other',
    altitudeM: 0,
    areaAres: null,
    note: null,
  })).sort(
    (one, other) =>
      compareNames(one.name, other.name) ||
      compareText(one.updatedAt, other.updatedAt) ||
      compareText(one.id, other.id),
  );
  return { categories: withLabels(categories), locations: withLabels(locations) };
});

const factsOf = weakMapMemoize((usage: Usage, stored: Head['categories']): string => {
  const present = new Set(stored.filter((one) => isLive<Category>(one) && !one.archived).map(({ id }) => id));
  return JSON.stringify({
    categories: [...usage.byCategory]
      .sort(([one], [other]) => compareText(one, other))
      .map(([id, { firstMonth }]) => [id, firstMonth, present.has(id) ? null : lastEntryOf(usage, id)]),
    locationIds: [...usage.byLocation.keys()].sort(),
  } satisfies Facts);
});

/**
 * `unnamed` is what to call a recovered record whose name has been purged.
 * The result keeps its identity across saves that do not change it, so that lists are not drawn again.
 */
export const rosterOf = (snapshot: Pick<Snapshot, 'head' | 'tallies'>, unnamed: string): Roster =>
  assemble(snapshot.head, factsOf(usageOf(snapshot), snapshot.head.categories), unnamed);

export function plainCategory(shown: ShownCategory): Category {
  const { label: _l, recovered: _r, firstMonth: _f, exemptions: _e, stays: _s, ...category } = shown;
  return category;
}

export function plainLocation({ label: _label, recovered: _recovered, ...location }: ShownLocation): Location {
  return location;
}

export function byId<R extends { id: string }>(records: readonly R[]): Map<string, R> {
  return new Map(records.map((record) => [record.id, record]));
}
