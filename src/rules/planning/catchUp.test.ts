import { expect, test } from 'vitest';

import { farmOn } from '@/src/testing/farmView';
import { entry, everyDay, IN_YARD, stay, stayedIn } from '@/src/testing/fixtures';

import { runsOf } from '../calendar';
import { daysToCatchUp, usualPlaces } from './catchUp';

const listed = (farm, wholeMonth = false) =>
  runsOf([...daysToCatchUp(farm, wholeMonth ? farm.today.slice(0, 7) : null).keys()]).map(
    ({ first, last }) => `${first}..${last}`,
  );
const placesOn = (farm, date) =>
  usualPlaces(farm, daysToCatchUp(farm, null).get(date)[0]).map(({ locationId }) => locationId);

test('it lists the whole gap across a month’s end, and not a day on which they stayed in', () => {
  const farm = farmOn('2027-07-12', {
    entries: everyDay('2027-06-01', '2027-06-20'),
    stayedIn: [stayedIn('2027-07-11')],
  });
  expect([listed(farm), listed(farm, true)]).toEqual(Array(2).fill(['2027-06-21..2027-07-10']));
});

test('for a journal that begins mid-month it lists the days from the 1st, none of them usual', () => {
  const farm = farmOn('2027-07-12', { entries: [entry('2027-07-11')] });
  expect([listed(farm), listed(farm, true)]).toEqual([[], ['2027-07-01..2027-07-10']]);
  expect([...daysToCatchUp(farm, farm.today.slice(0, 7)).values()].flat().some(({ open }) => open)).toBe(false);
});

test('it lists at most 366 days', () => {
  expect(listed(farmOn('2027-07-12', { entries: [entry('2024-01-01')] }))).toEqual(['2026-07-11..2027-07-11']);
});

test('the usual places are those of the last day that was no rain day, where they count and still hold', () => {
  const rainLast = [entry('2027-06-19'), entry('2027-06-20', { ...IN_YARD, reason: 'heavy_rain' })];
  const spring = farmOn('2027-05-10', { entries: [entry('2027-04-20', IN_YARD)] });
  const down = farmOn('2027-07-12', {
    entries: [entry('2027-06-20')],
    stays: [stay('2027-06-20', '2027-06-20', { last: '2027-06-20' })],
  });
  expect([
    placesOn(farmOn('2027-07-12', { entries: rainLast }), '2027-07-01'),
    placesOn(spring, '2027-04-30'),
    placesOn(spring, '2027-05-01'),
    placesOn(down, '2027-06-21'),
  ]).toEqual([['meadow'], ['yard'], [], []]);
});
