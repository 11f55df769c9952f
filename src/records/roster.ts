import { weakMapMemoize } from 'reselect';

import type { CalendarDate } from '@/src/rules/calendar';
import type { Aliases } from '@/src/rules/herd/merges';
import { compareNames, compareText, withLabels } from '@/src/rules/herd/names';
import { isLive, isTombstone, NEVER } from '@/src/rules/records';
import type { Exemption, Location, Records, Tombstone } from '@/src/rules/records';

import { assembleCategory, type AssembledCategory, type EntryDays } from './assembleCategory';
import type { Head } from './documents';
import { mergesOf, survivorOf } from './merges';
import type { Snapshot } from './snapshot';
import { usageOf, type Usage } from './usage';

interface Shown {
  /** The name, with a number if another record has the same. */
  label: string;
  /** Deleted on one device while another logged entries for it. It shows as archived, so that those are not lost. */
  recovered: boolean;
}

export type ShownCategory = AssembledCategory & Shown;
export type ShownLocation = Location & Shown;

/** The categories and locations as the user sees them. */
export interface Roster {
  categories: ShownCategory[];
  locations: ShownLocation[];
}

/** All that the roster takes from the entries. An ordinary save changes none of it. */
interface Used {
  categories: [id: string, EntryDays][];
  locationIds: string[];
}

function withRecovered<R extends Records['category' | 'location']>(
  stored: readonly (R | Tombstone)[],
  aliases: Aliases,
  usedIds: readonly string[],
  standIn: (id: string) => R,
): (R & { recovered: boolean })[] {
  const whole = byId(stored.filter((record): record is R => !isTombstone(record) && !aliases.has(record.id)));
  const live = [...whole.values()].filter(({ deleted }) => !deleted).map((record) => ({ ...record, recovered: false }));
  const recovered = [...new Set(usedIds.map((id) => survivorOf(aliases, id)))]
    .filter((id) => whole.get(id)?.deleted ?? true)
    .map((id) => ({ ...(whole.get(id) ?? standIn(id)), deleted: false, recovered: true }));
  return [...live, ...recovered];
}

const assemble = weakMapMemoize((head: Head, usedText: string, unnamed: string, today: CalendarDate): Roster => {
  const used = JSON.parse(usedText) as Used;
  const merges = mergesOf(head);
  const blank = { name: unnamed, updatedAt: NEVER, deleted: false };
  const entryDays = new Map(used.categories);

  const categories = withRecovered<Records['category']>(
    head.categories,
    merges.category,
    [...entryDays.keys()],
    (id) => ({
      ...blank,
      id,
      species: 'other',
      headCount: null,
      colour: '#8C8C8C',
      createdAt: NEVER,
    }),
  )
    .map((stored) => assembleCategory(head, stored, entryDays, today))
    .sort(
      (one, other) =>
        compareText(one.createdAt, other.createdAt) ||
        compareNames(one.name, other.name) ||
        compareText(one.id, other.id),
    );

  const locationIds = [...used.locationIds, ...categories.flatMap((one) => one.stays.map((stay) => stay.locationId))];
  const locations = withRecovered<Location>(head.locations, merges.location, locationIds, (id) => ({
    ...blank,
    id,
    type: 'other',
    altitudeM: 0,
    areaAres: null,
    note: null,
    archived: true,
  }))
    .map((place) => (place.recovered ? { ...place, archived: true } : place))
    .sort(
      (one, other) =>
        compareNames(one.name, other.name) ||
        compareText(one.updatedAt, other.updatedAt) ||
        compareText(one.id, other.id),
    );
  return { categories: withLabels(categories), locations: withLabels(locations) };
});

const usedOf = weakMapMemoize((usage: Usage, head: Head): string => {
  const aliases = mergesOf(head).category;
  const settled = new Set(head.categories.filter(isLive).map(({ id }) => id));
  for (const one of head.exemptions)
    if (isLive<Exemption>(one) && one.assumed) settled.delete(survivorOf(aliases, one.categoryId));
  return JSON.stringify({
    categories: [...usage.spans]
      .sort(([one], [other]) => compareText(one, other))
      .map(([id, span]) => [id, settled.has(survivorOf(aliases, id)) ? { first: span.first } : span]),
    locationIds: [...usage.byLocation.keys()].sort(),
  } satisfies Used);
});

/**
 * `unnamed` is what to call a recovered record whose name has been purged.
 * The result keeps its identity across saves that do not change it, so that lists are not drawn again.
 */
export function rosterOf(snapshot: Pick<Snapshot, 'head' | 'tallies'>, unnamed: string, today: CalendarDate): Roster {
  const calling = (name: string): Roster =>
    assemble(snapshot.head, usedOf(usageOf(snapshot), snapshot.head), name, today);
  // Nearly always none is, and then screens and commands share one roster.
  const { categories, locations } = calling('');
  return calling([...categories, ...locations].some(({ name }) => name === '') ? unnamed : '');
}

export function byId<R extends { id: string }>(records: readonly R[]): Map<string, R> {
  return new Map(records.map((record) => [record.id, record]));
}
