import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type { DayCellsProps } from './dayCellsProps';

/** The targets that lie over a row's marks. */
export function DayCells({ cells }: DayCellsProps): ReactElement {
  return (
    <View className="absolute inset-0 flex-row">
      {cells.map(({ name, disabled, onPress }, index) => (
        <Pressable
          key={index}
          role="button"
          aria-label={name}
          disabled={disabled}
          onPress={onPress}
          className="flex-1 rounded-tile border-ink active:border"
        />
      ))}
    </View>
  );
}
