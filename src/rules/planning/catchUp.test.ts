import { expect, test } from 'vitest';

import { COWS, entry, everyDay, exemption, HEIFERS, stay, tracked } from '@/src/testing/fixtures';

import { weekdayOf } from '../calendar';
import { stayedInKey, unrecordedDays } from './catchUp';

// A Thursday.
const TODAY = '2027-01-28';
const HEIFER = { categoryId: HEIFERS.id };
const THRICE_A_WEEK = everyDay('2026-12-01', '2027-01-27').filter(({ date }) => [0, 2, 4].includes(weekdayOf(date)));

const named = (entries, changes = {}, stayedIn = []) =>
  unrecordedDays({ categories: [tracked(COWS, changes), tracked(HEIFERS)], entries, today: TODAY, stayedIn }).map(
    ({ date, categories }) => `${date.slice(8)} ${categories.map(({ id }) => id)}`,
  );

test('cows that go out three times a week raise nothing for Tuesday, but a forgotten Wednesday is named', () => {
  expect([named(THRICE_A_WEEK), named(THRICE_A_WEEK.slice(0, -1))]).toEqual([[], ['27 cows']]);
});

test('daily heifers are named even when the cows are logged', () => {
  expect(named([...THRICE_A_WEEK, ...everyDay('2026-12-01', '2027-01-25', HEIFER)])).toEqual([
    '26 heifers',
    '27 heifers',
  ]);
});

test('two of the last four Wednesdays are enough, and one is not', () => {
  const begun = entry('2026-12-04');
  expect(named([begun, entry('2026-12-30'), entry('2027-01-13')])).toEqual(['27 cows']);
  expect(named([begun, entry('2027-01-20')])).toEqual([]);
});

test('a new farm gets no notice, and in its first week any earlier day will do', () => {
  expect([named([]), named([entry(TODAY)]), named([entry('2027-01-25')])]).toEqual([[], [], ['26 cows', '27 cows']]);
});

test('weeks away from the farm are not held against a habit', () => {
  const exemptions = [exemption('not_on_farm', '2026-12-20', '2027-01-17')];
  const entries = [...everyDay('2026-12-01', '2026-12-19'), ...everyDay('2027-01-18', '2027-01-26')];
  expect(named(entries, { exemptions })).toEqual(['27 cows']);
});

test.each([
  ['an exempt day', { exemptions: [exemption('sickness', '2027-01-27', '2027-01-27')] }, []],
  ['a stay', { stays: [stay('2027-01-01', '2027-01-26')] }, []],
  ['a permanent yard', { minimums: { 2016: 'permanent_yard' } }, []],
  ['"They stayed in"', {}, [stayedInKey(COWS.id, '2027-01-27')]],
])('%s raises nothing, for that category alone', (_what, changes, stayedIn) => {
  const entries = [...everyDay('2027-01-01', '2027-01-26'), ...everyDay('2027-01-01', '2027-01-26', HEIFER)];
  expect(named(entries, changes, stayedIn)).toEqual(['27 heifers']);
});
