import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { IconName } from '@/components/iconSet';
import { ListRow } from '@/components/ListRow';
import { useRoster } from '@/src/hooks/useRecords';
import { useTranslate } from '@/src/hooks/useTranslate';
import { groupedNumber, joinFacts } from '@/src/i18n/phrases';
import type { LocationType } from '@/src/rules/records';

import { HerdList } from './HerdList';

const LOCATION_ICONS: Record<LocationType, IconName> = {
  valley_pasture: 'grass',
  alpine_pasture: 'image-filter-hdr',
  exercise_yard: 'fence',
  other: 'map-marker-outline',
};

export function LocationsScreen(): ReactElement {
  const t = useTranslate();
  return (
    <HerdList
      list="location"
      records={useRoster().locations}
      row={({ id, label, type, altitudeM, areaAres }) => (
        <ListRow
          key={id}
          icon={LOCATION_ICONS[type]}
          title={label}
          detail={joinFacts(
            t(`locationType.${type}`),
            `${groupedNumber(altitudeM)} m`,
            areaAres !== null && `${groupedNumber(areaAres)} a`,
          )}
          onPress={() => router.push({ pathname: '/locations/edit', params: { id } })}
        />
      )}
    />
  );
}
