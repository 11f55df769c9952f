import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import { createAdaptorServer } from '@hono/node-server';

import type { Service } from './service';
import type { Settings } from './settings';

export interface Listening {
  url: string;
  /** Lets requests under way finish, then closes the databases. */
  stop(): Promise<void>;
}

const GRACE_MS = 3000;
const SILENCE_MS = 300_000;

export async function listen(service: Service, { host, port }: Pick<Settings, 'host' | 'port'>): Promise<Listening> {
  const server = createAdaptorServer({ fetch: service.fetch }) as Server;
  // A push on a weak signal may take long, so only silence ends a request.
  server.requestTimeout = 0;
  server.timeout = SILENCE_MS;
  // A reply may still be on its way long after it was written.
  server.keepAliveTimeout = SILENCE_MS;
  await once(server.listen(port, host), 'listening');
  return {
    url: `http://${host.includes(':') ? `[${host}]` : host}:${(server.address() as AddressInfo).port}`,
    async stop() {
      const deadline = setTimeout(() => server.closeAllConnections(), GRACE_MS);
      await new Promise((closed) => server.close(closed));
      clearTimeout(deadline);
      service.close();
    },
  };
}
