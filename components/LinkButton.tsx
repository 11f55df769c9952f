import type { ReactElement } from 'react';

import { AppText, type TextTone } from './AppText';
import { Tappable } from './base/Tappable';

export function LinkButton({
  label,
  onPress,
  tone,
  small = false,
}: {
  label: string;
  onPress: () => void;
  tone?: TextTone;
  small?: boolean;
}): ReactElement {
  return (
    <Tappable onPress={onPress} className="min-h-target min-w-target max-w-full justify-center py-1 active:opacity-60">
      <AppText size={small ? 'small' : 'caption'} face="title" tone={tone} className="text-center underline">
        {label}
      </AppText>
    </Tappable>
  );
}
