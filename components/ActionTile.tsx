import type { ReactElement } from 'react';

import { AppText } from './AppText';
import { Tappable } from './base/Tappable';
import { Icon } from './Icon';
import type { IconName } from './iconSet';

interface Props {
  label: string;
  icon?: IconName;
  /** Filled with ink: it is the one to tap, or the one chosen. */
  strong?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

/** A small button that shares a row or column with others. */
export function ActionTile({ label, icon, strong = false, disabled, onPress }: Props): ReactElement {
  const tone = strong ? 'page' : 'ink';
  return (
    <Tappable
      disabled={disabled}
      onPress={onPress}
      className={`min-h-target max-w-full grow items-center justify-center rounded-tile border px-1.5 py-1 active:opacity-70 ${strong ? 'border-ink bg-ink' : 'border-outline'} ${disabled ? 'opacity-50' : ''}`}
    >
      {icon && <Icon name={icon} tone={tone} />}
      <AppText size="small" face="label" tone={tone} className="text-center">
        {label}
      </AppText>
    </Tappable>
  );
}
