import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';

import { changeEntries } from '@/src/actions/entries';
import { ask } from '@/src/feedback/questions';
import { changeEntry, deleteEntry, logOutings } from '@/src/records/commands/entries';
import { monthOf, monthsFrom, type CalendarDate } from '@/src/rules/calendar';
import { chosenKind } from '@/src/rules/entryDefaults';
import { chosenSpan, entryForm, spanProblems, type EntryInput, type EntryValues } from '@/src/rules/forms';
import { minimumFor } from '@/src/rules/minimums';
import { expandPlan, splitDuplicates, type OutingPlan } from '@/src/rules/outings';
import type { Entry, Kind } from '@/src/rules/records';
import { readToday } from '@/src/shell/clock';

import { useAction } from './useAction';
import { useEntries, useFarm, useRoster } from './useRecords';
import { useToday } from './useToday';
import { useTranslate } from './useTranslate';

export interface EntryFormState {
  form: UseFormReturn<EntryInput, unknown, EntryValues>;
  kind: Kind;
  /** A yard outing in a pasture month. */
  takesReason: boolean;
  /** For several days: how many entries a save would add, and how many it would skip. */
  forecast: { fresh: number; skipped: number } | null;
  save: () => void;
  remove: () => void;
}

const NO_DETAILS = { reason: null, start: null, end: null, note: null };

export function useEntryForm(defaultValues: EntryInput, entry: Entry | undefined, onDone: () => void): EntryFormState {
  const t = useTranslate();
  const today = useToday();
  const { region } = useFarm();
  const roster = useRoster();
  const form = useForm<EntryInput, unknown, EntryValues>({
    defaultValues,
    resolver: standardSchemaResolver(entryForm(readToday, entry?.date)),
  });
  const [first, last, severalDays, categoryIds, locationId, kind] = useWatch({
    control: form.control,
    name: ['first', 'last', 'severalDays', 'categoryIds', 'locationId', 'kind'],
  });

  const planOf = (
    values: Omit<EntryValues, keyof typeof NO_DETAILS>,
    day: CalendarDate,
  ): Omit<OutingPlan, keyof typeof NO_DETAILS> => {
    const span = chosenSpan(values, day);
    const location = roster.locations.find(({ id }) => id === values.locationId);
    const categories = roster.categories.filter(({ id }) => values.categoryIds.includes(id));
    return {
      ...span,
      categories,
      locationId: values.locationId,
      kind: chosenKind(values.kind, location, region, span.first),
    };
  };

  const days = { first, last, severalDays };
  const plan = planOf({ ...days, categoryIds, locationId, kind }, today);
  const months =
    spanProblems(days, today, entry?.date).length === 0 ? monthsFrom(monthOf(plan.first), monthOf(plan.last)) : [];
  const existing = useEntries(severalDays ? months : []);
  const split =
    severalDays && months.length > 0 && existing
      ? splitDuplicates(expandPlan(region, { ...plan, ...NO_DETAILS }), existing)
      : null;

  async function submit(values: EntryValues): Promise<void> {
    const { reason, start, end, note } = values;
    const outings = expandPlan(region, { ...planOf(values, readToday()), reason, start, end, note });
    if (outings.length === 0) return form.setError('categoryIds', { message: 'categoryMissing' });
    if (split?.fresh.length === 0) return void ask({ title: t('entry.nothingNew') });
    const saved = await changeEntries(
      (onDuplicate) =>
        entry
          ? changeEntry(entry, outings[0], onDuplicate)
          : logOutings(outings, values.severalDays ? 'skip' : onDuplicate),
      (count) => t('entry.saved', { count }),
    );
    if (saved) onDone();
  }

  async function removeEntry(): Promise<void> {
    if (
      entry &&
      (await changeEntries(
        () => deleteEntry(entry),
        () => t('entry.deleted'),
      ))
    )
      onDone();
  }

  return {
    form,
    kind: plan.kind,
    takesReason:
      plan.kind === 'exercise_yard' &&
      plan.categories.some((category) => months.some((month) => minimumFor(region, category, month).pastureOnly)),
    forecast: split && { fresh: split.fresh.length, skipped: split.duplicates.length },
    save: useAction(form.handleSubmit(submit)),
    remove: useAction(removeEntry),
  };
}
