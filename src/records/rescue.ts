import { NEVER, type Farm } from '@/src/rules/records';

import type { Database } from './database/database';
import { ENTRIES, entriesKey, HEAD, headRows, headWith, TALLY } from './documents';
import { upgraded } from './format/tables';
import { UNREAD, type Snapshot } from './snapshot';
import { parseOrNull, readBucket, readTally, type StoredHead } from './storedText';
import { copiesAmong } from './upgrade';

/** All that can be read of a database that the app does not start on. Nothing is written. */
export async function rescuedSnapshot(database: Database, unnamed: string): Promise<Snapshot> {
  const { revision, documents } = await database.read('', '~');
  const head = headWith({}, headRows((parseOrNull(documents.get(HEAD)) ?? {}) as StoredHead).map(upgraded));
  const farm: Farm = head.farm ?? {
    id: 'rescued',
    name: unnamed,
    region: 'valley',
    createdAt: NEVER,
    updatedAt: NEVER,
  };
  const months = [...copiesAmong([...documents.keys()].filter((key) => key.startsWith(ENTRIES)))].map(
    ([bucket, copy]) => {
      const tally = readTally(documents.get(TALLY + bucket)) ?? { revision, copy };
      return { bucket, ...readBucket(bucket, documents.get(entriesKey(bucket, tally)), tally) };
    },
  );
  return {
    ...UNREAD,
    head: { ...head, farm },
    tallies: new Map(months.map(({ bucket, tally }) => [bucket, tally])),
    buckets: new Map(months.map(({ bucket, entries }) => [bucket, entries])),
  };
}
