import { selectionAsync } from 'expo-haptics';
import { Appearance, BackHandler, Platform } from 'react-native';

import { stepBack } from './backSteps';
import { hostState, type Host } from './hostApi';

export const host: Host = {
  // So that the keyboard and the date picker follow a theme chosen in Settings.
  applyLook: ({ theme }) => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
  tick: () => void selectionAsync().catch(() => undefined),
  showBadge: () => undefined,
  prepareOfflineStart: () => undefined,
  applyUpdate: () => true,
  // An iPhone's own backup has the records.
  protectRecords: () => hostState.setState({ evictable: Platform.OS === 'android' && 'phone' }),
  restart: (inPlace) => void inPlace(),
  justWentBack: () => false,
  goForward: () => undefined,
  hearBack() {
    const listener = BackHandler.addEventListener('hardwareBackPress', () => stepBack());
    return () => listener.remove();
  },
  askBeforeClosing: () => () => undefined,
};
