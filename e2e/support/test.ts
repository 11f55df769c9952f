import { test as base, expect } from '@playwright/test';

import { startServer } from '@/src/testing/serverProcess';

import { Farmer } from './farmer';

/** Every test also checks that the page throws nothing and asks no host but this machine. */
function watch(context, complaints) {
  context.on('weberror', (event) => complaints.push(event.error().stack));
  context.on('console', (message) => /Content Security Policy/.test(message.text()) && complaints.push(message.text()));
  context.on(
    'request',
    (request) => /^https?:\/\/(?!127\.0\.0\.1:)/.test(request.url()) && complaints.push(request.url()),
  );
}

export const test = base.extend({
  server: [
    async ({ browserName: _browser }, use) => {
      const server = await startServer();
      await use(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],
  /** Whether the browser promises to keep the records. */
  persistent: [true, { option: true }],
  farmer: async ({ page, server, persistent }, use) => {
    const complaints = [];
    await page.context().addInitScript((kept) => {
      if (navigator.storage) navigator.storage.persist = navigator.storage.persisted = async () => kept;
    }, persistent);
    watch(page.context(), complaints);
    await use(new Farmer(page, server.url));
    expect(complaints).toEqual([]);
  },
  /** Another browser, with storage of its own. */
  tablet: async ({ browser, server }, use) => {
    const complaints = [];
    const context = await browser.newContext({ viewport: { width: 1024, height: 768 } });
    watch(context, complaints);
    await use(new Farmer(await context.newPage(), server.url));
    await context.close();
    expect(complaints).toEqual([]);
  },
});

export async function secondTab(farmer, path = '/') {
  const other = new Farmer(await farmer.page.context().newPage(), farmer.url);
  await other.page.goto(farmer.url + path);
  return other;
}

export { expect };
