import { router } from 'expo-router';

import { ask } from '@/src/feedback/questions';
import { forecastText } from '@/src/i18n/effects';
import { currentTranslator } from '@/src/i18n/language';
import { labelList, spanText } from '@/src/i18n/phrases';
import { markOnPaper } from '@/src/records/commands/categories';
import { entriesWithin } from '@/src/records/commands/entryRecords';
import { deleteEntries, deleteFutureEntries } from '@/src/records/commands/manyEntries';
import { journal } from '@/src/records/deviceJournal';
import type { ShownCategory } from '@/src/records/roster';
import { forecastOf } from '@/src/records/saving';
import { monthOf, shortDate, type CalendarDate } from '@/src/rules/calendar';
import type { Concern } from '@/src/rules/planning/attention';
import { mayBeOnPaper } from '@/src/rules/planning/nextStep';
import { readToday } from '@/src/shell/clock';

import { change, openAbsence } from './change';
import { currentFarm } from './current';
import { extentText } from './manyDays';

// Where a tap on a notice or a card leads.

export const openSheet = (date: CalendarDate, only?: readonly { id: string }[]): void =>
  router.push({ pathname: '/day', params: { date, ...(only && { only: only.map(({ id }) => id).join() }) } });

export async function reviewFutureEntries(): Promise<void> {
  const t = currentTranslator();
  const forecast = await forecastOf(journal, deleteFutureEntries);
  if (forecast.removed.length === 0) return;
  const agreed = await ask({
    title: t('notice.future', { date: shortDate(readToday()) }),
    message: `${extentText(forecast.removed)}\n${t('notice.futureAbout')}`,
    answers: [{ value: 'remove', label: t('stay.remove'), look: 'danger', outcome: forecastText(t, forecast) }],
  });
  if (agreed) await change(deleteEntries(forecast.removed));
}

export async function reviewContradiction({ category, absence }: Concern<ShownCategory, 'toCheck'>): Promise<void> {
  const t = currentTranslator();
  const outings = await journal.rehearse((draft) => entriesWithin(draft, category.id, absence));
  const command = deleteEntries(outings);
  const answer = await ask<'open' | 'remove'>({
    title: t('status.to_check'),
    message: t('notice.toCheckAbout', { name: category.label, days: spanText(t, absence) }),
    answers: [
      { value: 'open', label: t('doubt.openAbsence') },
      {
        value: 'remove',
        label: t('notice.removeEntries'),
        look: 'outline',
        outcome: forecastText(t, await forecastOf(journal, command)),
      },
    ],
  });
  if (answer === 'open') openAbsence(absence.id);
  if (answer === 'remove') await change(command);
}

/** Where the journal begins in this month, its earlier days may be on paper. The answer is for all that begin so. */
export async function offerEarlierDays(categoryId: string): Promise<void> {
  const t = currentTranslator();
  const { herds, today } = currentFarm();
  const beginners = herds
    .filter((herd) => !herd.category.archived && mayBeOnPaper(herd, monthOf(today)))
    .map(({ category }) => category);
  const ids = beginners.map(({ id }) => id);
  const answer = !ids.includes(categoryId)
    ? 'catchUp'
    : await ask<'catchUp' | 'paper'>({
        title: t('card.addEarlier'),
        message: t('paper.about', { names: labelList(beginners) }),
        answers: [
          { value: 'catchUp', label: t('catchUp.title') },
          { value: 'paper', label: t('paper.answer'), look: 'outline' },
        ],
      });
  if (answer === 'catchUp') router.push({ pathname: '/catch-up', params: { month: monthOf(today) } });
  if (answer === 'paper') await change(markOnPaper(ids), { lead: () => t('paper.saved') });
}
