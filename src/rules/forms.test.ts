import { describe, expect, test } from 'vitest';

import { COWS } from '@/src/testing/fixtures';

import { categoryForm, entryForm, farmForm, locationForm } from './forms';
import { freeEntriesLeft, exceedsFreeTier } from './limits';
import { withLabels } from './names';
import { expandPlan } from './outings';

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
};
const LOCATION = { name: 'Alp', type: 'alpine_pasture', altitudeM: '1850', areaAres: '', note: '', archived: false };
const ENTRY = {
  first: null,
  last: null,
  severalDays: false,
  categoryIds: ['c'],
  locationId: 'l',
  kind: null,
  reason: null,
  start: '',
  end: '',
  note: '',
};

describe('names', () => {
  test.each([' kühe ', 'KÜHE', 'Ku\u0308he', 'GROSSVIEH'])('"%s" is taken', (name) => {
    expect(problems(categoryForm(['Kühe', 'Großvieh']), { ...CATEGORY, name })).toEqual({ name: 'nameTaken' });
  });

  test('have a length', () => {
    expect(problems(categoryForm([]), { ...CATEGORY, name: 'x'.repeat(61) })).toEqual({ name: 'nameTooLong' });
    expect(problems(farmForm, { name: '  ', region: 'valley' })).toEqual({ name: 'nameMissing' });
    expect(problems(farmForm, { name: 'x'.repeat(80), region: 'valley' })).toEqual({});
    expect(problems(farmForm, { name: 'x'.repeat(81), region: 'valley' })).toEqual({ name: 'farmNameTooLong' });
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
  expect(problems(categoryForm([]), { ...CATEGORY, name: '', headCount: '2.5', scheme: null })).toEqual({
    name: 'nameMissing',
    headCount: 'headCount',
    scheme: 'schemeMissing',
  });
});

describe('the entry form on 20 July 2027', () => {
  const form = (keptDate?) => entryForm(() => '2027-07-20', keptDate);
  test.each([
    [{}, {}],
    [{ first: '2027-07-21' }, { first: 'dateInFuture' }],
    [{ first: '2017-07-20' }, {}],
    [{ first: '2017-07-19' }, { first: 'dateTooOld' }],
    [{ first: '' }, { first: 'dateInvalid' }],
    [{ severalDays: true, first: '2026-07-20' }, {}],
    [{ severalDays: true, first: '2026-07-19' }, { last: 'spanTooLong' }],
    [{ severalDays: true, first: '2027-07-10', last: '2027-07-09' }, { last: 'lastBeforeFirst' }],
    [{ severalDays: true, last: '2027-07-21' }, { last: 'dateInFuture' }],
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

test('over several days, a reason stays only in the pasture month', () => {
  const plan = {
    categories: [COWS],
    first: '2027-10-31',
    last: '2027-11-01',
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
