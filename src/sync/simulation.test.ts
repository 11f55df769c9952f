import { expect, test } from 'vitest';

import { simulate } from '@/src/testing/simulation/simulate';

const SEEDS = Number(process.env.SEEDS ?? 200);
const FIRST = Number(process.env.FIRST_SEED ?? 1);

test(`three devices converge with no outing lost, revived or doubled, on ${SEEDS} seeds`, { timeout: 0 }, async () => {
  const failures = [];
  for (let seed = FIRST; seed < FIRST + SEEDS; seed += 1) {
    await simulate(seed).catch((error) => failures.push(`seed ${seed}: ${error.message.split('\n')[0]}`));
  }
  expect(failures, `${failures.length} seeds failed`).toEqual([]);
});
