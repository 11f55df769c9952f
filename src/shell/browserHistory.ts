import { stepBack } from './backSteps';

// The browser's Back, heard before the router hears it.

interface Navigation extends EventTarget {
  canGoBack: boolean;
  currentEntry: { index: number };
}

const { navigation } = window as { navigation?: Navigation };

let wentBack = false;
let movedForward = false;
/** A step forward that the app itself has asked for, and whether the router is to hear of it. */
let returning: 'told' | 'untold' | null = null;

navigation?.addEventListener('currententrychange', (event) => {
  movedForward = navigation.currentEntry.index > (event as Event & { from: { index: number } }).from.index;
});

window.addEventListener('popstate', (event) => {
  const own = returning;
  returning = !own && !movedForward && stepBack() ? 'untold' : null;
  const passing = !returning && !movedForward && (event.state as { doorstep?: true } | null)?.doorstep;
  if (returning) window.history.forward();
  if (passing) window.history.back();
  if (returning || passing || own === 'untold') event.stopImmediatePropagation();
  else wentBack = true;
});
for (const input of ['pointerdown', 'click', 'keydown']) window.addEventListener(input, () => (wentBack = false), true);

export const justWentBack = (): boolean => wentBack;

export function goForward(): void {
  returning = 'told';
  window.history.forward();
}

/** On the first page of a visit, Back would leave unheard. So an entry is put before it, which a Back with nothing to close passes. */
export function makeBackHeard(): void {
  if (navigation?.canGoBack !== false) return;
  const state = window.history.state as object;
  window.history.replaceState({ ...state, doorstep: true }, '');
  window.history.pushState(state, '');
}
