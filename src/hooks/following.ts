import { createContext } from 'react';
import { createStore } from 'zustand/vanilla';

import { journal } from '@/src/records/deviceJournal';

import { afterNextPaint } from './useAfterPaint';

const painted = createStore(() => journal.snapshot);
journal.store.subscribe((snapshot) => afterNextPaint(() => painted.setState(snapshot, true)));

/** When a part is drawn again after the records have changed. Whenever it is drawn, it reads the newest. */
export const PACES = {
  atOnce: journal.store.subscribe,
  afterPaint: painted.subscribe,
  never: (): (() => void) => () => undefined,
};

export type Pace = keyof typeof PACES;

export const Following = createContext<Pace>('atOnce');

/** False around a screen that lies behind another. */
export const InView = createContext(true);
