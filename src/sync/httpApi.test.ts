import { once } from 'node:events';
import { createServer } from 'node:http';

import { expect, onTestFinished, test } from 'vitest';

import { http, httpApi } from './httpApi';

async function answering(status, body, headers = {}) {
  const server = createServer((_request, response) => status && response.writeHead(status, headers).end(body));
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

test('a server that never answers is unreachable', async () => {
  const { timeout } = http.defaults;
  http.defaults.timeout = 50;
  onTestFinished(() => void (http.defaults.timeout = timeout));
  await expect((await answering(null)).push('t', [])).rejects.toThrow('unreachable');
});
