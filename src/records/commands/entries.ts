import { monthsOf } from '@/src/rules/calendar';
import { changedFields } from '@/src/rules/forms/changes';
import { outingOf, planSpan, sameSlot, splitDuplicates } from '@/src/rules/herd/outings';
import { isStayEntry } from '@/src/rules/herd/stays';
import { isTombstone, type Entry, type Outing } from '@/src/rules/records';

import { keyOf } from '../documents';
import type { Draft } from '../draft';
import type { Command } from '../journal';
import { makeRoomFor } from './exemptions';
import { requireFarm, requirePlaces, requireRoomForEntries } from './guards';
import { leaveStaysFor } from './stays';

// Each command gives how many entries it wrote.

export function addEntries(draft: Draft, outings: readonly Outing[]): number {
  makeRoomFor(draft, outings);
  for (const outing of outings)
    draft.edit('entry', { id: draft.freshId(), ...outing, createdAt: draft.now, deleted: false });
  requireRoomForEntries(draft);
  return outings.length;
}

async function askAboutDuplicates(draft: Draft, outings: readonly Outing[]): Promise<void> {
  const { duplicates } = splitDuplicates(outings, await draft.entriesIn(monthsOf(outings)));
  if (duplicates.length > 0) draft.ask({ cause: 'duplicate', outings: duplicates });
}

export const logOutings =
  (given: readonly Outing[]): Command<number> =>
  async (draft) => {
    const outings = requirePlaces(draft, given);
    await leaveStaysFor(draft, outings);
    await askAboutDuplicates(draft, outings);
    return addEntries(draft, outings);
  };

/** For many days at once: see `planSpan` for what it skips. */
export const logSpan =
  (given: readonly Outing[]): Command<number> =>
  async (draft) => {
    const outings = requirePlaces(draft, given);
    await leaveStaysFor(draft, outings);
    const { fresh, excused } = planSpan(outings, await draft.entriesIn(monthsOf(outings)), draft.roster.categories);
    for (const entry of excused) draft.edit('entry', entry);
    return addEntries(draft, fresh) + excused.length;
  };

/** A stay's entry has its date in its id, so on another date it needs another. */
export function rewriteEntry(draft: Draft, before: Entry, outing: Outing): void {
  const moves = isStayEntry(before) && outing.date !== before.date;
  if (moves) draft.edit('entry', { ...before, deleted: true });
  draft.edit('entry', { ...before, ...outing, id: moves ? draft.freshId() : before.id, deleted: false });
}

async function latest(draft: Draft, shown: Entry): Promise<Entry> {
  requireFarm(draft);
  const [row] = await draft.find([keyOf('entry', shown.id)]);
  return row?.table === 'entry' && !isTombstone(row.record) ? row.record : { ...shown, deleted: true };
}

// These go together, or half of each device's edit could make an outing that neither meant.
const FIELD_GROUPS: (keyof Outing)[][] = [
  ['locationId', 'kind', 'reason'],
  ['start', 'end'],
];

/** Writes only what the user changed since the form showed the entry. */
export const changeEntry =
  (shown: Entry, saved: Outing): Command<number> =>
  async (draft) => {
    const before = await latest(draft, shown);
    const changes = changedFields(outingOf(shown), { ...saved, source: shown.source });
    for (const group of FIELD_GROUPS.filter((fields) => fields.some((field) => field in changes)))
      Object.assign(changes, Object.fromEntries(group.map((field) => [field, saved[field]])));
    if (Object.keys(changes).length === 0 && !before.deleted) return 1;

    const [outing] = requirePlaces(draft, [{ ...outingOf(before), ...changes }]);
    if (before.deleted || !sameSlot({ ...before, categoryId: shown.categoryId }, outing)) {
      await askAboutDuplicates(draft, [outing]);
      makeRoomFor(draft, [outing]);
    }
    rewriteEntry(draft, before, outing);
    return 1;
  };

export const deleteEntry =
  (shown: Entry): Command<number> =>
  async (draft) => {
    draft.edit('entry', { ...(await latest(draft, shown)), deleted: true });
    return 1;
  };
