import type { ReactElement } from 'react';

import type { Colours } from '@/constants/theme';
import { usePalette } from '@/src/hooks/usePalette';

import Glyph, { type IconName } from './iconSet';

interface Props {
  name: IconName;
  size?: number;
  tone?: keyof Colours;
}

export function Icon({ name, size = 20, tone = 'ink' }: Props): ReactElement {
  return <Glyph name={name} size={size} color={usePalette()[tone]} aria-hidden />;
}
