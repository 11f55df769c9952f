import { category, COWS, entry, everyDay, HEIFERS, IN_YARD } from '@/src/testing/fixtures';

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

const TWELVE = {
  categories: Array.from({ length: 12 }, (_, index) => category(`c${index}`, `Herd ${index + 10}`)),
  entries: everyDay('2027-05-01', '2027-05-31', { categoryId: 'c11' }),
};

for (const width of [320, 360, 768, 1024, 1920]) {
  test(`the whole month is in view at ${width} px`, async ({ farmer }) => {
    await farmer.page.setViewportSize({ width, height: 640 });
    await farmer.open('2027-07-20', {}, { path: '/timeline' });
    for (const day of ['01.07', '31.07']) await expect(cell(farmer, day)).toBeInViewport({ ratio: 0.99 });
  });
}

test('month and dates stay in view over twelve categories, and coming back finds all as it was', async ({ farmer }) => {
  await farmer.page.setViewportSize({ width: 360, height: 640 });
  await farmer.open('2027-07-20', TWELVE, { premium: true, path: '/timeline?month=2027-05' });
  const day = farmer.button(/^Herd 21, 21.05.2027/);
  await day.scrollIntoViewIfNeeded();
  await expect(farmer.button(/^Herd 10, 21.05.2027/)).not.toBeInViewport();
  for (const name of [/^Fr 21.05.2027/, /^May 2027/]) await expect(farmer.button(name)).toBeInViewport();
  const before = await day.boundingBox();

  await day.click();
  await farmer.seesScreen('Edit entry');
  for (const control of [farmer.text('Fr 21.05.2027').first(), farmer.field('Date'), farmer.button('Delete entry')])
    await expect(control).toBeInViewport();
  await farmer.tap('Back');
  await expect.poll(() => day.boundingBox()).toEqual(before);

  await day.click();
  await expect(farmer.page).toHaveURL(/entry/);
  await farmer.reload();
  await farmer.field('Note').fill('Late');
  await farmer.tap('Save');
  await seesMonth(farmer, 'May 2027');
});

test('a card shows its chip, a mouse reaches all twelve, and one category is a calendar of thumb-sized days', async ({
  farmer,
}) => {
  await farmer.page.setViewportSize({ width: 360, height: 640 });
  await farmer.open('2027-07-20', TWELVE, { premium: true });
  await farmer.card('Herd 21').click();
  await expect(farmer.role('radio', 'Herd 21')).toBeInViewport({ ratio: 0.9 });
  const [first, eighth] = await Promise.all(
    ['01', '08'].map((day) => farmer.button(new RegExp(`^Herd 21, ${day}.07`)).boundingBox()),
  );
  expect(Math.min(first.width, first.height)).toBeGreaterThanOrEqual(44);
  expect(eighth.x).toBe(first.x);
  await expect(async () => {
    await farmer.tap('Earlier categories');
    await expect(farmer.role('radio', 'All')).toBeInViewport({ ratio: 0.9, timeout: 300 });
  }).toPass({ intervals: [0] });
});

test('a form steps to the next day, and a day takes a second entry', async ({ farmer }) => {
  await farmer.open('2027-07-20', { entries: everyDay('2027-07-10', '2027-07-11') }, { path: '/timeline' });
  await cell(farmer, '10.07').click();
  await farmer.tap('Next day');
  await expect(farmer.field('Date')).toHaveValue('2027-07-11');
  await farmer.tap('Add entry');
  await farmer.choose('Yard');
  await farmer.tap('Save');
  await expect(cell(farmer, '11.07')).toHaveAccessibleName(/Pasture and exercise yard$/);
});

test('the arrow keys reach every day', async ({ farmer }) => {
  await farmer.open('2027-07-31', { categories: [COWS, HEIFERS] }, { path: '/timeline' });
  await cell(farmer, '01.07').focus();
  for (const key of [...Array(30).fill('ArrowRight'), 'ArrowDown']) await farmer.page.keyboard.press(key);
  await expect(farmer.button(/^Heifers, 31.07/)).toBeFocused();
  await farmer.page.keyboard.press('Enter');
  await expect(farmer.field('Date')).toHaveValue('2027-07-31');
});

test.describe('by touch', () => {
  test.use({ hasTouch: true, isMobile: true });

  test('a swipe on the header or the grid turns the month', async ({ farmer }) => {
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
    await swipe(farmer.button(/Choose month$/), 150, 300);
    await seesMonth(farmer, 'June 2027');
    await swipe(cell(farmer, '01.06'), 120, 340);
    await seesMonth(farmer, 'May 2027');
    await swipe(cell(farmer, '31.05'), 340, 120);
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
