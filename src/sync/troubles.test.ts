import { cpSync, rmSync } from 'node:fs';

import { afterAll, describe, expect, onTestFinished, test } from 'vitest';

import { importBackup } from '@/src/backup/mergeBackup';
import { acceptLoss } from '@/src/records/commands/settle';
import { damagedMonths } from '@/src/records/completeness';
import { figuresIn } from '@/src/records/figures';
import { Journal } from '@/src/records/journal';
import { entry, everyDay, farmWith } from '@/src/testing/fixtures';
import { generatedFarm } from '@/src/testing/generatedFarm';
import { localServer } from '@/src/testing/localServer';
import { scratchFolder } from '@/src/testing/serverProcess';
import { devicesOn, EMPTY } from '@/src/testing/syncedDevices';
import { allEntries, memoryVault, testPlatform } from '@/src/testing/testDevice';

import { httpApi } from './httpApi';
import { DeleteUnconfirmed, SyncError } from './syncApi';
import { SyncClient } from './syncClient';
import { leftAccounts } from './vault';

const server = await localServer();
afterAll(server.stop);
const { device, pair } = devicesOn(server.url);
const [A, B, C] = ['2027-07-01', '2027-07-02', '2027-07-03'].map((date) => entry(date));
const unreachable = () => Promise.reject(new SyncError('unreachable'));
const statusOf = ({ journal, roster }, month) =>
  figuresIn(journal.snapshot, roster().categories[0], month, '2027-07-20').status;

test('a device with no farm joins, and has no verdict until its download is whole', async () => {
  const { phone } = await pair(generatedFarm({ seed: 3, entries: 1000, today: '2027-07-20' }));
  const journal = new Journal(testPlatform());
  const api = httpApi(server.url);
  const client = new SyncClient(journal, memoryVault(), () => api);
  await client.join(server.url, await phone.client.vault.read());
  const { pull } = api;
  api.pull = (token, since, ...rest) => (since > 0 ? unreachable() : pull(token, since, ...rest));
  await expect(client.sync()).rejects.toThrow('unreachable');
  const fresh = { journal, roster: phone.roster };
  expect(statusOf(fresh, '2027-06')).toBe('unreadable');
  api.pull = pull;
  await client.sync();
  expect([statusOf(fresh, '2027-06'), journal.snapshot.head.farm]).toEqual([
    statusOf(phone, '2027-06'),
    phone.journal.snapshot.head.farm,
  ]);
});

test('a join that is cancelled while it waits changes nothing', async () => {
  const { phone } = await pair();
  const { client, journal } = await device(EMPTY);
  const cancel = new AbortController();
  const joining = client.join(server.url, await phone.client.vault.read(), cancel.signal);
  cancel.abort();
  await joining;
  expect([journal.snapshot.local.link, await client.vault.read()]).toEqual([null, null]);
});

test('a line that breaks off every 20 s still carries 1,000 entries up and down', async () => {
  const [phone, tablet] = [
    await device(generatedFarm({ seed: 4, entries: 1000, today: '2027-07-20' })),
    await device(EMPTY),
  ];
  for (const { api, clock } of [phone, tablet]) {
    const carry = async (records, reply) => {
      clock.now += Math.min(20_000, 1000 + 150 * records.length);
      return 1000 + 150 * records.length > 20_000 ? unreachable() : reply();
    };
    const { push, pull } = api;
    api.push = (token, batch, mark) => carry(batch, () => push(token, batch, mark));
    api.pull = (...call) => pull(...call).then((page) => carry(page.records, () => page));
  }
  await phone.client.createAccount(server.url);
  await tablet.client.join(server.url, await phone.client.vault.read());
  for (const { client } of [phone, tablet]) await client.sync().catch(() => client.sync());
  expect(await tablet.ids()).toHaveLength(1000);
});

test('saves during a call that hangs wait for one more round, not one each', async () => {
  const { phone } = await pair();
  let pulls = 0;
  phone.api.pull = () => ((pulls += 1), unreachable());
  const running = phone.client.sync().catch(() => undefined);
  await new Promise(setImmediate);
  await Promise.allSettled([running, ...[1, 2, 3].map(() => phone.client.sync())]);
  expect(pulls).toBe(2);
});

test('an upload under way does not tick off an import that came meanwhile', async () => {
  const { phone, tablet, both } = await pair();
  await phone.journal.run((draft) => draft.sendEverything());
  const { push } = phone.api;
  phone.api.push = async (...call) => {
    phone.api.push = push;
    await phone.journal.run(importBackup(generatedFarm({ seed: 6, entries: 2001, today: '2027-07-20' })));
    return push(...call);
  };
  await both();
  expect(await tablet.ids()).toHaveLength(2001);
});

test('a wrong server address is not saved, and is not told the secret', async () => {
  const { phone } = await pair();
  const client = new SyncClient(phone.journal, phone.client.vault, httpApi);
  await expect(client.moveTo(`${server.url}/elsewhere`)).rejects.toThrow('foreign_reply');
  expect(phone.journal.snapshot.local.link.server).toBe(server.url);
});

test('a device that has lost its code asks for it, and then sends what waited', async () => {
  const { phone, tablet, both } = await pair();
  const code = await phone.client.vault.read();
  const moved = new SyncClient(phone.journal, memoryVault(), httpApi);
  await phone.add(A);
  await expect(moved.sync()).rejects.toThrow('code_lost');
  expect(phone.account()).toBe('code_lost');
  await moved.join(server.url, code);
  await moved.sync();
  await both();
  expect([await tablet.ids(), phone.account()]).toEqual([[A.id], 'available']);
});

describe('deleting the synced copy', () => {
  test('works after sync was turned off', async () => {
    const { phone, tablet } = await pair();
    await phone.client.turnOff();
    const [account] = await leftAccounts(phone.client.vault);
    await phone.client.deleteCopy(account);
    await expect(tablet.client.sync()).rejects.toThrow('farm_deleted');
    expect(await leftAccounts(phone.client.vault)).toEqual([]);
  });

  test('counts as done if only the reply was lost', async () => {
    const { phone } = await pair();
    const { deleteFarm } = phone.api;
    phone.api.deleteFarm = (token) => deleteFarm(token).then(unreachable);
    await phone.client.deleteSyncedCopy();
    expect(phone.account()).toBe('deleted');
  });

  test('is unconfirmed if the line then stays down, and is later known as this device’s own doing', async () => {
    const { phone } = await pair();
    const { deleteFarm, session } = phone.api;
    phone.api.deleteFarm = (token) => deleteFarm(token).then(() => (phone.api.session = unreachable)());
    await expect(phone.client.deleteSyncedCopy()).rejects.toThrow(DeleteUnconfirmed);
    phone.api.session = session;
    await expect(phone.client.sync()).rejects.toThrow('farm_deleted');
    expect(phone.journal.snapshot.local.link).toMatchObject({ account: 'deleted', deleting: true });
  });

  test('has plainly failed if the farm is still there after a 500', async () => {
    const { phone } = await pair();
    phone.api.deleteFarm = () => Promise.reject(new SyncError('server_error'));
    const error = await phone.client.deleteSyncedCopy().catch((thrown) => thrown);
    expect([error.problem, error instanceof DeleteUnconfirmed]).toEqual(['server_error', false]);
  });
});

test('devices notice a data folder that was put back, also once another has pushed to it', async () => {
  let own = await localServer();
  onTestFinished(() => own.stop());
  const { dataDir } = own;
  const copy = scratchFolder();
  const restart = async (from, to) => {
    await own.stop();
    rmSync(to, { recursive: true });
    cpSync(from, to, { recursive: true });
    own = await localServer({ dataDir });
  };
  const calls = ['session', 'push', 'pull'].map((name) => [name, (...call) => httpApi(own.url)[name](...call)]);
  const { phone, tablet, both } = await pair(farmWith({ entries: [A] }), EMPTY, Object.fromEntries(calls));
  await restart(dataDir, copy);
  await phone.add(B);
  await phone.client.sync();
  await restart(copy, dataDir);
  await tablet.add(C);
  await tablet.client.sync();
  await both();
  expect([await phone.ids(), await tablet.ids()]).toEqual(Array(2).fill([A.id, B.id, C.id]));
});

describe('a damaged month', () => {
  const records = farmWith({ entries: [...everyDay('2025-03-01', '2025-03-14'), A] });
  async function damage({ journal, client }, text = '[{"id":') {
    const database = await journal.platform.openDatabase();
    await database.write(await database.revision(), new Map([['entries/2025-03', text]]));
    const restarted = new Journal(journal.platform);
    await restarted.load([]);
    await restarted.inspect('2025-03');
    expect(damagedMonths(restarted.snapshot)).toEqual(['2025-03']);
    const stored = async () =>
      (await database.read('entries/2025-03', 'entries/2025-03')).documents.get('entries/2025-03');
    return { journal: restarted, client: new SyncClient(restarted, client.vault, httpApi), stored };
  }

  test('comes back from the server, and its document stays untouched', async () => {
    const { journal, client, stored } = await damage((await pair(records)).phone);
    await client.sync();
    expect([damagedMonths(journal.snapshot), (await allEntries(journal)).length, await stored()]).toEqual([
      [],
      15,
      '[{"id":',
    ]);
  });

  test('comes back from a backup, also if it was only shorter than its tally', async () => {
    const { journal } = await damage(await device(records), JSON.stringify(records.entries.slice(0, 3)));
    expect(await journal.run(importBackup(records))).toBe(11);
    expect(damagedMonths(journal.snapshot)).toEqual([]);
  });

  test('has a status again once the user goes on without its entries', async () => {
    const phone = await device(records);
    const { journal } = await damage(phone);
    expect(statusOf({ ...phone, journal }, '2025-03')).toBe('unreadable');
    await journal.run(acceptLoss(['2025-03']));
    expect(statusOf({ ...phone, journal }, '2025-03')).toBe('missed');
  });
});
