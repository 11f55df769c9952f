import { addDays, yearOf, zurichDate, type CalendarDate } from '@/src/rules/calendar';
import { assumedDeparture } from '@/src/rules/herd/presence';
import { schemeIn } from '@/src/rules/law/minimums';
import { LIMITS } from '@/src/rules/limits';
import { isTombstone } from '@/src/rules/records';
import type { Category, Entry, Farm, Instant, Location, Records, Row, Stamped, Stay, Table } from '@/src/rules/records';

import { minimumName, minimumYear, stated, THE_FARM, type FactName, type FactValues } from '../facts';
import { BEFORE_ALL, tombstoneOf, wasEdited } from '../stamps';
import { rowOf } from './tables';

// A whole record has its facts inside. That is how a backup holds it, and how formats 1 and 2 stored and sealed it.

interface WithStamps {
  /** Of its facts, by name. Missing before format 3. */
  stamps?: Record<string, Instant>;
}

export interface Wholes extends Pick<Records, 'exemption' | 'entry' | 'stayedIn'> {
  farm: Farm & WithStamps;
  category: Category & WithStamps & { mergedInto?: string };
  location: Location & { mergedInto?: string };
  stay: Omit<Stay, 'keptThrough'> & WithStamps & { confirmedThrough: CalendarDate };
}

export type WholeTable = keyof Wholes;

/**
 * An edit in an earlier format wrote all of a record's facts again, touched or not. So they are dated centuries back:
 * they keep their order among themselves, and lose to whatever a later format says.
 */
const stampIn = (format: 1 | 2, { updatedAt }: Stamped): Instant =>
  updatedAt.startsWith('20') ? `1${format}${updatedAt.slice(2)}` : BEFORE_ALL;

type FactRow = <Name extends FactName>(name: Name, value: FactValues[Name] | null | undefined) => Row[];

const factRowsOf =
  (subject: string, stamps: WithStamps['stamps'], otherwise: Instant): FactRow =>
  (name, value) =>
    value === undefined
      ? []
      : [rowOf('fact', { ...stated(name, subject, value), updatedAt: stamps?.[name] ?? otherwise })];

function splitFarm({ region, number, stamps, ...farm }: Wholes['farm']): Row[] {
  const fact = factRowsOf(THE_FARM, stamps, stampIn(2, farm));
  return [rowOf('farm', farm), ...fact('region', region), ...fact('number', number)];
}

/** Before format 3 a year went unnamed once it was like the one before, so each year up to the edit gets its fact. */
function yearsStated({ minimums, stamps, createdAt, updatedAt }: Wholes['category']): number[] {
  const named = [...Object.keys(minimums), ...Object.keys(stamps ?? {}).flatMap((name) => minimumYear(name) ?? [])];
  const years = named.length > 0 ? named.map(Number) : [yearOf(createdAt)];
  const edited = yearOf(zurichDate(Date.parse(updatedAt)));
  const between = Array.from({ length: stamps ? 0 : LIMITS.yearsBack + 1 }, (_, back) => edited - back);
  return [...new Set([...years, ...between.filter((year) => year > Math.min(...years))])];
}

function splitCategory(whole: Wholes['category']): Row[] {
  const { countsTowardMinimum, minimums, tethered, paperBefore, archived, mergedInto, stamps, ...category } = whole;
  const stamp = stampIn(tethered === undefined ? 1 : 2, category);
  const fact = factRowsOf(category.id, stamps, stamp);
  // Format 1 had only the flag, which held for all years.
  const neverCounted = !countsTowardMinimum && !Object.values(minimums).includes('none');
  const departure = assumedDeparture(category.id, stamp);
  return [
    rowOf('category', category),
    ...yearsStated(whole).flatMap((year) => fact(minimumName(year), neverCounted ? 'none' : schemeIn(minimums, year))),
    ...fact('tethered', tethered),
    ...fact('paperBefore', paperBefore ?? (stamps?.paperBefore ? null : undefined)),
    ...fact('categoryMerge', mergedInto ? { into: mergedInto } : undefined),
    rowOf('exemption', archived ? departure : { ...tombstoneOf(departure), updatedAt: stamp }),
  ];
}

function splitLocation({ mergedInto, ...location }: Wholes['location']): Row[] {
  const fact = factRowsOf(location.id, undefined, stampIn(2, location));
  return [rowOf('location', location), ...fact('locationMerge', mergedInto ? { into: mergedInto } : undefined)];
}

function splitStay({ last, confirmedThrough, stamps, ...stay }: Wholes['stay']): Row[] {
  // In format 2 an empty day up to this mark had been taken out.
  const offersFrom = !stamps && confirmedThrough >= stay.first && { offersFrom: addDays(confirmedThrough, 1) };
  const end = last ? { last, ...(confirmedThrough > last && { keptThrough: confirmedThrough }) } : null;
  return [rowOf('stay', { ...stay, ...offersFrom }), ...factRowsOf(stay.id, stamps, stampIn(2, stay))('end', end)];
}

/** Format 2 named the stay in the entry's id. */
const FORMAT_2_CONFIRMATION = /^stay\/\d{4}-\d\d-\d\d\/(.+)/;

export function withStayNamed(entry: Entry): Entry {
  const stayId = !entry.stayId && FORMAT_2_CONFIRMATION.exec(entry.id)?.[1];
  return stayId ? { ...entry, stayId } : entry;
}

const SPLITS: { [T in WholeTable]: (whole: Wholes[T]) => Row[] } = {
  farm: splitFarm,
  category: splitCategory,
  location: splitLocation,
  exemption: (exemption) => [rowOf('exemption', exemption)],
  stay: splitStay,
  entry: (entry) => [rowOf('entry', withStayNamed(entry))],
  stayedIn: (day) => [rowOf('stayedIn', day)],
};

/** The record as it is stored, then its facts. It depends on nothing else, so every device gets the same. */
export const splitWhole = <T extends WholeTable>(table: T, whole: Wholes[T]): Row[] => SPLITS[table](whole);

const ONLY_IN_WHOLES: Partial<Record<Table, string>> = {
  farm: 'region',
  category: 'countsTowardMinimum',
  location: 'mergedInto',
  stay: 'confirmedThrough',
};

export const isWhole = (table: Table, record: object): table is WholeTable => (ONLY_IN_WHOLES[table] ?? '') in record;

/** A stored or pulled record of any released format, as today's. */
export function upgraded(row: Row): Row[] {
  const { table, record } = row;
  const mayBeEarlier = !isTombstone(record) && (table === 'entry' || isWhole(table, record));
  return mayBeEarlier ? splitWhole(table as WholeTable, record as Wholes[WholeTable]) : [row];
}

const weightOf = (entry: Entry): number => (wasEdited(entry) ? 2 : entry.deleted ? 0 : 1);

/**
 * Devices of format 2 that confirmed a day apart wrote the same id, so there the newer does not always win:
 * what a farmer changed or took out beats a bare confirmation, and that beats one which was undone.
 */
export function outweighs({ table, record: older }: Row, { record: newer }: Row): boolean {
  if (table !== 'entry' || isTombstone(older) || isTombstone(newer) || !FORMAT_2_CONFIRMATION.test(older.id))
    return false;
  return older.createdAt !== (newer as Entry).createdAt && weightOf(older) > weightOf(newer as Entry);
}
