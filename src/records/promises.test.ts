import { expect, test } from 'vitest';

import { liveHistory } from '@/src/testing/histories/history';
import { failingSeeds } from '@/src/testing/seeds';

test('the journal keeps its five promises through seeded histories of every command', { timeout: 0 }, async () => {
  expect(await failingSeeds(200, liveHistory)).toEqual([]);
});
