import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Box } from '@/components/base/Box';
import { roomForWords } from '@/components/base/room';
import { Tappable } from '@/components/base/Tappable';
import { Dot } from '@/components/Dot';
import { Icon } from '@/components/Icon';
import { LinkButton } from '@/components/LinkButton';
import { ProgressLine } from '@/components/ProgressLine';
import { StatusTag } from '@/components/StatusTag';
import { TEXT_SIZES } from '@/constants/theme';
import { offerToEndStays } from '@/src/actions/change';
import { offerEarlierDays } from '@/src/actions/mend';
import { openTimeline } from '@/src/actions/timeline';
import { useAction } from '@/src/hooks/useAction';
import { useCardFacts, useFigures } from '@/src/hooks/useFigures';
import { useRoster } from '@/src/hooks/useRecords';
import { useToday } from '@/src/hooks/useToday';
import { useTranslate } from '@/src/hooks/useTranslate';
import { plainMonthName } from '@/src/i18n/dates';
import { countText, joinFacts, loweredText, programmeText, seasonTotalText, verdictText } from '@/src/i18n/phrases';
import { placeNames } from '@/src/i18n/trips';
import type { ShownCategory } from '@/src/records/roster';
import { monthOf, shortDate } from '@/src/rules/calendar';
import { openStayOf } from '@/src/rules/herd/stays';
import { hasMinimum } from '@/src/rules/law/monthStatus';
import { wantsEarlierDays } from '@/src/rules/planning/nextStep';
import type { Leg } from '@/src/rules/planning/places';

import { stepText, todayState } from './cardTexts';

/** What can be tapped beside the card itself. */
function CardSide({
  category,
  legs,
  earlier,
}: {
  category: ShownCategory;
  legs: Leg[] | null;
  earlier: boolean;
}): ReactElement {
  const t = useTranslate();
  const stay = openStayOf(category);
  const [end, addEarlier] = [useAction(offerToEndStays), useAction(offerEarlierDays)];
  const { locations } = useRoster();
  const places = legs ? placeNames(t, locations, legs) : [];
  return (
    <Box
      grows={Math.max(6, roomForWords(places.join(' '), TEXT_SIZES.small[0]) + 0.5)}
      className="flex-row flex-wrap content-center justify-center gap-x-2"
    >
      {places.map((place, index) => (
        <Tappable
          key={index}
          summary={t('day.changePlace', { place, name: category.label })}
          onPress={() => router.push({ pathname: '/day', params: { change: category.id, place: index } })}
          grows={6}
          className="min-h-target justify-center py-0.5 active:opacity-60"
        >
          <AppText size="small" className="overflow-hidden rounded-group bg-fill px-1 py-1.5 text-center">
            {place}
          </AppText>
        </Tappable>
      ))}
      {stay && <LinkButton small label={t('stay.end')} onPress={() => end([stay])} />}
      {earlier && <LinkButton small label={t('card.addEarlier')} onPress={() => addEarlier(category.id)} />}
    </Box>
  );
}

/** The places that the main button will log stand beside it. Each opens the day sheet at the list of the others. */
export function CategoryCard({ category }: { category: ShownCategory }): ReactElement {
  const t = useTranslate();
  const today = useToday();
  const figures = useFigures(category, monthOf(today));
  const { step, total, offer } = useCardFacts(category.id);
  const { achieved, required, remainingDays, status, month } = figures;
  const advice = step ? stepText(t, step, figures) : '';
  const state = todayState(t, figures, today);
  const daysLeft = t('card.daysLeft', { count: remainingDays, month: plainMonthName(t.language, month) });
  const inDoubt = typeof offer === 'string';
  const legs = inDoubt ? [] : offer.length > 0 ? offer : null;
  const stay = openStayOf(category);
  const place = useRoster().locations.find(({ id }) => id === stay?.locationId)?.label ?? '';
  const why = joinFacts(
    inDoubt && t(`misgiving.${offer}`),
    stay && t('stay.since', { location: place, date: shortDate(stay.first) }),
    loweredText(t, figures),
    programmeText(t, category, figures),
  );
  const ofSeason = total && status === 'outside_programme' && seasonTotalText(t, total);
  const earlier = wantsEarlierDays(category, figures, today);

  return (
    <Box className="grow flex-row flex-wrap gap-x-2 border-t border-rule">
      <Tappable
        summary={`${category.label}: ${ofSeason || verdictText(t, figures)}, ${daysLeft}`}
        hint={joinFacts(state.text, advice, why)}
        onPress={() => openTimeline(month, category.id)}
        grows={14}
        className="py-1.5 active:opacity-60"
      >
        <Box className="flex-row flex-wrap items-center gap-x-2">
          <Dot colour={category.colour} />
          <AppText size="body" face="title" grows={5}>
            {category.label}
          </AppText>
          {!ofSeason && <StatusTag status={status} />}
        </Box>
        <Box className="flex-row flex-wrap items-center justify-between gap-x-2">
          <AppText size={ofSeason ? 'caption' : 'body'} face="title">
            {ofSeason || countText(figures)}
          </AppText>
          {hasMinimum(figures) && (
            <Box className="min-w-4 flex-1">
              <ProgressLine share={required === 0 ? 1 : achieved / required} colour={category.colour} />
            </Box>
          )}
          <AppText size="small" tone="secondary">
            {daysLeft}
          </AppText>
        </Box>
        <Box className="flex-row items-center gap-1">
          <Icon name={state.settled ? 'check' : 'circle-outline'} size={14} />
          <AppText size="small" face="label" tone={step?.kind === 'tether' ? 'danger' : 'ink'} className="shrink">
            {joinFacts((state.notable || !advice) && state.text, advice)}
          </AppText>
        </Box>
        {!!why && (
          <AppText size="small" tone="secondary">
            {why}
          </AppText>
        )}
      </Tappable>
      {(legs || stay || earlier) && <CardSide category={category} legs={legs} earlier={earlier} />}
    </Box>
  );
}
