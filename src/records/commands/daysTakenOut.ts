import { addDays, monthOf, spanOf } from '@/src/rules/calendar';
import { hasDay } from '@/src/rules/herd/diary';
import { groupedByCategory, tripKey } from '@/src/rules/herd/outings';
import { daysOffered, stayOn } from '@/src/rules/herd/stays';
import { exemptionOn } from '@/src/rules/law/exemptions';
import { owesEveryDay } from '@/src/rules/law/minimums';
import type { Cell, Entry, Stay } from '@/src/rules/records';

import type { Draft } from '../draft';
import type { Effect } from '../effect';
import { herdOf } from '../figures';
import { ABOUT_STAYS, type StayChange } from '../objection';
import { addStayedIn } from './entryRecords';
import { requireCategory } from './guards';
import { entriesAtStay, writeStay } from './stayRecords';

/** A day that a stay holds, and on which the animals were not at its place after all. */
interface Taken extends Cell {
  locationId: string;
  /** What its entry has become, if it was moved. */
  now?: Entry;
}

/** How a stay can follow: it goes along with all its entries, or loses its first or last days. */
function changeFor(
  draft: Draft,
  stay: Stay,
  taken: readonly Taken[],
  left: readonly Entry[],
  unticked: boolean,
): StayChange | null {
  if (left.length === 0 && !(unticked && spanOf(taken).first > stay.first)) {
    const moved = taken.flatMap(({ now }) => now ?? []);
    const trips = new Set(moved.map(tripKey));
    if (trips.size !== 1 || trips.has(tripKey(stay))) return { deleted: true };
    const [{ categoryId, locationId, kind }] = moved;
    return owesEveryDay(requireCategory(draft, categoryId).species)
      ? { deleted: true }
      : { categoryId, locationId, kind };
  }
  const atEnd = taken.filter(({ date }) => left.every((entry) => entry.date < date));
  const atStart = taken.filter(({ date }) => left.every((entry) => entry.date > date));
  if (atEnd.length > 0) return { last: addDays(spanOf(atEnd).first, -1) };
  return atStart.length > 0 ? { first: addDays(spanOf(atStart).last, 1) } : null;
}

/** A stay remembers nothing, so it would offer such days again. The farmer says what happened instead. */
export async function askAboutDaysTakenOut(
  draft: Draft,
  { removed, changed }: Effect,
  unticked: readonly Taken[] = [],
): Promise<void> {
  if (draft.asked.some((cause) => ABOUT_STAYS.includes(cause))) return;
  const all = groupedByCategory<Taken>([
    ...unticked,
    ...removed,
    ...changed.map(({ before, after }) => ({ ...before, now: after })),
  ]);
  const cases = [];
  for (const category of draft.roster.categories) {
    for (const stay of category.stays) {
      const there = (all.get(category.id) ?? []).filter(
        ({ locationId, date }) =>
          locationId === stay.locationId &&
          date <= draft.today &&
          stayOn(category, date) === stay &&
          !exemptionOn(category, date),
      );
      if (there.length === 0) continue;
      const left = await entriesAtStay(draft, stay);
      const herd = herdOf(await draft.outcome(), category);
      const stillThere = new Set(left.map(({ date }) => date));
      const taken = there.filter(
        ({ date }) => !stillThere.has(date) && !hasDay(herd.diary(monthOf(date)).stayedIn, date),
      );
      if (taken.length === 0) continue;
      const offered = taken.filter(({ date }) => hasDay(daysOffered(herd, stay, monthOf(date), draft.today), date));
      const change = changeFor(
        draft,
        stay,
        taken,
        left,
        taken.some((one) => unticked.includes(one)),
      );
      // With no day left empty, all that matters is whether it would go on offering the wrong place.
      const goesOnWrongly = left.length === 0 || (stay.last === null && change?.last !== undefined);
      if (offered.length > 0 || goesOnWrongly) cases.push({ stay, taken, offered, change });
    }
  }
  if (cases.length === 0) return;

  const offered = cases.flatMap((one) => one.offered);
  const changes = cases.flatMap(({ change }) => change ?? []);
  const answer = draft.ask({
    cause: 'takenOut',
    stays: cases.map(({ stay }) => stay),
    cells: cases.flatMap(({ taken }) => taken),
    changes,
    answers: [
      ...(offered.length > 0 ? (['stayed_in'] as const) : []),
      ...(changes.length > 0 ? (['follow'] as const) : []),
      'offer',
    ],
  });
  if (answer === 'stayed_in') addStayedIn(draft, offered);
  if (answer === 'follow') for (const { stay, change } of cases) if (change) writeStay(draft, stay, change);
}
