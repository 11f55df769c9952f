import { useWatch, type UseFormReturn } from 'react-hook-form';

import { agreesToKind, removeEntry, saveEntries } from '@/src/actions/entries';
import { ask } from '@/src/feedback/questions';
import { changeEntry, logOutings, logSpan } from '@/src/records/commands/entries';
import { beginStays } from '@/src/records/commands/stays';
import type { ShownCategory } from '@/src/records/roster';
import { monthOf } from '@/src/rules/calendar';
import { entryForm, planEntry } from '@/src/rules/forms/entryForm';
import type { EntryInput, EntryPlan, EntryValues, Surroundings } from '@/src/rules/forms/entryForm';
import { expandPlan, planSpan, type SpanPlan } from '@/src/rules/herd/outings';
import type { Entry } from '@/src/rules/records';
import { readToday } from '@/src/shell/clock';

import { useAction } from './useAction';
import { useCheckedForm } from './useCheckedForm';
import { useEntries, useFarm, useRoster } from './useRecords';
import { useToday } from './useToday';
import { useTranslate } from './useTranslate';

export interface EntryFormState {
  form: UseFormReturn<EntryInput, unknown, EntryValues>;
  plan: EntryPlan<ShownCategory>;
  /** For more than one day: what a save would write, and what it would skip. */
  forecast: SpanPlan | null;
  save: () => void;
  remove: () => void;
}

export function useEntryForm(opening: EntryInput, entry: Entry | undefined, onDone: () => void): EntryFormState {
  const t = useTranslate();
  const { region } = useFarm();
  const roster = useRoster();
  const around = { region, ...roster, today: useToday(), keptDate: entry?.date };
  const atTheTap = (): Surroundings<ShownCategory> => ({ ...around, today: readToday() });
  const form = useCheckedForm(entryForm(atTheTap), opening);

  const [first, last, extent, weekdays, categoryIds, locationId, kind, reason] = useWatch({
    control: form.control,
    name: ['first', 'last', 'extent', 'weekdays', 'categoryIds', 'locationId', 'kind', 'reason'],
  });
  const plan = planEntry({ first, last, extent, weekdays, categoryIds, locationId, kind, reason }, around);
  const existing = useEntries(extent === 'day' ? [] : [...new Set(plan.dates.map(monthOf))]);
  const trip = plan.kind && { locationId, kind: plan.kind, reason, start: null, end: null, note: null };
  const forecast =
    extent !== 'day' && trip && existing && plan.dates.length > 0
      ? planSpan(
          expandPlan(region, { ...trip, categories: plan.categories, dates: plan.dates }),
          existing,
          plan.categories,
        )
      : null;

  async function submit(values: EntryValues): Promise<void> {
    const { categories, dates, kind: chosenKind } = planEntry(values, atTheTap());
    if (!chosenKind) return;
    if (values.extent === 'days' && forecast && forecast.fresh.length + forecast.excused.length === 0)
      return void ask({ title: t('entry.nothingNew') });
    const location = roster.locations.find(({ id }) => id === values.locationId);
    const asBefore = entry?.locationId === values.locationId && entry.kind === chosenKind;
    if (!asBefore && !(await agreesToKind(location, chosenKind))) return;

    const { start, end, note } = values;
    const details = { locationId: values.locationId, kind: chosenKind, reason: values.reason, start, end, note };
    const outings = expandPlan(region, {
      ...details,
      categories,
      dates: values.extent === 'stay' ? [dates[0]] : dates,
    });
    const log = { day: logOutings, days: logSpan, stay: beginStays }[values.extent];
    if (await saveEntries(entry ? changeEntry(entry, outings[0]) : log(outings))) onDone();
  }

  return {
    form,
    plan,
    forecast,
    save: useAction(form.handleSubmit(submit)),
    remove: useAction(async () => entry && (await removeEntry(entry)) && onDone()),
  };
}
