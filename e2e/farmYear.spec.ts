import { datesFrom } from '@/src/rules/calendar';

import { gridRows, printReport } from './support/printing';
import { expect, test } from './support/test';

/** All that the farmer says below and does not take back. */
const SAID = {
  'Dairy cows': [
    '01-01..04-30 Yard',
    '05-01..05-31 Lower meadow',
    '06-01..06-03 Yard heavy_rain',
    '06-04..07-09 Lower meadow',
    '07-10 stayed in',
    '07-11..10-31 Lower meadow',
    '11-01..12-31 Yard',
  ],
  Heifers: [
    '01-01..04-30 Yard',
    '05-01..05-31 Lower meadow',
    '06-01..06-03 Yard heavy_rain',
    '06-04..06-09 Lower meadow',
    '06-10..09-15 Alp',
    '09-16..10-31 Lower meadow',
    '11-01..12-31 Yard',
  ],
  Sheep: [
    '01-01..01-31 Yard',
    '02-21..04-30 Yard',
    '05-01..05-31 Lower meadow',
    '06-01..06-03 Yard heavy_rain',
    '06-04..07-09 Lower meadow',
    '07-10 stayed in',
    '07-11..10-12 Lower meadow',
  ],
};

/** A year's outings as the PDF's letters, with a dot for any other day. */
const lettersOf = (runs) =>
  datesFrom('2027-01-01', '2027-12-31')
    .map((date) => {
      const run =
        runs.find((one) => one.slice(0, 5) <= date.slice(5) && date.slice(5) <= one.split(' ')[0].slice(-5)) ?? '';
      return /rain/.test(run) ? 'R' : /Yard/.test(run) ? 'Y' : /meadow|Alp/.test(run) ? 'P' : '·';
    })
    .join('');

test('a farm year on two devices, with an alp stay, a sale and mistakes, prints exactly what was said', async ({
  farmer,
  tablet,
}) => {
  test.slow();
  const on = async (date) => {
    for (const device of [farmer, tablet]) await device.waitUntil(date);
  };
  const steps = async (device, ...names) => {
    for (const name of names) await device.tap(name);
  };
  const catchUp = async (saved, ...more) => {
    await steps(farmer, 'Catch up', 'As usual');
    for (const name of more) await farmer.role('checkbox', name).click();
    await farmer.sees(`Saves ${saved} entries.`);
    await farmer.tap('Save');
    await farmer.seesScreen('Sonnenhof');
  };
  const sync = async (...devices) => {
    for (const device of devices) {
      await device.tab('Settings');
      await Promise.all([device.page.waitForResponse(/sync\/pull/), device.tap('Sync now')]);
      await device.seesPending(0);
      await device.tab('Dashboard');
    }
  };

  await test.step('starts on 17 January and copies the paper journal', async () => {
    await farmer.arrive('2027-01-17');
    await farmer.onboard();
    await farmer.tab('Settings');
    await steps(farmer, /^Premium/, 'Purchase', 'Continue');
    await farmer.tab('Categories and locations');
    for (const name of Object.keys(SAID)) await steps(farmer, 'Add category', name, 'Save');
    await farmer.tab('Locations');
    for (const place of [['Lower meadow'], ['Alp', 'Alpine pasture', '1850'], ['Yard', 'Exercise yard']]) {
      await farmer.tap('Add location');
      await farmer.saveLocation(...place);
    }
    await farmer.seesScreen('Locations');
    await farmer.tab('Dashboard');
    await farmer.log({ categories: Object.keys(SAID), location: 'Yard', date: '2027-01-01', until: '2027-01-16' });
    await farmer.tap('Same as yesterday');
    await farmer.seesCard('Sheep', '17 of 13 days, Met');

    const code = await farmer.createAccount();
    await farmer.tab('Dashboard');
    await tablet.arrive('2027-01-17T10:00');
    await steps(tablet, 'I already have records', 'Enter a sync code');
    await tablet.field('Sync code').fill(code);
    await tablet.answer('Join');
    await tablet.seesCard('Sheep', '17 of 13 days, Met');
  });

  await test.step('catches up on the winter, and takes back weeks in which the sheep were not out', async () => {
    await on('2027-05-01');
    await catchUp(309);
    await farmer.tab('Timeline');
    await steps(farmer, 'Previous month', 'Previous month', 'Previous month', 'Select days');
    for (const day of ['01.02', '20.02']) await farmer.cell('Sheep', day).click();
    await farmer.tap('Delete');
    await farmer.answer('Delete');
    await farmer.sees('8/13');
  });

  await test.step('the yard is not repeated in May, and a mistyped year is asked about', async () => {
    await farmer.tab('Dashboard');
    await farmer.sees('The yard no longer counts');
    await farmer.tab('Log an outing');
    await farmer.fillEntry({ categories: Object.keys(SAID), location: 'Lower meadow', date: '2026-05-01' });
    await farmer.tap('Save');
    await farmer.sees('Is the date right?');
    await farmer.answer('Cancel');
    await farmer.field('Date').fill('2027-05-01');
    await farmer.tap('Save');
    await farmer.seesCard('Sheep', '1 of 26');
  });

  await test.step('the heifers go to the alp', async () => {
    await on('2027-06-10');
    await catchUp(117, 'Rain: Tu 01.06.2027', 'Rain: We 02.06.2027', 'Rain: Th 03.06.2027');
    await farmer.tab('Log an outing');
    await farmer.fillEntry({ categories: ['Heifers'], location: 'Alp' });
    await farmer.role('switch', 'Until further notice').click();
    await steps(farmer, 'Save', 'Same as yesterday');
    await farmer.seesCard('Sheep', '7 of 23');
    await sync(farmer, tablet);
    await tablet.sees('At Alp since 10.06.2027');
  });

  await test.step('apart, the tablet ends the stay and the phone confirms it too far', async () => {
    await tablet.page.context().setOffline(true);
    await on('2027-09-20');
    await tablet.tap('End stay');
    await tablet.field('Last day').fill('2027-09-15');
    await tablet.answer('End stay');
    await tablet.seesCard('Heifers', '15 of 26');
    await catchUp(200, 'Stayed in: Sa 10.07.2027');
    await farmer.tap('Same as yesterday');
    await farmer.sees('Out every day since 11.06.2027?');
    await farmer.answer('Confirm');
    await farmer.seesCard('Heifers', '20 of 26');
    await tablet.page.context().setOffline(false);
    await sync(tablet, farmer);
    await farmer.tap(/^Heifers.*stay/);
    await farmer.answer('Remove them');
    await farmer.sees('5 entries deleted');
    await farmer.log({ categories: ['Heifers'], location: 'Lower meadow', date: '2027-09-16', until: '2027-09-20' });
  });

  await test.step('the sheep were sold on 12 October, and logged on by mistake', async () => {
    await on('2027-11-01');
    await catchUp(123);
    await farmer.tab('Categories and locations');
    await farmer.tab('Categories');
    await farmer.archive('Sheep', '2027-10-12');
    await farmer.sees('Sheep: 19 entries');
    await farmer.answer('Remove them');
    await expect(farmer.role('switch', 'Archived: Sheep')).toBeChecked();
    await sync(farmer, tablet);
  });

  await test.step('the tablet logs the winter and prints the year', async () => {
    await on('2027-12-31');
    await tablet.log({
      categories: ['Dairy cows', 'Heifers'],
      location: 'Yard',
      date: '2027-11-01',
      until: '2027-12-31',
    });
    await sync(tablet, farmer);
    await farmer.seesCard('Heifers', '31 of 13');
    expect([await farmer.journal(), await tablet.journal()]).toEqual([SAID, SAID]);

    await tablet.tap('Reports');
    const rows = gridRows((await printReport(tablet)).pages).filter(({ month }) => month.endsWith('2027'));
    expect(rows.map(({ letters }) => letters.replaceAll('–', '·')).join('')).toBe(
      Object.values(SAID).map(lettersOf).join(''),
    );
    expect(
      rows.filter(({ result }) => !result.endsWith('Met')).map(({ month, result }) => `${month} ${result}`),
    ).toEqual(['February 2027 8 13 Missed', 'November 2027 0 – Not on the farm', 'December 2027 0 – Not on the farm']);
  });
});
