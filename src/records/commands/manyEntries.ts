import { addDays, monthsOf } from '@/src/rules/calendar';
import { planMend, type Mend } from '@/src/rules/forms/mending';
import { contradicts } from '@/src/rules/herd/outings';
import type { Cell, Entry } from '@/src/rules/records';

import type { Draft } from '../draft';
import { regionOf } from '../facts';
import type { Command } from '../journal';
import { entriesWithin, removeEntries, removeStayedIn, rewriteEntry } from './entryRecords';
import { requireCategory, requireLocation } from './guards';

/** An entry that has been changed or deleted since is not the one that was counted. */
async function stillAsSeen(draft: Draft, seen: readonly Entry[]): Promise<Entry[]> {
  const stamps = new Map(seen.map(({ id, updatedAt }) => [id, updatedAt]));
  return (await draft.entriesIn(monthsOf(seen))).filter(({ id, updatedAt }) => stamps.get(id) === updatedAt);
}

/** Takes the entries that the user was shown the count of, and the "stayed in" of these days. */
export const deleteEntries =
  (seen: readonly Entry[], stayedIn: readonly Cell[] = []): Command<void> =>
  async (draft) => {
    removeEntries(draft, await stillAsSeen(draft, seen));
    await removeStayedIn(draft, stayedIn);
  };

/** Those dated after tomorrow, which only a wrong clock can have written. */
export const deleteFutureEntries: Command<void> = async (draft) => {
  const future: Entry[][] = [];
  for (const { id } of draft.roster.categories)
    future.push(await entriesWithin(draft, id, { first: addDays(draft.today, 2), last: null }));
  removeEntries(draft, future.flat());
};

export async function applyMend(draft: Draft, chosen: readonly Entry[], mend: Mend): Promise<void> {
  const around = { region: regionOf(draft.head), ...draft.roster, entries: await draft.entriesIn(monthsOf(chosen)) };
  const { changed, doubles } = planMend(chosen, mend, around);
  for (const { entry, outing } of changed) rewriteEntry(draft, entry, outing);
  removeEntries(draft, doubles);
}

export const mendEntries =
  (seen: readonly Entry[], mend: Mend): Command<void> =>
  async (draft) => {
    const chosen = await stillAsSeen(draft, seen);
    const category = mend.categoryId && requireCategory(draft, mend.categoryId);
    const place = mend.locationId && requireLocation(draft, mend.locationId);
    // A reason says that the yard is meant.
    const kindGiven = mend.kind ?? (mend.reason && place && place.type === 'exercise_yard');
    const flips = (entry: Entry): boolean => !!place && !kindGiven && contradicts(place.type, entry.kind);
    const alike = chosen.filter((entry) => !flips(entry));
    const answer =
      alike.length < chosen.length &&
      draft.ask({
        cause: 'otherKind',
        outings: chosen.filter(flips),
        answers: alike.length > 0 ? ['leave', 'retype'] : ['retype'],
      });
    const current = { ...mend, ...(category && { categoryId: category.id }), ...(place && { locationId: place.id }) };
    await applyMend(draft, answer === 'leave' ? alike : chosen, current);
  };
