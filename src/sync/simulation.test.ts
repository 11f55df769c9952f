import { expect, test } from 'vitest';

import { simulate } from '@/src/testing/simulation/simulate';

const SEEDS = Number(process.env.SEEDS ?? 200);

test(`three devices converge with no outing lost and no delete undone, on ${SEEDS} seeds`, { timeout: 0 }, async () => {
  const failures = [];
  for (let seed = 1; seed <= SEEDS; seed += 1) {
    await simulate(seed).catch((error) => failures.push(`seed ${seed}: ${error.message.split('\n')[0]}`));
  }
  expect(failures, `${failures.length} seeds failed`).toEqual([]);
});
