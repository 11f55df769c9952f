import { BACKUP_TABLES, type FarmRecords } from '@/src/backup/backupFormat';
import { bucketOf, headWith } from '@/src/records/documents';
import { isDated, TABLES } from '@/src/records/format/tables';
import { splitWhole } from '@/src/records/format/wholes';
import { farmViewOf, type FarmView } from '@/src/records/situation';
import { UNREAD, withBuckets, type Snapshot } from '@/src/records/snapshot';
import { tallyOf } from '@/src/records/tally';
import { monthOf, type CalendarDate, type Month } from '@/src/rules/calendar';
import { BLANK_MONTH, noteDay, type MonthDays } from '@/src/rules/herd/diary';
import type { Entry, StayedIn } from '@/src/rules/records';

import { farmWith } from './fixtures';

/** These records with every month read, and no database. */
export function snapshotWith(records: Partial<FarmRecords>): Snapshot {
  const all = farmWith(records);
  const rows = [
    ...splitWhole('farm', all.farm),
    ...BACKUP_TABLES.flatMap((table) => all[TABLES[table].list].flatMap((whole) => splitWhole(table, whole))),
  ];
  const dated = rows.filter(isDated);
  const buckets = [...new Set(dated.map(bucketOf))].map((bucket) => {
    const own = dated.filter((row) => bucketOf(row) === bucket);
    return [bucket, { rows: own, tally: tallyOf(own, 1) }] as const;
  });
  return withBuckets({ ...UNREAD, head: headWith({}, rows) }, new Map(buckets));
}

export const farmOn = (today: CalendarDate, records: Partial<FarmRecords>): FarmView =>
  farmViewOf(snapshotWith(records), 'Recovered', today);

export function monthDaysOf(records: readonly (Entry | StayedIn)[], categoryId: string, month: Month): MonthDays {
  const days = { ...BLANK_MONTH };
  for (const record of records)
    if (record.categoryId === categoryId && monthOf(record.date) === month) noteDay(days, record);
  return days;
}
