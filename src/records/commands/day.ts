import { monthsOf, type CalendarDate } from '@/src/rules/calendar';
import { quickOuting } from '@/src/rules/herd/outings';
import { exemptionOn } from '@/src/rules/law/exemptions';
import { legKey, legsOf, type Leg } from '@/src/rules/planning/places';
import type { Cell, Entry } from '@/src/rules/records';

import type { Draft } from '../draft';
import { effectOf } from '../effect';
import { entriesOfCell } from '../figures';
import type { Command } from '../journal';
import { askAboutDaysTakenOut } from './daysTakenOut';
import { addStayedIn, isStayedIn, removeEntries, removeStayedIn, rewriteEntry } from './entryRecords';
import { requireCategory, requireLocation } from './guards';
import { confirmStays } from './stays';

/** What the farmer says of one category's day. No legs take back what it had. */
export interface DayAnswer extends Cell {
  says: readonly Leg[] | 'stayed_in';
  /** What the day had when the screen showed it, if anything. */
  had?: readonly Entry[] | 'stayed_in';
}

export interface DaysSave {
  days: readonly DayAnswer[];
  /** Stays to confirm through a date. */
  confirm?: { stayIds: readonly string[]; through: CalendarDate };
  /** The rows of stays that were unticked. */
  unticked?: readonly (Cell & { locationId: string })[];
}

export const versionOf = (had: DayAnswer['had'] = []): string =>
  had === 'stayed_in' ? had : had.map(({ id, updatedAt }) => id + updatedAt).join();

/** An entry whose place changes keeps its times and note. */
function setLegs(draft: Draft, { categoryId, date }: Cell, entries: readonly Entry[], legs: readonly Leg[]): void {
  const spare = entries.filter((entry) => !legs.some((leg) => legKey(leg) === legKey(entry)));
  for (const { locationId, kind, reason } of legs) {
    const leg = { locationId, kind, reason };
    const same = entries.filter((entry) => legKey(entry) === legKey(leg));
    const moved = same.length === 0 && spare.shift();
    if (moved) rewriteEntry(draft, moved, leg);
    else if (same.length === 0) draft.add('entry', { ...quickOuting({ categoryId, ...leg }, date), reason });
    else if (legsOf(same)[0].reason !== reason) for (const entry of same) rewriteEntry(draft, entry, leg);
  }
  removeEntries(draft, spare);
}

/** For the main button, the day sheet and Catch up. A day that is no longer as the screen showed it is left alone. */
export const saveDays =
  ({ days, confirm, unticked = [] }: DaysSave): Command<void> =>
  async (draft) => {
    const journal = await draft.outcome(monthsOf(days));
    for (const { says, had, ...given } of days) {
      const category = requireCategory(draft, given.categoryId);
      const cell = { categoryId: category.id, date: given.date };
      const entries = entriesOfCell(journal, cell);
      const has = entries.length === 0 && isStayedIn(journal, cell) ? 'stayed_in' : entries;
      if (versionOf(has) !== versionOf(had)) draft.skipped.logged += 1;
      else if (entries.length === 0 && exemptionOn(category, cell.date)) draft.skipped.exempt += 1;
      else if (says === 'stayed_in') {
        removeEntries(draft, entries);
        if (!isStayedIn(journal, cell)) addStayedIn(draft, [cell]);
      } else {
        const legs = says.map((leg) => ({ ...leg, locationId: requireLocation(draft, leg.locationId).id }));
        setLegs(draft, cell, entries, legs);
        if (has === 'stayed_in') await removeStayedIn(draft, [cell]);
      }
    }
    if (confirm) await confirmStays(confirm.stayIds, confirm.through)(draft);
    if (unticked.length > 0) await askAboutDaysTakenOut(draft, await effectOf(draft), unticked);
  };
