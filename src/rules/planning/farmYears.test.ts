import { expect, test } from 'vitest';

import { fiveFarms, YEAR } from '@/src/testing/farmYears/farms';
import { liveYear } from '@/src/testing/farmYears/liveYear';

const first = Number(process.env.FIRST_SEED ?? 1);
const farmsOf = (seed) => Object.entries(fiveFarms(seed)).map(([name, farm]) => [name, seed, farm]);

test.each([first, first + 1].flatMap(farmsOf))(
  'a year on the %s ends with a true journal, seed %i',
  async (_name, _seed, farm) => {
    const year = await liveYear(farm);
    expect(year).toMatchObject({ invented: [], missedUnnamed: [], missedUnwarned: [] });
    expect(year.needlessQuestions.length).toBeLessThanOrEqual(12);
    expect(year.wrongOffers).toBeLessThan(year.offers / 2);
  },
);

test.each(farmsOf(first))(
  'the %s, logged every evening, sees no warning of a broken rule, seed %i',
  async (_name, _seed, farm) => {
    const { warnings, turnedMissed } = await liveYear({ ...farm, visits: new Set(YEAR) });
    expect([turnedMissed, warnings.tether, warnings.lastMonth]).toEqual([[], undefined, undefined]);
    expect(warnings.newSeason ?? 0).toBeLessThanOrEqual(7);
  },
);
