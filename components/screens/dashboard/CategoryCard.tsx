import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Box } from '@/components/base/Box';
import { Tappable } from '@/components/base/Tappable';
import { Dot } from '@/components/Dot';
import { Icon } from '@/components/Icon';
import { LinkButton } from '@/components/LinkButton';
import { ProgressLine } from '@/components/ProgressLine';
import { StatusTag } from '@/components/StatusTag';
import { offerToEndStay } from '@/src/actions/stays';
import { openTimeline } from '@/src/actions/timeline';
import { useAction } from '@/src/hooks/useAction';
import { useFigures, useTetherDeadline } from '@/src/hooks/useFigures';
import { useRoster } from '@/src/hooks/useRecords';
import { useToday } from '@/src/hooks/useToday';
import { useTranslate } from '@/src/hooks/useTranslate';
import { countText, joinFacts, loweredText, programmeText, verdictText } from '@/src/i18n/phrases';
import type { ShownCategory } from '@/src/records/roster';
import { monthOf, shortDate } from '@/src/rules/calendar';
import { openStayOf } from '@/src/rules/herd/stays';
import { hasMinimum } from '@/src/rules/law/monthStatus';
import { nextStep } from '@/src/rules/planning/nextStep';

import { stepText, todayState } from './cardTexts';

export function CategoryCard({ category }: { category: ShownCategory }): ReactElement {
  const t = useTranslate();
  const today = useToday();
  const figures = useFigures(category, monthOf(today));
  const deadline = useTetherDeadline(category);
  const { achieved, required, remainingDays, status, month } = figures;
  const step = nextStep(category, figures, today);
  const gap = step?.gap;
  const stay = openStayOf(category);
  const place = useRoster().locations.find(({ id }) => id === stay?.locationId)?.label;
  const end = useAction(offerToEndStay);
  const advice = step ? stepText(t, step, figures) : '';
  const state = todayState(t, figures, today);
  const daysLeft = t('card.daysLeft', { count: remainingDays });
  const why = joinFacts(loweredText(t, figures), programmeText(t, category, figures));
  const tether = deadline && t(deadline < today ? 'card.tetheredLate' : 'card.tethered', { date: shortDate(deadline) });

  return (
    <Box className="grow border-t border-rule">
      <Tappable
        summary={`${category.label}: ${verdictText(t, figures)}, ${daysLeft}`}
        hint={joinFacts(state.text, advice, why, tether)}
        onPress={() => openTimeline(month, category.id)}
        className="py-1.5 active:opacity-60"
      >
        <Box className="flex-row flex-wrap items-center gap-x-2">
          <Dot colour={category.colour} />
          <AppText size="body" face="title" className="shrink grow basis-[5rem]">
            {category.label}
          </AppText>
          <AppText size="body" face="title">
            {countText(figures)}
          </AppText>
          <StatusTag status={status} />
        </Box>
        <Box className="flex-row flex-wrap items-center justify-end gap-x-2">
          {hasMinimum(figures) && (
            <Box className="grow basis-[4rem]">
              <ProgressLine share={required === 0 ? 1 : achieved / required} colour={category.colour} />
            </Box>
          )}
          <AppText size="small" tone="secondary">
            {daysLeft}
          </AppText>
        </Box>
        <Box className="flex-row items-center gap-1">
          <Icon name={state.settled ? 'check' : 'circle-outline'} size={14} />
          <AppText size="small" face="label" className="shrink">
            {joinFacts((state.notable || !advice) && state.text, advice)}
          </AppText>
        </Box>
        {!!why && (
          <AppText size="small" tone="secondary">
            {why}
          </AppText>
        )}
        {!!tether && (
          <AppText size="small" face="label" tone="danger">
            {tether}
          </AppText>
        )}
      </Tappable>
      {(gap || stay) && (
        <Box className="-mb-2.5 -mt-4 flex-row flex-wrap items-center gap-x-3">
          {stay && (
            <>
              <AppText size="small" tone="secondary" className="shrink grow basis-[8rem] py-3">
                {t('stay.since', { location: place ?? '', date: shortDate(stay.first) })}
              </AppText>
              <LinkButton small label={t('stay.end')} onPress={() => end(stay, category.label)} />
            </>
          )}
          {gap && (
            <LinkButton
              small
              label={t('card.addEarlier')}
              onPress={() =>
                router.push({
                  pathname: '/catch-up',
                  params: { category: category.id, date: gap.first, until: gap.last },
                })
              }
            />
          )}
        </Box>
      )}
    </Box>
  );
}
