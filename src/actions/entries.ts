import { router } from 'expo-router';

import { reportFailedWrite } from '@/src/feedback/failures';
import { ask } from '@/src/feedback/questions';
import { showToast } from '@/src/feedback/toasts';
import { currentTranslator } from '@/src/i18n/language';
import { labelList } from '@/src/i18n/phrases';
import { undoChange, type EntryResult, type OnDuplicate } from '@/src/records/commands/entries';
import { journal } from '@/src/records/deviceJournal';
import type { Command } from '@/src/records/journal';
import { rosterOf } from '@/src/records/roster';
import { shortDate } from '@/src/rules/calendar';
import type { Outing } from '@/src/rules/records';
import { host } from '@/src/shell/host';

async function confirmDuplicates(duplicates: Outing[]): Promise<boolean> {
  const t = currentTranslator();
  const { categories } = rosterOf(journal.snapshot, t('herd.recoveredName'));
  const names = labelList(categories.filter(({ id }) => duplicates.some(({ categoryId }) => categoryId === id)));
  const [{ kind, date }] = duplicates;
  const answer = await ask({
    title: t('entry.duplicateTitle'),
    message: t(`entry.duplicate.${kind}`, { names, date: shortDate(date) }),
    answers: [{ value: 'save', label: t('entry.saveAnyway') }],
  });
  return answer !== null;
}

/** Runs a change to entries with all that goes with it: duplicate warning, Paywall, tick and undo. True if it was saved. */
export async function changeEntries(
  command: (onDuplicate: OnDuplicate) => Command<EntryResult>,
  describe: (count: number) => string,
): Promise<boolean> {
  let result = await journal.run(command('ask'));
  if (result.outcome === 'duplicate' && (await confirmDuplicates(result.duplicates)))
    result = await journal.run(command('save'));
  if (result.outcome === 'limit') router.push('/paywall?reached=entries');
  if (result.outcome !== 'saved') return false;

  const { undo } = result;
  if (undo.length > 0) {
    host.tick();
    showToast(describe(undo.length), () => void journal.run(undoChange(undo)).catch(reportFailedWrite));
  }
  return true;
}
