import type { Database } from './database/database';

/** The part of async-storage that is used here. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiSet(pairs: [string, string][]): Promise<void>;
  multiRemove(keys: string[]): Promise<void>;
}

/** Other windows on the same database. A phone has none. */
export interface OtherTabs {
  exclude<T>(lock: 'records' | 'sync', task: () => Promise<T>): Promise<T>;
  tell(topic: Topic): void;
  listen(topic: Topic, listener: () => void): void;
}

type Topic = 'records' | 'preferences';

export const NO_OTHER_TABS: OtherTabs = {
  exclude: (_lock, task) => task(),
  tell: () => undefined,
  listen: () => undefined,
};

/** All that the journal needs of the device it runs on. */
export interface Platform {
  openDatabase(): Promise<Database>;
  storage: KeyValueStorage;
  tabs: OtherTabs;
  now(): number;
  randomBytes(length: number): Uint8Array;
}
