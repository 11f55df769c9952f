import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Box } from '@/components/base/Box';
import { Tappable } from '@/components/base/Tappable';
import { useRoster } from '@/src/hooks/useRecords';
import { useTranslate } from '@/src/hooks/useTranslate';
import { placeNames } from '@/src/i18n/trips';
import type { ShownCategory } from '@/src/records/roster';
import type { Leg } from '@/src/rules/planning/places';

/** Where the main button will log a category. Each place opens the day sheet at the list of the others. */
export function CardPlaces({ category, legs }: { category: ShownCategory; legs: Leg[] }): ReactElement {
  const t = useTranslate();
  return (
    <Box className="max-w-[34%] justify-center">
      {placeNames(t, useRoster().locations, legs).map((place, index) => (
        <Tappable
          key={index}
          summary={t('day.changePlace', { place, name: category.label })}
          onPress={() => router.push({ pathname: '/day', params: { change: category.id, place: index } })}
          className="min-h-target min-w-target justify-center py-0.5 active:opacity-60"
        >
          <AppText size="small" className="overflow-hidden rounded-group bg-fill px-2 py-1.5 text-center">
            {place}
          </AppText>
        </Tappable>
      ))}
    </Box>
  );
}
