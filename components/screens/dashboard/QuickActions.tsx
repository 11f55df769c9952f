import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Box } from '@/components/base/Box';
import { Tappable } from '@/components/base/Tappable';
import { Icon } from '@/components/Icon';
import { Section } from '@/components/Section';
import { useAction } from '@/src/hooks/useAction';
import { useQuickActions, type Offer } from '@/src/hooks/useQuickActions';
import { useTranslate } from '@/src/hooks/useTranslate';
import { joinFacts } from '@/src/i18n/phrases';
import type { Translate } from '@/src/i18n/translate';
import { tripKey } from '@/src/rules/outings';

/** Names the kind only where the place does not give it away. */
function placeText(t: Translate, { location, kind }: Offer): string {
  const obvious = location.type !== 'other' && (location.type === 'exercise_yard') === (kind === 'exercise_yard');
  return obvious ? location.label : `${location.label} (${t(`kind.${kind}`)})`;
}

function QuickAction({ offer, onLog }: { offer: Offer; onLog: (offer: Offer) => Promise<unknown> }): ReactElement {
  const t = useTranslate();
  const log = useAction(onLog);
  const { category, counts, loggedToday } = offer;
  const place = placeText(t, offer);
  const name = t('quick.action', { category: category.label, location: place });
  return (
    <Tappable
      label={joinFacts(name, loggedToday && t('quick.done'), !counts && t('quick.doesNotCount'))}
      onPress={() => log(offer)}
      className="min-h-[56px] shrink grow basis-[19rem] flex-row items-center gap-2.5 rounded-tile border border-outline px-3 py-1.5 active:bg-fill"
    >
      <Box
        className={`h-[34px] w-[34px] items-center justify-center rounded-full ${loggedToday ? 'bg-fill' : 'bg-ink'}`}
      >
        <Icon name={loggedToday ? 'check' : 'plus'} tone={loggedToday ? 'ink' : 'page'} />
      </Box>
      <Box className="flex-1">
        <AppText size="body" face="label">
          {name}
        </AppText>
        {!counts && <AppText tone="secondary">{t('quick.doesNotCount')}</AppText>}
      </Box>
    </Tappable>
  );
}

function RepeatAction({ offers, onRepeat }: { offers: Offer[]; onRepeat: () => Promise<unknown> }): ReactElement {
  const t = useTranslate();
  const repeat = useAction(onRepeat);
  const lines = [...new Set(offers.map((offer) => placeText(t, offer)))].map((place) => {
    const there = offers.filter((offer) => placeText(t, offer) === place);
    const line = `${there.map(({ category }) => category.label).join(', ')} → ${place}`;
    return joinFacts(line, there.some(({ counts }) => !counts) && t('quick.doesNotCount'));
  });
  return (
    <Tappable
      summary={t('quick.repeat')}
      hint={lines.join('. ')}
      onPress={() => repeat()}
      className="flex-row items-center gap-2.5 rounded-tile bg-ink px-3 py-2.5 active:opacity-70"
    >
      <Box className="w-[34px] items-center">
        <Icon name="repeat" size={26} tone="page" />
      </Box>
      <Box className="flex-1">
        <AppText size="body" face="title" tone="page">
          {t('quick.repeat')}
        </AppText>
        <AppText tone="page">{lines.join('\n')}</AppText>
      </Box>
    </Tappable>
  );
}

/** First on the page, with what can vanish below what stays, so that nothing moves under a thumb. */
export function QuickActions(): ReactElement | null {
  const t = useTranslate();
  const { predicted, yesterday, log, repeat } = useQuickActions();
  if (predicted.length + yesterday.length === 0) return null;
  return (
    <Section label={t('quick.title')}>
      {predicted.length > 0 && (
        <Box className="flex-row flex-wrap gap-1.5">
          {predicted.map((offer) => (
            <QuickAction key={tripKey(offer)} offer={offer} onLog={log} />
          ))}
        </Box>
      )}
      {yesterday.length > 0 && <RepeatAction offers={yesterday} onRepeat={repeat} />}
    </Section>
  );
}
