import * as z from 'zod/mini';

import { isCalendarDate, isTime } from '@/src/rules/calendar';
import { COLOUR, endsAfterStart } from '@/src/rules/forms/fieldChecks';
import { isAbsence } from '@/src/rules/law/exemptions';
import { LIMITS } from '@/src/rules/limits';
import { GROUNDS, KINDS, LOCATION_TYPES, REASONS, REGIONS, SCHEMES, SOURCES, SPECIES } from '@/src/rules/records';
import type { Entry, Fact, Ground, OpenSpan, Records, Table, Tombstone } from '@/src/rules/records';

import { factNameOf, minimumYear, type FactName, type FactValues } from '../facts';
import type { Wholes, WholeTable } from './wholes';

// What a record from a backup or another device must satisfy. Rules that only forms apply are in src/rules/forms.

const text = (longest: number): z.ZodMiniString<string> => z.string().check(z.minLength(1), z.maxLength(longest));
const id = text(LIMITS.idLength);
/** Made of a name and another record's id. */
const longId = text(LIMITS.idLength + 40);
const orNull = <T extends z.ZodMiniType>(schema: T): z.ZodMiniDefault<z.ZodMiniNullable<T>> =>
  z._default(z.nullable(schema), null);
const note = orNull(z.string().check(z.maxLength(LIMITS.noteLength)));
const time = orNull(z.string().check(z.refine(isTime)));

const CANONICAL_INSTANT = /\.\d{3}Z$/;
const instant = z.pipe(
  // Within these years an instant can be raised by a millisecond and still sorts as text.
  z.iso.datetime({ offset: true }).check(z.regex(/^[12]/)),
  z.transform((value) => (CANONICAL_INSTANT.test(value) ? value : new Date(value).toISOString())),
);

const date = z.string().check(z.refine(isCalendarDate));
const nullAsMissing = <T>(schema: z.ZodMiniType<T>): z.ZodMiniOptional<z.ZodMiniType<T | undefined>> =>
  z.optional(
    z.pipe(
      z.nullable(schema),
      z.transform((value) => value ?? undefined),
    ),
  );
const inOrder = z.refine<OpenSpan>(({ first, last }) => !first || !last || first <= last, { path: ['last'] });
const deletedWith = z.optional(instant);
const life = { createdAt: instant, updatedAt: instant, deleted: z.boolean(), deletedWith };
const farmNumber = z.string().check(z.maxLength(LIMITS.farmNumberLength));

const farm = { id, name: text(LIMITS.farmNameLength), createdAt: instant, updatedAt: instant };
const named = { id, name: text(LIMITS.nameLength), renamed: nullAsMissing(z.boolean()) };
const category = {
  ...named,
  species: z.enum(SPECIES),
  headCount: orNull(z.int().check(z.minimum(0))),
  colour: z.string().check(z.regex(COLOUR)),
  ...life,
};
const location = {
  ...named,
  type: z.enum(LOCATION_TYPES),
  altitudeM: z.int().check(z.minimum(0), z.maximum(LIMITS.altitudeM)),
  areaAres: orNull(z.number().check(z.minimum(0))),
  note,
  archived: z.boolean(),
  updatedAt: instant,
  deleted: z.boolean(),
};
const exemption = {
  id,
  categoryId: id,
  first: orNull(date),
  last: orNull(date),
  reason: z.enum(GROUNDS),
  note,
  ...life,
};
// An open end would excuse every month for good.
const hasEnd = (end: keyof OpenSpan): z.core.$ZodCheck<OpenSpan & { reason: Ground }> =>
  z.refine((span) => span[end] !== null || isAbsence(span), { path: [end] });
const exemptionChecks = [inOrder, hasEnd('first'), hasEnd('last')];
const stay = {
  id,
  categoryId: id,
  locationId: id,
  kind: z.enum(KINDS),
  first: date,
  offersFrom: nullAsMissing(date),
  ...life,
};
const entry = {
  id,
  categoryId: id,
  locationId: id,
  date,
  kind: z.enum(KINDS),
  reason: orNull(z.enum(REASONS)),
  start: time,
  end: time,
  note,
  source: z.enum(SOURCES),
  stayId: nullAsMissing(id),
  ...life,
};
const timesInOrder = z.refine<Pick<Entry, 'start' | 'end'>>(({ start, end }) => endsAfterStart(start, end), {
  path: ['end'],
});
const stayedIn = { id, categoryId: id, date, ...life };

const FACT_VALUES = new Map<string, z.ZodMiniType>(
  Object.entries({
    region: z.enum(REGIONS),
    number: farmNumber,
    tethered: z.boolean(),
    paperBefore: date,
    dismissed: text(LIMITS.idLength),
    categoryMerge: z.object({ into: id, lead: z.optional(id) }),
    locationMerge: z.object({ into: id }),
    end: z.object({ last: date, keptThrough: z.optional(date) }),
    uploading: z.boolean(),
  } satisfies { [Name in FactName]: z.ZodMiniType<FactValues[Name]> }),
);

/** A fact that a later release has added may hold anything. */
function holdsItsValue(fact: Pick<Fact, 'id' | 'value'>): boolean {
  const name = factNameOf(fact.id);
  const schema = minimumYear(name) ? z.enum(SCHEMES) : FACT_VALUES.get(name);
  return fact.value === null || (schema?.safeParse(fact.value).success ?? true);
}

/** For records from another device. Fields that this release does not know pass through. */
export const SCHEMAS: { [T in Table]: z.ZodMiniType<Records[T]> } = {
  fact: z
    .looseObject({ id: longId, value: z.unknown(), updatedAt: instant, deleted: z.boolean() })
    .check(z.refine(holdsItsValue)),
  farm: z.looseObject(farm),
  premium: z.looseObject({ id, active: z.boolean(), updatedAt: instant }),
  category: z.looseObject(category),
  location: z.looseObject(location),
  exemption: z
    .looseObject({ ...exemption, id: longId, assumed: z.optional(z.literal(true)), herd: z.optional(z.array(id)) })
    .check(...exemptionChecks),
  stay: z.looseObject(stay),
  entry: z.looseObject(entry).check(timesInOrder),
  stayedIn: z.looseObject(stayedIn),
};

export const tombstoneSchema: z.ZodMiniType<Tombstone> = z.object({
  id: longId,
  updatedAt: instant,
  deleted: z.literal(true),
  purged: z.literal(true),
  deletedWith,
});

const fewEnough = z.refine<object>((keyed) => Object.keys(keyed).length <= 100);
const stamps = nullAsMissing(z.record(text(LIMITS.idLength / 2), instant).check(fewEnough));
const mergedInto = nullAsMissing(id);

/** For a backup of any format, and for what formats 1 and 2 have sealed. */
export const WHOLE_SCHEMAS: { [T in WholeTable]: z.ZodMiniType<Wholes[T]> } = {
  farm: z.object({ ...farm, region: z._default(z.enum(REGIONS), 'valley'), number: nullAsMissing(farmNumber), stamps }),
  category: z.object({
    ...category,
    countsTowardMinimum: z.boolean(),
    minimums: z._default(z.record(z.string().check(z.regex(/^\d{4}$/)), z.enum(SCHEMES)), {}).check(fewEnough),
    tethered: nullAsMissing(z.boolean()),
    paperBefore: nullAsMissing(date),
    archived: z.boolean(),
    mergedInto,
    stamps,
  }),
  location: z.object({ ...location, mergedInto }),
  exemption: z.object(exemption).check(...exemptionChecks),
  stay: z.object({ ...stay, last: orNull(date), confirmedThrough: date, stamps }).check(inOrder),
  entry: z.object(entry).check(timesInOrder),
  stayedIn: z.object(stayedIn),
};
