import type { ReactElement } from 'react';

import { Tappable } from './base/Tappable';
import { Icon } from './Icon';
import type { IconName } from './iconSet';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  size?: number;
  disabled?: boolean;
  repeats?: boolean;
}

export function IconButton({ icon, label, onPress, size = 28, disabled = false, repeats }: Props): ReactElement {
  return (
    <Tappable
      label={label}
      disabled={disabled}
      repeats={repeats}
      onPress={onPress}
      className="h-target w-target items-center justify-center rounded-full active:bg-fill"
    >
      <Icon name={icon} size={size} tone={disabled ? 'outline' : 'ink'} />
    </Tappable>
  );
}
