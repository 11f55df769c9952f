import { ask } from '@/src/feedback/questions';
import { currentTranslator } from '@/src/i18n/language';
import { deleteEntry } from '@/src/records/commands/entries';
import type { Command } from '@/src/records/journal';
import type { ShownLocation } from '@/src/records/roster';
import { contradicts } from '@/src/rules/herd/outings';
import type { Entry, Kind } from '@/src/rules/records';

import { change } from './change';

/** For a command that gives how many entries it wrote. */
export const saveEntries = (command: Command<number>): Promise<boolean> =>
  change(command, (count) => currentTranslator()('entry.saved', { count }));

export const removeEntry = (entry: Entry): Promise<boolean> =>
  change(deleteEntry(entry), () => currentTranslator()('entry.deleted'));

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
