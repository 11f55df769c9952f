import type { Records } from '@/src/rules/records';

import type { Draft } from '../draft';
import { mergesOf, survivorOf } from '../merges';
import { Objection } from '../objection';
import type { ShownCategory, ShownLocation } from '../roster';

export class FarmErased extends Error {}

/** Stops a form that is still open from writing into a device that another tab has erased. */
export function requireFarm(draft: Draft): Records['farm'] {
  const { farm } = draft.head;
  if (!farm) throw new FarmErased('The farm has been erased');
  return farm;
}

/** The category that stands for this id by now. */
export const findCategory = (draft: Draft, id: string): ShownCategory | undefined =>
  draft.roster.categories.find(({ memberIds }) => memberIds.includes(id));

export function findLocation(draft: Draft, id: string): ShownLocation | undefined {
  const survivor = survivorOf(mergesOf(draft.head).location, id);
  return draft.roster.locations.find((location) => location.id === survivor);
}

export function gone(table: 'category' | 'location' | 'stay'): never {
  throw new Objection({ cause: 'gone', table });
}

export const requireCategory = (draft: Draft, id: string): ShownCategory => findCategory(draft, id) ?? gone('category');

export const requireLocation = (draft: Draft, id: string): ShownLocation => findLocation(draft, id) ?? gone('location');

/** Points each to the category and location that stand for its own by now. */
export const requirePlaces = <P extends { categoryId: string; locationId: string }>(
  draft: Draft,
  placed: readonly P[],
): P[] =>
  placed.map((one) => ({
    ...one,
    categoryId: requireCategory(draft, one.categoryId).id,
    locationId: requireLocation(draft, one.locationId).id,
  }));
