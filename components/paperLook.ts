import type { ThemeProp } from 'react-native-paper/lib/typescript/types';

import { SCRIM } from '@/constants/theme';
import { usePalette } from '@/src/hooks/usePalette';

/** Paper takes no class names, so its parts get the tokens as a theme. */
export function usePaperLook(): ThemeProp {
  const { page, ink } = usePalette();
  return {
    colors: { primary: ink, backdrop: SCRIM, inverseSurface: ink, inverseOnSurface: page, shadow: 'transparent' },
  };
}
