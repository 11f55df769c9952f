import { createStore } from 'zustand/vanilla';

import { inTurn } from '@/src/tasks/inTurn';

import { StaleRevision } from './database/database';
import { asStorageFailure, namingFailures } from './database/failures';
import type { Bucket } from './documents';
import { Draft } from './draft';
import type { Answers } from './objection';
import { Outbox } from './outbox';
import type { Platform } from './platform';
import { RecordCache } from './recordCache';
import { UNREAD, type Snapshot } from './snapshot';

/** One thing that the user does to the records. */
export type Command<T> = (draft: Draft) => T | Promise<T>;

const BUCKETS_AT_ONCE = 6;

/** The farm's records on this device, and the one path by which they change. */
export class Journal {
  readonly store = createStore<Snapshot>(() => UNREAD);
  readonly outbox: Outbox;
  private readonly queued = inTurn();
  private cache: Promise<RecordCache> | null = null;

  constructor(readonly platform: Platform) {
    this.outbox = new Outbox(
      namingFailures(platform.storage, ['getItem', 'setItem', 'getAllKeys', 'multiSet', 'multiRemove']),
    );
  }

  get snapshot(): Snapshot {
    return this.store.getState();
  }

  /** Opens the database if need be, catches up with other tabs, and reads these months. */
  load(buckets: readonly Bucket[]): Promise<void> {
    return this.exclusively((cache) => cache.load(buckets));
  }

  /** Reads every month in steps, so that a save never waits for ten years of records. */
  async loadAll(): Promise<Snapshot> {
    const { tallies, buckets } = this.snapshot;
    const missing = [...tallies.keys()].filter((bucket) => !buckets.has(bucket)).sort();
    for (let at = 0; at < missing.length; at += BUCKETS_AT_ONCE)
      await this.load(missing.slice(at, at + BUCKETS_AT_ONCE));
    return this.run((draft) => draft.whole());
  }

  /** Runs a command on the newest state. If this rejects, nothing was saved and nothing shows as saved. */
  run<T>(command: Command<T>, answers: Answers = {}): Promise<T> {
    return this.exclusively(async (cache) => {
      const draft = new Draft(cache, this.outbox, this.platform, answers);
      const result = await command(draft);
      await draft.commit();
      return result;
    });
  }

  /** Runs a command without storing it. A doubt that has no answer yet takes its first. */
  rehearse<T>(command: Command<T>, answers: Answers = {}): Promise<T> {
    return this.exclusively(async (cache) => command(new Draft(cache, this.outbox, this.platform, answers, true)));
  }

  erase(): Promise<void> {
    return this.exclusively(async (cache) => {
      await cache.erase();
      await this.outbox.clear();
    });
  }

  /** Looks whether a month is whole, without keeping it in memory. A damaged one shows in its tally from then on. */
  inspect(bucket: Bucket): Promise<void> {
    return this.exclusively((cache) => cache.inspect(bucket));
  }

  private async open(): Promise<RecordCache> {
    const database = await this.platform.openDatabase().catch(asStorageFailure);
    return new RecordCache(namingFailures(database, ['revision', 'read', 'keys', 'write', 'erase']));
  }

  private exclusively<T>(task: (cache: RecordCache) => Promise<T>): Promise<T> {
    // It opens while the task waits for its turn. If that fails, so does the task, and the next one tries again.
    const opening = this.cache ?? this.open();
    if (!this.cache) (this.cache = opening).catch(() => (this.cache = null));
    return this.queued(() =>
      this.platform.tabs.exclude('records', async () => {
        const cache = await opening;
        for (;;) {
          try {
            return await this.attempt(cache, task);
          } catch (error) {
            if (!(error instanceof StaleRevision)) throw error;
          }
        }
      }),
    );
  }

  private async attempt<T>(cache: RecordCache, task: (cache: RecordCache) => Promise<T>): Promise<T> {
    await cache.refresh();
    const { revision } = cache.snapshot;
    try {
      return await task(cache);
    } finally {
      this.store.setState(cache.snapshot, true);
      if (cache.snapshot.revision !== revision) this.platform.tabs.tell('records');
    }
  }
}
