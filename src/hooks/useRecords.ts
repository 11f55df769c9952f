import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import { journal } from '@/src/records/deviceJournal';
import { rosterOf, type Roster } from '@/src/records/roster';
import { hasPremium, holdsMonths, liveEntries, type Snapshot } from '@/src/records/snapshot';
import { usageOf, type Usage } from '@/src/records/usage';
import type { Month } from '@/src/rules/calendar';
import type { Entry, Farm } from '@/src/rules/records';
import { halt } from '@/src/shell/start';

import { useTranslate } from './useTranslate';

export function useSnapshot<T>(select: (snapshot: Snapshot) => T): T {
  return useStore(journal.store, select);
}

/** What screens see for the moment between erasing the farm and Onboarding. */
const NO_FARM: Pick<Farm, 'name' | 'region'> = { name: '', region: 'valley' };

export function useFarm(): Pick<Farm, 'name' | 'region'> {
  return useSnapshot(({ head }) => head.farm) ?? NO_FARM;
}

export function usePremium(): boolean {
  return useSnapshot(hasPremium);
}

export function useUsage(): Usage {
  return useSnapshot(({ tallies }) => usageOf(tallies));
}

export function useRoster(): Roster {
  const unnamed = useTranslate()('herd.recoveredName');
  return useSnapshot((snapshot) => rosterOf(snapshot, unnamed));
}

/** The live entries of these months, or null while they are being read. */
export function useEntries(months: readonly Month[]): Entry[] | null {
  const key = months.join();
  const wanted = useMemo(() => (key ? key.split(',') : []), [key]);
  const buckets = useSnapshot((snapshot) => snapshot.buckets);
  const ready = useSnapshot((snapshot) => holdsMonths(snapshot, wanted));
  useEffect(() => {
    if (!ready) journal.load(wanted).catch(halt);
  }, [ready, wanted]);
  return useMemo(() => (ready ? liveEntries({ buckets }, wanted) : null), [ready, buckets, wanted]);
}
