import * as z from 'zod/mini';

import type { CalendarDate } from '../calendar';
import { LIMITS } from '../limits';
import { LOCATION_TYPES, REGIONS, SCHEMES, SPECIES } from '../records';
import { COLOUR } from './fieldChecks';
import {
  across,
  nameOf,
  note,
  optionalNumber,
  pastDateProblem,
  readNumber,
  rule,
  trimmed,
  uniqueName,
} from './formFields';

// The forms for the farm, its categories and its locations.

export const farmForm = z.object({
  name: nameOf(LIMITS.farmNameLength, 'farmNameTooLong'),
  region: z.enum(REGIONS),
  number: trimmed.check(rule((number: string) => number.length <= LIMITS.farmNumberLength, 'farmNumberTooLong')),
});

export type FarmValues = z.output<typeof farmForm>;

const categoryFields = z.object({
  name: z.string(),
  species: z.enum(SPECIES),
  headCount: optionalNumber(LIMITS.headCount, false, 'headCount'),
  countsTowardMinimum: z.boolean(),
  /** This year's, while it counts. */
  scheme: z.enum(SCHEMES),
  pastMinimums: z.record(z.string(), z.enum(SCHEMES)),
  tethered: z.boolean(),
  /** The days of its first month before its journal begins. */
  onPaper: z.boolean(),
  colour: z.string().check(rule((colour: string) => COLOUR.test(colour), 'colour')),
  archived: z.boolean(),
  /** The day on which a new category came to the farm. */
  since: z.nullable(z.string()),
  /** The last day before archiving, or the day back. Null stands for today. */
  movedOn: z.nullable(z.string()),
});

export type CategoryInput = z.input<typeof categoryFields>;
export type CategoryValues = z.output<typeof categoryFields>;

export const categoryForm = (
  takenNames: readonly string[],
  today: () => CalendarDate,
): z.ZodMiniType<CategoryValues, CategoryInput> =>
  z.extend(categoryFields, { name: uniqueName(takenNames) }).check(
    across<CategoryValues>(({ since, movedOn }) => [
      ['since', since !== null && pastDateProblem(since, today())],
      ['movedOn', movedOn !== null && pastDateProblem(movedOn, today())],
    ]),
  );

const locationFields = z.object({
  name: z.string(),
  /** Never preselected: a yard saved as a pasture makes every summer month Met. */
  type: z.pipe(z.nullable(z.enum(LOCATION_TYPES)), z.enum(LOCATION_TYPES, 'typeMissing')),
  altitudeM: z.pipe(
    z.string().check(rule((typed: string) => readNumber(typed, false) <= LIMITS.altitudeM, 'altitude')),
    z.transform((typed) => readNumber(typed, false)),
  ),
  areaAres: optionalNumber(LIMITS.areaAres, true, 'area'),
  note,
  archived: z.boolean(),
});

export type LocationInput = z.input<typeof locationFields>;
export type LocationValues = z.output<typeof locationFields>;

export const locationForm = (takenNames: readonly string[]): z.ZodMiniType<LocationValues, LocationInput> =>
  z.extend(locationFields, { name: uniqueName(takenNames) });
