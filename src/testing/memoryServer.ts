import type { SealedRecord } from '@/src/protocol/wire';
import { SyncError, type SyncApi } from '@/src/sync/syncApi';

export type FailureMode = 'timeout' | 401 | 500 | null;

const PROBLEMS = { timeout: 'unreachable', 401: 'unauthorized', 500: 'server_error' } as const;
const GENERATION = 'memory';

interface Farm {
  stamp: number;
  records: Map<string, { stamp: number; record: SealedRecord }>;
}

/** A stand-in for the server, for tests. The contract suite holds it to the real one. */
export class MemoryServer implements SyncApi {
  failure: FailureMode = null;
  private readonly farms = new Map<string, Farm | 'deleted'>();

  check: SyncApi['check'] = async () => {
    if (this.failure) throw new SyncError(PROBLEMS[this.failure]);
  };

  session: SyncApi['session'] = async (mode, secret) => {
    const token = `token-${secret}`;
    if (mode === 'create' && !this.failure && !this.farms.has(token))
      this.farms.set(token, { stamp: 0, records: new Map() });
    this.farmOf(token);
    return token;
  };

  push: SyncApi['push'] = async (token, records) => {
    const farm = this.farmOf(token);
    const before = farm.stamp;
    for (const record of records) {
      const known = farm.records.get(record.id)?.record;
      if (!known || Date.parse(record.updatedAt) > Date.parse(known.updatedAt))
        farm.records.set(record.id, { stamp: ++farm.stamp, record });
    }
    return { before, next: farm.stamp, generation: GENERATION };
  };

  pull: SyncApi['pull'] = async (token, since) => {
    const newer = [...this.farmOf(token).records.values()]
      .filter(({ stamp }) => stamp > since)
      .sort((one, other) => one.stamp - other.stamp);
    return {
      records: newer.map(({ record }) => record),
      next: newer.at(-1)?.stamp ?? since,
      more: false,
      generation: GENERATION,
    };
  };

  deleteFarm: SyncApi['deleteFarm'] = async (token) => {
    this.farmOf(token);
    this.farms.set(token, 'deleted');
  };

  private farmOf(token: string): Farm {
    if (this.failure) throw new SyncError(PROBLEMS[this.failure]);
    const farm = this.farms.get(token);
    if (!farm) throw new SyncError('unauthorized');
    if (farm === 'deleted') throw new SyncError('farm_deleted');
    return farm;
  }
}
