import fc from 'fast-check';
import { expect, test } from 'vitest';

import { dayWithEntries } from '@/src/testing/arbitraries';
import { COWS, everyDay, exemption, HEIFERS, IN_YARD, stay, tracked } from '@/src/testing/fixtures';

import { addDays, datesFrom, monthOf, wallClock } from '../calendar';
import { planReminders } from './reminderPlan';
import { monthStatus } from '../law/monthStatus';

const plan = (now, entries, changes = {}) =>
  planReminders({
    region: 'valley',
    categories: [tracked(COWS)],
    entries,
    now: Date.parse(now),
    time: '07:00',
    remindedOn: null,
    lastEntryOf: () => null,
    isIncomplete: () => false,
    ...changes,
  });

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

test('covers every at-risk day of the next 30 once, and none that has had its reminder', () => {
  const categories = [tracked(COWS), tracked(HEIFERS)];
  fc.assert(
    fc.property(
      dayWithEntries,
      fc.constantFrom('05:00', '07:00', '12:30', '23:59'),
      fc.boolean(),
      ({ today, entries }, time, reminded) => {
        const now = `${today}T09:00:00Z`;
        const expected = datesFrom(today, addDays(today, 29))
          .filter((date) => date !== today || (!reminded && time > wallClock(Date.parse(now)).time))
          .map((date) => ({
            date,
            time,
            atRisk: categories.filter(
              (category) =>
                monthStatus({ region: 'valley', category, month: monthOf(date), entries, today: date }).status ===
                'at_risk',
            ),
          }))
          .filter(({ atRisk }) => atRisk.length > 0);
        const planned = plan(now, entries, { categories, time, remindedOn: reminded ? today : null });
        expect(planned.map(({ at, atRisk }) => ({ ...wallClock(at), atRisk: atRisk[0].categories }))).toEqual(expected);
      },
    ),
  );
});

test('rain days, an exemption, a stay and archiving each raise no warning', () => {
  const dry = everyDay('2027-07-01', '2027-07-14');
  const today = (entries, changes) =>
    plan('2027-07-20T03:00:00Z', entries, { categories: [tracked(COWS, changes)] }).some(
      ({ date }) => date === '2027-07-20',
    );
  expect(today(dry, {})).toBe(true);
  expect([
    today([...dry, ...everyDay('2027-07-15', '2027-07-18', { ...IN_YARD, reason: 'heavy_rain' })], {}),
    today(dry, { exemptions: [exemption('order', '2027-07-15', '2027-07-19')] }),
    today(dry, { stays: [stay('2027-07-01', '2027-07-14')] }),
    today(dry, { archived: true }),
  ]).toEqual([false, false, false, false]);
});

test('pigs are named each morning, and are at risk while a day can be written down, across the month’s end too', () => {
  const pigs = tracked({ ...COWS, species: 'pigs', minimums: { 2027: 'daily' } });
  const planned = plan('2027-07-31T03:00:00Z', everyDay('2027-07-01', '2027-07-30'), { categories: [pigs] });
  expect(planned.slice(0, 2).map(({ date, due, atRisk }) => [date, due.length, atRisk.length])).toEqual([
    ['2027-07-31', 1, 0],
    ['2027-08-01', 1, 1],
  ]);
});

test('tethered cows are named from the twelfth day after an outing, with their last lawful day', () => {
  const cows = tracked({ ...COWS, tethered: true, minimums: { 2016: 'none' } });
  const [first] = plan('2027-01-25T10:00:00Z', everyDay('2027-01-10', '2027-01-24'), { categories: [cows] });
  expect(first).toMatchObject({ date: '2027-02-05', atRisk: [], tethered: [{ deadline: '2027-02-08' }] });
});
