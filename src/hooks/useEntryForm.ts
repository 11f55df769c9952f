import { useEffect } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';

import { change } from '@/src/actions/change';
import { agreesToKind, removeEntry } from '@/src/actions/entries';
import { changeEntry, logOutings, logSpan } from '@/src/records/commands/entries';
import { beginStays } from '@/src/records/commands/stays';
import type { Command } from '@/src/records/journal';
import type { ShownCategory } from '@/src/records/roster';
import { entryForm, planEntry } from '@/src/rules/forms/entryForm';
import type { EntryInput, EntryPlan, EntryValues, Surroundings } from '@/src/rules/forms/entryForm';
import { expandPlan } from '@/src/rules/herd/outings';
import type { Entry } from '@/src/rules/records';
import { readToday, shownDay } from '@/src/shell/clock';

import { useAction } from './useAction';
import { useCheckedForm } from './useCheckedForm';
import { hasInput } from './useEditorExit';
import { useFarm, useRoster } from './useRecords';
import { useToday } from './useToday';
import { useTranslate } from './useTranslate';

export interface EntryFormState {
  form: UseFormReturn<EntryInput, unknown, EntryValues>;
  plan: EntryPlan<ShownCategory>;
  /** What Save would run with these values, or null while they are not valid. */
  commandFor: (input: EntryInput) => Command<void> | null;
  save: () => void;
  remove: () => void;
}

function commandOf(values: EntryValues, around: Surroundings, entry: Entry | undefined): Command<void> | null {
  const { categories, dates, kind } = planEntry(values, around);
  const { extent, locationId, reason, start, end, note } = values;
  if (!kind) return null;
  const outings = expandPlan(around.region, {
    locationId,
    kind,
    reason,
    start,
    end,
    note,
    categories,
    dates: extent === 'stay' ? [dates[0]] : dates,
  });
  if (entry) return changeEntry(entry, outings[0]);
  return extent === 'days'
    ? logSpan(outings, values.alsoLogged)
    : (extent === 'day' ? logOutings : beginStays)(outings);
}

/** A form that was filled in before midnight keeps that day. An untouched one turns. */
function useDayOfFilling(form: EntryFormState['form']): void {
  useEffect(
    () =>
      shownDay.subscribe((_today, yesterday) => {
        const { first, last, extent } = form.getValues();
        if (!hasInput(form)) return;
        if (first === null) form.setValue('first', yesterday);
        if (last === null && extent === 'days') form.setValue('last', yesterday);
      }),
    [form],
  );
}

export function useEntryForm(opening: EntryInput, entry: Entry | undefined, onDone: () => void): EntryFormState {
  const t = useTranslate();
  const { region } = useFarm();
  const around = { region, ...useRoster(), today: useToday(), keptDate: entry?.date };
  const atTheTap = (): Surroundings<ShownCategory> => ({ ...around, today: readToday() });
  const form = useCheckedForm(entryForm(atTheTap), opening);
  useDayOfFilling(form);

  const [first, last, extent, weekdays, categoryIds, locationId, kind, reason] = useWatch({
    control: form.control,
    name: ['first', 'last', 'extent', 'weekdays', 'categoryIds', 'locationId', 'kind', 'reason'],
  });

  async function submit(values: EntryValues): Promise<void> {
    const chosenKind = planEntry(values, atTheTap()).kind;
    const command = commandOf(values, atTheTap(), entry);
    if (!chosenKind || !command) return;
    const location = around.locations.find(({ id }) => id === values.locationId);
    const asBefore = entry?.locationId === values.locationId && entry.kind === chosenKind;
    if (!asBefore && !(await agreesToKind(location, chosenKind))) return;
    if (await change(command, entry && { ifSingle: t('entry.saved', { count: 1 }) })) onDone();
  }

  return {
    form,
    plan: planEntry({ first, last, extent, weekdays, categoryIds, locationId, kind, reason }, around),
    commandFor(input) {
      const values = entryForm(() => around).safeParse(input).data;
      return values ? commandOf(values, around, entry) : null;
    },
    save: useAction(() => {
      // The form library would draw every field twice more, which only errors need.
      const values = entryForm(atTheTap).safeParse(form.getValues()).data;
      return values ? submit(values) : form.handleSubmit(submit)();
    }),
    remove: useAction(async () => entry && (await removeEntry(entry)) && onDone()),
  };
}
