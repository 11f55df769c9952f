import { sameFields } from '@/src/rules/forms/changes';
import { isDeleted, type Row } from '@/src/rules/records';

import { bucketOf, rowKey } from '../documents';
import type { Draft } from '../draft';
import { rowOf } from '../format/tables';
import { outweighs } from '../format/wholes';
import { followUpStamp } from '../stamps';

/**
 * Merges a version from elsewhere with the one here, which must have been looked for first. A device takes a tie and
 * the server does not, so all settle on the version that arrived first. What the server lacks is sent on.
 */
export function takeVersion(draft: Draft, incoming: Row, onServer: boolean): void {
  const local = draft.row(rowKey(incoming));
  const store = (): void => (onServer ? draft.receive(incoming) : draft.put(incoming));
  const { table, record } = incoming;
  if (!local) {
    if (table === 'category' || table === 'location') draft.remember('arrived', [record.id]);
    if (table === 'entry' && !record.deleted) draft.noteFound(bucketOf(incoming), 1);
    return store();
  }
  const wins = record.updatedAt >= local.record.updatedAt;
  const [newer, older] = wins ? [incoming, local] : [local, incoming];
  if (outweighs(older, newer))
    return draft.put(rowOf(table, { ...older.record, updatedAt: followUpStamp(newer.record) }));
  if (!wins || sameFields(record, local.record)) return;
  if (table === 'category' && isDeleted(local.record) && !record.deleted) draft.remember('returned', [record.id]);
  store();
}
