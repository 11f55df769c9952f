import type { Host } from './hostApi';

let wentBack = false;
window.addEventListener('popstate', () => (wentBack = true));
for (const input of ['pointerdown', 'click', 'keydown']) window.addEventListener(input, () => (wentBack = false), true);

export const host: Host = {
  applyLook({ dark, language, title }) {
    document.documentElement.lang = language;
    document.documentElement.style.colorScheme = dark ? 'dark' : 'light';
    document.title = title;
  },
  tick: () => navigator.vibrate?.(10),
  // These two exist only over https or on this machine. The app works without them, so a refusal is only logged.
  prepareOfflineStart: () =>
    void (__DEV__ || navigator.serviceWorker?.register('/service-worker.js').catch(console.warn)),
  protectRecords: () => void navigator.storage?.persist().catch(console.warn),
  restart: () => window.location.reload(),
  justWentBack: () => wentBack,
  askBeforeClosing() {
    const ask = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  },
};
