import { randomBytes } from 'node:crypto';

import { expect, onTestFinished, test } from 'vitest';

import { localServer } from '@/src/testing/localServer';

const secret = () => randomBytes(32).toString('hex');
const record = (id, changes = {}) => ({
  id: String(id),
  updatedAt: '2027-07-01T05:00:00.000Z',
  deleted: false,
  payload: 'AAAA',
  ...changes,
});
const many = (count, changes = {}, from = 0) =>
  Array.from({ length: count }, (_, index) => record(from + index, changes));

async function setUp(options = {}) {
  const server = await localServer(options);
  onTestFinished(server.stop);
  const headers = { connection: 'close' };
  const call = async (path, body?, more = {}) => {
    const response = await fetch(server.url + path, {
      method: body === undefined ? 'GET' : 'POST',
      headers: { ...headers, ...more },
      body: typeof body === 'object' ? JSON.stringify(body) : body,
    });
    return { status: response.status, ...(await response.json()) };
  };
  headers.authorization = `Bearer ${(await call('/auth/session', { mode: 'create', secret: secret() })).token}`;
  return { server, call };
}

test.each([
  ['/auth/session', { mode: 'create', secret: 'short' }, 400],
  ['/auth/session', { mode: 'other', secret: secret() }, 400],
  ['/auth/session', 'x'.repeat(2000), 413],
  ['/sync/push', '{"records": [', 400],
  ['/sync/push', 'null', 400],
  ['/sync/push', { records: [record('good'), record('bad', { updatedAt: 'yesterday' })] }, 400],
  ['/sync/push', { records: [record('good'), record('bad', { payload: 'not base64!' })] }, 400],
  ['/sync/push', { records: [record('good'), record('big', { payload: 'A'.repeat(8196) })] }, 413],
  ['/sync/push', { records: many(2001) }, 413],
  ['/sync/push', { records: many(501, { payload: 'A'.repeat(8000) }) }, 413],
  ['/sync/pull?since=yesterday', undefined, 400],
  ['/sync/pull?since=-1', undefined, 400],
  ['/sync/pull?since=0&limit=0', undefined, 400],
  ['/sync/other', undefined, 404],
])('%s refuses bad input and stores nothing (case %#)', async (path, body, status) => {
  const { call } = await setUp();
  expect(await call(path, body)).toEqual({
    status,
    error: { 400: 'malformed', 404: 'not_found', 413: 'too_large' }[status],
  });
  expect((await call('/sync/pull?since=0')).records).toEqual([]);
});

test('a call without a token is refused', async () => {
  const { call } = await setUp();
  expect(await call('/sync/pull?since=0', undefined, { authorization: '' })).toEqual({
    status: 401,
    error: 'unauthorized',
  });
});

test('pages follow on without gap or overlap, even on a clock that stands still or goes back', async () => {
  let now = 5_000_000;
  const { call } = await setUp({ now: () => now });
  await call('/sync/push', { records: many(2000) });
  now = 1000;
  await call('/sync/push', { records: many(500, {}, 2000) });
  const first = await call('/sync/pull?since=0');
  const second = await call(`/sync/pull?since=${first.next}`);
  expect([first.more, second.more, [...first.records, ...second.records]]).toEqual([true, false, many(2500)]);
});

test('a push that would overfill the farm stores nothing, but edits go on', async () => {
  const { call } = await setUp({ recordsPerFarm: 3 });
  await call('/sync/push', { records: many(2) });
  expect(await call('/sync/push', { records: many(4) })).toEqual({ status: 413, error: 'farm_full' });
  expect((await call('/sync/pull?since=0')).records).toEqual(many(2));
  expect((await call('/sync/push', { records: many(3, { updatedAt: '2999-01-01T00:00:00Z' }) })).status).toBe(200);
});

test('a farm is full at its byte limit, and can still shrink', async () => {
  const { call } = await setUp({ farmMegabytes: 1 });
  const large = { payload: 'A'.repeat(8000) };
  expect((await call('/sync/push', { records: many(120, large) })).status).toBe(200);
  expect(await call('/sync/push', { records: many(10, large, 120) })).toEqual({ status: 413, error: 'farm_full' });
  await call('/sync/push', { records: many(20, { updatedAt: '2028-01-01T00:00:00Z' }) });
  expect((await call('/sync/push', { records: many(10, large, 120) })).status).toBe(200);
});

test.each([
  [0, [429, 429]],
  [1, [429, 200]],
])('new accounts are limited per address, with %i proxies trusted', async (proxies, expected) => {
  let now = 0;
  const { call } = await setUp({ signUpsPerHour: 2, proxies, now: () => now });
  const create = async (from, own = secret()) =>
    (await call('/auth/session', { mode: 'create', secret: own }, { 'x-forwarded-for': from })).status;
  const known = secret();
  await create('client-a', known);
  await create('client-a');
  expect([await create('made-up, client-a'), await create('client-b')]).toEqual(expected);
  expect(await create('client-a', known)).toBe(200);
  now += 3_600_001;
  expect(await create('client-a')).toBe(200);
});

test('answers for its health, with security headers', async () => {
  const { server } = await setUp();
  const { status, headers } = await fetch(`${server.url}/health`);
  expect([status, headers.get('cache-control'), headers.get('x-content-type-options')]).toEqual([
    200,
    'no-store',
    'nosniff',
  ]);
  expect(headers.get('content-security-policy')).toContain("default-src 'self'");
});
