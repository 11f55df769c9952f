import { openDB, type IDBPObjectStore } from 'idb';

/** One transaction on a small database of its own, which has one store. It is on disk when this resolves. */
export async function inBrowserStore<Name extends string, T>(
  name: Name,
  request: (store: IDBPObjectStore<unknown, [Name], Name, 'readwrite'>) => Promise<T>,
): Promise<T> {
  const connection = await openDB(`pasture-log-${name}`, 1, { upgrade: (fresh) => void fresh.createObjectStore(name) });
  try {
    const transaction = connection.transaction(name, 'readwrite', { durability: 'strict' });
    return (await Promise.all([request(transaction.objectStore(name)), transaction.done]))[0];
  } finally {
    connection.close();
  }
}
