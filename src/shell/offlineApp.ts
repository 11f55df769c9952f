import { hostState } from './hostApi';

// The web app's service worker. It exists only over https or on this machine.

const LOOK_EVERY_MS = 3_600_000;

const workers = navigator.serviceWorker as ServiceWorkerContainer | undefined;

const START = { type: 'SKIP_WAITING' };

export async function keepAppOffline(): Promise<void> {
  const own = await workers?.register('/service-worker.js');
  if (!own) return;
  // After a hard reload this page is the new release already, and the old one cannot open what it has stored.
  let pageIsNewest = !workers?.controller;
  const noteWaiting = (): void => {
    // The first worker waits for no other, and is no update.
    if (!own.waiting || !own.active) return;
    if (pageIsNewest && !workers?.controller) own.waiting.postMessage(START);
    else hostState.setState({ updateReady: true });
  };
  const watch = (): void => own.installing?.addEventListener('statechange', noteWaiting);
  own.addEventListener('updatefound', watch);
  watch();
  noteWaiting();

  const look = (): void => {
    if (document.hidden || own.installing) return;
    pageIsNewest = false;
    own.update().catch(console.warn);
  };
  setInterval(look, LOOK_EVERY_MS);
  document.addEventListener('visibilitychange', look);
}

/** Only this tab reloads. Another keeps its form, and still offers the update. */
export async function startNewRelease(): Promise<void> {
  const waiting = (await workers?.getRegistration().catch(console.warn))?.waiting;
  if (!waiting) return window.location.reload();
  waiting.addEventListener('statechange', () => waiting.state === 'activated' && window.location.reload());
  waiting.postMessage(START);
}
