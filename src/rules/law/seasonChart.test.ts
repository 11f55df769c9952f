import { expect, test } from 'vitest';

import { monthDaysOf } from '@/src/testing/farmView';
import { COWS, everyDay, tracked } from '@/src/testing/fixtures';

import { monthStatus } from './monthStatus';
import { isCharted, seasonChart } from './seasonChart';

function chartOn(today, entries, region = 'valley') {
  const category = tracked({ ...COWS, createdAt: entries[0].createdAt }, { firstEntry: entries[0].date });
  return seasonChart(today, (month, day) =>
    monthStatus({ region, category, month, days: monthDaysOf(entries, category.id, month), today: day }),
  );
}

test('each year has its own minimum', () => {
  const [may] = chartOn('2027-10-10', everyDay('2026-05-01', '2026-05-24'), 'mountain').columns;
  expect([may.before.required, may.before.status, may.now.required]).toEqual([26, 'missed', 13]);
});

test('in the first year there is nothing to compare, and months to come have no bar', () => {
  const { columns, comparison } = chartOn('2027-07-20', everyDay('2027-06-01', '2027-07-20'));
  expect([comparison, columns.some(({ before }) => isCharted(before))]).toEqual([null, false]);
  expect(columns.map(({ now }) => isCharted(now))).toEqual([false, true, true, false, false, false]);
});

test('on 20 November, this year is set against last year up to 20 November', () => {
  const entries = [...everyDay('2026-11-03', '2027-04-30'), ...everyDay('2027-11-01', '2027-11-15')];
  expect(chartOn('2027-11-20', entries).comparison).toEqual({ months: ['2027-11'], now: 15, before: 18 });
});
