import type { Preferences } from '@/src/preferences/preferences';
import { FORMAT } from '@/src/protocol/format';
import { damagedMonths, lacksRecords } from '@/src/records/completeness';
import type { Head } from '@/src/records/documents';
import { factsAbout, farmOf, THE_FARM } from '@/src/records/facts';
import { herdOf } from '@/src/records/figures';
import { TABLES, type ListName } from '@/src/records/format/tables';
import type { Wholes } from '@/src/records/format/wholes';
import { rosterOf, type ShownCategory } from '@/src/records/roster';
import { hasPremium, liveEntries, liveRecordsOf, type Snapshot } from '@/src/records/snapshot';
import { diaryOf, monthsInUse, usageOf } from '@/src/records/usage';
import { addDays, earlier, zurichDate, type CalendarDate, type Month } from '@/src/rules/calendar';
import { daysOut, hasDay } from '@/src/rules/herd/diary';
import { compareText } from '@/src/rules/herd/names';
import { byDateAndTime, cellKey } from '@/src/rules/herd/outings';
import { waitingStays } from '@/src/rules/herd/stays';
import { isDeparture } from '@/src/rules/law/exemptions';
import { LIMITS } from '@/src/rules/limits';
import type { Instant, Language, StayedIn } from '@/src/rules/records';
import { inSlices } from '@/src/tasks/inSlices';

export const BACKUP_NAME = 'backup.json';

/** Parents come before the records that point to them. */
export const BACKUP_TABLES = ['category', 'location', 'exemption', 'stay', 'entry', 'stayedIn'] as const;

export type BackupTable = (typeof BACKUP_TABLES)[number];

export type Lists = { [T in BackupTable as ListName<T>]: Wholes[T][] };

/** What an import reads. `incomplete` says that the exporting device lacked records. */
export type FarmRecords = Lists & { farm: Wholes['farm']; incomplete?: boolean };

type DeviceSettings = Pick<Preferences, 'notifyEnabled' | 'notifyTime'> & { language: Language };

export type Backup = FarmRecords & {
  schemaVersion: typeof FORMAT;
  exportedAt: Instant;
  farm: DeviceSettings & { premium: boolean };
};

const stampsOf = (head: Head, subject: string, wanted: RegExp): Record<string, Instant> =>
  Object.fromEntries(
    [...factsAbout(head, subject)].flatMap(([name, { updatedAt }]) => (wanted.test(name) ? [[name, updatedAt]] : [])),
  );

function wholeCategory(head: Head, shown: ShownCategory): Wholes['category'] {
  const {
    label: _l,
    recovered: _r,
    firstEntry: _f,
    dismissed: _d,
    exemptions: _e,
    stays: _s,
    memberIds: _m,
    leadId,
    ...category
  } = shown;
  return {
    ...category,
    stamps: { ...stampsOf(head, leadId, /^minimum-|^paperBefore$/), ...stampsOf(head, shown.id, /^tethered$/) },
  };
}

function wholeStays(snapshot: Snapshot, category: ShownCategory, today: CalendarDate): Wholes['stay'][] {
  const waiting = waitingStays(herdOf(snapshot, category), today);
  return category.stays.map(({ partIds: _partIds, keptThrough, ...stay }) => {
    const firstOffered = waiting.find((one) => one.stay.id === stay.id)?.days[0];
    const confirmedThrough = firstOffered ? addDays(firstOffered, -1) : earlier(stay.last ?? today, today);
    return {
      ...stay,
      confirmedThrough: keptThrough ?? confirmedThrough,
      stamps: stampsOf(snapshot.head, stay.id, /^end$/),
    };
  });
}

/** Every list that is not stored by month, as the farmer sees it. */
export function headListsOf(
  snapshot: Snapshot,
  unnamed: string,
  today: CalendarDate,
): Omit<Lists, 'entries' | 'stayedIn'> {
  const { categories, locations } = rosterOf(snapshot, unnamed, today);
  return {
    categories: categories.map((category) => wholeCategory(snapshot.head, category)),
    locations: locations.map(({ label: _label, recovered: _recovered, ...location }) => location),
    exemptions: categories
      .flatMap(({ exemptions }) => exemptions.filter((one) => !(one.assumed && isDeparture(one))))
      .map(({ assumed: _assumed, herd: _herd, pieceOf: _pieceOf, ...exemption }) => exemption),
    stays: categories.flatMap((category) => wholeStays(snapshot, category, today)),
  };
}

/** One for each day that has no entry. Those of a category that another device has deleted are left out. */
const stayedInOf = (snapshot: Snapshot, categories: Lists['categories'], month: Month): StayedIn[] =>
  liveRecordsOf(snapshot, 'stayedIn', month)
    .filter(({ categoryId }) => categories.some(({ id }) => id === categoryId))
    .filter(({ categoryId, date }) => !hasDay(daysOut(diaryOf(snapshot, categoryId)(month)), date))
    .sort((one, other) => compareText(cellKey(one), cellKey(other)) || compareText(one.id, other.id))
    .filter((day, at, all) => at === 0 || cellKey(all[at - 1]) !== cellKey(day));

/**
 * The live records of a snapshot with every month read. Of a merge it holds only the result,
 * and recovered records go out as archived, so that every export imports.
 */
export async function backupOf(
  snapshot: Snapshot,
  settings: DeviceSettings,
  unnamed: string,
  now: number,
): Promise<Backup> {
  const farm = farmOf(snapshot.head);
  if (!farm) throw new Error('There is no farm to export');

  const inOrder = (month: string): Backup['entries'] => liveEntries(snapshot, [month]).sort(byDateAndTime);
  const months = await inSlices(monthsInUse(usageOf(snapshot)), inOrder, { step: 1 });
  const lists = headListsOf(snapshot, unnamed, zurichDate(now));
  return {
    schemaVersion: FORMAT,
    exportedAt: new Date(now).toISOString(),
    ...((lacksRecords(snapshot) || damagedMonths(snapshot).length > 0) && { incomplete: true }),
    farm: {
      ...farm,
      stamps: stampsOf(snapshot.head, THE_FARM, /^(region|number)$/),
      ...settings,
      premium: hasPremium(snapshot),
    },
    ...lists,
    stayedIn: [...snapshot.tallies.keys()].sort().flatMap((month) => stayedInOf(snapshot, lists.categories, month)),
    entries: months.flat(),
  };
}

/** No less than an entry takes in the file, without its note. */
const ENTRY_BYTES = 500;
const MOST_BYTES_PER_LETTER = 6;

/** One backup, or several if it is more than an import takes. Each has the whole farm but for the other parts' entries. */
export function inImportableParts(
  backup: Backup,
  limits: Record<'backupRecords' | 'backupBytes', number> = LIMITS,
): Backup[] {
  const head = { ...backup, entries: [] };
  const room = {
    records: limits.backupRecords - BACKUP_TABLES.reduce((sum, table) => sum + head[TABLES[table].list].length, 0),
    bytes: limits.backupBytes - 3 * JSON.stringify(head).length,
  };
  const parts: Backup[] = [{ ...head, entries: [] }];
  let bytes = 0;
  for (const entry of backup.entries) {
    const own = ENTRY_BYTES + MOST_BYTES_PER_LETTER * (entry.note?.length ?? 0);
    if (bytes + own > room.bytes || parts[parts.length - 1].entries.length >= room.records) {
      parts.push({ ...head, entries: [] });
      bytes = 0;
    }
    parts[parts.length - 1].entries.push(entry);
    bytes += own;
  }
  return parts;
}
