import { datesFrom, weekdayOf } from '@/src/rules/calendar';
import { COWS, entry, everyDay, IN_YARD } from '@/src/testing/fixtures';

import { sixGroups } from './support/sixGroups';
import { expect, test } from './support/test';

const PREMIUM = { premium: true };

test('the outlook shows while the usual days fall short, and goes with one more day', async ({ farmer }) => {
  const usual = datesFrom('2027-01-01', '2027-02-07').filter((date) => [0, 2, 4].includes(weekdayOf(date)));
  await farmer.open('2027-02-08', { entries: usual.map((date) => entry(date, IN_YARD)) });
  await farmer.sees('Usual days give 12 of 13: add one day');
  await farmer.log({ date: '2027-02-07' });
  await farmer.seesCard('Dairy cows', '4 of 13 days, On track');
  await expect(farmer.text('Usual days')).toHaveCount(0);
});

test('a Missed month is named, offers its empty days once, and can be dismissed', async ({ farmer }) => {
  const farm = sixGroups('2027-07-19');
  const entries = farm.entries.filter(({ categoryId, date }) => categoryId !== 'goats' || !/06-.[27]/.test(date));
  await farmer.open('2027-07-20', { ...farm, entries }, PREMIUM);
  await farmer.sees('June was Missed: Goats, 24 of 26');
  await farmer.tap('Empty days');
  await expect(farmer.role('checkbox', /^Out: /)).toHaveCount(6);
  await farmer.role('checkbox', 'Out: Su 27.06.2027').click();
  await farmer.tap('The rest stayed in');
  await farmer.tap('Save');
  await farmer.sees('June was Missed: Goats, 25 of 26');
  await expect(farmer.button('Empty days')).toHaveCount(0);
  await farmer.tap('Dismiss');
  await expect(farmer.text('June was Missed')).toHaveCount(0);
});

test('the new season is told in the week before it', async ({ farmer }) => {
  await farmer.open('2027-04-23', { entries: everyDay('2027-03-01', '2027-04-23', IN_YARD) });
  await farmer.seesCard('Dairy cows', '23 of 13');
  await expect(farmer.text('only pasture counts')).toHaveCount(0);
  await farmer.waitUntil('2027-04-24');
  await farmer.sees('From 1 May only pasture counts');
  await farmer.log({ location: 'Lower meadow' });
  await expect(farmer.text('only pasture counts')).toHaveCount(0);
});

test('tethered cows outside the programme show the season’s total', async ({ farmer }) => {
  const cows = { ...COWS, tethered: true, minimums: { 2016: 'none' }, countsTowardMinimum: false };
  await farmer.open('2027-01-06', { categories: [cows], entries: everyDay('2026-12-25', '2027-01-05', IN_YARD) });
  await farmer.seesCard('Dairy cows', '12 of 30 days this winter');
});
