import type { ReactElement } from 'react';

import { useToday } from '@/src/hooks/useToday';
import { useTranslate } from '@/src/hooks/useTranslate';
import { addDays, type CalendarDate } from '@/src/rules/calendar';
import { earliestDate } from '@/src/rules/limits';

import { Box } from './base/Box';
import { IconButton } from './IconButton';

/** Steps to the day before or after, up to today. */
export function DayStepper({
  date,
  onStep,
}: {
  date: CalendarDate;
  onStep: (date: CalendarDate) => void;
}): ReactElement {
  const t = useTranslate();
  const today = useToday();
  return (
    <Box className="flex-row rounded-full bg-fill">
      <IconButton
        repeats
        icon="chevron-left"
        label={t('day.previous')}
        disabled={date <= earliestDate(today)}
        onPress={() => onStep(addDays(date, -1))}
      />
      <IconButton
        repeats
        icon="chevron-right"
        label={t('day.next')}
        disabled={date >= today}
        onPress={() => onStep(addDays(date, 1))}
      />
    </Box>
  );
}
