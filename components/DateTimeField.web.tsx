import type { ReactElement, SyntheticEvent } from 'react';

import type { DateTimeProps } from './dateTimeProps';
import { controlClasses, Field } from './Field';

/** A half-typed time reads as empty. Passing this instead gets it an error rather than dropping it. */
const INCOMPLETE = '?';

export function DateTimeField({ mode, value, onChange, min, max, label, hint, error }: DateTimeProps): ReactElement {
  const report = ({ currentTarget: input }: SyntheticEvent<HTMLInputElement>): void => {
    const typed = input.validity.badInput ? INCOMPLETE : input.value;
    if (typed !== value) onChange(typed);
  };
  return (
    <Field label={label} hint={hint} error={error}>
      <input
        type={mode}
        aria-label={label}
        aria-invalid={!!error}
        value={value === INCOMPLETE ? '' : value}
        min={min}
        max={max}
        onChange={report}
        onBlur={report}
        className={`w-full min-w-0 ${controlClasses(error)}`}
      />
    </Field>
  );
}
