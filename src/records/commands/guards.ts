import { exceedsFreeTier } from '@/src/rules/limits';
import type { Farm } from '@/src/rules/records';

import type { Draft } from '../draft';
import { mergesOf, survivorOf } from '../merges';
import { Objection } from '../objection';
import type { ShownCategory, ShownLocation } from '../roster';
import { hasPremium } from '../snapshot';
import { usageOf } from '../usage';

export class FarmErased extends Error {}

/** Stops a form that is still open from writing into a device that another tab has erased. */
export function requireFarm(draft: Draft): Farm {
  const { farm } = draft.head;
  if (!farm) throw new FarmErased('The farm has been erased');
  return farm;
}

/** The category that stands for this id by now. */
export function findCategory(draft: Draft, id: string): ShownCategory | undefined {
  const survivor = survivorOf(mergesOf(draft.head).category, id);
  return draft.roster.categories.find((category) => category.id === survivor);
}

export function findLocation(draft: Draft, id: string): ShownLocation | undefined {
  const survivor = survivorOf(mergesOf(draft.head).location, id);
  return draft.roster.locations.find((location) => location.id === survivor);
}

function gone(table: 'category' | 'location'): never {
  throw new Objection({ cause: 'gone', table });
}

export const requireCategory = (draft: Draft, id: string): ShownCategory => findCategory(draft, id) ?? gone('category');

/** Points each to the category and location that stand for its own by now. */
export function requirePlaces<P extends { categoryId: string; locationId: string }>(
  draft: Draft,
  placed: readonly P[],
): P[] {
  requireFarm(draft);
  return placed.map((one) => ({
    ...one,
    categoryId: requireCategory(draft, one.categoryId).id,
    locationId: (findLocation(draft, one.locationId) ?? gone('location')).id,
  }));
}

/** The last step of a command that adds entries: it saves all of them or none. */
export function requireRoomForEntries(draft: Draft): void {
  if (exceedsFreeTier('entries', usageOf(draft.snapshot).entries, draft.entriesAdded, hasPremium(draft.snapshot)))
    throw new Objection({ cause: 'limit', list: 'entries' });
}
