import type { ThemeProp } from 'react-native-paper/lib/typescript/types';

import { usePalette } from '@/src/hooks/usePalette';

/** Paper takes no class names, so its parts get the tokens as a theme. */
export function usePaperLook(): ThemeProp {
  const { page, ink } = usePalette();
  return {
    colors: { primary: ink, inverseSurface: ink, inverseOnSurface: page, shadow: 'transparent' },
  };
}
