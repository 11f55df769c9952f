import { useStore } from 'zustand';

import { translatorFor } from '@/src/i18n/language';
import type { Translate } from '@/src/i18n/translate';
import { preferences } from '@/src/preferences/preferences';

export function useTranslate(): Translate {
  return translatorFor(useStore(preferences, ({ language }) => language));
}
