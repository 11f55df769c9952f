import { ask } from '@/src/feedback/questions';
import { hideToast } from '@/src/feedback/toasts';
import { currentTranslator } from '@/src/i18n/language';
import { resetPreferences } from '@/src/preferences/preferences';
import { journal } from '@/src/records/deviceJournal';
import { reminders } from '@/src/reminders/deviceReminders';
import { files } from '@/src/shell/files';
import { syncClient } from '@/src/sync/deviceSync';

import { resetTimeline } from './timeline';

export async function eraseThisDevice(): Promise<void> {
  hideToast();
  resetTimeline();
  await journal.erase();
  await Promise.all([syncClient.vault.clear(), reminders?.clear(), resetPreferences()]);
  files.forgetCopies();
}

/** The server goes first: once the code is erased here, nothing could delete the synced copy. */
export async function deleteAllData(): Promise<void> {
  try {
    await syncClient.deleteSyncedCopy();
  } catch (error) {
    console.warn(error);
    const t = currentTranslator();
    const answers = [{ value: 'erase', label: t('erase.deviceOnly'), look: 'danger' as const }];
    if (!(await ask({ title: t('erase.offlineTitle'), message: t('erase.offline'), answers }))) return;
  }
  await eraseThisDevice();
}
