import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { Icon } from './Icon';
import type { IconName } from './iconSet';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  size?: number;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, size = 28, disabled = false }: Props): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className="h-target w-target items-center justify-center rounded-full active:bg-fill"
    >
      <Icon name={icon} size={size} tone={disabled ? 'outline' : 'ink'} />
    </Pressable>
  );
}
