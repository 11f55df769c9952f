import { addDays } from '@/src/rules/calendar';
import { COWS, everyDay } from '@/src/testing/fixtures';

import { gridRows, printReport } from './support/printing';
import { sixGroups } from './support/sixGroups';
import { expect, secondTab, test } from './support/test';

const PREMIUM = { premium: true };
const mark = (farmer, name) => farmer.role('checkbox', name).click();

test('three weeks of haymaking across a month’s end take three taps, one more for a rain day, and one Undo', async ({
  farmer,
}) => {
  await farmer.open('2027-07-12', sixGroups('2027-06-20'), PREMIUM);
  await farmer.sees('No entry for any group · 21.06.2027 – 11.07.2027');
  const taps = await farmer.taps(async () => {
    await farmer.tap('Catch up');
    await expect(farmer.role('checkbox', /^Out: /)).toHaveCount(21);
    await expect(farmer.page.getByRole('checkbox', { checked: true })).toHaveCount(0);
    await farmer.tap('As usual');
    await mark(farmer, 'Rain: Sa 03.07.2027');
    await farmer.sees(/Saves 146 entries.\s+June: 30\/26 Met\s+July: 10\/25 On track/);
    await farmer.tap('Save');
  });
  expect(taps).toBe(4);
  await farmer.sees('146 entries saved');
  await farmer.tap('Undo');
  await farmer.seesCard('Goats', '0 of 26');
  expect((await farmer.journal()).Goats).toEqual(['06-01..06-20 Hill']);
});

test('a day opens for single groups, the rest stayed in, and a day that another tab fills is not written twice', async ({
  farmer,
}) => {
  await farmer.open('2027-07-12', sixGroups('2027-06-20'), PREMIUM);
  await farmer.tap('Catch up');
  for (const day of ['Mo 21.06.2027', 'Tu 22.06.2027']) await mark(farmer, `Out: ${day}`);
  await mark(farmer, 'Rain: We 23.06.2027');
  await farmer.tap('Tu 22.06.2027: single groups');
  await farmer.row('Goats').click();
  await (await secondTab(farmer)).log({ categories: ['Sheep'], location: 'Wood', date: '2027-06-21' });
  await farmer.tap('The rest stayed in');
  await farmer.sees('Saves 18 entries.');
  await farmer.tap('Save');
  await farmer.sees('18 entries saved');
  await expect(farmer.button('Catch up')).toHaveCount(0);
  const rest = ['06-23 Yard heavy_rain', '06-24..07-11 stayed in'];
  expect(await farmer.journal()).toMatchObject({
    Goats: ['06-01..06-21 Hill', '06-22 stayed in', ...rest],
    Sheep: ['06-01..06-20 Hill', '06-21 Wood', '06-22 Hill', ...rest],
  });
});

test('at the free tier’s limit the Paywall shows, and the ticks are kept', async ({ farmer }) => {
  await farmer.open('2027-07-12', { entries: everyDay(addDays('2027-06-20', -139), '2027-06-20') });
  for (const step of ['Catch up', 'As usual', 'Save']) await farmer.tap(step);
  await farmer.sees('Not saved: the free version holds 150 entries.');
  for (const step of ['Purchase', 'Continue', 'Save']) await farmer.tap(step);
  await farmer.sees('21 entries saved');
});

test('a journal that begins on 22 January, with the rest on paper, reads Partly recorded everywhere', async ({
  farmer,
}) => {
  await farmer.open('2027-01-22', { categories: [{ ...COWS, createdAt: '2027-01-22T06:00:00.000Z' }] }, PREMIUM);
  await farmer.log({ location: 'Yard' });
  await farmer.seesCard('Dairy cows', '1 of 13 days, Missed');
  await farmer.tap('Add earlier days?');
  await farmer.answer('They are on paper');
  await farmer.seesCard('Dairy cows', '.*Partly recorded');
  await farmer.tab('Timeline');
  await farmer.sees('Partly recorded');
  await farmer.tab('Dashboard');
  await farmer.tap('Reports');
  expect(gridRows((await printReport(farmer)).pages).at(-1).result).toBe('1 13 Partly recorded');
});
