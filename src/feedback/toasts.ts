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

/** It outlasts a change of screen. */
export function showToast(message: string, undo?: () => void): void {
  clearTimeout(timer);
  timer = setTimeout(hideToast, SHOWN_MS);
  currentToast.setState({ message, undo }, true);
}
