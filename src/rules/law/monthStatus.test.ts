import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { dayWithEntries, dayWithHerd } from '@/src/testing/arbitraries';
import { monthDaysOf } from '@/src/testing/farmView';
import { COWS, entry, everyDay, exemption, IN_YARD, stay, tracked } from '@/src/testing/fixtures';

import { addDays, dayNumber, daysInMonth, monthNumber, monthOf } from '../calendar';
import { monthStatus } from './monthStatus';
import { nextStep, wantsEarlierDays } from '../planning/nextStep';

const figuresOn = (today, entries, category = tracked(COWS), month = monthOf(today)) =>
  monthStatus({ region: 'valley', category, month, days: monthDaysOf(entries, category.id, month), today });
const july = (first, last, changes = {}) =>
  everyDay(addDays('2027-06-30', first), addDays('2027-06-30', last), changes);

const herd = (changes, ...exemptions) => tracked({ ...COWS, ...changes }, { exemptions });
const RAIN = { ...IN_YARD, reason: 'heavy_rain' };
const HENS = { species: 'poultry', minimums: { 2027: 'daily' } };
const JUNE = everyDay('2027-06-01', '2027-06-22');
const BOUGHT = herd({}, exemption('not_on_farm', null, '2027-09-17'));
const SOLD = herd({ archived: true }, exemption('not_on_farm', '2027-08-13', null));

test.each([
  [
    'rain days',
    herd({}),
    [...JUNE, ...everyDay('2027-06-23', '2027-06-30', RAIN)],
    '2027-06-30',
    '2027-06',
    '22/18 met',
  ],
  [
    'yard days',
    herd({}),
    [...JUNE, ...everyDay('2027-06-23', '2027-06-30', IN_YARD)],
    '2027-06-30',
    '2027-06',
    '22/26 missed',
  ],
  ['rain so far', herd({}), [...july(1, 14), ...july(15, 18, RAIN)], '2027-07-20', '2027-07', '14/22 on_track'],
  [
    'a vet’s order',
    herd({}, exemption('order', '2027-07-10', '2027-07-16')),
    [...july(1, 9), ...july(17, 31)],
    '2027-07-31',
    '2027-07',
    '24/21 met',
  ],
  ['bought', BOUGHT, everyDay('2027-09-18', '2027-09-30'), '2027-09-30', '2027-09', '13/12 met'],
  ['not yet bought', BOUGHT, [], '2027-09-30', '2027-08', '0/0 not_on_farm'],
  ['sold', SOLD, everyDay('2027-08-01', '2027-08-11'), '2028-01-06', '2027-08', '11/11 met'],
  ['before the sale', SOLD, july(1, 26), '2028-01-06', '2027-07', '26/26 met'],
  ['just come', herd({}, exemption('not_on_farm', null, '2027-01-17')), [], '2027-01-18', '2027-01', '0/6 on_track'],
  ['hens in the yard', herd(HENS), july(1, 31, IN_YARD), '2027-07-31', '2027-07', '0/31 missed'],
  [
    'hens in snow',
    herd(HENS, exemption('weather', '2027-01-29', '2027-01-31')),
    everyDay('2027-01-01', '2027-01-28', IN_YARD),
    '2027-01-31',
    '2027-01',
    '28/28 met',
  ],
  ['pigs', herd({ ...HENS, species: 'pigs' }), july(1, 19, IN_YARD), '2027-07-20', '2027-07', '19/31 on_track'],
])('the worked example: %s', (_name, category, entries, today, month, expected) => {
  const { achieved, required, status } = figuresOn(today, entries, category, month);
  expect(`${achieved}/${required} ${status}`).toBe(expected);
});

test('overlapping exemptions count a day once, a logged day is not exempt, and days left leave out exempt ones', () => {
  const category = herd(
    {},
    exemption('sickness', '2027-07-08', '2027-07-14'),
    exemption('order', '2027-07-10', '2027-07-22'),
  );
  expect(figuresOn('2027-07-20', july(1, 9), category)).toMatchObject({
    excusedDays: 13,
    required: 16,
    remainingDays: 9,
  });
});

describe('a stay’s unconfirmed days', () => {
  const onAlp = (changes = {}) => tracked(COWS, { stays: [stay('2027-07-01', '2027-07-03', changes)] });

  test('do not count, and keep the month open', () => {
    const figures = figuresOn('2027-07-28', july(1, 3), onAlp());
    expect(figures).toMatchObject({ achieved: 3, status: 'on_track', remainingDays: 4 });
    expect(figures.marks.filter((mark) => mark === 'unconfirmed')).toHaveLength(25);
  });

  test.each([
    [{}, 'to_confirm'],
    [{ last: '2027-07-26' }, 'to_confirm'],
    [{ last: '2027-07-25' }, 'missed'],
    [{ kind: 'exercise_yard' }, 'missed'],
  ])('of a past month, with %j, give %s', (changes, status) => {
    expect(figuresOn('2027-09-02', july(1, 3), onAlp(changes), '2027-07').status).toBe(status);
  });
});

describe('a status gets no worse', () => {
  const RANK = { missed: 0, at_risk: 1, on_track: 2 };
  const rank = ({ status }) => RANK[status] ?? 3;
  const onAnyDay = (check) =>
    fc.assert(
      fc.property(dayWithHerd, fc.nat(40), ({ today, entries, category }, back) => {
        const date = addDays(today, -back);
        const figures = (changed, more) => figuresOn(today, [...entries, ...more], changed, monthOf(date));
        const after = check(date, category, figures, back);
        expect(rank(after)).toBeGreaterThanOrEqual(rank(figures(category, [])));
      }),
      { numRuns: 1000 },
    );

  test('by one more outing that counts', () => onAnyDay((date, category, figures) => figures(category, [entry(date)])));

  test('by exempting a past day', () =>
    onAnyDay((date, category, figures, back) => {
      fc.pre(back > 0);
      return figures({ ...category, exemptions: [...category.exemptions, exemption('sickness', date, date)] }, []);
    }));
});

describe('the card in July', () => {
  test.each([
    [10, [1, 9], 'on_track', { kind: 'go', needed: 17, spare: 5 }, false],
    [20, [1, 14], 'at_risk', { kind: 'go', needed: 12, spare: 0 }, false],
    [20, [7, 20], 'at_risk', { kind: 'short', possible: 25 }, true],
    [20, [1, 8], 'missed', { kind: 'short', possible: 20 }, true],
    [28, [1, 27], 'met', null, false],
    [20, [1, 17], 'at_risk', { kind: 'go', needed: 9, spare: 3 }, false],
    [20, [1, 18], 'on_track', { kind: 'go', needed: 8, spare: 4 }, false],
    [20, [1, 13], 'missed', { kind: 'short', possible: 25 }, true],
  ])('on day %i with days %j', (day, [first, last], status, step, earlierDays) => {
    const today = `2027-07-${day}`;
    const figures = figuresOn(today, july(first, last));
    expect(figures).toMatchObject({ status, achieved: last - first + 1, required: 26, remainingDays: 32 - day });
    expect([nextStep(figures), wantsEarlierDays(COWS, figures, today)]).toEqual([step, earlierDays]);
  });

  test('earlier days are not offered when each has an entry of some kind', () => {
    const figures = figuresOn('2027-07-20', [...july(1, 8), ...july(9, 19, IN_YARD)]);
    expect([nextStep(figures), wantsEarlierDays(COWS, figures, '2027-07-20')]).toEqual([
      { kind: 'short', possible: 20 },
      false,
    ]);
  });

  test('a farmer who starts mid-month is offered the days before, even with the minimum in reach', () => {
    const category = tracked({ ...COWS, createdAt: '2027-01-06T08:00:00.000Z' });
    expect(wantsEarlierDays(category, figuresOn('2027-01-06', [], category), '2027-01-06')).toBe(true);
  });

  test.each([
    ['2027-01-22', '2027-01-22', 0, 'partly_recorded'],
    ['2027-01-22', '2027-02-10', 0, 'partly_recorded'],
    ['2027-01-10', '2027-01-25', 13, 'met'],
    ['2027-07-10', '2027-07-13', 0, 'at_risk'],
    ['2027-07-10', '2027-07-20', 0, 'missed'],
  ])('with the days before %s on paper, on %s and after %i days out it is %s', (paperBefore, today, days, status) => {
    const entries = everyDay(paperBefore, addDays(paperBefore, days - 1));
    expect(figuresOn(today, entries, tracked({ ...COWS, paperBefore }), monthOf(paperBefore)).status).toBe(status);
  });
});

test('yard days with a reason lower the minimum and not the count, unless the day counts anyway', () => {
  const entries = [
    ...july(1, 24),
    ...july(24, 31, { ...IN_YARD, reason: 'heavy_rain' }),
    entry('2027-07-31', { ...IN_YARD, id: 'x', reason: 'dry_period' }),
  ];
  expect(figuresOn('2027-08-05', entries, tracked(COWS), '2027-07')).toMatchObject({
    achieved: 24,
    required: 19,
    status: 'met',
    remainingDays: 0,
    substituteDays: { heavy_rain: 7, dry_period: 0 },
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
  ['2027-07-10', [1, 9], 'on_track'],
  ['2027-07-10', [1, 8], 'at_risk'],
  ['2027-07-10', [1, 6], 'at_risk'],
  ['2027-07-10', [1, 5], 'missed'],
  ['2027-07-10', [2, 10], 'missed'],
  ['2027-08-03', [1, 30], 'at_risk'],
  ['2027-08-04', [1, 30], 'missed'],
  ['2027-07-31', [1, 31], 'met'],
])('every day, on %s with days %j: %s', (today, [first, last], status) => {
  expect(
    figuresOn(today, july(first, last, IN_YARD), tracked({ ...COWS, minimums: { 2027: 'daily' } }), '2027-07').status,
  ).toBe(status);
});

describe('months without a status', () => {
  // 1 July, 00:30 in Zurich.
  const newcomer = { ...COWS, createdAt: '2027-06-30T22:30:00.000Z' };
  test.each([
    ['future', tracked(COWS), '2027-09'],
    ['not_recorded', tracked(newcomer), '2027-06'],
    ['missed', tracked(newcomer), '2027-07'],
    ['missed', tracked(newcomer, { firstEntry: '2027-05-20' }), '2027-06'],
    ['not_recorded', tracked(newcomer, { firstEntry: '2027-05-20' }), '2027-04'],
    ['not_on_farm', herd({}, exemption('not_on_farm', null, '2027-06-30')), '2027-06'],
    [
      'exempt',
      herd({}, exemption('not_on_farm', null, '2027-06-10'), exemption('order', '2027-06-11', '2027-06-30')),
      '2027-06',
    ],
    ['permanent_yard', herd({ minimums: { 2027: 'permanent_yard' } }), '2027-07'],
    ['outside_programme', herd({ minimums: { 2027: 'none' } }), '2027-07'],
  ])('%s (case %#)', (status, category, month) => {
    expect(figuresOn('2027-08-10', july(1, 3), category, month)).toMatchObject({
      status,
      achieved: month === '2027-07' ? 3 : 0,
    });
  });
});

test('a farm that records no exception gets the spec’s result, in any order of entries', () => {
  fc.assert(
    fc.property(dayWithEntries, ({ today, entries: drawn }) => {
      const entries = drawn.map((one) => ({ ...one, reason: null }));
      const summer = monthNumber(today) >= 5 && monthNumber(today) <= 10;
      const counting = entries.filter(
        (e) =>
          e.categoryId === COWS.id &&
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
    fc.property(dayWithEntries, ({ today, entries: drawn }) => {
      const entries = drawn.filter(({ date }) => date <= today);
      const step = nextStep(figuresOn(today, entries));
      fc.pre(step !== null);
      const lastDay = `${monthOf(today)}-${daysInMonth(monthOf(today))}`;
      const atEnd = figuresOn(lastDay, [...entries, ...everyDay(today, lastDay)]);
      const now = figuresOn(today, entries);
      expect(atEnd.required - atEnd.achieved).toBe(step.kind === 'go' ? 0 - step.spare : now.required - step.possible);
      expect(atEnd.status === 'met').toBe(step.kind === 'go');
    }),
  );
});
