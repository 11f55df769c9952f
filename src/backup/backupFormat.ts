import type { Preferences } from '@/src/preferences/preferences';
import { plainCategory, plainLocation, rosterOf } from '@/src/records/roster';
import { hasPremium, liveEntries, type Snapshot } from '@/src/records/snapshot';
import { monthsInUse, usageOf } from '@/src/records/usage';
import { byDateAndTime } from '@/src/rules/outings';
import type { Category, Entry, Farm, Instant, Language, Location } from '@/src/rules/records';

export const SCHEMA_VERSION = 1;
export const BACKUP_NAME = 'backup.json';

/** What an import reads. */
export interface FarmRecords {
  farm: Farm;
  categories: Category[];
  locations: Location[];
  entries: Entry[];
}

type DeviceSettings = Pick<Preferences, 'notifyEnabled' | 'notifyTime'> & { language: Language };

export interface Backup extends FarmRecords {
  schemaVersion: typeof SCHEMA_VERSION;
  exportedAt: Instant;
  farm: Farm & DeviceSettings & { premium: boolean };
}

/** The live records of a snapshot with every month read. Recovered ones go out as archived, so that every export imports. */
export function backupOf(snapshot: Snapshot, settings: DeviceSettings, unnamed: string, now: number): Backup {
  const { farm } = snapshot.head;
  if (!farm) throw new Error('There is no farm to export');
  const { categories, locations } = rosterOf(snapshot, unnamed);
  return {
    schemaVersion: SCHEMA_VERSION,
    exportedAt: new Date(now).toISOString(),
    farm: { ...farm, ...settings, premium: hasPremium(snapshot) },
    categories: categories.map(plainCategory),
    locations: locations.map(plainLocation),
    entries: liveEntries(snapshot, monthsInUse(usageOf(snapshot.tallies))).sort(byDateAndTime),
  };
}
