import { NEVER } from '@/src/rules/records';

import type { Database } from './database/database';
import { ENTRIES, entriesKey, HEAD, headRows, headWith, TALLY } from './documents';
import { upgraded } from './format/wholes';
import { UNREAD, withBuckets, type Snapshot } from './snapshot';
import { parseOrNull, readBucket, readTally, type StoredHead } from './storedText';
import { copiesAmong, upgradedBucket } from './upgrade';

/** All that can be read of a database that the app does not start on. Nothing is written. */
export async function rescuedSnapshot(database: Database, unnamed: string): Promise<Snapshot> {
  const { revision, documents } = await database.read('', '~');
  const head = headWith({}, headRows((parseOrNull(documents.get(HEAD)) ?? {}) as StoredHead).flatMap(upgraded));
  const farm = head.farm ?? { id: 'rescued', name: unnamed, createdAt: NEVER, updatedAt: NEVER };
  const months = [...copiesAmong([...documents.keys()].filter((key) => key.startsWith(ENTRIES)))].map(
    ([bucket, copy]) => {
      const stored = readTally(documents.get(TALLY + bucket)) ?? { revision, copy };
      const read = readBucket(bucket, documents.get(entriesKey(bucket, stored)), stored);
      return [bucket, upgradedBucket(read, revision)] as const;
    },
  );
  return withBuckets({ ...UNREAD, head: { ...head, farm } }, new Map(months));
}
