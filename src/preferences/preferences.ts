import { createStore } from 'zustand/vanilla';

import { device } from '@/src/records/device';
import type { Language } from '@/src/rules/records';
import { inTurn } from '@/src/tasks/inTurn';

export const THEMES = ['system', 'light', 'dark'] as const;

/** Settings of this device. They are not synced. */
export interface Preferences {
  /** Null follows the device. */
  language: Language | null;
  theme: (typeof THEMES)[number];
  notifyEnabled: boolean;
  notifyTime: string;
  /** Format 2 kept "They stayed in" here, each as a date, a space and a category's id. A start makes records of them. */
  stayedIn?: string[];
  /** The day on which to say again that the browser may erase the records. */
  evictionQuietUntil: string;
}

const KEY = 'preferences';
const DEFAULTS: Preferences = {
  language: null,
  theme: 'system',
  notifyEnabled: true,
  notifyTime: '07:00',

  evictionQuietUntil: '',
};

export const preferences = createStore<Preferences>(() => DEFAULTS);

const queued = inTurn();

export function loadPreferences(): Promise<void> {
  return queued(async () => {
    const stored = JSON.parse((await device.storage.getItem(KEY)) ?? '{}') as Partial<Preferences>;
    preferences.setState({ ...DEFAULTS, ...stored }, true);
  });
}

/** Takes effect once it is stored. */
export function savePreferences(changes: Partial<Preferences>): Promise<void> {
  return queued(async () => {
    await device.storage.setItem(KEY, JSON.stringify({ ...preferences.getState(), ...changes }));
    preferences.setState(changes);
    device.tabs.tell('preferences');
  });
}

export async function resetPreferences(): Promise<void> {
  await queued(() => device.storage.multiRemove([KEY]));
  device.tabs.tell('preferences');
  await loadPreferences();
}
