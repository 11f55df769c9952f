import * as z from 'zod/mini';

import { isCalendarDate, isTime } from '@/src/rules/calendar';
import { COLOUR, endsAfterStart } from '@/src/rules/forms/fieldChecks';
import { LIMITS } from '@/src/rules/limits';
import { GROUNDS, KINDS, LOCATION_TYPES, REASONS, REGIONS, SCHEMES, SOURCES, SPECIES } from '@/src/rules/records';
import type { OpenSpan, Records, Table, Tombstone } from '@/src/rules/records';

// What a record from a backup or another device must satisfy. Rules that only forms apply are in forms.ts.

const text = (longest: number): z.ZodMiniString<string> => z.string().check(z.minLength(1), z.maxLength(longest));
const id = text(LIMITS.idLength);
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

export const SCHEMAS: { [T in Table]: z.ZodMiniType<Records[T]> } = {
  farm: z.object({
    id,
    name: text(LIMITS.farmNameLength),
    region: z._default(z.enum(REGIONS), 'valley'),
    number: nullAsMissing(z.string().check(z.maxLength(LIMITS.farmNumberLength))),
    createdAt: instant,
    updatedAt: instant,
  }),
  premium: z.object({ id, active: z.boolean(), updatedAt: instant }),
  category: z.object({
    id,
    name: text(LIMITS.nameLength),
    species: z.enum(SPECIES),
    headCount: orNull(z.int().check(z.minimum(0))),
    countsTowardMinimum: z.boolean(),
    minimums: z
      ._default(z.record(z.string().check(z.regex(/^\d{4}$/)), z.enum(SCHEMES)), {})
      .check(z.refine((years) => Object.keys(years).length <= 100)),
    tethered: nullAsMissing(z.boolean()),
    colour: z.string().check(z.regex(COLOUR)),
    archived: z.boolean(),
    mergedInto: nullAsMissing(id),
    ...life,
  }),
  location: z.object({
    id,
    name: text(LIMITS.nameLength),
    type: z.enum(LOCATION_TYPES),
    altitudeM: z.int().check(z.minimum(0), z.maximum(LIMITS.altitudeM)),
    areaAres: orNull(z.number().check(z.minimum(0))),
    note,
    archived: z.boolean(),
    mergedInto: nullAsMissing(id),
    updatedAt: instant,
    deleted: z.boolean(),
  }),
  exemption: z
    .object({ id, categoryId: id, first: orNull(date), last: orNull(date), reason: z.enum(GROUNDS), note, ...life })
    .check(
      inOrder,
      // An open end would excuse every month for good.
      z.refine(({ first, reason }) => first !== null || reason === 'not_on_farm', { path: ['first'] }),
      z.refine(({ last, reason }) => last !== null || reason === 'not_on_farm', { path: ['last'] }),
    ),
  stay: z
    .object({
      id,
      categoryId: id,
      locationId: id,
      kind: z.enum(KINDS),
      first: date,
      last: orNull(date),
      confirmedThrough: date,
      ...life,
    })
    .check(inOrder),
  entry: z
    .object({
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
      ...life,
    })
    .check(z.refine(({ start, end }) => endsAfterStart(start, end), { path: ['end'] })),
};

export const tombstoneSchema: z.ZodMiniType<Tombstone> = z.object({
  id,
  updatedAt: instant,
  deleted: z.literal(true),
  purged: z.literal(true),
  deletedWith,
});
