import type { CalendarDate } from '@/src/rules/calendar';

export type Permission = 'granted' | 'askable' | 'refused';

export interface Warning {
  /** One per day: a second with the same id takes the first one's place. */
  id: string;
  date: CalendarDate;
  at: number;
  title: string;
  body: string;
}

/** The device's own notifications. */
export interface Notifier {
  /**
   * A phone shows each at its time. A browser shows one while the app is `open`, or also at hours of its own choice in
   * the `background`: so it is given those whose time has passed too, and keeps track of what it has shown.
   */
  reach: 'timed' | 'background' | 'open';
  permission(): Promise<Permission>;
  requestPermission(channelName: string): Promise<Permission>;
  /** Leaves exactly these scheduled. */
  schedule(warnings: readonly Warning[], channelName: string): Promise<void>;
  /** Cancels what is scheduled and takes away what has come. */
  clear(): Promise<void>;
  onOpened(listener: () => void): () => void;
}

/** So many days with a reminder are kept in mind, so that a clock which is set back repeats none. */
export const DAYS_REMEMBERED = 400;
