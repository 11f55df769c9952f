import { router } from 'expo-router';
import { createStore } from 'zustand/vanilla';

import { monthOf, type Month } from '@/src/rules/calendar';
import { narrowedTo, type Selection } from '@/src/rules/forms/selection';
import { shownDay } from '@/src/shell/clock';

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

export const showMonth = (month: Month): void => timelineView.setState({ month });

// A Timeline that was left on some month shows the new one once that has begun.
shownDay.subscribe((today, before) => {
  if (monthOf(today) !== monthOf(before)) timelineView.setState({ month: null });
});

/** What the filter hides is no longer selected. */
export const filterTo = (categoryId: string | null): void =>
  timelineView.setState(({ selection }) => ({
    categoryId,
    selection: selection && categoryId ? narrowedTo(selection, categoryId) : selection,
  }));

export function openTimeline(month: Month, categoryId: string | null): void {
  timelineView.setState({ month, categoryId, selection: null });
  router.navigate({ pathname: '/timeline', params: { month, category: categoryId ?? undefined } });
}
