import { forgetPlan, REMINDER_SYNC, showDueReminder, storePlan } from './browserPlan';
import type { Notifier } from './notifierApi';

const LOOK_EVERY_MS = 20_000;
const SYNC_EVERY_MS = 3_600_000;

const PERMISSIONS = { granted: 'granted', default: 'askable', denied: 'refused' } as const;

type Registration = ServiceWorkerRegistration & {
  periodicSync?: { register(tag: string, options: { minInterval: number }): Promise<void> };
};

let looking: ReturnType<typeof setInterval> | undefined;

const look = (): void =>
  void navigator.serviceWorker.ready
    .then((registration) => showDueReminder(registration, Date.now()))
    .catch(console.warn);

/** Refused until the app is installed. */
const askForPeriodicSync = (): void =>
  void navigator.serviceWorker.ready
    .then((registration: Registration) =>
      registration.periodicSync?.register(REMINDER_SYNC, { minInterval: SYNC_EVERY_MS }),
    )
    .catch(() => undefined);

const browserNotifier = (): Notifier => ({
  reach: 'periodicSync' in ServiceWorkerRegistration.prototype ? 'background' : 'open',
  permission: async () => PERMISSIONS[Notification.permission],
  requestPermission: async () => PERMISSIONS[await Notification.requestPermission()],

  async schedule(warnings) {
    await storePlan(warnings);
    clearInterval(looking);
    if (warnings.length === 0) return;
    looking = setInterval(look, LOOK_EVERY_MS);
    look();
    askForPeriodicSync();
  },

  async clear() {
    clearInterval(looking);
    await forgetPlan();
    const registration = await navigator.serviceWorker.getRegistration();
    for (const shown of (await registration?.getNotifications()) ?? []) shown.close();
  },

  // The service worker brings the app to the front.
  onOpened: () => () => undefined,
});

/** Null over plain http, and on an iPhone until the app is installed. */
export const notifier: Notifier | null =
  'Notification' in window && 'serviceWorker' in navigator ? browserNotifier() : null;
