import { listen, type Listening } from '@/server/listen';
import { openService, type ServiceOptions } from '@/server/service';

import { scratchFolder } from './serverProcess';

/** The real server in this process, on a free port of this machine. */
export async function localServer(options: Partial<ServiceOptions> = {}): Promise<Listening & { dataDir: string }> {
  const settings = { dataDir: scratchFolder(), signUpsPerHour: 1000, proxies: 0, ...options };
  return { ...(await listen(openService(settings), { host: '127.0.0.1', port: 0 })), dataDir: settings.dataDir };
}
