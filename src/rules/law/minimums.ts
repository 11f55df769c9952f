import { daysInMonth, monthNumber, yearOf, type Month } from '../calendar';
import type { Category, Kind, Region, Scheme, Species } from '../records';

export type Season = 'summer' | 'winter';

export interface Minimum {
  season: Season;
  scheme: Scheme;
  /** The law's number for a whole month. */
  base: number;
  everyDay: boolean;
  pastureOnly: boolean;
}

type Minimums = Category['minimums'];

// Direct Payments Ordinance (SR 910.13), Annex 6 B and C. Newest rule first.
const PASTURE_MONTHS: Record<Region, { fromYear: number; first: number; last: number }[]> = {
  valley: [{ fromYear: 0, first: 5, last: 10 }],
  mountain: [
    { fromYear: 2027, first: 6, last: 9 },
    { fromYear: 0, first: 5, last: 10 },
  ],
};

const DAYS: Record<Scheme, Record<Season, number | 'all'>> = {
  standard: { summer: 26, winter: 13 },
  pasture_contribution: { summer: 26, winter: 22 },
  permanent_yard: { summer: 0, winter: 0 },
  daily: { summer: 'all', winter: 'all' },
  daily_pasture: { summer: 'all', winter: 'all' },
  none: { summer: 0, winter: 0 },
};

/** The first is preselected. */
const OFFERED: Record<Species, Scheme[]> = {
  cattle: ['standard', 'pasture_contribution', 'permanent_yard'],
  sheep: ['standard'],
  goats: ['standard'],
  horses: ['standard'],
  pigs: ['daily', 'standard'],
  poultry: ['daily', 'daily_pasture', 'standard'],
  other: ['standard', 'daily_pasture'],
};

export const schemesOffered = (species: Species): Scheme[] => OFFERED[species];

/** Pigs and poultry owe every day, whatever minimum their category has. */
export const owesEveryDay = (species: Species): boolean => OFFERED[species][0] === 'daily';

export const canBeTethered = (species: Species): boolean => species === 'cattle' || species === 'goats';

export function seasonOf(region: Region, month: Month): Season {
  const span = PASTURE_MONTHS[region].find(({ fromYear }) => yearOf(month) >= fromYear);
  return span && monthNumber(month) >= span.first && monthNumber(month) <= span.last ? 'summer' : 'winter';
}

/** Years before the first enrolment take the first. */
export function schemeIn(minimums: Minimums, year: number): Scheme {
  const years = Object.keys(minimums).sort();
  const applying = years.filter((first) => Number(first) <= year).at(-1) ?? years[0];
  return minimums[applying] ?? 'standard';
}

/**
 * A minimum holds from its year on, so setting some years would change their neighbours. This gives those, as they were.
 * With `{ 2025: standard }`, setting 2026 to none needs `{ 2027: standard }`.
 */
export function neighboursOf(minimums: Minimums, chosen: Minimums, firstYear: number, thisYear: number): Minimums {
  const years = [firstYear, ...Object.keys(chosen).map((year) => Number(year) + 1)];
  return Object.fromEntries(
    years.filter((year) => year <= thisYear && !(year in chosen)).map((year) => [year, schemeIn(minimums, year)]),
  );
}

/** Only the years in which the minimum changes. */
export const turningYears = (minimums: Minimums): Minimums =>
  Object.fromEntries(Object.entries(minimums).filter(([, scheme], at, all) => scheme !== all[at - 1]?.[1]));

function asksForPasture(scheme: Scheme, species: Species, season: Season, month: Month): boolean {
  // Hens may have a yard from November to April in both areas (B 4.2 b).
  if (scheme === 'daily') return species === 'poultry' && seasonOf('valley', month) === 'summer';
  return scheme === 'daily_pasture' || (season === 'summer' && DAYS[scheme].summer !== 0);
}

export function minimumFor(region: Region, category: Pick<Category, 'minimums' | 'species'>, month: Month): Minimum {
  const season = seasonOf(region, month);
  const scheme = schemeIn(category.minimums, yearOf(month));
  const days = DAYS[scheme][season];
  return {
    season,
    scheme,
    base: days === 'all' ? daysInMonth(month) : days,
    everyDay: days === 'all',
    pastureOnly: asksForPasture(scheme, category.species, season, month),
  };
}

export const kindCounts = (kind: Kind, minimum: Minimum): boolean => kind === 'pasture' || !minimum.pastureOnly;
