import { openDB, type DBSchema, type IDBPDatabase, type IDBPTransaction } from 'idb';

import { NewerDatabase, StaleRevision, type Database } from './database';

interface Layout extends DBSchema {
  documents: { key: string; value: string };
  revision: { key: 'value'; value: number };
}

const STORES = ['documents', 'revision'] as const;
type Writing = IDBPTransaction<Layout, typeof STORES, 'readwrite'>;

/** Step n takes the schema from version n to n + 1. Released steps never change. */
const MIGRATIONS: readonly ((connection: IDBPDatabase<Layout>) => void)[] = [
  (connection) => {
    connection.createObjectStore('documents');
    connection.createObjectStore('revision');
  },
  // Formats 2 and 3 change documents only. The version rises so that an earlier release cannot write to them.
  () => undefined,
  () => undefined,
];

type Connection = IDBPDatabase<Layout>;

async function connect(name: string): Promise<Connection> {
  const connection: Connection = await openDB<Layout>(name, MIGRATIONS.length, {
    upgrade: (upgrading, version) => MIGRATIONS.slice(version).forEach((migrate) => migrate(upgrading)),
    // A later release in another tab cannot migrate while this one holds on.
    blocking: () => connection.close(),
  }).catch((error: unknown) => {
    throw error instanceof DOMException && error.name === 'VersionError' ? new NewerDatabase(error.message) : error;
  });
  return connection;
}

export async function openIndexedDatabase(name: string): Promise<Database> {
  let connection = await connect(name);

  /** iOS closes the connection of a page in the background. Every command reads before it writes, so it is noticed here. */
  async function reading<T>(read: () => Promise<T>): Promise<T> {
    try {
      return await read();
    } catch {
      connection.close();
      connection = await connect(name);
      return read();
    }
  }

  async function change(
    expected: number | null,
    requests: (transaction: Writing) => Iterable<Promise<unknown>>,
  ): Promise<void> {
    const transaction = connection.transaction(STORES, 'readwrite', { durability: 'strict' });
    const pending: Promise<unknown>[] = [];
    const work = async (): Promise<void> => {
      const current = (await transaction.objectStore('revision').get('value')) ?? 0;
      if (expected !== null && current !== expected) throw new StaleRevision();
      try {
        for (const request of requests(transaction)) pending.push(request);
        pending.push(transaction.objectStore('revision').put(current + 1, 'value'));
      } catch (error) {
        // A request that throws at once does not stop those before it from being committed.
        transaction.abort();
        await Promise.allSettled(pending);
        throw error;
      }
      await Promise.all(pending);
    };
    await Promise.all([work(), transaction.done]);
  }

  return {
    revision: () => reading(async () => (await connection.get('revision', 'value')) ?? 0),
    read: (first, last) =>
      reading(async () => {
        const transaction = connection.transaction(STORES);
        const range = IDBKeyRange.bound(first, last);
        const [revision = 0, keys, bodies] = await Promise.all([
          transaction.objectStore('revision').get('value'),
          transaction.objectStore('documents').getAllKeys(range),
          transaction.objectStore('documents').getAll(range),
          transaction.done,
        ]);
        return { revision, documents: new Map(keys.map((key, index) => [key, bodies[index]])) };
      }),
    keys: (first, last) => reading(() => connection.getAllKeys('documents', IDBKeyRange.bound(first, last))),
    write: (revision, documents) =>
      change(revision, function* (transaction) {
        for (const [key, body] of documents) yield transaction.objectStore('documents').put(body, key);
      }),
    erase: () => change(null, (transaction) => [transaction.objectStore('documents').clear()]),
  };
}
