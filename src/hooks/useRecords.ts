import { use, useEffect, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { journal } from '@/src/records/deviceJournal';
import { farmOf } from '@/src/records/facts';
import { rosterOf, type Roster } from '@/src/records/roster';
import { farmViewOf, type FarmView } from '@/src/records/situation';
import { hasPremium, holdsMonths, liveEntriesOf, type Snapshot } from '@/src/records/snapshot';
import { usageOf, type Usage } from '@/src/records/usage';
import type { Month } from '@/src/rules/calendar';
import type { Entry, Farm } from '@/src/rules/records';
import { halt } from '@/src/shell/start';

import { Following, PACES, type Pace } from './following';
import { useToday } from './useToday';
import { useTranslate } from './useTranslate';

export function useSnapshot<T>(select: (snapshot: Snapshot) => T, soonest: Pace = 'atOnce'): T {
  const pace = use(Following);
  return useSyncExternalStore(PACES[pace === 'atOnce' ? soonest : pace], () => select(journal.snapshot));
}

type FarmFacts = Pick<Farm, 'name' | 'region' | 'number'>;

/** What screens see for the moment between erasing the farm and Onboarding. */
const NO_FARM: FarmFacts = { name: '', region: 'valley' };

export function useFarm(): FarmFacts {
  return useSnapshot(({ head }) => farmOf(head)) ?? NO_FARM;
}

export function usePremium(): boolean {
  return useSnapshot(hasPremium);
}

export function useUsage(): Usage {
  return useSnapshot(usageOf);
}

export function useRoster(): Roster {
  const unnamed = useTranslate()('herd.recoveredName');
  const today = useToday();
  return useSnapshot((snapshot) => rosterOf(snapshot, unnamed, today));
}

/** Something that the planning rules make of the farm. The component is drawn again only when that changes. */
export function useFarmView<T>(select: (farm: FarmView) => T, soonest?: Pace): T {
  const unnamed = useTranslate()('herd.recoveredName');
  const today = useToday();
  return useSnapshot((snapshot) => select(farmViewOf(snapshot, unnamed, today)), soonest);
}

/** The farm once the months that a rule needs have been read, or null until then. */
export function useFarmWith(monthsNeeded: (farm: FarmView) => Month[]): FarmView | null {
  const farm = useFarmView((whole) => whole);
  return useMonthsRead(monthsNeeded(farm)) ? farm : null;
}

/** Has these months read, and gives whether they are. */
export function useMonthsRead(months: readonly Month[]): boolean {
  const missing = useSnapshot((snapshot) => (holdsMonths(snapshot, months) ? '' : months.join()));
  useEffect(() => {
    if (missing) journal.load(missing.split(',')).catch(halt);
  }, [missing]);
  return !missing;
}

/** The records with these months read, or null until then. */
export function useSnapshotWith(months: readonly Month[]): Snapshot | null {
  useMonthsRead(months);
  return useSnapshot((snapshot) => (holdsMonths(snapshot, months) ? snapshot : null));
}

/** The live entries of these months, or null while they are being read. A change in another month goes unnoticed. */
export function useEntries(months: readonly Month[]): readonly Entry[] | null {
  const read = useMonthsRead(months);
  const byMonth = useSnapshot(useShallow((snapshot) => months.map((month) => liveEntriesOf(snapshot, month))));
  return read ? ([] as Entry[]).concat(...byMonth) : null;
}
