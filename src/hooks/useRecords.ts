import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { journal } from '@/src/records/deviceJournal';
import { rosterOf, type Roster } from '@/src/records/roster';
import { hasPremium, holdsMonths, liveEntriesOf, type Snapshot } from '@/src/records/snapshot';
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

/** The live entries of these months, or null while they are being read. A change in another month goes unnoticed. */
export function useEntries(months: readonly Month[]): readonly Entry[] | null {
  const byMonth = useSnapshot(
    useShallow((snapshot) =>
      holdsMonths(snapshot, months) ? months.map((month) => liveEntriesOf(snapshot, month)) : null,
    ),
  );
  const missing = byMonth ? '' : months.join();
  useEffect(() => {
    if (missing) journal.load(missing.split(',')).catch(halt);
  }, [missing]);
  return useMemo(() => (byMonth?.length === 1 ? byMonth[0] : (byMonth?.flat() ?? null)), [byMonth]);
}
