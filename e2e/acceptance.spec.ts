import { datesFrom } from '@/src/rules/calendar';
import { COWS, entry, everyDay, HEIFERS, IN_YARD } from '@/src/testing/fixtures';

import { gridRows, printReport } from './support/printing';
import { expect, test } from './support/test';

test('1. Empty start', async ({ farmer }) => {
  await farmer.arrive('2027-07-20');
  await expect(farmer.page).toHaveURL(/\/onboarding$/);
  await farmer.onboard();
  await farmer.seesScreen('Sonnenhof');
  await expect(farmer.role('group', 'Quick actions')).toHaveCount(0);
});

test('2. Summer counting', async ({ farmer }) => {
  await farmer.open('2027-07-28');
  for (const date of datesFrom('2027-07-01', '2027-07-26')) await farmer.log({ location: 'Lower meadow', date });
  await farmer.seesCard('Dairy cows', '26 of 26 days, Met, 4 days left');
  await expect(farmer.card('Dairy cows')).toContainText('26/26');
});

test('3. Double entry', async ({ farmer }) => {
  await farmer.open('2027-07-01', { entries: [entry('2027-07-01')] });
  await farmer.tab('Log an outing');
  await farmer.tap('Save');
  await farmer.sees('Dairy cows: there is already a pasture entry on 01.07.2027');
  await farmer.answer('Save anyway');
  await farmer.seesCard('Dairy cows', '1 of 26 days');
  expect((await farmer.exportAll()).entries).toHaveLength(2);
});

test('4. Exercise yard in summer', async ({ farmer }) => {
  await farmer.open('2027-07-03', { entries: everyDay('2027-07-01', '2027-07-02') });
  await farmer.log({ location: 'Yard' });
  await farmer.sees('In the yard today, which does not count');
  await farmer.seesCard('Dairy cows', '2 of 26 days');
  await farmer.tab('Timeline');
  await expect(farmer.button('Dairy cows, 03.07.2027: Exercise yard')).toBeVisible();
});

test('5. Winter requirement', async ({ farmer }) => {
  await farmer.open('2027-01-15');
  await farmer.log({ location: 'Yard', date: '2027-01-01', until: '2027-01-12' });
  await farmer.seesCard('Dairy cows', '12 of 13 days, On track');
  await farmer.log();
  await farmer.seesCard('Dairy cows', '13 of 13 days, Met');
  await expect(farmer.card('Dairy cows')).toContainText('13/13');
});

test('6. At risk', async ({ farmer }) => {
  await farmer.open('2027-07-20', { entries: everyDay('2027-07-01', '2027-07-08') });
  await farmer.seesCard('Dairy cows', '8 of 26 days, Missed, 12 days left');
  await farmer.sees('At most 20 days possible.');
  await farmer.log({ date: '2027-07-09', until: '2027-07-14' });
  await farmer.seesCard('Dairy cows', '14 of 26 days, At risk, 12 days left');
  await farmer.sees('12 outings to go, none to spare');
  await farmer.unfoldNotices();
  await farmer.sees("This month's minimum is at risk: Dairy cows");
  await expect(farmer.role('tab', 'Dashboard')).toContainText('1');
});

test('7. Free category limit', async ({ farmer }) => {
  await farmer.open('2027-07-20', { categories: [COWS, HEIFERS] }, { path: '/categories' });
  await farmer.tap('Add category');
  await farmer.saveCategory('Goats');
  await farmer.seesScreen('Premium');
  await farmer.sees('charges nothing');
  await farmer.tap('Back');
  await expect(farmer.field('Name')).toHaveValue('Goats');
  expect((await farmer.exportAll()).categories).toHaveLength(2);
});

test('8. PDF export', async ({ farmer }) => {
  const entries = [
    ...everyDay('2026-01-01', '2026-07-24'),
    ...everyDay('2026-07-25', '2026-07-31', { ...IN_YARD, reason: 'heavy_rain' }),
    ...everyDay('2026-08-01', '2026-12-31'),
    ...everyDay('2026-05-06', '2026-10-10', { categoryId: HEIFERS.id }),
  ];
  await farmer.open('2027-01-06', { categories: [COWS, HEIFERS], entries }, { premium: true });
  await farmer.tap(/^Reports/);
  await farmer.choose('Summer');
  await farmer.sees('24/19');
  const { name, pages } = await printReport(farmer);
  const text = pages.join('\n').replace(/\s+/g, ' ');
  expect(name).toBe('Outing-journal-Sonnenhof-Summer-2026');
  expect(text).toContain('Summer 2026 · Valley area · Printed on 06.01.2027');
  const months = ['May', 'June', 'July', 'August', 'September', 'October'];
  expect(gridRows(pages).map(({ month, result }) => `${month} ${result}`)).toEqual(
    [
      ...['31 26 Met', '30 26 Met', '24 19 Met', '31 26 Met', '30 26 Met', '31 26 Met'],
      ...['26 26 Met', '30 26 Met', '31 26 Met', '31 26 Met', '30 26 Met', '10 26 Missed'],
    ].map((result, index) => `${months[index % 6]} 2026 ${result}`),
  );
  expect(text).toContain('July 2026: 26 less 7 yard days for heavy rain');
  expect(text).toContain('25–31 July · Yard · Heavy rain');
  expect(text).not.toMatch(/April|November/);
});

test('9. Offline logging', async ({ farmer, tablet }) => {
  await farmer.open('2027-07-03');
  await tablet.arrive('2027-07-03');
  await tablet.onboard('Tablet');
  await tablet.join(await farmer.createAccount());
  await tablet.tab('Dashboard');
  await tablet.seesCard('Dairy cows', '0 of 26 days');

  await farmer.tab('Dashboard');
  await farmer.page.context().setOffline(true);
  for (const date of datesFrom('2027-07-01', '2027-07-03')) await farmer.log({ location: 'Lower meadow', date });
  await farmer.seesCard('Dairy cows', '3 of 26 days');
  await farmer.tab('Settings');
  await farmer.seesPending(3);
  await farmer.page.context().setOffline(false);
  await farmer.seesPending(0);

  await tablet.waitUntil('2027-07-03T09:10');
  await tablet.seesCard('Dairy cows', '3 of 26 days');
  await tablet.seesScreen('Sonnenhof');
});

test('10. Quick action', async ({ farmer }) => {
  await farmer.open('2027-07-06', { entries: everyDay('2027-07-01', '2027-07-05', { start: '07:00' }) });
  await farmer.tap('Dairy cows → Lower meadow, now');
  await farmer.seesCard('Dairy cows', '6 of 26 days');
  await farmer.sees('Out today');
  await farmer.tap('Undo');
  await farmer.seesCard('Dairy cows', '5 of 26 days');
  await farmer.reload();
  await farmer.seesCard('Dairy cows', '5 of 26 days');
});

test('11. Delete all', async ({ farmer, tablet }) => {
  await farmer.open('2027-07-06', { entries: everyDay('2027-07-01', '2027-07-05') });
  const code = await farmer.createAccount();
  await farmer.choose('Dark');
  await farmer.deleteAll('Sonnen');
  await farmer.sees("That is not the farm's name");
  await farmer.field('Farm name').fill('Sonnenhof');
  await farmer.answer('Delete all data');
  await expect(farmer.button('Continue')).toBeVisible();
  await expect.poll(() => farmer.stored()).toEqual([]);
  await farmer.onboard('Next farm');

  await tablet.arrive('2027-07-06');
  await tablet.onboard('Tablet');
  await tablet.join(code);
  await tablet.sees('The farm with this code was deleted.');
});
