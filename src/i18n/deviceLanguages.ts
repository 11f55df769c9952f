import { getLocales } from 'expo-localization';

export const deviceLanguages = (): (string | null)[] => getLocales().map(({ languageCode }) => languageCode);
