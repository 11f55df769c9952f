import { expect, test } from 'vitest';

import { translator } from '@/src/i18n/translate';
import { COWS, entry, everyDay, farmWith, HEIFERS } from '@/src/testing/fixtures';
import { journalWith, testPlatform } from '@/src/testing/testDevice';

import { ReminderScheduler } from './scheduler';

async function setUp(at, records) {
  const phone = { now: Date.parse(at), permission: 'granted', warnings: [] };
  const journal = await journalWith(farmWith(records), { platform: testPlatform({ now: () => phone.now }) });
  const notifier = {
    reach: 'timed',
    permission: async () => phone.permission,
    schedule: async (warnings) => void (phone.warnings = warnings),
  };
  // A new scheduler each time, as after a restart.
  const replan = async (notifyTime = '07:00', notifyEnabled = true) => {
    await new ReminderScheduler(journal, notifier).replan({ notifyEnabled, notifyTime }, translator('de'));
    return phone.warnings.map(({ at }) => new Date(at).toISOString().slice(5, 16));
  };
  return { phone, journal, replan };
}

test('logging cancels a warning that was scheduled', async () => {
  const { phone, journal, replan } = await setUp('2027-06-10T10:00:00Z', {
    entries: everyDay('2027-06-01', '2027-06-10'),
  });
  expect((await replan())[0]).toBe('06-12T05:00');
  phone.now = Date.parse('2027-06-11T10:00:00Z');
  await journal.run((draft) => draft.edit('entry', entry('2027-06-11')));
  expect((await replan())[0]).toBe('06-13T05:00');
});

test('one warning names all categories, and a later time does not bring a second that day', async () => {
  const entries = [
    ...everyDay('2027-07-01', '2027-07-16'),
    ...everyDay('2027-07-01', '2027-07-16', { categoryId: HEIFERS.id }),
  ];
  const { phone, replan } = await setUp('2027-07-20T03:00:00Z', { categories: [COWS, HEIFERS], entries });
  expect((await replan())[0]).toBe('07-20T05:00');
  expect(phone.warnings[0].body).toBe('Das Minimum dieses Monats ist gefährdet: Dairy cows, Heifers');
  expect((await replan('08:00'))[0]).toBe('07-20T06:00');
  phone.now = Date.parse('2027-07-20T09:00:00Z');
  expect((await replan('18:00'))[0]).toBe('07-21T16:00');

  expect(await replan('18:00', false)).toEqual([]);
  expect((await replan('19:00'))[0]).toBe('07-21T17:00');
});

test('nothing is planned without permission', async () => {
  const { phone, replan } = await setUp('2027-06-10T10:00:00Z', {});
  expect(await replan()).not.toEqual([]);
  phone.permission = 'refused';
  expect(await replan()).toEqual([]);
});

test('a clock that is set back repeats no day’s warning', async () => {
  const { phone, replan } = await setUp('2027-07-20T03:00:00Z', { entries: everyDay('2027-07-01', '2027-07-16') });
  for (const at of ['2027-07-21T17:00:00Z', '2027-07-20T03:00:00Z']) {
    await replan();
    phone.now = Date.parse(at);
  }
  expect((await replan())[0]).toBe('07-22T05:00');
});
