import { COWS, entry, everyDay, HEIFERS, IN_YARD } from '@/src/testing/fixtures';

import { expect, test } from './support/test';

const cell = (farmer, date) => farmer.button(new RegExp(`^Dairy cows, ${date}`));
const seesMonth = (farmer, title) => expect(farmer.button(`${title}, Choose month`)).toBeVisible();

test('a card opens its category, and a cell its entry, a list or a prefilled form', async ({ farmer }) => {
  await farmer.open('2027-07-20', {
    categories: [COWS, HEIFERS],
    entries: [...everyDay('2027-07-17', '2027-07-18'), entry('2027-07-18', { ...IN_YARD, start: '17:00' })],
  });
  await farmer.card('Dairy cows').click();
  await expect(farmer.role('radio', 'Dairy cows')).toBeChecked();
  await expect(farmer.button(/^Heifers, /)).toHaveCount(0);
  await expect(cell(farmer, '21.07')).toBeDisabled();

  await farmer.tap('Dairy cows, 18.07.2027: Pasture and exercise yard');
  await farmer.answer(/^Exercise yard/);
  await expect(farmer.field('Start')).toHaveValue('17:00');
  await farmer.tap('Delete entry');
  await expect(cell(farmer, '18.07')).toHaveAccessibleName(/: Pasture$/);
  await farmer.tap('Undo');
  await expect(cell(farmer, '18.07')).toHaveAccessibleName(/Pasture and exercise yard$/);

  await cell(farmer, '17.07').click();
  await farmer.field('Date').fill('2027-06-30');
  await farmer.tap('Save');
  await expect(cell(farmer, '17.07')).toHaveAccessibleName(/No outing$/);
  await farmer.tap('Undo');
  await expect(cell(farmer, '17.07')).toHaveAccessibleName(/Pasture$/);

  await farmer.choose('All');
  await farmer.tap('Heifers, 19.07.2027: No outing');
  await farmer.fillEntry({ location: 'Lower meadow' });
  await farmer.tap('Save');
  await expect(farmer.button('Heifers, 19.07.2027: Pasture')).toBeVisible();
});

test('from 31 January 2028 the next month is February, with 29 days, and its address survives a reload', async ({
  farmer,
}) => {
  await farmer.open('2028-01-31');
  await farmer.tab('Timeline');
  await farmer.tap('Next month');
  await expect(cell(farmer, '..\\.02\\.2028')).toHaveCount(29);
  await expect(farmer.page).toHaveURL(/\/timeline\?month=2028-02$/);
  await farmer.reload();
  await seesMonth(farmer, 'February 2028');
  await farmer.page.goBack();
  await farmer.seesScreen('Sonnenhof');
});

test('the picker reaches a past year, where an archived category shows in the months of its entries', async ({
  farmer,
}) => {
  await farmer.open(
    '2027-07-20',
    { categories: [COWS, { ...HEIFERS, archived: true }], entries: [entry('2025-09-03', { categoryId: HEIFERS.id })] },
    { path: '/timeline' },
  );
  await farmer.sees('No outings recorded');
  await expect(farmer.button(/^Heifers, /)).toHaveCount(0);
  await farmer.tap(/Choose month$/);
  await farmer.answer('Previous year');
  await farmer.answer('Previous year');
  await farmer.choose('September');
  await expect(farmer.button('Heifers, 03.09.2025: Pasture')).toBeVisible();
});

test('on a phone today is in view, and on a wide screen the whole month', async ({ farmer }) => {
  await farmer.open('2027-07-20', {}, { path: '/timeline' });
  await expect(cell(farmer, '20.07')).toBeInViewport({ ratio: 1 });
  await expect(cell(farmer, '01.07')).not.toBeInViewport();
  await expect(farmer.text(/^Dairy cows$/)).toBeInViewport();
  await farmer.page.setViewportSize({ width: 1024, height: 768 });
  for (const day of ['01.07', '31.07']) await expect(cell(farmer, day)).toBeInViewport({ ratio: 0.95 });
});

test.describe('by touch', () => {
  test.use({ hasTouch: true, isMobile: true });

  test("a swipe on the header or past the grid's edge turns the month, and one inside it scrolls", async ({
    farmer,
  }) => {
    await farmer.open('2027-07-20', {}, { path: '/timeline' });
    const session = await farmer.page.context().newCDPSession(farmer.page);
    async function swipe(over, from, to) {
      const box = await over.boundingBox();
      const touch = (type, x?) =>
        session.send('Input.dispatchTouchEvent', { type, touchPoints: x ? [{ x, y: box.y + box.height / 2 }] : [] });
      await touch('touchStart', from);
      for (let step = 1; step <= 10; step += 1) await touch('touchMove', from + ((to - from) * step) / 10);
      await farmer.page.waitForTimeout(150);
      await touch('touchEnd');
      await farmer.page.waitForTimeout(300);
    }
    await swipe(cell(farmer, '20.07'), 220, 340);
    await seesMonth(farmer, 'July 2027');
    await expect(cell(farmer, '20.07')).not.toBeInViewport();

    await swipe(farmer.button(/Choose month$/), 150, 300);
    await seesMonth(farmer, 'June 2027');
    await expect(cell(farmer, '01.06')).toBeInViewport();
    await swipe(cell(farmer, '01.06'), 220, 340);
    await seesMonth(farmer, 'May 2027');
    await cell(farmer, '31.05').scrollIntoViewIfNeeded();
    await farmer.page.waitForTimeout(300);
    await swipe(cell(farmer, '31.05'), 340, 220);
    await seesMonth(farmer, 'June 2027');
    await expect(farmer.dialog()).toHaveCount(0);
  });
});

test('dragging with a mouse turns the month and opens nothing', async ({ farmer }) => {
  await farmer.page.setViewportSize({ width: 1280, height: 800 });
  await farmer.open('2027-07-20', {}, { path: '/timeline' });
  await cell(farmer, '05.07').hover();
  const { y } = await cell(farmer, '05.07').boundingBox();
  await farmer.page.mouse.down();
  await farmer.page.mouse.move(800, y + 20, { steps: 10 });
  await farmer.page.mouse.up();
  await seesMonth(farmer, 'June 2027');
  await cell(farmer, '05.06').click();
  await farmer.seesScreen('New entry');
});
