import { readFileSync } from 'node:fs';

import { entry, everyDay } from '@/src/testing/fixtures';
import { generatedFarm } from '@/src/testing/generatedFarm';

import { expect, secondTab, test } from './support/test';

test("two tabs see each other's entries and overwrite none", async ({ farmer }) => {
  await farmer.open('2027-07-20', { entries: [entry('2027-07-01')] });
  const other = await secondTab(farmer);
  await Promise.all([
    farmer.log({ date: '2027-07-02', until: '2027-07-05' }),
    other.log({ date: '2027-07-06', until: '2027-07-09' }),
  ]);
  for (const tab of [farmer, other]) await tab.seesCard('Dairy cows', '9 of 26');
  await farmer.deleteAll();
  await expect(other.button('Continue')).toBeVisible();
  expect(await other.stored()).toEqual([]);
});

test('when storage is full the user is told, and the entry is neither shown nor lost', async ({ farmer }) => {
  await farmer.open('2027-07-20', { entries: [entry('2027-07-01')] }, { path: '/log' });
  await farmer.field('Note').fill('Keep me');
  await farmer.page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function (value, key) {
      if (!String(key).startsWith('entries/')) return put.call(this, value, key);
      IDBObjectStore.prototype.put = put;
      throw new DOMException('', 'QuotaExceededError');
    };
  });
  await farmer.tap('Save');
  await farmer.sees("The device's storage is full.");
  await farmer.answer('Close');
  await farmer.tab('Dashboard');
  await farmer.seesCard('Dairy cows', '1 of 26');
  await farmer.tab('Log an outing');
  await expect(farmer.field('Note')).toHaveValue('Keep me');
  await farmer.tap('Save');
  await farmer.seesCard('Dairy cows', '2 of 26');
});

test('records from a newer version are left alone', async ({ farmer }) => {
  await farmer.open('2027-07-20', { entries: everyDay('2027-07-01', '2027-07-03') });
  const before = await farmer.stored();
  await farmer.page.evaluate(
    () =>
      new Promise(
        (done) => (indexedDB.open('pasture-log', 99).onsuccess = ({ target }) => done(target.result.close())),
      ),
  );
  await farmer.reload();
  await farmer.sees('saved by a newer version');
  expect(await farmer.stored()).toEqual(before);
});

test('an unreadable month has no status, and opens again once it can be read', async ({ farmer }) => {
  await farmer.open('2027-07-20', { entries: everyDay('2027-07-01', '2027-07-03') });
  const swapMonth = (text) => farmer.swapDocument('entries/2027-07', text);
  const whole = await swapMonth('[{"id":');
  await farmer.reload();
  await farmer.seesCard('Dairy cows', '0 days, Entries missing');
  expect(await swapMonth(whole)).toBe('[{"id":');
  await farmer.reload();
  await farmer.seesCard('Dairy cows', '3 of 26');
});

test('ten years of six categories are all there after a restart', async ({ farmer }) => {
  const records = generatedFarm({ seed: 2, entries: 21_900, categories: 6, today: '2027-07-20' });
  await farmer.arrive('2027-07-20');
  await farmer.onboard();
  await farmer.tab('Settings');
  await farmer.pickBackup(JSON.stringify({ schemaVersion: 1, ...records }));
  await farmer.answer('Import');
  await farmer.sees('21912 records imported');
  await farmer.reload();
  const ids = ({ entries }) =>
    entries
      .map(({ id }) => id)
      .sort()
      .join();
  expect(ids(await farmer.exportAll())).toBe(ids(records));
});

test('an old damaged month is named, all else goes on, an export says so, and a backup mends it', async ({
  farmer,
}) => {
  await farmer.open('2027-07-20', { entries: [...everyDay('2025-03-01', '2025-03-14'), entry('2027-07-01')] });
  const backup = await farmer.exportAll();
  await farmer.swapDocument('entries/2025-03', '[{"id":');
  await farmer.page.goto(farmer.url);
  await farmer.sees('Entries cannot be read: March 2025');
  await farmer.log();
  const lacking = await farmer.exportAll();
  expect([lacking.name, lacking.entries.length]).toEqual(['pasture-backup-2027-07-20-incomplete.zip', 2]);
  await farmer.sees('It lacks the entries that cannot be read: March 2025.');
  await farmer.pickBackup(backup.bytes);
  await farmer.answer('Import');
  await farmer.sees('14 records imported');
  await farmer.tab('Dashboard');
  await expect(farmer.text('cannot be read')).toHaveCount(0);
  expect(await farmer.swapDocument('entries/2025-03', '')).toBe('[{"id":');
});

test('the error screen gives the sync code, and an export that imports', async ({ farmer, tablet }) => {
  await farmer.open('2027-07-20', { entries: everyDay('2027-07-01', '2027-07-03') });
  const code = await farmer.createAccount();
  await farmer.swapDocument('index/head', '{"farm":');
  await farmer.page.reload();
  await farmer.seesScreen('Something went wrong');
  await farmer.sees(code);
  const [download] = await Promise.all([farmer.page.waitForEvent('download'), farmer.tap(/^Export all data/)]);

  await tablet.arrive('2027-07-20');
  await tablet.tap('I already have records');
  await tablet.pickBackup(readFileSync(await download.path()));
  await tablet.answer('Import');
  expect((await tablet.exportAll()).entries).toHaveLength(3);
});

test('a save goes through after the browser has closed the database connection', async ({ farmer }) => {
  await farmer.page.addInitScript(() => {
    const { transaction } = IDBDatabase.prototype;
    IDBDatabase.prototype.transaction = function (...given) {
      if (this.name === 'pasture-log') window.connection = this;
      return transaction.apply(this, given);
    };
  });
  await farmer.open('2027-07-20', { entries: [entry('2027-07-01')] });
  await farmer.tab('Log an outing');
  await farmer.field('Note').fill('Typed before');
  await farmer.page.evaluate(() => window.connection.close());
  await farmer.tap('Save');
  await farmer.seesCard('Dairy cows', '2 of 26');
});

test('an error of the app’s own is not blamed on the device', async ({ farmer }) => {
  await farmer.open('2027-07-20', { entries: [entry('2027-07-01')] }, { path: '/log' });
  await farmer.field('Note').waitFor();
  await farmer.page.evaluate(() => void (crypto.getRandomValues = () => JSON.parse('no dice')));
  await farmer.tap('Save');
  await farmer.sees('The app ran into an error of its own: SyntaxError');
});

test.describe('where the browser may evict', () => {
  test.use({ persistent: false });

  test('a notice says so until there is sync, and returns after an export', async ({ farmer }) => {
    const notice = farmer.button('This browser may erase your only copy');
    await farmer.open('2027-07-20', { entries: [entry('2027-07-01')] });
    await notice.click();
    await Promise.all([farmer.page.waitForEvent('download'), farmer.answer('Export all data')]);
    await expect(notice).toBeHidden();
    await farmer.waitUntil('2027-07-23');
    await notice.click();
    await farmer.answer('Create sync account');
    await farmer.createAccount();
    await farmer.tab('Dashboard');
    await expect(notice).toBeHidden();
  });
});
