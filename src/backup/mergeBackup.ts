import { takeVersion } from '@/src/records/commands/arrivals';
import { changeFarm } from '@/src/records/commands/farm';
import { restoreOutlived } from '@/src/records/commands/members';
import { mergeArrivals } from '@/src/records/commands/merge';
import { keyOf, rowKey } from '@/src/records/documents';
import type { Draft } from '@/src/records/draft';
import { factId, farmOf, regionOf, THE_FARM } from '@/src/records/facts';
import { TABLES } from '@/src/records/format/tables';
import { splitWhole } from '@/src/records/format/wholes';
import type { Command } from '@/src/records/journal';
import { BEFORE_ALL } from '@/src/records/stamps';
import { namesakesAmong } from '@/src/rules/herd/namesakes';
import { isDeleted, type Category, type ListTable, type Location, type Region, type Row } from '@/src/rules/records';
import { inSlices } from '@/src/tasks/inSlices';

import type { FarmRecords } from './backupFormat';
import { compareBackup, type Differences } from './compareBackup';

export interface ImportPreview extends Record<keyof Differences, number> {
  /** The area here, if the file brings another. */
  otherRegion: Region | null;
  /** The categories and locations that will be merged with one of the same name. */
  namesakes: string[];
}

export interface ImportChoices {
  bringBack?: boolean;
  /** Takes the backup's version of what was changed here since. */
  takeBack?: boolean;
  keepRegion?: boolean;
}

const hasJustStarted = (draft: Draft): boolean => draft.head.categories.every(isDeleted);

const REGION_KEY = keyOf('fact', factId('region', THE_FARM));

const regionRowOf = (file: FarmRecords): Row =>
  splitWhole('farm', file.farm).filter((row) => rowKey(row) === REGION_KEY)[0];

/** An earlier backup of this very farm does not take a change of area back. */
function bringsRegion(draft: Draft, file: FarmRecords): boolean {
  const farm = farmOf(draft.head);
  const isNewer = regionRowOf(file).record.updatedAt > (draft.row(REGION_KEY)?.record.updatedAt ?? BEFORE_ALL);
  return !!farm && farm.region !== file.farm.region && (farm.id !== file.farm.id || isNewer);
}

export const previewImport =
  (file: FarmRecords): Command<ImportPreview> =>
  async (draft) => {
    const { added, updated, changedHere, deletedHere } = await compareBackup(draft, file);
    const namesakes = (table: 'category' | 'location'): string[] => {
      const { list } = TABLES[table];
      const here = draft.roster[list].filter(({ recovered }) => !recovered);
      const arriving: (Category | Location)[] = file[list].filter(({ id }) => !draft.row(keyOf(table, id)));
      const groups = namesakesAmong([...here, ...arriving]);
      return groups.filter((group) => group.some((one) => arriving.includes(one))).map(([{ name }]) => name);
    };
    return {
      added: added.length,
      updated: updated.length,
      changedHere: changedHere.length,
      deletedHere: deletedHere.length,
      otherRegion: bringsRegion(draft, file) ? regionOf(draft.head) : null,
      namesakes: [...namesakes('category'), ...namesakes('location')],
    };
  };

function takeFarm(draft: Draft, file: FarmRecords, keepRegion: boolean): void {
  const farm = farmOf(draft.head);
  const { name, region, number } = file.farm;
  if (file.incomplete && hasJustStarted(draft)) draft.setLocal({ partial: true });
  if (!farm) return splitWhole('farm', file.farm).forEach((row) => draft.put(row));
  const takesRegion = bringsRegion(draft, file) && !keepRegion;
  if (takesRegion && farm.id === file.farm.id) draft.put(regionRowOf(file));
  void changeFarm({
    ...(hasJustStarted(draft) && name !== farm.name && { name }),
    ...(takesRegion && farm.id !== file.farm.id && { region }),
    ...(!farm.number && number && { number }),
  })(draft);
}

/** Merges by id, and the newer record wins. Gives how many of the file's records it took. */
export const importBackup =
  (file: FarmRecords, { bringBack, takeBack, keepRegion = false }: ImportChoices = {}): Command<number> =>
  async (draft) => {
    const { added, updated, changedHere, deletedHere } = await compareBackup(draft, file);
    const [changed, deleted] = [takeBack ? changedHere : [], bringBack ? deletedHere : []];
    const restore = (row: Row): void =>
      draft.edit(row.table, { ...draft.stored(row.table as ListTable, row.record.id), ...row.record });
    takeFarm(draft, file, keepRegion);
    await inSlices(added.concat(updated), (rows) => rows.forEach((row) => takeVersion(draft, row, false)));
    await inSlices(changed, (rows) => rows.forEach(restore));
    await inSlices(deleted, (rows) =>
      rows.forEach((row, at) => (at === 0 ? restore(row) : takeVersion(draft, row, false))),
    );
    return added.length + updated.length + changed.length + deleted.length;
  };

/** Follows an import, once its entries are stored: they say whose minimums hold. */
export const settleImport: Command<void> = async (draft) => {
  await restoreOutlived(draft);
  mergeArrivals(draft, 'own');
};
