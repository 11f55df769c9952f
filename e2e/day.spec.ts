import { addDays } from '@/src/rules/calendar';
import { COWS, entry, everyDay, exemption, HEIFERS, IN_YARD, stay } from '@/src/testing/fixtures';

import { fineDay, loggedOn, rainDay, sixGroups, USUAL } from './support/sixGroups';
import { expect, secondTab, test } from './support/test';

const TODAY = '2027-07-20';
const PREMIUM = { premium: true };
const everyGroup = (place) => Object.fromEntries(Object.keys(USUAL).map((id) => [id, place]));
const { horses: _horses, ...BUT_HORSES } = USUAL;

const viaSheet =
  (...steps) =>
  async (farmer) => {
    await farmer.tap('Log the day');
    for (const step of steps) await step(farmer);
    await farmer.tap('Save');
  };
const tap = (name) => (farmer) => farmer.tap(name);

for (const [name, records, task, most, expected, date = TODAY] of [
  ['like yesterday', sixGroups('2027-07-19'), tap('Same as yesterday'), 1, USUAL],
  ['like the last day out', sixGroups('2027-07-16'), tap('Same as Friday'), 1, USUAL],
  ['heavy rain', sixGroups('2027-07-19'), viaSheet(tap('Rain day')), 3, everyGroup('yard:heavy_rain')],
  [
    'more rain',
    sixGroups('2027-07-18', rainDay('2027-07-19')),
    tap('Same as yesterday'),
    1,
    everyGroup('yard:heavy_rain'),
  ],
  ['the first dry day', sixGroups('2027-07-18', rainDay('2027-07-19')), viaSheet(tap('Pasture day')), 3, USUAL],
  ['all but one group', sixGroups('2027-07-19'), viaSheet((farmer) => farmer.row('Horses').click()), 3, BUT_HORSES],
  [
    'a forgotten day',
    sixGroups('2027-07-17', fineDay('2027-07-19')),
    (farmer) => farmer.tap('Su 18.07.2027').then(() => farmer.tap('Save')),
    2,
    USUAL,
    '2027-07-18',
  ],
  [
    'one group on another paddock',
    sixGroups('2027-07-19'),
    async (farmer) => {
      await farmer.tap('Lower meadow: change the location of Dairy cows');
      await farmer.choose('Hill');
      await farmer.tap('Save');
    },
    3,
    { ...USUAL, cows: 'hill night' },
  ],
]) {
  test(`${name} takes ${most} taps at most`, async ({ farmer }) => {
    await farmer.open(TODAY, records, PREMIUM);
    expect(await farmer.taps(() => task(farmer))).toBeLessThanOrEqual(most);
    await farmer.sees('entries saved');
    expect(await loggedOn(farmer, date)).toEqual(expected);
  });
}

test('weeks on the alp take a tap and an answer whenever the app is opened, and the stay ends on a past day', async ({
  farmer,
}) => {
  await farmer.open('2027-07-02', { ...sixGroups('2027-06-30'), entries: [] }, PREMIUM);
  await farmer.tab('Log an outing');
  await farmer.fillEntry({ categories: ['Heifers', 'Sheep'], location: 'Alp', date: '2027-07-01' });
  await farmer.role('switch', 'Until further notice').click();
  await farmer.sees('Saves 4 entries.');
  await farmer.tap('Save');
  await farmer.seesCard('Heifers', '2 of 26');

  await farmer.waitUntil('2027-08-10');
  await farmer.seesCard('Heifers', '0 of 26 days, On track');
  await expect(farmer.text(/No entry/)).toHaveCount(0);
  await farmer.tab('Timeline');
  await farmer.tap('Previous month');
  await expect(farmer.button('Heifers, 15.07.2027: Unconfirmed')).toBeVisible();
  await farmer.sees('To confirm');
  await farmer.tab('Dashboard');
  await expect(farmer.button('Confirm stays')).toContainText('Heifers, Sheep → Alp (stay, 39 days)');
  await farmer.tap('Confirm stays');
  await farmer.sees('Out every day since 03.07.2027?');
  await farmer.answer('Confirm');
  await farmer.sees('78 entries saved');
  await farmer.seesCard('Sheep', '10 of 26');
  await farmer.tap('Undo');
  await farmer.seesCard('Sheep', '0 of 26');
  await farmer.tap('Confirm stays');
  await farmer.answer('Confirm');
  await farmer.seesCard('Sheep', '10 of 26');

  await farmer.button('End stay').first().click();
  await farmer.field('Last day').fill('2027-08-07');
  await farmer.answer('End stay');
  await farmer.sees('3 days after 07.08.2027 were confirmed');
  await farmer.answer('Remove them');
  await farmer.seesCard('Heifers', '7 of 26');
  await farmer.tab('Log an outing');
  await farmer.fillEntry({ categories: ['Sheep'], location: 'Hill' });
  await farmer.tap('Save');
  await farmer.answer('The stay has ended');
  await expect(farmer.button('End stay')).toHaveCount(0);
  expect(await loggedOn(farmer, '2027-08-10')).toEqual({ sheep: 'hill' });
});

test('the sheet shows stays and exempt rows, changes a stay for one day, and has one Undo', async ({ farmer }) => {
  const stays = ['heifers', 'sheep'].map((categoryId) =>
    stay('2027-07-18', '2027-07-17', { categoryId, locationId: 'alp' }),
  );
  const records = { ...sixGroups('2027-07-17'), stays, exemptions: [exemption('sickness', TODAY, TODAY, 'goats')] };
  await farmer.open(TODAY, records, { premium: true, path: '/day' });
  await farmer.sees('Exempt · Sickness or injury');
  await farmer.tap('Rain day');
  await expect(farmer.row('Heifers')).toHaveAccessibleName('Heifers: Alp · Stay at Alp · also confirms 2 earlier days');
  await farmer.row('Sheep').click();
  await farmer.sees('Saves 6 entries. Records 1 day as stayed in. Asks first.');
  await farmer.tap('Save');
  await farmer.answer('They stayed in');
  await farmer.seesCard('Heifers', '20 of 26');
  await farmer.tap('Undo');
  await farmer.seesCard('Heifers', '17 of 26');
  await farmer.seesCard('Dairy cows', '17 of 26');
  await farmer.tap('Log the day');
  await farmer.tap('Alp: change the location of Sheep');
  await farmer.choose('Hill');
  await farmer.tap('Save');
  await expect(farmer.button('End stay')).toHaveCount(2);
  expect(await loggedOn(farmer, TODAY)).toEqual({ ...USUAL, heifers: 'alp', goats: undefined });
});

test('at 390 × 844 five of six cards show with three notices, and logging moves nothing until the next visit', async ({
  farmer,
}) => {
  await farmer.open(TODAY, sixGroups('2027-07-16'), PREMIUM);
  await expect(farmer.button(/^[2-9] more$/)).toBeVisible();

  const fifth = farmer.card('Goats').getByText(/to spare/);
  await expect(fifth).toBeInViewport({ ratio: 1 });
  const top = async () => (await farmer.button(/, now/).first().boundingBox()).y;
  const before = await top();
  await farmer.tap('Same as Friday');
  await farmer.sees('Today is logged');
  expect(await top()).toBe(before);
  // A visit ends only once another screen has been painted, so something is done there.
  await farmer.exportAll();
  await farmer.tab('Dashboard');
  await expect.poll(top).toBeLessThan(before - 50);
  await expect(farmer.button(/Logged today/)).toHaveCount(3);
});

test('the notice names the group that was left out, offers only that one, and takes "They stayed in"', async ({
  farmer,
}) => {
  const rest = ['2027-07-18', '2027-07-19'].flatMap((date) => fineDay(date, Object.keys(BUT_HORSES).slice(1)));
  await farmer.open(TODAY, sixGroups('2027-07-17', rest), PREMIUM);
  await farmer.unfoldNotices();
  await expect(farmer.text('No entry: Dairy cows, Horses')).toHaveCount(2);
  await farmer.button('They stayed in').first().click();
  await farmer.sees('recorded as stayed in');
  await farmer.reload();
  await farmer.unfoldNotices();
  await expect(farmer.button('Su 18.07.2027')).toBeHidden();
  await farmer.tap('Mo 19.07.2027');
  await farmer.sees('Saves 3 entries.');
  await farmer.tap('Save');
  await expect(farmer.button('Same as yesterday')).toContainText(/Dairy cows.*Horses/);
  await expect(farmer.text(/No entry/)).toHaveCount(0);
});

test('at the free tier’s limit nothing is saved, and the sheet keeps its state', async ({ farmer }) => {
  const entries = [
    ...everyDay(addDays(TODAY, -148), addDays(TODAY, -1)),
    entry('2027-07-19', { categoryId: HEIFERS.id }),
  ];
  await farmer.open(TODAY, { categories: [COWS, HEIFERS], entries }, { path: '/day' });
  await farmer.tap('Rain day');
  await farmer.tap('Save');
  await farmer.sees('Not saved: the free version holds 150 entries.');
  await farmer.tap('Back');
  await farmer.row('Heifers').click();
  await farmer.tap('Save');
  await farmer.sees('1 entry saved');
  expect(await loggedOn(farmer, TODAY)).toEqual({ cows: 'yard:heavy_rain' });
});

test('a sheet left open over midnight, while another tab logs, saves its own date and nothing twice', async ({
  farmer,
}) => {
  await farmer.open(`${TODAY}T23:55`, sixGroups('2027-07-19'), { premium: true, path: '/day' });
  const other = await secondTab(farmer);
  await other.log({ categories: ['Horses'], location: 'Lower meadow' });
  await farmer.waitUntil('2027-07-21T00:05');
  await farmer.sees(/^Tu 20.07.2027$/);
  await expect(farmer.row('Horses')).toHaveAccessibleName('Horses: Lower meadow · Logged');
  await farmer.tap('Save');
  await farmer.sees('6 entries saved');
  expect([await loggedOn(farmer, TODAY), await loggedOn(farmer, '2027-07-21')]).toEqual([USUAL, {}]);
});

test('a paper journal of Mondays, Wednesdays and Fridays is one save', async ({ farmer }) => {
  await farmer.open('2027-01-31', {}, { path: '/log' });
  await farmer.fillEntry({ location: 'Yard', date: '2027-01-01', until: '2027-01-31' });
  for (const weekday of ['Tu', 'Th', 'Sa', 'Su']) await farmer.role('checkbox', weekday).click();
  await farmer.tap('Save');
  await farmer.seesCard('Dairy cows', '13 of 13 days, Met');
});

test('of two quick actions for one group, only the tapped one is logged today', async ({ farmer }) => {
  const entries = [
    ...everyDay('2027-07-15', '2027-07-16'),
    ...everyDay('2027-07-18', '2027-07-19', { locationId: 'hill' }),
  ];
  await farmer.open(TODAY, { ...sixGroups('2027-05-31'), entries }, PREMIUM);
  await farmer.tap('Dairy cows → Hill, now');
  await expect(farmer.button(/Logged today/)).toHaveText(/Hill/);
});

test('the card’s words agree on the last day, and a category without a minimum is never told that a day does not count', async ({
  farmer,
}) => {
  const categories = [COWS, { ...HEIFERS, minimums: { 2016: 'none' }, countsTowardMinimum: false }];
  const entries = [
    ...everyDay('2027-07-07', '2027-07-31'),
    entry('2027-07-31', { categoryId: HEIFERS.id, ...IN_YARD }),
  ];
  await farmer.open('2027-07-31', { categories, entries });
  await farmer.seesCard('Dairy cows', '25 of 26 days, At risk, 1 day left');
  await farmer.sees('With today counted, at most 25 days possible.');
  await expect(farmer.text(/does not count/i)).toHaveCount(0);
});
