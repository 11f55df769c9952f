import { monthOf } from '@/src/rules/calendar';
import { exceedsFreeTier } from '@/src/rules/limits';
import { quickOuting, sameSlot, splitDuplicates } from '@/src/rules/outings';
import { recentMonths, sameAsYesterday } from '@/src/rules/predictions';
import { isLive, type Category, type Entry, type Location, type Outing } from '@/src/rules/records';

import { keyOf } from '../documents';
import type { Draft } from '../draft';
import type { Command } from '../journal';
import { hasPremium } from '../snapshot';
import { usageOf } from '../usage';
import { requireFarm } from './farm';

/** The entries as they were before a change. One that did not exist stands here as deleted. */
export type Undo = Omit<Entry, 'updatedAt'>[];

export type EntryResult =
  { outcome: 'saved'; undo: Undo } | { outcome: 'duplicate'; duplicates: Outing[] } | { outcome: 'limit' };

/** What to do with an outing whose category has an entry of that kind that day. */
export type OnDuplicate = 'ask' | 'save' | 'skip';

export const logOutings =
  (outings: readonly Outing[], onDuplicate: OnDuplicate): Command<EntryResult> =>
  async (draft) => {
    requireFarm(draft);
    const months = [...new Set(outings.map(({ date }) => monthOf(date)))];
    const { fresh, duplicates } = splitDuplicates(outings, await draft.entriesIn(months));
    if (onDuplicate === 'ask' && duplicates.length > 0) return { outcome: 'duplicate', duplicates };

    const adding = onDuplicate === 'skip' ? fresh : outings;
    const existing = usageOf(draft.snapshot.tallies).entries;
    if (exceedsFreeTier('entries', existing, adding.length, hasPremium(draft.snapshot))) return { outcome: 'limit' };

    const entries = adding.map((outing) => ({ id: draft.freshId(), ...outing, createdAt: draft.now, deleted: false }));
    for (const entry of entries) draft.edit('entry', entry);
    return { outcome: 'saved', undo: entries.map((entry) => ({ ...entry, deleted: true })) };
  };

/** Works out "yesterday" at the tap, from the newest records, so a second tap finds nothing left to repeat. */
export const repeatYesterday: Command<EntryResult> = async (draft) => {
  const { today } = draft;
  const entries = await draft.entriesIn(recentMonths(today));
  const categories = draft.snapshot.head.categories.filter(isLive<Category>);
  const locations = draft.snapshot.head.locations.filter(isLive<Location>);
  const trips = sameAsYesterday({ categories, locations, entries, today });
  return logOutings(
    trips.map((trip) => quickOuting(trip, today)),
    'skip',
  )(draft);
};

async function latest(draft: Draft, shown: Entry): Promise<Entry> {
  requireFarm(draft);
  const [row] = await draft.find([keyOf('entry', shown.id)]);
  return row?.table === 'entry' && isLive<Entry>(row.record) ? row.record : { ...shown, deleted: true };
}

export const changeEntry =
  (shown: Entry, outing: Outing, onDuplicate: OnDuplicate): Command<EntryResult> =>
  async (draft) => {
    const before = await latest(draft, shown);
    if (onDuplicate === 'ask' && !sameSlot(before, outing)) {
      const { duplicates } = splitDuplicates([outing], await draft.entriesIn([monthOf(outing.date)]));
      if (duplicates.length > 0) return { outcome: 'duplicate', duplicates };
    }
    draft.edit('entry', { ...before, ...outing, source: before.source, deleted: false });
    return { outcome: 'saved', undo: [before] };
  };

export const deleteEntry =
  (shown: Entry): Command<EntryResult> =>
  async (draft) => {
    const before = await latest(draft, shown);
    draft.edit('entry', { ...before, deleted: true });
    return { outcome: 'saved', undo: [before] };
  };

/** A new edit, so that it reaches devices that have the change already. */
export const undoChange =
  (undo: Undo): Command<void> =>
  async (draft) => {
    requireFarm(draft);
    await draft.find(undo.map(({ id }) => keyOf('entry', id)));
    for (const entry of undo) draft.edit('entry', entry);
  };
