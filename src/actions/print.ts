import { reportFailedFile } from '@/src/feedback/failures';
import { ask } from '@/src/feedback/questions';
import { currentTranslator } from '@/src/i18n/language';
import { labelList } from '@/src/i18n/phrases';
import { journal } from '@/src/records/deviceJournal';
import type { ShownCategory } from '@/src/records/roster';
import { reportOn } from '@/src/reports/report';
import { reportHtml } from '@/src/reports/reportHtml';
import type { WaitingStay } from '@/src/rules/herd/stays';
import { monthsOfPeriod, type Period } from '@/src/rules/law/periods';
import { readToday } from '@/src/shell/clock';
import { files } from '@/src/shell/files';
import { safeFileName } from '@/src/shell/filesApi';

import { currentRoster } from './current';
import { confirmThroughToday } from './stays';

type Waiting = readonly WaitingStay<ShownCategory>[];

export const waitingText = (waiting: Waiting): string =>
  currentTranslator()('report.unconfirmed', {
    names: labelList([...new Set(waiting.map(({ category }) => category))]),
    count: waiting.reduce((sum, { days }) => sum + days.length, 0),
  });

async function settleStays(waiting: Waiting): Promise<boolean> {
  const t = currentTranslator();
  const answer = await ask<'confirm' | 'print'>({
    title: t('status.to_confirm'),
    message: waitingText(waiting),
    answers: [
      { value: 'confirm', label: t('stay.confirm') },
      { value: 'print', label: t('report.withoutStays'), look: 'outline' },
    ],
  });
  return answer === 'confirm' ? confirmThroughToday(waiting) : answer !== null;
}

export async function printReport(period: Period, categoryIds: readonly string[], waiting: Waiting): Promise<void> {
  if (waiting.length > 0 && !(await settleStays(waiting))) return;
  const t = currentTranslator();
  const today = readToday();
  await journal.load(monthsOfPeriod(period, today));
  const categories = currentRoster().categories.filter(({ id }) => categoryIds.includes(id));
  const report = reportOn(t, journal.snapshot, categories, period, today);
  const name = safeFileName(`${t('report.heading')} ${report.farm} ${report.period}`);
  await files.sharePdf(name, reportHtml(t, report)).catch(reportFailedFile);
}
