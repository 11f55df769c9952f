import { expect, test } from 'vitest';

import {
  COWS,
  entry,
  everyDay,
  exemption,
  HEIFERS,
  IN_YARD,
  location,
  MEADOW,
  stay,
  tracked,
  YARD,
} from '@/src/testing/fixtures';

import { dayRows, repeatOf } from './dayPlan';

const TODAY = '2027-07-20';
const HEIFER = { categoryId: HEIFERS.id };
const NIGHT = location('night', 'Night pasture');
const RAIN = { ...IN_YARD, reason: 'heavy_rain' };

const rowsOf = (entries, { cows = {}, locations = [MEADOW, NIGHT, YARD], date = TODAY } = {}) =>
  dayRows({ region: 'valley', categories: [tracked(COWS, cows), tracked(HEIFERS)], locations, entries, date });
const words = (legs) =>
  legs.map(({ locationId, reason }) => [locationId, reason].filter(Boolean).join(' ')).join(' + ');
const repeated = (...given) => {
  const repeat = repeatOf(rowsOf(...given), given[1]?.date ?? TODAY);
  return repeat && [repeat.from, ...repeat.rows.map(({ category, legs }) => `${category.id}: ${words(legs)}`)];
};

test('a row has the day and night pasture of its last day out, and its last pastures and yard from before a rain day', () => {
  const entries = [
    entry('2027-07-18', { start: '07:00' }),
    entry('2027-07-18', { locationId: 'night', start: '19:00' }),
    entry('2027-07-19', RAIN),
  ];
  const [cows, heifers] = rowsOf(entries);
  expect(['usual', 'pasture', 'yard', 'rain'].map(cows.legsFor).map(words)).toEqual([
    'yard heavy_rain',
    'meadow + night',
    'yard',
    'yard heavy_rain',
  ]);
  expect([heifers.legsFor('usual'), words(heifers.legsFor('rain'))]).toEqual([[], 'yard heavy_rain']);
});

test('a row that is logged, exempt or on a stay says so', () => {
  const stateWith = (cows, entries = []) => rowsOf(entries, { cows })[0].state;
  expect([
    stateWith({}, [entry(TODAY)]),
    stateWith({ exemptions: [exemption('order', TODAY, TODAY)] }),
    stateWith({ stays: [stay('2027-07-01', '2027-07-10')] }),
  ]).toEqual(['logged', 'exempt', 'stay']);
});

test('the main button repeats the farm’s last day out, for the categories that are still open', () => {
  const entries = [
    entry('2027-07-16'),
    entry('2027-07-17'),
    entry('2027-07-17', { id: 'again' }),
    entry('2027-07-17', HEIFER),
  ];
  expect(repeated(entries)).toEqual(['2027-07-17', 'cows: meadow', 'heifers: meadow']);
  expect(repeated([...entries, entry(TODAY, IN_YARD)])).toEqual(['2027-07-17', 'heifers: meadow']);
  expect(repeated([...entries, entry('2027-07-19')])).toEqual(['2027-07-19', 'cows: meadow']);
  expect(repeated(entries, { cows: { archived: true } })).toEqual(['2027-07-17', 'heifers: meadow']);
  expect(repeated(entries, { locations: [{ ...MEADOW, archived: true }, YARD] })).toBeNull();
});

test('it repeats a reason, but not into a month that needs none, nor the dry period past ten days', () => {
  const dry = (first) => everyDay(first, '2027-07-19', { ...IN_YARD, reason: 'dry_period' });
  expect(repeated([entry('2027-07-19', RAIN)])[1]).toBe('cows: yard heavy_rain');
  expect(repeated([entry('2027-10-31', RAIN)], { date: '2027-11-01' })[1]).toBe('cows: yard');
  expect([repeated(dry('2027-07-11'))[1], repeated(dry('2027-07-10'))[1]]).toEqual([
    'cows: yard dry_period',
    'cows: yard',
  ]);
});
