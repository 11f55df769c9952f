import type { FarmValues } from '@/src/rules/forms/forms';

import type { Command } from '../journal';
import { requireFarm } from './guards';

export const createFarm =
  (values: FarmValues): Command<void> =>
  (draft) =>
    draft.edit('farm', { id: draft.freshId(), createdAt: draft.now, ...draft.head.farm, ...values });

export const changeFarm =
  (changes: Partial<FarmValues>): Command<void> =>
  (draft) => {
    const farm = requireFarm(draft);
    if (Object.keys(changes).length > 0) draft.edit('farm', { ...farm, ...changes });
  };
