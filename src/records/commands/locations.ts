import { changedFields } from '@/src/rules/forms/changes';
import type { LocationValues } from '@/src/rules/forms/forms';
import type { Location } from '@/src/rules/records';

import type { Draft } from '../draft';
import type { Command } from '../journal';
import { plainLocation, type ShownLocation } from '../roster';
import { usageOf } from '../usage';
import { findLocation, requireFarm } from './guards';

/** Changes the location as it is by now. Gives the id. */
export function writeLocation(draft: Draft, shown: ShownLocation, changes: Partial<Location>): string {
  requireFarm(draft);
  const location = findLocation(draft, shown.id) ?? shown;
  const record = { ...plainLocation(location), name: location.name || shown.name, ...changes };
  draft.editOrStandIn('location', record);
  return record.id;
}

/** Gives the id. */
export const addLocation =
  (values: LocationValues): Command<string> =>
  (draft) => {
    requireFarm(draft);
    const id = draft.freshId();
    draft.edit('location', { id, ...values, deleted: false });
    return id;
  };

/** Writes only what the user changed since the form showed the location. Gives the id. */
export const changeLocation =
  (shown: ShownLocation, values: Partial<LocationValues>): Command<string> =>
  (draft) => {
    const changes = changedFields<Partial<LocationValues>>(shown, values);
    const deleted = findLocation(draft, shown.id)?.recovered ?? true;
    return Object.keys(changes).length > 0 || deleted ? writeLocation(draft, shown, changes) : shown.id;
  };

export const deleteLocation =
  (shown: ShownLocation): Command<'deleted' | 'in_use'> =>
  (draft) => {
    const { id } = findLocation(draft, shown.id) ?? shown;
    if (usageOf(draft.snapshot).byLocation.has(id)) return 'in_use';
    for (const stay of draft.roster.categories.flatMap(({ stays }) => stays))
      if (stay.locationId === id) draft.followUp('stay', { ...stay, deleted: true });
    writeLocation(draft, shown, { deleted: true });
    return 'deleted';
  };
