import * as z from 'zod/mini';

import { addYears, daysBetween, isCalendarDate, isTime, type CalendarDate } from './calendar';
import { COLOUR, endsAfterStart } from './fieldChecks';
import { LIMITS } from './limits';
import { sameName } from './names';
import { KINDS, LOCATION_TYPES, REASONS, REGIONS, SCHEMES, SPECIES } from './records';

/** Each schema reports one of these, and the screen words it in the user's language. */
export type FieldProblem =
  | 'nameMissing'
  | 'nameTooLong'
  | 'farmNameTooLong'
  | 'nameTaken'
  | 'headCount'
  | 'schemeMissing'
  | 'colour'
  | 'altitude'
  | 'area'
  | 'noteTooLong'
  | 'categoryMissing'
  | 'locationMissing'
  | 'dateInvalid'
  | 'dateInFuture'
  | 'dateTooOld'
  | 'lastBeforeFirst'
  | 'spanTooLong'
  | 'timeInvalid'
  | 'endBeforeStart';

const rule = <T>(holds: (value: T) => boolean, problem: FieldProblem): z.core.$ZodCheck<T> => z.refine(holds, problem);

const trimmed = z.string().check(z.trim(), z.normalize());
const nameOf = (longest: number, tooLong: FieldProblem): z.ZodMiniString<string> =>
  trimmed.check(
    rule((name: string) => name !== '', 'nameMissing'),
    rule((name: string) => name.length <= longest, tooLong),
  );
const uniqueName = (taken: readonly string[]): z.ZodMiniString<string> =>
  nameOf(LIMITS.nameLength, 'nameTooLong').check(
    rule((name: string) => !taken.some((other) => sameName(other, name)), 'nameTaken'),
  );

const emptyAsNull = z.transform((value: string) => value || null);
const note = z.pipe(
  trimmed.check(rule((value: string) => value.length <= LIMITS.noteLength, 'noteTooLong')),
  emptyAsNull,
);

const WHOLE = /^(\d+|\d{1,3}(['’‘`´\s]\d{3})+)$/;

/** Reads `1'850` and `12,5`. "1.850" might mean either, so three decimals are not a number here. */
function readNumber(typed: string, decimals: boolean): number {
  const [whole, fraction, ...rest] = typed.trim().split(/[.,]/);
  if (!WHOLE.test(whole) || rest.length > 0) return NaN;
  if (fraction !== undefined && !(decimals && /^\d{1,2}$/.test(fraction))) return NaN;
  return Number(`${whole.replace(/\D/g, '')}.${fraction ?? 0}`);
}

const optionalNumber = (
  largest: number,
  decimals: boolean,
  problem: FieldProblem,
): z.ZodMiniType<number | null, string> =>
  z.pipe(
    trimmed.check(rule((typed: string) => typed === '' || readNumber(typed, decimals) <= largest, problem)),
    z.transform((typed) => (typed === '' ? null : readNumber(typed, decimals))),
  );

export const farmForm = z.object({ name: nameOf(LIMITS.farmNameLength, 'farmNameTooLong'), region: z.enum(REGIONS) });

const categoryFields = z.object({
  name: z.string(),
  species: z.enum(SPECIES),
  headCount: optionalNumber(LIMITS.headCount, false, 'headCount'),
  countsTowardMinimum: z.boolean(),
  scheme: z.nullable(z.enum(SCHEMES)),
  colour: z.string().check(rule((colour: string) => COLOUR.test(colour), 'colour')),
  archived: z.boolean(),
});

export type CategoryInput = z.input<typeof categoryFields>;
export type CategoryValues = z.output<typeof categoryFields>;

export const categoryForm = (takenNames: readonly string[]): z.ZodMiniType<CategoryValues, CategoryInput> =>
  z.extend(categoryFields, { name: uniqueName(takenNames) }).check(
    z.refine(({ scheme, countsTowardMinimum }) => scheme !== null || !countsTowardMinimum, {
      path: ['scheme'],
      error: 'schemeMissing' satisfies FieldProblem,
      when: () => true,
    }),
  );

const locationFields = z.object({
  name: z.string(),
  type: z.enum(LOCATION_TYPES),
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

const time = z.pipe(
  z.string().check(rule((value: string) => value === '' || isTime(value), 'timeInvalid')),
  emptyAsNull,
);

const entryFields = z.object({
  /** Null stands for today, so that a form left open overnight logs the day of the tap. */
  first: z.nullable(z.string()),
  last: z.nullable(z.string()),
  severalDays: z.boolean(),
  categoryIds: z.array(z.string()).check(rule((ids: string[]) => ids.length > 0, 'categoryMissing')),
  locationId: z.string().check(rule((id: string) => id !== '', 'locationMissing')),
  /** Null while the kind follows the location. */
  kind: z.nullable(z.enum(KINDS)),
  reason: z.nullable(z.enum(REASONS)),
  start: time,
  end: time,
  note,
});

export type EntryInput = z.input<typeof entryFields>;
export type EntryValues = z.output<typeof entryFields>;
type ChosenDays = Pick<EntryInput, 'first' | 'last' | 'severalDays'>;

export const earliestDate = (today: CalendarDate): CalendarDate => addYears(today, -LIMITS.yearsBack);

export function chosenSpan(
  { first, last, severalDays }: ChosenDays,
  today: CalendarDate,
): { first: CalendarDate; last: CalendarDate } {
  return { first: first ?? today, last: (severalDays ? last : first) ?? today };
}

/** `keptDate` is the date that an edited entry has already: it may stay, however old. */
export function spanProblems(
  days: ChosenDays,
  today: CalendarDate,
  keptDate?: CalendarDate,
): [keyof ChosenDays, FieldProblem][] {
  const problemOf = (date: string): FieldProblem | null => {
    if (!isCalendarDate(date)) return 'dateInvalid';
    if (date === keptDate) return null;
    return date > today ? 'dateInFuture' : date < earliestDate(today) ? 'dateTooOld' : null;
  };
  const { first, last } = chosenSpan(days, today);
  const ofFirst = problemOf(first);
  const ofLast = days.severalDays ? problemOf(last) : null;
  const problems: [keyof ChosenDays, FieldProblem][] = [];
  if (ofFirst) problems.push(['first', ofFirst]);
  if (ofLast) problems.push(['last', ofLast]);
  if (problems.length > 0) return problems;
  if (last < first) return [['last', 'lastBeforeFirst']];
  return daysBetween(first, last) >= LIMITS.daysInOneSave ? [['last', 'spanTooLong']] : [];
}

export const entryForm = (today: () => CalendarDate, keptDate?: CalendarDate): z.ZodMiniType<EntryValues, EntryInput> =>
  entryFields.check(
    z.superRefine(
      (values, context) => {
        const problems: [string, FieldProblem][] = spanProblems(values, today(), keptDate);
        if (!endsAfterStart(values.start, values.end)) problems.push(['end', 'endBeforeStart']);
        for (const [field, message] of problems) context.addIssue({ code: 'custom', path: [field], message });
      },
      // Every invalid field gets its message at once, not one after the other.
      { when: () => true },
    ),
  );
