import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useStore } from 'zustand';

import { countPending, runSync, syncState } from '@/src/actions/sync';
import { damagedMonths } from '@/src/records/completeness';
import { queries } from '@/src/shell/queries';
import { vault } from '@/src/sync/accountStore';
import { problemOf } from '@/src/sync/syncApi';

import { useSnapshot } from './useRecords';

const EVERY_MS = 60_000;
const AFTER_CHANGE_MS = 300;
const RETRIES = 5;
const PASSING = ['unreachable', 'server_error', 'foreign_reply'];

/** Cuts short any wait between retries. */
export async function syncNow(): Promise<void> {
  await queries.cancelQueries({ queryKey: ['sync'] });
  await queries.refetchQueries({ queryKey: ['sync'], type: 'active' });
}

/** Syncs on start, reconnect and foreground, each minute, and soon after a change. */
export function useBackgroundSync(): void {
  const linkId = useSnapshot(({ local: { link } }) => (link && link.account !== 'deleted' ? link.id : undefined));
  useQuery(
    {
      queryKey: ['sync', linkId],
      queryFn: runSync,
      // With a delay that doubles. A refusal is an answer, and is not asked again until the next round.
      retry: (failures, error) => failures < RETRIES && PASSING.includes(problemOf(error) ?? ''),
      enabled: linkId !== undefined,
      refetchInterval: EVERY_MS,
      notifyOnChangeProps: [],
    },
    queries,
  );
  useEffect(() => syncState.setState({ error: null }), [linkId]);

  const need = useSnapshot((snapshot) => `${snapshot.local.link?.queuedRevision} ${damagedMonths(snapshot).length}`);
  const seenFor = useRef<string | undefined>(undefined);
  useEffect(() => {
    // A new link's first round has started by itself.
    const timer = linkId && seenFor.current === linkId ? setTimeout(() => void syncNow(), AFTER_CHANGE_MS) : undefined;
    seenFor.current = linkId;
    return () => clearTimeout(timer);
  }, [linkId, need]);
}

export function useSyncStatus(): ReturnType<typeof syncState.getState> {
  const revision = useSnapshot((snapshot) => snapshot.revision);
  useEffect(() => void countPending(), [revision]);
  return useStore(syncState);
}

export function useSyncCode(linkId: string | undefined): string | null {
  const [code, setCode] = useState<string | null>(null);
  useEffect(() => void vault.read().then(setCode, console.warn), [linkId]);
  return code;
}
