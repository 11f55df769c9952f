import { compareText } from './names';

/** From each merged record's id to the id of the one that stands for it. */
export type Aliases = ReadonlyMap<string, string>;

interface Mergeable {
  id: string;
  mergedInto?: string;
  deleted?: boolean;
}

/**
 * Follows each chain to its end. Where two devices merged a pair in opposite directions, the smaller id stands.
 * Where another device deleted that end as a duplicate, one that is not deleted stands.
 */
export function aliasesOf(records: readonly Mergeable[]): Aliases {
  const targets = new Map(records.map(({ id, mergedInto }) => [id, mergedInto]));
  const groups = new Map<string, Mergeable[]>();
  for (const record of records) {
    const chain = [record.id];
    let next = record.mergedInto;
    for (; next !== undefined && targets.has(next) && !chain.includes(next); next = targets.get(next)) chain.push(next);
    const circle = next !== undefined && chain.includes(next) ? chain.slice(chain.indexOf(next)) : null;
    const end = circle ? circle.sort(compareText)[0] : chain[chain.length - 1];
    groups.set(end, [...(groups.get(end) ?? []), record]);
  }
  return new Map(
    [...groups].flatMap(([end, group]) => {
      const living = group.flatMap(({ id, deleted }) => (deleted ? [] : id)).sort(compareText);
      const survivor = living.includes(end) ? end : (living[0] ?? end);
      return group.flatMap(({ id }) => (id === survivor ? [] : [[id, survivor] as const]));
    }),
  );
}
