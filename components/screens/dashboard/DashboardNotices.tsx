import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { LinkButton } from '@/components/LinkButton';
import { Notice } from '@/components/Notice';
import { useActiveCategories, useAtRisk, useTetherDeadline } from '@/src/hooks/useFigures';
import { usePreference } from '@/src/hooks/usePreference';
import { useEntries, usePremium, useRoster, useSnapshot, useUsage } from '@/src/hooks/useRecords';
import { useToday } from '@/src/hooks/useToday';
import { useTranslate } from '@/src/hooks/useTranslate';
import { dayTitle } from '@/src/i18n/dates';
import { labelList, tetherText } from '@/src/i18n/phrases';
import type { ShownCategory } from '@/src/records/roster';
import { addDays } from '@/src/rules/calendar';
import { unrecordedDays } from '@/src/rules/catchUp';
import { freeEntriesLeft } from '@/src/rules/limits';
import { recentMonths } from '@/src/rules/predictions';

function RiskNotice(): ReactElement | null {
  const t = useTranslate();
  const categories = useAtRisk();
  return categories.length > 0 ? <Notice problem text={t('notice.atRisk', { names: labelList(categories) })} /> : null;
}

function TetherNotice({ category }: { category: ShownCategory }): ReactElement | null {
  const t = useTranslate();
  const today = useToday();
  const deadline = useTetherDeadline(category);
  return deadline ? <Notice problem text={tetherText(t, category.label, deadline, today)} /> : null;
}

function CatchUpNotice(): ReactElement | null {
  const t = useTranslate();
  const today = useToday();
  const entries = useEntries(recentMonths(today));
  const { categories } = useRoster();
  const [dismissedThrough, dismiss] = usePreference('catchUpDismissedThrough');
  const days =
    entries && categories.some(({ archived }) => !archived) ? unrecordedDays(entries, today, dismissedThrough) : [];
  if (days.length === 0) return null;
  return (
    <Notice text={t('notice.unrecorded', { count: days.length })}>
      {days.map((date) => (
        <LinkButton
          key={date}
          label={dayTitle(t.language, date)}
          onPress={() => router.push({ pathname: '/catch-up', params: { date } })}
        />
      ))}
      <LinkButton tone="secondary" label={t('notice.dismiss')} onPress={() => dismiss(addDays(today, -1))} />
    </Notice>
  );
}

function FreeTierNotice(): ReactElement | null {
  const t = useTranslate();
  const count = freeEntriesLeft(useUsage().entries, usePremium());
  if (count === null) return null;
  return (
    <Notice problem={count === 0} text={t('notice.freeEntries', { count })}>
      <LinkButton label={t('paywall.see')} onPress={() => router.push('/paywall')} />
    </Notice>
  );
}

function RecoveredNotice(): ReactElement | null {
  const t = useTranslate();
  const { categories, locations } = useRoster();
  const recovered = [...categories, ...locations].filter((record) => record.recovered);
  return recovered.length > 0 ? <Notice text={t('notice.recovered', { names: labelList(recovered) })} /> : null;
}

function SyncNotice(): ReactElement | null {
  const t = useTranslate();
  const account = useSnapshot(({ local }) => local.link?.account ?? 'available');
  if (account === 'available') return null;
  return (
    <Notice
      problem
      text={t(
        account === 'missing'
          ? 'sync.missing'
          : account === 'deleted'
            ? 'sync.deletedElsewhere'
            : `syncProblem.${account}`,
      )}
    >
      <LinkButton label={t('notice.openSettings')} onPress={() => router.navigate('/settings')} />
    </Notice>
  );
}

/** All derived from the records: none is stored. */
export function DashboardNotices(): ReactElement {
  const tethered = useActiveCategories().filter((category) => category.tethered);
  return (
    <>
      <RiskNotice />
      {tethered.map((category) => (
        <TetherNotice key={category.id} category={category} />
      ))}
      <CatchUpNotice />
      <FreeTierNotice />
      <RecoveredNotice />
      <SyncNotice />
    </>
  );
}
