import { addDays, datesFrom, later, monthsOf, spanOf, type CalendarDate } from '@/src/rules/calendar';
import { changedFields } from '@/src/rules/forms/changes';
import { kindAt } from '@/src/rules/herd/outings';
import { isAtStay, MOST_DAYS_UNASKED, stayOn } from '@/src/rules/herd/stays';
import type { TrackedStay } from '@/src/rules/herd/tracking';
import { covers, exemptionOn } from '@/src/rules/law/exemptions';
import type { Entry, Outing, Stay } from '@/src/rules/records';

import type { Draft } from '../draft';
import { entriesOfCell } from '../figures';
import type { Command } from '../journal';
import type { StayChange } from '../objection';
import { removeEntries } from './entryRecords';
import { gone, requireCategory, requireLocation, requirePlaces } from './guards';
import { applyMend } from './manyEntries';
import { confirmEnded, confirmOffers, entriesAtStay, findStay, offersOf, writeStay } from './stayRecords';

const requireStay = (draft: Draft, id: string): TrackedStay => findStay(draft, id) ?? gone('stay');

/** Confirms only the stays that the user was shown. */
export const confirmStays =
  (stayIds: readonly string[], through: CalendarDate): Command<void> =>
  async (draft) => {
    const offers = await offersOf(draft, stayIds, through);
    const waiting = offers.filter(({ days }) => days.length > MOST_DAYS_UNASKED);
    if (waiting.length > 0) draft.ask({ cause: 'longStay', waiting, answers: ['confirm'] });
    confirmOffers(draft, offers);
  };

/** What was confirmed for a stay after a day, also by a device that had not heard of its end. */
async function confirmedAfter(draft: Draft, stay: TrackedStay, day: CalendarDate): Promise<Entry[]> {
  const others = requireCategory(draft, stay.categoryId).stays.filter(({ id }) => id !== stay.id);
  const after = { ...stay, first: later(stay.first, addDays(day, 1)), last: null };
  return (await entriesAtStay(draft, after)).filter(
    (entry) => entry.stayId && !others.some((other) => isAtStay(other, entry)),
  );
}

/** Confirms through the last day. What was confirmed after it is removed or kept. A stay that ended before keeps its end. */
export const endStays =
  (stayIds: readonly string[], last: CalendarDate): Command<void> =>
  async (draft) => {
    const stays = stayIds.map((id) => requireStay(draft, id));
    const beyond: Entry[][] = [];
    const ending = stays.filter((stay) => (stay.last ?? last) >= last);
    for (const stay of ending) beyond.push(await confirmedAfter(draft, stay, last));
    const outings = beyond.flat();
    const rest = outings.length > 0 && draft.ask({ cause: 'pastEnd', outings, last, answers: ['remove', 'keep'] });
    if (rest === 'remove') removeEntries(draft, outings);
    ending.forEach((stay, at) => writeStay(draft, stay, { last }, rest === 'keep' ? beyond[at] : []));
    await confirmEnded(draft, stays);
  };

/** The animals are at `locationId` from this day on. */
async function endBefore(
  draft: Draft,
  stay: TrackedStay,
  { date, locationId }: Pick<Outing, 'date' | 'locationId'>,
): Promise<void> {
  const last = addDays(date, -1);
  const beyond = locationId === stay.locationId ? [] : await confirmedAfter(draft, stay, last);
  removeEntries(
    draft,
    beyond.filter((entry) => isAtStay(stay, entry)),
  );
  writeStay(draft, stay, { last });
}

/** Outings somewhere else during a running stay take its place on those days, come on top of it, or end it. Gives those that ended. */
export async function leaveStaysFor(draft: Draft, all: readonly Outing[]): Promise<Stay[]> {
  const clashes = draft.roster.categories.flatMap((category) =>
    category.stays
      .filter(({ last }) => last === null)
      .map((stay) => ({
        stay,
        elsewhere: all.filter(
          ({ categoryId, locationId, date }) =>
            categoryId === category.id && locationId !== stay.locationId && stayOn(category, date) === stay,
        ),
      }))
      .filter(({ elsewhere }) => elsewhere.length > 0),
  );
  if (clashes.length === 0) return [];
  const stays = clashes.map(({ stay }) => stay);
  const outings = clashes.flatMap(({ elsewhere }) => elsewhere);
  const journal = await draft.outcome(monthsOf(outings));
  const confirmed = clashes.flatMap(({ stay, elsewhere }) =>
    elsewhere
      .flatMap((outing) => entriesOfCell(journal, outing))
      .filter((entry) => entry.stayId && isAtStay(stay, entry)),
  );
  const answer = draft.ask({
    cause: 'elsewhere',
    stays,
    outings,
    answers: confirmed.length > 0 ? ['day_only', 'as_well', 'ended'] : ['day_only', 'ended'],
  });
  if (answer === 'day_only') removeEntries(draft, confirmed);
  if (answer !== 'ended') return [];
  for (const { stay, elsewhere } of clashes)
    await endBefore(draft, stay, { ...elsewhere[0], date: spanOf(elsewhere).first });
  return stays;
}

/** Each outing is the first day of a stay, which is confirmed through today and ends the stays that it would overlap. */
export const beginStays =
  (firstDays: readonly Outing[]): Command<void> =>
  async (draft) => {
    const outings = requirePlaces(draft, firstDays);
    const overlapped = outings.flatMap((outing) =>
      requireCategory(draft, outing.categoryId)
        .stays.filter(({ last }) => last === null || last >= outing.date)
        .map((stay) => ({ stay, outing })),
    );
    const stays = overlapped.map(({ stay }) => stay);
    if (stays.length > 0) draft.ask({ cause: 'elsewhere', stays, outings, answers: ['ended'] });
    // One that began later somewhere else, and is over, keeps its days.
    for (const { stay, outing } of overlapped)
      if (stay.last === null || stay.first <= outing.date || stay.locationId === outing.locationId)
        await endBefore(draft, stay, outing);

    const ids = outings.map(({ categoryId, locationId, kind, date }) =>
      draft.add('stay', { categoryId, locationId, kind, first: date }),
    );
    const offers = await offersOf(draft, ids);
    for (const { categoryId, date, start, end, note, source } of outings) {
      const own = offers.filter(({ category }) => category.id === categoryId);
      const days = datesFrom(date, draft.today);
      const exempt = days.filter((day) => exemptionOn(requireCategory(draft, categoryId), day)).length;
      confirmOffers(draft, own, { start, end, note, source });
      draft.skipped.exempt += exempt;
      draft.skipped.logged += days.length - exempt - (own[0]?.days.length ?? 0);
    }
    await confirmEnded(draft, stays);
  };

export type StayFacts = Pick<Stay, 'categoryId' | 'locationId' | 'first' | 'last'>;

async function askToTakeAlong(draft: Draft, stay: TrackedStay, change: StayChange): Promise<void> {
  const next = { ...stay, ...change };
  const entries = await entriesAtStay(draft, stay);
  const outside = entries.filter(({ date }) => next.deleted || !covers(next, date));
  const moving = entries.filter((entry) => !next.deleted && covers(next, entry.date) && !isAtStay(next, entry));
  const outings = [...outside, ...moving];
  const stays = requireCategory(draft, next.categoryId).stays.filter(
    (other) => !next.deleted && other.id !== stay.id && (covers(other, next.first) || covers(next, other.first)),
  );
  const answer =
    outings.length + stays.length > 0 &&
    draft.ask({ cause: 'stayChanged', outings, stays, answers: outings.length > 0 ? ['along', 'alone'] : ['alone'] });
  if (answer === 'along') {
    const { categoryId, locationId, kind } = next;
    removeEntries(draft, outside);
    await applyMend(draft, moving, change.locationId ? { categoryId, locationId, kind } : { categoryId });
  }
  writeStay(draft, stay, change, answer === 'alone' ? outside : []);
}

/** Writes only what the user changed since the form showed the stay. Days that it gains are offered, not confirmed. */
export const changeStay =
  (shown: Stay, facts: StayFacts): Command<void> =>
  async (draft) => {
    const stay = requireStay(draft, shown.id);
    const change: StayChange = changedFields<StayFacts>(shown, facts);
    if (change.categoryId) change.categoryId = requireCategory(draft, change.categoryId).id;
    if (change.locationId) {
      const { id, type } = requireLocation(draft, change.locationId);
      Object.assign(change, { locationId: id, kind: kindAt(type, stay.kind === 'pasture') });
    }
    if (Object.keys(change).length > 0) await askToTakeAlong(draft, stay, change);
  };

export const deleteStay =
  (shown: Stay): Command<void> =>
  (draft) =>
    askToTakeAlong(draft, requireStay(draft, shown.id), { deleted: true });
