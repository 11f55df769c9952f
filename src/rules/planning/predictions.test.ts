import fc from 'fast-check';
import { expect, test } from 'vitest';

import { dayWithEntries } from '@/src/testing/arbitraries';
import { COWS, entry, everyDay, HEIFERS, IN_YARD, MEADOW, tracked, YARD } from '@/src/testing/fixtures';

import { daysBetween } from '../calendar';
import { predict } from './predictions';
import { blankEntry, gapEnd } from '../forms/entryDefaults';
import { tripKey } from '../herd/outings';

const TODAY = '2027-07-29';
const habits = (entries, changes = {}) => ({
  categories: [tracked(COWS), tracked(HEIFERS)],
  locations: [MEADOW, YARD],
  entries,
  today: TODAY,
  ...changes,
});
const names = (trips) => trips.map(({ category, location }) => `${category.id} ${location.id}`);
const HEIFER = { categoryId: HEIFERS.id };

test('the window is today and the 27 days before, and the same weekday scores double', () => {
  const entries = ['2027-07-01', '2027-07-02', '2027-07-22', '2027-07-29', '2027-07-30'].map((date) => entry(date));
  expect(predict(habits(entries), 5)).toMatchObject([{ score: 1 + 2 + 2 }]);
});

test('fewer than three past entries give no quick actions', () => {
  expect(predict(habits(everyDay('2027-07-27', '2027-07-28')), 2)).toEqual([]);
});

test('ties go to the most recent entry, then to the name', () => {
  const entries = [entry('2027-07-26'), entry('2027-07-27', { ...HEIFER, ...IN_YARD }), entry('2027-07-26', HEIFER)];
  expect(names(predict(habits(entries), 3))).toEqual(['heifers yard', 'cows meadow', 'heifers meadow']);
});

test('offers the three best of what is not archived, whatever the order of entries', () => {
  fc.assert(
    fc.property(dayWithEntries, fc.boolean(), ({ today, entries }, archived) => {
      const given = { today, locations: [MEADOW, { ...YARD, archived }] };
      const scores = new Map();
      for (const e of entries) {
        const age = daysBetween(e.date, today);
        if (age < 0 || age > 27 || (archived && e.locationId === YARD.id)) continue;
        scores.set(tripKey(e), (scores.get(tripKey(e)) ?? 0) + (age % 7 === 0 ? 2 : 1));
      }
      const offered = predict(habits(entries, given), 3);
      expect(offered.map(({ score }) => score)).toEqual([...scores.values()].sort((a, b) => b - a).slice(0, 3));
      for (const trip of offered) expect(trip.score).toBe(scores.get(tripKey(trip)));
      expect(predict(habits([...entries].reverse(), given), 3)).toEqual(offered);
    }),
  );
});

test('the form opens with the last save, and never mixes the categories of two places', () => {
  const together = [entry('2027-07-28'), entry('2027-07-28', HEIFER), entry('2027-07-20', IN_YARD)];
  expect(blankEntry(habits(together), {})).toMatchObject({
    categoryIds: ['cows', 'heifers'],
    locationId: 'meadow',
    first: null,
  });
  const apart = [entry('2027-07-28'), entry('2027-07-28', { ...HEIFER, ...IN_YARD })];
  expect(blankEntry(habits(apart), {})).toMatchObject({ categoryIds: ['heifers'], locationId: 'yard' });
  expect(blankEntry(habits(apart), { categoryIds: ['cows'], date: '2027-07-01', until: '2027-07-16' })).toMatchObject({
    categoryIds: ['cows'],
    locationId: 'meadow',
    extent: 'days',
    last: '2027-07-16',
  });
});

test('an empty day opens with its neighbours’ location, not with a later yard day’s', () => {
  const entries = [entry('2027-06-09'), entry('2027-06-11'), entry('2027-07-28', IN_YARD)];
  expect(blankEntry(habits(entries), { categoryIds: ['cows'], date: '2027-06-10' }).locationId).toBe('meadow');
});

test('forgotten days end before the category’s next entry, or yesterday', () => {
  const entries = [entry('2027-07-10'), entry('2027-07-06', HEIFER)];
  const ends = ['2027-07-04', '2027-07-11'].map((first) => gapEnd(first, ['cows'], entries, TODAY));
  expect(ends).toEqual(['2027-07-09', '2027-07-28']);
});
