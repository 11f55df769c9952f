import { expect, test } from 'vitest';

import { halfYearOf, latestPeriod, monthsOfPeriod, periodYears } from './periods';

test.each([
  ['recent', '2027-07-20', '2026-07', '2027-07', 13],
  ['winter', '2027-07-20', '2026-11', '2027-04', 6],
  ['winter', '2027-11-01', '2027-11', '2028-04', 6],
  ['summer', '2027-04-30', '2026-05', '2026-10', 6],
  ['summer', '2027-05-01', '2027-05', '2027-10', 6],
  ['year', '2027-01-01', '2027-01', '2027-12', 12],
])('%s on %s is %s to %s', (span, today, first, last, count) => {
  const months = monthsOfPeriod(latestPeriod(span, today), today);
  expect([months[0], months.at(-1), months.length]).toEqual([first, last, count]);
});

test('a winter is named by both its years', () => {
  const names = ['2027-04-30', '2027-05-01', '2027-11-01'].map((today) => periodYears(halfYearOf(today)));
  expect(names).toEqual(['2026/27', '2027', '2027/28']);
});
