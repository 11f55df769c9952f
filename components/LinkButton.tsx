import type { ReactElement } from 'react';

import { AppText, type TextTone } from './AppText';
import { Tappable } from './base/Tappable';

export function LinkButton({
  label,
  onPress,
  tone,
}: {
  label: string;
  onPress: () => void;
  tone?: TextTone;
}): ReactElement {
  return (
    <Tappable
      onPress={onPress}
      className="min-h-target min-w-target max-w-full justify-center self-start active:opacity-60"
    >
      <AppText face="title" tone={tone} className="underline">
        {label}
      </AppText>
    </Tappable>
  );
}
