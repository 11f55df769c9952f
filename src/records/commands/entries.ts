import { monthOf, monthsOf } from '@/src/rules/calendar';
import { changedFields } from '@/src/rules/forms/changes';
import { outingOf, slotKey } from '@/src/rules/herd/outings';
import { confirmationKey } from '@/src/rules/herd/stays';
import { exemptionOn, isAbsence } from '@/src/rules/law/exemptions';
import type { Entry, Outing } from '@/src/rules/records';

import { keyOf } from '../documents';
import type { Draft } from '../draft';
import { entriesOfCell } from '../figures';
import type { Command } from '../journal';
import { followMerges, mergesOf } from '../merges';
import type { Snapshot } from '../snapshot';
import { isStayedIn, removeEntries, rewriteEntry } from './entryRecords';
import { requireCategory, requirePlaces } from './guards';
import { confirmEnded } from './stayRecords';
import { leaveStaysFor } from './stays';

function askAboutDuplicates(draft: Draft, journal: Snapshot, outings: readonly Outing[]): void {
  const duplicates = outings.filter((outing) =>
    entriesOfCell(journal, outing).some(({ kind }) => kind === outing.kind),
  );
  if (duplicates.length > 0) draft.ask({ cause: 'duplicate', outings: duplicates, answers: ['save'] });
}

export const logOutings =
  (given: readonly Outing[]): Command<void> =>
  async (draft) => {
    const outings = requirePlaces(draft, given);
    const ended = await leaveStaysFor(draft, outings);
    askAboutDuplicates(draft, await draft.outcome(monthsOf(outings)), outings);
    for (const outing of outings) draft.add('entry', outing);
    await confirmEnded(draft, ended);
  };

/**
 * Logs many days at once. It leaves alone exempt days and, unless `alsoLogged`, those with an entry or a "stayed in".
 * A yard day that has no reason takes the one given.
 */
export const logSpan =
  (given: readonly Outing[], alsoLogged = false): Command<void> =>
  async (draft) => {
    const outings = requirePlaces(draft, given);
    const journal = await draft.outcome(monthsOf(outings));
    const fresh: Outing[] = [];
    for (const outing of outings) {
      const there = entriesOfCell(journal, outing);
      const alike = there.filter(({ kind }) => kind === outing.kind);
      const exemption = exemptionOn(requireCategory(draft, outing.categoryId), outing.date);
      const answered = alsoLogged
        ? alike.some(({ locationId }) => locationId === outing.locationId)
        : there.length > 0 || isStayedIn(journal, outing);
      if (outing.reason && alike.length > 0 && alike.every(({ reason }) => !reason))
        rewriteEntry(draft, alike[0], { reason: outing.reason });
      else if (answered) draft.skipped.logged += 1;
      else if (exemption && !isAbsence(exemption)) draft.skipped.exempt += 1;
      else fresh.push(outing);
    }
    const ended = await leaveStaysFor(draft, fresh);
    for (const outing of fresh) draft.add('entry', outing);
    await confirmEnded(draft, ended);
  };

/** Another tab or device may have changed or deleted the entry since the screen showed it. */
async function latest(draft: Draft, shown: Entry): Promise<Entry> {
  await draft.load([monthOf(shown.date)]);
  await draft.find([keyOf('entry', shown.id)]);
  const stored = followMerges(
    'entry',
    draft.stored('entry', shown.id) ?? { ...shown, deleted: true },
    mergesOf(draft.head),
  );
  const isIt = (entry: Entry): boolean =>
    entry.id === stored.id || (!!stored.stayId && confirmationKey(entry) === confirmationKey(stored));
  return entriesOfCell(draft.snapshot, stored).find(isIt) ?? stored;
}

// These go together, or half of each device's edit could make an outing that neither meant.
const FIELD_GROUPS: (keyof Outing)[][] = [
  ['locationId', 'kind', 'reason'],
  ['start', 'end'],
];

/** Writes only what the user changed since the form showed the entry. */
export const changeEntry =
  (shown: Entry, saved: Outing): Command<void> =>
  async (draft) => {
    const before = await latest(draft, shown);
    const changes = changedFields(outingOf(shown), { ...saved, source: shown.source });
    for (const group of FIELD_GROUPS.filter((fields) => fields.some((field) => field in changes)))
      Object.assign(changes, Object.fromEntries(group.map((field) => [field, saved[field]])));
    if (Object.keys(changes).length === 0 && !before.deleted) return;

    const [outing] = requirePlaces(draft, [{ ...outingOf(before), ...changes }]);
    if (before.deleted || slotKey(before) !== slotKey(outing))
      askAboutDuplicates(draft, await draft.outcome(monthsOf([outing])), [outing]);
    rewriteEntry(draft, before, { ...outing, deleted: false });
  };

export const deleteEntry =
  (shown: Entry): Command<void> =>
  async (draft) => {
    const entry = await latest(draft, shown);
    if (!entry.deleted) removeEntries(draft, [entry]);
  };
