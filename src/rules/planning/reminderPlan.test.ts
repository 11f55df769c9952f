import fc from 'fast-check';
import { expect, test } from 'vitest';

import { dayWithEntries } from '@/src/testing/arbitraries';
import { farmOn, monthDaysOf } from '@/src/testing/farmView';
import { COWS, everyDay, exemption, HEIFERS, IN_YARD, stay, tracked } from '@/src/testing/fixtures';

import { addDays, datesFrom, monthOf, wallClock } from '../calendar';
import { planReminders } from './reminderPlan';
import { monthStatus } from '../law/monthStatus';

const plan = (now, entries, { time = '07:00', ...records } = {}) =>
  planReminders(farmOn(now.slice(0, 10), { entries, ...records }), time);

test('on track on 10 June, the warnings of the days to come are planned already', () => {
  const june = plan('2027-06-10T10:00:00Z', everyDay('2027-06-01', '2027-06-10')).filter(
    ({ date }) => date < '2027-07',
  );
  expect(june.map(({ at }) => new Date(at).toISOString())).toEqual(
    ['12', '13', '14', '15'].map((day) => `2027-06-${day}T05:00:00.000Z`),
  );
});

test.each([
  ['2027-03-28', 11, '07:00', '2027-03-28T05:00:00.000Z'],
  ['2027-03-27', 11, '07:00', '2027-03-27T06:00:00.000Z'],
  ['2027-03-28', 11, '02:30', '2027-03-28T01:30:00.000Z'],
])('on %s, after %i days, %s is Zurich time across the clock change', (date, days, time, instant) => {
  const reminder = plan('2027-03-20T10:00:00Z', everyDay('2027-03-01', `2027-03-${days}`), { time }).find(
    (planned) => planned.date === date,
  );
  expect(new Date(reminder.at).toISOString()).toBe(instant);
});

test('covers every at-risk day of the next 30 once', () => {
  const categories = [COWS, HEIFERS];
  fc.assert(
    fc.property(dayWithEntries, fc.constantFrom('05:00', '07:00', '12:30', '23:59'), ({ today, entries }, time) => {
      const isAtRisk = (category, date) =>
        monthStatus({
          region: 'valley',
          category: tracked(category),
          month: monthOf(date),
          days: monthDaysOf(entries, category.id, monthOf(date)),
          today: date,
        }).status === 'at_risk';
      const expected = datesFrom(today, addDays(today, 29))
        .map((date) => ({ date, time, ids: categories.filter((one) => isAtRisk(one, date)).map(({ id }) => id) }))
        .filter(({ ids }) => ids.length > 0);
      const planned = plan(today, entries, { categories, time });
      expect(
        planned.map(({ at, concerns }) => ({ ...wallClock(at), ids: concerns.map((one) => one.category.id) })),
      ).toEqual(expected);
    }),
  );
});

test('rain days, an exemption, a stay and archiving each raise no warning', () => {
  const dry = everyDay('2027-07-01', '2027-07-14');
  const today = (entries, changes) =>
    plan('2027-07-20T03:00:00Z', entries, changes).some(({ date }) => date === '2027-07-20');
  expect(today(dry, {})).toBe(true);
  expect([
    today([...dry, ...everyDay('2027-07-15', '2027-07-18', { ...IN_YARD, reason: 'heavy_rain' })], {}),
    today(dry, { exemptions: [exemption('order', '2027-07-15', '2027-07-19')] }),
    today(dry, { stays: [stay('2027-07-01', '2027-07-14')] }),
    today(dry, { categories: [{ ...COWS, archived: true }] }),
  ]).toEqual([false, false, false, false]);
});

test('pigs are named each morning, and are at risk while a day can be written down, across the month’s end too', () => {
  const pigs = { ...COWS, species: 'pigs', minimums: { 2027: 'daily' } };
  const planned = plan('2027-07-31T03:00:00Z', everyDay('2027-07-01', '2027-07-30'), { categories: [pigs] });
  expect(planned.slice(0, 2).map(({ date, concerns }) => [date, ...concerns.map(({ kind }) => kind)])).toEqual([
    ['2027-07-31', 'due'],
    ['2027-08-01', 'atRisk', 'due'],
  ]);
});

test('tethered cows are named from the twelfth day after an outing, with their last lawful day', () => {
  const cows = { ...COWS, tethered: true, minimums: { 2016: 'none' } };
  const [first] = plan('2027-01-25T10:00:00Z', everyDay('2027-01-10', '2027-01-24'), { categories: [cows] });
  expect(first).toMatchObject({ date: '2027-02-05', concerns: [{ kind: 'tether', deadline: '2027-02-08' }] });
});
