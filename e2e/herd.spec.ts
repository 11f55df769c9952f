import { COWS, entry, everyDay, HEIFERS } from '@/src/testing/fixtures';

import { expect, test } from './support/test';

test('a name is unique, archived ones included', async ({ farmer }) => {
  await farmer.open('2027-07-20', {}, { path: '/categories' });
  await farmer.archive('Dairy cows');
  await farmer.sees('0 active · 1 archived');
  await farmer.tap('Add category');
  await farmer.saveCategory(' dairy COWS ');
  await farmer.sees('This name is already in the list');
});

test('pigs start with every day', async ({ farmer }) => {
  await farmer.open('2027-07-01', { categories: [] });
  await farmer.tap('Add your first animal category');
  await farmer.choose('Pigs');
  await farmer.sees('the programme asks for an outing every day');
  await farmer.saveCategory('Sows');
  await farmer.seesCard('Sows', '0 of 31 days, On track');
  await farmer.log({ location: 'Yard' });
  await farmer.seesCard('Sows', '1 of 31 days, On track');
});

test('an edit changes the minimum from this year on, and the wheel gives any colour', async ({ farmer }) => {
  await farmer.open('2027-01-06', {}, { path: '/categories' });
  await farmer.tap(/^Dairy cows/);
  await farmer.choose(/^Pasture contribution/);
  await farmer.choose('Sheep');
  await farmer.choose('Cattle');
  await farmer.field('Head count').fill('24');
  await farmer.tap('Colour wheel');
  await expect(farmer.role('radio', 'Green')).toBeChecked();
  await expect(async () => {
    await farmer.role('img', 'Colour wheel').click({ position: { x: 190, y: 60 }, delay: 50 });
    await expect(farmer.role('radio', 'Own colour')).toBeChecked({ timeout: 1000 });
  }).toPass();
  await farmer.tap('Save');
  await farmer.sees('Cattle · 24 animals');
  const [cows] = (await farmer.exportAll()).categories;
  expect(cows).toMatchObject({
    minimums: { 2016: 'standard', 2027: 'pasture_contribution' },
    colour: expect.not.stringMatching(COWS.colour),
  });
  await farmer.tab('Dashboard');
  await farmer.seesCard('Dairy cows', '0 of 22 days');
});

test('deleting a category says how many entries go with it and offers the archive first', async ({ farmer }) => {
  await farmer.open(
    '2027-07-20',
    { categories: [COWS, HEIFERS], entries: [entry('2020-05-01'), ...everyDay('2027-07-01', '2027-07-02')] },
    { path: '/categories' },
  );
  await farmer.tap(/^Dairy cows/);
  await farmer.field('Name').fill('Dairy cows, sold');
  await farmer.tap('Delete');
  await farmer.sees('Its 3 entries are deleted with it');
  await farmer.answer('Archive instead');
  await farmer.answer('Archive');
  await farmer.sees('1 active · 1 archived');
  await farmer.tap(/^Dairy cows, sold/);
  await farmer.tap('Delete');
  await farmer.answer('Delete');
  await farmer.sees('1 active · 0 archived');
  expect((await farmer.exportAll()).entries).toEqual([]);
});

test('a used location can only be archived, and is then no longer offered', async ({ farmer }) => {
  await farmer.open('2027-07-20', { entries: [entry('2020-05-01')] }, { path: '/categories' });
  await farmer.tab('Locations');
  await farmer.tap(/^Lower meadow/);
  await farmer.tap('Delete');
  await expect(farmer.dialog().getByRole('button').filter({ hasText: /./ })).toHaveText(['Archive instead', 'Cancel']);
  await farmer.answer('Archive instead');
  await farmer.tap(/^Yard/);
  await farmer.tap('Delete');
  await farmer.answer('Delete');
  await farmer.sees('0 active · 1 archived');
  await farmer.tab('Log an outing');
  await expect(farmer.role('radiogroup', 'Location')).toHaveText(/^\W*Add location$/);
});

test("typed text is not lost without a question, also on the browser's Back", async ({ farmer }) => {
  await farmer.open('2027-07-20', {}, { path: '/locations' });
  await farmer.tap('Add location');
  await farmer.field('Name').fill('Alp');
  await farmer.page.goBack();
  await farmer.answer('Keep editing');
  await expect(farmer.field('Name')).toHaveValue('Alp');
  await expect(farmer.page).toHaveURL(/\/edit$/);
  await farmer.page.clock.fastForward(2000);
  await farmer.tap('Back');
  await farmer.answer('Discard');
  await farmer.seesScreen('Locations');
  await expect(farmer.page).toHaveURL(/\/locations$/);

  await farmer.tap('Add location');
  await farmer.field('Name').fill('Alp');
  await farmer.page.goBack();
  await farmer.answer('Discard');
  await farmer.seesScreen('Locations');
  await expect(farmer.page).toHaveURL(/\/locations$/);
});

test('the second tap of a double tap cannot answer a dialog', async ({ farmer }) => {
  await farmer.open('2027-07-20', { entries: [entry('2027-07-01')] }, { path: '/categories/edit?id=cows' });
  await farmer.doubleTap(farmer.button('Delete'));
  await farmer.answer('Cancel');
  expect((await farmer.exportAll()).entries).toHaveLength(1);
});
