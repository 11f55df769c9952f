import { datesFrom } from '@/src/rules/calendar';

import { gridRows, printReport } from './support/printing';
import { expect, test } from './support/test';

test('a farm year, from a start in mid-July to the next June', async ({ farmer }) => {
  test.slow();
  const logUsualDays = async (first, last) => {
    for (const date of datesFrom(first, last)) {
      await farmer.waitUntil(date);
      await farmer.tap('Same as yesterday');
      await expect(farmer.button('Same as yesterday')).toBeHidden();
    }
  };

  await test.step('starts on 17 July and copies the paper journal', async () => {
    await farmer.arrive('2027-07-17');
    await farmer.onboard();
    await farmer.tab('Settings');
    await farmer.tap(/^Premium/);
    await farmer.tap('Purchase');
    await farmer.tap('Continue');
    await farmer.tab('Categories and locations');
    for (const name of ['Dairy cows', 'Heifers', 'Sheep']) {
      await farmer.tap('Add category');
      await farmer.saveCategory(name);
    }
    await farmer.tab('Locations');
    for (const place of [['Lower meadow'], ['Alp', 'Alpine pasture', '1850'], ['Yard', 'Exercise yard']]) {
      await farmer.tap('Add location');
      await farmer.saveLocation(...place);
    }
    await farmer.tab('Dashboard');
    await farmer.seesCard('Dairy cows', '0 of 26 days, Missed');
    await farmer.button('Add earlier days?').first().click();
    await expect(farmer.field('First day')).toHaveValue('2027-07-01');
    await expect(farmer.field('Last day')).toHaveValue('2027-07-16');
    await farmer.fillEntry({ categories: ['Dairy cows', 'Sheep'], location: 'Lower meadow' });
    await farmer.tap('Save');
    await farmer.seesCard('Dairy cows', '16 of 26 days, On track');
    await farmer.tap('Same as yesterday');
    await logUsualDays('2027-07-18', '2027-08-09');
    await farmer.seesCard('Sheep', '9 of 26 days, On track');
  });

  await test.step('a rainy week keeps the cows in the yard', async () => {
    await farmer.waitUntil('2027-08-16');
    await farmer.log({
      categories: ['Dairy cows'],
      location: 'Yard',
      date: '2027-08-10',
      until: '2027-08-16',
      reason: 'Heavy rain',
    });
    await farmer.log({ categories: ['Sheep'], location: 'Lower meadow', date: '2027-08-10', until: '2027-08-16' });
    await expect(farmer.card('Dairy cows')).toContainText('26 less 7 yard days for heavy rain');
    await farmer.seesCard('Dairy cows', '9 of 19 days, On track');
    await expect(farmer.button('Add earlier days?')).toHaveCount(1);
  });

  await test.step('the heifers come down from the alp, and the sheep are sold', async () => {
    await farmer.waitUntil('2027-09-30');
    await farmer.log({ categories: ['Heifers'], location: 'Alp', date: '2027-06-01', until: '2027-09-30' });
    await farmer.seesCard('Heifers', '30 of 26 days, Met, 1 day left');
    await farmer.waitUntil('2027-10-12');
    await farmer.log({
      categories: ['Dairy cows', 'Sheep'],
      location: 'Lower meadow',
      date: '2027-08-17',
      until: '2027-10-12',
    });
    await farmer.tab('Categories and locations');
    await farmer.tab('Categories');
    await farmer.archive('Sheep');
    await farmer.tab('Dashboard');
    await expect(farmer.card('Sheep')).toBeHidden();
    await logUsualDays('2027-10-13', '2027-10-31');
    await farmer.seesCard('Dairy cows', '31 of 26 days, Met');
  });

  await test.step('winter asks for 13 days of either kind', async () => {
    await farmer.waitUntil('2027-11-01');
    await farmer.seesCard('Dairy cows', '0 of 13 days, On track, 30 days left');
    await farmer.waitUntil('2027-11-15');
    await farmer.sees("This month's minimum is at risk: Dairy cows, Heifers");
    await farmer.log({ categories: ['Dairy cows', 'Heifers'], location: 'Yard' });
    await logUsualDays('2027-11-16', '2027-11-27');
    await farmer.seesCard('Heifers', '13 of 13 days, Met');
    await farmer.waitUntil('2028-04-30');
    await farmer.log({ date: '2027-12-01', until: '2028-04-30' });
    await farmer.seesCard('Dairy cows', '30 of 13 days, Met');
  });

  await test.step('from May the yard no longer counts', async () => {
    await farmer.waitUntil('2028-05-01');
    await expect(farmer.button('Same as yesterday')).toContainText('Does not count this month');
    await farmer.tap('Same as yesterday');
    await farmer.sees('In the yard today');
    await farmer.seesCard('Dairy cows', '0 of 26 days, On track');
    await farmer.waitUntil('2028-06-30');
    await farmer.log({ location: 'Lower meadow', date: '2028-05-02', until: '2028-06-30' });
    await farmer.reload();
    await farmer.seesCard('Heifers', '30 of 26 days, Met');
  });

  await test.step('the inspector gets last summer, sheep included', async () => {
    await farmer.tap(/^Reports/);
    await farmer.choose('Summer');
    await farmer.tap('Previous year');
    await farmer.sees('24/19');
    const months = gridRows((await printReport(farmer)).pages).map(({ result }) => result.replace(/ \S+/, ''));
    expect(months).toEqual([
      ...['0 Not recorded', '0 Not recorded', '31 Met', '24 Met', '30 Met', '31 Met'],
      ...['0 Not recorded', '30 Met', '31 Met', '31 Met', '30 Met', '0 Missed'],
      ...['0 Not recorded', '0 Not recorded', '31 Met', '31 Met', '30 Met', '12 Met'],
    ]);
  });
});
