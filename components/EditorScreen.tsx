import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';

import { useAction } from '@/src/hooks/useAction';
import type { EditorExit } from '@/src/hooks/useEditorExit';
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
  /** Gives whether the record has gone from the list. */
  remove?: () => Promise<boolean>;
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
  children,
}: Props<Input, Values>): ReactElement {
  const t = useTranslate();
  const { isDirty, errors } = useFormState({ control: form.control });
  const { onUnsaved, onBack, onDone } = exit;
  useEffect(() => onUnsaved?.(isDirty), [onUnsaved, isDirty]);

  const save = useAction(
    form.handleSubmit(async (values) => {
      const id = await store(values);
      if (id) onDone(id);
    }),
  );
  const offerToDelete = useAction(async () => (await remove?.()) && onDone(null));

  return (
    <Screen
      title={title}
      context={context}
      onBack={() => onBack(isDirty)}
      footer={<SaveFooter invalid={Object.keys(errors).length > 0} onSave={save} />}
    >
      {children}
      {remove && <Button look="caution" icon="trash-can-outline" label={t('common.delete')} onPress={offerToDelete} />}
    </Screen>
  );
}
