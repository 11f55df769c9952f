import { monthOf, type CalendarDate } from '@/src/rules/calendar';
import { belongsTo } from '@/src/rules/herd/stays';
import type { Outing, Stay } from '@/src/rules/records';

import type { Command } from '../journal';
import { addEntries } from './entries';
import { requirePlaces } from './guards';
import { confirmStay, takeOutDays } from './stays';

/** What the user saw, and nothing else. */
export interface DaySave {
  date: CalendarDate;
  outings: readonly Outing[];
  /** To confirm through the date. */
  stays: readonly Stay[];
  /** Of those, the ones whose animals were not there on the date. */
  left: readonly Stay[];
}

/** Logs the whole farm's day as one. A category that has an entry by now is left as it is. Gives how many entries it wrote. */
export const logDay =
  ({ date, outings: given, stays, left }: DaySave): Command<number> =>
  async (draft) => {
    const outings = requirePlaces(draft, given);
    const logged = (await draft.entriesIn([monthOf(date)]))
      .filter((entry) => entry.date === date && !left.some((stay) => belongsTo(stay, entry)))
      .map(({ categoryId }) => categoryId);
    for (const { id } of stays) await confirmStay(draft, id, date);
    for (const stay of left) await takeOutDays(draft, stay, [date]);
    addEntries(
      draft,
      outings.filter(({ categoryId }) => !logged.includes(categoryId)),
    );
    return Math.max(0, draft.entriesAdded);
  };
