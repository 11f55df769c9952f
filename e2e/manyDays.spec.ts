import { datesFrom } from '@/src/rules/calendar';
import { COWS, entry, everyDay, HEIFERS } from '@/src/testing/fixtures';

import { fineDay, sixGroups } from './support/sixGroups';
import { expect, test } from './support/test';

const TIMELINE = { premium: true, path: '/timeline' };
const cell = (farmer, name, day) => farmer.button(new RegExp(`^${name}, ${day}`));
const datesOf = async (farmer, id) =>
  (await farmer.exportAll()).entries
    .filter(({ categoryId }) => categoryId === id)
    .map(({ date }) => date)
    .sort();
const choice = (farmer, group, name) =>
  farmer.dialog().getByRole('radiogroup', { name: group }).getByRole('radio', { name, exact: true }).click();

/** Forty days across three months that one Save gave to the goats. */
const SEASON = everyDay('2027-05-28', '2027-07-06', { categoryId: 'goats', createdAt: '2027-07-19T18:30:00.000Z' });
const withWrongSeason = () => {
  const farm = sixGroups('2027-06-01');
  return {
    ...farm,
    entries: [...datesFrom('2027-07-05', '2027-07-19').flatMap((date) => fineDay(date, ['cows', 'sheep'])), ...SEASON],
  };
};

test.use({ viewport: { width: 360, height: 640 } });

test('a wrong week goes in five taps, and one Undo brings it back', async ({ farmer }) => {
  await farmer.open('2027-07-20', sixGroups('2027-07-19'), TIMELINE);
  const taps = await farmer.taps(async () => {
    await farmer.tap('Select days');
    await cell(farmer, 'Heifers', '05.07').click();
    await cell(farmer, 'Heifers', '11.07').click();
    await farmer.tap('Delete');
    await farmer.sees('Delete 7 entries?');
    await farmer.answer('Delete');
  });
  expect(taps).toBe(5);
  await expect(farmer.button(/^Heifers, .*: Pasture$/)).toHaveCount(12);
  await expect(farmer.button(/^Dry cows, .*: Pasture$/)).toHaveCount(19);
  await farmer.tap('Undo');
  await expect(farmer.button(/^Heifers, .*: Pasture$/)).toHaveCount(19);
});

test('a season that one Save made goes in four taps', async ({ farmer }) => {
  await farmer.open('2027-07-20', withWrongSeason(), TIMELINE);
  const taps = await farmer.taps(async () => {
    await cell(farmer, 'Goats', '03.07').click();
    await farmer.tap('Select all 40 saved with it');
    await farmer.tap('Delete');
    await farmer.answer('Delete');
  });
  expect(taps).toBe(4);
  await farmer.sees('40 entries deleted');
  expect(await datesOf(farmer, 'goats')).toEqual([]);
  expect(await datesOf(farmer, 'sheep')).toHaveLength(15);
});

test('a season moves in five taps, and days that the other category has are not doubled', async ({ farmer }) => {
  await farmer.open('2027-07-20', withWrongSeason(), TIMELINE);
  const taps = await farmer.taps(async () => {
    await cell(farmer, 'Goats', '03.07').click();
    await farmer.tap('Select all 40 saved with it');
    await farmer.tap('Change');
    await choice(farmer, 'Category', 'Sheep');
    await farmer.sees('Changes 38 entries.');
    await farmer.answer('Save');
  });
  expect(taps).toBe(5);
  expect(await datesOf(farmer, 'goats')).toEqual([]);
  expect(await datesOf(farmer, 'sheep')).toEqual(datesFrom('2027-05-28', '2027-07-19'));
});

test('a week moves to another category in six taps', async ({ farmer }) => {
  await farmer.open('2027-07-20', withWrongSeason(), TIMELINE);
  const taps = await farmer.taps(async () => {
    await farmer.tap('Select days');
    for (const day of ['05.07', '11.07']) await cell(farmer, 'Sheep', day).click();
    await farmer.tap('Change');
    await choice(farmer, 'Category', 'Heifers');
    await farmer.answer('Save');
  });
  expect(taps).toBe(6);
  expect(await datesOf(farmer, 'heifers')).toEqual(datesFrom('2027-07-05', '2027-07-11'));
});

test('a range across two months moves to the yard, with its reason', async ({ farmer }) => {
  await farmer.open('2027-07-20', sixGroups('2027-07-19'), TIMELINE);
  await farmer.tap('Select days');
  await cell(farmer, 'Heifers', '02.07').click();
  await farmer.tap('Previous month');
  await cell(farmer, 'Heifers', '29.06').click();
  await farmer.sees('4 days · 4 entries');
  await farmer.tap('Change');
  await choice(farmer, 'Location', 'Yard');
  await choice(farmer, 'Reason', 'Heavy rain');
  await farmer.answer('Save');
  await expect(farmer.button(/^Heifers, .*Heavy rain$/)).toHaveCount(2);
  await farmer.tap('Next month');
  await expect(farmer.button(/^Heifers, 0[12].07.*Heavy rain$/)).toHaveCount(2);
});

test('weekdays of a range are logged for two categories, and single days are exempted', async ({ farmer }) => {
  await farmer.open('2027-07-20', { categories: [COWS, HEIFERS], entries: [entry('2027-07-05')] }, TIMELINE);
  await farmer.tap('Select days');
  await farmer.tap('Weekdays…');
  await farmer.field('First day').fill('2027-07-31');
  await farmer.answer('Done');
  await expect(farmer.dialog().getByRole('alert')).toHaveCount(2);
  await farmer.field('First day').fill('2027-06-28');
  for (const name of ['Tu', 'We', 'Th', 'Fr', 'Sa', 'Su', 'Dairy cows', 'Heifers'])
    await farmer.dialog().getByRole('checkbox', { name }).click();
  await farmer.answer('Done');
  await farmer.tap('Log');
  await choice(farmer, 'Location', 'Lower meadow');
  await farmer.answer('Save');
  await farmer.sees('7 entries saved');

  await farmer.tap('Select days');
  await farmer.choose('Single days');
  for (const day of ['06', '07', '08', '09', '08', '25']) await cell(farmer, 'Heifers', `${day}.07`).click();
  await farmer.tap('Exempt');
  await choice(farmer, 'Reason', "Vet's or official order");
  await farmer.answer('Save');
  await expect(farmer.button(/^Heifers, .*Exempt$/)).toHaveCount(4);
  const { exemptions, entries } = await farmer.exportAll();
  expect(exemptions.map(({ first, last }) => `${first.slice(8)}-${last.slice(8)}`).sort()).toEqual([
    '06-07',
    '09-09',
    '25-25',
  ]);
  expect([...new Set(entries.map(({ date }) => date.slice(5)))].sort()).toEqual(['06-28', '07-05', '07-12', '07-19']);
});
