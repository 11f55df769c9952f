import { addDays, dateIn, earlier, later, type CalendarDate, type DateSpan, type Month } from '../calendar';
import { isDeparture } from '../law/exemptions';
import { LIMITS } from '../limits';
import { NEVER, type Exemption, type Instant, type OpenSpan } from '../records';
import type { TrackedExemption } from './tracking';

/** Nothing else says that a category is archived. */
export const hasLeft = (exemptions: readonly Exemption[], today: CalendarDate): boolean =>
  exemptions.some((one) => isDeparture(one) && (one.assumed || (one.first ?? today) <= addDays(today, 1)));

/** For a category that left on a day which nobody gave. */
export const assumedDeparture = (categoryId: string, updatedAt: Instant): Exemption => ({
  id: `assumed/${categoryId}`,
  categoryId,
  first: null,
  last: null,
  reason: 'not_on_farm',
  note: null,
  assumed: true,
  createdAt: NEVER,
  updatedAt,
  deleted: false,
});

/** An assumed departure gives way to a recorded one. Otherwise they left after their last entry, or never were there. */
export function withAssumedDates(exemptions: readonly Exemption[], lastEntry: CalendarDate | null): Exemption[] {
  const isRecordedFor = (id: string): boolean =>
    exemptions.some((one) => one.categoryId === id && isDeparture(one) && !one.assumed);
  return exemptions
    .filter(({ assumed, categoryId }) => !assumed || !isRecordedFor(categoryId))
    .map((one) => (one.assumed ? { ...one, first: lastEntry && addDays(lastEntry, 1) } : one));
}

function spanWithout(whole: OpenSpan, cuts: readonly OpenSpan[]): OpenSpan[] {
  const cutOut = ({ first, last }: OpenSpan, cut: OpenSpan): OpenSpan[] => {
    const before = cut.first && addDays(cut.first, -1);
    const after = cut.last && addDays(cut.last, 1);
    return [
      ...(before ? [{ first, last: earlier(before, last ?? before) }] : []),
      ...(after ? [{ first: later(after, first ?? after), last }] : []),
    ].filter((piece) => !piece.first || !piece.last || piece.first <= piece.last);
  };
  return cuts.reduce((pieces, cut) => pieces.flatMap((piece) => cutOut(piece, cut)), [whole]);
}

/** One of the categories that were merged, and the first month that it was recorded for. */
export interface Member {
  id: string;
  since: Month;
}

/**
 * A merged herd was away only where all its members were, so a duplicate's absence never sends the others away.
 * In months before a member was recorded, the others decide alone.
 */
export function sharedAbsences(members: readonly Member[], absences: readonly Exemption[]): TrackedExemption[] {
  const speaksOf = ({ categoryId, herd }: Exemption, { id }: Member): boolean =>
    categoryId === id || !!herd?.includes(id);
  const ofAll = absences.filter((absence) => members.every((member) => speaksOf(absence, member)));
  if (ofAll.length === absences.length) return ofAll;

  const oldest = members.map(({ since }) => since).reduce(earlier);
  const onFarm = members.flatMap((member) =>
    spanWithout(
      { first: member.since === oldest ? null : dateIn(member.since, 1), last: null },
      absences.filter((absence) => speaksOf(absence, member)),
    ),
  );
  const shared: TrackedExemption[] = [...ofAll];
  for (const absence of absences.filter((one) => !ofAll.includes(one)))
    for (const [index, { first, last }] of spanWithout(absence, [...onFarm, ...shared]).entries()) {
      const id = index === 0 ? absence.id : `${first}/${absence.id}`.slice(0, LIMITS.idLength);
      shared.push({ ...absence, id, first, last, pieceOf: absence.id });
    }
  return shared;
}

/** Moves an arrival or a departure until these days lie outside the absence. */
export const absenceWithout = ({ first }: OpenSpan, days: DateSpan): OpenSpan =>
  first === null ? { first, last: addDays(days.first, -1) } : { first: addDays(days.last, 1), last: null };
