import { openDB, type IDBPObjectStore } from 'idb';

import type { Vault } from './vault';

// A browser has no secure store, and writes localStorage to disk only seconds later.
async function inStore<T>(
  request: (store: IDBPObjectStore<unknown, ['codes'], 'codes', 'readwrite'>) => Promise<T>,
): Promise<T> {
  const connection = await openDB('pasture-log-codes', 1, {
    upgrade: (fresh) => void fresh.createObjectStore('codes'),
  });
  try {
    const { store, done } = connection.transaction('codes', 'readwrite', { durability: 'strict' });
    return (await Promise.all([request(store), done]))[0];
  } finally {
    connection.close();
  }
}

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
