import { weakMapMemoize } from 'reselect';

import { aliasesOf, type Aliases } from '@/src/rules/herd/merges';
import type { Records } from '@/src/rules/records';

import type { Head } from './documents';
import { factOf } from './facts';
import { TABLES } from './format/tables';

// A merge rewrites nothing that points to the merged record. Readers follow it, so what arrives later follows too.

export type Merges = Record<'category' | 'location', Aliases>;

const NO_MERGES: Merges = { category: new Map(), location: new Map() };

/** The same merges give the same object, so that no edit of the head makes every month be read anew. */
const mergesIn = weakMapMemoize((text: string): Merges => {
  const [category, location] = (JSON.parse(text) as [string, string][][]).map((pairs) => new Map(pairs));
  return category.size + location.size > 0 ? { category, location } : NO_MERGES;
});

export const mergesOf = weakMapMemoize((head: Head): Merges => {
  const categories = head.categories.map(({ id, deleted }) => ({
    id,
    deleted,
    mergedInto: factOf(head, 'categoryMerge', id)?.into,
  }));
  const locations = head.locations.map(({ id }) => ({ id, mergedInto: factOf(head, 'locationMerge', id)?.into }));
  return mergesIn(JSON.stringify([categories, locations].map((records) => [...aliasesOf(records)])));
});

export const survivorOf = (aliases: Aliases, id: string): string => aliases.get(id) ?? id;

export function followMerges<T extends 'entry' | 'exemption' | 'stay' | 'stayedIn', R extends Partial<Records[T]>>(
  table: T,
  record: R,
  merges: Merges,
): R {
  if (merges === NO_MERGES) return record;
  return Object.entries(TABLES[table].references).reduce((followed, [field, parent]) => {
    const survivor = merges[parent].get(record[field as keyof R] as string);
    return survivor === undefined ? followed : { ...followed, [field]: survivor };
  }, record);
}
