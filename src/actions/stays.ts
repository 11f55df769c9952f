import { ask } from '@/src/feedback/questions';
import { currentTranslator } from '@/src/i18n/language';
import { confirmStays, endStay, entriesPast } from '@/src/records/commands/stays';
import { journal } from '@/src/records/deviceJournal';
import { shortDate, type CalendarDate } from '@/src/rules/calendar';
import type { Stay } from '@/src/rules/records';
import { readToday } from '@/src/shell/clock';

import { change } from './change';
import { saveEntries } from './entries';

export const confirmThroughToday = (stays: readonly Stay[]): Promise<boolean> =>
  saveEntries(
    confirmStays(
      stays.map(({ id }) => id),
      readToday(),
    ),
  );

/** Ends a stay on a day, and offers to remove what was confirmed after it. */
export async function endOn(stay: Stay, name: string, last: CalendarDate): Promise<void> {
  const t = currentTranslator();
  const { length: count } = await journal.run((draft) => entriesPast(draft, stay, last));
  const rest =
    count === 0
      ? 'keep'
      : await ask<'remove' | 'keep'>({
          title: t('stay.pastTitle'),
          message: t('stay.past', { name, count, date: shortDate(last) }),
          answers: [
            { value: 'remove', label: t('stay.remove') },
            { value: 'keep', label: t('stay.keep'), look: 'outline' },
          ],
        });
  if (rest) await change(endStay(stay.id, last, rest), () => t('stay.ended'));
}

export async function offerToEndStay(stay: Stay, name: string): Promise<void> {
  const t = currentTranslator();
  const last = await ask({
    title: t('stay.endTitle', { name }),
    message: t('stay.endAbout', { date: shortDate(stay.first) }),
    date: {
      label: t('entry.lastDay'),
      confirm: t('stay.end'),
      initial: readToday(),
      min: stay.first,
      tooEarly: t('problem.lastBeforeFirst'),
    },
  });
  if (last) await endOn(stay, name, last);
}
