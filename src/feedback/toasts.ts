import { createStore } from 'zustand/vanilla';

export interface Toast {
  serial: number;
  message: string;
  undo?: () => void;
}

export const currentToast = createStore<Toast | null>(() => null);

let serial = 0;

export function showToast(message: string, undo?: () => void): void {
  serial += 1;
  currentToast.setState({ serial, message, undo }, true);
}

export const hideToast = (): void => currentToast.setState(null, true);
