import { hostState } from './hostApi';

// The web app's service worker. It exists only over https or on this machine.

const LOOK_EVERY_MS = 3_600_000;

let registration: ServiceWorkerRegistration | undefined;

export async function keepAppOffline(): Promise<void> {
  const workers = navigator.serviceWorker as ServiceWorkerContainer | undefined;
  const own = (registration = await workers?.register('/service-worker.js'));
  if (!own) return;
  // The first worker waits for no other, and is no update.
  const noteWaiting = (): void => (own.waiting && own.active ? hostState.setState({ updateReady: true }) : undefined);
  const watch = (): void => own.installing?.addEventListener('statechange', noteWaiting);
  own.addEventListener('updatefound', watch);
  watch();
  noteWaiting();

  const look = (): void => void (document.hidden || own.update().catch(console.warn));
  setInterval(look, LOOK_EVERY_MS);
  document.addEventListener('visibilitychange', look);
}

/** Only this tab reloads. Another keeps its form, and still offers the update. */
export function startNewRelease(): void {
  const waiting = registration?.waiting;
  if (!waiting) return window.location.reload();
  navigator.serviceWorker.addEventListener('controllerchange', () => window.location.reload());
  waiting.postMessage({ type: 'SKIP_WAITING' });
}
