import { ask, type Question } from '@/src/feedback/questions';
import { syncErrorText } from '@/src/feedback/syncErrorText';
import { hideToast } from '@/src/feedback/toasts';
import { currentTranslator } from '@/src/i18n/language';
import { joinPhrases } from '@/src/i18n/phrases';
import { resetPreferences } from '@/src/preferences/preferences';
import { journal } from '@/src/records/deviceJournal';
import { reminders } from '@/src/reminders/deviceReminders';
import { files } from '@/src/shell/files';
import { syncClient } from '@/src/sync/deviceSync';
import { DeleteUnconfirmed } from '@/src/sync/syncApi';
import { leftAccounts } from '@/src/sync/vault';

import { resetTimeline } from './timeline';

export async function eraseThisDevice(): Promise<void> {
  const { vault } = syncClient;
  hideToast();
  resetTimeline();
  await journal.erase();
  await Promise.all([vault.clear(), vault.clear('left-accounts'), reminders?.clear(), resetPreferences()]);
  files.forgetCopies();
}

export function explainUndeletedCopy(error: unknown, code: string | null): Question<never> {
  console.warn(error);
  const t = currentTranslator();
  return {
    title: t(error instanceof DeleteUnconfirmed ? 'erase.unconfirmedTitle' : 'erase.offlineTitle'),
    message: joinPhrases(syncErrorText(t, error), code && t('erase.keepCode', { code })),
  };
}

/** True if the copy is gone, or the user wants to erase this device all the same. */
async function deleteOrGiveUp(remove: () => Promise<void>, code: string | null): Promise<boolean> {
  try {
    await remove();
    return true;
  } catch (error) {
    const answers = [{ value: 'erase', label: currentTranslator()('erase.deviceOnly'), look: 'danger' as const }];
    return (await ask({ ...explainUndeletedCopy(error, code), answers })) !== null;
  }
}

/** The servers go first: once the codes are erased here, nothing could delete a synced copy. */
export async function deleteAllData(): Promise<void> {
  const t = currentTranslator();
  for (const account of await leftAccounts(syncClient.vault)) {
    const answer = await ask<'delete' | 'leave'>({
      title: t('erase.leftTitle'),
      message: joinPhrases(t('erase.left', { server: account.server }), t('erase.keepCode', { code: account.code })),
      answers: [
        { value: 'delete', label: t('erase.copy'), look: 'danger' },
        { value: 'leave', label: t('erase.leaveCopy'), look: 'outline' },
      ],
    });
    if (!answer || (answer === 'delete' && !(await deleteOrGiveUp(() => syncClient.deleteCopy(account), account.code))))
      return;
  }
  if (await deleteOrGiveUp(() => syncClient.deleteSyncedCopy(), await syncClient.vault.read())) await eraseThisDevice();
}
