import type { ReactElement } from 'react';

import { AppText } from './AppText';
import { useHugeText } from './base/room';
import { Tappable } from './base/Tappable';
import { Icon } from './Icon';
import type { IconName } from './iconSet';

const LOOKS = {
  primary: { box: 'bg-ink px-5 py-3', tone: 'page' },
  outline: { box: 'border border-outline px-5 py-2.5', tone: 'ink' },
  danger: { box: 'bg-danger px-5 py-3', tone: 'page' },
  caution: { box: 'border border-danger px-5 py-2.5', tone: 'danger' },
} as const;

interface Props {
  label: string;
  hint?: string;
  onPress: () => void;
  look?: keyof typeof LOOKS;
  icon?: IconName;
  disabled?: boolean;
}

export function Button({ label, hint, onPress, look = 'primary', icon, disabled = false }: Props): ReactElement {
  const { box, tone } = LOOKS[look];
  const bare = useHugeText();
  return (
    <Tappable
      hint={hint}
      disabled={disabled}
      onPress={onPress}
      className={`min-h-target max-w-full flex-row items-center justify-center gap-2 rounded-full active:opacity-70 ${box} ${disabled ? 'opacity-50' : ''}`}
    >
      {icon && !bare && <Icon name={icon} tone={tone} />}
      <AppText size="body" face="label" tone={tone} className="shrink text-center">
        {label}
      </AppText>
    </Tappable>
  );
}
