import { sameFields } from '@/src/rules/forms/changes';

import { rowKey } from '../documents';
import type { Undo } from '../draft';
import type { Command } from '../journal';
import { requireFarm } from './guards';

/** Puts back each record that is still as the change left it. To another device that is an edit like any other. */
export const undoChange =
  (undo: Undo): Command<void> =>
  async (draft) => {
    requireFarm(draft);
    const current = await draft.find(undo.map(({ after }) => rowKey(after)));
    undo.forEach(({ before, after }, at) => {
      const record = current[at]?.record;
      if (record && sameFields(record, after.record)) draft.edit(before.table, before.record);
    });
  };
