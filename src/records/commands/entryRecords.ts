import { weakMapMemoize } from 'reselect';

import { monthOf, monthsOf } from '@/src/rules/calendar';
import { daysWithin, hasDay } from '@/src/rules/herd/diary';
import { cellKey } from '@/src/rules/herd/outings';
import { confirmationKey } from '@/src/rules/herd/stays';
import { covers } from '@/src/rules/law/exemptions';
import type { Cell, Entry, OpenSpan } from '@/src/rules/records';

import type { Draft } from '../draft';
import { entriesOfCategory } from '../figures';
import { liveRecordsOf, type Snapshot } from '../snapshot';
import { diaryOf, monthsUsing } from '../usage';

// How entries and "stayed in" are written. Their months must have been read.

const twinsIn = weakMapMemoize((entries: readonly Entry[]) => {
  const twins = new Map<string | undefined, string[]>();
  for (const entry of entries.filter(({ stayId }) => stayId))
    twins.set(confirmationKey(entry), [...(twins.get(confirmationKey(entry)) ?? []), entry.id]);
  return twins;
});

/** Changes an entry as it is shown. Its twins go, so that none is left behind to show in its place. */
export function rewriteEntry(draft: Draft, shown: Entry, changes: Partial<Entry>): void {
  const twins =
    shown.stayId && twinsIn(liveRecordsOf(draft.snapshot, 'entry', monthOf(shown.date))).get(confirmationKey(shown));
  for (const id of twins || []) if (id !== shown.id) draft.amend('entry', id, { deleted: true });
  draft.edit('entry', { ...shown, ...changes });
}

export function removeEntries(draft: Draft, shown: readonly Entry[]): void {
  for (const entry of shown) rewriteEntry(draft, entry, { deleted: true });
}

/** A category's entries from one day to another. */
export async function entriesWithin(draft: Draft, categoryId: string, span: OpenSpan): Promise<Entry[]> {
  const months = monthsUsing(await draft.outcome(), 'category', categoryId).filter((month) => daysWithin(span, month));
  const outcome = await draft.outcome(months);
  return months
    .flatMap((month) => entriesOfCategory(outcome, categoryId, month))
    .filter(({ date }) => covers(span, date));
}

export function addStayedIn(draft: Draft, cells: readonly Cell[]): void {
  for (const { categoryId, date } of new Map(cells.map((cell) => [cellKey(cell), cell])).values())
    draft.add('stayedIn', { categoryId, date });
}

export async function removeStayedIn(draft: Draft, cells: readonly Cell[]): Promise<void> {
  const keys = new Set(cells.map(cellKey));
  await draft.load(monthsOf(cells));
  for (const day of monthsOf(cells).flatMap((month) => liveRecordsOf(draft.snapshot, 'stayedIn', month)))
    if (keys.has(cellKey(day))) draft.amend('stayedIn', day.id, { deleted: true });
}

export const isStayedIn = (snapshot: Snapshot, { categoryId, date }: Cell): boolean =>
  hasDay(diaryOf(snapshot, categoryId)(monthOf(date)).stayedIn, date);
