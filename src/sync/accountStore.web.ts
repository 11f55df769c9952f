import { device } from '@/src/records/device';

import type { Vault } from './syncClient';

const KEY = 'sync-code';

/** A browser has no secure store. The code lies beside the records that it protects. */
export const vault: Vault = {
  read: () => device.storage.getItem(KEY),
  write: (code) => device.storage.setItem(KEY, code),
  clear: () => device.storage.multiRemove([KEY]),
};

export const defaultServer = (): string => window.location.origin;
