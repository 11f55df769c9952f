import { randomBytes } from 'node:crypto';

import { afterAll, describe, expect, test } from 'vitest';

import { localServer } from '@/src/testing/localServer';
import { MemoryServer } from '@/src/testing/memoryServer';

import { httpApi } from './httpApi';

const server = await localServer();
afterAll(server.stop);

const secret = () => randomBytes(32).toString('hex');
const record = (id, second, payload = 'AAAA') => ({
  id,
  updatedAt: `2027-07-01T05:00:0${second}.000Z`,
  deleted: false,
  payload,
});

describe.each([
  ['the stand-in', new MemoryServer()],
  ['the real server', httpApi(server.url)],
])('%s', (_name, api) => {
  const pulled = async (token, since = 0) => (await api.pull(token, since)).records;

  test('"create" is safe to repeat, and "join" needs an account', async () => {
    const own = secret();
    await expect(api.session('join', own)).rejects.toThrow('unauthorized');
    await api.push(await api.session('create', own), [record('a', 1)]);
    expect(await pulled(await api.session('create', own))).toEqual([record('a', 1)]);
    expect(await pulled(await api.session('join', own))).toEqual([record('a', 1)]);
  });

  test('takes only a strictly newer record, so a push is safe to repeat', async () => {
    const token = await api.session('create', secret());
    const first = await api.push(token, [record('a', 2), record('b', 2)]);
    expect(await api.push(token, [record('a', 2, 'BBBB'), record('b', 1, 'BBBB')])).toEqual({
      ...first,
      before: first.next,
    });
    await api.push(token, [record('a', 3, 'CCCC')]);
    expect(await pulled(token)).toEqual([record('b', 2), record('a', 3, 'CCCC')]);
  });

  test("the cursor is the server's, so a record with an old stamp still arrives", async () => {
    const token = await api.session('create', secret());
    await api.push(token, [record('new', 9)]);
    const { next } = await api.pull(token, 0);
    expect(await api.pull(token, next)).toMatchObject({ records: [], next, more: false });
    await api.push(token, [record('old', 0)]);
    expect(await pulled(token, next)).toEqual([record('old', 0)]);
  });

  test("one farm's token reads, changes and deletes nothing of another's", async () => {
    const [mine, theirs] = [await api.session('create', secret()), await api.session('create', secret())];
    await api.push(mine, [record('a', 1)]);
    expect(await pulled(theirs)).toEqual([]);
    await api.push(theirs, [record('a', 5, 'BBBB')]);
    await api.deleteFarm(theirs);
    expect(await pulled(mine)).toEqual([record('a', 1)]);
    await expect(pulled('made-up')).rejects.toThrow('unauthorized');
  });

  test('a deleted farm stays deleted', async () => {
    const own = secret();
    const token = await api.session('create', own);
    await api.deleteFarm(token);
    for (const call of [
      () => pulled(token),
      () => api.push(token, []),
      () => api.session('join', own),
      () => api.session('create', own),
    ]) {
      await expect(call()).rejects.toThrow('farm_deleted');
    }
  });
});
