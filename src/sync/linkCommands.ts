import type { SessionMode } from '@/src/protocol/wire';
import { requireFarm } from '@/src/records/commands/guards';
import type { SyncLink } from '@/src/records/documents';
import type { Draft } from '@/src/records/draft';
import type { Command } from '@/src/records/journal';
import { MOST_LISTED } from '@/src/records/outbox';
import { everyRow } from '@/src/records/snapshot';
import type { Instant } from '@/src/rules/records';
import { NEVER } from '@/src/rules/stamps';

/** Ties the device to an account, and queues all that it holds. */
export const linkDevice =
  (server: string, mode: SessionMode): Command<void> =>
  async (draft) => {
    const farm = requireFarm(draft);
    await draft.outbox.clear();
    draft.setLocal({
      link: {
        id: draft.freshId(),
        server,
        account: 'available',
        cursor: 0,
        generation: null,
        lastSyncAt: null,
        setAside: [],
        queuedRevision: 0,
      },
    });

    const { tallies } = draft.snapshot;
    // Listing a few records spares a joining device from sending back all that it is about to pull.
    if ([...tallies.values()].reduce((sum, { size }) => sum + size, 0) > MOST_LISTED) draft.sendEverything();
    else for (const row of everyRow(await draft.whole())) draft.put(row);

    // Backdated, this device's name and region lose to those of the farm it joins.
    if (mode === 'join') draft.put({ table: 'farm', record: { ...farm, updatedAt: NEVER } });
  };

export const unlinkDevice: Command<void> = (draft) => draft.setLocal({ link: null });

const toTheMinute = (instant: Instant | null): string | undefined => instant?.slice(0, 16);

/** Settings shows the minute, so a second sync within it needs no write. */
export function noteSynced(draft: Draft, link: SyncLink): void {
  if (link.account === 'available' && toTheMinute(link.lastSyncAt) === toTheMinute(draft.now)) return;
  draft.setLocal({ link: { ...link, account: 'available', lastSyncAt: draft.now } });
}
