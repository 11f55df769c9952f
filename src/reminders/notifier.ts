import { isRunningInExpoGo } from 'expo';
import type { NotificationPermissionsStatus } from 'expo-notifications';
import { Platform } from 'react-native';

import type { Notifier, Permission } from './notifierApi';

const CHANNEL = 'warnings';

type Library = typeof import('expo-notifications');

// Loaded on first use, because its import throws in Android's Expo Go.
const load = (): Promise<Library> => import('expo-notifications');

const permissionOf = ({ granted, canAskAgain }: NotificationPermissionsStatus): Permission =>
  granted ? 'granted' : canAskAgain ? 'askable' : 'refused';

/** Android asks for permission, and shows a notification, only once there is a channel. */
async function withChannel(name: string): Promise<Library> {
  const library = await load();
  if (Platform.OS === 'android')
    await library.setNotificationChannelAsync(CHANNEL, { name, importance: library.AndroidImportance.HIGH });
  return library;
}

const phoneNotifier: Notifier = {
  reach: 'timed',
  permission: async () => permissionOf(await (await load()).getPermissionsAsync()),
  requestPermission: async (channelName) =>
    permissionOf(await (await withChannel(channelName)).requestPermissionsAsync()),

  async schedule(warnings, channelName) {
    const library = await withChannel(channelName);
    // One by one rather than all first: if the app is closed half-way, the days to come keep their warnings.
    for (const { identifier } of await library.getAllScheduledNotificationsAsync()) {
      if (!warnings.some(({ id }) => id === identifier)) await library.cancelScheduledNotificationAsync(identifier);
    }
    for (const { id, at, title, body } of warnings) {
      const trigger = { type: library.SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL } as const;
      await library.scheduleNotificationAsync({ identifier: id, content: { title, body }, trigger });
    }
  },

  async clear() {
    const library = await load();
    await library.cancelAllScheduledNotificationsAsync();
    await library.dismissAllNotificationsAsync();
  },

  onOpened(listener) {
    const subscribed = load().then((library) => {
      library.setNotificationHandler({
        handleNotification: async () => ({
          shouldShowBanner: true,
          shouldShowList: true,
          shouldPlaySound: false,
          shouldSetBadge: false,
        }),
      });
      return library.addNotificationResponseReceivedListener(listener);
    });
    return () => void subscribed.then((subscription) => subscription.remove());
  },
};

/** Null where there are no reminders. */
export const notifier: Notifier | null = Platform.OS === 'android' && isRunningInExpoGo() ? null : phoneNotifier;
