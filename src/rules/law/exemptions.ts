import { addDays, daysBetween, type CalendarDate, type DateSpan } from '../calendar';
import type { TrackedCategory, TrackedExemption } from '../herd/tracking';
import { GROUNDS, NEVER, type Exemption, type Ground, type OpenSpan, type Species } from '../records';

const FITS: Record<Ground, (species: Species) => boolean> = {
  sickness: () => true,
  order: () => true,
  birth: (species) => species !== 'poultry',
  mating: (species) => species === 'pigs',
  weather: (species) => species === 'poultry',
  age: (species) => species === 'poultry',
  not_on_farm: () => true,
};

export const groundFits = (ground: Ground, species: Species): boolean => FITS[ground](species);

/** Those that fit at least one of these species. */
export const groundsOffered = (species: readonly Species[]): Ground[] =>
  GROUNDS.filter((ground) => (species.length > 0 ? species : ['other' as const]).some(FITS[ground]));

/** Ten days before and after a birth (B 2.3); for sows five before farrowing, and ten at mating (B 3.1). */
function lawfulDays(ground: Ground, species: Species): number {
  if (ground === 'birth') return species === 'pigs' ? 5 : 21;
  return ground === 'mating' ? 10 : Infinity;
}

/** The most that the law allows, if the span is longer. */
export function lawfulDaysExceeded(
  { reason, first, last }: OpenSpan & { reason: Ground },
  species: Species,
): number | null {
  const most = lawfulDays(reason, species);
  return first && last && daysBetween(first, last) >= most ? most : null;
}

export const covers = ({ first, last }: OpenSpan, date: CalendarDate): boolean =>
  (first === null || first <= date) && (last === null || date <= last);

export const overlaps = (span: OpenSpan, { first, last }: DateSpan): boolean =>
  (span.first === null || span.first <= last) && (span.last === null || first <= span.last);

export const isAbsence = ({ reason }: Pick<Exemption, 'reason'>): boolean => reason === 'not_on_farm';

/** The animals have left, and no return is recorded. */
export const isDeparture = (exemption: Exemption): boolean => isAbsence(exemption) && exemption.last === null;

/** Where several overlap, not being on the farm says the most. */
export function exemptionOn(
  { exemptions }: Pick<TrackedCategory, 'exemptions'>,
  date: CalendarDate,
): TrackedExemption | undefined {
  const covering = exemptions.filter((exemption) => covers(exemption, date));
  return covering.find(isAbsence) ?? covering[0];
}

/** A category archived without a date left after its last entry. With no entry, it never was on the farm. */
export function assumedDeparture(categoryId: string, lastEntry: CalendarDate | null): TrackedExemption {
  return {
    id: `assumed/${categoryId}`,
    categoryId,
    first: lastEntry && addDays(lastEntry, 1),
    last: null,
    reason: 'not_on_farm',
    note: null,
    createdAt: NEVER,
    updatedAt: NEVER,
    deleted: false,
    assumed: true,
  };
}

/** Moves an arrival or a departure until these days lie outside the absence. Null if nothing of it is left. */
export function absenceWithout({ first, last }: OpenSpan, days: DateSpan): OpenSpan | null {
  const before = { first, last: addDays(days.first, -1) };
  const after = { first: addDays(days.last, 1), last };
  if (first === null) return before;
  if (last === null) return after;
  const longer = daysBetween(first, before.last) >= daysBetween(after.first, last) ? before : after;
  return (longer.first ?? first) <= (longer.last ?? last) ? longer : null;
}
