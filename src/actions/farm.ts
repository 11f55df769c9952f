import { changeFarm, createFarm } from '@/src/records/commands/farm';
import { journal } from '@/src/records/deviceJournal';
import { changedFields } from '@/src/rules/forms/changes';
import type { FarmValues } from '@/src/rules/forms/forms';

export const setUpFarm = (values: FarmValues): Promise<void> => journal.run(createFarm(values));

export const storeFarm = (opened: FarmValues, saved: FarmValues): Promise<void> =>
  journal.run(changeFarm(changedFields(opened, saved)));
