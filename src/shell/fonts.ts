import book from '@expo-google-fonts/poppins/400Regular/Poppins_400Regular.ttf';
import label from '@expo-google-fonts/poppins/500Medium/Poppins_500Medium.ttf';
import title from '@expo-google-fonts/poppins/600SemiBold/Poppins_600SemiBold.ttf';
import { loadAsync } from 'expo-font';

import icons from '@/assets/fonts/icons.ttf';
import { ICON_TYPEFACE, TYPEFACES } from '@/constants/theme';

export const loadFonts = (): Promise<unknown> =>
  loadAsync({ [TYPEFACES.book]: book, [TYPEFACES.label]: label, [TYPEFACES.title]: title, [ICON_TYPEFACE]: icons });
