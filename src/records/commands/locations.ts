import type { LocationValues } from '@/src/rules/forms';

import type { Command } from '../journal';
import { plainLocation, type ShownLocation } from '../roster';
import { usageOf } from '../usage';
import { requireFarm } from './farm';

/** Without an id it adds one. Gives the id. */
export const saveLocation =
  (values: LocationValues, existingId?: string): Command<string> =>
  (draft) => {
    requireFarm(draft);
    const id = existingId ?? draft.freshId();
    draft.edit('location', { id, ...values, deleted: false });
    return id;
  };

export const deleteLocation =
  (shown: ShownLocation): Command<'deleted' | 'in_use'> =>
  (draft) => {
    if (usageOf(draft.snapshot.tallies).byLocation.has(shown.id)) return 'in_use';
    draft.edit('location', { ...plainLocation(shown), deleted: true });
    return 'deleted';
  };
