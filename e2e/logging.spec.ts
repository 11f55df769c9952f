import { category, COWS, entry, everyDay, HEIFERS, IN_YARD, location, MEADOW, YARD } from '@/src/testing/fixtures';

import { expect, test } from './support/test';

const COWS_NOW = /^Dairy cows → Lower meadow, now/;

test('a new farm logs without a network, adds what is missing from the form, and keeps it all', async ({ farmer }) => {
  await farmer.arrive('2027-07-01');
  await farmer.field('Farm name').waitFor();
  await farmer.page.context().setOffline(true);
  await farmer.tap('Continue');
  await farmer.sees('Enter a name.');
  await farmer.onboard();
  await farmer.tab('Log an outing');
  await farmer.field('Note').fill('First day out');
  await farmer.tap('Add category');
  await farmer.saveCategory('Dairy cows');
  await farmer.tap('Add location');
  await farmer.saveLocation('Lower meadow', 'Valley pasture', "1'850");
  await expect(farmer.field('Note')).toHaveValue('First day out');
  await farmer.tap('Save');
  await farmer.seesCard('Dairy cows', '1 of 26 days, On track, 31 days left');

  await farmer.page.context().setOffline(false);
  await farmer.reload();
  await farmer.seesCard('Dairy cows', '1 of 26 days');
  expect(await farmer.exportAll()).toMatchObject({
    entries: [{ note: 'First day out', kind: 'pasture', source: 'manual' }],
    locations: [{ altitudeM: 1850 }],
  });
});

test('each invalid field gets its message, and the form keeps its values', async ({ farmer }) => {
  await farmer.open('2027-07-20', { categories: [COWS, HEIFERS] }, { path: '/log' });
  await farmer.field('Date').fill('2027-07-21');
  await farmer.field('Start').fill('19:00');
  await farmer.field('End').fill('06:00');
  await farmer.field('Note').fill('x'.repeat(501));
  await farmer.tap('Save');
  await expect(farmer.role('alert')).toHaveText([
    /at least one category/,
    /Choose a location/,
    /future/,
    /leave the end empty/,
    /at most 500/,
  ]);
  await farmer.tab('Dashboard');
  await farmer.tab('Log an outing');
  await expect(farmer.field('Start')).toHaveValue('19:00');
});

test('a half-typed time is an error, not dropped', async ({ farmer }) => {
  await farmer.open('2027-07-20', { entries: [entry('2027-07-19')] }, { path: '/log' });
  await farmer.field('Start').pressSequentially('07');
  await farmer.tap('Save');
  await farmer.sees('Enter hours and minutes');
});

test('a double tap saves once, on Save and on a quick action', async ({ farmer }) => {
  await farmer.open('2027-07-20', { entries: everyDay('2027-07-17', '2027-07-19') });
  await farmer.tab('Log an outing');
  await farmer.field('Date').fill('2027-07-01');
  await farmer.button('Save').dblclick();
  await farmer.seesCard('Dairy cows', '4 of 26');
  await farmer.button(COWS_NOW).dblclick();
  await farmer.seesCard('Dairy cows', '5 of 26');
  await farmer.reload();
  expect((await farmer.exportAll()).entries).toHaveLength(5);
});

test("a double tap on a new location's Save does not save the entry behind it", async ({ farmer }) => {
  await farmer.open('2027-07-20', {}, { path: '/log' });
  await farmer.tap('Add location');
  await farmer.field('Name').fill('Alp');
  await farmer.choose('Alpine pasture');
  await farmer.field('Altitude (m)').fill('1850');
  await farmer.doubleTap(farmer.button('Save'));
  await farmer.seesScreen('New entry');
  expect((await farmer.exportAll()).entries).toEqual([]);
});

test('the plus opens afresh with the last save, and the kind follows the location also after it was picked', async ({
  farmer,
}) => {
  await farmer.open('2027-07-20', {
    categories: [COWS, HEIFERS],
    locations: [MEADOW, YARD, location('forest', 'Forest', { type: 'other' })],
  });
  await farmer.log({ categories: ['Heifers'], location: 'Yard', date: '2027-07-02', reason: 'Heavy rain' });
  await farmer.sees('26 less 1 yard day for heavy rain');
  await farmer.tab('Log an outing');
  await expect(farmer.field('Date')).toHaveValue('2027-07-20');
  await expect(farmer.page.getByRole('checkbox', { checked: true })).toHaveText(/Heifers/);
  await expect(farmer.page.getByRole('radio', { checked: true })).toHaveText([/Yard/, /Exercise yard/, /None/]);
  await farmer.choose('Forest');
  await expect(farmer.role('radio', 'Pasture')).toBeChecked();
  await farmer.choose('Exercise yard');
  await farmer.choose('Lower meadow');
  await farmer.choose('Pasture');
  await farmer.choose('Yard');
  await expect(farmer.role('radio', 'Exercise yard')).toBeChecked();
  await farmer.choose('Pasture');
  await farmer.tap('Save');
  await farmer.sees('Yard is an exercise yard, but this would count as a pasture day.');
  await farmer.answer('Cancel');
  await farmer.seesScreen('New entry');
});

test('several days skips what is there, says so, and is undone as one', async ({ farmer }) => {
  await farmer.open(
    '2027-07-20',
    { categories: [COWS, HEIFERS], entries: everyDay('2027-07-01', '2027-07-03') },
    { path: '/log' },
  );
  await farmer.fillEntry({ categories: ['Dairy cows', 'Heifers'], date: '2027-06-29', until: '2027-07-10' });
  await farmer.sees('Saves 21 entries. Skips 3 days that are logged already.');
  await farmer.tap('Save');
  await farmer.seesCard('Heifers', '10 of 26');
  await farmer.tap('Undo');
  await farmer.seesCard('Heifers', '0 of 26');
  await farmer.seesCard('Dairy cows', '3 of 26');
});

test('six categories log an ordinary day in one tap', async ({ farmer }) => {
  const categories = ['A', 'B', 'C', 'D', 'E', 'F'].map((name) => category(name, name));
  const entries = categories.map(({ id }) =>
    entry('2027-07-19', { categoryId: id, note: 'wet', ...(id === 'F' && { ...IN_YARD, reason: 'heavy_rain' }) }),
  );
  await farmer.open('2027-07-20', { categories, entries }, { premium: true });
  await expect(farmer.button('Same as yesterday')).toContainText('A, B, C, D, E → Lower meadow F → Yard · Heavy rain');
  await farmer.tap('Same as yesterday');
  await farmer.sees('6 entries saved');
  await expect(farmer.button('Same as yesterday')).toBeHidden();
  const today = (await farmer.exportAll()).entries.filter(({ date }) => date === '2027-07-20');
  expect(today).toEqual(Array(6).fill(expect.objectContaining({ note: null, source: 'quick_action' })));
  expect(today.filter(({ reason }) => reason)).toMatchObject([{ categoryId: 'F', reason: 'heavy_rain' }]);
});

test('quick actions keep their order while tapped, warn of a duplicate, and undo ends after 5 seconds', async ({
  farmer,
}) => {
  const entries = [
    ...everyDay('2027-07-16', '2027-07-18'),
    ...everyDay('2027-07-17', '2027-07-18', { categoryId: HEIFERS.id, ...IN_YARD }),
  ];
  await farmer.open('2027-07-20', { categories: [COWS, HEIFERS], entries });
  await farmer.tap('Heifers → Yard, now · Does not count this month');
  await expect(farmer.button(/Logged today/)).toBeVisible();
  await expect(farmer.button(/, now/)).toHaveText([/Dairy cows/, /Heifers/]);
  await expect(farmer.button('Undo')).toBeVisible();
  await farmer.page.clock.runFor(5500);
  await expect(farmer.button('Undo')).toBeHidden({ timeout: 1000 });
  await farmer.tap(/^Heifers → /);
  await farmer.sees('there is already an exercise-yard entry');
  await farmer.answer('Cancel');
  await farmer.tab('Settings');
  await farmer.tab('Dashboard');
  await expect(farmer.button(/, now/)).toHaveText([/Heifers/, /Dairy cows/]);
});

test('of many locations, one is found by searching', async ({ farmer }) => {
  await farmer.open(
    '2027-07-20',
    { locations: Array.from({ length: 20 }, (_, index) => location(`l${index}`, `Field ${index}`)) },
    { path: '/log' },
  );
  await farmer.tap('Choose from 20');
  await farmer.field('Search').fill('ld 17');
  await farmer.choose('Field 17');
  await farmer.tap('Save');
  await farmer.seesCard('Dairy cows', '1 of 26');
});

test.describe('time', () => {
  test('left open overnight, a tap on 1 November is dated 1 November', async ({ farmer }) => {
    await farmer.open('2027-10-31T23:58+01:00', { entries: everyDay('2027-10-25', '2027-10-31') });
    await farmer.seesCard('Dairy cows', '7 of 26');
    // As after sleep: the clock has moved, and no timer has fired yet.
    await farmer.page.clock.setSystemTime('2027-11-01T05:30+01:00');
    await farmer.tap(COWS_NOW);
    await farmer.seesCard('Dairy cows', '1 of 13 days, On track, 30 days left');
    await expect(farmer.card('Dairy cows')).toContainText('1/13');
  });

  test('a form that was filled in before midnight keeps its date', async ({ farmer }) => {
    await farmer.open('2027-07-31T23:57', { entries: [entry('2027-07-29')] }, { path: '/log' });
    await farmer.field('Note').fill('Night pasture');
    await farmer.waitUntil('2027-08-01T00:00:01');
    await farmer.sees(/^Sa 31.07.2027$/);
    await farmer.tap('Save');
    await farmer.sees('August 2027');
    expect(await farmer.journal()).toEqual({ 'Dairy cows': ['07-29 Lower meadow', '07-31 Lower meadow'] });
  });

  test('the cards turn at midnight, and an untouched form with them', async ({ farmer }) => {
    await farmer.open('2027-07-31T23:57', { entries: [entry('2027-07-30')] }, { path: '/log' });
    await expect(farmer.field('Date')).toHaveValue('2027-07-31');
    await farmer.waitUntil('2027-08-01T00:00:01');
    await expect(farmer.field('Date')).toHaveValue('2027-08-01');
    await farmer.tap('Save');
    await farmer.sees('August 2027 · pasture month');
    await farmer.seesCard('Dairy cows', '1 of 26');
  });

  test('just after the clock change, 28 March is shown and can be logged', async ({ farmer }) => {
    await farmer.open('2027-03-29T00:30', { locations: [YARD] }, { path: '/timeline' });
    await farmer.tap('Dairy cows, 28.03.2027: No outing');
    await farmer.tap('Save');
    await expect(farmer.button('Dairy cows, 28.03.2027: Exercise yard')).toBeVisible();
  });

  test.describe('on a device in Los Angeles', () => {
    test.use({ timezoneId: 'America/Los_Angeles' });
    test('dates stay those of Zurich', async ({ farmer }) => {
      await farmer.open('2027-07-04T22:30Z', { locations: [MEADOW] });
      await farmer.log();
      await farmer.log({ date: '2027-05-01' });
      expect((await farmer.exportAll()).entries.map(({ date }) => date)).toEqual(['2027-05-01', '2027-07-05']);
      await farmer.page.goto(`${farmer.url}/timeline?month=2027-05`);
      await expect(farmer.button('Dairy cows, 01.05.2027: Pasture')).toBeVisible();
    });
  });
});
