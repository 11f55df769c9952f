import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

export const controlClasses = (error: string | undefined): string =>
  `min-h-[48px] rounded-tile border bg-page px-3 py-2.5 font-book text-body text-ink ${error ? 'border-danger' : 'border-outline'}`;

/** The label above a control, and its error or hint below. */
export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <View className="gap-1.5">
      <AppText face="label" tone="secondary">
        {label}
      </AppText>
      {children}
      {error ? (
        <AppText role="alert" tone="danger">
          {error}
        </AppText>
      ) : (
        !!hint && <AppText tone="hint">{hint}</AppText>
      )}
    </View>
  );
}
