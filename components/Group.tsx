import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

/** An outlined box with a rule between its children. */
export function Group({ children }: { children: ReactNode }): ReactElement {
  return (
    <View className="rounded-group border border-rule px-3">
      {Children.map(Children.toArray(children), (child, index) => (
        <View className={`py-2 ${index > 0 ? 'border-t border-rule' : ''}`}>{child}</View>
      ))}
    </View>
  );
}
