import { NewerDatabase, StaleRevision, StorageFailure } from './database';

export function asStorageFailure(error: unknown): never {
  if (error instanceof StaleRevision || error instanceof NewerDatabase) throw error;
  throw new StorageFailure(String(error), { cause: error });
}

/** The same store, whose failures can be told from the app's own. */
export function namingFailures<Store extends object>(store: Store, methods: readonly (keyof Store)[]): Store {
  const named = methods.map((method) => [
    method,
    async (...args: unknown[]) => {
      try {
        return await (store[method] as (...given: unknown[]) => Promise<unknown>)(...args);
      } catch (error) {
        return asStorageFailure(error);
      }
    },
  ]);
  return Object.fromEntries(named) as Store;
}
