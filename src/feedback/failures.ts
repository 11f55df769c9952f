import { currentTranslator } from '@/src/i18n/language';

import { ask } from './questions';

const STORAGE_FULL = /quota|disk is full|SQLITE_FULL|no space/i;

export function reportFailedWrite(error: unknown): void {
  console.error(error);
  const t = currentTranslator();
  void ask({
    title: t('failure.notSaved'),
    message: t(STORAGE_FULL.test(String(error)) ? 'failure.storageFull' : 'failure.storageRefused'),
  });
}

export function reportFailedFile(error: unknown): void {
  console.error(error);
  const t = currentTranslator();
  void ask({ title: t('failure.title'), message: t('failure.file') });
}
