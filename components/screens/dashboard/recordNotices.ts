import { router } from 'expo-router';

import { explainDamage, explainMissingRecords, reviewReturned } from '@/src/actions/upkeep';
import { labelList, monthList } from '@/src/i18n/phrases';
import type { Translate } from '@/src/i18n/translate';
import { damagedMonths, lacksRecords } from '@/src/records/completeness';
import type { Roster } from '@/src/records/roster';
import { hasPremium, type Snapshot } from '@/src/records/snapshot';
import { usageOf } from '@/src/records/usage';
import type { CalendarDate } from '@/src/rules/calendar';
import { freeEntriesLeft } from '@/src/rules/limits';

import type { DashboardNotice } from './Notices';
import { syncTrouble } from './syncTrouble';
import { laterParts } from '../frame/later';

interface Surroundings {
  snapshot: Snapshot;
  roster: Roster;
  today: CalendarDate;
  /** Unless the user has put that off. */
  evictable: 'browser' | 'phone' | false;
  updateReady: boolean;
}

const shown = (notices: (DashboardNotice | false)[]): DashboardNotice[] => notices.filter((notice) => notice !== false);

/** What the user must know of the records themselves: first where they are at stake, then the rest. */
export function recordNotices(
  t: Translate,
  { snapshot, roster, today, evictable, updateReady }: Surroundings,
): Record<'atStake' | 'rest', DashboardNotice[]> {
  const { link, returned: returnedIds } = snapshot.local;
  const { entries } = usageOf(snapshot);
  const trouble = link && syncTrouble(t, link, today);
  const damaged = damagedMonths(snapshot);
  const recovered = [...roster.categories, ...roster.locations].filter((record) => record.recovered);
  const returned = roster.categories.filter((one) => !one.recovered && returnedIds?.includes(one.id));
  const left = freeEntriesLeft(entries, hasPremium(snapshot));
  const freeTier = left !== null && {
    problem: left === 0,
    text: t('notice.freeEntries', { count: left }),
    onPress: () => router.push('/paywall'),
  };
  const onlyCopy = (key: 'notice.evictable' | 'notice.noBackup'): DashboardNotice | false =>
    !link && entries > 0 && { text: t(key), onPress: async () => (await laterParts()).offerProtection() };
  return {
    atStake: shown([
      lacksRecords(snapshot) && { problem: true, text: t('notice.behind'), onPress: explainMissingRecords },
      !!trouble && { problem: true, text: trouble, onPress: () => router.navigate('/settings') },
      damaged.length > 0 && {
        problem: true,
        text: t('notice.damaged', { months: monthList(t, damaged) }),
        onPress: () => explainDamage(damaged),
      },
      recovered.length > 0 && {
        text: t('notice.recovered', { names: labelList(recovered) }),
        onPress: () => router.navigate('species' in recovered[0] ? '/categories' : '/locations'),
      },
      returned.length > 0 && { text: t('notice.returned', { names: labelList(returned) }), onPress: reviewReturned },
      left === 0 && freeTier,
      evictable === 'browser' && onlyCopy('notice.evictable'),
    ]),
    rest: shown([
      updateReady && { text: t('notice.update'), onPress: async () => (await laterParts()).applyUpdate() },
      left !== 0 && freeTier,
      evictable === 'phone' && onlyCopy('notice.noBackup'),
    ]),
  };
}
