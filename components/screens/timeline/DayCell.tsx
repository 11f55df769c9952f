import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import type { DayCellProps } from './dayCellProps';

export function DayCell({ name, disabled, onPress }: DayCellProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={name}
      disabled={disabled}
      onPress={onPress}
      className="flex-1 rounded-tile border-ink active:border"
    />
  );
}
