import { requireFarm } from '@/src/records/commands/farm';
import { rowKey } from '@/src/records/documents';
import type { Draft } from '@/src/records/draft';
import type { Command } from '@/src/records/journal';
import { isDeleted, type Row } from '@/src/rules/records';
import { editStamp } from '@/src/rules/stamps';

import type { FarmRecords } from './backupFormat';

export interface ImportCounts {
  added: number;
  updated: number;
  /** In the file, but deleted here since. */
  deletedHere: number;
}

async function compare(
  draft: Draft,
  { categories, locations, entries }: FarmRecords,
): Promise<Record<keyof ImportCounts, Row[]>> {
  const rows = [
    ...categories.map((record): Row => ({ table: 'category', record })),
    ...locations.map((record): Row => ({ table: 'location', record })),
    ...entries.map((record): Row => ({ table: 'entry', record })),
  ];
  const locals = await draft.find(rows.map(rowKey));
  const sorted: Record<keyof ImportCounts, Row[]> = { added: [], updated: [], deletedHere: [] };
  rows.forEach((row, index) => {
    const local = locals[index]?.record;
    if (!local) sorted.added.push(row);
    else if (row.record.updatedAt > local.updatedAt) sorted.updated.push(row);
    else if (isDeleted(local)) {
      const updatedAt = editStamp(Date.parse(draft.now), local);
      sorted.deletedHere.push({ ...row, record: { ...row.record, updatedAt } } as Row);
    }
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
    const { name, region } = file.farm;
    const justStarted = draft.snapshot.head.categories.every(isDeleted);
    if (justStarted && (farm.name !== name || farm.region !== region)) draft.edit('farm', { ...farm, name, region });

    const { added, updated, deletedHere } = await compare(draft, file);
    const rows = added.concat(updated, bringBack ? deletedHere : []);
    for (const row of rows) draft.put(row);
    return rows.length;
  };
