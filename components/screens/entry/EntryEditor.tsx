import { useState, type ReactElement, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { Button } from '@/components/Button';
import { ForecastLine } from '@/components/ForecastLine';
import { SaveFooter } from '@/components/SaveFooter';
import { Screen } from '@/components/Screen';
import { inlineExit, useUnsavedReport } from '@/src/hooks/useEditorExit';
import { useEntryForm, type EntryFormState } from '@/src/hooks/useEntryForm';
import { useToday } from '@/src/hooks/useToday';
import { useTranslate } from '@/src/hooks/useTranslate';
import { dayTitle } from '@/src/i18n/dates';
import { spanText } from '@/src/i18n/phrases';
import type { EntryInput } from '@/src/rules/forms/entryForm';
import type { Entry } from '@/src/rules/records';

import { DayFields } from './DayFields';
import { DetailFields } from './DetailFields';
import { TripFields } from './TripFields';
import { ExemptionEditor } from '../exemption/ExemptionEditor';
import { CategoryEditor } from '../herd/CategoryEditor';
import { LocationEditor } from '../herd/LocationEditor';

interface Props {
  values: EntryInput;
  entry?: Entry;
  onUnsaved: (unsaved: boolean) => void;
  onDone: () => void;
  onBack?: () => void;
  /** What the screen puts above the fields, and beside the title. */
  lead?: (state: EntryFormState, entry?: Entry) => ReactNode;
  aside?: (state: EntryFormState, entry?: Entry) => ReactNode;
}

function EntryForecast({ state: { form, plan, commandFor } }: { state: EntryFormState }): ReactElement {
  const input = useWatch({ control: form.control }) as EntryInput;
  return <ForecastLine command={commandFor(input)} input={[input, plan.span]} />;
}

export function EntryEditor({ values, entry, onUnsaved, onDone, onBack, lead, aside }: Props): ReactElement {
  const t = useTranslate();
  const today = useToday();
  const state = useEntryForm(values, entry, onDone);
  const { form, plan } = state;
  // Another form opens in this screen's place, so that this one keeps what was typed.
  const [adding, setAdding] = useState<'category' | 'location' | 'exemption' | null>(null);
  useUnsavedReport(form, { onUnsaved }, adding !== null);

  const exit = inlineExit((id) => {
    // The exemption takes the entry's place, unless that would lose something typed.
    if (id && adding === 'exemption' && form.getValues(['note', 'start', 'end']).join('') === '') return onDone();
    if (id && adding === 'location') form.setValue('kind', null);
    if (id && adding === 'location') form.setValue('locationId', id);
    if (id && adding === 'category')
      form.setValue('categoryIds', entry ? [id] : [...form.getValues('categoryIds'), id]);
    setAdding(null);
  });
  if (adding === 'category') return <CategoryEditor exit={exit} />;
  if (adding === 'location') return <LocationEditor exit={exit} />;
  if (adding === 'exemption')
    return <ExemptionEditor categoryIds={plan.categories.map(({ id }) => id)} span={plan.span} exit={exit} />;

  const { first, last } = plan.span;
  const day = (): string =>
    first === today ? t('entry.todayIs', { day: dayTitle(t.language, first) }) : dayTitle(t.language, first);
  const trip = <TripFields state={state} opened={values} single={!!entry} onAdd={setAdding} />;
  const days = <DayFields state={state} singleDay={!!entry} />;
  return (
    <Screen
      title={t(entry ? 'entry.edit' : 'entry.new')}
      context={plan.dates.length === 0 ? ' ' : first === last ? day() : spanText(t, plan.span)}
      onBack={onBack}
      aside={aside?.(state, entry)}
      summary={<EntryForecast state={state} />}
      footer={
        <SaveFooter control={form.control} onSave={state.save}>
          {entry && <Button look="caution" label={t('entry.delete')} onPress={state.remove} />}
        </SaveFooter>
      }
    >
      {lead?.(state, entry)}
      {entry && days}
      {trip}
      {!entry && days}
      <DetailFields state={state} />
      {!entry && <Button look="outline" label={t('exemption.add')} onPress={() => setAdding('exemption')} />}
    </Screen>
  );
}
