import { describe, expect, test } from 'vitest';

import { category, COWS, location, MEADOW, YARD } from '@/src/testing/fixtures';

import { withLabels } from '../herd/names';
import { expandPlan } from '../herd/outings';
import { absenceWithout } from '../herd/presence';
import { lawfulDaysExceeded } from '../law/exemptions';
import { exceedsFreeTier, freeEntriesLeft } from '../limits';
import { entryForm } from './entryForm';
import { exemptionForm } from './exemptionForm';
import { categoryForm, farmForm, locationForm } from './forms';

const problems = (schema, input) =>
  Object.fromEntries((schema.safeParse(input).error?.issues ?? []).map(({ path, message }) => [path[0], message]));

const CATEGORY = {
  name: 'Cows',
  species: 'cattle',
  headCount: '',
  countsTowardMinimum: true,
  scheme: 'standard',
  colour: '#112233',
  archived: false,
  pastMinimums: {},
  tethered: false,
  onPaper: false,
  since: null,
  movedOn: null,
};
const HENS = category('hens', 'Hens', { species: 'poultry', minimums: { 2016: 'daily' } });
const today = () => '2027-07-20';
const LOCATION = { name: 'Alp', type: 'alpine_pasture', altitudeM: '1850', areaAres: '', note: '', archived: false };
const ENTRY = {
  first: null,
  last: null,
  extent: 'day',
  weekdays: [0, 1, 2, 3, 4, 5, 6],
  alsoLogged: false,
  categoryIds: [COWS.id],
  locationId: MEADOW.id,
  kind: null,
  reason: null,
  start: '',
  end: '',
  note: '',
};

describe('names', () => {
  test.each([' kühe ', 'KÜHE', 'Ku\u0308he', 'GROSSVIEH'])('"%s" is taken', (name) => {
    expect(problems(categoryForm(['Kühe', 'Großvieh'], today), { ...CATEGORY, name })).toEqual({ name: 'nameTaken' });
  });

  test('have a length', () => {
    expect(problems(categoryForm([], today), { ...CATEGORY, name: 'x'.repeat(61) })).toEqual({ name: 'nameTooLong' });
    expect(problems(farmForm, { name: '  ', region: 'valley', number: '' })).toEqual({ name: 'nameMissing' });
    expect(problems(farmForm, { name: 'x'.repeat(80), region: 'valley', number: '' })).toEqual({});
    expect(problems(farmForm, { name: 'x'.repeat(81), region: 'valley', number: '' })).toEqual({
      name: 'farmNameTooLong',
    });
  });

  test('equal ones from sync get a number that no other has', () => {
    const labels = withLabels(['Cows', 'cows', 'Cows (2)', 'Cows'].map((name) => ({ name }))).map(({ label }) => label);
    expect(labels).toEqual(['Cows', 'cows (3)', 'Cows (2)', 'Cows (4)']);
  });
});

describe('numbers', () => {
  test.each([
    ["1'850", 1850],
    ['1’850', 1850],
    ['1 850', 1850],
    [' 0 ', 0],
    ['4500', 4500],
  ])('altitude "%s"', (altitudeM, value) => {
    expect(locationForm([]).parse({ ...LOCATION, altitudeM }).altitudeM).toBe(value);
  });

  test.each(['', '4501', '-1', '1.850', '620,5', '1e3', "18'50", 'hoch'])('altitude "%s" is refused', (altitudeM) => {
    expect(problems(locationForm([]), { ...LOCATION, altitudeM })).toEqual({ altitudeM: 'altitude' });
  });

  test.each([
    ['12,5', 12.5],
    ['12.5', 12.5],
    ["1'200,25", 1200.25],
    ['', null],
  ])('area "%s"', (areaAres, value) => {
    expect(locationForm([]).parse({ ...LOCATION, areaAres }).areaAres).toBe(value);
  });

  test('an area that could mean two things is refused', () => {
    expect(problems(locationForm([]), { ...LOCATION, areaAres: '1,200' })).toEqual({ areaAres: 'area' });
  });
});

test('every invalid field of a category is reported at once', () => {
  expect(problems(categoryForm([], today), { ...CATEGORY, name: '', headCount: '2.5', since: '2027-07-21' })).toEqual({
    name: 'nameMissing',
    headCount: 'headCount',
    since: 'dateInFuture',
  });
});

describe('the entry form on 20 July 2027', () => {
  const form = (keptDate?) =>
    entryForm(() => ({
      region: 'valley',
      categories: [COWS, HENS],
      locations: [MEADOW, YARD, location('wood', 'Wood', { type: 'other' })],
      today: today(),
      keptDate,
    }));
  test.each([
    [{}, {}],
    [{ first: '2027-07-21' }, { first: 'dateInFuture' }],
    [{ first: '2017-07-20' }, {}],
    [{ first: '2017-07-19' }, { first: 'dateTooOld' }],
    [{ first: '' }, { first: 'dateInvalid' }],
    [{ extent: 'days', first: '2026-07-20' }, {}],
    [{ extent: 'days', first: '2026-07-19' }, { last: 'spanTooLong' }],
    [{ extent: 'days', first: '2027-07-10', last: '2027-07-09' }, { last: 'lastBeforeFirst' }],
    [{ extent: 'days', last: '2027-07-21' }, { last: 'dateInFuture' }],
    [{ extent: 'days', first: '2027-07-19', weekdays: [4] }, { weekdays: 'weekdayMissing' }],
    [{ locationId: 'deleted meanwhile' }, { locationId: 'locationMissing' }],
    [{ extent: 'days', first: '2027-04-25', last: '2027-06-05', locationId: 'wood' }, { kind: 'kindMissing' }],
    [{ extent: 'days', first: '2027-04-25', last: '2027-06-05', locationId: 'wood', kind: 'pasture' }, {}],
    [{ extent: 'stay', categoryIds: [COWS.id, HENS.id] }, { extent: 'stayUnfit' }],
    [{ locationId: YARD.id, reason: 'dry_period' }, {}],
    [{ locationId: YARD.id, reason: 'dry_period', categoryIds: [HENS.id] }, { reason: 'reasonUnfit' }],
    [{ start: '19:00', end: '06:00' }, { end: 'endBeforeStart' }],
    [{ start: '07:00', end: '07:00' }, { end: 'endBeforeStart' }],
    [{ start: '19:00' }, {}],
    [{ start: '?', end: '16:00' }, { start: 'timeInvalid' }],
    [
      { categoryIds: [], locationId: '', note: 'x'.repeat(501), first: '2030-01-01' },
      { categoryIds: 'categoryMissing', locationId: 'locationMissing', note: 'noteTooLong', first: 'dateInFuture' },
    ],
  ])('case %#', (changes, expected) => {
    expect(problems(form(), { ...ENTRY, ...changes })).toEqual(expected);
  });

  test('an entry older than ten years can still be edited', () => {
    expect(problems(form('2015-06-01'), { ...ENTRY, first: '2015-06-01' })).toEqual({});
  });
});

test.each([
  [{}, {}],
  [{ last: '2027-08-30' }, {}],
  [{ last: '2027-07-09' }, { last: 'lastBeforeFirst' }],
  [{ last: '2207-07-16' }, { last: 'dateTooFar' }],
  [{ last: '' }, { last: 'dateInvalid' }],
  [{ last: '', reason: 'not_on_farm' }, {}],
  [
    { first: '', last: '', reason: 'not_on_farm' },
    { first: 'dateInvalid', last: 'dateInvalid' },
  ],
  [{ reason: 'weather', note: 'Snow' }, { reason: 'reasonUnfit' }],
  [{ reason: 'weather', categoryIds: [HENS.id], note: 'Snow' }, {}],
  [{ reason: 'age', categoryIds: [HENS.id] }, { note: 'noteMissing' }],
  [{ reason: 'birth', categoryIds: [COWS.id, HENS.id] }, { reason: 'reasonUnfit' }],
  [
    { reason: null, categoryIds: [] },
    { reason: 'groundMissing', categoryIds: 'categoryMissing' },
  ],
])('an exemption with %j', (changes, expected) => {
  const input = { categoryIds: [COWS.id], reason: 'order', first: '2027-07-10', last: '2027-07-16', note: '' };
  expect(problems(exemptionForm([COWS, HENS], today), { ...input, ...changes })).toEqual(expected);
});

test.each([
  ['birth', 'cattle', '2027-07-21', null],
  ['birth', 'cattle', '2027-07-22', 21],
  ['birth', 'pigs', '2027-07-06', 5],
  ['mating', 'pigs', '2027-07-10', null],
  ['mating', 'pigs', '2027-07-11', 10],
  ['sickness', 'cattle', '2027-12-31', null],
])('%s of %s from 1 July to %s passes the law’s limit: %s', (reason, species, last, most) => {
  expect(lawfulDaysExceeded({ reason, first: '2027-07-01', last }, species)).toBe(most);
});

test.each([
  [[null, '2027-07-31'], { first: null, last: '2027-07-09' }],
  [['2027-07-01', null], { first: '2027-07-13', last: null }],
])('outings on 10–12 July move the absence %j', ([first, last], rest) => {
  expect(absenceWithout({ first, last }, { first: '2027-07-10', last: '2027-07-12' })).toEqual(rest);
});

test('over several days, a reason stays only in the pasture month', () => {
  const plan = {
    categories: [COWS],
    dates: ['2027-10-31', '2027-11-01'],
    locationId: 'yard',
    kind: 'exercise_yard',
    reason: 'heavy_rain',
    start: null,
    end: null,
    note: null,
  };
  expect(expandPlan('valley', plan).map(({ reason }) => reason)).toEqual(['heavy_rain', null]);
});

test('the free tier holds 150 entries, and says so from 120 on', () => {
  expect([
    exceedsFreeTier('entries', 149, 1, false),
    exceedsFreeTier('entries', 149, 2, false),
    exceedsFreeTier('entries', 900, 2, true),
  ]).toEqual([false, true, false]);
  expect([119, 120, 400].map((entries) => freeEntriesLeft(entries, false))).toEqual([null, 30, 0]);
});
