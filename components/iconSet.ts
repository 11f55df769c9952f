import createIconSet from '@expo/vector-icons/createIconSet';

import glyphs from '@/assets/fonts/icons.json';
import font from '@/assets/fonts/icons.ttf';
import { ICON_TYPEFACE } from '@/constants/theme';

export type IconName = keyof typeof glyphs;

/** MaterialCommunityIcons, cut down by scripts/assets.ts to those in use. */
export default createIconSet<IconName, string>(glyphs, ICON_TYPEFACE, font);
