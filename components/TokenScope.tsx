import { vars } from 'nativewind';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { usePalette } from '@/src/hooks/usePalette';

/** Gives the colour classes below it their values. A Modal needs its own: in a browser it lies outside the root. */
export function TokenScope({ children }: { children: ReactNode }): ReactElement {
  const variables = Object.fromEntries(Object.entries(usePalette()).map(([name, colour]) => [`--${name}`, colour]));
  return (
    <View className="flex-1" style={vars(variables)}>
      {children}
    </View>
  );
}
