import type { ReactElement } from 'react';

import { usePalette } from '@/src/hooks/usePalette';

import Glyph, { type IconProps } from './iconSet';

export function Icon({ name, size = 20, tone = 'ink' }: IconProps): ReactElement {
  return <Glyph name={name} size={size} color={usePalette()[tone]} aria-hidden />;
}
