import type { Records } from '../records';
import { compareText, nameKey } from './names';
import type { TrackedCategory } from './tracking';

type Named = Records['category' | 'location'] & { archived: boolean };

/**
 * Those of one name and species, or one name and type, the oldest first.
 * An archived and an active one are not alike, and one that was renamed is like no other.
 */
export function namesakesAmong<R extends Named>(records: readonly R[]): R[][] {
  const age = (record: Named): string => ('createdAt' in record ? record.createdAt : '') + record.id;
  const kindOf = (record: Named): string => ('species' in record ? record.species : record.type);
  const groups = new Map<string, R[]>();
  for (const record of records
    .filter(({ renamed }) => !renamed)
    .sort((one, other) => compareText(age(one), age(other)))) {
    const key = [kindOf(record), record.archived, nameKey(record.name)].join();
    groups.set(key, [...(groups.get(key) ?? []), record]);
  }
  return [...groups.values()].filter((group) => group.length > 1);
}

/** Of two categories that are merged, the one whose minimums hold: that with the earlier first entry. */
export function leaderOf<C extends TrackedCategory>(one: C, other: C): C {
  const start = (herd: C): string => (herd.firstEntry ?? '~') + herd.createdAt + herd.id;
  return start(one) < start(other) ? one : other;
}
