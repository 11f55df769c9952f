import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';

import { device } from '@/src/records/device';
import { zurichDate, type CalendarDate } from '@/src/rules/calendar';

const MINUTE = 60_000;

export const shownDay = createStore<CalendarDate>(() => zurichDate(device.now()));

/** Today in Zurich at this moment. The screens follow. */
export function readToday(): CalendarDate {
  shownDay.setState(zurichDate(device.now()), true);
  return shownDay.getState();
}

export function onForeground(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => state === 'active' && listener());
  return () => subscription.remove();
}

/** Looks on every full minute: one long timer to midnight would be late after the device has slept. */
export function followClock(): () => void {
  let timer: ReturnType<typeof setTimeout>;
  const look = (): void => {
    readToday();
    timer = setTimeout(look, MINUTE - (device.now() % MINUTE));
  };
  look();
  const stopListening = onForeground(readToday);
  return () => {
    clearTimeout(timer);
    stopListening();
  };
}
