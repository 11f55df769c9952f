import { entry } from '@/src/testing/fixtures';
import { startServer } from '@/src/testing/serverProcess';

import { expect, secondTab, test } from './support/test';

const TODAY = '2027-07-20';
const RECORDS = { entries: [entry('2027-07-01')] };

async function pair(farmer, tablet) {
  await farmer.open(TODAY, RECORDS);
  await tablet.arrive(TODAY);
  await tablet.onboard('Tablet');
  await tablet.join((await farmer.createAccount()).toLowerCase().replaceAll('-', ' '));
  await tablet.sees('Sonnenhof · Valley area');
  await tablet.seesPending(0);
}

test('while sync is off, and for a mistyped code, nothing is sent', async ({ farmer }) => {
  const calls = [];
  farmer.page.on(
    'request',
    (request) => ['xhr', 'fetch'].includes(request.resourceType()) && calls.push(request.url()),
  );
  await farmer.open(TODAY, RECORDS);
  await farmer.log();
  await farmer.waitUntil(`${TODAY}T10:00`);
  await farmer.join('0W3G-E1R7-0W3G-E1R7-0W3G-E1R7-0W00');
  await farmer.sees('This code is mistyped.');
  await farmer.answer('Cancel');
  await farmer.tap('Create sync account');
  await farmer.field('Server address').fill('http://example.ch');
  await farmer.answer('Create sync account');
  await farmer.sees('begins with https://');
  await farmer.answer('Cancel');
  await farmer.sees('Sync off');
  expect(calls).toEqual([]);
});

test("a hotel's sign-in page acknowledges nothing, and the queue outlives a restart", async ({ farmer }) => {
  await farmer.open(TODAY, RECORDS);
  await farmer.createAccount();
  await farmer.page.route('**/sync/push', (route) =>
    route.fulfill({ contentType: 'text/html', body: '<h1>Welcome</h1>' }),
  );
  await farmer.log();
  await farmer.sees('What answered is not a sync server.');
  await farmer.reload();
  await farmer.seesPending(1);
  await farmer.page.unrouteAll();
  await farmer.tap('Sync now');
  await farmer.seesPending(0);
});

test('saves from two tabs all reach the other device', async ({ farmer, tablet }) => {
  await pair(farmer, tablet);
  const other = await secondTab(farmer);
  const logDays = async (tab, days) => {
    for (const day of days) await tab.log({ date: `2027-07-${day}` });
  };
  await Promise.all([logDays(farmer, [10, 11, 12, 13]), logDays(other, [14, 15, 16, 17])]);
  await farmer.seesPending(0);
  await tablet.tap('Sync now');
  await tablet.tab('Dashboard');
  await tablet.seesCard('Dairy cows', '9 of 26');
});

test('after "Delete all data" elsewhere, a device stops syncing and may keep its records', async ({
  farmer,
  tablet,
}) => {
  await pair(farmer, tablet);
  await farmer.deleteAll();
  await expect(farmer.button('Continue')).toBeVisible();
  await tablet.log();
  await tablet.sees('All data was deleted from another device');
  await expect(tablet.button('Erase this device')).toBeVisible();
  await tablet.tap('Keep the records here');
  await tablet.sees('Sync off');
  expect((await tablet.exportAll()).entries).toHaveLength(2);
});

test('without a connection, "Delete all data" says so and offers to erase this device only', async ({
  farmer,
  tablet,
}) => {
  await pair(farmer, tablet);
  await farmer.page.context().setOffline(true);
  await farmer.deleteAll();
  await farmer.sees('The synced copy was not deleted');
  await farmer.answer('Erase this device only');
  await expect(farmer.button('Continue')).toBeVisible();
  await tablet.log();
  await tablet.seesPending(0);
});

test('a server at a new address shows the account as missing, and takes the upload again', async ({ farmer }) => {
  await farmer.open(TODAY, RECORDS);
  await farmer.createAccount();
  const blank = await startServer();
  try {
    await farmer.tap(/^Server address/);
    await farmer.field('Server address').fill(blank.url);
    await farmer.answer('Save');
    await farmer.sees('Account missing');
    await farmer.seesPending(5);
    await farmer.tap('Upload again');
    await farmer.seesPending(0);
    await expect(farmer.text('Account missing')).toBeHidden();
    await farmer.tap('Turn off sync');
    await farmer.answer('Turn off sync');
    await farmer.sees('Sync off');
  } finally {
    await blank.stop();
  }
});
