import type { ReactElement } from 'react';

import { DateTimeField } from '@/components/DateTimeField';
import { Notice } from '@/components/Notice';
import { Pair } from '@/components/Pair';
import { SwitchRow } from '@/components/SwitchRow';
import type { EntryFormState } from '@/src/hooks/useEntryForm';
import { useFormField } from '@/src/hooks/useFormField';
import { useToday } from '@/src/hooks/useToday';
import { useTranslate } from '@/src/hooks/useTranslate';
import { dayTitle } from '@/src/i18n/dates';
import { joinPhrases } from '@/src/i18n/phrases';
import { isCalendarDate } from '@/src/rules/calendar';
import { earliestDate } from '@/src/rules/forms';

export function DayFields({
  state: { form, forecast },
  singleDay,
}: {
  state: EntryFormState;
  singleDay: boolean;
}): ReactElement {
  const t = useTranslate();
  const today = useToday();
  const first = useFormField(form.control, 'first');
  const last = useFormField(form.control, 'last');
  const severalDays = useFormField(form.control, 'severalDays');

  const dateField = (label: string, { value, error, onChange }: typeof first): ReactElement => {
    const date = value ?? today;
    // A browser lays the date out in its own way, so the hint spells it the Swiss way.
    const hint = isCalendarDate(date) ? dayTitle(t.language, date) : undefined;
    return (
      <DateTimeField
        mode="date"
        label={label}
        hint={hint}
        error={error}
        value={date}
        onChange={onChange}
        min={earliestDate(today)}
        max={today}
      />
    );
  };

  return (
    <>
      {severalDays.value ? (
        <Pair>
          {dateField(t('entry.firstDay'), first)}
          {dateField(t('entry.lastDay'), last)}
        </Pair>
      ) : (
        dateField(t('entry.date'), first)
      )}
      {!singleDay && <SwitchRow label={t('entry.severalDays')} {...severalDays} />}
      {forecast && (
        <Notice
          text={joinPhrases(
            t('entry.willSave', { count: forecast.fresh }),
            forecast.skipped > 0 && t('entry.willSkip', { count: forecast.skipped }),
          )}
        />
      )}
    </>
  );
}
