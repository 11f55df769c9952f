import type { FarmValues } from '@/src/rules/forms/forms';

import type { Draft } from '../draft';
import { THE_FARM } from '../facts';
import type { Command } from '../journal';
import { requireFarm } from './guards';

function writeFacts(draft: Draft, { region, number }: Partial<FarmValues>): void {
  if (region !== undefined) draft.state('region', THE_FARM, region);
  if (number !== undefined) draft.state('number', THE_FARM, number);
}

export const createFarm =
  ({ name, ...facts }: FarmValues): Command<void> =>
  (draft) => {
    draft.edit('farm', { id: draft.freshId(), createdAt: draft.now, ...draft.head.farm, name });
    writeFacts(draft, facts);
  };

export const changeFarm =
  ({ name, ...facts }: Partial<FarmValues>): Command<void> =>
  (draft) => {
    const farm = requireFarm(draft);
    if (name !== undefined) draft.edit('farm', { ...farm, name });
    writeFacts(draft, facts);
  };
