import { getLocales } from 'expo-localization';

import { preferences } from '@/src/preferences/preferences';
import { LANGUAGES, type Language } from '@/src/rules/records';

import { translator, type Translate } from './translate';

const TRANSLATORS = Object.fromEntries(LANGUAGES.map((language) => [language, translator(language)])) as Record<
  Language,
  Translate
>;

function deviceLanguage(): Language {
  // Swiss German has a code of its own, and is written as German.
  const codes = getLocales().map(({ languageCode: code }) => (code === 'gsw' ? 'de' : code));
  return codes.flatMap((code) => LANGUAGES.filter((language) => language === code))[0] ?? 'en';
}

let ofDevice: Language | undefined;

/** Null follows the device. */
export const translatorFor = (chosen: Language | null): Translate =>
  TRANSLATORS[chosen ?? (ofDevice ??= deviceLanguage())];

/** For code that runs outside a component. */
export const currentTranslator = (): Translate => translatorFor(preferences.getState().language);
