import { useState, type ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Box } from '@/components/base/Box';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import type { CatchUp } from '@/src/hooks/useCatchUp';
import { useRoster } from '@/src/hooks/useRecords';
import { useTranslate } from '@/src/hooks/useTranslate';
import { goingLines } from '@/src/i18n/phrases';
import { placeNames } from '@/src/i18n/trips';

import { PlacePills } from '../day/PlacePills';
import { SHEET_ROW } from '../day/SheetRowView';
import type { AddLocation } from '../day/useNewLocation';

interface Props extends Pick<CatchUp, 'places' | 'setPlaces'> {
  addLocation: AddLocation;
}

/** Where each group goes on a day out: in a few lines, or row by row once tapped or while one has no place. */
export function CatchUpPlaces({ places, setPlaces, addLocation }: Props): ReactElement {
  const t = useTranslate();
  const { locations } = useRoster();
  const [unfolded, setUnfolded] = useState(places.some(({ legs }) => legs.length === 0));
  const lines = goingLines(
    places.map(({ category, legs }) => ({ category, to: placeNames(t, locations, legs).join(', ') })),
  );
  if (!unfolded)
    return (
      <ListRow ruled={false} title={t('catchUp.places')} detail={lines.join('\n')} onPress={() => setUnfolded(true)} />
    );
  return (
    <Section label={t('catchUp.places')}>
      <Box>
        {places.map(({ category, date, legs }) => (
          <Box key={category.id} className={SHEET_ROW}>
            <AppText size="body" face="label" grows={7}>
              {category.label}
            </AppText>
            <PlacePills
              placeOnly
              category={category}
              date={date}
              says={legs}
              addLocation={addLocation}
              onSay={(says) => says !== 'stayed_in' && setPlaces(category.id, says)}
            />
          </Box>
        ))}
      </Box>
    </Section>
  );
}
