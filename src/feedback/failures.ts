import { currentTranslator } from '@/src/i18n/language';
import type { Translate } from '@/src/i18n/translate';
import { FarmErased } from '@/src/records/commands/guards';
import { NewerDatabase, StorageFailure } from '@/src/records/database/database';

import { ask } from './questions';

const STORAGE_FULL = /quota|disk is full|SQLITE_FULL|no space/i;

export function failureText(t: Translate, error: unknown): string {
  if (STORAGE_FULL.test(String(error))) return t('failure.storageFull');
  if (error instanceof StorageFailure) return t('failure.storageRefused');
  if (error instanceof NewerDatabase) return t('failure.newerRecords');
  return error instanceof FarmErased ? t('failure.erased') : t('failure.other', { cause: String(error) });
}

export function reportFailedWrite(error: unknown): void {
  console.error(error);
  const t = currentTranslator();
  void ask({ title: t('failure.notSaved'), message: failureText(t, error) });
}

export function reportFailedFile(error: unknown): void {
  console.error(error);
  const t = currentTranslator();
  const ofRecords = error instanceof StorageFailure || error instanceof NewerDatabase;
  void ask({ title: t('failure.title'), message: ofRecords ? failureText(t, error) : t('failure.file') });
}
