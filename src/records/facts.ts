import { weakMapMemoize } from 'reselect';

import type { CalendarDate } from '@/src/rules/calendar';
import { isLive, type Fact, type Farm, type Records, type Region, type Scheme } from '@/src/rules/records';

import type { Head } from './documents';

/** Each fact's name and value. The subject is a category's, location's or stay's id, a device's, or `THE_FARM`. */
export interface FactValues {
  region: Region;
  number: string;
  /** From this year on. */
  [minimum: `minimum-${number}`]: Scheme;
  tethered: boolean;
  paperBefore: CalendarDate;
  /** The month and status of the last "last month" notice that was put away. */
  dismissed: string;
  /** `lead` is the category whose minimums hold. A merge of format 2 has none: it had rewritten minimums and absences. */
  categoryMerge: { into: string; lead?: string };
  locationMerge: { into: string };
  end: { last: CalendarDate; keptThrough?: CalendarDate };
  /** True until that device's first upload is complete. */
  uploading: boolean;
}

export type FactName = keyof FactValues;

export const THE_FARM = 'farm';

export const factId = (name: FactName, subject: string): string => `${name}/${subject}`;

export const factNameOf = (id: string): string => id.split('/', 1)[0];

export const minimumName = (year: number | string): `minimum-${number}` => `minimum-${Number(year)}`;

export const minimumYear = (name: string): string | undefined => /^minimum-(\d+)$/.exec(name)?.[1];

const NONE: ReadonlyMap<string, Fact> = new Map();

const bySubject = weakMapMemoize((facts: Head['facts']) => {
  const subjects = new Map<string, Map<string, Fact>>();
  for (const fact of facts.filter(isLive<Fact>)) {
    const name = factNameOf(fact.id);
    const subject = fact.id.slice(name.length + 1);
    subjects.set(subject, (subjects.get(subject) ?? new Map<string, Fact>()).set(name, fact));
  }
  return subjects;
});

/** By name. */
export const factsAbout = ({ facts }: Pick<Head, 'facts'>, subject: string): ReadonlyMap<string, Fact> =>
  bySubject(facts).get(subject) ?? NONE;

export const factOf = <Name extends FactName>(
  head: Pick<Head, 'facts'>,
  name: Name,
  subject: string,
): FactValues[Name] | undefined =>
  (factsAbout(head, subject).get(name)?.value ?? undefined) as FactValues[Name] | undefined;

/** Null takes it back. */
export const stated = <Name extends FactName>(
  name: Name,
  subject: string,
  value: FactValues[Name] | null,
): Omit<Fact, 'updatedAt'> => ({
  id: factId(name, subject),
  value,
  deleted: false,
});

const farmWithFacts = weakMapMemoize((farm: Records['farm'], region: Region, number: string): Farm => ({
  ...farm,
  region,
  number,
}));

export const farmOf = (head: Head): Farm | null =>
  head.farm && farmWithFacts(head.farm, regionOf(head), factOf(head, 'number', THE_FARM) ?? '');

export const regionOf = (head: Head): Region => factOf(head, 'region', THE_FARM) ?? 'valley';
