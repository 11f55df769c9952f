import { expect, test } from 'vitest';

import { hasPremium } from '@/src/records/snapshot';
import { entry, farmWith } from '@/src/testing/fixtures';
import { allEntries, journalWith, memoryStorage } from '@/src/testing/testDevice';

import { noteStoreAnswer } from './billing';
import { createLocalBilling } from './localBilling';

test('the local store has a price, a flag and a failure that can be set', async () => {
  const billing = createLocalBilling(memoryStorage());
  await billing.set({ price: 'CHF 5.00', failing: true });
  await expect(billing.purchase()).rejects.toThrow('unreachable');
  await billing.set({ failing: false });
  expect([
    await billing.getPrice(),
    await billing.restore(),
    await billing.purchase(),
    await billing.isPremium(),
  ]).toEqual(['CHF 5.00', false, true, true]);
});

test("a device without a purchase does not clear another's premium", async () => {
  const journal = await journalWith(farmWith(), { premium: true });
  await journal.run(noteStoreAnswer(false));
  await journal.run(noteStoreAnswer(false, true));
  expect(hasPremium(journal.snapshot)).toBe(true);
});

test('a lapse takes premium and nothing else', async () => {
  const journal = await journalWith(farmWith({ entries: [entry('2027-07-01')] }), { premium: false });
  await journal.run(noteStoreAnswer(true));
  expect(hasPremium(journal.snapshot)).toBe(true);
  await journal.run(noteStoreAnswer(false));
  expect([hasPremium(journal.snapshot), (await allEntries(journal)).length]).toEqual([false, 1]);
});
