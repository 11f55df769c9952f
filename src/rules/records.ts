import type { CalendarDate } from './calendar';

export const LANGUAGES = ['de', 'fr', 'en', 'it', 'rm'] as const;
export const REGIONS = ['valley', 'mountain'] as const;
export const SPECIES = ['cattle', 'sheep', 'goats', 'horses', 'pigs', 'poultry', 'other'] as const;
export const SCHEMES = ['standard', 'pasture_contribution', 'daily'] as const;
export const LOCATION_TYPES = ['valley_pasture', 'alpine_pasture', 'exercise_yard', 'other'] as const;
export const KINDS = ['pasture', 'exercise_yard'] as const;
export const REASONS = ['heavy_rain', 'dry_period'] as const;
export const SOURCES = ['manual', 'quick_action'] as const;

export type Language = (typeof LANGUAGES)[number];
export type Region = (typeof REGIONS)[number];
export type Species = (typeof SPECIES)[number];
/** Which of the law's sets of minimums a category is enrolled in. */
export type Scheme = (typeof SCHEMES)[number];
export type LocationType = (typeof LOCATION_TYPES)[number];
export type Kind = (typeof KINDS)[number];
export type Reason = (typeof REASONS)[number];

/** An instant as `Date.toISOString` writes it, so that text order is time order. */
export type Instant = string;

interface Stamped {
  id: string;
  updatedAt: Instant;
}

export interface Farm extends Stamped {
  name: string;
  region: Region;
  createdAt: Instant;
}

/** Apart from the farm, so that a rename on another device cannot clear it. */
export interface Premium extends Stamped {
  active: boolean;
}

export interface Category extends Stamped {
  name: string;
  species: Species;
  headCount: number | null;
  countsTowardMinimum: boolean;
  /** From each first year to the scheme that holds from then on. */
  minimums: Record<string, Scheme>;
  colour: string;
  archived: boolean;
  createdAt: Instant;
  deleted: boolean;
}

export interface Location extends Stamped {
  name: string;
  type: LocationType;
  altitudeM: number;
  areaAres: number | null;
  note: string | null;
  archived: boolean;
  deleted: boolean;
}

export interface Entry extends Stamped {
  categoryId: string;
  locationId: string;
  date: CalendarDate;
  kind: Kind;
  reason: Reason | null;
  start: string | null;
  end: string | null;
  note: string | null;
  source: (typeof SOURCES)[number];
  createdAt: Instant;
  deleted: boolean;
}

/** What an entry says, before it has an identity. */
export type Outing = Omit<Entry, 'id' | 'createdAt' | 'updatedAt' | 'deleted'>;

/** All that is kept of a purged record: enough to stop an old device from bringing it back. */
export interface Tombstone extends Stamped {
  deleted: true;
  purged: true;
}

export interface Tables {
  farm: Farm;
  premium: Premium;
  category: Category | Tombstone;
  location: Location | Tombstone;
  entry: Entry | Tombstone;
}

export type Table = keyof Tables;
export type Row = { [T in Table]: { table: T; record: Tables[T] } }[Table];

export const isTombstone = (record: Stamped): record is Tombstone => 'purged' in record;

export const isDeleted = (record: Stamped): boolean => 'deleted' in record && record.deleted === true;

export const isLive = <R extends Stamped>(record: R | Tombstone): record is R => !isDeleted(record);
