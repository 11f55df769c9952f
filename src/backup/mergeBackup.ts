import { requireFarm } from '@/src/records/commands/guards';
import { rowKey } from '@/src/records/documents';
import type { Draft } from '@/src/records/draft';
import type { Command } from '@/src/records/journal';
import { isDeleted, type Row } from '@/src/rules/records';
import { rowsOf } from '@/src/rules/tables';

import type { FarmRecords } from './backupFormat';

export interface ImportCounts {
  added: number;
  updated: number;
  /** In the file, but deleted here since. */
  deletedHere: number;
}

async function compare(draft: Draft, file: FarmRecords): Promise<Record<keyof ImportCounts, Row[]>> {
  const rows = rowsOf(file);
  const locals = await draft.find(rows.map(rowKey));
  const sorted: Record<keyof ImportCounts, Row[]> = { added: [], updated: [], deletedHere: [] };
  rows.forEach((row, index) => {
    const local = locals[index]?.record;
    if (!local) sorted.added.push(row);
    else if (isDeleted(local)) sorted.deletedHere.push(row);
    else if (row.record.updatedAt > local.updatedAt) sorted.updated.push(row);
  });
  return sorted;
}

export const previewImport =
  (file: FarmRecords): Command<ImportCounts> =>
  async (draft) => {
    const { added, updated, deletedHere } = await compare(draft, file);
    return { added: added.length, updated: updated.length, deletedHere: deletedHere.length };
  };

/** Merges by id, and the newer record wins. Gives how many it wrote. */
export const importBackup =
  (file: FarmRecords, bringBack: boolean): Command<number> =>
  async (draft) => {
    const farm = requireFarm(draft);
    const justStarted = draft.head.categories.every(isDeleted);
    const { name, region } = justStarted ? file.farm : farm;
    const number = farm.number || file.farm.number || farm.number;
    if (farm.name !== name || farm.region !== region || farm.number !== number)
      draft.edit('farm', { ...farm, name, region, number });

    const { added, updated, deletedHere } = await compare(draft, file);
    for (const row of added.concat(updated)) draft.merge(row, 'backup');
    if (bringBack) for (const { table, record } of deletedHere) draft.edit(table, record);
    return added.length + updated.length + (bringBack ? deletedHere.length : 0);
  };
