import type { Translate } from '@/src/i18n/translate';
import { problemOf } from '@/src/sync/syncApi';

/** What is not the server's or the user's doing is a write that the device refused. */
export function syncErrorText(t: Translate, error: unknown): string {
  const problem = problemOf(error);
  return problem ? t(`syncProblem.${problem}`) : t('failure.storageRefused');
}
