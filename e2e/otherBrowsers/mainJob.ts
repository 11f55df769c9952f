import { writeFileSync } from 'node:fs';

import { expect, test } from '@playwright/test';
import JSZip from 'jszip';
import { extractText } from 'unpdf';

import { shortDate, zurichDate } from '@/src/rules/calendar';
import { generatedFarm } from '@/src/testing/generatedFarm';
import { startServer } from '@/src/testing/serverProcess';

import { DRIVERS } from './drivers';
import { userOf } from './user';

const today = zurichDate(Date.now());
const FARM = generatedFarm({ seed: 7, categories: 5, entries: 2000, exemptions: 6, today });

for (const [name, open] of Object.entries(DRIVERS)) {
  test(`the main job in ${name}`, async () => {
    const server = await startServer();
    const [browser, other] = [await open(), await open()];
    const [user, second] = [userOf(browser), userOf(other)];
    const step = (title, task) =>
      test.step(title, () =>
        task().finally(async () => writeFileSync(test.info().outputPath(`${title}.png`), await browser.screenshot())),
      );
    try {
      await step('set-up', async () => {
        await browser.goto(server.url);
        await user.type('Farm name', 'Sonnenhof');
        await user.tap('Continue');
        await user.tap('Add your first animal category');
        await user.type('Name', 'Dairy cows');
        await user.tap('Save');
        await user.tap('Log an outing');
        await user.tap('Add location');
        await user.type('Name', 'Lower meadow');
        await user.tap('Valley pasture');
        await user.type('Altitude (m)', '620');
        await user.tap('Save');
        await user.tap('Save');
        await user.sees(/Dairy cows: 1 of \d+ days/);
      });

      await step('import', async () => {
        await user.tap('Settings');
        await user.catchDialogs(Buffer.from(JSON.stringify({ schemaVersion: 2, ...FARM })));
        await user.tap('Import a backup');
        await user.sees('New records');
        await user.tap('Import');
        await user.sees(/2.?0\d\d records imported/);
        await user.tap('Premium');
        await user.tap('Purchase');
        await user.tap('Continue');
      });

      await step('day sheet', async () => {
        await user.tap('Dashboard');
        await user.tap('Log the day');
        await user.tap('Pasture day');
        await user.tap('Save');
        await user.sees(/\d entries saved/);
      });

      await step('timeline', async () => {
        await user.tap('Timeline');
        await user.tap(`Dairy cows, ${shortDate(today)}: Pasture`);
        await user.type('Note', 'Fence mended');
        await user.tap('Save');
        await user.tap('Previous month');
        await user.sees(/Milchkühe, 28\./);
      });

      await step('pdf', async () => {
        await user.tap('Dashboard');
        await user.tap('Reports');
        await user.tap('Generate PDF');
        const { text: pages } = await extractText(new Uint8Array(await browser.print(await user.caught('printed'))));
        expect(pages.length).toBeLessThanOrEqual(8);
        expect(pages.join()).toContain('Fence mended');
        for (const page of pages) expect(page).toMatch(/Sonnenhof\s*·\s*\p{L}+/u);
      });

      await step('export', async () => {
        await user.tap('Settings');
        await user.tap('Export all data');
        const zip = await JSZip.loadAsync(await user.caught('saved'), { base64: true, checkCRC32: true });
        const { entries } = JSON.parse(await zip.file('backup.json').async('string'));
        expect(entries.filter(({ date }) => date < today)).toHaveLength(2000);
      });

      await step('sync', async () => {
        await user.tap('Create sync account');
        await user.tap('Create sync account');
        await user.sees(/Pending changes\s+0\n/);
        await other.goto(server.url);
        await second.tap('I already have records');
        await second.tap('Enter a sync code');
        await second.type('Sync code', /(\w{4}-){6}\w{4}/.exec(await user.text())[0]);
        await second.tap('Join');
        await second.sees(/Dairy cows: 1 of \d+ days/);
      });

      await step('offline start', async () => {
        await expect.poll(() => browser.run(() => !!navigator.serviceWorker.controller)).toBe(true);
        await server.stop();
        await browser.goto(server.url);
        await user.sees(/Dairy cows: 1 of \d+ days/);
      });
    } finally {
      await Promise.allSettled([browser.close(), other.close(), server.stop()]);
    }
  });
}
