import type { ReactElement } from 'react';

import { DateTimeField } from '@/components/DateTimeField';
import { Pair } from '@/components/Pair';
import { TextField } from '@/components/TextField';
import type { EntryFormState } from '@/src/hooks/useEntryForm';
import { useFormField } from '@/src/hooks/useFormField';
import { useTranslate } from '@/src/hooks/useTranslate';

export function DetailFields({ state: { form } }: { state: EntryFormState }): ReactElement {
  const t = useTranslate();
  const start = useFormField(form.control, 'start');
  const end = useFormField(form.control, 'end');
  const note = useFormField(form.control, 'note');
  return (
    <>
      <Pair>
        <DateTimeField optional mode="time" label={t('entry.start')} hint={t('form.optional')} {...start} />
        <DateTimeField optional mode="time" label={t('entry.end')} hint={t('form.optional')} {...end} />
      </Pair>
      <TextField multiline label={t('form.note')} hint={t('form.optional')} {...note} />
    </>
  );
}
