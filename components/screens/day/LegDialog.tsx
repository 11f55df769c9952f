import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { OneChoice } from '@/components/Choices';
import { DialogFrame } from '@/components/DialogFrame';
import { useEntries, useFarm, useRoster } from '@/src/hooks/useRecords';
import { useTranslate } from '@/src/hooks/useTranslate';
import { reasonOptions } from '@/src/i18n/trips';
import type { ShownCategory } from '@/src/records/roster';
import { monthOf, monthsBack, type CalendarDate } from '@/src/rules/calendar';
import { byDateAndTime, countsOn, kindAt, reasonOn, reasonsOffered } from '@/src/rules/herd/outings';
import { seasonOf } from '@/src/rules/law/minimums';
import { placeAfter, type Leg } from '@/src/rules/planning/places';
import type { Category, Location, Region } from '@/src/rules/records';

const LOOKS_BACK_DAYS = 90;

/** An outing to a place, in the stead of another whose reason it keeps. */
export function legAt(region: Region, category: Category, date: CalendarDate, place: Location, before?: Leg): Leg {
  const kind = kindAt(place.type, seasonOf(region, monthOf(date)) === 'summer');
  return {
    locationId: place.id,
    kind,
    reason: reasonOn(region, category, { kind, reason: before?.reason ?? null, date }),
  };
}

interface Props {
  category: ShownCategory;
  date: CalendarDate;
  leg: Leg | 'stayed_in' | undefined;
  /** For the places of many days, which have no reason and are no "stayed in". */
  placeOnly: boolean;
  onPick: (leg: Leg | 'stayed_in') => void;
  onAddLocation: () => void;
  onSecondPlace?: () => void;
  onRemove?: () => void;
  onClose: () => void;
}

/** Changes where one of a row's outings went. Each choice closes it. The place that followed last time comes first. */
export function LegDialog({
  category,
  date,
  leg: current,
  placeOnly,
  onPick,
  onAddLocation,
  onSecondPlace,
  onRemove,
  onClose,
}: Props): ReactElement | null {
  const t = useTranslate();
  const { region } = useFarm();
  const leg = current === 'stayed_in' ? undefined : current;
  const locations = useRoster().locations.filter(({ id, archived }) => !archived || id === leg?.locationId);
  const entries = useEntries(monthsBack(date, LOOKS_BACK_DAYS));
  if (!entries) return null;

  const past = entries.filter((entry) => entry.categoryId === category.id && entry.date < date).sort(byDateAndTime);
  const next = leg && placeAfter(past, leg);
  const places = [...locations.filter(({ id }) => id === next), ...locations.filter(({ id }) => id !== next)];
  const moveTo = (locationId: string): void => {
    const place = locations.find(({ id }) => id === locationId);
    if (place) onPick(locationId === leg?.locationId ? leg : legAt(region, category, date, place, leg));
  };
  return (
    <DialogFrame title={category.label} onClose={onClose}>
      <OneChoice
        unfolded
        label={t('entry.location')}
        options={places.map(({ id, label }) => ({ value: id, label }))}
        value={leg?.locationId ?? null}
        onChange={moveTo}
        extra={
          <>
            {!placeOnly && (
              <Chip
                role="radio"
                icon="barn"
                label={t('kind.stayed_in')}
                selected={current === 'stayed_in'}
                onPress={() => onPick('stayed_in')}
              />
            )}
            <Chip icon="plus" label={t('location.add')} onPress={onAddLocation} />
          </>
        }
      />
      {leg && !placeOnly && !countsOn(region, category, leg.kind, date) && (
        <OneChoice
          label={t('entry.reason')}
          options={reasonOptions(t, reasonsOffered([category.species]))}
          value={leg.reason}
          onChange={(reason) => onPick({ ...leg, reason })}
        />
      )}
      {onSecondPlace && <Button look="outline" label={t('day.secondPlace')} onPress={onSecondPlace} />}
      {onRemove && <Button look="outline" label={t('day.removeLeg')} onPress={onRemove} />}
      <Button look="outline" label={t('common.cancel')} onPress={onClose} />
    </DialogFrame>
  );
}
