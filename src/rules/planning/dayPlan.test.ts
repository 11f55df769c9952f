import { expect, test } from 'vitest';

import { farmOn } from '@/src/testing/farmView';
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
  stayedIn,
  YARD,
} from '@/src/testing/fixtures';

import { dayRows, legsFor, repeatOf } from './dayPlan';
import { placeAfter } from './places';

const TODAY = '2027-07-20';
const HEIFER = { categoryId: HEIFERS.id };
const AT_NIGHT = { locationId: 'night', start: '19:00' };
const RAIN = { ...IN_YARD, reason: 'heavy_rain' };
const DRY = { ...IN_YARD, reason: 'dry_period' };
const PLACES = [MEADOW, location('night', 'Night pasture'), location('alp', 'Alp'), YARD];

const farmOf = (entries, { date = TODAY, ...more } = {}) =>
  farmOn(date, { categories: [COWS, HEIFERS], locations: PLACES, entries, ...more });
const words = (legs) =>
  legs.map(({ locationId, reason }) => [locationId, reason].filter(Boolean).join(' ')).join(' + ');
function offered(entries, more?) {
  const farm = farmOf(entries, more);
  const { rows, inDoubt } = repeatOf(dayRows(farm, farm.today), farm.today);
  return [
    ...rows.map(({ category, legs }) => `${category.id}: ${words(legs)}`),
    ...inDoubt.map(({ category, misgiving }) => `${category.id}? ${misgiving}`),
  ].join(', ');
}
const fills = (farm, herd) =>
  ['usual', 'pasture', 'yard', 'rain'].map((fill) => words(legsFor(farm, farm.herds[herd], TODAY, fill)));

test('a row has its own last places, and of the farm’s only the last or only yard', () => {
  const farm = farmOf([entry('2027-07-18'), entry('2027-07-18', AT_NIGHT), entry('2027-07-19', RAIN)]);
  expect(fills(farm, 0)).toEqual(['yard heavy_rain', 'meadow + night', 'yard', 'yard heavy_rain']);
  expect(fills(farm, 1)).toEqual(['', '', 'yard', 'yard heavy_rain']);
  expect(fills(farmOf([], { locations: [...PLACES, { ...YARD, id: 'run', name: 'Run' }] }), 1)).toEqual([
    '',
    '',
    '',
    '',
  ]);
});

test('a row that is logged, stayed in, exempt or on a stay says so', () => {
  const stateWith = (more, entries = []) => dayRows(farmOf(entries, more), TODAY)[0].state;
  expect([
    stateWith({}, [entry(TODAY)]),
    stateWith({ stayedIn: [stayedIn(TODAY)] }),
    stateWith({ exemptions: [exemption('order', TODAY, TODAY)] }),
    stateWith({ stays: [stay('2027-07-01', '2027-07-10')] }),
  ]).toEqual(['logged', 'stayed_in', 'exempt', 'stay']);
});

const dayAndNight = (date) => [entry(date), entry(date, AT_NIGHT)];
const MON_WED_FRI = ['04', '06', '08', '11', '13', '15'].map((day) => entry(`2027-01-${day}`, IN_YARD));

test.each([
  [
    'each category’s last day out',
    [entry('2027-07-19'), entry('2027-07-17', HEIFER)],
    {},
    'cows: meadow, heifers: meadow',
  ],
  ['not one that is logged', [entry(TODAY), entry('2027-07-19', HEIFER)], {}, 'heifers: meadow'],
  [
    'one that is back from a sickness',
    [entry('2027-07-10'), entry(TODAY, HEIFER)],
    { exemptions: [exemption('sickness', '2027-07-11', '2027-07-19')] },
    'cows: meadow',
  ],
  ['one rain day', [entry('2027-07-18'), entry('2027-07-19', RAIN)], {}, 'cows: yard heavy_rain'],
  ['not two', everyDay('2027-07-18', '2027-07-19', RAIN), {}, 'cows? heavy_rain'],
  [
    'no reason into a month that needs none',
    everyDay('2027-10-30', '2027-10-31', RAIN),
    { date: '2027-11-01' },
    'cows: yard',
  ],
  ['nine days of the dry period', everyDay('2027-07-11', '2027-07-19', DRY), {}, 'cows: yard dry_period'],
  ['not ten', everyDay('2027-07-10', '2027-07-19', DRY), {}, 'cows? dry_period'],
  ['not the yard into May', [entry('2027-04-30', IN_YARD)], { date: '2027-05-01' }, 'cows? season'],
  [
    'not a stay that has ended',
    [entry('2027-07-19')],
    { stays: [stay('2027-07-01', '2027-07-19', { last: '2027-07-19' })] },
    'cows? stay_ended',
  ],
  [
    'not a day before an absence',
    [entry('2027-07-01')],
    { exemptions: [exemption('not_on_farm', '2027-07-02', '2027-07-19')] },
    'cows? back',
  ],
  ['not a move at midday', [entry('2027-07-18'), ...dayAndNight('2027-07-19')], {}, 'cows? moved'],
  ['a day and a night pasture', ['2027-07-18', '2027-07-19'].flatMap(dayAndNight), {}, 'cows: meadow + night'],
  [
    'not an archived location',
    [entry('2027-07-19')],
    { locations: [{ ...MEADOW, archived: true }] },
    'cows? place_gone',
  ],
  ['a usual weekday', MON_WED_FRI, { date: '2027-01-18' }, 'cows: yard'],
  ['no other weekday', MON_WED_FRI, { date: '2027-01-16' }, ''],
  [
    'not a category with no minimum that was last logged long ago',
    [entry('2027-06-01')],
    { categories: [{ ...COWS, minimums: { 2016: 'none' } }] },
    '',
  ],
])('the main button repeats %s', (_what, entries, more, expected) => {
  expect(offered(entries, more)).toBe(expected);
});

test('the place that followed last time is found, also beside a night pasture and past a rain day', () => {
  const leg = { locationId: MEADOW.id, kind: 'pasture' };
  const entries = [
    ...dayAndNight('2027-07-01'),
    entry('2027-07-02', RAIN),
    entry('2027-07-03', AT_NIGHT),
    entry('2027-07-03', { locationId: 'alp' }),
    ...dayAndNight('2027-07-04'),
  ];
  expect([placeAfter(entries, leg), placeAfter(entries.slice(0, 3), leg)]).toEqual(['alp', undefined]);
});
