import { useState, type ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Box } from '@/components/base/Box';
import { Tappable } from '@/components/base/Tappable';
import { Icon } from '@/components/Icon';
import { useFarm, useRoster } from '@/src/hooks/useRecords';
import { useTranslate } from '@/src/hooks/useTranslate';
import { joinFacts } from '@/src/i18n/phrases';
import { effectText, placeNames } from '@/src/i18n/trips';
import type { ShownCategory } from '@/src/records/roster';
import { countsOn } from '@/src/rules/herd/outings';
import { isAbsence } from '@/src/rules/law/exemptions';
import type { Exemption } from '@/src/rules/records';

import { PlacePills, type PlaceProps } from './PlacePills';

export const SHEET_ROW =
  'min-h-[56px] flex-row flex-wrap content-center items-center gap-x-2 border-t border-rule py-1';

function RowWords({ title, note, faint }: { title: string; note: string; faint: boolean }): ReactElement {
  return (
    <Box className="flex-1">
      <AppText size="body" face="label" tone={faint ? 'secondary' : 'ink'}>
        {title}
      </AppText>
      {!!note && (
        <AppText size="small" tone="secondary">
          {note}
        </AppText>
      )}
    </Box>
  );
}

export function ExemptRow({ category, exemption }: { category: ShownCategory; exemption: Exemption }): ReactElement {
  const t = useTranslate();
  return (
    <Box className={SHEET_ROW}>
      <Icon name="minus" size={26} tone="secondary" />
      <RowWords
        faint
        title={category.label}
        note={joinFacts(!isAbsence(exemption) && t('status.exempt'), t(`ground.${exemption.reason}`))}
      />
    </Box>
  );
}

interface Props extends PlaceProps {
  ticked: boolean;
  note?: string;
  onTick: (ticked: boolean) => void;
}

/** One category on one day: whether it is saved, and where it went. */
export function SheetRowView({ ticked, note, onTick, changingFirst, ...place }: Props): ReactElement {
  const t = useTranslate();
  const { region } = useFarm();
  const { category, date, says } = place;
  const places = placeNames(t, useRoster().locations, says);
  // Ticking a row that has no place opens the list of places.
  const [asked, setAsked] = useState(0);
  const legs = ticked && says !== 'stayed_in' ? says : [];
  const counts = legs.some(({ kind }) => countsOn(region, category, kind, date));
  const words = joinFacts(note, ...new Set(legs.map((leg) => effectText(t, leg, counts))));
  return (
    <Box className={SHEET_ROW}>
      <Tappable
        role="checkbox"
        on={ticked}
        summary={`${category.label}: ${joinFacts(places.join(', '), words)}`}
        onPress={() => (says.length > 0 ? onTick(!ticked) : setAsked(asked + 1))}
        grows={9}
        className="min-h-target flex-row items-center gap-2 active:opacity-60"
      >
        <Icon name={ticked ? 'checkbox-marked' : 'checkbox-blank-outline'} size={26} tone={ticked ? 'ink' : 'hint'} />
        <RowWords title={category.label} note={words} faint={!ticked} />
      </Tappable>
      <PlacePills key={asked} {...place} faint={!ticked} changingFirst={asked > 0 ? 0 : changingFirst} />
    </Box>
  );
}
