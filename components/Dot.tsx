import type { ReactElement } from 'react';
import { View } from 'react-native';

/** A category's colour. */
export function Dot({ colour }: { colour: string }): ReactElement {
  return <View className="h-3 w-3 rounded-full" style={{ backgroundColor: colour }} />;
}
