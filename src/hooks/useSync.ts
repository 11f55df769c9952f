import { useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

import type { SyncLink } from '@/src/records/documents';
import { queries } from '@/src/shell/queries';
import { syncClient } from '@/src/sync/deviceSync';
import { problemOf } from '@/src/sync/syncApi';

import { useSnapshot } from './useRecords';

const EVERY_MS = 60_000;
const AFTER_CHANGE_MS = 300;
const RETRIES = 5;

const progress = createStore(() => ({ steps: 0, received: 0 }));

function syncQuery(linkId: string | undefined): UseQueryOptions<null> {
  return {
    queryKey: ['sync', linkId],
    async queryFn() {
      progress.setState({ received: 0 });
      await syncClient.sync((received = 0) => progress.setState(({ steps }) => ({ steps: steps + 1, received })));
      return null;
    },
    // With a delay that doubles. A 401 is an answer, and is not asked again until the next round.
    retry: (failures, error) =>
      failures < RETRIES && ['unreachable', 'server_error', 'foreign_reply'].includes(problemOf(error) ?? ''),
  };
}

/** Cuts short any wait between retries. */
export async function syncNow(): Promise<void> {
  await queries.cancelQueries({ queryKey: ['sync'] });
  await queries.refetchQueries({ queryKey: ['sync'], type: 'active' });
}

/** Syncs on start, reconnect and foreground, each minute, and soon after a change. */
export function useBackgroundSync(): void {
  const linkId = useSnapshot(({ local: { link } }) => (link && link.account !== 'deleted' ? link.id : undefined));
  const queuedRevision = useSnapshot(({ local }) => local.link?.queuedRevision);
  useQuery(
    { ...syncQuery(linkId), enabled: linkId !== undefined, refetchInterval: EVERY_MS, notifyOnChangeProps: [] },
    queries,
  );
  useEffect(() => {
    if (queuedRevision === undefined) return undefined;
    const timer = setTimeout(() => void syncNow(), AFTER_CHANGE_MS);
    return () => clearTimeout(timer);
  }, [queuedRevision]);
}

interface SyncStatus {
  pending: number | undefined;
  running: boolean;
  received: number;
  error: Error | null;
}

export function useSyncStatus(link: SyncLink): SyncStatus {
  const { isFetching, failureReason } = useQuery({ ...syncQuery(link.id), enabled: false }, queries);
  const { steps, received } = useStore(progress);
  const revision = useSnapshot((snapshot) => snapshot.revision);
  const { data: pending } = useQuery(
    {
      queryKey: ['pending', revision, steps],
      queryFn: () => syncClient.pending(),
      gcTime: 0,
    },
    queries,
  );
  return { pending, received, running: isFetching && !failureReason, error: failureReason };
}
