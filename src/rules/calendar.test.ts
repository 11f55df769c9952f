import fc from 'fast-check';
import { expect, test } from 'vitest';

import { anyDay } from '@/src/testing/arbitraries';

import {
  addDays,
  addMonths,
  datesFrom,
  daysBetween,
  daysInMonth,
  isCalendarDate,
  shortDate,
  wallClock,
  zurichDate,
  weekdayOf,
} from './calendar';

test.each([
  ['2027-07-04T22:30:00Z', '2027-07-05', '00:30'],
  ['2027-03-28T22:30:00Z', '2027-03-29', '00:30'],
  ['2027-03-28T01:00:00Z', '2027-03-28', '03:00'],
  ['2027-10-31T22:59:00Z', '2027-10-31', '23:59'],
  ['2027-10-31T23:00:00Z', '2027-11-01', '00:00'],
  // Falls into the gap of this process's own zone, Los Angeles.
  ['2027-03-14T01:30:00Z', '2027-03-14', '02:30'],
])('%s is %s %s in Zurich', (instant, date, time) => {
  expect(wallClock(Date.parse(instant))).toEqual({ date, time });
});

test('no day is lost or doubled at a clock change', () => {
  expect(datesFrom('2027-03-27', '2027-03-29')).toEqual(['2027-03-27', '2027-03-28', '2027-03-29']);
  expect(datesFrom('2027-10-30', '2027-11-01')).toEqual(['2027-10-30', '2027-10-31', '2027-11-01']);
  expect(datesFrom('2027-03-13', '2027-03-15')).toHaveLength(3);
});

test('the month after January 2028 is February, with 29 days', () => {
  expect([addMonths('2028-01', 1), daysInMonth('2028-02'), addMonths('2028-01', -1)]).toEqual([
    '2028-02',
    29,
    '2027-12',
  ]);
});

test('weeks start on Monday and dates read the Swiss way', () => {
  expect([weekdayOf('2027-07-19'), weekdayOf('2027-07-18'), shortDate('2027-07-17')]).toEqual([0, 6, '17.07.2027']);
});

test.each([
  '2027-02-29',
  '2027-13-01',
  '2027-04-31',
  '2027-04-00',
  '0027-04-01',
  '20277-04-01',
  '17.07.2027',
  '2027-7-1',
  '',
])('"%s" is no date', (text) => {
  expect(isCalendarDate(text)).toBe(false);
});

test('adding days can be measured and taken back', () => {
  fc.assert(
    fc.property(anyDay, fc.integer({ min: -4000, max: 4000 }), (day, days) => {
      const moved = addDays(day, days);
      expect([isCalendarDate(moved), daysBetween(day, moved), addDays(moved, -days)]).toEqual([true, days, day]);
    }),
  );
});

test('the date in Zurich is the one on its clocks', () => {
  const instants = fc.integer({ min: Date.UTC(2010, 0), max: Date.UTC(2050, 0) });
  fc.assert(
    fc.property(instants, (instant) => zurichDate(instant) === wallClock(instant).date),
    { numRuns: 2000, seed: 7 },
  );
});
