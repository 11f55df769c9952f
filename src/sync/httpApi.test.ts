import { once } from 'node:events';
import { createServer } from 'node:http';
import { setTimeout } from 'node:timers/promises';

import { afterEach, beforeEach, describe, expect, onTestFinished, test } from 'vitest';

import { FORMAT } from '@/src/protocol/format';

import { httpApi } from './httpApi';
import { PATIENCE } from './patience';

const answering = (status, body, headers = {}) =>
  serving((_request, response) => status && response.writeHead(status, headers).end(body));

async function serving(answer) {
  const server = createServer(answer);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close().closeAllConnections());
  return httpApi(`http://127.0.0.1:${server.address().port}`);
}

test.each([
  ["a hotel's sign-in page", 200, '<html>Welcome</html>', 'foreign_reply'],
  ['other JSON', 200, '{"ok":true}', 'foreign_reply'],
  ['an empty reply', 200, '', 'foreign_reply'],
  ['a redirect', 302, '', 'foreign_reply'],
  ["a proxy's error page", 502, '<html>Bad gateway</html>', 'server_error'],
  ['a bare 401', 401, '', 'unauthorized'],
])('%s acknowledges nothing', async (_what, status, body, problem) => {
  const api = await answering(status, body, { location: '/login' });
  for (const call of [
    () => api.session('create', ''),
    () => api.push('t', []),
    () => api.pull('t', 0),
    () => api.deleteFarm('t'),
  ]) {
    await expect(call()).rejects.toThrow(problem);
  }
});

describe('patience', () => {
  const usual = { ...PATIENCE };
  beforeEach(() => void (PATIENCE.silenceMs = 1000));
  afterEach(() => void Object.assign(PATIENCE, usual));

  test('ends for a server that never answers', async () => {
    await expect((await answering(null)).push('t', [])).rejects.toThrow('unreachable');
  });

  test('lasts while a reply trickles in', async () => {
    const api = await serving(async (_request, response) => {
      response.writeHead(200, { 'pasture-format': String(FORMAT) });
      for (let drip = 0; drip < 25; drip += 1) await setTimeout(100, response.write(' '));
      response.end('{"records":[],"next":0,"more":false,"generation":"g"}');
    });
    expect(await api.pull('t', 0)).toMatchObject({ generation: 'g' });
  });

  test('allows for a push that waits in a buffer', async () => {
    const api = await serving(async (request, response) => {
      await setTimeout(1500, request.resume());
      response.end('{"before":0,"next":1,"generation":"g"}');
    });
    expect(await api.push('t', [{ id: 'a', payload: 'A'.repeat(30_000) }])).toMatchObject({ next: 1 });
  });
});
