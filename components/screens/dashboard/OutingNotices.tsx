import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { LinkButton } from '@/components/LinkButton';
import { NoticeLine } from '@/components/NoticeLine';
import { endOn } from '@/src/actions/stays';
import { useAction } from '@/src/hooks/useAction';
import { useActiveCategories, useAtRisk, useTetherDeadline } from '@/src/hooks/useFigures';
import { usePreference } from '@/src/hooks/usePreference';
import { useEntries, useSnapshot } from '@/src/hooks/useRecords';
import { useOvershotStays } from '@/src/hooks/useStays';
import { useToday } from '@/src/hooks/useToday';
import { useTranslate } from '@/src/hooks/useTranslate';
import { dayTitle } from '@/src/i18n/dates';
import { labelList, riskText, tetherText } from '@/src/i18n/phrases';
import { isIncomplete } from '@/src/records/figures';
import type { ShownCategory } from '@/src/records/roster';
import { earlier, lastDayOf, type CalendarDate, type Month } from '@/src/rules/calendar';
import { monthsAtStake } from '@/src/rules/law/monthStatus';
import { catchUpMonths, stayedInKey, stillAsked, unrecordedDays } from '@/src/rules/planning/catchUp';

const openSheet = (date: CalendarDate, only?: readonly ShownCategory[]): void =>
  router.push({ pathname: '/day', params: { date, ...(only && { only: only.map(({ id }) => id).join() }) } });

function RiskNotice({ month }: { month: Month }): ReactElement | null {
  const t = useTranslate();
  const today = useToday();
  const categories = useAtRisk([month]);
  if (categories.length === 0) return null;
  return (
    <NoticeLine
      problem
      text={riskText(t, categories, month, today)}
      onPress={() => openSheet(earlier(today, lastDayOf(month)))}
    />
  );
}

function TetherNotice({ category }: { category: ShownCategory }): ReactElement | null {
  const t = useTranslate();
  const today = useToday();
  const deadline = useTetherDeadline(category);
  if (!deadline) return null;
  return (
    <NoticeLine
      problem
      text={tetherText(t, category.label, deadline, today)}
      onPress={() => openSheet(today, [category])}
    />
  );
}

function CatchUpNotices(): ReactElement[] {
  const t = useTranslate();
  const today = useToday();
  const entries = useEntries(catchUpMonths(today));
  const active = useActiveCategories();
  const [stayedIn, setStayedIn] = usePreference('stayedIn');
  const whole = useSnapshot((snapshot) => !catchUpMonths(today).some((month) => isIncomplete(snapshot, month)));
  return (entries && whole ? unrecordedDays({ categories: active, entries, today, stayedIn }) : []).map(
    ({ date, categories }) => (
      <NoticeLine
        key={date}
        before={<LinkButton small label={dayTitle(t.language, date)} onPress={() => openSheet(date, categories)} />}
        text={
          categories.length === active.length && active.length > 2
            ? t('notice.noEntryAtAll')
            : t('notice.noEntry', { names: labelList(categories) })
        }
      >
        <LinkButton
          small
          tone="secondary"
          label={t('notice.stayedIn')}
          onPress={() =>
            setStayedIn([...stillAsked(stayedIn, today), ...categories.map(({ id }) => stayedInKey(id, date))])
          }
        />
      </NoticeLine>
    ),
  );
}

function OvershootNotices(): ReactElement[] {
  const t = useTranslate();
  const review = useAction(endOn);
  return useOvershotStays().map(({ category: { label: name }, stay }) => (
    <NoticeLine
      key={stay.id}
      problem
      text={t('notice.overshot', { name })}
      onPress={() => stay.last && review(stay, name, stay.last)}
    />
  ));
}

/** What the animals' days still need. All derived from the records: none is stored. */
export function OutingNotices(): ReactElement {
  const tethered = useActiveCategories().filter((category) => category.tethered);
  return (
    <>
      {monthsAtStake(useToday()).map((month) => (
        <RiskNotice key={month} month={month} />
      ))}
      {tethered.map((category) => (
        <TetherNotice key={category.id} category={category} />
      ))}
      <CatchUpNotices />
      <OvershootNotices />
    </>
  );
}
