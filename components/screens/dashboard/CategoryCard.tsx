import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Box } from '@/components/base/Box';
import { Tappable } from '@/components/base/Tappable';
import { Dot } from '@/components/Dot';
import { Icon } from '@/components/Icon';
import { LinkButton } from '@/components/LinkButton';
import { ProgressLine } from '@/components/ProgressLine';
import { StatusTag } from '@/components/StatusTag';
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
import type { ShownCategory } from '@/src/records/roster';
import { monthOf, shortDate } from '@/src/rules/calendar';
import { openStayOf } from '@/src/rules/herd/stays';
import { hasMinimum } from '@/src/rules/law/monthStatus';
import { wantsEarlierDays } from '@/src/rules/planning/nextStep';

import { CardPlaces } from './CardPlaces';
import { stepText, todayState } from './cardTexts';

function CardLinks({ category, earlier }: { category: ShownCategory; earlier: boolean }): ReactElement {
  const t = useTranslate();
  const stay = openStayOf(category);
  const place = useRoster().locations.find(({ id }) => id === stay?.locationId)?.label;
  const [end, addEarlier] = [useAction(offerToEndStays), useAction(offerEarlierDays)];
  return (
    <Box className="-mt-1.5 flex-row flex-wrap items-center gap-x-3">
      {stay && (
        <>
          <AppText size="small" tone="secondary" className="shrink grow basis-[8rem]">
            {t('stay.since', { location: place ?? '', date: shortDate(stay.first) })}
          </AppText>
          <LinkButton small label={t('stay.end')} onPress={() => end([stay])} />
        </>
      )}
      {earlier && <LinkButton small label={t('card.addEarlier')} onPress={() => addEarlier(category.id)} />}
    </Box>
  );
}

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
  const why = joinFacts(
    inDoubt && t(`misgiving.${offer}`),
    loweredText(t, figures),
    programmeText(t, category, figures),
  );
  const ofSeason = total && status === 'outside_programme' && seasonTotalText(t, total);
  const earlier = wantsEarlierDays(category, figures, today);

  return (
    <Box className="grow border-t border-rule">
      <Box className="flex-row flex-wrap justify-end gap-x-2">
        <Tappable
          summary={`${category.label}: ${ofSeason || verdictText(t, figures)}, ${daysLeft}`}
          hint={joinFacts(state.text, advice, why)}
          onPress={() => openTimeline(month, category.id)}
          className="shrink grow basis-[13rem] py-1.5 active:opacity-60"
        >
          <Box className="flex-row flex-wrap items-center gap-x-2">
            <Dot colour={category.colour} />
            <AppText size="body" face="title" className="shrink grow basis-[5rem]">
              {category.label}
            </AppText>
            {!ofSeason && <StatusTag status={status} />}
          </Box>
          <Box className="flex-row flex-wrap items-center justify-between gap-x-2">
            <AppText size={ofSeason ? 'caption' : 'body'} face="title">
              {ofSeason || countText(figures)}
            </AppText>
            {hasMinimum(figures) && (
              <Box className="min-w-6 flex-1">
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
        {offer.length > 0 && <CardPlaces category={category} legs={inDoubt ? [] : offer} />}
      </Box>
      {(earlier || openStayOf(category)) && <CardLinks category={category} earlier={earlier} />}
    </Box>
  );
}
