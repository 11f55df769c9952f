import { monthsOf } from '@/src/rules/calendar';
import { planMend, type Mend } from '@/src/rules/forms/mending';
import type { Entry } from '@/src/rules/records';

import type { Draft } from '../draft';
import type { Command } from '../journal';
import { rewriteEntry } from './entries';
import { makeRoomFor } from './exemptions';
import { requireFarm, requirePlaces } from './guards';

// Each takes the entries that the user was shown the count of, and gives how many it wrote.

/** An entry that has been changed or deleted since is not the one that was counted. */
async function stillAsSeen(draft: Draft, seen: readonly Entry[]): Promise<{ chosen: Entry[]; entries: Entry[] }> {
  const stamps = new Map(seen.map(({ id, updatedAt }) => [id, updatedAt]));
  const entries = await draft.entriesIn(monthsOf(seen));
  return { entries, chosen: entries.filter(({ id, updatedAt }) => stamps.get(id) === updatedAt) };
}

export const deleteEntries =
  (seen: readonly Entry[]): Command<number> =>
  async (draft) => {
    requireFarm(draft);
    const { chosen } = await stillAsSeen(draft, seen);
    for (const entry of chosen) draft.edit('entry', { ...entry, deleted: true });
    return chosen.length;
  };

export const mendEntries =
  (seen: readonly Entry[], mend: Mend): Command<number> =>
  async (draft) => {
    const { region } = requireFarm(draft);
    const { chosen, entries } = await stillAsSeen(draft, seen);
    if (chosen.length === 0) return 0;
    const [{ categoryId, locationId }] = requirePlaces(draft, [{ ...chosen[0], ...mend }]);
    const current = { ...mend, ...(mend.categoryId && { categoryId }), ...(mend.locationId && { locationId }) };

    const { changed, doubles } = planMend(chosen, current, { region, ...draft.roster, entries });
    const moved = changed.filter(({ entry, outing }) => entry.categoryId !== outing.categoryId);
    makeRoomFor(
      draft,
      moved.map(({ outing }) => outing),
    );
    for (const { entry, outing } of changed) rewriteEntry(draft, entry, outing);
    for (const entry of doubles) draft.edit('entry', { ...entry, deleted: true });
    return changed.length + doubles.length;
  };
