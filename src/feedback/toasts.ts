import { createStore } from 'zustand/vanilla';

export interface Toast {
  message: string;
  undo?: () => void;
}

const SHOWN_MS = 5000;

export const currentToast = createStore<Toast | null>(() => null);

let timer: ReturnType<typeof setTimeout>;

export function hideToast(): void {
  clearTimeout(timer);
  currentToast.setState(null, true);
}

/** It outlasts a change of screen. Its Undo works once, and the toast goes together with what that takes back. */
export function showToast(message: string, takeBack?: () => Promise<unknown>): void {
  let spent = false;
  const isShown = (): boolean => currentToast.getState() === toast;
  const undo = (): void => {
    if (!spent && isShown()) void takeBack?.().finally(() => isShown() && hideToast());
    spent = true;
  };
  const toast = { message, undo: takeBack && undo };
  clearTimeout(timer);
  timer = setTimeout(hideToast, SHOWN_MS);
  currentToast.setState(toast, true);
}
