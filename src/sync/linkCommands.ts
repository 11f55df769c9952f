import type { Marked, SessionMode } from '@/src/protocol/wire';
import { requireFarm } from '@/src/records/commands/guards';
import { entriesKey, type SyncLink } from '@/src/records/documents';
import type { Draft } from '@/src/records/draft';
import { factOf, factsAbout, THE_FARM } from '@/src/records/facts';
import type { Command } from '@/src/records/journal';
import { MOST_LISTED } from '@/src/records/outbox';
import { everyRow } from '@/src/records/snapshot';
import { BEFORE_ALL } from '@/src/records/stamps';
import { usageOf } from '@/src/records/usage';
import { NEVER, type Instant } from '@/src/rules/records';

/** Ties the device to an account, and queues all that it holds. */
export const linkDevice =
  (server: string, mode: SessionMode): Command<void> =>
  async (draft) => {
    const farm = mode === 'join' ? draft.head.farm : requireFarm(draft);
    await draft.outbox.clear();
    void unlinkDevice(draft);
    draft.setLocal({
      deviceId: draft.local.deviceId ?? draft.freshId(),
      link: {
        id: draft.freshId(),
        server,
        account: 'available',
        cursor: 0,
        generation: null,
        linkedAt: draft.now,
        lastSyncAt: null,
        behind: mode === 'join',
        ...(usageOf(draft.snapshot).entries > 0 && { uploading: draft.now }),
        ...(mode === 'join' && { ownNumber: factOf(draft.head, 'number', THE_FARM) }),
        setAside: [],
        queuedRevision: 0,
      },
    });

    const { tallies } = draft.snapshot;
    // Listing a few records spares a joining device from sending back all that it is about to pull.
    if ([...tallies.values()].reduce((sum, { size }) => sum + size, 0) > MOST_LISTED) draft.sendEverything();
    else for (const row of everyRow(await draft.whole())) draft.put(row);

    if (!farm || mode !== 'join') return;
    // Backdated, this device's name, area and number lose to those of the farm it joins.
    draft.put({ table: 'farm', record: { ...farm, updatedAt: NEVER } });
    for (const name of ['region', 'number']) {
      const fact = factsAbout(draft.head, THE_FARM).get(name);
      if (fact) draft.put({ table: 'fact', record: { ...fact, updatedAt: BEFORE_ALL } });
    }
  };

/** Does nothing if the device has left that account since. */
export const changeLink =
  ({ id }: SyncLink, changes: Partial<SyncLink>): Command<void> =>
  (draft) => {
    const { link } = draft.local;
    if (link?.id === id) draft.setLocal({ link: { ...link, ...changes } });
  };

/** A download that is given up half-way leaves a part of the farm. */
export const unlinkDevice: Command<void> = (draft) => {
  const { link } = draft.local;
  draft.setLocal({ link: null, ...(link?.behind && link.cursor > 0 && { partial: true }) });
};

/** The server has gone back to an earlier state: it lacks what came since, and its stamps start over. */
export function startOver(draft: Draft, link: SyncLink, { generation, mark }: Marked<{ generation: string }>): void {
  draft.sendEverything();
  draft.setLocal({
    deviceId: draft.local.deviceId ?? draft.freshId(),
    link: { ...link, cursor: 0, generation, mark, setAside: [], uploading: draft.now },
  });
}

/** After a month was found damaged, all is pulled once more. True if that is now to be done. */
export function planRefill(draft: Draft, link: SyncLink): boolean {
  const refilled = [...draft.snapshot.tallies].flatMap(([bucket, tally]) =>
    tally.copy ? entriesKey(bucket, tally) : [],
  );
  if (refilled.every((key) => link.refilled?.includes(key))) return false;
  draft.setLocal({ link: { ...link, cursor: 0, refilled } });
  return true;
}

const toTheMinute = (instant: Instant | null): string | undefined => instant?.slice(0, 16);

/** Settings shows the minute, so a second sync within it needs no write. */
export function noteSynced(draft: Draft, link: SyncLink): void {
  if (link.account === 'available' && !link.deleting && toTheMinute(link.lastSyncAt) === toTheMinute(draft.now)) return;
  draft.setLocal({ link: { ...link, account: 'available', deleting: false, lastSyncAt: draft.now } });
}
