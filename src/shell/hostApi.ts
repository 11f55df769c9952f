import { createStore } from 'zustand/vanilla';

import type { Preferences } from '@/src/preferences/preferences';
import type { Language } from '@/src/rules/records';

export const hostState = createStore(() => ({
  /** A new release has been downloaded. */
  updateReady: false,
  /** The browser's own Print is laying the page out for paper. */
  printing: false,
  /** A browser has not promised to keep the records, or a phone's own backup leaves them out. */
  evictable: false as 'browser' | 'phone' | false,
}));

/** What the app asks of the phone or browser around it. */
export interface Host {
  applyLook(look: { theme: Preferences['theme']; dark: boolean; language: Language; title: string }): void;
  /** A haptic tick, where the device has one. */
  tick(): void;
  /** On the installed web app's icon, where the browser has that. */
  showBadge(count: number): void;
  prepareOfflineStart(): void;
  /** Starts the new release. False, and nothing happens, while a form holds unsaved input. */
  applyUpdate(): boolean;
  /** Asks that the records are not evicted when space runs short. */
  protectRecords(): void;
  /** After an error. A browser reloads, with the newer release if there is one. */
  restart(inPlace: () => Promise<void>): void;
  /** The browser's Back or Forward is the last thing that the user pressed. */
  justWentBack(): boolean;
  goForward(): void;
  /** Has Back go to `stepBack` first, at least until the returned function is called. */
  hearBack(): () => void;
  /** Until the returned function is called. */
  askBeforeClosing(): () => void;
}
