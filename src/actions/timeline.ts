import { router } from 'expo-router';
import { createStore } from 'zustand/vanilla';

import type { Month } from '@/src/rules/calendar';
import type { Selection } from '@/src/rules/forms/selection';

export interface TimelineView {
  /** Null follows today. */
  month: Month | null;
  categoryId: string | null;
  /** Null unless days are being selected. */
  selection: Selection | null;
  /** Whether a tap stretches the range, or takes one day in or out. */
  picking: 'range' | 'single';
}

/** Where the Timeline stands. Its address follows, but a month turns without waiting for the router. */
export const timelineView = createStore<TimelineView>(() => ({
  month: null,
  categoryId: null,
  selection: null,
  picking: 'range',
}));

export const select = (selection: Selection | null): void => timelineView.setState({ selection });

export const stopSelecting = (): void => timelineView.setState({ selection: null, picking: 'range' });

export const resetTimeline = (): void => timelineView.setState(timelineView.getInitialState(), true);

export function openTimeline(month: Month, categoryId: string | null): void {
  timelineView.setState({ month, categoryId, selection: null });
  router.navigate({ pathname: '/timeline', params: { month, category: categoryId ?? undefined } });
}
