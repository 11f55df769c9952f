import { readFileSync } from 'node:fs';

import { addDays } from '@/src/rules/calendar';
import { everyDay, FARM } from '@/src/testing/fixtures';

import { expect, test } from './support/test';

const setStore = (farmer, store) =>
  farmer.page.evaluate((state) => localStorage.setItem('local-store', JSON.stringify(state)), store);

test.describe('on a French device', () => {
  test.use({ locale: 'fr-CH' });
  test('the language is French at first, changes at once, and is kept', async ({ farmer }) => {
    await farmer.arrive('2027-07-31');
    await expect(farmer.role('radio', 'Français')).toBeChecked();
    await farmer.choose('Rumantsch');
    await farmer.field('Num dal manaschi').fill('Bain');
    await farmer.tap('Cuntinuar');
    await farmer.tap('Agiuntar l’emprima categoria d’animals');
    await farmer.field('Num').fill('Vatgas');
    await farmer.tap('Memorisar');
    await farmer.card('Vatgas').waitFor();
    await farmer.reload();
    await farmer.sees('Fanadur 2027 · mais da pastgira');
    await farmer.seesCard('Vatgas', '0 da 26 dis, Betg cuntanschì, fanadur: anc 1 di$');
    await expect(farmer.page.locator('html')).toHaveAttribute('lang', 'rm');
  });
});

test('farm name, area and theme can be changed', async ({ farmer }) => {
  await farmer.open('2027-05-10', {}, { path: '/settings' });
  await farmer.sees('This browser shows reminders while the app is open');
  await farmer.choose('Dark');
  await expect(farmer.role('main')).toHaveCSS('background-color', 'rgb(8, 8, 8)');
  await farmer.tap(/^Farm /);
  await farmer.field('Farm name').fill('Berghof');
  await farmer.choose('Mountain area');
  await farmer.tap('Save');
  await farmer.sees('Berghof · Mountain area');
  await farmer.tab('Dashboard');
  await farmer.seesCard('Dairy cows', '0 of 13 days');
});

test('an address that leads nowhere offers a way on', async ({ farmer }) => {
  await farmer.open('2027-07-20');
  for (const path of ['/nowhere', '/timeline/entry?id=gone&date=2027-07-01', '/categories/edit?id=gone']) {
    await farmer.page.goto(farmer.url + path);
    await farmer.tap('Continue');
    await farmer.seesScreen('Sonnenhof');
  }
});

test('the entry limit opens the Paywall, a store error changes nothing, and a lapse deletes nothing', async ({
  farmer,
}) => {
  await farmer.open('2027-07-20', { entries: everyDay(addDays('2027-07-18', -148), '2027-07-18') });
  await farmer.unfoldNotices();
  await farmer.sees('1 free entry left.');
  await farmer.tap(/^Reports/);
  await farmer.tap('Restore');
  await farmer.sees('no purchase to restore');
  await farmer.tap('Back');

  await setStore(farmer, { failing: true });
  await farmer.log({ date: '2027-07-19', until: '2027-07-20' });
  await farmer.sees('Not saved: the free version holds 150 entries.');
  await farmer.tap('Purchase');
  await farmer.sees('The store cannot be reached.');
  await setStore(farmer, {});
  await farmer.tap('Purchase');
  await farmer.tap('Continue');
  await expect(farmer.field('First day')).toHaveValue('2027-07-19');
  await farmer.tap('Save');
  await farmer.seesCard('Dairy cows', '20 of 26');
  await expect(
    farmer.role('img', /^Dairy cows\. May: 31 of 26 days, Met, a year before 0 of 26 days, Missed; June: 30 of 26/),
  ).toBeVisible();

  await setStore(farmer, { premium: false });
  await farmer.reload();
  await farmer.sees('0 free entries left.');
  await expect(farmer.role('img', /^Dairy cows\./)).toBeHidden();
  await farmer.page.goto(`${farmer.url}/reports`);
  await expect(farmer.button('Purchase')).toBeVisible();
  expect((await farmer.exportAll()).entries).toHaveLength(151);
});

test('a farm moves to another device by file', async ({ farmer, tablet }) => {
  await farmer.open('2027-07-20', { entries: everyDay('2027-07-01', '2027-07-14') }, { premium: true });
  const backup = await farmer.exportAll();
  expect(backup.name).toBe('pasture-backup-2027-07-20.zip');
  await tablet.arrive('2027-07-20');
  await tablet.onboard('Tablet');
  await tablet.tab('Settings');
  await tablet.pickBackup(backup.bytes);
  await expect(tablet.dialog()).toContainText('New records17Updated records0');
  await tablet.answer('Import');
  await tablet.sees('17 records imported');
  await tablet.sees('Free: 2 categories');
  await tablet.tab('Dashboard');
  await tablet.seesScreen('Sonnenhof');
  await tablet.card('Dairy cows').click();
  await tablet.tap('Dairy cows, 14.07.2027: Pasture');
  await tablet.tap('Delete entry');

  await tablet.tab('Settings');
  await tablet.pickBackup(backup.bytes);
  await tablet.role('switch', 'Bring back the records deleted here (1)').click();
  await tablet.answer('Import');
  await tablet.tab('Dashboard');
  await tablet.seesCard('Dairy cows', '14 of 26');
});

test("a refused file gets its cause in the user's language and changes nothing", async ({ farmer }) => {
  await farmer.open('2027-07-20', {}, { path: '/settings' });
  await farmer.choose('Deutsch');
  await farmer.sees('Einstellungen');
  const before = await farmer.stored();
  const backup = readFileSync('src/backup/fixtures/version-1.json', 'utf8');
  for (const [content, cause] of [
    [backup.replace('"schemaVersion": 1', '"schemaVersion": 7'), 'Schema-Version 7'],
    [backup.replace('"2027-01-04"', '"2027-02-30"'), 'Eintrag 3 (2027-02-30) hat in «Datum»'],
    ['date;category;location', 'CSV-Datei oder Tabelle'],
  ]) {
    await farmer.pickBackup(content, /^Sicherung importieren/);
    await farmer.sees(cause);
    await farmer.answer('Schliessen');
  }
  expect(await farmer.stored()).toEqual(before);
});

test('"Delete all data" takes the name with any apostrophe', async ({ farmer }) => {
  await farmer.open('2027-07-20', { farm: { ...FARM, name: 'Ferme de l’Étang' } });
  await farmer.deleteAll("ferme de l'Étang");
  await expect(farmer.button('Continue')).toBeVisible();
});

test('the Paywall sells nothing without a price, and loads it when the store is back', async ({ farmer }) => {
  await farmer.open('2027-07-20');
  await setStore(farmer, { failing: true });
  await farmer.tap(/^Reports/);
  await farmer.sees('The store cannot be reached.');
  await expect(farmer.text('CHF')).toHaveCount(0);
  await setStore(farmer, {});
  await farmer.sees('CHF 29.00');
  await farmer.sees('Price for one year');
});
