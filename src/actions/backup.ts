import { backupOf, inImportableParts, type FarmRecords } from '@/src/backup/backupFormat';
import { checkBackup } from '@/src/backup/checkBackup';
import { importBackup, previewImport, settleImport } from '@/src/backup/mergeBackup';
import type { ImportChoices, ImportPreview } from '@/src/backup/mergeBackup';
import { packBackup } from '@/src/backup/packBackup';
import { BackupRefused, refuse } from '@/src/backup/refusal';
import { refusalText } from '@/src/backup/refusalText';
import { unpackBackup } from '@/src/backup/unpackBackup';
import { ask } from '@/src/feedback/questions';
import { showToast } from '@/src/feedback/toasts';
import { currentTranslator } from '@/src/i18n/language';
import { joinPhrases, monthList } from '@/src/i18n/phrases';
import { preferences } from '@/src/preferences/preferences';
import { damagedMonths, lacksRecords } from '@/src/records/completeness';
import { journal } from '@/src/records/deviceJournal';
import { rescuedSnapshot } from '@/src/records/rescue';
import type { Snapshot } from '@/src/records/snapshot';
import { LIMITS } from '@/src/rules/limits';
import { readToday } from '@/src/shell/clock';
import { files } from '@/src/shell/files';

type OnProgress = (share: number) => void;

/** Each export gives what it lacks, in words. An iPhone shows no dialog beside the share sheet. */
async function exportSnapshot(snapshot: Snapshot, onProgress: OnProgress): Promise<string> {
  const t = currentTranslator();
  const { notifyEnabled, notifyTime } = preferences.getState();
  const settings = { language: t.language, notifyEnabled, notifyTime };
  const months = damagedMonths(snapshot);
  const lacks = joinPhrases(
    months.length > 0 && t('backup.lacks', { months: monthList(t, months) }),
    lacksRecords(snapshot) && t('notice.behind'),
  );
  const parts = inImportableParts(await backupOf(snapshot, settings, t('herd.recoveredName'), journal.platform.now()));
  for (const [index, part] of parts.entries()) {
    const name = [
      'pasture-backup',
      readToday(),
      parts.length > 1 && `${index + 1}-of-${parts.length}`,
      lacks && 'incomplete',
    ];
    const zip = await packBackup(t, part, (share) => onProgress((index + share) / parts.length));
    await files.shareZip(name.filter(Boolean).join('-'), zip);
  }
  return lacks && `${t('backup.lacksTitle')}. ${lacks}`;
}

export async function exportAllData(onProgress: OnProgress): Promise<string> {
  onProgress(0);
  return exportSnapshot(await journal.loadAll(), onProgress);
}

/** For the error screen: it reads the database by itself. */
export async function exportWhatIsReadable(onProgress: OnProgress): Promise<string> {
  onProgress(0);
  const database = await journal.platform.openDatabase();
  return exportSnapshot(await rescuedSnapshot(database, currentTranslator()('herd.recoveredName')), onProgress);
}

export interface CheckedBackup {
  records: FarmRecords;
  preview: ImportPreview;
}

/** Null if the user cancels, or has been told why the file is refused. */
export async function pickBackup(onProgress: OnProgress): Promise<CheckedBackup | null> {
  const file = await files.pick();
  if (!file) return null;
  try {
    onProgress(0);
    if (file.size > LIMITS.backupBytes) refuse({ cause: 'tooLarge' });
    const content = await unpackBackup(await file.bytes(), (share) => onProgress(share / 2));
    const records = await checkBackup(content, (share) => onProgress((1 + share) / 2));
    await journal.loadAll();
    return { records, preview: await journal.run(previewImport(records)) };
  } catch (error) {
    if (!(error instanceof BackupRefused)) throw error;
    const t = currentTranslator();
    void ask({ title: t('refusal.title'), message: refusalText(t, error.why) });
    return null;
  }
}

export async function takeBackup(records: FarmRecords, choices: ImportChoices): Promise<void> {
  const count = await journal.run(importBackup(records, choices));
  await journal.run(settleImport);
  showToast(currentTranslator()('backup.imported', { count }));
}
