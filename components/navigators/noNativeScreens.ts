/** Stands in for expo-router's set-up of the native stack, which would load that whole library at a browser's start. */
export const initScreensFeatureFlags = (): void => undefined;
