import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';

export function Section({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <View className="gap-1.5">
      <AppText heading={2} face="label" tone="secondary" className="uppercase tracking-wide">
        {label}
      </AppText>
      {children}
    </View>
  );
}
