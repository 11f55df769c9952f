import { rowKey } from '@/src/records/documents';
import type { Draft } from '@/src/records/draft';
import { rowsOf } from '@/src/records/format/tables';
import type { Command } from '@/src/records/journal';
import { namesakesAmong } from '@/src/rules/herd/namesakes';
import { isDeleted } from '@/src/rules/records';
import type { Category, Farm, Location, Region, Row, Table } from '@/src/rules/records';
import { inSlices } from '@/src/tasks/inSlices';

import type { FarmRecords } from './backupFormat';

interface ImportCounts {
  added: number;
  updated: number;
  /** In the file, but deleted here since. */
  deletedHere: number;
}

async function compare(draft: Draft, file: FarmRecords): Promise<Record<keyof ImportCounts, Row[]>> {
  const rows = rowsOf(file);
  await draft.whole();
  const sorted: Record<keyof ImportCounts, Row[]> = { added: [], updated: [], deletedHere: [] };
  await inSlices(rows, (row) => {
    const local = draft.row(rowKey(row))?.record;
    if (!local) sorted.added.push(row);
    else if (isDeleted(local)) sorted.deletedHere.push(row);
    else if (row.record.updatedAt > local.updatedAt) sorted.updated.push(row);
  });
  return sorted;
}

export interface ImportPreview extends ImportCounts {
  /** The area here, if the file brings another. */
  otherRegion: Region | null;
  /** The categories and locations that will be merged with one of the same name. */
  namesakes: string[];
}

const hasJustStarted = (draft: Draft): boolean => draft.head.categories.every(isDeleted);

/** An earlier backup of this very farm does not take a change of area back. */
const bringsRegion = (farm: Farm, { farm: filed }: FarmRecords): boolean =>
  farm.region !== filed.region && (farm.id !== filed.id || filed.updatedAt > farm.updatedAt);

export const previewImport =
  (file: FarmRecords): Command<ImportPreview> =>
  async (draft) => {
    const { added, updated, deletedHere } = await compare(draft, file);
    const { farm } = draft.head;
    const { categories, locations } = draft.roster;
    const namesakes = (here: readonly (Category | Location)[], table: Table): string[] => {
      const arriving = added.filter((row) => row.table === table).map(({ record }) => record as Category | Location);
      const groups = namesakesAmong([...here, ...arriving]);
      return groups.filter((group) => group.some((one) => arriving.includes(one))).map(([{ name }]) => name);
    };
    const whole = <R extends { recovered: boolean }>(records: R[]): R[] =>
      records.filter(({ recovered }) => !recovered);
    return {
      added: added.length,
      updated: updated.length,
      deletedHere: deletedHere.length,
      otherRegion: farm && bringsRegion(farm, file) ? farm.region : null,
      namesakes: [...namesakes(whole(categories), 'category'), ...namesakes(whole(locations), 'location')],
    };
  };

function takeFarm(draft: Draft, file: FarmRecords, keepRegion: boolean): void {
  const { farm } = draft.head;
  if (!farm) return draft.put({ table: 'farm', record: file.farm });
  const name = hasJustStarted(draft) ? file.farm.name : farm.name;
  const region = bringsRegion(farm, file) && !keepRegion ? file.farm.region : farm.region;
  const number = farm.number || file.farm.number || farm.number;
  if (farm.name !== name || farm.region !== region || farm.number !== number)
    draft.edit('farm', { ...farm, name, region, number });
}

/** Merges by id, and the newer record wins. Gives how many it wrote. `settleRecords` then merges the namesakes. */
export const importBackup =
  (file: FarmRecords, bringBack: boolean, keepRegion = false): Command<number> =>
  async (draft) => {
    takeFarm(draft, file, keepRegion);
    const { added, updated, deletedHere } = await compare(draft, file);
    await inSlices(added.concat(updated), (row) => draft.merge(row, 'backup'));
    if (bringBack) await inSlices(deletedHere, ({ table, record }) => draft.edit(table, record));
    return added.length + updated.length + (bringBack ? deletedHere.length : 0);
  };
