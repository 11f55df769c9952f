import { addDays, daysBetween, earlier, later, monthOf, monthsFrom, type CalendarDate } from '@/src/rules/calendar';
import { quickOuting } from '@/src/rules/herd/outings';
import {
  belongsTo,
  confirmedAfter,
  reachOf,
  stayEntryId,
  unconfirmedDays,
  unconfirmedMonths,
} from '@/src/rules/herd/stays';
import { covers } from '@/src/rules/law/exemptions';
import type { Entry, Outing, Stay } from '@/src/rules/records';

import { keyOf, PURGED } from '../documents';
import type { Draft } from '../draft';
import type { Command } from '../journal';
import { makeRoomFor } from './exemptions';
import { requireCategory, requireFarm, requirePlaces, requireRoomForEntries } from './guards';

// A confirmation raises a stay's stamp by 1 ms a day, so the one that reaches further wins. An end lies beyond any of them.
const END_STEP_MS = 60_000;

type Details = Pick<Outing, 'start' | 'end' | 'note' | 'source'>;

const findStay = (draft: Draft, id: string): Stay | undefined =>
  draft.roster.categories.flatMap(({ stays }) => stays).find((stay) => stay.id === id);

/** Writes a stay's entry for one day. Its month and the tombstones must have been read. */
function confirmDay(draft: Draft, stay: Stay, date: CalendarDate, details?: Details): Entry | null {
  const id = stayEntryId(stay, date);
  const known = draft.row(keyOf('entry', id))?.record as Partial<Entry> | undefined;
  // The user has given that entry to another category.
  if (known && !known.deleted) return null;
  const createdAt = known?.createdAt ?? draft.now;
  const entry = { id, ...quickOuting(stay, date), ...details, createdAt, updatedAt: createdAt, deleted: false };
  draft.followUp('entry', entry);
  return entry;
}

/** Gives the entries that it wrote. */
export async function confirmStay(
  draft: Draft,
  stayId: string,
  through: CalendarDate,
  details?: Details,
): Promise<Entry[]> {
  const stay = findStay(draft, stayId);
  if (!stay || stay.confirmedThrough >= reachOf(stay, through)) return [];
  await draft.load([PURGED]);
  const entries = await draft.entriesIn(unconfirmedMonths([stay], through));
  const days = unconfirmedDays(requireCategory(draft, stay.categoryId), stay, entries, through);
  const confirmedThrough = reachOf(stay, through);
  const steps = Math.min(END_STEP_MS / 2, 2 * daysBetween(stay.confirmedThrough, confirmedThrough));
  draft.followUp('stay', { ...stay, confirmedThrough }, steps);
  return days.flatMap((date) => confirmDay(draft, stay, date, details) ?? []);
}

/** Confirms only the stays that the user was shown. Gives how many entries it wrote. */
export const confirmStays =
  (stayIds: readonly string[], through: CalendarDate): Command<number> =>
  async (draft) => {
    requireFarm(draft);
    for (const id of stayIds) await confirmStay(draft, id, earlier(through, draft.today));
    requireRoomForEntries(draft);
    return draft.entriesAdded;
  };

/** The animals were not at the stay's place that day. The deleted entry tells that to a device that confirms the day later. */
export async function takeOutDays(draft: Draft, stay: Stay, dates: readonly CalendarDate[]): Promise<void> {
  await draft.load([PURGED]);
  const own = (await draft.entriesIn([...new Set(dates.map(monthOf))])).filter((entry) => belongsTo(stay, entry));
  for (const date of dates.filter((one) => covers(stay, one))) {
    const confirmed = own.find((entry) => entry.date === date);
    const entry = confirmed ?? (date > stay.confirmedThrough ? confirmDay(draft, stay, date) : null);
    if (entry) draft.edit('entry', { ...entry, deleted: true });
  }
}

export const entriesPast = async (draft: Draft, stay: Stay, day: CalendarDate): Promise<Entry[]> =>
  confirmedAfter(stay, await draft.entriesIn(monthsFrom(monthOf(day), monthOf(draft.today))), day);

/** Ends it without confirming anything. One that would end before it began is deleted. */
export function closeStay(draft: Draft, stay: Stay, last: CalendarDate, confirmedThrough: CalendarDate): void {
  const changes = last < stay.first ? { deleted: true } : { last, confirmedThrough };
  draft.edit('stay', { ...stay, ...changes }, END_STEP_MS);
}

/** Confirms through the last day. What was confirmed after it is removed or kept. */
export async function finishStay(
  draft: Draft,
  stayId: string,
  last: CalendarDate,
  rest: 'remove' | 'keep',
): Promise<void> {
  const stay = findStay(draft, stayId);
  if (!stay) return;
  // The end is written first, so that its undo is an edit too.
  closeStay(draft, stay, last, stay.confirmedThrough);
  await confirmStay(draft, stayId, last);
  const beyond = await entriesPast(draft, stay, last);
  if (rest === 'remove') for (const entry of beyond) draft.edit('entry', { ...entry, deleted: true });
  // Entries past both the last day and this mark are those of a device that had not heard of the end.
  const mark = rest === 'keep' ? beyond.map(({ date }) => date).reduce(later, last) : last;
  const ended = findStay(draft, stayId);
  if (ended && ended.confirmedThrough !== mark) draft.followUp('stay', { ...ended, confirmedThrough: mark });
}

export const endStay =
  (stayId: string, last: CalendarDate, rest: 'remove' | 'keep'): Command<number> =>
  async (draft) => {
    requireFarm(draft);
    await finishStay(draft, stayId, last, rest);
    requireRoomForEntries(draft);
    return 1;
  };

/** Outings somewhere else during a stay are for those days only, or the stay has ended: the user says which. */
export async function leaveStaysFor(draft: Draft, outings: readonly Outing[]): Promise<void> {
  const clashes = draft.roster.categories
    .flatMap(({ stays }) => stays.filter(({ last }) => last === null))
    .flatMap((stay) => {
      const elsewhere = outings.filter(
        ({ categoryId, locationId, date }) =>
          categoryId === stay.categoryId && locationId !== stay.locationId && covers(stay, date),
      );
      return elsewhere.length > 0 ? [{ stay, elsewhere }] : [];
    });
  if (clashes.length === 0) return;
  const answer = draft.ask({
    cause: 'stay',
    stays: clashes.map(({ stay }) => stay),
    outings: clashes.flatMap(({ elsewhere }) => elsewhere),
  });
  for (const { stay, elsewhere } of clashes) {
    const dates = elsewhere.map(({ date }) => date).sort();
    if (answer === 'ended') await finishStay(draft, stay.id, addDays(dates[0], -1), 'remove');
    else await takeOutDays(draft, stay, dates);
  }
}

/** Each outing is the first day of a stay, which is logged through today and ends the category's stay before it. */
export const beginStays =
  (firstDays: readonly Outing[]): Command<number> =>
  async (draft) => {
    const outings = requirePlaces(draft, firstDays);
    makeRoomFor(draft, outings);
    let written = 0;
    for (const { categoryId, locationId, kind, date, start, end, note, source } of outings) {
      const dayBefore = addDays(date, -1);
      const open = requireCategory(draft, categoryId).stays.filter(({ last }) => last === null);
      const logged = open.filter((stay) => stay.confirmedThrough >= date);
      if (logged.length > 0) draft.ask({ cause: 'stay', stays: logged, outings, replacing: true });
      for (const stay of open) await finishStay(draft, stay.id, dayBefore, 'remove');

      const id = draft.freshId();
      const span = { first: date, last: null, confirmedThrough: dayBefore };
      draft.edit('stay', { id, categoryId, locationId, kind, ...span, createdAt: draft.now, deleted: false });
      written += (await confirmStay(draft, id, draft.today, { start, end, note, source })).length;
    }
    requireRoomForEntries(draft);
    return written;
  };
