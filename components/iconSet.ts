import createIconSet from '@expo/vector-icons/createIconSet';

import glyphs from '@/assets/fonts/icons.json';
import font from '@/assets/fonts/icons.ttf';
import { ICON_TYPEFACE, type Colours } from '@/constants/theme';

export type IconName = keyof typeof glyphs;

export interface IconProps {
  name: IconName;
  size?: number;
  tone?: keyof Colours;
}

/** MaterialCommunityIcons, cut down by scripts/assets.ts to those in use. */
export default createIconSet<IconName, string>(glyphs, ICON_TYPEFACE, font);
