import { expect, test } from 'vitest';

import { failingSeeds } from '@/src/testing/seeds';
import { simulate } from '@/src/testing/simulation/simulate';

test(
  'three devices converge with no outing lost, revived or doubled, and the right verdicts',
  { timeout: 0 },
  async () => {
    expect(await failingSeeds(200, simulate)).toEqual([]);
  },
);
