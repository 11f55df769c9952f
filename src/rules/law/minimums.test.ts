import { expect, test } from 'vitest';

import { farmOn } from '@/src/testing/farmView';
import { COWS } from '@/src/testing/fixtures';

import { minimumFor, neighboursOf, schemeIn, schemesOffered, turningYears } from './minimums';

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
  expect(minimumFor(region, { species: 'cattle', minimums: { 2026: scheme } }, month)).toMatchObject({
    base: required,
    pastureOnly,
  });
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

test.each([
  ['pigs', 'daily', 'valley', '2027-07', false],
  ['poultry', 'daily', 'valley', '2027-07', true],
  ['poultry', 'daily', 'valley', '2027-04', false],
  ['poultry', 'daily', 'mountain', '2027-05', true],
  ['poultry', 'daily', 'mountain', '2027-10', true],
  ['poultry', 'daily_pasture', 'valley', '2027-01', true],
  ['cattle', 'none', 'valley', '2027-07', false],
  ['cattle', 'permanent_yard', 'valley', '2027-07', false],
])('%s on %s, %s, %s: pasture only: %s', (species, scheme, region, month, pastureOnly) => {
  expect(minimumFor(region, { species, minimums: { 2026: scheme } }, month).pastureOnly).toBe(pastureOnly);
});

test('pigs and poultry start with every day, and all others with the standard', () => {
  expect(['pigs', 'poultry', 'cattle', 'goats', 'other'].map((species) => schemesOffered(species)[0])).toEqual([
    ...['daily', 'daily'],
    ...['standard', 'standard', 'standard'],
  ]);
});

test.each([
  [{ 2026: 'standard' }, { 2028: 'none' }, 2026, { 2026: 'standard', 2028: 'none' }],
  [{ 2026: 'none' }, { 2028: 'daily' }, 2026, { 2026: 'none', 2028: 'daily' }],
  [{ 2026: 'standard' }, { 2028: 'standard' }, 2026, { 2026: 'standard' }],
  [{ 2028: 'standard' }, { 2028: 'none' }, 2028, { 2028: 'none' }],
  [{ 2028: 'standard' }, { 2028: 'none' }, 2025, { 2025: 'standard', 2028: 'none' }],
  [{ 2026: 'standard' }, { 2027: 'none' }, 2026, { 2026: 'standard', 2027: 'none', 2028: 'standard' }],
  [{ 2028: 'standard' }, { 2025: 'none' }, 2025, { 2025: 'none', 2026: 'standard' }],
])('in 2028, %j with %j and records from %i changes no other year', (minimums, chosen, firstYear, expected) => {
  expect(turningYears({ ...minimums, ...neighboursOf(minimums, chosen, firstYear, 2028), ...chosen })).toEqual(
    expected,
  );
});

test('a format 1 category that did not count has no minimum in any year', () => {
  const minimums = { 2025: 'standard', 2026: 'pasture_contribution' };
  const [{ category }] = farmOn('2027-07-20', {
    categories: [{ ...COWS, minimums, countsTowardMinimum: false }],
  }).herds;
  expect([2020, 2026, 2030].map((year) => schemeIn(category.minimums, year))).toEqual(['none', 'none', 'none']);
});
