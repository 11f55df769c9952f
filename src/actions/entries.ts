import { ask } from '@/src/feedback/questions';
import { currentTranslator } from '@/src/i18n/language';
import { saveDays } from '@/src/records/commands/day';
import { deleteEntry } from '@/src/records/commands/entries';
import type { ShownLocation } from '@/src/records/roster';
import { contradicts } from '@/src/rules/herd/outings';
import type { Cell, Entry, Kind } from '@/src/rules/records';

import { change } from './change';

export const removeEntry = (entry: Entry): Promise<boolean> =>
  change(deleteEntry(entry), { ifSingle: currentTranslator()('entry.deleted') });

export const noteStayedIn = (cells: readonly Cell[]): Promise<boolean> =>
  change(saveDays({ days: cells.map((cell) => ({ ...cell, says: 'stayed_in' })) }));

/** Pasture in a yard would count, so it is asked about. */
export async function agreesToKind(location: ShownLocation | undefined, kind: Kind): Promise<boolean> {
  if (!location || !contradicts(location.type, kind)) return true;
  const t = currentTranslator();
  const answer = await ask({
    title: t('entry.mismatchTitle'),
    message: t(`entry.mismatch.${kind}`, { location: location.label }),
    answers: [{ value: 'save', label: t('entry.saveAnyway') }],
  });
  return answer !== null;
}
