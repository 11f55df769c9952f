import assert from 'node:assert/strict';

import { rowKey } from '@/src/records/documents';
import type { Journal } from '@/src/records/journal';
import { mergesOf, survivorOf } from '@/src/records/merges';
import { byId } from '@/src/records/roster';
import { liveRecordsOf } from '@/src/records/snapshot';
import { namesakesAmong } from '@/src/rules/herd/namesakes';
import { cellKey } from '@/src/rules/herd/outings';
import { isAbsence } from '@/src/rules/law/exemptions';
import { isDeleted, isTombstone, type Entry, type Fact, type Row } from '@/src/rules/records';

import { checkVerdicts, exportOf } from '../histories/promises';
import { allRows, rosterOn } from '../testDevice';
import type { Deed } from './farmer';

type Rows = Map<string, Row>;

/** Without the marks of uploads, which their own device does not keep. */
export async function rowsOn(journal: Journal): Promise<Rows> {
  const rows = (await allRows(journal)).filter(({ record }) => !record.id.startsWith('uploading/'));
  return new Map(rows.map((row) => [rowKey(row), row]));
}

/** What a farmer reads of an entry. A merge may rename where it points. */
const contentOf = ({ date, note, kind }: Entry): string => [date, note, kind].join();

const cameBackWithCategory = (old: Entry | undefined, entry: Entry): boolean =>
  !!old?.deletedWith && Date.parse(entry.updatedAt) - Date.parse(old.updatedAt) < 10;

/** Keeps what the farmers did to each outing, and holds the end against it. It knows nothing of how devices settle. */
export class Judge {
  /** The last thing that a user did to the entry itself. On a tie there are several, and any may stand. */
  private readonly last = new Map<string, Entry[]>();
  /** The versions that a user saw while deleting their category, and the categories so deleted. */
  private readonly seenAtDelete = new Map<string, { stamp: string; categoryId: string }[]>();
  /** Only an earlier version of these may be left to come back. */
  private readonly purged = new Set<string>();
  private readonly merges: [table: string, from: string, into: string][] = [];
  /** For each version of a category, the outings that its editor had. */
  private readonly heldAtEdit = new Map<string, string[]>();
  private readonly edited = new Set<string>();

  note(deed: Deed | null, before: Rows, after: Rows): void {
    for (const [key, row] of after) {
      const old = before.get(key)?.record;
      if (isTombstone(row.record)) this.purged.add(row.record.id);
      if (isTombstone(row.record) || JSON.stringify(old) === JSON.stringify(row.record)) continue;
      if (row.table === 'category') this.noteCategory(row.record, old, after);
      const about =
        /^fact:(?:tethered|minimum-\d+)\/(.+)/.exec(key)?.[1] ??
        (row.table === 'exemption' && isAbsence(row.record) && row.record.categoryId);
      if (about && before.has(`category:${about}`)) this.edited.add(about);
      const [, table, from] = /^fact:(category|location)Merge\/(.+)/.exec(key) ?? [];
      if (from) this.merges.push([table, from, ((row.record as Fact).value as { into: string }).into]);
      if (row.table !== 'entry') continue;
      const entry = row.record as Entry;
      if (deed?.saw) this.noteTaken(deed.saw, key, old as Entry);
      else if (!cameBackWithCategory(old as Entry | undefined, entry)) this.noteEdit(entry);
      if (deed?.touches?.id === entry.id && old && !isTombstone(old))
        this.checkForm(deed.touches.fields, old as Entry, entry);
    }
  }

  async check(disk: Journal): Promise<void> {
    const said = await exportOf(disk);
    checkVerdicts(disk, said);
    // Twins are among them, and each must show as itself or as the other.
    const seen = byId(
      [...disk.snapshot.tallies.keys()].flatMap((month) => liveRecordsOf(disk.snapshot, 'entry', month)),
    );
    const trips = new Set(said.entries.map((one) => cellKey(one) + one.locationId));
    for (const one of seen.values()) assert(trips.has(cellKey(one) + one.locationId), `outing ${one.id} is hidden`);
    const { categories, locations } = rosterOn(disk);
    for (const { id, categoryId, locationId } of seen.values()) {
      assert(byId(categories).has(categoryId) && byId(locations).has(locationId), `outing ${id} cannot be seen`);
      assert(this.last.has(id), `nobody logged outing ${id}`);
    }
    const aliases = mergesOf(disk.snapshot.head).category;
    const rows = await rowsOn(disk);
    for (const [id, versions] of this.last) {
      const shown = seen.get(id);
      const live = versions.filter(({ deleted }) => !deleted);
      if (shown) {
        assert(live.length > 0, `outing ${id} was revived`);
        const isOneOf = (version: Entry): boolean =>
          contentOf(version) === contentOf(shown) && survivorOf(aliases, version.categoryId) === shown.categoryId;
        assert(live.some(isOneOf) || this.purged.has(id), `the last edit of outing ${id} was lost`);
      }
      const deletes = (this.seenAtDelete.get(id) ?? []).filter(({ stamp }) => stamp >= versions[0].updatedAt);
      if (!shown && live.length === versions.length) {
        assert(deletes.length > 0, `outing ${id} was lost`);
        const gone = (rows.get(`entry:${id}`)?.record ?? {}) as Entry;
        const own = rows.get(`category:${live[0].categoryId}`)?.record;
        const isBack = own && !isDeleted(own) && !aliases.has(own.id) && own.updatedAt >= (gone.deletedWith ?? '');
        const wasHeld = isBack && this.heldAtEdit.get(own.id + own.updatedAt)?.includes(id);
        assert(!isBack || (isTombstone(gone) && !wasHeld), `outing ${id} did not come back with its category`);
      }
      if (shown && deletes.length > 0 && live.length === 1)
        assert(
          deletes.some(({ categoryId }) => this.edited.has(categoryId) || aliases.size > 0),
          `outing ${id} outlived its category's delete`,
        );
    }
    // Of two merges of one record into different ones, either may stand.
    const contested = (from: string, into: string): boolean =>
      this.merges.some((other) => other[1] === from && other[2] !== into);
    for (const [table, from, into] of this.merges) {
      if (this.purged.has(from) || this.purged.has(into) || contested(from, into)) continue;
      const listed = byId<{ id: string }>(table === 'category' ? categories : locations);
      assert(!listed.has(from) || !listed.has(into), `${from} and ${into} were split again`);
    }
    const split = [categories, locations].flatMap((records) =>
      namesakesAmong<(typeof records)[number]>(
        records.filter(({ id, recovered }) => !recovered && !this.edited.has(id)),
      ),
    );
    assert.deepEqual(split, [], 'namesakes are split');
  }

  private noteCategory(category: Row['record'], old: Row['record'] | undefined, rows: Rows): void {
    if (!old || isDeleted(category)) return;
    this.edited.add(category.id);
    const held = [...rows.values()].map(({ record }) => record as Entry);
    const own = held.filter(({ categoryId, deleted }) => categoryId === category.id && !deleted);
    this.heldAtEdit.set(
      category.id + category.updatedAt,
      own.map(({ id }) => id),
    );
  }

  private noteEdit(entry: Entry): void {
    const known = this.last.get(entry.id) ?? [];
    if (known.length === 0 || entry.updatedAt > known[0].updatedAt) this.last.set(entry.id, [entry]);
    else if (entry.updatedAt === known[0].updatedAt) known.push(entry);
  }

  private noteTaken(saw: Row[], key: string, { id, updatedAt: stamp, categoryId }: Entry): void {
    const counted = saw.some((row) => rowKey(row) === key && row.record.updatedAt === stamp);
    assert(counted, `a delete took outing ${id}, which its user had not seen`);
    this.seenAtDelete.set(id, [...(this.seenAtDelete.get(id) ?? []), { stamp, categoryId }]);
  }

  private checkForm(fields: string[], old: Entry, saved: Entry): void {
    for (const field of ['date', 'note'] as const)
      assert(fields.includes(field) || old[field] === saved[field], `a form took back the ${field} of ${saved.id}`);
  }
}
