import type { Translate } from '@/src/i18n/translate';
import { problemOf } from '@/src/sync/syncApi';

import { failureText } from './failures';

export function syncErrorText(t: Translate, error: unknown): string {
  const problem = problemOf(error);
  return problem ? t(`syncProblem.${problem}`) : failureText(t, error);
}
