import { flushSync } from 'react-dom';

import { goForward, justWentBack, makeBackHeard } from './browserHistory';
import { hostState, type Host } from './hostApi';
import { keepAppOffline, startNewRelease } from './offlineApp';

// The page is printed as it stands when the event ends.
window.addEventListener('beforeprint', () => flushSync(() => hostState.setState({ printing: true })));
window.addEventListener('afterprint', () => hostState.setState({ printing: false }));

let unsavedForms = 0;

async function askToPersist(): Promise<void> {
  // Firefox asks the user, who may never answer.
  hostState.setState({ evictable: !(await navigator.storage?.persisted()) && 'browser' });
  hostState.setState({ evictable: !(await navigator.storage?.persist()) && 'browser' });
}

export const host: Host = {
  applyLook({ dark, language, title }) {
    document.documentElement.lang = language;
    document.documentElement.style.colorScheme = dark ? 'dark' : 'light';
    document.title = title;
    document.body.classList.remove('splash');
  },
  tick: () => navigator.vibrate?.(10),
  // The app works without these three, so a failure is only logged.
  showBadge: (count) => void navigator.setAppBadge?.(count).catch(console.warn),
  prepareOfflineStart: () => void (__DEV__ || keepAppOffline().catch(console.warn)),
  protectRecords: () => void askToPersist().catch(console.warn),
  applyUpdate() {
    if (unsavedForms === 0) void startNewRelease();
    return unsavedForms === 0;
  },
  restart: () => void startNewRelease(),
  justWentBack,
  goForward,
  hearBack() {
    makeBackHeard();
    return () => undefined;
  },
  askBeforeClosing() {
    const ask = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    unsavedForms += 1;
    return () => {
      window.removeEventListener('beforeunload', ask);
      unsavedForms -= 1;
    };
  },
};
