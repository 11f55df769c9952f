import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Box } from '@/components/base/Box';
import { roomForWords } from '@/components/base/room';
import { Tappable } from '@/components/base/Tappable';
import { Icon } from '@/components/Icon';
import { TEXT_SIZES } from '@/constants/theme';
import { useAction } from '@/src/hooks/useAction';
import { useQuickActions, type Offer } from '@/src/hooks/useQuickActions';
import { useTranslate } from '@/src/hooks/useTranslate';
import { joinFacts } from '@/src/i18n/phrases';
import { placeText } from '@/src/i18n/trips';
import { tripKey } from '@/src/rules/herd/outings';

function QuickAction({ offer, onLog }: { offer: Offer; onLog: (offer: Offer) => Promise<unknown> }): ReactElement {
  const t = useTranslate();
  const log = useAction(onLog);
  const { category, location, counts, loggedToday } = offer;
  const place = placeText(t, location, offer);
  const name = t('quick.action', { category: category.label, location: place });
  return (
    <Tappable
      summary={joinFacts(name, loggedToday && t('quick.done'), !counts && t('quick.doesNotCount'))}
      onPress={() => log(offer)}
      grows={Math.max(
        5.5,
        roomForWords(category.label, TEXT_SIZES.small[0]) + 2,
        roomForWords(place, TEXT_SIZES.small[0]) + 1,
      )}
      className="min-h-target rounded-tile bg-fill px-2 py-1.5 active:opacity-60"
    >
      <Box className="flex-row items-center">
        <AppText size="small" face="title" className="shrink grow">
          {category.label}
        </AppText>
        <Icon name={loggedToday ? 'check' : 'plus'} size={14} />
      </Box>
      <AppText size="small" tone="secondary">
        {place}
      </AppText>
      {!counts && (
        <AppText size="small" tone="secondary">
          {t('quick.noCount')}
        </AppText>
      )}
    </Tappable>
  );
}

/** The three likeliest trips, side by side. */
export function QuickActions({ otherwise = null }: { otherwise?: ReactElement | null }): ReactElement | null {
  const t = useTranslate();
  const { offers, log } = useQuickActions();
  if (offers.length === 0) return otherwise;
  return (
    <Box role="group" aria-label={t('quick.title')} grows={22} className="flex-row flex-wrap content-stretch gap-1.5">
      {offers.map((offer) => (
        <QuickAction key={tripKey(offer)} offer={offer} onLog={log} />
      ))}
    </Box>
  );
}
