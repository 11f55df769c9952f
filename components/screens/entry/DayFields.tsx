import type { ReactElement } from 'react';

import { ManyChoices } from '@/components/Choices';
import { DateField } from '@/components/DateField';
import { Pair } from '@/components/Pair';
import { SwitchRow } from '@/components/SwitchRow';
import type { EntryFormState } from '@/src/hooks/useEntryForm';
import { useFormField } from '@/src/hooks/useFormField';
import { useEntries } from '@/src/hooks/useRecords';
import { useToday } from '@/src/hooks/useToday';
import { useTranslate } from '@/src/hooks/useTranslate';
import { weekdayOptions } from '@/src/i18n/dates';
import { isCalendarDate } from '@/src/rules/calendar';
import { gapEnd, gapMonths } from '@/src/rules/forms/entryDefaults';
import { owesEveryDay } from '@/src/rules/law/minimums';
import { earliestDate } from '@/src/rules/limits';

interface Props {
  state: EntryFormState;
  singleDay: boolean;
}

export function DayFields({ state: { form, plan }, singleDay }: Props): ReactElement {
  const t = useTranslate();
  const today = useToday();
  const first = useFormField(form.control, 'first');
  const last = useFormField(form.control, 'last');
  const extent = useFormField(form.control, 'extent');
  const weekdays = useFormField(form.control, 'weekdays');

  const alsoLogged = useFormField(form.control, 'alsoLogged');

  const forgotten =
    !singleDay && first.value && isCalendarDate(first.value) && first.value < today ? first.value : null;
  const following = useEntries(forgotten ? gapMonths(forgotten) : []);
  const setSeveralDays = (on: boolean): void => {
    if (on && forgotten && last.value === null)
      last.onChange(following ? gapEnd(forgotten, form.getValues('categoryIds'), following, today) : forgotten);
    extent.onChange(on ? 'days' : 'day');
  };
  const dateField = (label: string, { value, error, onChange }: typeof first): ReactElement => (
    <DateField
      label={label}
      error={error}
      value={value ?? today}
      onChange={onChange}
      min={earliestDate(today)}
      max={today}
    />
  );
  const mayStay = extent.value === 'stay' || !plan.categories.some(({ species }) => owesEveryDay(species));

  return (
    <>
      {extent.value === 'days' ? (
        <Pair>
          {dateField(t('entry.firstDay'), first)}
          {dateField(t('entry.lastDay'), last)}
        </Pair>
      ) : (
        dateField(t(extent.value === 'stay' ? 'entry.firstDay' : 'entry.date'), first)
      )}
      {!singleDay && (
        <SwitchRow label={t('entry.severalDays')} value={extent.value === 'days'} onChange={setSeveralDays} />
      )}
      {extent.value === 'days' && (
        <ManyChoices compact label={t('entry.weekdays')} options={weekdayOptions(t.language)} {...weekdays} />
      )}
      {extent.value === 'days' && <SwitchRow label={t('entry.alsoLogged')} {...alsoLogged} />}
      {!singleDay && mayStay && (
        <SwitchRow
          label={t('stay.switch')}
          hint={extent.value === 'stay' ? t('stay.about') : undefined}
          error={extent.error}
          value={extent.value === 'stay'}
          onChange={(on) => extent.onChange(on ? 'stay' : 'day')}
        />
      )}
    </>
  );
}
