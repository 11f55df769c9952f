import { kindAt, outingOf, reasonOn, slotKey } from '../herd/outings';
import type { Category, Entry, Location, Outing, Region } from '../records';

/** What to give many entries. A field that is left out stays as each has it. */
export type Mend = Partial<Pick<Outing, 'categoryId' | 'locationId' | 'kind' | 'reason'>>;

export interface MendPlan {
  changed: { entry: Entry; outing: Outing }[];
  /** Those whose new place is taken: they are deleted, so that no day is doubled. */
  doubles: Entry[];
}

interface Surroundings {
  region: Region;
  categories: readonly Category[];
  locations: readonly Location[];
  /** All entries of the months that the chosen ones lie in. */
  entries: readonly Entry[];
}

const tripKey = (outing: Outing): string => [slotKey(outing), outing.start, outing.end, outing.locationId].join();

export function planMend(
  chosen: readonly Entry[],
  mend: Mend,
  { region, categories, locations, entries }: Surroundings,
): MendPlan {
  const type = locations.find(({ id }) => id === mend.locationId)?.type ?? 'other';
  const mended = chosen.map((entry) => {
    const outing = { ...outingOf(entry), ...mend, kind: mend.kind ?? kindAt(type, entry.kind === 'pasture') };
    const category = categories.find(({ id }) => id === outing.categoryId);
    return { entry, outing: { ...outing, reason: category ? reasonOn(region, category, outing) : null } };
  });
  const moving = mended.filter(({ entry, outing }) => tripKey(entry) !== tripKey(outing));
  const movingIds = new Set(moving.map(({ entry }) => entry.id));
  const targets = new Set(moving.map(({ outing }) => outing.categoryId));
  const staying = entries.filter(({ id, categoryId }) => targets.has(categoryId) && !movingIds.has(id));
  const trips = new Set(staying.map(tripKey));
  // Whose entries hold each day and kind: those that are there, or the first to come. So a day and a night pasture move together.
  const holders = new Map(
    [...staying, ...moving.filter(({ entry, outing }) => slotKey(entry) === slotKey(outing)).map(({ entry }) => entry)]
      .map(slotKey)
      .map((slot) => [slot, slot]),
  );

  const plan: MendPlan = { changed: [], doubles: [] };
  for (const one of mended) {
    const { entry, outing } = one;
    const [from, to] = [slotKey(entry), slotKey(outing)];
    if (!movingIds.has(entry.id)) {
      if (outing.reason !== entry.reason) plan.changed.push(one);
    } else if ((holders.get(to) ?? from) !== from || trips.has(tripKey(outing))) {
      plan.doubles.push(entry);
    } else {
      holders.set(to, from);
      trips.add(tripKey(outing));
      plan.changed.push(one);
    }
  }
  return plan;
}
