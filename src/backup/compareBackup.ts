import { rowKey } from '@/src/records/documents';
import type { Draft } from '@/src/records/draft';
import { entriesOfCell } from '@/src/records/figures';
import { isDatedTable, TABLES } from '@/src/records/format/tables';
import { splitWhole, type Wholes } from '@/src/records/format/wholes';
import { followMerges, mergesOf } from '@/src/records/merges';
import { sameFields } from '@/src/rules/forms/changes';
import { isDeparture } from '@/src/rules/law/exemptions';
import { isDeleted, type Entry, type Row } from '@/src/rules/records';
import { inSlices } from '@/src/tasks/inSlices';

import { BACKUP_TABLES, headListsOf, type BackupTable, type FarmRecords } from './backupFormat';

/** For each of a backup's records that is not as it is here, the rows that would take it. */
export interface Differences {
  added: Row[][];
  updated: Row[][];
  /** In the file, but changed or deleted here since. */
  changedHere: Row[][];
  deletedHere: Row[][];
}

const UNSEEN = { createdAt: '', updatedAt: '', renamed: '', stayId: '', offersFrom: '' };

/** What a farmer sees of a record, by key. A category has a row for each year up to this one. */
function visibleRows(draft: Draft, table: BackupTable, whole: Wholes[BackupTable]): Map<string, Row> {
  const current = table === 'category' ? { ...whole, stamps: undefined, updatedAt: draft.now } : whole;
  const rows = splitWhole(table, current).filter((row) => row.table === table || row.table === 'fact');
  return new Map(rows.map((row) => [rowKey(row), row]));
}

export async function compareBackup(draft: Draft, file: FarmRecords): Promise<Differences> {
  const snapshot = await draft.whole();
  const merges = mergesOf(snapshot.head);
  const lists = headListsOf(snapshot, '', draft.today);
  const found: Differences = { added: [], updated: [], changedHere: [], deletedHere: [] };
  const departed = new Set(file.exemptions.filter(isDeparture).map(({ categoryId }) => categoryId));

  const isNewer = (row: Row): boolean => {
    const local = draft.row(rowKey(row))?.record;
    return local ? row.record.updatedAt > local.updatedAt : !isDeleted(row.record);
  };
  const differingRows = (table: BackupTable, whole: Wholes[BackupTable], local: Row['record']): Row[] => {
    const follow = <R extends object>(record: R): R =>
      table === 'category' || table === 'location' ? record : followMerges(table, record, merges);
    const shown: readonly Wholes[BackupTable][] = isDatedTable(table)
      ? [...(table === 'entry' ? entriesOfCell(snapshot, follow(local as Entry)) : []), follow(local as Entry)]
      : lists[TABLES[table].list];
    const here = shown.find(({ id }) => id === whole.id);
    const rowsHere = here && visibleRows(draft, table, here);
    return [...visibleRows(draft, table, follow(whole))].flatMap(([key, row]) => {
      const own = rowsHere?.get(key)?.record;
      return own && !sameFields({ ...own, ...UNSEEN }, { ...own, ...row.record, ...UNSEEN }) ? row : [];
    });
  };

  for (const table of BACKUP_TABLES) {
    await inSlices<Wholes[BackupTable], unknown>(file[TABLES[table].list], (whole) => {
      const all = splitWhole(table, whole);
      const rows =
        table === 'category' && departed.has(whole.id) ? all.filter((row) => row.table !== 'exemption') : all;
      const local = draft.row(rowKey(rows[0]))?.record;
      if (!local) return found.added.push(rows.length > 1 ? rows.filter(isNewer) : rows);
      if (isDeleted(local)) return found.deletedHere.push(rows);
      if (whole.updatedAt > local.updatedAt) return found.updated.push(rows.filter(isNewer));
      if (whole.updatedAt === local.updatedAt && all.length === 1) return undefined;
      const differing = differingRows(table, whole, local);
      const newer = rows.filter((row) => isNewer(row) && differing.some((one) => rowKey(one) === rowKey(row)));
      if (newer.length > 0) return found.updated.push(rows.filter(isNewer));
      return differing.length > 0 && found.changedHere.push(differing);
    });
  }
  return found;
}
