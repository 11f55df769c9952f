import { addDays, dateIn, earlier, later, type CalendarDate } from '../calendar';
import { isAbsence } from '../law/exemptions';
import type { Category, Location, OpenSpan } from '../records';
import { compareText, nameKey } from './names';
import { createdOn, recordedSince, type TrackedCategory } from './tracking';

const kindOf = (record: Category | Location): string => ('species' in record ? record.species : record.type);

/** Those of one name and species, or one name and type, the oldest first. An archived and an active one are not alike. */
export function namesakesAmong<R extends Category | Location>(records: readonly R[]): R[][] {
  const age = (record: Category | Location): string => ('createdAt' in record ? record.createdAt : '') + record.id;
  const groups = new Map<string, R[]>();
  for (const record of [...records].sort((one, other) => compareText(age(one), age(other)))) {
    const key = [kindOf(record), record.archived, nameKey(record.name)].join();
    groups.set(key, [...(groups.get(key) ?? []), record]);
  }
  return [...groups.values()].filter((group) => group.length > 1);
}

export type Herd = TrackedCategory & { firstEntry: CalendarDate | null };

type Shared = Pick<Category, 'minimums' | 'countsTowardMinimum' | 'createdAt' | 'archived' | 'tethered'>;

/** What holds for two merged categories, whichever of them stands. The minimums are those of the earlier first entry. */
export function sharedByMerged(one: Herd, other: Herd): Shared {
  const start = (herd: Herd): string => (herd.firstEntry ?? `~${createdOn(herd)}`) + herd.createdAt + herd.id;
  const { minimums, countsTowardMinimum } = start(one) < start(other) ? one : other;
  return {
    minimums,
    countsTowardMinimum,
    createdAt: earlier(one.createdAt, other.createdAt),
    archived: one.archived && other.archived,
    tethered: !!one.tethered || !!other.tethered,
  };
}

function overlapOf(one: OpenSpan, other: OpenSpan): OpenSpan[] {
  const first = one.first && other.first ? later(one.first, other.first) : (one.first ?? other.first);
  const last = one.last && other.last ? earlier(one.last, other.last) : (one.last ?? other.last);
  return first && last && first > last ? [] : [{ first, last }];
}

/** The days on which neither was on the farm. In months that only one was kept for, that one decides. */
export function absencesOfMerged(one: TrackedCategory, other: TrackedCategory): OpenSpan[] {
  const [older, younger] = [one, other].sort((a, b) => compareText(recordedSince(a), recordedSince(b)));
  const alone = { first: dateIn(recordedSince(older), 1), last: addDays(dateIn(recordedSince(younger), 1), -1) };
  const pieces = older.exemptions.filter(isAbsence).flatMap((absence) => [
    // An assumed departure follows from the merged category's own last entry.
    ...younger.exemptions
      .filter((own) => isAbsence(own) && !(own.assumed && absence.assumed))
      .flatMap((own) => overlapOf(absence, own)),
    ...(absence.assumed ? [] : overlapOf(absence, alone)),
  ]);
  const joined: OpenSpan[] = [];
  for (const piece of pieces.sort((a, b) => compareText(a.first ?? '', b.first ?? ''))) {
    const before = joined.at(-1);
    if (!before || (before.last && piece.first && addDays(before.last, 1) < piece.first)) joined.push({ ...piece });
    else before.last = before.last && piece.last && later(before.last, piece.last);
  }
  return joined;
}
