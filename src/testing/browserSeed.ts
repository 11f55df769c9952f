import type { Page } from '@playwright/test';

import type { FarmRecords } from '@/src/backup/backupFormat';
import { FORMAT } from '@/src/protocol/format';

import { journalWith } from './testDevice';

/** Gives a browser these records as an earlier visit would have left them. */
export async function seedBrowser(page: Page, url: string, records: FarmRecords, premium: boolean): Promise<void> {
  const journal = await journalWith(records, { premium });
  const { revision, documents } = await (await journal.platform.openDatabase()).read('', '~');
  await page.goto(`${url}/health`);
  await page.evaluate(
    async (stored) => {
      const opening = indexedDB.open('pasture-log', stored.version);
      opening.onupgradeneeded = () =>
        ['documents', 'revision'].forEach((store) => opening.result.createObjectStore(store));
      await new Promise((opened) => (opening.onsuccess = opened));
      const transaction = opening.result.transaction(['documents', 'revision'], 'readwrite');
      for (const [key, body] of stored.documents) transaction.objectStore('documents').put(body, key);
      transaction.objectStore('revision').put(stored.revision, 'value');
      await new Promise((done) => (transaction.oncomplete = done));
      opening.result.close();
    },
    { revision, version: FORMAT, documents: [...documents] },
  );
}
