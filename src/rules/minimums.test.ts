import { expect, test } from 'vitest';

import { enrol, minimumFor, schemeIn } from './minimums';

test.each([
  ['valley', 'standard', '2027-04', 13, false],
  ['valley', 'standard', '2027-05', 26, true],
  ['valley', 'standard', '2027-10', 26, true],
  ['valley', 'standard', '2027-11', 13, false],
  ['mountain', 'standard', '2026-05', 26, true],
  ['mountain', 'standard', '2026-10', 26, true],
  ['mountain', 'standard', '2027-05', 13, false],
  ['mountain', 'standard', '2027-06', 26, true],
  ['mountain', 'standard', '2027-09', 26, true],
  ['mountain', 'standard', '2027-10', 13, false],
  ['valley', 'pasture_contribution', '2027-01', 22, false],
  ['valley', 'pasture_contribution', '2027-07', 26, true],
  ['mountain', 'pasture_contribution', '2027-10', 22, false],
  ['valley', 'daily', '2027-07', 31, false],
  ['valley', 'daily', '2028-02', 29, false],
] as const)('%s, %s, %s: %i days, pasture only: %s', (region, scheme, month, required, pastureOnly) => {
  expect(minimumFor(region, { minimums: { 2026: scheme } }, month)).toMatchObject({ required, pastureOnly });
});

test('each year takes the latest choice up to it, and earlier years the first', () => {
  const minimums = { 2026: 'daily', 2028: 'pasture_contribution' } as const;
  expect([2020, 2026, 2027, 2028, 2040].map((year) => schemeIn(minimums, year))).toEqual([
    'daily',
    'daily',
    'daily',
    'pasture_contribution',
    'pasture_contribution',
  ]);
});

test('a change applies from the current year and leaves the past alone', () => {
  expect(enrol({ 2026: 'standard' }, 2028, 'pasture_contribution')).toEqual({
    2026: 'standard',
    2028: 'pasture_contribution',
  });
  expect(enrol({ 2026: 'standard' }, 2028, 'standard')).toEqual({ 2026: 'standard' });
  expect(enrol({}, 2027, 'standard')).toEqual({ 2027: 'standard' });
});

test('a change in the year of the first choice replaces it, except for earlier years that have entries', () => {
  expect(enrol({ 2027: 'standard' }, 2027, 'pasture_contribution')).toEqual({ 2027: 'pasture_contribution' });
  expect(enrol({ 2027: 'standard' }, 2027, 'pasture_contribution', 2025)).toEqual({
    2025: 'standard',
    2027: 'pasture_contribution',
  });
});
