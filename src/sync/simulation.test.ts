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

test('a device that had half the farm when the server lost it is whole again once another has sent all', () =>
  expect(simulate(830_683)).resolves.toBeUndefined());
