import { useState, type ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Box } from '@/components/base/Box';
import { Tappable } from '@/components/base/Tappable';
import { Icon } from '@/components/Icon';
import { useFarm, useRoster } from '@/src/hooks/useRecords';
import { useTranslate } from '@/src/hooks/useTranslate';
import { placeNames } from '@/src/i18n/trips';
import type { DayAnswer } from '@/src/records/commands/day';
import type { ShownCategory } from '@/src/records/roster';
import type { CalendarDate } from '@/src/rules/calendar';
import { legsOf, type Leg } from '@/src/rules/planning/places';

import { legAt, LegDialog } from './LegDialog';
import type { AddLocation } from './useNewLocation';

export interface PlaceProps {
  category: ShownCategory;
  date: CalendarDate;
  says: DayAnswer['says'];
  onSay: (says: DayAnswer['says']) => void;
  addLocation: AddLocation;
  faint?: boolean;
  placeOnly?: boolean;
  /** The index of a place whose dialog is open at first. */
  changingFirst?: number;
}

/** A category's places on a day, each opening the list of the others. */
export function PlacePills({
  category,
  date,
  says,
  onSay,
  addLocation,
  faint,
  placeOnly = false,
  changingFirst,
}: PlaceProps): ReactElement {
  const t = useTranslate();
  const { region } = useFarm();
  const places = placeNames(t, useRoster().locations, says);
  const [changing, setChanging] = useState(changingFirst);
  const legs = says === 'stayed_in' ? [] : says;
  const at = changing ?? 0;
  const close = (): void => setChanging(undefined);
  const replace = (leg: Leg | 'stayed_in' | null): void => {
    onSay(leg === 'stayed_in' ? leg : legsOf([...legs.slice(0, at), ...(leg ? [leg] : []), ...legs.slice(at + 1)]));
    close();
  };
  const addAndTake = (): void => {
    close();
    addLocation((place) => replace(legAt(region, category, date, place, legs.at(at))));
  };

  return (
    <Box className="ml-auto max-w-full items-end gap-1">
      {places.map((place, index) => (
        <Tappable
          key={index}
          summary={t('day.changePlace', { place, name: category.label })}
          onPress={() => setChanging(index)}
          className="min-h-target max-w-full flex-row items-center gap-0.5 rounded-dialog bg-fill pl-3 pr-2 active:opacity-60"
        >
          <AppText tone={faint ? 'secondary' : 'ink'} className="shrink">
            {place}
          </AppText>
          <Icon name="chevron-down" size={18} tone="secondary" />
        </Tappable>
      ))}
      {changing !== undefined && (
        <LegDialog
          category={category}
          date={date}
          leg={says === 'stayed_in' ? says : legs.at(at)}
          placeOnly={placeOnly}
          onPick={replace}
          onAddLocation={addAndTake}
          onSecondPlace={at < legs.length ? () => setChanging(legs.length) : undefined}
          onRemove={at < legs.length && legs.length > 1 ? () => replace(null) : undefined}
          onClose={close}
        />
      )}
    </Box>
  );
}
