import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import type { ScrollerProps } from './props';

export function Scroller({ className, children }: ScrollerProps): ReactElement {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName={className}>
      {children}
    </ScrollView>
  );
}
