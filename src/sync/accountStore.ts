import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

import type { Vault } from './vault';

export const vault: Vault = {
  read: (key = 'sync-code') => getItemAsync(key),
  write: (text, key = 'sync-code') => setItemAsync(key, text),
  clear: (key = 'sync-code') => deleteItemAsync(key),
};

export const defaultServer = (): string => process.env.EXPO_PUBLIC_SYNC_URL ?? '';
