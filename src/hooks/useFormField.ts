import { useController } from 'react-hook-form';
import type { Control, FieldPath, FieldPathValue, FieldValues, RefCallBack } from 'react-hook-form';

import type { FieldProblem } from '@/src/rules/forms/formFields';

import { useTranslate } from './useTranslate';

interface Bound<V> {
  value: V;
  onChange: (value: V) => void;
  error: string | undefined;
  focusRef: RefCallBack;
}

/** The props that tie a control to a form's field, with its problem in the user's language. */
export function useFormField<Input extends FieldValues, Name extends FieldPath<Input>, Output>(
  control: Control<Input, unknown, Output>,
  name: Name,
): Bound<FieldPathValue<Input, Name>> {
  const t = useTranslate();
  const { field, fieldState } = useController({ control, name });
  const problem = fieldState.error?.message as FieldProblem | undefined;
  return {
    value: field.value,
    onChange: field.onChange,
    error: problem && t(`problem.${problem}`),
    focusRef: field.ref,
  };
}
