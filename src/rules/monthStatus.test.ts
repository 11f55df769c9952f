import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { dayWithEntries } from '@/src/testing/arbitraries';
import { COWS, entry, everyDay, IN_YARD, tracked } from '@/src/testing/fixtures';

import { addDays, dayNumber, daysInMonth, monthNumber, monthOf } from './calendar';
import { monthStatus } from './monthStatus';
import { nextStep } from './nextStep';

const figuresOn = (today, entries, category = tracked(COWS), month = monthOf(today)) =>
  monthStatus({ region: 'valley', category, month, entries, today });
const july = (first, last, changes = {}) =>
  everyDay(addDays('2027-06-30', first), addDays('2027-06-30', last), changes);

describe('the card in July', () => {
  test.each([
    [10, [1, 9], 'on_track', { reachable: true, needed: 17, spare: 5, gap: null }],
    [20, [1, 14], 'at_risk', { reachable: true, needed: 12, spare: 0, gap: null }],
    [20, [7, 20], 'at_risk', { reachable: false, possible: 25, gap: { first: '2027-07-01', last: '2027-07-06' } }],
    [20, [1, 8], 'missed', { reachable: false, possible: 20, gap: { first: '2027-07-09', last: '2027-07-19' } }],
    [28, [1, 27], 'met', null],
    [20, [1, 17], 'at_risk', { reachable: true, needed: 9, spare: 3, gap: null }],
    [20, [1, 18], 'on_track', { reachable: true, needed: 8, spare: 4, gap: null }],
    [20, [1, 13], 'missed', { reachable: false, possible: 25, gap: { first: '2027-07-14', last: '2027-07-19' } }],
  ])('on day %i with days %j', (day, [first, last], status, step) => {
    const today = `2027-07-${day}`;
    const figures = figuresOn(today, july(first, last));
    expect(figures).toMatchObject({ status, achieved: last - first + 1, required: 26, remainingDays: 32 - day });
    expect(nextStep(COWS, figures, today)).toEqual(step);
  });

  test('earlier days are not offered when each has an entry of some kind', () => {
    const figures = figuresOn('2027-07-20', [...july(1, 8), ...july(9, 19, IN_YARD)]);
    expect(nextStep(COWS, figures, '2027-07-20')).toEqual({ reachable: false, possible: 20, gap: null });
  });

  test('a farmer who starts mid-month is offered the days before, even with the minimum in reach', () => {
    const category = tracked({ ...COWS, createdAt: '2027-01-06T08:00:00.000Z' });
    expect(nextStep(category, figuresOn('2027-01-06', [], category), '2027-01-06')?.gap).toEqual({
      first: '2027-01-01',
      last: '2027-01-05',
    });
  });
});

test('yard days with a reason stand beside the count, unless the day counts anyway', () => {
  const entries = [
    ...july(1, 24),
    ...july(24, 31, { ...IN_YARD, reason: 'heavy_rain' }),
    entry('2027-07-31', { ...IN_YARD, id: 'x', reason: 'dry_period' }),
  ];
  expect(figuresOn('2027-08-05', entries, tracked(COWS), '2027-07')).toMatchObject({
    achieved: 24,
    status: 'missed',
    remainingDays: 0,
    reasonDays: { heavy_rain: 7, dry_period: 0 },
  });
});

test('in winter either kind counts, once a day', () => {
  const entries = [...everyDay('2027-01-01', '2027-01-13', IN_YARD), entry('2027-01-02')];
  const figures = figuresOn('2027-01-13', entries);
  expect(figures).toMatchObject({ achieved: 13, status: 'met' });
  expect(figures.marks.slice(0, 2)).toEqual(['exercise_yard', 'both']);
});

test('an entry dated after today is shown, and counts once its day comes', () => {
  const entries = [entry('2027-07-12')];
  expect(figuresOn('2027-07-11', entries)).toMatchObject({ achieved: 0, marks: expect.arrayContaining(['pasture']) });
  expect(figuresOn('2027-07-12', entries).achieved).toBe(1);
});

test.each([
  ['2027-07-10', [1, 10], 'on_track'],
  ['2027-07-10', [1, 9], 'at_risk'],
  ['2027-07-10', [2, 10], 'missed'],
  ['2027-07-31', [1, 31], 'met'],
])('every day, on %s with days %j: %s', (today, [first, last], status) => {
  expect(figuresOn(today, july(first, last, IN_YARD), tracked({ ...COWS, minimums: { 2027: 'daily' } })).status).toBe(
    status,
  );
});

describe('months without a status', () => {
  // 1 July, 00:30 in Zurich.
  const newcomer = { ...COWS, createdAt: '2027-06-30T22:30:00.000Z' };
  test.each([
    ['future', tracked(COWS), '2027-09'],
    ['not_recorded', tracked(newcomer), '2027-06'],
    ['missed', tracked(newcomer), '2027-07'],
    ['missed', tracked(newcomer, '2027-05'), '2027-06'],
    ['not_recorded', tracked(newcomer, '2027-05'), '2027-04'],
    ['archived', tracked({ ...COWS, archived: true }), '2027-07'],
    ['outside_programme', tracked({ ...COWS, countsTowardMinimum: false }), '2027-07'],
  ])('%s (case %#)', (status, category, month) => {
    expect(figuresOn('2027-08-10', july(1, 3), category, month)).toMatchObject({
      status,
      achieved: month === '2027-07' ? 3 : 0,
    });
  });
});

test('agrees with the plain wording of the rule, in any order of entries', () => {
  fc.assert(
    fc.property(dayWithEntries, ({ today, entries }) => {
      const summer = monthNumber(today) >= 5 && monthNumber(today) <= 10;
      const counting = entries.filter(
        (e) =>
          e.categoryId === COWS.id &&
          !e.deleted &&
          monthOf(e.date) === monthOf(today) &&
          e.date <= today &&
          (!summer || e.kind === 'pasture'),
      );
      const achieved = new Set(counting.map(({ date }) => date)).size;
      const required = summer ? 26 : 13;
      const left = daysInMonth(monthOf(today)) - dayNumber(today) + 1;
      const status =
        achieved >= required
          ? 'met'
          : achieved + left < required
            ? 'missed'
            : required - achieved >= left - 3
              ? 'at_risk'
              : 'on_track';
      expect(figuresOn(today, entries)).toMatchObject({ achieved, required, remainingDays: left, status });
      expect(figuresOn(today, [...entries].reverse())).toEqual(figuresOn(today, entries));
    }),
    { numRuns: 300 },
  );
});

test('logging every open day reaches just what the line promises', () => {
  fc.assert(
    fc.property(dayWithEntries, ({ today, entries }) => {
      const step = nextStep(COWS, figuresOn(today, entries), today);
      fc.pre(step !== null);
      const lastDay = `${monthOf(today)}-${daysInMonth(monthOf(today))}`;
      const atEnd = figuresOn(lastDay, [...entries, ...everyDay(today, lastDay)]);
      expect(atEnd.achieved).toBe(step.reachable ? atEnd.required + step.spare : step.possible);
      expect(atEnd.status === 'met').toBe(step.reachable);
    }),
  );
});
