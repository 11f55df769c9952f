import type { IDBPObjectStore } from 'idb';

import { zurichDate, type CalendarDate } from '@/src/rules/calendar';
import { inBrowserStore } from '@/src/shell/browserStore';

import { DAYS_REMEMBERED, type Warning } from './notifierApi';

// A browser's reminders, shared by its tabs and the service worker.

export const REMINDER_SYNC = 'reminders';

type Store = IDBPObjectStore<unknown, ['reminders'], 'reminders', 'readwrite'>;

const inPlan = <T>(request: (store: Store) => Promise<T>): Promise<T> => inBrowserStore('reminders', request);

export const storePlan = (warnings: readonly Warning[]): Promise<unknown> =>
  inPlan<unknown>((store) => (warnings.length > 0 ? store.put(warnings, 'plan') : store.delete('plan')));

export const forgetPlan = (): Promise<void> => inPlan((store) => store.clear());

/** It is noted as shown in the transaction that finds it, so that of several tabs only one shows it. */
export async function showDueReminder(registration: ServiceWorkerRegistration, now: number): Promise<void> {
  if (Notification.permission !== 'granted') return;
  const due = await inPlan(async (store) => {
    const [plan = [], shown = []] = (await Promise.all([store.get('plan'), store.get('shown')])) as [
      Warning[]?,
      CalendarDate[]?,
    ];
    const warning = plan.find(({ date, at }) => date === zurichDate(now) && at <= now && !shown.includes(date));
    if (warning) await store.put([...shown, warning.date].slice(-DAYS_REMEMBERED), 'shown');
    return warning;
  });
  if (due) await registration.showNotification(due.title, { body: due.body, tag: due.id, icon: '/icon-192.png' });
}
