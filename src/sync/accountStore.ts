import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

import type { Vault } from './syncClient';

const KEY = 'sync-code';

export const vault: Vault = {
  read: () => getItemAsync(KEY),
  write: (code) => setItemAsync(KEY, code),
  clear: () => deleteItemAsync(KEY),
};

export const defaultServer = (): string => process.env.EXPO_PUBLIC_SYNC_URL ?? '';
