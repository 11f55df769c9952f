import { compareText } from './names';

/** From each merged record's id to the id of the one that stands for it. */
export type Aliases = ReadonlyMap<string, string>;

/** Follows each chain to its end. Where two devices merged a pair in opposite directions, the smaller id stands. */
export function aliasesOf(records: readonly { id: string; mergedInto?: string }[]): Aliases {
  const targets = new Map(records.map(({ id, mergedInto }) => [id, mergedInto]));
  const aliases = new Map<string, string>();
  for (const { id } of records) {
    const chain = [id];
    let next = targets.get(id);
    for (; next !== undefined && targets.has(next) && !chain.includes(next); next = targets.get(next)) chain.push(next);
    const circle = next !== undefined && chain.includes(next) ? chain.slice(chain.indexOf(next)) : null;
    const survivor = circle ? circle.sort(compareText)[0] : chain[chain.length - 1];
    if (survivor !== id) aliases.set(id, survivor);
  }
  return aliases;
}
