import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';

import { afterAll, expect, onTestFinished, test } from 'vitest';

import { backUp, restore } from '@/server/backups';
import { FORMAT, FORMAT_HEADER } from '@/src/protocol/format';
import { changeCategory } from '@/src/records/commands/categories';
import { changeFarm } from '@/src/records/commands/farm';
import { farmOf } from '@/src/records/facts';
import { rowOf } from '@/src/records/format/tables';
import { upgraded } from '@/src/records/format/wholes';
import { categoryValuesOf } from '@/src/rules/forms/categoryValues';
import { COWS, entry, FARM, farmWith } from '@/src/testing/fixtures';
import { localServer } from '@/src/testing/localServer';
import { devicesOn } from '@/src/testing/syncedDevices';

import { httpApi } from './httpApi';
import { deriveKeys, readCode } from './syncCode';

const server = await localServer();
afterAll(server.stop);
const { device, pair } = devicesOn(server.url);
const STRAY = { id: 'entry:stray', updatedAt: FARM.updatedAt, deleted: false, payload: 'AAAA' };

/** The four calls as an app of that format makes them. Format 1 names none. */
async function callsAs(format, { client }) {
  const headers = format === 1 ? {} : { [FORMAT_HEADER]: String(format) };
  const call = async (method, address, body?) => {
    const response = await fetch(server.url + address, { method, headers, body: JSON.stringify(body) });
    return { status: response.status, ...(await response.json().catch(() => ({}))) };
  };
  const { secret } = deriveKeys(readCode(await client.vault.read()));
  headers.authorization = `Bearer ${(await call('POST', '/auth/session', { mode: 'join', secret })).token}`;
  return {
    pull: () => call('GET', '/sync/pull?since=0'),
    push: () => call('POST', '/sync/push', { records: [STRAY] }),
    deleteFarm: () => call('DELETE', '/farm'),
  };
}

test.each([1, 2])(
  'once a farm holds format 3, format %i can only delete it, and is not told that the account is missing',
  async (format) => {
    const phone = await device(farmWith());
    await phone.client.createAccount(server.url);
    const old = await callsAs(format, phone);
    expect((await old.pull()).status).toBe(200);
    await phone.client.sync();
    for (const call of [old.pull, old.push]) expect(await call()).toEqual({ status: 409, error: 'app_outdated' });
    expect((await old.deleteFarm()).status).toBe(204);
  },
);

test('after a restore, the first new device locks the farm again', async () => {
  const phone = await device(farmWith());
  await phone.client.createAccount(server.url);
  const file = path.join(server.dataDir, 'before-format-2.db');
  await backUp(server.dataDir, file);
  await phone.client.sync();
  await restore(server.dataDir, file);
  const old = await callsAs(1, phone);
  expect((await old.pull()).status).toBe(200);
  await phone.client.sync();
  expect((await old.pull()).status).toBe(409);
});

test('behind a later format, this app says so, goes on logging and keeps its queue', async () => {
  const { phone } = await pair();
  await (await callsAs(FORMAT + 1, phone)).push();
  await phone.add(entry('2027-07-01'));
  await expect(phone.client.sync()).rejects.toThrow('app_outdated');
  expect([phone.account(), await phone.client.pending(), phone.journal.snapshot.local.link.setAside]).toEqual([
    'app_outdated',
    1,
    [],
  ]);
});

test('nothing is pushed to a server that does not confirm the guard', async () => {
  const asked = [];
  const old = createServer((request, response) => {
    asked.push(request.url.split('?')[0]);
    response.end(JSON.stringify({ token: 't', records: [], next: 0, more: false, generation: 'g' }));
  });
  await once(old.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void old.close().closeAllConnections());
  const url = `http://127.0.0.1:${old.address().port}`;
  const phone = await device(farmWith(), httpApi(url));
  await phone.client.createAccount(url);
  await expect(phone.client.sync()).rejects.toThrow('server_outdated');
  expect([asked.includes('/sync/push'), phone.account(), await phone.client.pending()]).toEqual([
    false,
    'server_outdated',
    4,
  ]);
});

test('an edit made before a device’s update strips nothing that it could not see', async () => {
  const { phone, tablet, both } = await pair();
  const [cows] = phone.roster().categories;
  await phone.journal.run(
    changeCategory(cows, { ...categoryValuesOf(cows, 2027), tethered: true, scheme: 'permanent_yard' }),
  );
  await phone.journal.run(changeFarm({ number: '12/3' }));
  await phone.client.sync();
  tablet.clock.now += 60_000;
  await tablet.journal.run((draft) => {
    const edited = { updatedAt: draft.now };
    const rows = [
      rowOf('category', { ...COWS, name: 'Bulls', ...edited }),
      rowOf('farm', { ...FARM, name: 'Renamed', ...edited }),
    ];
    for (const row of rows.flatMap(upgraded)) draft.put(row);
  });
  await both();
  for (const { roster, journal } of [phone, tablet]) {
    expect(roster().categories).toMatchObject([
      { name: 'Bulls', tethered: true, minimums: { 2027: 'permanent_yard' } },
    ]);
    expect(farmOf(journal.snapshot.head)).toMatchObject({ name: 'Renamed', number: '12/3' });
  }
});

test('keeping the stand-in for a category that has not arrived renames it nowhere', async () => {
  const { phone, tablet, both } = await pair(farmWith({ categories: [] }));
  await tablet.add(entry('2027-07-01'));
  await phone.journal.run((draft) => draft.put({ table: 'category', record: COWS }));
  const [standIn] = tablet.roster().categories;
  await tablet.journal.run(changeCategory(standIn, { ...categoryValuesOf(standIn, 2027), archived: false }));
  await both();
  expect([phone, tablet].map(({ roster }) => roster().categories[0].label)).toEqual(['Dairy cows', 'Dairy cows']);
});
