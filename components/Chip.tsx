import type { ReactElement } from 'react';

import { AppText } from './AppText';
import { Tappable } from './base/Tappable';
import { Dot } from './Dot';
import { Icon } from './Icon';
import type { IconName } from './iconSet';

interface Props {
  label: string;
  /** Its name, where the label alone does not tell it from others. */
  summary?: string;
  onPress: () => void;
  role?: 'radio' | 'checkbox' | 'button';
  selected?: boolean;
  colour?: string;
  icon?: IconName;
  disabled?: boolean;
  /** For a row of short labels: the chosen ones are filled, and have no tick. */
  compact?: boolean | 'words';
}

export function Chip({
  label,
  summary,
  onPress,
  role = 'button',
  selected = false,
  colour,
  icon,
  compact,
  disabled,
}: Props): ReactElement {
  const glyph = selected && !compact ? 'check' : icon;
  const filled = compact && selected;
  return (
    <Tappable
      role={role}
      summary={summary}
      on={role === 'button' ? undefined : selected}
      disabled={disabled}
      onPress={onPress}
      className={`min-h-target min-w-target max-w-full flex-row items-center justify-center gap-1.5 rounded-dialog border py-1 active:opacity-60 ${compact === true ? 'px-1' : 'px-3'} ${filled ? 'bg-ink' : 'bg-fill'} ${selected ? 'border-ink' : 'border-rule'}`}
    >
      {glyph && <Icon name={glyph} size={16} />}
      {colour && !glyph && <Dot colour={colour} />}
      <AppText
        face={compact === 'words' ? 'label' : selected ? 'title' : 'book'}
        tone={filled ? 'page' : selected || role === 'button' ? 'ink' : 'secondary'}
        className="shrink"
      >
        {label}
      </AppText>
    </Tappable>
  );
}
