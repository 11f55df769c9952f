import { useState } from 'react';

import { printReport } from '@/src/actions/print';
import { figuresIn, herdOf } from '@/src/records/figures';
import type { ShownCategory } from '@/src/records/roster';
import { reportOn, type Report } from '@/src/reports/report';
import { monthOf } from '@/src/rules/calendar';
import { waitingStays, type WaitingStay } from '@/src/rules/herd/stays';
import type { MonthStatus } from '@/src/rules/law/monthStatus';
import { latestPeriod, monthsOfPeriod, type Period } from '@/src/rules/law/periods';

import { useAction } from './useAction';
import { useRoster, useSnapshotWith } from './useRecords';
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
  waiting: WaitingStay<ShownCategory>[];
  print: () => void;
}

const NOT_THERE: MonthStatus['status'][] = ['not_on_farm', 'not_recorded', 'future'];

export function useReport(): ReportState {
  const t = useTranslate();
  const today = useToday();
  const { categories } = useRoster();
  const [period, setPeriod] = useState(() => latestPeriod('recent', today));
  const [chosen, setCategoryIds] = useState<string[] | null>(null);
  const months = monthsOfPeriod(period, today);
  const snapshot = useSnapshotWith(months);

  // The sheep sold in October are still inspected in February.
  const wasOnFarm = (category: ShownCategory): boolean =>
    !!snapshot && months.some((month) => !NOT_THERE.includes(figuresIn(snapshot, category, month, today).status));
  const categoryIds = chosen ?? categories.filter((one) => !one.archived || wasOnFarm(one)).map(({ id }) => id);
  const reported = categories.filter(({ id }) => categoryIds.includes(id));
  const waiting = reported
    .flatMap((category) => (snapshot ? waitingStays(herdOf(snapshot, category), today) : []))
    .filter(({ days }) => days.some((day) => months.includes(monthOf(day))));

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
