import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import { useStore } from 'zustand';

import { timelineView } from '@/src/actions/timeline';
import { journal } from '@/src/records/deviceJournal';
import type { Snapshot } from '@/src/records/snapshot';
import { addMonths, isMonth, monthOf, type Month } from '@/src/rules/calendar';

import { useSnapshotWith } from './useRecords';
import { useToday } from './useToday';

const ADDRESS_FOLLOWS_AFTER_MS = 300;

/** An address that comes from outside sets the view, and the view sets the address. */
function useAddress(month: Month | null, categoryId: string | null): void {
  const params = useLocalSearchParams<{ month?: string; category?: string }>();
  const navigation = useNavigation<{ setParams(changes: typeof params): void }>();
  const asked = typeof params.month === 'string' && isMonth(params.month) ? params.month : null;
  const filter = typeof params.category === 'string' ? params.category : null;
  const written = useRef('null null');

  useLayoutEffect(() => {
    if (written.current !== `${asked} ${filter}`) timelineView.setState({ month: asked, categoryId: filter });
    written.current = `${asked} ${filter}`;
  }, [asked, filter]);
  useEffect(() => {
    const timer = setTimeout(() => {
      if (written.current === `${month} ${categoryId}`) return;
      written.current = `${month} ${categoryId}`;
      navigation.setParams({ month: month ?? undefined, category: categoryId ?? undefined });
    }, ADDRESS_FOLLOWS_AFTER_MS);
    return () => clearTimeout(timer);
  }, [navigation, month, categoryId]);
}

/** Reads the neighbouring months, so that turning to one need not wait. */
function useReadAhead(month: Month): void {
  useEffect(() => {
    // Should one be unreadable, turning to it shows that.
    const read = (): void => void journal.load([addMonths(month, -1), addMonths(month, 1)]).catch(console.warn);
    const timer = setTimeout(read, 50);
    return () => clearTimeout(timer);
  }, [month]);
}

interface Timeline {
  /** The month asked for, and the one to draw: while a month is being read, the one before stays, so nothing flickers. */
  wanted: Month;
  shown: { month: Month; snapshot: Snapshot } | null;
  categoryId: string | null;
}

export function useTimeline(): Timeline {
  const month = useStore(timelineView, (view) => view.month);
  const categoryId = useStore(timelineView, (view) => view.categoryId);
  useAddress(month, categoryId);
  const thisMonth = monthOf(useToday());
  const wanted = month ?? thisMonth;
  const snapshot = useSnapshotWith([wanted]);
  useReadAhead(wanted);
  const [shown, setShown] = useState<Timeline['shown']>(null);
  if (snapshot && (shown?.snapshot !== snapshot || shown.month !== wanted)) setShown({ month: wanted, snapshot });
  return { wanted, shown, categoryId };
}
