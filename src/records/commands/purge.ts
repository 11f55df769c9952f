import { isDeleted, isTombstone } from '@/src/rules/records';

import { rowOf } from '../format/tables';
import type { Command } from '../journal';
import { deletedAt, purgeIsDue, tombstoneOf } from '../stamps';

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
