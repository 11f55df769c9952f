import { category, COWS, entry, everyDay, exemption, HEIFERS, IN_YARD } from '@/src/testing/fixtures';

import { expect, test } from './support/test';

const HENS = category('hens', 'Hens', { species: 'poultry', minimums: { 2016: 'daily' } });

test('bad input gets its message and stays in the form, and one save for two categories has one Undo', async ({
  farmer,
}) => {
  await farmer.open('2027-07-20', { categories: [COWS, HEIFERS, HENS] }, { path: '/categories/edit?id=cows' });
  await farmer.tap('Add exemption');
  for (const name of ['Heifers', 'Hens']) await farmer.role('checkbox', name).click();
  await farmer.field('Note').fill('Calving');
  await farmer.saveExemption({ reason: 'Birth', first: '2027-07-10', last: '2027-07-09' });
  await expect(farmer.role('alert')).toHaveText([/does not fit the species/, /before the first/]);
  await farmer.role('checkbox', 'Hens').click();
  await farmer.field('First day').fill('2027-06-01');
  await expect(farmer.role('alert')).toHaveCount(0);
  await farmer.tap('Save');
  await farmer.sees('the law excuses at most 21 days');
  await farmer.answer('Save anyway');
  await expect(farmer.button(/^Birth 01.06.2027 – 09.07.2027 · Calving/)).toBeVisible();
  await farmer.sees('2 exemptions saved');
  await farmer.tap('Undo');
  await expect(farmer.button(/^Birth/)).toBeHidden();
  expect((await farmer.exportAll()).exemptions).toEqual([]);
});

test('an exempt day in the Timeline leads to its exemption, which can be changed, deleted and brought back', async ({
  farmer,
}) => {
  await farmer.open(
    '2027-07-20',
    { exemptions: [exemption('sickness', '2027-07-18', '2027-07-25')] },
    { path: '/timeline' },
  );
  await farmer.tap('Dairy cows, 22.07.2027: Exempt');
  await farmer.answer(/^Sickness or injury/);
  await farmer.field('Last day').fill('2027-07-19');
  await farmer.tap('Save');
  await expect(farmer.button('Dairy cows, 20.07.2027: No outing')).toBeVisible();
  await farmer.tap('Dairy cows, 19.07.2027: Exempt');
  await farmer.answer(/^Sickness or injury/);
  await farmer.tap('Delete');
  await expect(farmer.button('Dairy cows, 19.07.2027: No outing')).toBeVisible();
  await farmer.tap('Undo');
  await expect(farmer.button('Dairy cows, 19.07.2027: Exempt')).toBeVisible();
});

test('a paper journal from before the animals came asks to move that day', async ({ farmer }) => {
  await farmer.open('2027-07-20', { exemptions: [exemption('not_on_farm', null, '2027-07-19')] }, { path: '/log' });
  await farmer.fillEntry({ location: 'Lower meadow', date: '2027-07-01', until: '2027-07-03' });
  await farmer.tap('Save');
  await farmer.sees('Dairy cows: recorded as not on the farm on 01.07.2027 – 03.07.2027');
  await farmer.answer('Move the date and save');
  await farmer.seesCard('Dairy cows', '3 of 26 days, Missed');
});

test('a category archived without a date shows its departure as assumed, and restoring asks for the day back', async ({
  farmer,
}) => {
  const records = { categories: [{ ...COWS, archived: true }], entries: everyDay('2026-07-01', '2026-07-28') };
  await farmer.open('2027-05-20', records, { path: '/categories' });
  await farmer.tap(/^Dairy cows/);
  await farmer.sees('from 29.07.2026 (assumed)');
  await farmer.tap('Back');
  await farmer.role('switch', 'Archived: Dairy cows').click();
  await farmer.field('Back on the farm since').fill('2027-05-21');
  await farmer.answer('Restore');
  await farmer.sees('cannot be in the future');
  await farmer.field('Back on the farm since').fill('2027-05-20');
  await farmer.answer('Restore');
  await farmer.tab('Dashboard');
  await farmer.seesCard('Dairy cows', '0 of 11 days');
  await farmer.page.goto(`${farmer.url}/timeline?month=2027-01`);
  await expect(farmer.button('Dairy cows, 15.01.2027: Not on the farm')).toBeVisible();
});

test('a past year’s minimum is mended in the form, and no other year changes', async ({ farmer }) => {
  await farmer.open('2027-01-20', {}, { path: '/categories/edit?id=cows' });
  await farmer.tap(/^2026/);
  await farmer.answer('Permanent yard access');
  await farmer.tap('Save');
  await farmer.seesScreen('Categories');
  expect((await farmer.exportAll()).categories[0].minimums).toEqual({
    2016: 'standard',
    2026: 'permanent_yard',
    2027: 'standard',
  });
});

test('tethered cows get their last lawful day, and pigs on the standard minimum a word', async ({ farmer }) => {
  const categories = [COWS, category('pigs', 'Pigs', { species: 'pigs' })];
  await farmer.open('2027-01-06', { categories, entries: [entry('2026-12-25', IN_YARD)] }, { path: '/categories' });
  await farmer.tap(/^Dairy cows/);
  await farmer.role('switch', 'Kept tethered').click();
  await farmer.tap('Save');
  await farmer.seesScreen('Categories');
  await farmer.tab('Dashboard');
  await farmer.unfoldNotices();
  await farmer.sees('Dairy cows, kept tethered: the last lawful day for an outing is 09.01.2027');
  await expect(farmer.card('Dairy cows')).toContainText('an outing by 09.01.2027');
  await expect(farmer.card('Pigs')).toContainText('The programme asks for an outing every day');
  await farmer.log({ categories: ['Dairy cows'] });
  await expect(farmer.text(/09\.01\.2027/)).toHaveCount(0);
});
