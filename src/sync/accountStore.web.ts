import type { IDBPObjectStore } from 'idb';

import { inBrowserStore } from '@/src/shell/browserStore';

import type { Vault } from './vault';

// A browser has no secure store, and writes localStorage to disk only seconds later.
const inStore = <T>(
  request: (store: IDBPObjectStore<unknown, ['codes'], 'codes', 'readwrite'>) => Promise<T>,
): Promise<T> => inBrowserStore('codes', request);

export const vault: Vault = {
  // Format 1 kept the code in localStorage.
  read: async (key = 'sync-code') =>
    (await inStore<string | undefined>((store) => store.get(key))) ?? localStorage.getItem(key),
  async write(text, key = 'sync-code') {
    await inStore((store) => store.put(text, key));
    localStorage.removeItem(key);
  },
  async clear(key = 'sync-code') {
    await inStore((store) => store.delete(key));
    localStorage.removeItem(key);
  },
};

export const defaultServer = (): string => window.location.origin;
