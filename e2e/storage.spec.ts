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
  const swapMonth = (text) =>
    farmer.page.evaluate(async (body) => {
      const result = (request) => new Promise((done) => (request.onsuccess = () => done(request.result)));
      const documents = (await result(indexedDB.open('pasture-log')))
        .transaction('documents', 'readwrite')
        .objectStore('documents');
      const old = await result(documents.get('entries/2027-07'));
      documents.put(body, 'entries/2027-07');
      await new Promise((done) => (documents.transaction.oncomplete = done));
      return old;
    }, text);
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
