import type { FarmRecords } from '@/src/backup/backupFormat';
import type { Wholes } from '@/src/records/format/wholes';
import { datesFrom, type CalendarDate } from '@/src/rules/calendar';
import type { TrackedCategory } from '@/src/rules/herd/tracking';
import type { Category, Entry, Exemption, Farm, Ground, Location, StayedIn } from '@/src/rules/records';

const LONG_AGO = '2016-01-01T06:00:00.000Z';

export const FARM: Farm = { id: 'farm', name: 'Sonnenhof', region: 'valley', createdAt: LONG_AGO, updatedAt: LONG_AGO };

export const category = (id: string, name: string, changes: Partial<Category> = {}): Category => ({
  id,
  name,
  species: 'cattle',
  headCount: null,
  countsTowardMinimum: true,
  minimums: { 2016: 'standard' },
  colour: '#2F8F5B',
  archived: false,
  createdAt: LONG_AGO,
  updatedAt: LONG_AGO,
  deleted: false,
  ...changes,
});

export const location = (id: string, name: string, changes: Partial<Location> = {}): Location => ({
  id,
  name,
  type: 'valley_pasture',
  altitudeM: 620,
  areaAres: null,
  note: null,
  archived: false,
  updatedAt: LONG_AGO,
  deleted: false,
  ...changes,
});

export const COWS = category('cows', 'Dairy cows');
export const HEIFERS = category('heifers', 'Heifers', { colour: '#2F74C0' });
export const MEADOW = location('meadow', 'Lower meadow');
export const YARD = location('yard', 'Yard', { type: 'exercise_yard' });

export const IN_YARD = { kind: 'exercise_yard', locationId: YARD.id } as const;

export const tracked = (record: Category, changes: Partial<TrackedCategory> = {}): TrackedCategory => ({
  ...record,
  firstEntry: null,
  exemptions: [],
  stays: [],
  ...changes,
});

const SINCE_LONG_AGO = { createdAt: LONG_AGO, updatedAt: LONG_AGO, deleted: false };

export const exemption = (
  reason: Ground,
  first: CalendarDate | null,
  last: CalendarDate | null,
  categoryId = COWS.id,
): Exemption => ({
  id: `${categoryId}-${reason}-${first}`,
  categoryId,
  first,
  last,
  reason,
  note: null,
  ...SINCE_LONG_AGO,
});

/** The cows on the meadow, unless `changes` say otherwise. */
export const stay = (
  first: CalendarDate,
  confirmedThrough: CalendarDate,
  changes: Partial<Wholes['stay']> = {},
): Wholes['stay'] => ({
  id: `${changes.categoryId ?? COWS.id}-${first}`,
  categoryId: COWS.id,
  locationId: MEADOW.id,
  kind: 'pasture',
  first,
  last: null,
  confirmedThrough,
  ...SINCE_LONG_AGO,
  ...changes,
});

/** The cows on the meadow, unless `changes` say otherwise. */
export function entry(date: CalendarDate, changes: Partial<Entry> = {}): Entry {
  const at = `${date}T05:00:00.000Z`;
  const { categoryId = COWS.id, locationId = MEADOW.id, kind = 'pasture' } = changes;
  const id = `${categoryId}-${date}-${locationId}`;
  return {
    id,
    categoryId,
    locationId,
    date,
    kind,
    reason: null,
    start: null,
    end: null,
    note: null,
    source: 'manual',
    createdAt: at,
    updatedAt: at,
    deleted: false,
    ...changes,
  };
}

export const everyDay = (first: CalendarDate, last: CalendarDate, changes: Partial<Entry> = {}): Entry[] =>
  datesFrom(first, last).map((date) => entry(date, changes));

export const farmWith = (records: Partial<FarmRecords> = {}): FarmRecords => ({
  farm: FARM,
  categories: [COWS],
  locations: [MEADOW, YARD],
  exemptions: [],
  stays: [],
  entries: [],
  stayedIn: [],
  ...records,
});

export const stayedIn = (date: CalendarDate, categoryId = COWS.id): StayedIn => ({
  id: `${categoryId}-${date}-in`,
  categoryId,
  date,
  ...SINCE_LONG_AGO,
});
