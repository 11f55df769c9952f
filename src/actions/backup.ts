import { backupOf, type FarmRecords } from '@/src/backup/backupFormat';
import { checkBackup } from '@/src/backup/checkBackup';
import { packBackup } from '@/src/backup/packBackup';
import { BackupRefused, refuse } from '@/src/backup/refusal';
import { refusalText } from '@/src/backup/refusalText';
import { unpackBackup } from '@/src/backup/unpackBackup';
import { ask } from '@/src/feedback/questions';
import { currentTranslator } from '@/src/i18n/language';
import { preferences } from '@/src/preferences/preferences';
import { journal } from '@/src/records/deviceJournal';
import { LIMITS } from '@/src/rules/limits';
import { readToday } from '@/src/shell/clock';
import { files } from '@/src/shell/files';

type OnProgress = (share: number) => void;

export async function exportAllData(onProgress: OnProgress): Promise<void> {
  onProgress(0);
  const t = currentTranslator();
  const { notifyEnabled, notifyTime } = preferences.getState();
  const backup = backupOf(
    await journal.loadAll(),
    { language: t.language, notifyEnabled, notifyTime },
    t('herd.recoveredName'),
    journal.platform.now(),
  );
  await files.shareZip(`pasture-backup-${readToday()}`, await packBackup(t, backup, onProgress));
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
