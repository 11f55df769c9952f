import type { Farm } from '@/src/rules/records';

import type { Draft } from '../draft';
import type { Command } from '../journal';

export const saveFarm =
  (values: Pick<Farm, 'name' | 'region'>): Command<string> =>
  (draft) => {
    const farm = draft.snapshot.head.farm ?? { id: draft.freshId(), createdAt: draft.now };
    draft.edit('farm', { ...farm, ...values });
    return farm.id;
  };

/** Stops a form that is still open from writing into a device that another tab has erased. */
export function requireFarm(draft: Draft): Farm {
  const { farm } = draft.snapshot.head;
  if (!farm) throw new Error('The farm has been erased');
  return farm;
}
