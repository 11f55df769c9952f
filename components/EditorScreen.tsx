import type { ReactElement, ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';

import { useAction } from '@/src/hooks/useAction';
import { useBackStep } from '@/src/hooks/useBackStep';
import { hasInput, useUnsavedReport, type EditorExit } from '@/src/hooks/useEditorExit';
import { useTranslate } from '@/src/hooks/useTranslate';

import { Button } from './Button';
import { SaveFooter } from './SaveFooter';
import { Screen } from './Screen';

interface Props<Input extends FieldValues, Values> {
  title: string;
  context?: string;
  form: UseFormReturn<Input, unknown, Values>;
  exit: EditorExit;
  /** Gives the record's id, or null if it was not saved. */
  store: (values: Values) => Promise<string | null>;
  /** Gives whether the record has gone from the list. It may save the form with some values changed instead. */
  remove?: (saveForm: (changes: Partial<Values>) => Promise<boolean>) => Promise<boolean>;
  /** Another form that stands in this one's place for now. */
  cover?: ReactElement | null;
  children: ReactNode;
}

/** The page around a record's fields, with Save, Delete and the way back. */
export function EditorScreen<Input extends FieldValues, Values>({
  title,
  context,
  form,
  exit,
  store,
  remove,
  cover,
  children,
}: Props<Input, Values>): ReactElement {
  const t = useTranslate();
  const { isDirty } = useFormState({ control: form.control });
  useUnsavedReport(form, exit, !!cover);
  useBackStep(!!exit.inline, () => exit.onBack(hasInput(form)));

  async function submit(changes: Partial<Values> = {}): Promise<string | null> {
    let id: string | null = null;
    await form.handleSubmit(async (values) => (id = await store({ ...values, ...changes })))();
    return id;
  }
  const save = useAction(async (onSaved?: (id: string) => void) => {
    const id = await submit();
    if (id) onSaved?.(id);
  });
  const offerToDelete = useAction(
    async () => (await remove?.(async (changes) => (await submit(changes)) !== null)) && exit.onDone(null),
  );

  return (
    cover ?? (
      <Screen
        title={title}
        context={context}
        onBack={() => exit.onBack(isDirty)}
        footer={
          <SaveFooter control={form.control} onSave={() => save(exit.onDone)}>
            {exit.onAnother && (
              <Button look="outline" label={t('form.saveAndAdd')} onPress={() => save(exit.onAnother)} />
            )}
          </SaveFooter>
        }
      >
        {children}
        {remove && (
          <Button look="caution" icon="trash-can-outline" label={t('common.delete')} onPress={offerToDelete} />
        )}
      </Screen>
    )
  );
}
