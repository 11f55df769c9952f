import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useEffect } from 'react';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type * as z from 'zod/mini';

/** After a refused save each change checks the whole form, because mending one field can clear another's error. */
export function useCheckedForm<Input extends FieldValues, Values>(
  schema: z.ZodMiniType<Values, Input>,
  opening: NoInfer<Input>,
): UseFormReturn<Input, unknown, Values> {
  const form = useForm<Input, unknown, Values>({
    defaultValues: opening as DefaultValues<Input>,
    resolver: standardSchemaResolver(schema),
    reValidateMode: 'onSubmit',
  });
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ name, isSubmitted }) => name && isSubmitted && void form.trigger(),
      }),
    [form],
  );
  return form;
}
