import { isDeleted, isTombstone } from '@/src/rules/records';
import { deletedAt, purgeIsDue, tombstoneOf } from '@/src/rules/stamps';
import { rowOf } from '@/src/rules/tables';

import type { Command } from '../journal';

/** Takes the content out of records that were deleted more than 30 days ago. */
export const purgeDeleted: Command<void> = async (draft) => {
  const now = Date.parse(draft.now);
  const months = [...draft.snapshot.tallies]
    .filter(([, { oldestDelete }]) => oldestDelete && purgeIsDue(oldestDelete, now))
    .map(([month]) => month);
  for (const { table, record } of await draft.rowsWith(months)) {
    if (isDeleted(record) && !isTombstone(record) && purgeIsDue(deletedAt(record), now))
      draft.put(rowOf(table, tombstoneOf(record)));
  }
};
