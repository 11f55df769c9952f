import type { ReactElement } from 'react';

import { useTranslate } from '@/src/hooks/useTranslate';
import { dayTitle } from '@/src/i18n/dates';
import { isCalendarDate } from '@/src/rules/calendar';

import { DateTimeField } from './DateTimeField';
import type { DateTimeProps } from './dateTimeProps';

/** A browser lays a date out in its own way, so the hint spells it the Swiss way. `hint` stands while there is none. */
export function DateField({ hint, ...field }: Omit<DateTimeProps, 'mode'>): ReactElement {
  const { language } = useTranslate();
  return (
    <DateTimeField mode="date" hint={isCalendarDate(field.value) ? dayTitle(language, field.value) : hint} {...field} />
  );
}
