import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { NoticeLine } from '@/components/NoticeLine';
import { explainDamage, reviewReturned } from '@/src/actions/upkeep';
import { useAction } from '@/src/hooks/useAction';
import { usePremium, useRoster, useSnapshot } from '@/src/hooks/useRecords';
import { useToday } from '@/src/hooks/useToday';
import { useTranslate } from '@/src/hooks/useTranslate';
import { labelList, monthList } from '@/src/i18n/phrases';
import { damagedMonths } from '@/src/records/figures';
import { usageOf } from '@/src/records/usage';
import { freeEntriesLeft } from '@/src/rules/limits';

import { syncTrouble } from './syncTrouble';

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

function ReturnedNotice(): ReactElement | null {
  const t = useTranslate();
  const ids = useSnapshot(({ local }) => local.returned);
  const returned = useRoster().categories.filter(({ id, recovered }) => !recovered && ids?.includes(id));
  const review = useAction(reviewReturned);
  if (returned.length === 0) return null;
  return <NoticeLine text={t('notice.returned', { names: labelList(returned) })} onPress={review} />;
}

function DamageNotice(): ReactElement | null {
  const t = useTranslate();
  const months = useSnapshot(useShallow(damagedMonths));
  const explain = useAction(() => explainDamage(months));
  if (months.length === 0) return null;
  return <NoticeLine problem text={t('notice.damaged', { months: monthList(t, months) })} onPress={explain} />;
}

function SyncNotice(): ReactElement | null {
  const t = useTranslate();
  const today = useToday();
  const text = useSnapshot(({ local: { link } }) => link && syncTrouble(t, link, today));
  return text ? <NoticeLine problem text={text} onPress={() => router.navigate('/settings')} /> : null;
}

/** What the user must know of the records themselves. */
export function RecordNotices(): ReactElement {
  return (
    <>
      <SyncNotice />
      <DamageNotice />
      <FreeTierNotice />
      <RecoveredNotice />
      <ReturnedNotice />
    </>
  );
}
