import { firstYearOf, type TrackedCategory } from '../herd/tracking';
import { schemeIn, schemesOffered } from '../law/minimums';
import type { Category } from '../records';
import type { CategoryValues } from './forms';

/** What a category's form opens with. */
export function categoryValuesOf(category: TrackedCategory, year: number): CategoryValues {
  const { name, species, headCount, minimums, tethered = false, colour, archived } = category;
  const scheme = schemeIn(minimums, year);
  const pastYears = Array.from({ length: Math.max(0, year - firstYearOf(category)) }, (_, back) => year - 1 - back);
  return {
    name,
    species,
    headCount,
    countsTowardMinimum: scheme !== 'none',
    scheme: scheme === 'none' ? schemesOffered(species)[0] : scheme,
    pastMinimums: Object.fromEntries(pastYears.map((past) => [past, schemeIn(minimums, past)])),
    tethered,
    onPaper: !!category.paperBefore,
    colour,
    archived,
    since: null,
    movedOn: null,
  };
}

/** The minimum that the form gives each year. */
export const chosenMinimums = (
  { pastMinimums, countsTowardMinimum, scheme }: CategoryValues,
  year: number,
): Category['minimums'] => ({ ...pastMinimums, [year]: countsTowardMinimum ? scheme : 'none' });
