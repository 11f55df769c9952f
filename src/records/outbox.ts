import type { Bucket } from './documents';
import type { KeyValueStorage } from './platform';

const PREFIX = 'queue/';
const RECORD = 'queue/record/';
const EVERYTHING = 'queue/everything';
const REVISION = 'queue/revision';
export const MOST_LISTED = 2000;

/** Stands for all records, so that a first upload or an import keeps the queue small. */
export interface EverythingMark {
  /** Rises with each request, so that an upload under way cannot tick off a later one. */
  serial: number;
  /** The last bucket that has arrived. */
  sentThrough: Bucket | null;
}

export interface Queue {
  keys: string[];
  everything: EverythingMark | null;
}

/**
 * The keys of the records that the server has not acknowledged. Each is its own item:
 * tabs see each other's localStorage late, and a shared list would lose what one of them adds.
 */
export class Outbox {
  constructor(private readonly storage: KeyValueStorage) {}

  async add(keys: readonly string[] | 'everything', revision: number): Promise<void> {
    if (keys === 'everything' || keys.length > MOST_LISTED) {
      await this.mark({ serial: ((await this.everythingMark())?.serial ?? 0) + 1, sentThrough: null });
    } else await this.storage.multiSet(keys.map((key) => [RECORD + key, String(revision)]));
    await this.storage.setItem(REVISION, String(revision));
  }

  /** A browser saves localStorage seconds after IndexedDB, so a crash can keep a record and lose its place in the queue. */
  async repair(queuedRevision: number): Promise<void> {
    if (Number(await this.storage.getItem(REVISION)) < queuedRevision) await this.add('everything', queuedRevision);
  }

  async read(): Promise<Queue> {
    const keys = (await this.storage.getAllKeys())
      .filter((key) => key.startsWith(RECORD))
      .map((key) => key.slice(RECORD.length));
    return { keys, everything: await this.everythingMark() };
  }

  remove(keys: readonly string[]): Promise<void> {
    return this.removeItems(keys.map((key) => RECORD + key));
  }

  async advance({ serial }: EverythingMark, sentThrough: Bucket | 'done'): Promise<void> {
    if ((await this.everythingMark())?.serial !== serial) return;
    if (sentThrough === 'done') await this.removeItems([EVERYTHING]);
    else await this.mark({ serial, sentThrough });
  }

  async clear(): Promise<void> {
    await this.removeItems((await this.storage.getAllKeys()).filter((key) => key.startsWith(PREFIX)));
  }

  private mark(mark: EverythingMark): Promise<void> {
    return this.storage.setItem(EVERYTHING, JSON.stringify(mark));
  }

  private async everythingMark(): Promise<EverythingMark | null> {
    return JSON.parse((await this.storage.getItem(EVERYTHING)) ?? 'null') as EverythingMark | null;
  }

  private async removeItems(keys: string[]): Promise<void> {
    // async-storage refuses an empty list on phones.
    if (keys.length > 0) await this.storage.multiRemove(keys);
  }
}
