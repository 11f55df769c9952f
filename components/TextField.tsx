import type { ReactElement, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { usePalette } from '@/src/hooks/usePalette';

import { controlClasses, Field, type FieldProps } from './Field';

interface Props
  extends
    FieldProps,
    Pick<
      TextInputProps,
      'autoFocus' | 'inputMode' | 'multiline' | 'placeholder' | 'autoCapitalize' | 'autoCorrect' | 'onSubmitEditing'
    > {
  value: string;
  onChange: (value: string) => void;
  focusRef?: Ref<TextInput>;
}

export function TextField({ label, hint, error, onChange, focusRef, ...input }: Props): ReactElement {
  return (
    <Field label={label} hint={hint} error={error}>
      <TextInput
        ref={focusRef}
        aria-label={label}
        aria-invalid={!!error}
        autoComplete="off"
        onChangeText={onChange}
        numberOfLines={input.multiline ? 3 : undefined}
        textAlignVertical={input.multiline ? 'top' : 'center'}
        placeholderTextColor={usePalette().hint}
        className={controlClasses(error)}
        {...input}
      />
    </Field>
  );
}
