import { datesFrom } from '@/src/rules/calendar';
import { COWS, entry, everyDay, HEIFERS, stay } from '@/src/testing/fixtures';

import { fineDay, sixGroups } from './support/sixGroups';
import { expect, test } from './support/test';

const TIMELINE = { premium: true, path: '/timeline' };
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
    await farmer.cell('Heifers', '05.07').click();
    await farmer.cell('Heifers', '11.07').click();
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
    await farmer.cell('Goats', '03.07').click();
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
    await farmer.cell('Goats', '03.07').click();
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
    for (const day of ['05.07', '11.07']) await farmer.cell('Sheep', day).click();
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
  await farmer.cell('Heifers', '02.07').click();
  await farmer.tap('Previous month');
  await farmer.cell('Heifers', '29.06').click();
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
  for (const day of ['06', '07', '08', '09', '08', '25']) await farmer.cell('Heifers', `${day}.07`).click();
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

test('on a small phone there is room to select, and the filter drops what it hides', async ({ farmer }) => {
  await farmer.open('2027-07-20', sixGroups('2027-07-19'), TIMELINE);
  await farmer.tap('Select days');
  await expect(farmer.cell('Horses', '05.07')).toBeInViewport({ ratio: 0.9 });
  for (const day of ['05.07', '10.07']) await farmer.cell('Sheep', day).click();
  await farmer.choose('Goats');
  for (const day of ['12.07', '13.07']) await farmer.cell('Goats', day).click();
  await farmer.tap('Delete');
  await farmer.sees('Delete 2 entries?');
  await farmer.answer('Delete');
  await farmer.sees('2 entries deleted');
  expect(await farmer.journal()).toMatchObject({
    Sheep: ['06-01..07-19 Hill'],
    Goats: ['06-01..07-11 Hill', '07-14..07-19 Hill'],
  });
});

test('the Paywall shows above a dialog, which has its input after Back and after Purchase', async ({ farmer }) => {
  await farmer.open('2027-07-20', { entries: everyDay('2027-02-11', '2027-07-10') }, { path: '/timeline' });
  await farmer.tap('Select days');
  for (const day of ['12.07', '13.07']) await farmer.cell('Dairy cows', day).click();
  await farmer.tap('Log');
  await farmer.choose('Yard');
  for (const steps of [['Back'], ['Purchase', 'Continue']]) {
    await farmer.answer('Save');
    await farmer.seesScreen('Premium');
    for (const step of steps) await farmer.tap(step);
  }
  await farmer.answer('Save');
  await farmer.sees('2 entries saved');
  expect((await farmer.journal())['Dairy cows']).toEqual(['02-11..07-10 Lower meadow', '07-12..07-13 Yard']);
});

test('at the free tier’s limit a stay ends, and only confirming its days needs premium', async ({ farmer }) => {
  await farmer.open('2027-07-20', {
    entries: everyDay('2027-02-11', '2027-07-10'),
    stays: [stay('2027-07-01', '2027-07-10')],
  });
  await farmer.tap('End stay');
  await farmer.field('Last day').fill('2027-07-15');
  await farmer.answer('End stay');
  await farmer.sees('5 days stay unconfirmed');
  await expect(farmer.button('End stay')).toHaveCount(0);
  for (const step of ['Confirm stays', 'Purchase', 'Continue', 'Confirm stays']) await farmer.tap(step);
  await farmer.sees('5 entries saved');
  expect((await farmer.journal())['Dairy cows']).toEqual(['02-11..07-15 Lower meadow']);
});
