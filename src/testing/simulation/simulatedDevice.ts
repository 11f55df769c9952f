import { Journal } from '@/src/records/journal';
import type { Platform } from '@/src/records/platform';
import { SyncError, type SyncApi } from '@/src/sync/syncApi';
import { SyncClient } from '@/src/sync/syncClient';

import type { Random } from '../random';
import { memoryVault, testPlatform } from '../testDevice';

export class Crash extends Error {}

const SLOW_LINK = { msPerRecord: 2000, mostRecords: 8 };

/** What the devices share. With `calm`, nothing goes wrong any more. */
export interface World {
  random: Random;
  now: number;
  calm: boolean;
  server: SyncApi;
}

/** The real journal and sync client, on a device that crashes between writes and a network that loses things. */
export class SimulatedDevice {
  journal!: Journal;
  client!: SyncClient;
  offline = false;
  /** Runs while a call is on the wire. */
  meanwhile: () => Promise<void> = async () => undefined;
  /** Reads what is on disk, past all faults. */
  readonly disk: Journal;
  private readonly platform: Platform;
  private readonly vault = memoryVault();
  slow = false;

  constructor(private readonly world: World) {
    const skew = world.random.pick([0, 0, 5, -3_600_000, 172_800_000, -172_800_000]);
    this.platform = testPlatform({ now: () => world.now + skew, randomBytes: world.random.bytes });
    this.disk = new Journal(this.platform);
    this.restart();
  }

  restart(): void {
    let dead = false;
    const mayCrash = (): void => {
      dead ||= this.unlucky(0.012);
      if (dead) throw new Crash();
    };
    const fragile =
      <Args extends unknown[]>(write: (...args: Args) => Promise<void>) =>
      async (...args: Args): Promise<void> => {
        mayCrash();
        await write(...args);
        mayCrash();
      };
    const { storage, openDatabase } = this.platform;
    this.journal = new Journal({
      ...this.platform,
      storage: {
        ...storage,
        setItem: fragile(storage.setItem),
        multiSet: fragile(storage.multiSet),
        multiRemove: fragile(storage.multiRemove),
      },
      openDatabase: () => openDatabase().then((database) => ({ ...database, write: fragile(database.write) })),
    });
    const { check, session, push, pull, deleteFarm } = this.world.server;
    const api: SyncApi = {
      check,
      session: this.lossy(session),
      push: this.lossy(async (token, records, mark) => (this.carry(records.length), push(token, records, mark))),
      pull: this.lossy((...call) => pull(...call).then((page) => (this.carry(page.records.length), page))),
      deleteFarm: this.lossy(deleteFarm),
    };
    this.client = new SyncClient(this.journal, { ...this.vault, write: fragile(this.vault.write) }, () => api);
  }

  /** A slow link takes time for each record, and breaks off before it has moved many. */
  private carry(records: number): void {
    if (!this.slow) return;
    this.world.now += records * SLOW_LINK.msPerRecord;
    if (records > SLOW_LINK.mostRecords) throw new SyncError('unreachable');
  }

  private unlucky(share: number): boolean {
    return !this.world.calm && this.world.random.chance(share);
  }

  private lossy<Args extends unknown[], Reply>(
    call: (...args: Args) => Promise<Reply>,
  ): (...args: Args) => Promise<Reply> {
    return async (...args) => {
      if (this.offline || this.unlucky(0.08)) throw new SyncError('unreachable');
      const reply = await call(...args);
      if (this.unlucky(0.25)) await this.meanwhile();
      if (this.unlucky(0.08)) throw new SyncError('server_error');
      return reply;
    };
  }
}
