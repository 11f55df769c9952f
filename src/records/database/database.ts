/** The device's store: JSON texts by key, and a revision that every write raises by one. */
export interface Database {
  revision(): Promise<number>;
  /** The documents whose keys lie from `first` to `last`, with the revision that they belong to. */
  read(first: string, last: string): Promise<{ revision: number; documents: Map<string, string> }>;
  keys(first: string, last: string): Promise<string[]>;
  /** All or none, and on disk when it resolves. Throws `StaleRevision` unless the store is at `revision`. */
  write(revision: number, documents: ReadonlyMap<string, string>): Promise<void>;
  /** Removes every document. The revision goes on, so that other tabs notice. */
  erase(): Promise<void>;
}

/** Another tab wrote in between. */
export class StaleRevision extends Error {}

/** The device would not read or write. */
export class StorageFailure extends Error {}

/** The records come from a later release. They are left untouched. */
export class NewerDatabase extends Error {}
