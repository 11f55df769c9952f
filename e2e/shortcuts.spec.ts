import { datesFrom } from '@/src/rules/calendar';
import { category, entry, everyDay, exemption, IN_YARD, location, stay } from '@/src/testing/fixtures';

import { fineDay, loggedOn, rainDay, sixGroups, USUAL } from './support/sixGroups';
import { expect, test } from './support/test';

const TODAY = '2027-07-20';
const PREMIUM = { premium: true };
const GROUPS = Object.keys(USUAL);
const but = (id) => GROUPS.filter((other) => other !== id);

test('six groups on six paddocks: every place can be read before the tap', async ({ farmer }) => {
  const farm = sixGroups('2027-07-18');
  await farmer.open(
    TODAY,
    {
      ...farm,
      locations: [...farm.locations, ...GROUPS.map((id) => location(id, `Paddock of the ${id}`))],
      entries: [...farm.entries, ...GROUPS.map((id) => entry('2027-07-19', { categoryId: id, locationId: id }))],
    },
    PREMIUM,
  );
  for (const id of GROUPS) await farmer.sees(`Paddock of the ${id}`);
  await farmer.tap('Same as yesterday');
  await farmer.sees('6 entries saved');
  expect(await loggedOn(farmer, TODAY)).toEqual(Object.fromEntries(GROUPS.map((id) => [id, id])));
});

test('a move at midday and an ended stay are not repeated, and goats that were sick are', async ({ farmer }) => {
  const week = datesFrom('2027-07-13', '2027-07-19');
  const onAlp = { categoryId: 'heifers', locationId: 'alp' };
  const farm = sixGroups('2027-07-12', [
    ...week.flatMap((date) => [
      ...fineDay(date, ['cows', 'dry', 'sheep', 'horses']),
      entry(date, { ...onAlp, stayId: 'heifers-2027-07-13' }),
    ]),
    entry('2027-07-19', { categoryId: 'sheep', locationId: 'wood' }),
  ]);
  const stays = [stay(week[0], week[6], { ...onAlp, last: week[6] })];
  await farmer.open(TODAY, { ...farm, stays, exemptions: [exemption('sickness', week[0], week[6], 'goats')] }, PREMIUM);
  await farmer.sees('Not repeated, choose yourself: Heifers, Sheep');
  await expect(farmer.button(/Alp/)).toHaveCount(0);
  await farmer.tap('Same as yesterday');
  await farmer.sees('5 entries saved');
  await expect(farmer.text('Today is logged')).toHaveCount(0);

  await farmer.tap('Log the day');
  await expect(farmer.row('Heifers')).toHaveAccessibleName(/Their stay has ended/);
  await expect(farmer.row('Sheep')).not.toBeChecked();
  await farmer.row('Sheep').click();
  await farmer.row('Heifers').click();
  await farmer.choose('Hill');
  await farmer.tap('Save');
  await farmer.sees('2 entries saved');
  expect(await loggedOn(farmer, TODAY)).toEqual({ ...USUAL, heifers: 'hill', sheep: 'wood' });
});

test('rain is not repeated for a third day', async ({ farmer }) => {
  await farmer.open('2027-07-04', sixGroups('2027-07-02', rainDay('2027-07-03')), PREMIUM);
  await farmer.tap('Same as yesterday');
  await farmer.sees('Today is logged');
  await farmer.waitUntil('2027-07-05');
  await farmer.sees('Two rain days in a row: still rain?');
  await expect(farmer.button(/^Same as/)).toHaveCount(0);
});

test('a row of a saved day is mended in four taps, or taken back, or given a second place', async ({ farmer }) => {
  await farmer.open(TODAY, sixGroups(TODAY), PREMIUM);
  const taps = await farmer.taps(async () => {
    await farmer.tap('Log the day');
    await farmer.tap('Hill: change the location of Goats');
    await farmer.choose('Wood');
    await farmer.sees('Changes 1 entry.');
    await farmer.tap('Save');
  });
  expect(taps).toBe(4);
  await farmer.sees('1 entry changed');

  await farmer.tap('Log the day');
  await farmer.row('Horses').click();
  await farmer.tap('Wood: change the location of Dry cows');
  await farmer.choose('Stayed in');
  await farmer.tap('Hill: change the location of Sheep');
  await farmer.answer('Add a second place');
  await farmer.choose('Night pasture');
  await farmer.sees('Saves 1 entry. Removes 2 entries. Records 1 day as stayed in.');
  await farmer.tap('Save');
  await farmer.sees('Stayed in today');
  expect(await loggedOn(farmer, TODAY)).toEqual({
    cows: USUAL.cows,
    heifers: 'wood',
    goats: 'wood',
    sheep: 'hill night',
  });
});

test('the sheet asks before it loses a change', async ({ farmer }) => {
  await farmer.open(TODAY, sixGroups('2027-07-19'), PREMIUM);
  await farmer.tap('Log the day');
  await farmer.row('Horses').click();
  for (const way of ['Back', 'Previous day']) {
    await farmer.tap(way);
    await farmer.answer('Keep editing');
  }
  await farmer.tap('Save');
  await farmer.sees('6 entries saved');
  expect(Object.keys(await loggedOn(farmer, TODAY)).sort()).toEqual(but('horses').sort());
});

test('pigs get no other group’s meadow, and their At risk notice opens the day that they lack', async ({ farmer }) => {
  const farm = sixGroups('2027-07-19');
  const pigs = category('pigs', 'Pigs', {
    species: 'pigs',
    minimums: { 2027: 'daily' },
    createdAt: '2027-07-01T06:00:00.000Z',
  });
  const own = everyDay('2027-07-01', '2027-07-19', { categoryId: 'pigs', ...IN_YARD }).filter(
    ({ date }) => date !== '2027-07-18',
  );
  await farmer.open(
    TODAY,
    { ...farm, categories: [...farm.categories, pigs], entries: [...farm.entries, ...own] },
    PREMIUM,
  );
  await farmer.tap(/at risk: Pigs/);
  await farmer.sees(/^Su 18.07.2027$/);
  await farmer.tap('Save');
  await farmer.sees('1 entry saved');
  await farmer.tap('Log the day');
  await farmer.tap('Pasture day');
  await expect(farmer.row('Pigs')).toHaveAccessibleName('Pigs: Choose a location');
  await expect(farmer.row('Pigs')).not.toBeChecked();
});

test('a new location needs its type, and returns to the row that asked for it', async ({ farmer }) => {
  await farmer.open(TODAY, { locations: [] });
  await farmer.tap('Log the day');
  await farmer.tap('Add location');
  await expect(farmer.field('Name')).toBeFocused();
  await farmer.field('Name').fill('Laufhof');
  await farmer.field('Altitude (m)').fill('700');
  await farmer.tap('Save');
  await farmer.sees('Choose the type.');
  await farmer.choose('Exercise yard');
  await farmer.tap('Save');
  await farmer.tap('Laufhof: change the location of Dairy cows');
  await farmer.answer('Add location');
  await expect(farmer.field('Altitude (m)')).toHaveValue('700');
  await farmer.saveLocation('Hausweide');
  await expect(farmer.row('Dairy cows')).toHaveAccessibleName('Dairy cows: Hausweide');
  await farmer.tap('Save');
  await farmer.sees('1 entry saved');
  expect(await farmer.journal()).toEqual({ 'Dairy cows': ['07-20 Hausweide'] });
});

test('after an earlier day was added, the plus still opens with the latest day', async ({ farmer }) => {
  await farmer.open(TODAY, sixGroups('2027-07-18', fineDay('2027-07-19', ['sheep', 'goats'])), PREMIUM);
  await farmer.log({ categories: ['Dairy cows'], location: 'Yard', date: '2027-07-02' });
  await farmer.log();
  expect(await loggedOn(farmer, TODAY)).toEqual({ sheep: 'hill', goats: 'hill' });
});

test('a new premium farm has six categories, six locations and its first day in 50 taps', async ({ farmer }) => {
  const groups = ['Dairy cows', 'Heifers', 'Calves', 'Sheep', 'Goats', 'Horses'];
  // A field that does not have the focus costs a tap.
  const type = async (label, text) => {
    if (!(await farmer.field(label).evaluate((field) => field === document.activeElement)))
      await farmer.field(label).click();
    await farmer.page.keyboard.insertText(text);
  };
  const save = async (name, index) => {
    await farmer.tap(index < 5 ? 'Save and add another' : 'Save');
    await (index < 5 ? farmer.sees(`${name} saved`) : expect(farmer.button('Save')).toBeHidden());
    if (index < 5) await expect(farmer.field('Name')).toHaveValue('');
  };
  await farmer.arrive('2027-07-01');
  const taps = await farmer.taps(async () => {
    await type('Farm name', 'Sonnenhof');
    await farmer.tap('Continue');
    await farmer.tap('Add your first animal category');
    for (const [index, name] of groups.entries()) {
      await farmer.tap(name);
      if (index === 2) for (const step of ['Save and add another', 'Purchase', 'Continue']) await farmer.tap(step);
      await save(name, index);
    }
    await farmer.tab('Categories and locations');
    await farmer.tab('Locations');
    await farmer.tap('Add location');
    for (const index of groups.keys()) {
      await type('Name', `Paddock ${index}`);
      await farmer.choose('Valley pasture');
      if (index === 0) await type('Altitude (m)', '620');
      await save(`Paddock ${index}`, index);
    }
    await farmer.tab('Dashboard');
    await farmer.tap('Log the day');
    for (const [index, name] of groups.entries()) {
      await farmer.row(name).click();
      await farmer.choose(`Paddock ${index}`);
    }
    await farmer.tap('Save');
  });
  await farmer.sees('6 entries saved');
  expect(taps).toBe(49);
  expect(await farmer.journal()).toEqual(
    Object.fromEntries(groups.map((name, index) => [name, [`07-01 Paddock ${index}`]])),
  );
});
