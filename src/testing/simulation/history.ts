import assert from 'node:assert/strict';

import { rowKey } from '@/src/records/documents';
import type { Journal } from '@/src/records/journal';
import { isTombstone, type Row } from '@/src/rules/records';

import { allRows } from '../testDevice';

export async function rowsOn(journal: Journal): Promise<Map<string, Row>> {
  return new Map((await allRows(journal)).map((row) => [rowKey(row), row]));
}

/** Whatever the order of its fields. */
const versionOf = ({ table, record }: Row): string => table + JSON.stringify(Object.entries(record).sort());

/** Every version that a user or a purge has written, and which of them a user has knowingly replaced. */
export class History {
  private readonly newestStamp = new Map<string, string>();
  private readonly written = new Set<string>();
  private readonly replaced = new Set<string>();
  private readonly purgedFrom = new Map<string, string[]>();

  note(before: Map<string, Row>, after: Map<string, Row>): void {
    for (const [key, row] of after) {
      const old = before.get(key);
      const version = versionOf(row);
      if (old && versionOf(old) === version) continue;
      this.written.add(version);
      if (row.record.updatedAt > (this.newestStamp.get(key) ?? '')) this.newestStamp.set(key, row.record.updatedAt);
      if (old && isTombstone(row.record))
        this.purgedFrom.set(version, [...(this.purgedFrom.get(version) ?? []), versionOf(old)]);
      else if (old) this.replaced.add(versionOf(old));
    }
  }

  check(final: Map<string, Row>): void {
    for (const [key, stamp] of this.newestStamp) {
      const row = final.get(key);
      assert(row, `${key} was lost`);
      // Two devices may write a stay's day apart, and then neither stamp decides.
      if (key.startsWith('entry:stay/')) continue;
      const version = versionOf(row);
      assert(this.written.has(version), `nobody wrote ${version}`);
      assert.equal(row.record.updatedAt, stamp, `the newest version of ${key} was lost`);
      assert(!this.replaced.has(version), `a replaced or deleted version of ${key} came back`);
      assert(
        this.purgedFrom.get(version)?.some((deleted) => !this.replaced.has(deleted)) ?? true,
        `a purge beat the restore of ${key}`,
      );
    }
  }
}
