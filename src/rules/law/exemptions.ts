import { daysBetween, type CalendarDate, type DateSpan } from '../calendar';
import type { TrackedCategory, TrackedExemption } from '../herd/tracking';
import { GROUNDS, type Exemption, type Ground, type OpenSpan, type Species } from '../records';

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

/** Poultry that is kept in needs the cause written down (B 4.3). */
export const needsNote = (ground: Ground | null): boolean => ground === 'weather' || ground === 'age';
