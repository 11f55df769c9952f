import { backupOf, type FarmRecords } from '@/src/backup/backupFormat';
import { checkBackup } from '@/src/backup/checkBackup';
import { packBackup } from '@/src/backup/packBackup';
import { BackupRefused, refuse, type RefusalCause } from '@/src/backup/refusal';
import { unpackBackup } from '@/src/backup/unpackBackup';
import { currentTranslator } from '@/src/feedback/failures';
import { ask } from '@/src/feedback/questions';
import { hideToast } from '@/src/feedback/toasts';
import { groupedNumber } from '@/src/i18n/phrases';
import type { Translate } from '@/src/i18n/translate';
import { journal } from '@/src/records/deviceJournal';
import { preferences, resetPreferences } from '@/src/records/preferences';
import { reminders } from '@/src/reminders/deviceReminders';
import { LIMITS } from '@/src/rules/limits';
import { readToday } from '@/src/shell/clock';
import { files } from '@/src/shell/files';
import { syncClient } from '@/src/sync/deviceSync';

type OnProgress = (share: number) => void;

export function reportFailedExport(error: unknown): void {
  console.error(error);
  const t = currentTranslator();
  void ask({ title: t('failure.title'), message: t('failure.file') });
}

export async function exportAllData(onProgress: OnProgress): Promise<void> {
  const t = currentTranslator();
  const { notifyEnabled, notifyTime } = preferences.getState();
  const backup = backupOf(
    await journal.loadAll(),
    { language: t.language, notifyEnabled, notifyTime },
    t('herd.recoveredName'),
    journal.platform.now(),
  );
  await files.shareZip(`pasture-backup-${readToday()}`, await packBackup(backup, onProgress));
}

function refusalText(t: Translate, why: RefusalCause): string {
  if (why.cause === 'version') return t('refusal.version', { version: why.version });
  if ('list' in why) {
    const record = [t(`refusal.record.${why.list}`, { position: why.position }), why.name && `(${why.name})`]
      .join(' ')
      .trim();
    return t(`refusal.${why.cause}`, { record, field: why.field });
  }
  return t(`refusal.${why.cause}`, {
    megabytes: LIMITS.backupBytes / 1e6,
    records: groupedNumber(LIMITS.backupRecords),
  });
}

/** Null if the user cancels, or has been told why the file is refused. */
export async function pickBackup(onProgress: OnProgress): Promise<FarmRecords | null> {
  const file = await files.pick();
  if (!file) return null;
  try {
    onProgress(0);
    if (file.size > LIMITS.backupBytes) refuse({ cause: 'tooLarge' });
    const content = await unpackBackup(await file.bytes(), (share) => onProgress(share / 2));
    return await checkBackup(content, (share) => onProgress((1 + share) / 2));
  } catch (error) {
    if (!(error instanceof BackupRefused)) throw error;
    const t = currentTranslator();
    void ask({ title: t('refusal.title'), message: refusalText(t, error.why) });
    return null;
  }
}

export async function eraseThisDevice(): Promise<void> {
  hideToast();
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
