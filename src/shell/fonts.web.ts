import icons from '@/assets/fonts/icons.ttf';
import book from '@/assets/fonts/poppins-400.woff2';
import label from '@/assets/fonts/poppins-500.woff2';
import title from '@/assets/fonts/poppins-600.woff2';
import { ICON_TYPEFACE, TYPEFACES } from '@/constants/theme';

const FILES = { [TYPEFACES.book]: book, [TYPEFACES.label]: label, [TYPEFACES.title]: title, [ICON_TYPEFACE]: icons };

const loaded = document.fonts as unknown as Set<FontFace>;

export const loadFonts = (): Promise<unknown> =>
  Promise.all(
    Object.entries(FILES).map(async ([name, file]) => loaded.add(await new FontFace(name, `url(${file})`).load())),
  );
