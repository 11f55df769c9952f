import { createContext, use } from 'react';

import { COLOURS, type Colours } from '@/constants/theme';

export const PaletteContext = createContext<Colours>(COLOURS.light);

/** For what takes no class name: icons, drawings and Paper. */
export function usePalette(): Colours {
  return use(PaletteContext);
}
