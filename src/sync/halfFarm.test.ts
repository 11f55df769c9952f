import { afterAll, expect, test } from 'vitest';

import { checkBackup } from '@/src/backup/checkBackup';
import { importBackup } from '@/src/backup/mergeBackup';
import { translator } from '@/src/i18n/translate';
import { logOutings } from '@/src/records/commands/entries';
import { acceptAsWhole } from '@/src/records/commands/settle';
import { reportOn } from '@/src/reports/report';
import { reportHtml } from '@/src/reports/reportHtml';
import { outingOf } from '@/src/rules/herd/outings';
import { farmhandOf } from '@/src/testing/farmhand';
import { entry, everyDay, farmWith } from '@/src/testing/fixtures';
import { exportOf } from '@/src/testing/histories/promises';
import { localServer } from '@/src/testing/localServer';
import { devicesOn, EMPTY } from '@/src/testing/syncedDevices';
import { saveWith } from '@/src/testing/testDevice';

import { SyncError } from './syncApi';
import { leftAccounts } from './vault';

const server = await localServer();
afterAll(server.stop);
const { device } = devicesOn(server.url);
const WHOLE = farmWith({ entries: everyDay('2025-01-01', '2027-07-19') });
const june = ({ journal }) => farmhandOf(journal).verdict('2027-06').split(' ')[1];

/** Lets so many calls through. Gives the way to mend the line. */
function breakAfter({ api }, call, calls) {
  const real = api[call];
  api[call] = (...args) => (calls-- > 0 ? real(...args) : Promise.reject(new SyncError('unreachable')));
  return () => (api[call] = real);
}

async function joined(phone) {
  const tablet = await device(EMPTY, undefined, true);
  await tablet.client.join(server.url, await phone.client.vault.read());
  return tablet;
}

async function brokenUpload(records = WHOLE) {
  const phone = await device(records);
  await phone.client.createAccount(server.url);
  const mend = breakAfter(phone, 'push', 1);
  await expect(phone.client.sync()).rejects.toThrow('unreachable');
  mend();
  const tablet = await joined(phone);
  await tablet.client.sync();
  return { phone, tablet };
}

test.each([WHOLE, farmWith({ entries: everyDay('2021-01-01', '2027-07-19') })])(
  'a device that joins during a first upload has no verdict, goes on logging, and has one once the rest has come',
  async (records) => {
    const { phone, tablet } = await brokenUpload(records);
    await saveWith(tablet.journal, logOutings([outingOf(entry('2027-07-20'))]));
    const t = translator('en');
    const report = reportOn(
      t,
      await tablet.journal.loadAll(),
      tablet.roster().categories,
      { span: 'recent' },
      '2027-07-20',
    );
    expect([june(phone), june(tablet)]).toEqual(['met', 'unreadable']);
    expect(reportHtml(t, report)).toContain('Records are missing');
    expect(reportHtml(t, report)).not.toMatch(/Missed|<td>·/);
    for (const { client } of [phone, tablet, phone]) await client.sync();
    expect([june(tablet), (await phone.ids()).length]).toEqual(['met', records.entries.length + 1]);
  },
);

test('the farmer can accept what is there as the whole farm, for every device', async () => {
  const { phone, tablet } = await brokenUpload();
  await tablet.journal.run(acceptAsWhole);
  await tablet.client.sync();
  const third = await joined(phone);
  await third.client.sync();
  expect([june(tablet), june(third)]).toEqual(['missed', 'missed']);
});

test('turning sync off during the first download keeps saying so, in a new account and an export too, until it is finished', async () => {
  const phone = await device(WHOLE);
  await phone.client.createAccount(server.url);
  await phone.client.sync();
  const tablet = await joined(phone);
  const mend = breakAfter(tablet, 'pull', 1);
  await expect(tablet.client.sync()).rejects.toThrow('unreachable');
  mend();
  await tablet.client.turnOff();
  expect(june(tablet)).toBe('unreadable');

  const imported = await device(EMPTY);
  await imported.journal.run(importBackup(await checkBackup(await exportOf(tablet.journal), () => undefined)));
  await tablet.client.createAccount(server.url);
  await tablet.client.sync();
  const third = await joined(tablet);
  await third.client.sync();
  expect([june(imported), june(third)]).toEqual(['unreadable', 'unreadable']);

  await tablet.client.join(server.url, await phone.client.vault.read());
  await tablet.client.sync();
  expect(june(tablet)).toBe('met');
});

test('after a change of address the copy at the earlier one is remembered, so that it can be deleted', async () => {
  const phone = await device(farmWith());
  await phone.client.createAccount(server.url);
  await phone.client.moveTo('http://localhost');
  expect(await leftAccounts(phone.client.vault)).toEqual([
    { server: server.url, code: await phone.client.vault.read() },
  ]);
});
