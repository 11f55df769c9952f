import { spanOf } from '@/src/rules/calendar';
import { quickOuting } from '@/src/rules/herd/outings';
import { isAtStay, waitingStays, type WaitingStay } from '@/src/rules/herd/stays';
import type { TrackedStay } from '@/src/rules/herd/tracking';
import type { Entry, Outing, Stay } from '@/src/rules/records';

import type { Draft } from '../draft';
import { effectOf, fitsTier } from '../effect';
import { herdOf } from '../figures';
import type { StayChange } from '../objection';
import { entriesWithin } from './entryRecords';

// How stays are found, written and confirmed.

export const findStay = (draft: Draft, id: string): TrackedStay | undefined =>
  draft.roster.categories.flatMap(({ stays }) => stays).find(({ partIds }) => partIds.includes(id));

/** Changes each of a stay's records. One that would end before it began is deleted. `kept` are entries outside its new days. */
export function writeStay(
  draft: Draft,
  stay: TrackedStay,
  { last, ...changes }: StayChange,
  kept: readonly Entry[] = [],
): void {
  const keptThrough = last && kept.some(({ date }) => date > last) && spanOf(kept).last;
  // The days that it gains have never been offered.
  const offersAnew = stay.offersFrom && ((changes.first ?? stay.first) < stay.first || changes.categoryId);
  for (const id of stay.partIds) {
    const { first = stay.first } = { ...draft.stored('stay', id), ...changes };
    const fields = last && last < first ? { deleted: true } : changes;
    if (Object.keys(fields).length > 0)
      draft.amend('stay', id, { ...fields, ...(offersAnew && { offersFrom: first }) });
    if (last !== undefined && !fields.deleted)
      draft.state('end', id, last === null ? null : { last, ...(keptThrough && { keptThrough }) });
  }
}

export const entriesAtStay = async (draft: Draft, stay: Stay): Promise<Entry[]> =>
  (await entriesWithin(draft, stay.categoryId, stay)).filter((entry) => isAtStay(stay, entry));

/** What these stays offer up to a day, with the change so far. */
export async function offersOf(
  draft: Draft,
  stayIds: readonly string[],
  through = draft.today,
): Promise<WaitingStay[]> {
  if (stayIds.length === 0) return [];
  const outcome = await draft.outcome();
  return draft.roster.categories
    .flatMap((category) => waitingStays(herdOf(outcome, category), draft.today, through))
    .filter(({ stay }) => stay.partIds.some((id) => stayIds.includes(id)));
}

type Details = Pick<Outing, 'start' | 'end' | 'note' | 'source'>;

export function confirmOffers(draft: Draft, offers: readonly WaitingStay[], details?: Details): void {
  for (const { stay, days } of offers)
    for (const date of days) draft.add('entry', { ...quickOuting(stay, date), ...details, stayId: stay.id });
}

/** Confirms stays that have just ended. At the free tier's limit their days stay unconfirmed, so that they can always end. */
export async function confirmEnded(draft: Draft, ended: readonly Stay[]): Promise<void> {
  const offers = await offersOf(
    draft,
    ended.map(({ id }) => id),
  );
  const count = offers.reduce((sum, { days }) => sum + days.length, 0);
  if (count === 0 || fitsTier(draft.snapshot, await effectOf(draft), count)) confirmOffers(draft, offers);
  else draft.skipped.unconfirmed += count;
}
