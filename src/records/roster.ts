import type { TrackedCategory } from '@/src/rules/monthStatus';
import { compareNames, compareText, withLabels } from '@/src/rules/names';
import { isTombstone, type Category, type Location, type Tombstone } from '@/src/rules/records';

import type { Head } from './documents';
import type { Snapshot } from './snapshot';
import { usageOf, type Usage } from './usage';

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

const NEVER = new Date(0).toISOString();

function withRecovered<R extends Category | Location>(
  stored: readonly (R | Tombstone)[],
  usedIds: Iterable<string>,
  standIn: (id: string) => R,
): (R & { recovered: boolean })[] {
  const whole = new Map(
    stored.filter((record): record is R => !isTombstone(record)).map((record) => [record.id, record]),
  );
  const live = [...whole.values()].filter(({ deleted }) => !deleted).map((record) => ({ ...record, recovered: false }));
  const recovered = [...usedIds]
    .filter((id) => whole.get(id)?.deleted ?? true)
    .map((id) => ({ ...(whole.get(id) ?? standIn(id)), archived: true, deleted: false, recovered: true }));
  return [...live, ...recovered];
}

let last: { head: Head; usage: Usage; unnamed: string; roster: Roster } | undefined;

/**
 * `unnamed` is what to call a recovered record whose name has been purged.
 * The result keeps its identity across saves that do not change it, so that lists are not drawn again.
 */
export function rosterOf({ head, tallies }: Snapshot, unnamed: string): Roster {
  const usage = usageOf(tallies);
  if (last?.head !== head || last.usage !== usage || last.unnamed !== unnamed) {
    const roster = assemble(head, usage, unnamed);
    last = {
      head,
      usage,
      unnamed,
      roster: last && JSON.stringify(last.roster) === JSON.stringify(roster) ? last.roster : roster,
    };
  }
  return last.roster;
}

function assemble(head: Head, { byCategory, byLocation }: Usage, unnamed: string): Roster {
  const blank = { name: unnamed, archived: true, updatedAt: NEVER, deleted: false };
  const categories = withRecovered<Category>(head.categories, byCategory.keys(), (id) => ({
    ...blank,
    id,
    species: 'other',
    headCount: null,
    countsTowardMinimum: true,
    minimums: {},
    colour: '#8C8C8C',
    createdAt: `${byCategory.get(id)?.firstMonth}-01T12:00:00.000Z`,
  }))
    .map((category) => ({ ...category, firstMonth: byCategory.get(category.id)?.firstMonth ?? null }))
    .sort(
      (one, other) =>
        compareText(one.createdAt, other.createdAt) ||
        compareNames(one.name, other.name) ||
        compareText(one.id, other.id),
    );
  const locations = withRecovered<Location>(head.locations, byLocation.keys(), (id) => ({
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
}

export function plainCategory({
  label: _label,
  recovered: _recovered,
  firstMonth: _firstMonth,
  ...category
}: ShownCategory): Category {
  return category;
}

export function plainLocation({ label: _label, recovered: _recovered, ...location }: ShownLocation): Location {
  return location;
}

export const byId = <R extends { id: string }>(records: readonly R[]): Map<string, R> =>
  new Map(records.map((record) => [record.id, record]));
