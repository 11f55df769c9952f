import { useState } from 'react';

import { reportFailedFile } from '@/src/feedback/failures';
import { periodTitle } from '@/src/i18n/phrases';
import { reportOn, type CategoryReport } from '@/src/reports/report';
import { reportHtml } from '@/src/reports/reportHtml';
import { monthOf } from '@/src/rules/calendar';
import { halfYearOf, monthsOfPeriod, type Period } from '@/src/rules/periods';
import { readToday } from '@/src/shell/clock';
import { files } from '@/src/shell/files';
import { safeFileName } from '@/src/shell/filesApi';

import { useAction } from './useAction';
import { useFarm, useRoster, useSnapshotWith } from './useRecords';
import { useToday } from './useToday';
import { useTranslate } from './useTranslate';

interface ReportState {
  period: Period;
  setPeriod: (period: Period) => void;
  categoryIds: string[];
  setCategoryIds: (ids: string[]) => void;
  /** Null while the period is being read. */
  reports: CategoryReport[] | null;
  print: () => void;
}

export function useReport(): ReportState {
  const t = useTranslate();
  const today = useToday();
  const farm = useFarm();
  const { categories, locations } = useRoster();
  const [period, setPeriod] = useState(() => halfYearOf(monthOf(today)));
  const [chosen, setCategoryIds] = useState<string[] | null>(null);
  const months = monthsOfPeriod(period);
  const snapshot = useSnapshotWith(months);

  const all = snapshot && categories.map((category) => reportOn(snapshot, category, months, today));
  // The sheep sold in October are still inspected in February.
  const hadOutings = new Set(all?.filter((report) => report.entries.length > 0).map(({ category }) => category.id));
  const categoryIds =
    chosen ?? categories.filter(({ id, archived }) => !archived || hadOutings.has(id)).map(({ id }) => id);
  const reports = all && all.filter(({ category }) => categoryIds.includes(category.id));

  const print = useAction(async () => {
    if (!reports) return;
    const name = safeFileName(`${t('report.heading')} ${farm.name} ${periodTitle(t, period)}`);
    await files
      .sharePdf(name, reportHtml(t, { farm, period, today: readToday(), reports, locations }))
      .catch(reportFailedFile);
  });
  return { period, setPeriod, categoryIds, setCategoryIds, reports, print };
}
