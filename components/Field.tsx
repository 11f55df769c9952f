import type { ReactElement, ReactNode } from 'react';

import { AppText } from './AppText';
import { Box } from './base/Box';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

export const controlClasses = (error: string | undefined): string =>
  `min-h-[48px] rounded-tile border bg-page px-3 py-2.5 font-book text-body text-ink ${error ? 'border-danger' : 'border-outline'}`;

export function FieldNote({ hint, error }: Omit<FieldProps, 'label'>): ReactElement | null {
  if (!error) return hint ? <AppText tone="hint">{hint}</AppText> : null;
  return (
    <AppText role="alert" tone="danger">
      {error}
    </AppText>
  );
}

/** The label above a control, and its error or hint below. */
export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <Box className="gap-1.5">
      <AppText face="label" tone="secondary">
        {label}
      </AppText>
      {children}
      <FieldNote hint={hint} error={error} />
    </Box>
  );
}
