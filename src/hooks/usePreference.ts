import { useStore } from 'zustand';

import { reportFailedWrite } from '@/src/feedback/failures';
import { preferences, savePreferences, type Preferences } from '@/src/preferences/preferences';

export function usePreference<K extends keyof Preferences>(name: K): [Preferences[K], (value: Preferences[K]) => void] {
  const current = useStore(preferences, (all) => all[name]);
  return [current, (value) => void savePreferences({ [name]: value }).catch(reportFailedWrite)];
}
