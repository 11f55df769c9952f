import { router } from 'expo-router';

import { reportFailedWrite } from '@/src/feedback/failures';
import { ask } from '@/src/feedback/questions';
import { currentTranslator } from '@/src/i18n/language';
import { monthList } from '@/src/i18n/phrases';
import { preferences, savePreferences } from '@/src/preferences/preferences';
import { saveDays, type DayAnswer } from '@/src/records/commands/day';
import { findCategory } from '@/src/records/commands/guards';
import { purgeDeleted } from '@/src/records/commands/purge';
import { acceptAsWhole, acceptLoss, forgetReturned, settleRecords } from '@/src/records/commands/settle';
import { journal } from '@/src/records/deviceJournal';
import type { Month } from '@/src/rules/calendar';

const NEWEST = { months: 12, pauseMs: 100 };
const OLDER_PAUSE_MS = 2000;

async function recordEarlierAnswers(): Promise<void> {
  const { stayedIn = [] } = preferences.getState();
  if (stayedIn.length === 0) return;
  const days = stayedIn.map((key): DayAnswer => ({
    date: key.slice(0, 10),
    categoryId: key.slice(11),
    says: 'stayed_in',
  }));
  await journal.run((draft) =>
    saveDays({ days: days.filter(({ categoryId }) => findCategory(draft, categoryId)) })(draft),
  );
  await savePreferences({ stayedIn: undefined });
}

/** Finishes what a crash or an upgrade may have left, and purges what is due. */
export async function tidyUp(): Promise<void> {
  await recordEarlierAnswers().catch(reportFailedWrite);
  await journal.run(settleRecords).catch(reportFailedWrite);
  await journal.run(purgeDeleted).catch(reportFailedWrite);
}

/**
 * Looks at one month after another, so that damage is found while a copy still exists. Gives the way to stop.
 * Older months go slowly, to stay out of a tap's way, and by lot, so that short visits reach them all in time.
 */
export function inspectMonths(): () => void {
  const older = [...journal.snapshot.tallies.keys()].sort();
  const newest = older.splice(-NEWEST.months);
  let timer = setTimeout(inspectNext, NEWEST.pauseMs);
  function inspectNext(): void {
    const month = newest.pop() ?? older.splice(Math.floor(Math.random() * older.length), 1).at(0);
    if (!month) return;
    journal.inspect(month).catch(console.warn);
    timer = setTimeout(inspectNext, newest.length > 0 ? NEWEST.pauseMs : OLDER_PAUSE_MS);
  }
  return () => clearTimeout(timer);
}

export async function explainDamage(months: readonly Month[]): Promise<void> {
  const t = currentTranslator();
  const answer = await ask<'mend' | 'accept'>({
    title: t('notice.damaged', { months: monthList(t, months) }),
    message: t('damage.about'),
    answers: [
      { value: 'mend', label: t('backup.import') },
      { value: 'accept', label: t('damage.accept'), look: 'outline' },
    ],
  });
  if (answer === 'mend') router.navigate('/settings');
  if (answer === 'accept') await journal.run(acceptLoss(months));
}

export async function reviewReturned(): Promise<void> {
  await journal.run(forgetReturned);
  router.navigate('/categories');
}

export async function explainMissingRecords(): Promise<void> {
  const t = currentTranslator();
  const answer = await ask<'settings' | 'accept'>({
    title: t('notice.behind'),
    message: t('missing.about'),
    answers: [
      { value: 'settings', label: t('tab.settings') },
      { value: 'accept', label: t('missing.accept'), look: 'outline' },
    ],
  });
  if (answer === 'settings') router.navigate('/settings');
  if (answer === 'accept') await journal.run(acceptAsWhole);
}
