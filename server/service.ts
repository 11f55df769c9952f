import { statfs } from 'node:fs/promises';
import path from 'node:path';

import { Hono } from 'hono';
import { secureHeaders } from 'hono/secure-headers';

import { WIRE_LIMITS } from '@/src/protocol/wire';

import { createAccounts } from './accounts';
import { createApi } from './api';
import { FARMS_FILE, openDeletedAccounts, openFarms } from './databases';
import { createSealedRecords } from './sealedRecords';
import type { Settings } from './settings';
import { createSignUpLimit } from './signUpLimit';
import { createWebApp } from './webApp';

export interface ServiceOptions extends Pick<Settings, 'dataDir' | 'signUpsPerHour' | 'proxies'> {
  webRoot?: string;
  now?: () => number;
  recordsPerFarm?: number;
  farmMegabytes?: number;
}

export interface Service {
  fetch: Hono['fetch'];
  close(): void;
}

/** The largest push is written twice: to the log, and to the database. */
const ROOM_NEEDED = 3 * WIRE_LIMITS.bytesPerCall;

const headers = secureHeaders({
  contentSecurityPolicy: {
    defaultSrc: ["'self'"],
    // react-native-web and the printed report write their styles inline.
    styleSrc: ["'self'", "'unsafe-inline'"],
    imgSrc: ["'self'", 'data:'],
    // Settings can name another sync server.
    connectSrc: ["'self'", 'https:', 'http://localhost:*', 'http://127.0.0.1:*'],
    objectSrc: ["'none'"],
    baseUri: ["'none'"],
    formAction: ["'none'"],
    frameAncestors: ["'none'"],
  },
  strictTransportSecurity: 'max-age=15552000',
  xFrameOptions: 'DENY',
});

/** The sync API and the web app, apart from any socket. */
export function openService({
  dataDir,
  signUpsPerHour,
  proxies,
  webRoot,
  now = Date.now,
  recordsPerFarm = WIRE_LIMITS.recordsPerFarm,
  farmMegabytes = Infinity,
}: ServiceOptions): Service {
  const farms = openFarms(path.join(dataDir, FARMS_FILE));
  const deleted = openDeletedAccounts(dataDir);
  const accounts = createAccounts(farms, deleted);
  void accounts.wipeDeleted();

  const records = createSealedRecords(farms, now, { records: recordsPerFarm, bytes: farmMegabytes * 1e6 });
  const hasRoom = (): Promise<boolean> => statfs(dataDir).then(({ bavail, bsize }) => bavail * bsize >= ROOM_NEEDED);
  const app = new Hono()
    .use(headers)
    .route(
      '/',
      createApi({ accounts, records, proxies, hasRoom, countSignUp: createSignUpLimit(signUpsPerHour, now) }),
    );
  if (webRoot) app.route('/', createWebApp(webRoot));

  return {
    fetch: app.fetch,
    close() {
      farms.close();
      deleted.close();
    },
  };
}
