import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { NoticeLine } from '@/components/NoticeLine';
import { usePremium, useRoster, useSnapshot } from '@/src/hooks/useRecords';
import { useTranslate } from '@/src/hooks/useTranslate';
import { labelList } from '@/src/i18n/phrases';
import { usageOf } from '@/src/records/usage';
import { freeEntriesLeft } from '@/src/rules/limits';

function FreeTierNotice(): ReactElement | null {
  const t = useTranslate();
  const premium = usePremium();
  const count = useSnapshot((snapshot) => freeEntriesLeft(usageOf(snapshot).entries, premium));
  if (count === null) return null;
  return (
    <NoticeLine
      problem={count === 0}
      text={t('notice.freeEntries', { count })}
      onPress={() => router.push('/paywall')}
    />
  );
}

function RecoveredNotice(): ReactElement | null {
  const t = useTranslate();
  const { categories, locations } = useRoster();
  const recovered = [...categories, ...locations].filter((record) => record.recovered);
  if (recovered.length === 0) return null;
  const list = categories.some((category) => category.recovered) ? '/categories' : '/locations';
  return (
    <NoticeLine text={t('notice.recovered', { names: labelList(recovered) })} onPress={() => router.navigate(list)} />
  );
}

function SyncNotice(): ReactElement | null {
  const t = useTranslate();
  const account = useSnapshot(({ local }) => local.link?.account ?? 'available');
  if (account === 'available') return null;
  return <NoticeLine problem text={t(`notice.account.${account}`)} onPress={() => router.navigate('/settings')} />;
}

/** What the user must know of the records themselves. */
export function RecordNotices(): ReactElement {
  return (
    <>
      <SyncNotice />
      <FreeTierNotice />
      <RecoveredNotice />
    </>
  );
}
