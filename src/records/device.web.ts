import AsyncStorage from '@react-native-async-storage/async-storage';

import { openIndexedDatabase } from './database/indexedDatabase';
import type { Platform } from './platform';

const NAME = 'pasture-log';
const channel = new BroadcastChannel(NAME);

export const device: Platform = {
  openDatabase: () => openIndexedDatabase(NAME),
  storage: AsyncStorage,
  tabs: {
    // Plain http has no Web Locks. There the database's revision alone keeps tabs from overwriting each other.
    exclude: async (lock, task) => (navigator.locks ? navigator.locks.request(`${NAME}/${lock}`, task) : task()),
    tell: (topic) => channel.postMessage(topic),
    listen: (topic, listener) => channel.addEventListener('message', ({ data }) => data === topic && listener()),
  },
  now: () => Date.now(),
  randomBytes: (length) => crypto.getRandomValues(new Uint8Array(length)),
};
