import { showDueReminder } from './browserPlan';

// Runs in the service worker, also with no page open.

interface WorkerScope {
  registration: ServiceWorkerRegistration;
  clients: { matchAll(): Promise<{ focus(): Promise<unknown> }[]>; openWindow(address: string): Promise<unknown> };
  addEventListener(
    type: 'periodicsync' | 'notificationclick',
    listener: (event: { notification?: Notification; waitUntil(work: Promise<unknown>): void }) => void,
  ): void;
}

const worker = globalThis as unknown as WorkerScope;

worker.addEventListener('periodicsync', (event) => event.waitUntil(showDueReminder(worker.registration, Date.now())));

worker.addEventListener('notificationclick', (event) => {
  event.notification?.close();
  event.waitUntil(worker.clients.matchAll().then(([tab]) => tab?.focus() ?? worker.clients.openWindow('/')));
});
