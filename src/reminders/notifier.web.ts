import type { Notifier } from './notifierApi';

/** A browser cannot schedule a notification. The Dashboard's notice warns instead. */
export const notifier: Notifier | null = null;
