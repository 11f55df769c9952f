/** expo-localization would first load each language's number formats, which is slow. */
export const deviceLanguages = (): (string | null)[] => navigator.languages.map((tag) => tag.split('-')[0]);
