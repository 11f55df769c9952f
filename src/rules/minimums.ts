import { daysInMonth, monthNumber, yearOf, type Month } from './calendar';
import type { Category, Kind, Region, Scheme, Species } from './records';

export type Season = 'summer' | 'winter';

export interface Minimum {
  season: Season;
  scheme: Scheme;
  required: number;
  pastureOnly: boolean;
}

// Direct Payments Ordinance (SR 910.13), Annex 6 B and C. Newest rule first.
const PASTURE_MONTHS: Record<Region, { fromYear: number; first: number; last: number }[]> = {
  valley: [{ fromYear: 0, first: 5, last: 10 }],
  mountain: [
    { fromYear: 2027, first: 6, last: 9 },
    { fromYear: 0, first: 5, last: 10 },
  ],
};

const DAYS: Record<Scheme, Record<Season, { days: number | 'all'; pastureOnly: boolean }>> = {
  standard: { summer: { days: 26, pastureOnly: true }, winter: { days: 13, pastureOnly: false } },
  pasture_contribution: { summer: { days: 26, pastureOnly: true }, winter: { days: 22, pastureOnly: false } },
  daily: { summer: { days: 'all', pastureOnly: false }, winter: { days: 'all', pastureOnly: false } },
};

export function seasonOf(region: Region, month: Month): Season {
  const span = PASTURE_MONTHS[region].find(({ fromYear }) => yearOf(month) >= fromYear);
  return span && monthNumber(month) >= span.first && monthNumber(month) <= span.last ? 'summer' : 'winter';
}

/** Years before the first enrolment take the first. */
export function schemeIn(minimums: Category['minimums'], year: number): Scheme {
  const years = Object.keys(minimums).sort();
  const applying = years.filter((first) => Number(first) <= year).at(-1) ?? years[0];
  return minimums[applying] ?? 'standard';
}

/** A new choice holds from this year on. Past years keep theirs, also those that were only copied in from paper. */
export function enrol(
  minimums: Category['minimums'],
  year: number,
  scheme: Scheme,
  firstRecordedYear = year,
): Category['minimums'] {
  const hasChoice = Object.keys(minimums).length > 0;
  if (hasChoice && schemeIn(minimums, year) === scheme) return minimums;
  const past = Object.entries(minimums).filter(([first]) => Number(first) < year);
  if (past.length === 0 && firstRecordedYear < year)
    past.push([String(firstRecordedYear), schemeIn(minimums, firstRecordedYear)]);
  return { ...Object.fromEntries(past), [year]: scheme };
}

export function minimumFor(region: Region, category: Pick<Category, 'minimums'>, month: Month): Minimum {
  const season = seasonOf(region, month);
  const scheme = schemeIn(category.minimums, yearOf(month));
  const { days, pastureOnly } = DAYS[scheme][season];
  return { season, scheme, pastureOnly, required: days === 'all' ? daysInMonth(month) : days };
}

export const kindCounts = (kind: Kind, minimum: Minimum): boolean => kind === 'pasture' || !minimum.pastureOnly;

export function schemesOffered(species: Species): Scheme[] {
  if (species === 'cattle') return ['standard', 'pasture_contribution'];
  return species === 'pigs' || species === 'poultry' ? ['standard', 'daily'] : ['standard'];
}
