import type { Preferences } from '@/src/preferences/preferences';
import { FORMAT } from '@/src/protocol/format';
import { rowsOf, type Lists } from '@/src/records/format/tables';
import { plainCategory, plainLocation, rosterOf } from '@/src/records/roster';
import { hasPremium, liveEntries, type Snapshot } from '@/src/records/snapshot';
import { monthsInUse, usageOf } from '@/src/records/usage';
import { byDateAndTime } from '@/src/rules/herd/outings';
import { LIMITS } from '@/src/rules/limits';
import type { Farm, Instant, Language } from '@/src/rules/records';
import { inSlices } from '@/src/tasks/inSlices';

export const BACKUP_NAME = 'backup.json';

/** What an import reads. */
export type FarmRecords = Lists & { farm: Farm };

type DeviceSettings = Pick<Preferences, 'notifyEnabled' | 'notifyTime'> & { language: Language };

export type Backup = FarmRecords & {
  schemaVersion: typeof FORMAT;
  exportedAt: Instant;
  farm: DeviceSettings & { premium: boolean };
};

export function withoutMerge<R extends { mergedInto?: string }>(record: R): R {
  const { mergedInto: _mergedInto, ...rest } = record;
  return rest as R;
}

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
  const { farm } = snapshot.head;
  if (!farm) throw new Error('There is no farm to export');
  const { categories, locations } = rosterOf(snapshot, unnamed);
  const inOrder = (month: string): Backup['entries'] => liveEntries(snapshot, [month]).sort(byDateAndTime);
  const months = await inSlices(monthsInUse(usageOf(snapshot)), inOrder, { step: 1 });
  return {
    schemaVersion: FORMAT,
    exportedAt: new Date(now).toISOString(),
    farm: { ...farm, ...settings, premium: hasPremium(snapshot) },
    categories: categories.map(plainCategory).map(withoutMerge),
    locations: locations.map(plainLocation).map(withoutMerge),
    exemptions: categories.flatMap(({ exemptions }) => exemptions.filter(({ assumed }) => !assumed)),
    stays: categories.flatMap(({ stays }) => stays),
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
    records: limits.backupRecords - rowsOf(head).length,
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
