import { isTombstone, type Tables } from '@/src/rules/records';
import { purgeIsDue, tombstoneOf } from '@/src/rules/stamps';

import type { Command } from '../journal';

/** Takes the content out of records that were deleted more than 30 days ago. */
export const purgeDeleted: Command<void> = async (draft) => {
  const now = Date.parse(draft.now);
  const purge = (table: 'category' | 'location' | 'entry', records: readonly Tables[typeof table][]): void => {
    for (const record of records) {
      if (record.deleted && !isTombstone(record) && purgeIsDue(record.updatedAt, now))
        draft.put({ table, record: tombstoneOf(record) });
    }
  };

  const months = [...draft.snapshot.tallies]
    .filter(([, { oldestDelete }]) => oldestDelete && purgeIsDue(oldestDelete, now))
    .map(([month]) => month);
  await draft.load(months);
  const { head, buckets } = draft.snapshot;
  purge('category', head.categories);
  purge('location', head.locations);
  for (const month of months) purge('entry', buckets.get(month) ?? []);
};
