import { weakMapMemoize } from 'reselect';

import { aliasesOf, type Aliases } from '@/src/rules/herd/merges';
import type { Records } from '@/src/rules/records';

import type { Head } from './documents';
import { TABLES } from './format/tables';

// A merge rewrites nothing that points to the merged record. Readers follow it, so what arrives later follows too.

export type Merges = Record<'category' | 'location', Aliases>;

const NO_MERGES: Merges = { category: new Map(), location: new Map() };

const mergesAmong = weakMapMemoize((categories: Head['categories'], locations: Head['locations']): Merges => {
  const merges = { category: aliasesOf(categories), location: aliasesOf(locations) };
  return merges.category.size + merges.location.size > 0 ? merges : NO_MERGES;
});

export const mergesOf = ({ categories, locations }: Head): Merges => mergesAmong(categories, locations);

export const survivorOf = (aliases: Aliases, id: string): string => aliases.get(id) ?? id;

export function followMerges<T extends 'entry' | 'exemption' | 'stay', R extends Partial<Records[T]>>(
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
