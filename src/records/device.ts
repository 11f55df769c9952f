import AsyncStorage from '@react-native-async-storage/async-storage';
import { getRandomValues } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';

import { openSqliteDatabase } from './database/sqliteDatabase';
import { NO_OTHER_TABS, type Platform } from './platform';

export const device: Platform = {
  openDatabase: async () => openSqliteDatabase(await openDatabaseAsync('pasture-log.db')),
  storage: AsyncStorage,
  tabs: NO_OTHER_TABS,
  now: () => Date.now(),
  randomBytes: (length) => getRandomValues(new Uint8Array(length)),
};
