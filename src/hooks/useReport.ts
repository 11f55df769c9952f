import { useState } from 'react';

import { printReport } from '@/src/actions/print';
import { entriesOfCategory } from '@/src/records/figures';
import { reportOn, type Report } from '@/src/reports/report';
import { monthOf } from '@/src/rules/calendar';
import { latestPeriod, monthsOfPeriod, type Period } from '@/src/rules/law/periods';

import { useAction } from './useAction';
import { useRoster, useSnapshotWith } from './useRecords';
import { useWaitingStays, type WaitingStay } from './useStays';
import { useToday } from './useToday';
import { useTranslate } from './useTranslate';

interface ReportState {
  period: Period;
  setPeriod: (period: Period) => void;
  categoryIds: string[];
  setCategoryIds: (ids: string[]) => void;
  /** Null while the period is being read. */
  report: Report | null;
  /** The stays that have unconfirmed days in the report. */
  waiting: WaitingStay[];
  print: () => void;
}

export function useReport(): ReportState {
  const t = useTranslate();
  const today = useToday();
  const { categories } = useRoster();
  const [period, setPeriod] = useState(() => latestPeriod('recent', today));
  const [chosen, setCategoryIds] = useState<string[] | null>(null);
  const months = monthsOfPeriod(period, today);
  const snapshot = useSnapshotWith(months);

  // The sheep sold in October are still inspected in February.
  const hadOutings = (id: string): boolean =>
    !!snapshot && months.some((month) => entriesOfCategory(snapshot, id, month).length > 0);
  const categoryIds =
    chosen ?? categories.filter(({ id, archived }) => !archived || hadOutings(id)).map(({ id }) => id);
  const reported = categories.filter(({ id }) => categoryIds.includes(id));
  const waiting = (useWaitingStays(today) ?? []).filter(
    ({ category, days }) => categoryIds.includes(category.id) && days.some((day) => months.includes(monthOf(day))),
  );

  return {
    period,
    setPeriod,
    categoryIds,
    setCategoryIds,
    report: snapshot && reportOn(t, snapshot, reported, period, today),
    waiting,
    print: useAction(() => printReport(period, categoryIds, waiting)),
  };
}
