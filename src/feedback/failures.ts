import { translatorFor } from '@/src/i18n/language';
import type { Translate } from '@/src/i18n/translate';
import { preferences } from '@/src/records/preferences';

import { ask } from './questions';

/** For code that runs outside a component. */
export const currentTranslator = (): Translate => translatorFor(preferences.getState().language);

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
