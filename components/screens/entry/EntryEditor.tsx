import { useEffect, useState, type ReactElement } from 'react';
import { useFormState } from 'react-hook-form';

import { AfterDoubleTap } from '@/components/AfterDoubleTap';
import { Button } from '@/components/Button';
import { SaveFooter } from '@/components/SaveFooter';
import { Screen } from '@/components/Screen';
import { inlineExit } from '@/src/hooks/useEditorExit';
import { useEntryForm } from '@/src/hooks/useEntryForm';
import { useToday } from '@/src/hooks/useToday';
import { useTranslate } from '@/src/hooks/useTranslate';
import { dayTitle } from '@/src/i18n/dates';
import type { EntryInput } from '@/src/rules/forms';
import type { Entry } from '@/src/rules/records';

import { DayFields } from './DayFields';
import { DetailFields } from './DetailFields';
import { TripFields } from './TripFields';
import { CategoryEditor } from '../herd/CategoryEditor';
import { LocationEditor } from '../herd/LocationEditor';

interface Props {
  values: EntryInput;
  entry?: Entry;
  onUnsaved: (unsaved: boolean) => void;
  onDone: () => void;
  onBack?: () => void;
}

export function EntryEditor({ values, entry, onUnsaved, onDone, onBack }: Props): ReactElement {
  const t = useTranslate();
  const today = useToday();
  const state = useEntryForm(values, entry, onDone);
  const { control, setValue, getValues } = state.form;
  const { isDirty, errors, isSubmitted } = useFormState({ control });
  // A missing category or location is added in this screen's place, so the form keeps what was typed.
  const [adding, setAdding] = useState<'category' | 'location' | null>(null);
  const [cameBack, setCameBack] = useState(false);
  const unsaved = isDirty || adding !== null;
  useEffect(() => onUnsaved(unsaved), [onUnsaved, unsaved]);

  const exit = inlineExit((id) => {
    const asEdit = { shouldDirty: true, shouldValidate: isSubmitted };
    if (id && adding === 'location') setValue('locationId', id, asEdit);
    if (id && adding === 'category') setValue('categoryIds', entry ? [id] : [...getValues('categoryIds'), id], asEdit);
    setAdding(null);
    setCameBack(true);
  });
  if (adding) return adding === 'category' ? <CategoryEditor exit={exit} /> : <LocationEditor exit={exit} />;

  const footer = <SaveFooter invalid={Object.keys(errors).length > 0} onSave={state.save} />;
  return (
    <Screen
      title={t(entry ? 'entry.edit' : 'entry.new')}
      context={t('entry.todayIs', { day: dayTitle(t.language, today) })}
      onBack={onBack}
      footer={cameBack ? <AfterDoubleTap>{footer}</AfterDoubleTap> : footer}
    >
      <TripFields state={state} opened={values} single={!!entry} onAdd={setAdding} />
      <DayFields state={state} singleDay={!!entry} />
      <DetailFields state={state} />
      {entry && <Button look="caution" icon="trash-can-outline" label={t('entry.delete')} onPress={state.remove} />}
    </Screen>
  );
}
