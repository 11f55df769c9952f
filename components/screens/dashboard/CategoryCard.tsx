import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { DayMarks } from '@/components/DayMarks';
import { Dot } from '@/components/Dot';
import { Icon } from '@/components/Icon';
import { LinkButton } from '@/components/LinkButton';
import { ProgressLine } from '@/components/ProgressLine';
import { sameValues } from '@/components/sameValues';
import { StatusTag } from '@/components/StatusTag';
import type { CategoryMonth } from '@/src/hooks/useMonthFigures';
import { useTranslate } from '@/src/hooks/useTranslate';
import { countText, joinFacts, reasonDaysText } from '@/src/i18n/phrases';
import type { Translate } from '@/src/i18n/translate';
import { dayNumber, type CalendarDate } from '@/src/rules/calendar';
import { isRated } from '@/src/rules/monthStatus';
import { nextStep, type NextStep } from '@/src/rules/nextStep';

function stepText(t: Translate, step: NextStep): string {
  if (!step.reachable) return t('card.atMost', { count: step.possible });
  const needed = t('card.needed', { count: step.needed });
  return step.spare === 0 ? t('card.noneToSpare', { needed }) : t('card.toSpare', { needed, count: step.spare });
}

function Card({ category, figures, today }: CategoryMonth & { today: CalendarDate }): ReactElement {
  const t = useTranslate();
  const { achieved, required, remainingDays, status, marks, month } = figures;
  const step = nextStep(category, figures, today);
  const gap = step?.gap;
  const reasons = reasonDaysText(t, figures);
  const out = marks[dayNumber(today) - 1] !== 'none';
  const countsToday = figures.openDays < remainingDays;
  const todayText = t(!out ? 'card.notOutToday' : countsToday ? 'card.outToday' : 'card.yardOnlyToday');
  const daysLeft = t('card.daysLeft', { count: remainingDays });
  const days = isRated(status) ? t('card.daysOf', { achieved, required }) : t('common.days', { count: achieved });

  return (
    <View className="grow rounded-tile bg-fill">
      <Pressable
        role="button"
        aria-label={`${category.label}: ${days}, ${t(`status.${status}`)}, ${daysLeft}`}
        accessibilityHint={joinFacts(step && stepText(t, step), todayText)}
        onPress={() => router.navigate({ pathname: '/timeline', params: { month, category: category.id } })}
        className="gap-1.5 p-3 active:opacity-60"
      >
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <Dot colour={category.colour} />
          <AppText size="body" face="title" className="shrink grow basis-[7rem]">
            {category.label}
          </AppText>
          <StatusTag status={status} />
        </View>
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
          <AppText size="count" face="title">
            {countText(figures)}
          </AppText>
          <AppText tone="secondary">{daysLeft}</AppText>
        </View>
        {!!reasons && <AppText tone="secondary">{t('card.and', { reasons })}</AppText>}
        {isRated(status) && <ProgressLine share={achieved / required} colour={category.colour} />}
        <DayMarks stretch marks={marks} elapsed={dayNumber(today)} pitch={11} size={8} />
        {step && <AppText face="label">{stepText(t, step)}</AppText>}
        <View className="flex-row items-center gap-1.5">
          <Icon name={countsToday ? 'check' : 'circle-outline'} size={16} tone="secondary" />
          <AppText tone="secondary" className="shrink">
            {todayText}
          </AppText>
        </View>
      </Pressable>
      {gap && (
        <View className="-mt-3 px-3">
          <LinkButton
            label={t('card.addEarlier')}
            onPress={() =>
              router.push({
                pathname: '/catch-up',
                params: { category: category.id, date: gap.first, until: gap.last },
              })
            }
          />
        </View>
      )}
    </View>
  );
}

export const CategoryCard = memo(Card, sameValues);
