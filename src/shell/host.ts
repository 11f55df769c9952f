import { selectionAsync } from 'expo-haptics';
import { Appearance } from 'react-native';

import type { Host } from './hostApi';

export const host: Host = {
  // So that the keyboard and the date picker follow a theme chosen in Settings.
  applyLook: ({ theme }) => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
  tick: () => void selectionAsync().catch(() => undefined),
  showBadge: () => undefined,
  prepareOfflineStart: () => undefined,
  applyUpdate: () => true,
  protectRecords: () => undefined,
  restart: (inPlace) => void inPlace(),
  justWentBack: () => false,
  goForward: () => undefined,
  askBeforeClosing: () => () => undefined,
};
