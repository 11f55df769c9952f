import { readFileSync } from 'node:fs';

import { expect, type Page } from '@playwright/test';
import JSZip from 'jszip';

import { runsOf } from '@/src/rules/calendar';
import { seedBrowser } from '@/src/testing/browserSeed';
import { farmWith } from '@/src/testing/fixtures';

/** Uses the app as a farmer would: by the roles and names of its controls. */
export class Farmer {
  constructor(
    readonly page: Page,
    readonly url: string,
  ) {}

  role = (role, name?) => this.page.getByRole(role, { name, exact: true });
  button = (name) => this.role('button', name);
  field = (name) =>
    this.page.getByLabel(name, { exact: true }).and(this.page.locator('input,textarea')).filter({ visible: true });
  text = (text) => this.page.getByText(text).filter({ visible: true });
  card = (name) => this.button(new RegExp(`^${name}: `));
  dialog = () => this.role('dialog');

  tap = (name) => this.button(name).click();
  answer = (name) => this.dialog().getByRole('button', { name, exact: true }).click();
  choose = (name) => this.role('radio', name).click();
  tab = (name) => this.role('tab', name).first().click();
  sees = (text) => expect(this.text(text).first()).toBeVisible();
  seesScreen = (title) => expect(this.page.getByRole('heading', { level: 1, name: title, exact: true })).toBeVisible();
  seesCard = (name, rest) => expect(this.card(name)).toHaveAccessibleName(new RegExp(`^${name}: ${rest}`));

  unfoldNotices = () => this.tap(/^\d+ more$/);
  row = (name) => this.role('checkbox', new RegExp(`^${name}: `));
  cell = (name, day) => this.button(new RegExp(`^${name}, ${day}`));

  /** A first visit. Without an offset, `at` is Zurich summer time. */
  async arrive(at, path = '/') {
    await this.page.context().clock.install({ time: instant(at) });
    await this.page.goto(this.url + path);
  }

  /** A visit to a farm that has records already. */
  async open(at, records = {}, { premium = false, path = '/' } = {}) {
    await seedBrowser(this.page, this.url, farmWith(records), premium);
    await this.arrive(at, path);
    await expect(this.role('main')).toBeVisible();
  }

  /** The app stays open while time passes. */
  async waitUntil(at) {
    const { clock } = this.page.context();
    await clock.fastForward(instant(at).getTime() - (await this.page.evaluate(() => Date.now())));
  }

  /** The address follows a moment after a form has closed. */
  async reload() {
    await expect(this.page).not.toHaveURL(/\/(log|new-category|catch-up|day)\b/);
    await this.page.reload();
  }

  async onboard(name = 'Sonnenhof') {
    await this.field('Farm name').fill(name);
    await this.tap('Continue');
    await expect(this.button('Add your first animal category')).toBeVisible();
  }

  /** On an open form. */
  async saveCategory(name) {
    await this.field('Name').fill(name);
    await this.tap('Save');
  }

  async saveLocation(name, type = 'Valley pasture', altitude = '620') {
    await this.field('Name').fill(name);
    await this.choose(type);
    await this.field('Altitude (m)').fill(altitude);
    await this.tap('Save');
  }

  async fillEntry({ categories, location, date, until, reason } = {}) {
    await expect(this.role('switch', 'Several days')).toBeVisible();
    if (categories) {
      for (const box of await this.role('group', 'Categories').getByRole('checkbox').all()) {
        const wanted = categories.includes(await box.innerText());
        if (wanted !== (await box.isChecked())) await box.click();
      }
    }
    if (location) await this.choose(location);
    if (date) await this.field('Date').fill(date);
    if (until) {
      await this.role('switch', 'Several days').click();
      await this.field('Last day').fill(until);
    }
    if (reason) await this.choose(reason);
  }

  async log(entry = {}) {
    await this.tab('Log an outing');
    await this.fillEntry(entry);
    await this.tap('Save');
    await expect(this.role('heading', 'New entry')).toBeHidden();
  }

  /** On an open form. */
  async saveExemption({ reason, first, last, note }) {
    await this.choose(reason);
    if (note) await this.field('Note').fill(note);
    await this.field('First day').fill(first);
    await this.field('Last day').fill(last);
    await this.tap('Save');
  }

  /** On the list of categories. */
  async archive(name, lastDay?) {
    await this.role('switch', `Archived: ${name}`).click();
    if (lastDay) await this.field('Last day on the farm').fill(lastDay);
    await this.answer('Archive');
  }

  /** How many taps a task takes, as the page counts them. */
  async taps(task) {
    await this.page.evaluate(() => {
      window.taps = 0;
      window.countTap ??= () => (window.taps += 1);
      document.addEventListener('pointerdown', window.countTap, true);
    });
    await task();
    return this.page.evaluate(() => window.taps);
  }

  /** Two taps on one spot, as a thumb makes them. */
  async doubleTap(control, gap = 120) {
    await control.click({ trial: true });
    const { x, y, width, height } = await control.boundingBox();
    await this.page.clock.pauseAt((await this.page.evaluate(() => Date.now())) + 2000);
    await this.page.mouse.click(x + width / 2, y + height / 2);
    for (let waited = 0; waited < gap; waited += 20) {
      await this.page.clock.runFor(20);
      await this.page.waitForTimeout(40);
    }
    await this.page.mouse.click(x + width / 2, y + height / 2);
    await this.page.clock.resume();
  }

  async exportAll() {
    await this.tab('Settings');
    const [download] = await Promise.all([this.page.waitForEvent('download'), this.tap(/^Export all data/)]);
    const bytes = readFileSync(await download.path());
    const content = JSON.parse(await (await JSZip.loadAsync(bytes)).file('backup.json').async('string'));
    return { name: download.suggestedFilename(), bytes, ...content };
  }

  /** What is stored for each category by name, in runs of days: "07-01..07-05 Lower meadow", "07-06 stayed in". */
  async journal() {
    const { categories, locations, entries, stayedIn } = await this.exportAll();
    await this.tab('Dashboard');
    const what = ({ locationId, reason }) =>
      [locations.find(({ id }) => id === locationId)?.name ?? 'stayed in', reason].filter(Boolean).join(' ');
    const runs = (days) =>
      [...new Set(days.map(what))].flatMap((one) => {
        const dates = days
          .filter((day) => what(day) === one)
          .map(({ date }) => date)
          .sort();
        const doubled = dates.filter((date, at) => date === dates[at - 1]);
        return [...runsOf(dates), ...runsOf(doubled)].map(
          ({ first, last }) => `${[...new Set([first.slice(5), last.slice(5)])].join('..')} ${one}`,
        );
      });
    return Object.fromEntries(
      categories.map(({ id, name }) => [
        name,
        runs([...entries, ...stayedIn].filter(({ categoryId }) => categoryId === id)).sort(),
      ]),
    );
  }

  async pickBackup(content, label = /^Import a backup/) {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), this.tap(label)]);
    await chooser.setFiles({ name: 'renamed', mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
  }

  async deleteAll(name = 'Sonnenhof') {
    await this.tab('Settings');
    await this.tap('Delete all data');
    await this.field('Farm name').fill(name);
    await this.answer('Delete all data');
  }

  /** The keys of all that the browser holds. */
  stored() {
    return this.page.evaluate(async () => {
      const result = (request) => new Promise((done) => (request.onsuccess = () => done(request.result)));
      const keys = Object.keys(localStorage);
      for (const { name } of await indexedDB.databases()) {
        const database = await result(indexedDB.open(name));
        const store = name === 'pasture-log' ? 'documents' : database.objectStoreNames[0];
        keys.push(...(await result(database.transaction(store).objectStore(store).getAllKeys())));
        database.close();
      }
      return keys;
    });
  }

  /** Overwrites a stored document, and gives what it held. */
  swapDocument(key, text) {
    return this.page.evaluate(
      async ([name, body]) => {
        const result = (request) => new Promise((done) => (request.onsuccess = () => done(request.result)));
        const database = await result(indexedDB.open('pasture-log'));
        const documents = database.transaction('documents', 'readwrite').objectStore('documents');
        const old = await result(documents.get(name));
        documents.put(body, name);
        await new Promise((done) => (documents.transaction.oncomplete = done));
        database.close();
        return old;
      },
      [key, text],
    );
  }

  seesPending = (count) => expect(this.text(/^Pending changes$/).locator('..')).toHaveText(`Pending changes${count}`);

  /** Gives the sync code. */
  async createAccount() {
    await this.tab('Settings');
    await this.tap('Create sync account');
    await this.answer('Create sync account');
    await this.seesPending(0);
    return this.text(/^(\w{4}-){6}\w{4}$/).innerText();
  }

  async join(code) {
    await this.tab('Settings');
    await this.tap('Enter a sync code');
    await this.field('Sync code').fill(code);
    await this.answer('Join');
  }
}

const instant = (at) => new Date(/[Z+]/.test(at) ? at : `${at.includes('T') ? at : `${at}T09:00`}+02:00`);
