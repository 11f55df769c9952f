import { afterAll, describe, expect, test } from 'vitest';

import { noteStoreAnswer } from '@/src/billing/billing';
import { changeEntry, deleteEntry } from '@/src/records/commands/entries';
import { changeFarm } from '@/src/records/commands/farm';
import { purgeDeleted } from '@/src/records/commands/purge';
import { undoChange } from '@/src/records/commands/undo';
import { farmOf } from '@/src/records/facts';
import { hasPremium } from '@/src/records/snapshot';
import { outingOf } from '@/src/rules/herd/outings';
import { COWS, entry, FARM, farmWith, HEIFERS } from '@/src/testing/fixtures';
import { generatedFarm } from '@/src/testing/generatedFarm';
import { localServer } from '@/src/testing/localServer';
import { MemoryServer } from '@/src/testing/memoryServer';
import { devicesOn, EMPTY } from '@/src/testing/syncedDevices';
import { allEntries, saveWith } from '@/src/testing/testDevice';

import { SyncError } from './syncApi';
import { deriveKeys, readCode, writeCode } from './syncCode';

const server = await localServer();
afterAll(server.stop);

const { device, pair } = devicesOn(server.url);
const [A, B, C] = ['2027-07-01', '2027-07-02', '2027-07-03'].map((date) => entry(date));

test("joining merges the records and takes the farm's name and region", async () => {
  const own = entry('2027-07-05', { categoryId: HEIFERS.id });
  const { phone, tablet, both } = await pair(
    farmWith({ entries: [A] }),
    farmWith({ ...EMPTY, categories: [HEIFERS], entries: [own] }),
  );
  await both();
  for (const { journal, ids } of [phone, tablet])
    expect([farmOf(journal.snapshot.head), await ids()]).toMatchObject([FARM, [A.id, own.id]]);
});

test('premium reaches a device without a store, and a rename does not clear it', async () => {
  const { phone, tablet, both } = await pair();
  await phone.journal.run(noteStoreAnswer(true));
  await tablet.journal.run(changeFarm({ name: 'Renamed' }));
  await both();
  for (const { journal } of [phone, tablet])
    expect([hasPremium(journal.snapshot), journal.snapshot.head.farm.name]).toEqual([true, 'Renamed']);
});

test('a mistyped or unknown code makes no account and no link', async () => {
  const { client, journal, api } = await device(EMPTY);
  const code = writeCode(new Uint8Array(16).fill(7));
  await expect(client.join(server.url, code)).rejects.toThrow('unauthorized');
  api.session = () => expect.unreachable();
  await expect(client.join(server.url, code.replace('0', '2'))).rejects.toThrow('mistyped_code');
  expect([journal.snapshot.local.link, await client.vault.read()]).toEqual([null, null]);
});

describe('faults that similar apps shipped', () => {
  test('the server stores a push, then answers 500, three times: 3 entries, not 9', async () => {
    const { phone, tablet, both } = await pair();
    await phone.add(A, B, C);
    const { push } = phone.api;
    phone.api.push = (...call) => push(...call).then(() => Promise.reject(new SyncError('server_error')));
    for (let attempt = 0; attempt < 3; attempt += 1) await expect(phone.client.sync()).rejects.toThrow('server_error');
    expect(await phone.client.pending()).toBe(3);
    phone.api.push = push;
    await both();
    expect([await phone.ids(), await tablet.ids(), await phone.client.pending()]).toEqual([
      [A.id, B.id, C.id],
      [A.id, B.id, C.id],
      0,
    ]);
  });

  test('create A, sync, delete B, edit A, sync: one A', async () => {
    const { phone, tablet, both } = await pair(farmWith({ entries: [A, B] }));
    await phone.journal.run(deleteEntry(B));
    await phone.journal.run(changeEntry(A, { ...outingOf(A), date: '2027-06-01' }));
    await both();
    expect(await allEntries(tablet.journal)).toMatchObject([{ id: A.id, date: '2027-06-01' }]);
  });

  test('a tablet that returns after 31 days does not revive a delete', async () => {
    const { phone, tablet, both } = await pair(farmWith({ entries: [A, B] }));
    await phone.journal.run(deleteEntry(A));
    phone.clock.now += 31 * 86_400_000;
    await phone.journal.run(purgeDeleted);
    await tablet.journal.run((draft) => draft.sendEverything());
    await both();
    expect([await phone.ids(), await tablet.ids()]).toEqual([[B.id], [B.id]]);
  });

  test('after "Delete all data" the tablet uploads nothing and keeps its records', async () => {
    const { phone, tablet } = await pair(farmWith({ entries: [A] }));
    await phone.client.deleteSyncedCopy();
    await tablet.add(B);
    tablet.api.push = () => expect.unreachable();
    await expect(tablet.client.sync()).rejects.toThrow('farm_deleted');
    await expect(tablet.client.uploadAgain()).rejects.toThrow('farm_deleted');
    expect([tablet.account(), await tablet.ids()]).toEqual(['deleted', [A.id, B.id]]);
  });
});

test("an undo made offline beats another device's purge, also on a clock that is behind", async () => {
  const ahead = { ...A, updatedAt: '2027-07-21T00:00:00.000Z' };
  const { phone, tablet, both } = await pair(farmWith({ entries: [ahead] }));
  const { undo } = await saveWith(phone.journal, deleteEntry(ahead));
  await both();
  await phone.journal.run(undoChange(undo));
  tablet.clock.now += 40 * 86_400_000;
  await tablet.journal.run(purgeDeleted);
  await tablet.client.sync();
  await both();
  expect([await phone.ids(), await tablet.ids()]).toEqual([[A.id], [A.id]]);
});

test("an edit made 1 ms after another device's delete beats that delete's purge", async () => {
  const { phone, tablet, both } = await pair(farmWith({ entries: [A] }));
  phone.clock.now += 9;
  tablet.clock.now += 10;
  await phone.journal.run(deleteEntry(A));
  await tablet.journal.run(changeEntry(A, { ...outingOf(A), note: 'Fence' }));
  phone.clock.now += 40 * 86_400_000;
  await phone.journal.run(purgeDeleted);
  await both();
  expect([await phone.ids(), await tablet.ids()]).toEqual([[A.id], [A.id]]);
});

test.each([
  ['timeout', 'unreachable', 'available'],
  [500, 'server_error', 'available'],
  [401, 'unauthorized', 'missing'],
])('a %s leaves the queue whole', async (failure, problem, account) => {
  const standIn = new MemoryServer();
  const { phone, tablet, both } = await pair(farmWith(), EMPTY, standIn);
  await phone.add(A, B, C);
  standIn.failure = failure;
  await expect(phone.client.sync()).rejects.toThrow(problem);
  expect([await phone.client.pending(), phone.account()]).toEqual([3, account]);
  standIn.failure = null;
  await both();
  expect([await phone.client.pending(), phone.account(), (await tablet.ids()).length]).toEqual([0, 'available', 3]);
});

test('a record that does not open is set aside, and the rest goes on', async () => {
  const { phone, tablet, both } = await pair();
  const token = await phone.api.session('join', deriveKeys(readCode(await phone.client.vault.read())).secret);
  await phone.api.push(token, [{ id: 'entry:junk', updatedAt: A.updatedAt, deleted: false, payload: 'AAAA' }]);
  await phone.add(A);
  await both();
  expect([tablet.journal.snapshot.local.link.setAside, await tablet.ids()]).toEqual([['entry:junk'], [A.id]]);
});

test('a crash that keeps a record but loses its place in the queue still sends it', async () => {
  const { phone, tablet, both } = await pair();
  const before = new Map(phone.items);
  await phone.add(A);
  phone.items.clear();
  before.forEach((value, key) => phone.items.set(key, value));
  await phone.add(B);
  await both();
  expect(await tablet.ids()).toEqual([A.id, B.id]);
});

test('a reply that arrives after the device was erased is dropped', async () => {
  const { phone, tablet } = await pair();
  await phone.add(A);
  await phone.client.sync();
  const { pull } = tablet.api;
  tablet.api.pull = (...call) => tablet.journal.erase().then(() => pull(...call));
  await tablet.client.sync();
  expect([tablet.journal.snapshot.head.farm, await tablet.ids()]).toEqual([null, []]);
});

test('a large first upload keeps the queue small, goes on where it broke off, and is not sent back and forth', async () => {
  const records = generatedFarm({ seed: 5, entries: 7000, today: '2027-07-20' });
  const [phone, tablet] = [await device(records), await device(EMPTY)];
  await phone.client.createAccount(server.url);
  expect([phone.items.size, await phone.client.pending()]).toEqual([2, 7019]);

  const counted = (records) => records.filter(({ id }) => !id.startsWith('fact:')).length;
  const moved = { pushed: 0, pulled: 0, calls: 0 };
  for (const { api } of [phone, tablet]) {
    const { push, pull } = api;
    api.push = async (token, batch) => {
      if (++moved.calls === 3) throw new SyncError('unreachable');
      moved.pushed += counted(batch);
      return push(token, batch);
    };
    api.pull = (...call) => pull(...call).then((page) => ((moved.pulled += counted(page.records)), page));
  }
  await expect(phone.client.sync()).rejects.toThrow('unreachable');
  expect(await phone.client.pending()).toBe(7019 - moved.pushed);
  await phone.client.sync();
  await tablet.client.join(server.url, await phone.client.vault.read());
  await tablet.client.sync();
  await phone.client.sync();
  expect(await tablet.ids()).toEqual(await phone.ids());
  expect(moved).toMatchObject({ pushed: 7019 + 1, pulled: 7019 });
});

test('records with the longest notes are split to fit the size of a call', async () => {
  const entries = Array.from({ length: 1500 }, (_, index) =>
    entry('2027-07-01', { id: `long-${index}`, note: '\u0001'.repeat(500) }),
  );
  const { tablet } = await pair(farmWith({ categories: [COWS], entries }));
  expect(await tablet.ids()).toHaveLength(1500);
});
