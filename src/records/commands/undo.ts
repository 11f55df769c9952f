import { rowKey } from '../documents';
import type { Undo } from '../draft';
import type { Command } from '../journal';
import { requireFarm } from './guards';

export const undoable =
  <T>(command: Command<T>): Command<{ result: T; undo: Undo }> =>
  async (draft) => ({ result: await command(draft), undo: draft.undo });

/** A new change, so that it reaches devices that have the first one already. */
export const undoChange =
  (undo: Undo): Command<void> =>
  async (draft) => {
    requireFarm(draft);
    await draft.find(undo.map(({ row }) => rowKey(row)));
    for (const { row, followUp } of undo) draft[followUp ? 'followUp' : 'edit'](row.table, row.record);
  };
