import { category, COWS, entry, everyDay, FARM, farmWith, HEIFERS, location, MEADOW } from '@/src/testing/fixtures';
import { generatedFarm } from '@/src/testing/generatedFarm';

import { expect, test } from './support/test';

const TODAY = '2027-01-20';
const TWIN = {
  farm: { ...FARM, id: 'other', name: 'Tablet' },
  categories: [category('twin', 'Dairy cows', { createdAt: '2027-01-08T06:00:00.000Z' })],
  locations: [location('field', 'Lower meadow')],
  entries: everyDay('2027-01-08', '2027-01-14', { categoryId: 'twin', locationId: 'field' }),
};
const FIRST_WEEK = { locations: [MEADOW], entries: everyDay('2027-01-01', '2027-01-07') };

test('a herd that two devices set up is one after the join', async ({ farmer, tablet }) => {
  await farmer.open(TODAY, FIRST_WEEK);
  await tablet.open(TODAY, TWIN);
  await tablet.join(await farmer.createAccount());
  await tablet.seesPending(0);
  await tablet.tab('Dashboard');
  await tablet.seesCard('Dairy cows', '14 of 13 days, Met');
  const { categories, locations } = await tablet.exportAll();
  expect([categories.length, locations.length]).toEqual([1, 1]);
});

test('an import names the namesakes and the other area, and takes no further tap', async ({ farmer }) => {
  await farmer.open(TODAY, TWIN, { path: '/settings' });
  const file = farmWith({ ...FIRST_WEEK, farm: { ...FARM, region: 'mountain' } });
  await farmer.pickBackup(JSON.stringify({ schemaVersion: 2, ...file }));
  await farmer.sees('Merged with those of the same name: Dairy cows, Lower meadow');
  await farmer.sees("Take the backup's area: Mountain area");
  await farmer.answer('Import');
  await farmer.sees('Tablet · Mountain area');
  await farmer.tab('Dashboard');
  await farmer.seesCard('Dairy cows', '14 of 13 days, Met');
});

test('"Merge into" mends a herd that is already split', async ({ farmer }) => {
  const records = {
    categories: [COWS, ...TWIN.categories],
    locations: [MEADOW, ...TWIN.locations],
    entries: [...FIRST_WEEK.entries, ...TWIN.entries],
  };
  await farmer.open(TODAY, records, { path: '/categories' });
  await farmer.sees('Dairy cows (2)');
  await farmer.tap('Merge into');
  await farmer.answer(/^Dairy cows/);
  await farmer.answer('Merge');
  await farmer.tab('Dashboard');
  await farmer.seesCard('Dairy cows', '14 of 13 days, Met');
});

test('a new device joins from the first screen, and says so while its download is broken off', async ({
  farmer,
  tablet,
}) => {
  await farmer.open(TODAY, generatedFarm({ seed: 1, categories: 2, entries: 900, today: TODAY }), { premium: true });
  const code = await farmer.createAccount();
  await tablet.page.route(/pull\?since=[1-9]/, (route) => route.abort());
  await tablet.arrive(TODAY);
  await tablet.tap('I already have records');
  await tablet.tap('Enter a sync code');
  await tablet.field('Sync code').fill(code);
  await tablet.answer('Join');
  await tablet.sees('Records are missing');
  await tablet.seesCard('Milchkühe', '\\d+ days?, Entries missing');
  await expect(tablet.text('No entry')).toHaveCount(0);

  await tablet.page.unrouteAll();
  await tablet.seesCard('Milchkühe', '\\d+ of 13 days, Met');
  await expect(tablet.text('Records are missing')).toHaveCount(0);
});

test('Cancel ends a join that is still waiting', async ({ farmer, tablet }) => {
  await farmer.open(TODAY);
  const code = await farmer.createAccount();
  await tablet.open(TODAY, TWIN);
  const held = new Promise((hold) => void tablet.page.route('**/auth/session', hold));
  await tablet.join(code);
  const call = await held;
  await tablet.answer('Cancel');
  await Promise.all([tablet.page.waitForEvent('requestfinished'), call.continue()]);
  await tablet.page.waitForTimeout(300);
  await tablet.reload();
  await tablet.sees('Sync off');
});

test('a server that hangs shows after one timeout, Settings says what waits, and days later the Dashboard', async ({
  farmer,
}) => {
  await farmer.open(TODAY, { entries: [entry('2027-01-01')] });
  await farmer.createAccount();
  await farmer.page.route('**/sync/**', () => undefined);
  for (const date of ['2027-01-02', '2027-01-03', '2027-01-04']) await farmer.log({ date });
  await farmer.tab('Settings');
  await farmer.sees('Entries: 3');
  await farmer.sees('Syncing…');
  await farmer.page.clock.fastForward(21_000);
  await farmer.sees('The server cannot be reached.');
  await expect(farmer.text('Syncing…')).toHaveCount(0);

  await farmer.tab('Dashboard');
  await farmer.waitUntil('2027-01-24');
  await farmer.sees('Not synced since 20.01.2027');
});

test('turning sync off says what was not sent, and "Delete all data" later offers to delete the copy', async ({
  farmer,
  tablet,
}) => {
  await farmer.open(TODAY, { entries: [entry('2027-01-01')] });
  const code = await farmer.createAccount();
  await farmer.page.route('**/sync/**', (route) => route.abort());
  await farmer.log();
  await farmer.tab('Settings');
  await farmer.tap('Turn off sync');
  await farmer.sees('1 change has not been sent');
  await farmer.answer('Turn off sync');
  await farmer.sees('Sync off');
  await farmer.deleteAll();
  await farmer.sees(code);
  await farmer.answer('Delete the synced copy');
  await expect(farmer.button('I already have records')).toBeVisible();
  expect(await farmer.stored()).toEqual([]);

  await tablet.open(TODAY, TWIN);
  await tablet.join(code);
  await tablet.sees('The farm with this code was deleted.');
});

test('a 500 on the delete is named, with the code to keep', async ({ farmer }) => {
  await farmer.open(TODAY);
  const code = await farmer.createAccount();
  await farmer.page.route('**/farm', (route) => route.fulfill({ status: 500, json: { error: 'server_error' } }));
  await farmer.deleteAll();
  await expect(farmer.dialog()).toContainText(/was not deleted.*The server reported an error/);
  await expect(farmer.dialog()).toContainText(code);
});

test('the code outlives a crash that takes localStorage, and a device without it asks for it', async ({ farmer }) => {
  await farmer.open(TODAY, { categories: [COWS, HEIFERS] });
  const code = await farmer.createAccount();
  await farmer.page.evaluate(() => localStorage.clear());
  await farmer.reload();
  await farmer.sees(code);

  await farmer.page.evaluate(
    () => new Promise((done) => (indexedDB.deleteDatabase('pasture-log-codes').onsuccess = done)),
  );
  await farmer.reload();
  await farmer.tap('Enter your code again');
  await farmer.field('Sync code').fill(code);
  await farmer.answer('Join');
  await farmer.sees(code);
  await farmer.seesPending(0);
});

test('a code that format 1 kept in localStorage still works', async ({ farmer }) => {
  await farmer.open(TODAY, FIRST_WEEK);
  const code = await farmer.createAccount();
  await farmer.page.evaluate((text) => {
    localStorage.setItem('sync-code', text);
    return new Promise((done) => (indexedDB.deleteDatabase('pasture-log-codes').onsuccess = done));
  }, code);
  await farmer.reload();
  await farmer.log();
  await farmer.tab('Settings');
  await farmer.seesPending(0);
});

test('the second script is asked for again until it comes', async ({ farmer }) => {
  await farmer.page.route('**/laterParts*', (route) => route.abort());
  await farmer.open(TODAY, { entries: everyDay('2027-01-16', '2027-01-19') });
  await farmer.tap(/^Same as yesterday/);
  await farmer.seesCard('Dairy cows', '5 of 13');
  await farmer.tab('Settings');
  await farmer.seesScreen('Not loaded yet');
  await farmer.page.unrouteAll();
  await farmer.seesScreen('Settings');
});

test('a start syncs once', async ({ farmer }) => {
  await farmer.open(TODAY);
  await farmer.createAccount();
  await farmer.page.goto(`${farmer.url}/health`);
  const pulls = [];
  farmer.page.on('request', (request) => request.url().includes('/sync/pull') && pulls.push(request));
  await farmer.page.goto(`${farmer.url}/settings`);
  await farmer.seesPending(0);
  await farmer.page.waitForTimeout(1500);
  expect(pulls).toHaveLength(1);
});

test('an import counts what was changed here since, and offers the backup’s version', async ({ farmer }) => {
  await farmer.open(TODAY, { entries: FIRST_WEEK.entries });
  const { bytes } = await farmer.exportAll();
  await farmer.tab('Timeline');
  await farmer.tap('Select days');
  for (const day of ['01.01', '07.01']) await farmer.cell('Dairy cows', day).click();
  await farmer.tap('Change');
  await farmer.choose('Yard');
  await farmer.choose('Exercise yard');
  await farmer.answer('Save');
  await farmer.sees('7 entries changed');
  await farmer.tab('Settings');
  await farmer.pickBackup(bytes);
  await farmer.role('switch', "Take the backup's version of the records changed here since (7)").click();
  await farmer.answer('Import');
  await farmer.sees('7 records imported');
  expect(await farmer.journal()).toEqual({ 'Dairy cows': ['01-01..01-07 Lower meadow'] });
});
