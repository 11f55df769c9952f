import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

/** Two short fields side by side, or one above the other where they do not fit. */
export function Pair({ children }: { children: [ReactNode, ReactNode] }): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-x-2 gap-y-3">
      <View className="shrink grow basis-[9.5rem]">{children[0]}</View>
      <View className="shrink grow basis-[9.5rem]">{children[1]}</View>
    </View>
  );
}
