import { cpSync, mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { COWS, entry } from '@/src/testing/fixtures';
import { startServer } from '@/src/testing/serverProcess';

import { Farmer } from './support/farmer';
import { expect, secondTab, test } from './support/test';

test.use({ serviceWorkers: 'allow' });

async function visitOnce(page, server) {
  const farmer = new Farmer(page, server.url);
  await page.addInitScript(() => (navigator.storage.persist = navigator.storage.persisted = async () => true));
  await farmer.open(
    '2027-07-02',
    { categories: [{ ...COWS, createdAt: '2027-07-01T06:00:00.000Z' }], entries: [entry('2027-07-01')] },
    { premium: true },
  );
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  return farmer;
}

test('after one visit, the app starts, logs and opens every tab without its server', async ({ page }) => {
  const server = await startServer();
  const farmer = await visitOnce(page, server).finally(server.stop);
  await (await page.context().newCDPSession(page)).send('Network.clearBrowserCache');
  await page.reload();
  await farmer.log();
  await farmer.reload();
  await farmer.seesCard('Dairy cows', '2 of 26');
  for (const [tab, title] of [
    ['Categories and locations', 'Categories'],
    ['Timeline', 'Timeline'],
    ['Settings', 'Settings'],
  ]) {
    await farmer.tab(tab);
    await expect(page).toHaveURL(`${server.url}/${title.toLowerCase()}`);
    await page.reload();
    await farmer.seesScreen(title);
  }
  expect((await farmer.exportAll()).entries).toHaveLength(2);
  expect(await page.evaluate(() => [...document.fonts].map(({ status }) => status))).toEqual(Array(4).fill('loaded'));
});

/** A visit to a copy of the app, whose server can be given a next release. */
async function withRelease(page, use) {
  // Inside the project, where the copied server finds its libraries.
  mkdirSync('.cache', { recursive: true });
  const release = mkdtempSync('.cache/release-');
  cpSync('dist', release, { recursive: true, filter: (file) => !/\.(br|gz)$/.test(file) });
  const server = await startServer({ script: path.join(release, 'server.js') });
  const publishNext = async () => {
    const rewrite = (name, from, to) =>
      writeFileSync(
        path.join(release, 'web', name),
        readFileSync(path.join(release, 'web', name), 'utf8').replace(from, to),
      );
    rewrite('index.html', '<body', '<body data-release="next"');
    rewrite('service-worker.js', /(url:"index.html",revision:")/, '$1next');
    for (const script of readdirSync(path.join(release, 'web/_expo/static/js/web')))
      rmSync(path.join(release, 'web/_expo/static/js/web', script));
    await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
  };
  try {
    await use(await visitOnce(page, server), publishNext);
  } finally {
    await server.stop();
    rmSync(release, { recursive: true });
  }
}

test('an update is offered, leaves a form alone, starts on a tap and keeps the records', ({ page }) =>
  withRelease(page, async (farmer, publishNext) => {
    await farmer.tab('Log an outing');
    await farmer.field('Note').fill('Half typed');

    await publishNext();
    await farmer.tab('Dashboard');
    await farmer.tap('Update ready');
    await farmer.sees('A form has input that is not saved.');
    await farmer.answer('Close');
    await farmer.tab('Log an outing');
    await expect(farmer.field('Note')).toHaveValue('Half typed');
    await farmer.tap('Save');
    await farmer.seesCard('Dairy cows', '2 of 26');
    await farmer.reload();
    await expect(page.locator('body[data-release]')).toHaveCount(0);

    await farmer.tap('Update ready');
    await expect(page.locator('body[data-release]')).toHaveCount(1);
    await farmer.seesCard('Dairy cows', '2 of 26');
    await farmer.tab('Timeline');
    await farmer.seesScreen('Timeline');
    await expect(farmer.button('Update ready')).toHaveCount(0);
  }));

test('the app can be installed, and its files come compressed and cacheable', async ({ farmer }) => {
  const responses = [];
  farmer.page.on('response', (response) => responses.push(response));
  await farmer.arrive('2027-07-20');
  await farmer.onboard();
  const script = responses.find((response) => response.url().includes('/index-'));
  expect(script.headers()).toMatchObject({
    'content-encoding': 'br',
    'cache-control': expect.stringContaining('immutable'),
  });
  expect(responses[0].headers()['cache-control']).toBe('no-cache');
  expect(responses.filter((response) => !response.ok()).map((response) => response.url())).toEqual([]);
  const session = await farmer.page.context().newCDPSession(farmer.page);
  const { errors, data } = await session.send('Page.getAppManifest');
  expect([errors, JSON.parse(data).display]).toEqual([[], 'standalone']);
  for (const { src } of JSON.parse(data).icons)
    expect((await farmer.page.request.get(farmer.url + src)).headers()['content-type']).toBe('image/png');
});

test('the error screen of an outdated app starts the update that waits, with another tab open', ({ page }) =>
  withRelease(page, async (farmer, publishNext) => {
    await secondTab(farmer);
    await publishNext();
    await farmer.sees('Update ready');
    // As if the next release had raised the database's version.
    await page.addInitScript(() => {
      const open = indexedDB.open.bind(indexedDB);
      indexedDB.open = (name, version) =>
        open(name, name === 'pasture-log' && !document.body.dataset.release ? version - 1 : version);
    });
    await page.reload();
    await farmer.tap('Try again');
    await expect(page.locator('body[data-release]')).toHaveCount(1);
    await farmer.seesCard('Dairy cows', '1 of 26');
  }));
