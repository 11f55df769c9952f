import { entry } from '@/src/testing/fixtures';

import { loggedOn, sixGroups, USUAL } from './support/sixGroups';
import { expect, test } from './support/test';

const TODAY = '2027-07-20';

test.describe('a second tap does nothing', () => {
  test.use({ viewport: { width: 375, height: 667 } });

  test('on Save, on the main button and on a Timeline day', async ({ farmer }) => {
    await farmer.open(TODAY, sixGroups('2027-07-19'), { premium: true });
    await farmer.tab('Log an outing');
    await farmer.fillEntry({ categories: ['Horses'], location: 'Lower meadow' });
    await farmer.doubleTap(farmer.button('Save'), 220);
    await farmer.seesScreen('Sonnenhof');
    await farmer.doubleTap(farmer.button('Same as yesterday'), 80);
    await farmer.seesCard('Sheep', '20 of 26');
    await farmer.tab('Timeline');
    await farmer.doubleTap(farmer.button('Heifers, 19.07.2027: Pasture'));
    await farmer.seesScreen('Edit entry');
    await farmer.tap('Back');
    await farmer.seesScreen('Timeline');
    expect(await loggedOn(farmer, TODAY)).toEqual(USUAL);
  });

  test('on a category’s row, on its switch and on the Paywall’s Continue', async ({ farmer }) => {
    await farmer.open(TODAY, sixGroups('2027-07-19'), { premium: true, path: '/categories' });
    await farmer.doubleTap(farmer.button(/^Heifers/));
    await expect(farmer.role('radio', 'Cattle')).toBeChecked();
    await farmer.tap('Back');
    await farmer.doubleTap(farmer.role('switch', 'Archived: Goats'));
    await farmer.doubleTap(farmer.dialog().getByRole('button', { name: 'Archive' }));
    await farmer.sees('5 active · 1 archived');
    await expect(farmer.dialog()).toBeHidden();
    await farmer.tab('Settings');
    await farmer.tap(/^Premium/);
    await farmer.doubleTap(farmer.button('Continue'));
    await farmer.seesScreen('Settings');
  });

  test('but a stepper takes both', async ({ farmer }) => {
    await farmer.open(TODAY, {}, { path: '/day' });
    await farmer.doubleTap(farmer.button('Previous day'));
    await farmer.sees('Su 18.07.2027');
  });
});

test('a draft left on another day says so, is dated today, and can be discarded', async ({ farmer }) => {
  await farmer.open('2027-07-05', { entries: [entry('2027-07-01')] });
  await farmer.tab('Log an outing');
  await farmer.field('Date').fill('2027-07-04');
  await farmer.field('Note').fill('Half done');
  await farmer.tab('Dashboard');
  await farmer.waitUntil('2027-07-06');
  await farmer.tab('Log an outing');
  await farmer.sees('Its date is now today.');
  await expect(farmer.field('Date')).toHaveValue('2027-07-06');
  await expect(farmer.field('Note')).toHaveValue('Half done');
  await farmer.tap('Discard');
  await expect(farmer.field('Note')).toHaveValue('');
});

test('a location deleted behind the form is asked for again, and an error goes when the other field is mended', async ({
  farmer,
}) => {
  await farmer.open(TODAY, {}, { path: '/log' });
  await farmer.choose('Yard');
  await farmer.field('Start').fill('18:00');
  await farmer.field('End').fill('06:00');
  await farmer.tab('Categories and locations');
  await farmer.tab('Locations');
  await farmer.tap(/^Yard/);
  await farmer.tap('Delete');
  await farmer.answer('Delete');
  await farmer.sees('1 active');
  await farmer.tab('Log an outing');
  await farmer.tap('Save');
  await expect(farmer.role('alert')).toHaveText([/Choose a location/, /end must be after/]);
  await farmer.field('Start').fill('05:00');
  await expect(farmer.role('alert')).toHaveText([/Choose a location/]);
});

test('"Several days" from a forgotten date reaches to the end of the gap', async ({ farmer }) => {
  await farmer.open(TODAY, { entries: [entry('2027-07-03'), entry('2027-07-09')] }, { path: '/timeline' });
  await farmer.tap('Dairy cows, 04.07.2027: No outing');
  await farmer.role('switch', 'Several days').click();
  await expect(farmer.field('Last day')).toHaveValue('2027-07-08');
});

test('a toast covers nothing of the next form', async ({ farmer }) => {
  await farmer.open(TODAY, { entries: [entry('2027-07-19')] });
  await farmer.log();
  await farmer.tab('Log an outing');
  await farmer.field('Date').fill('2027-07-21');
  await farmer.page.clock.pauseAt((await farmer.page.evaluate(() => Date.now())) + 500);
  await farmer.button('Save').dispatchEvent('click');
  const [toast, error] = [await farmer.role('status').boundingBox(), await farmer.text('Not saved.').boundingBox()];
  expect(toast.y + toast.height).toBeLessThanOrEqual(error.y);
});

for (const [how, path, open] of [
  ['a list', '/locations', (farmer) => farmer.tap('Add location')],
  ['the plus, after the Timeline was opened by its address', '/timeline', (farmer) => farmer.tab('Log an outing')],
  ['the plus', '/', (farmer) => farmer.tab('Log an outing')],
  [
    'the Timeline opened by its address',
    '/timeline?month=2027-07',
    (farmer) => farmer.tap('Dairy cows, 04.07.2027: No outing'),
  ],
]) {
  test(`the browser's Back right after a key asks first, in a form from ${how}`, async ({ farmer }) => {
    await farmer.open(TODAY, {}, { path });
    await open(farmer);
    await expect(farmer.page).toHaveURL(/edit|entry|log/);
    await (await farmer.page.context().newCDPSession(farmer.page)).send('Emulation.setCPUThrottlingRate', { rate: 6 });
    await farmer.field('Note').evaluate((input) => {
      input.focus();
      document.execCommand('insertText', false, 'Typed');
      history.back();
    });
    await farmer.answer('Keep editing');
    await expect(farmer.field('Note')).toHaveValue('Typed');
  });
}
