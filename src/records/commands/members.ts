import { later } from '@/src/rules/calendar';
import { isAbsence } from '@/src/rules/law/exemptions';
import { isDeleted, isLive, isTombstone, NEVER } from '@/src/rules/records';
import type { Exemption, Follower, Instant, Records, Row } from '@/src/rules/records';

import { keyOf, rowKey } from '../documents';
import type { Draft } from '../draft';
import { factsAbout, minimumYear } from '../facts';
import { rowOf } from '../format/tables';
import type { Command } from '../journal';
import { mergesOf, survivorOf } from '../merges';
import { deletedAt, followUpStamp } from '../stamps';
import { monthsUsing } from '../usage';

// A category's records go with it by follow-ups, which lose to whatever another device did to them.
// Where the category itself wins against its delete, they all come back.

type Belonging = Records['entry' | 'stayedIn' | 'exemption' | 'stay' | 'category'];

/** The category that a record would be deleted with. */
function ownerOf(draft: Draft, { table, record }: Row): string | null {
  if (isTombstone(record)) return null;
  const id = 'categoryId' in record ? record.categoryId : table === 'category' ? record.id : null;
  const owner = id && survivorOf(mergesOf(draft.head).category, id);
  return table === 'category' && owner === id ? null : owner;
}

export const followCategory = (draft: Draft, { table, record }: Row, state: Follower & { deleted: boolean }): void =>
  draft.followUp(table, { ...record, ...state });

/** All that a delete would take now: entries, "stayed in", exemptions, stays, and the categories merged into it. */
export const membersOf =
  (id: string): Command<Row[]> =>
  async (draft) => {
    const rows = await draft.rowsWith(monthsUsing(draft.snapshot, 'category', id));
    return rows.filter((row) => !isDeleted(row.record) && ownerOf(draft, row) === id);
  };

/** Its category is there, and was changed after that delete. One that was deleted and then merged stays deleted. */
function outlives(draft: Draft, { record }: Row, owner: string, deletedWith: Instant | undefined): boolean {
  const ids = 'categoryId' in record ? [owner, record.categoryId] : [owner];
  const categories = ids.map((id) => draft.row(keyOf('category', id))?.record);
  return (
    !!deletedWith &&
    categories.every((category) => category && isLive(category)) &&
    categories.some((category) => category && category.updatedAt >= deletedWith)
  );
}

/** Restores what went with a delete that an edit of the category has since beaten. */
export const restoreOutlived: Command<void> = async (draft) => {
  const aliases = mergesOf(draft.head).category;
  const live = new Set(draft.head.categories.filter(isLive).map(({ id }) => id));
  const months = [...draft.snapshot.tallies]
    .filter(([, { deletedWith }]) => deletedWith?.some((id) => live.has(survivorOf(aliases, id))))
    .map(([month]) => month);
  const owners = new Set<string>();
  for (const row of await draft.rowsWith(months)) {
    const { deletedWith } = row.record as Follower;
    const owner = deletedWith && isDeleted(row.record) ? ownerOf(draft, row) : null;
    if (!owner || !outlives(draft, row, owner, deletedWith)) continue;
    followCategory(draft, row, { deleted: false });
    owners.add(owner);
  }
  draft.remember('returned', [...owners]);
};

/** Elsewhere the record was purged a month after such a delete, so only this device can restore it. True if it did. */
export function restoreAgainstPurge(draft: Draft, incoming: Row): boolean {
  const { record: tombstone } = incoming;
  const local = isTombstone(tombstone) && tombstone.deletedWith ? draft.row(rowKey(incoming)) : undefined;
  if (!local || local.record.updatedAt > tombstone.updatedAt) return false;
  const { deletedWith, ...record } = local.record as Belonging;
  const owner = ownerOf(draft, local);
  if (!owner || (record.deleted && !deletedWith) || !outlives(draft, local, owner, (tombstone as Follower).deletedWith))
    return false;
  draft.put(rowOf(local.table, { ...record, deleted: false, updatedAt: followUpStamp(tombstone) }));
  draft.remember('returned', [owner]);
  return true;
}

/** A minimum, tethering or departure given after a category's delete is an edit of it too, and keeps it. True if it did. */
export function keepAgainstDelete(draft: Draft, { table, record }: Row): boolean {
  const own = table === 'category' && record.deleted && draft.stored(table, record.id);
  if (!own || own.deleted || own.updatedAt > record.updatedAt || mergesOf(draft.head).category.has(own.id))
    return false;
  const edits = [
    ...[...factsAbout(draft.head, own.id)].flatMap(([name, fact]) =>
      name === 'tethered' || minimumYear(name) ? fact : [],
    ),
    ...draft.head.exemptions.filter(isLive<Exemption>).filter((one) => one.categoryId === own.id && isAbsence(one)),
  ];
  const updatedAt = edits.map((edit) => edit.updatedAt).reduce(later, NEVER);
  if (updatedAt <= deletedAt(record)) return false;
  draft.put({ table: 'category', record: { ...own, updatedAt } });
  return true;
}
