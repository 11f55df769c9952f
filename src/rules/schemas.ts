import * as z from 'zod/mini';

import { isCalendarDate, isTime } from './calendar';
import { COLOUR, endsAfterStart } from './fieldChecks';
import { LIMITS } from './limits';
import { KINDS, LOCATION_TYPES, REASONS, REGIONS, SCHEMES, SOURCES, SPECIES } from './records';
import type { Category, Entry, Farm, Location, Premium, Tombstone } from './records';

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

export const farmSchema: z.ZodMiniType<Farm> = z.object({
  id,
  name: text(LIMITS.farmNameLength),
  region: z._default(z.enum(REGIONS), 'valley'),
  createdAt: instant,
  updatedAt: instant,
});

export const premiumSchema: z.ZodMiniType<Premium> = z.object({ id, active: z.boolean(), updatedAt: instant });

export const categorySchema: z.ZodMiniType<Category> = z.object({
  id,
  name: text(LIMITS.nameLength),
  species: z.enum(SPECIES),
  headCount: orNull(z.int().check(z.minimum(0))),
  countsTowardMinimum: z.boolean(),
  minimums: z
    ._default(z.record(z.string().check(z.regex(/^\d{4}$/)), z.enum(SCHEMES)), {})
    .check(z.refine((years) => Object.keys(years).length <= 100)),
  colour: z.string().check(z.regex(COLOUR)),
  archived: z.boolean(),
  createdAt: instant,
  updatedAt: instant,
  deleted: z.boolean(),
});

export const locationSchema: z.ZodMiniType<Location> = z.object({
  id,
  name: text(LIMITS.nameLength),
  type: z.enum(LOCATION_TYPES),
  altitudeM: z.int().check(z.minimum(0), z.maximum(LIMITS.altitudeM)),
  areaAres: orNull(z.number().check(z.minimum(0))),
  note,
  archived: z.boolean(),
  updatedAt: instant,
  deleted: z.boolean(),
});

export const entrySchema: z.ZodMiniType<Entry> = z
  .object({
    id,
    categoryId: id,
    locationId: id,
    date: z.string().check(z.refine(isCalendarDate)),
    kind: z.enum(KINDS),
    reason: orNull(z.enum(REASONS)),
    start: time,
    end: time,
    note,
    source: z.enum(SOURCES),
    createdAt: instant,
    updatedAt: instant,
    deleted: z.boolean(),
  })
  .check(z.refine(({ start, end }) => endsAfterStart(start, end), { path: ['end'] }));

export const tombstoneSchema: z.ZodMiniType<Tombstone> = z.object({
  id,
  updatedAt: instant,
  deleted: z.literal(true),
  purged: z.literal(true),
});
