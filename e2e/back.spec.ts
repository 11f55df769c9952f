import { sixGroups } from './support/sixGroups';
import { expect, test } from './support/test';

/** Resolves once the app has taken the browser back to where it was, or let it go. */
const back = ({ page }, closesSomething = true) =>
  page.evaluate(
    (stays) =>
      new Promise((done) => {
        const from = navigation.currentEntry.index;
        navigation.addEventListener(
          'currententrychange',
          () => (navigation.currentEntry.index === from) === stays && done(),
        );
        history.back();
      }),
    closesSomething,
  );

test('the browser’s Back closes a dialog, then the selection, and only then leaves the Timeline', async ({
  farmer,
}) => {
  await farmer.open('2027-07-20', sixGroups('2027-07-19'), { premium: true });
  await farmer.tab('Timeline');
  await farmer.tap('Select days');
  await farmer.cell('Heifers', '05.07').click();
  await farmer.tap('Change');
  await expect(farmer.dialog()).toBeVisible();
  await back(farmer);
  await expect(farmer.dialog()).toBeHidden();
  await expect(farmer.button('Change')).toBeVisible();
  await back(farmer);
  await expect(farmer.button('Select days')).toBeVisible();
  await back(farmer, false);
  await farmer.seesScreen('Sonnenhof');
});

test('Back from "Add location" keeps the entry', async ({ farmer }) => {
  await farmer.open('2027-07-20');
  await farmer.tab('Log an outing');
  await farmer.field('Note').fill('Fence mended');
  await farmer.tap('Add location');
  await farmer.seesScreen('New location');
  await back(farmer);
  await farmer.seesScreen('New entry');
  await expect(farmer.field('Note')).toHaveValue('Fence mended');
});

test('on a first visit, Back from "I already have records" leads to Onboarding', async ({ farmer }) => {
  await farmer.arrive('2027-07-20');
  await farmer.tap('I already have records');
  await expect(farmer.button('Enter a sync code')).toBeVisible();
  await back(farmer);
  await farmer.onboard();
});

test('a busy browser, whose history follows a closed form late, does not close the next one', async ({
  farmer,
  page,
}) => {
  await page.addInitScript(() => {
    const { go } = History.prototype;
    History.prototype.go = (steps) =>
      (window.follow = () =>
        new Promise((done) => {
          navigation.addEventListener('navigatesuccess', () => setTimeout(done, 200));
          go.call(history, steps);
        }));
  });
  await farmer.open('2027-07-20', {}, { path: '/categories' });
  await farmer.tap('Add category');
  await farmer.saveCategory('Goats');
  await farmer.seesScreen('Categories');
  await farmer.tab('Log an outing');
  await expect(page).toHaveURL(/log/);
  await page.evaluate(() => window.follow());
  await farmer.seesScreen('New entry');
  await farmer.fillEntry({ categories: ['Goats'], location: 'Lower meadow' });
  await farmer.tap('Save');
  await farmer.sees('1 entry saved');
});
