import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { AppText } from './AppText';
import { Dot } from './Dot';
import { Icon } from './Icon';
import type { IconName } from './iconSet';
import { onSpaceKey } from './spaceKey';

interface Props {
  label: string;
  onPress: () => void;
  role?: 'radio' | 'checkbox' | 'button';
  selected?: boolean;
  colour?: string;
  icon?: IconName;
}

export function Chip({ label, onPress, role = 'button', selected = false, colour, icon }: Props): ReactElement {
  const glyph = selected ? 'check' : icon;
  return (
    <Pressable
      role={role}
      {...(role !== 'button' && { 'aria-checked': selected, ...onSpaceKey(onPress) })}
      onPress={() => onPress()}
      className={`min-h-target min-w-target max-w-full flex-row items-center justify-center gap-1.5 rounded-dialog border bg-fill px-3 py-1 active:opacity-60 ${selected ? 'border-ink' : 'border-rule'}`}
    >
      {glyph && <Icon name={glyph} size={16} />}
      {colour && !glyph && <Dot colour={colour} />}
      <AppText
        face={selected ? 'title' : 'book'}
        tone={selected || role === 'button' ? 'ink' : 'secondary'}
        className="shrink"
      >
        {label}
      </AppText>
    </Pressable>
  );
}
