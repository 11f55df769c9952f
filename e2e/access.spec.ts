import AxeBuilder from '@axe-core/playwright';

import { translator } from '@/src/i18n/translate';
import { LANGUAGES } from '@/src/rules/records';
import { category, COWS, entry, everyDay, FARM, HEIFERS, IN_YARD, stay } from '@/src/testing/fixtures';

import { expect, test } from './support/test';

const LONG_NAME = 'Mutterkuhhaltungsgemeinschaft Oberengadin';
const RECORDS = {
  categories: [
    COWS,
    HEIFERS,
    category('long', LONG_NAME, { headCount: 120 }),
    category('met', 'Goats'),
    category('away', 'Oxen'),
    category('old', 'Sheep', { archived: true }),
  ],
  entries: [
    ...everyDay('2027-07-01', '2027-07-23'),
    entry('2027-07-27', { ...IN_YARD, reason: 'heavy_rain' }),
    ...everyDay('2027-07-01', '2027-07-25', { categoryId: HEIFERS.id }),
    ...everyDay('2027-06-01', '2027-07-25', { categoryId: 'met' }),
    entry('2027-07-27', { categoryId: 'met' }),
    entry('2027-07-02', { categoryId: 'old' }),
    entry('2027-07-18', { categoryId: 'long' }),
  ],
  stays: [
    stay('2027-07-01', '2027-07-10', { last: '2027-07-10' }),
    stay('2027-07-10', '2027-07-09', { categoryId: 'away' }),
  ],
};

/** Walks through every screen and dialog, and has `check` look at each. */
async function tour(farmer, t, check) {
  const starting = (key) => new RegExp(`^${t(key)}`);
  const visit = async (name, action, ready = farmer.role('main')) => {
    await action();
    await expect(ready.first()).toBeVisible();
    await check(name);
  };
  const visitDialog = async (name, action) => {
    await visit(name, action, farmer.dialog());
    await farmer.page.keyboard.press('Escape');
  };
  const tab = (key) => () => farmer.tab(t(key));
  const tap = (name) => () => farmer.button(name).first().click();

  await farmer.open('2027-07-28', RECORDS);
  await visit('dashboard', tab('tab.dashboard'), farmer.button(t('quick.repeat')));
  await visit('paywall', tap(starting('report.title')), farmer.text('CHF'));
  await farmer.tap(t('paywall.purchase'));
  await visit('charts', tap(t('common.continue')), farmer.text(t('chart.about')));
  await visit('notices', tap(new RegExp(`^${t('notice.more', { count: '\\d' })}$`)));
  await farmer.tap(t('catchUp.title'));
  await visit('catch up', tap(t('catchUp.asUsual')));
  await farmer.page.getByRole('button', { expanded: false }).first().click();
  await visit('catch up, single groups', tap(starting('catchUp.places')));
  await visitDialog('discard', tap(t('common.back')));
  await farmer.tap(t('common.back'));
  await farmer.answer(t('form.discard'));
  await visitDialog('long stay', tap(t('stay.confirm')));
  await visit('day sheet', tap(t('day.title')), farmer.role('checkbox'));
  await visitDialog('day sheet location', tap(/^Yard\s?: /));
  await farmer.tap(t('common.back'));
  await visit('entry form', tab('tab.log'), farmer.field(t('form.note')));
  await farmer.choose('Yard');
  await farmer.role('switch', t('entry.severalDays')).click();
  await farmer.field(t('entry.start')).fill('19:00');
  await farmer.field(t('entry.end')).fill('06:00');
  await visit('entry form with errors', tap(t('common.save')), farmer.role('alert'));
  await visit('categories', tab('tab.herd'), farmer.role('switch'));
  await visitDialog('archive', () => farmer.role('switch').first().click());
  await farmer.tap(/^Dairy cows/);
  await visit('category form', tap(t('colour.wheel')), farmer.role('img', t('colour.wheel')));
  await visit('stay', tap(/^Lower meadow/), farmer.text(t('stay.edit')));
  await farmer.tap(t('common.back'));
  await visit('exemption', tap(t('exemption.add')), farmer.field(t('entry.lastDay')));
  await farmer.tap(t('common.back'));
  await visitDialog('merge', tap(t('merge.into')));
  await visitDialog('delete category', tap(t('common.delete')));
  await farmer.tap(t('common.back'));
  await visit('locations', tab('location.list'), farmer.button(/^Yard/));
  await visit('location form', tap(/^Yard/), farmer.field(t('location.area')));
  await visit('timeline', tab('tab.timeline'), farmer.button(/^Heifers, /));
  await visitDialog('month picker', tap(new RegExp(`${t('timeline.choose')}$`)));
  await farmer.tap(t('select.start'));
  await farmer.tap(/^Heifers, 05/);
  await visit('selected days', tap(/^Heifers, 09/));
  for (const step of ['more', 'log', 'change', 'exempt'])
    await visitDialog(`selection: ${step}`, tap(t(`select.${step}`)));
  await farmer.tap(t('common.done'));
  await visit('entry', tap(/^Heifers, 05/), farmer.button(t('timeline.addEntry')));
  await farmer.tap(t('common.back'));
  await visit('calendar', () => farmer.choose('Dairy cows'));
  await visit('settings', tab('tab.settings'), farmer.text(t('sync.off')));
  await visitDialog('join', tap(t('sync.enter')));
  await farmer.tap(t('sync.create'));
  await visit('sync', () => farmer.answer(t('sync.create')), farmer.button(t('sync.copy')));
  await visitDialog('turn off', tap(t('sync.turnOff')));
  await visitDialog('import', () =>
    farmer.pickBackup(
      JSON.stringify({ schemaVersion: 1, farm: FARM, locations: [], categories: [], entries: [] }),
      starting('backup.import'),
    ),
  );
  await visit('reports', tap(starting('report.title')), farmer.text(t('report.log')));
  await farmer.tap(t('common.back'));
  await visit('farm', tap(new RegExp(`^${t('farm.title')} `)), farmer.field(t('farm.name')));
  await farmer.tap(t('common.back'));
  await visit('delete all', tap(t('erase.title')), farmer.dialog());
  await farmer.field(t('farm.name')).fill('Sonnenhof');
  await visit('onboarding', () => farmer.answer(t('erase.title')), farmer.button(t('common.continue')));
  await visit('first visit', () => farmer.page.goto(farmer.url), farmer.button(t('common.continue')));
  await visit('existing records', tap(t('onboarding.hasRecords')), farmer.button(t('sync.enter')));
}

/** Words that stick out of the screen or of a box around them, unless that box scrolls. */
function cutOffWords() {
  const cut = new Set();
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode;
    for (const { 0: word, index } of node.data.matchAll(/[\p{L}\d]\S*/gu)) {
      const range = document.createRange();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const text = range.getBoundingClientRect();
      // A glyph's own box is a little higher than its line.
      const slack = text.height / range.getClientRects().length / 4;
      const scrolls = { x: false, y: false };
      for (let box = node.parentElement; box && text.width > 0; box = box.parentElement) {
        const { overflowX, overflowY, display, position } = getComputedStyle(box);
        scrolls.x ||= overflowX === 'auto';
        scrolls.y ||= overflowY === 'auto';
        const { left, right, top, bottom } = box.getBoundingClientRect();
        const sideways = !scrolls.x && (text.left < left - 1 || text.right > right + 1);
        if (
          display !== 'contents' &&
          (sideways || (!scrolls.y && (text.top < top - slack || text.bottom > bottom + slack)))
        )
          cut.add(word);
        // A dialog is bounded by the screen, not by the place where it was put into the page.
        if (position === 'fixed') break;
      }
    }
  }
  return [...cut];
}

for (const colorScheme of ['light', 'dark']) {
  test.describe(colorScheme, () => {
    test.use({ colorScheme });
    test('axe finds nothing on any screen', async ({ farmer }) => {
      await tour(farmer, translator('en'), async (name) => {
        const { violations } = await new AxeBuilder({ page: farmer.page }).setLegacyMode().analyze();
        expect
          .soft(
            violations.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`),
            name,
          )
          .toEqual([]);
      });
    });
  });
}

for (const language of LANGUAGES) {
  test.describe(language, () => {
    test.use({ locale: `${language}-CH`, viewport: { width: 320, height: 640 } });
    test('no text is cut off at 320 px, nor at 200 % text size', async ({ farmer }) => {
      await tour(farmer, translator(language), async (name) => {
        await farmer.page.addStyleTag({ content: '.on-demand { content-visibility: visible }' });
        for (const size of ['200%', '100%']) {
          await farmer.page.evaluate((fontSize) => (document.documentElement.style.fontSize = fontSize), size);
          await expect
            .configure({ soft: true })
            .poll(() => farmer.page.evaluate(cutOffWords), { message: `${name} at ${size}`, timeout: 3000 })
            .toEqual([]);
        }
      });
    });
  });
}

test('an outing can be logged with the keyboard alone', async ({ farmer }) => {
  await farmer.open('2027-07-20', { categories: [COWS, HEIFERS] });
  const press = async (control, key) => {
    await control.waitFor();
    for (
      let stops = 0;
      stops < 40 && !(await control.evaluate((element) => element === document.activeElement));
      stops += 1
    )
      await farmer.page.keyboard.press('Tab');
    await farmer.page.keyboard.press(key);
  };
  await press(farmer.role('tab', 'Log an outing'), 'Enter');
  await press(farmer.role('checkbox', 'Heifers'), 'Space');
  await press(farmer.role('radio', 'Lower meadow'), 'Space');
  await press(farmer.button('Save'), 'Enter');
  await farmer.seesCard('Heifers', '1 of 26');
});
