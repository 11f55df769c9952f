import { weakMapMemoize } from 'reselect';

import type { Month } from '@/src/rules/calendar';
import { isLive, type Fact, type Row } from '@/src/rules/records';

import type { Head } from './documents';
import { factId, factNameOf } from './facts';
import type { Snapshot } from './snapshot';

/** The months that have lost entries with a damaged document. */
export const damagedMonths = ({ tallies }: Pick<Snapshot, 'tallies'>): Month[] =>
  [...tallies].flatMap(([month, { lost }]) => (lost ? month : [])).sort();

/** The marks of other devices that have begun to send their records, and not finished. */
export const unfinishedUploads = weakMapMemoize((facts: Head['facts'], deviceId: string = ''): Fact[] =>
  facts
    .filter(isLive<Fact>)
    .filter(
      ({ id, value }) => value === true && factNameOf(id) === 'uploading' && id !== factId('uploading', deviceId),
    ),
);

const endsAnUpload = ({ table, record }: Row): boolean =>
  table === 'fact' && factNameOf(record.id) === 'uploading' && (record as Fact).value === false;

/** A device of this farm has sent all of it once more. A first upload may be only a newcomer's own records. */
export const endsUploadAgain = (known: Row | undefined, row: Row): boolean =>
  !!known && endsAnUpload(known) && endsAnUpload(row) && row.record.updatedAt > known.record.updatedAt;

/** The device may hold only a part of the farm. */
export const lacksRecords = ({ head, local }: Snapshot): boolean =>
  !!local.link?.behind || !!local.partial || unfinishedUploads(head.facts, local.deviceId).length > 0;

export const isIncomplete = (snapshot: Snapshot, month: Month): boolean =>
  !!snapshot.tallies.get(month)?.lost || lacksRecords(snapshot);
