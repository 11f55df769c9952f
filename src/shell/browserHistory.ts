import { stepBack } from './backSteps';

// The browser's Back, heard before the router hears it.

interface Navigation extends EventTarget {
  canGoBack: boolean;
  currentEntry: { index: number };
}

const { navigation } = window as { navigation?: Navigation };

/** After this long the router takes a step that it asked for itself for the user's Back. */
const ROUTER_PATIENCE_MS = 100;

let wentBack = false;
let movedForward = false;
let addressLeft: string | undefined;
/** A step that the app itself has asked for, and whether the router is to hear of it. */
let returning: 'told' | 'untold' | 'late' | null = null;

navigation?.addEventListener('currententrychange', (event) => {
  const { from } = event as Event & { from: { index: number; url: string } };
  movedForward = navigation.currentEntry.index > from.index;
  addressLeft = from.url;
});

// The router steps back like this whenever a screen closes, and no event tells that from the user's Back.
const go = window.history.go.bind(window.history);
window.history.go = (steps) => {
  returning = 'told';
  setTimeout(() => returning === 'told' && (returning = 'late'), ROUTER_PATIENCE_MS);
  go(steps);
};

window.addEventListener('popstate', (event) => {
  const own = returning;
  returning = !own && !movedForward && stepBack() ? 'untold' : null;
  const passing = !returning && !movedForward && (event.state as { doorstep?: true } | null)?.doorstep;
  if (returning) window.history.forward();
  if (passing) window.history.back();
  // On a busy device. The router would close whatever has been opened since.
  if (own === 'late') window.history.replaceState(event.state, '', addressLeft);
  if (returning || passing || (own && own !== 'told')) event.stopImmediatePropagation();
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
