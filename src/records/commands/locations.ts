import { changedFields } from '@/src/rules/forms/changes';
import type { LocationValues } from '@/src/rules/forms/forms';
import { sameName } from '@/src/rules/herd/names';
import { contradicts, kindAt } from '@/src/rules/herd/outings';
import type { TrackedStay } from '@/src/rules/herd/tracking';
import type { Location, LocationType } from '@/src/rules/records';

import type { Draft } from '../draft';
import type { Command } from '../journal';
import type { ShownLocation } from '../roster';
import { monthsUsing, usageOf } from '../usage';
import { rewriteEntry } from './entryRecords';
import { findLocation, requireFarm } from './guards';
import { writeStay } from './stayRecords';

/** Changes the location as it is by now. Gives the id. */
function writeLocation(draft: Draft, shown: ShownLocation, changes: Partial<Location>): string {
  requireFarm(draft);
  const { label: _label, recovered: _recovered, ...current } = findLocation(draft, shown.id) ?? shown;
  const name = current.name || shown.name;
  const renamed = changes.name && !sameName(changes.name, name) && { renamed: true };
  draft.editOrStandIn('location', { ...current, name, ...changes, ...renamed });
  return current.id;
}

/** Gives the id. */
export const addLocation =
  (values: LocationValues): Command<string> =>
  (draft) => {
    const id = draft.freshId();
    draft.edit('location', { id, ...values, deleted: false });
    return id;
  };

const staysAt = (draft: Draft, id: string): TrackedStay[] =>
  draft.roster.categories.flatMap(({ stays }) => stays).filter(({ locationId }) => locationId === id);

/** A yard that was saved as a pasture has made its days count. */
async function followType(draft: Draft, id: string, type: LocationType): Promise<void> {
  const kind = kindAt(type, true);
  const entries = await draft.entriesIn(monthsUsing(draft.snapshot, 'location', id));
  const outings = entries.filter((entry) => entry.locationId === id && entry.kind !== kind);
  if (outings.length > 0 && draft.ask({ cause: 'retyped', outings, answers: ['retype', 'keep'] }) === 'retype')
    for (const entry of outings) rewriteEntry(draft, entry, { kind, reason: null });
  for (const stay of staysAt(draft, id)) if (stay.kind !== kind) writeStay(draft, stay, { kind });
}

/** Writes only what the user changed since the form showed the location. Gives the id. */
export const changeLocation =
  (shown: ShownLocation, values: Partial<LocationValues>): Command<string> =>
  async (draft) => {
    const changes = changedFields<Partial<LocationValues>>(shown, values);
    const deleted = findLocation(draft, shown.id)?.recovered ?? true;
    const id = Object.keys(changes).length > 0 || deleted ? writeLocation(draft, shown, changes) : shown.id;
    const { type } = changes;
    if (type && type !== 'other' && (shown.type === 'other' || contradicts(type, kindAt(shown.type, true))))
      await followType(draft, id, type);
    return id;
  };

export const deleteLocation =
  (shown: ShownLocation): Command<'deleted' | 'in_use'> =>
  (draft) => {
    const { id } = findLocation(draft, shown.id) ?? shown;
    if (usageOf(draft.snapshot).byLocation.has(id)) return 'in_use';
    for (const stay of staysAt(draft, id)) writeStay(draft, stay, { deleted: true });
    writeLocation(draft, shown, { deleted: true });
    return 'deleted';
  };
