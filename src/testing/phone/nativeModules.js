/* global jest */

// Stand-ins for what needs a phone, written from each library's source. The database is a real SQLite.

jest.mock('expo-sqlite', () => {
  const sqlite = new (require('better-sqlite3'))(':memory:');
  return { sqlite, openDatabaseAsync: async () => require('../sqliteConnection').asExpoConnection(sqlite) };
});

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-crypto', () => ({ getRandomValues: (bytes) => require('node:crypto').randomFillSync(bytes) }));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'en' }] }));
jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn(async () => undefined) }));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    keychain,
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => void keychain.set(key, value),
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});

jest.mock('expo-notifications', () => {
  const phone = { answer: 'granted', status: 'undetermined', scheduled: new Map(), open: () => undefined };
  const permission = () => ({
    status: phone.status,
    granted: phone.status === 'granted',
    canAskAgain: phone.status !== 'denied',
  });
  return {
    phone,
    AndroidImportance: { HIGH: 6 },
    SchedulableTriggerInputTypes: { DATE: 'date' },
    setNotificationChannelAsync: async () => null,
    setNotificationHandler: () => undefined,
    getPermissionsAsync: async () => permission(),
    async requestPermissionsAsync() {
      if (phone.status === 'undetermined') phone.status = phone.answer;
      return permission();
    },
    getAllScheduledNotificationsAsync: async () => [...phone.scheduled.values()],
    scheduleNotificationAsync: async (request) => void phone.scheduled.set(request.identifier, request),
    cancelScheduledNotificationAsync: async (identifier) => void phone.scheduled.delete(identifier),
    cancelAllScheduledNotificationsAsync: async () => phone.scheduled.clear(),
    dismissAllNotificationsAsync: async () => undefined,
    addNotificationResponseReceivedListener(listener) {
      phone.open = listener;
      return { remove: () => undefined };
    },
  };
});

jest.mock('expo-file-system', () => require('./fileSystem'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
// On iOS it never settles if Print or Mail is cancelled.
jest.mock('expo-sharing', () => ({
  shareAsync: jest.fn(() => new Promise((shared) => require('react-native').Platform.OS === 'android' && shared())),
}));
jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async ({ html }) => {
    const { File, Paths } = require('./fileSystem');
    const file = new File(Paths.cache, 'printed.pdf');
    file.write(html);
    return { uri: file.uri, numberOfPages: 1 };
  }),
}));
