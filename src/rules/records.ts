import type { CalendarDate } from './calendar';

export const LANGUAGES = ['de', 'fr', 'en', 'it', 'rm'] as const;
export const REGIONS = ['valley', 'mountain'] as const;
export const SPECIES = ['cattle', 'sheep', 'goats', 'horses', 'pigs', 'poultry', 'other'] as const;
export const SCHEMES = [
  'standard',
  'pasture_contribution',
  'permanent_yard',
  'daily',
  'daily_pasture',
  'none',
] as const;
export const LOCATION_TYPES = ['valley_pasture', 'alpine_pasture', 'exercise_yard', 'other'] as const;
export const KINDS = ['pasture', 'exercise_yard'] as const;
export const REASONS = ['heavy_rain', 'dry_period'] as const;
export const GROUNDS = ['sickness', 'order', 'birth', 'mating', 'weather', 'age', 'not_on_farm'] as const;
export const SOURCES = ['manual', 'quick_action'] as const;

export type Language = (typeof LANGUAGES)[number];
export type Region = (typeof REGIONS)[number];
export type Species = (typeof SPECIES)[number];
/** Which of the law's sets of minimums a category is enrolled in. */
export type Scheme = (typeof SCHEMES)[number];
export type LocationType = (typeof LOCATION_TYPES)[number];
export type Kind = (typeof KINDS)[number];
/** Why the yard took the pasture's place. */
export type Reason = (typeof REASONS)[number];
/** Why no outing was owed. */
export type Ground = (typeof GROUNDS)[number];

/** An instant as `Date.toISOString` writes it, so that text order is time order. */
export type Instant = string;

/** Older than anything that a user has written. */
export const NEVER: Instant = new Date(0).toISOString();

export interface Stamped {
  id: string;
  updatedAt: Instant;
}

export interface Follower {
  /** Set while it is deleted only because its category is: the stamp of that delete. */
  deletedWith?: Instant;
}

export interface Farm extends Stamped {
  name: string;
  region: Region;
  /** The official number. */
  number?: string;
  createdAt: Instant;
}

/** Apart from the farm, so that a rename on another device cannot clear it. */
export interface Premium extends Stamped {
  active: boolean;
}

export interface Category extends Stamped, Follower {
  name: string;
  species: Species;
  headCount: number | null;
  /** Follows the newest year's minimum. */
  countsTowardMinimum: boolean;
  /** From each first year to the scheme that holds from then on. */
  minimums: Record<string, Scheme>;
  tethered?: boolean;
  /** The days of this date's month before it are in a paper journal. */
  paperBefore?: CalendarDate;
  colour: string;
  /** Follows from its absences. */
  archived: boolean;
  /** It was given this name later, so a namesake is another herd. */
  renamed?: boolean;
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
  renamed?: boolean;
  deleted: boolean;
}

export interface Entry extends Stamped, Follower {
  categoryId: string;
  locationId: string;
  date: CalendarDate;
  kind: Kind;
  reason: Reason | null;
  start: string | null;
  end: string | null;
  note: string | null;
  source: (typeof SOURCES)[number];
  /** The stay that offered it. */
  stayId?: string;
  createdAt: Instant;
  deleted: boolean;
}

/** What an entry says, before it has an identity. */
export type Outing = Omit<Entry, 'id' | 'createdAt' | 'updatedAt' | 'deleted' | 'deletedWith' | 'stayId'>;

/** One category's day. */
export type Cell = Pick<Entry, 'categoryId' | 'date'>;

/** The farmer said that there was no outing. It is void while the day has an entry. */
export interface StayedIn extends Stamped, Follower, Cell {
  createdAt: Instant;
  deleted: boolean;
}

/** From a first to a last day. Null leaves that end open. */
export interface OpenSpan {
  first: CalendarDate | null;
  last: CalendarDate | null;
}

/** A whole category owed no outing on these days. Only `not_on_farm` may have an open end. */
export interface Exemption extends Stamped, Follower, OpenSpan {
  categoryId: string;
  reason: Ground;
  note: string | null;
  /** A departure with no date. It is taken to follow the last entry. */
  assumed?: true;
  /** For an absence of merged categories: those that its writer knew to be one herd. */
  herd?: string[];
  createdAt: Instant;
  deleted: boolean;
}

/** The alp, or a pasture used for weeks. It only offers days, which count once they are confirmed as entries. */
export interface Stay extends Stamped, Follower {
  categoryId: string;
  locationId: string;
  kind: Kind;
  first: CalendarDate;
  last: CalendarDate | null;
  /** A stay of format 2 offers no day before this one. */
  offersFrom?: CalendarDate;
  /** The farmer chose to keep its entries past the last day, up to this one. */
  keptThrough?: CalendarDate;
  createdAt: Instant;
  deleted: boolean;
}

/** One thing that decides a verdict, apart from the record that it is about, so that no other edit takes it back. */
export interface Fact extends Stamped {
  value: unknown;
  deleted: boolean;
}

/** All that is kept of a purged record: enough to stop an old device from bringing it back. */
export interface Tombstone extends Stamped, Follower {
  deleted: true;
  purged: true;
}

/** Every kind of record as it is stored. A new one fails the type check until `TABLES` and `SCHEMAS` know it. */
export interface Records {
  fact: Fact;
  farm: Omit<Farm, 'region' | 'number'>;
  premium: Premium;
  category: Omit<Category, 'countsTowardMinimum' | 'minimums' | 'tethered' | 'paperBefore' | 'archived'>;
  location: Location;
  exemption: Exemption;
  stay: Omit<Stay, 'last' | 'keptThrough'>;
  entry: Entry;
  stayedIn: StayedIn;
}

export type Table = keyof Records;
/** The kinds of which a farm has many, and which can be deleted. */
export type ListTable = { [T in Table]: Records[T] extends { deleted: boolean } ? T : never }[Table];
export type Tables = { [T in Table]: T extends ListTable ? Records[T] | Tombstone : Records[T] };
export type Row = { [T in Table]: { table: T; record: Tables[T] } }[Table];

export const isTombstone = (record: Stamped): record is Tombstone => 'purged' in record;

export const isDeleted = (record: Stamped): boolean => 'deleted' in record && record.deleted === true;

export const isLive = <R extends Stamped>(record: R | Tombstone): record is R => !isDeleted(record);
