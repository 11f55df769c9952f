import type { Preferences } from '@/src/preferences/preferences';
import { FORMAT } from '@/src/protocol/format';
import { plainCategory, plainLocation, rosterOf } from '@/src/records/roster';
import { hasPremium, liveEntries, type Snapshot } from '@/src/records/snapshot';
import { monthsInUse, usageOf } from '@/src/records/usage';
import { byDateAndTime } from '@/src/rules/outings';
import type { Farm, Instant, Language } from '@/src/rules/records';
import type { Lists } from '@/src/rules/tables';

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
export function backupOf(snapshot: Snapshot, settings: DeviceSettings, unnamed: string, now: number): Backup {
  const { farm } = snapshot.head;
  if (!farm) throw new Error('There is no farm to export');
  const { categories, locations } = rosterOf(snapshot, unnamed);
  return {
    schemaVersion: FORMAT,
    exportedAt: new Date(now).toISOString(),
    farm: { ...farm, ...settings, premium: hasPremium(snapshot) },
    categories: categories.map(plainCategory).map(withoutMerge),
    locations: locations.map(plainLocation).map(withoutMerge),
    exemptions: categories.flatMap(({ exemptions }) => exemptions.filter(({ assumed }) => !assumed)),
    stays: categories.flatMap(({ stays }) => stays),
    entries: monthsInUse(usageOf(snapshot)).flatMap((month) => liveEntries(snapshot, [month]).sort(byDateAndTime)),
  };
}
