import { ask } from '@/src/feedback/questions';
import { currentTranslator } from '@/src/i18n/language';
import { labelList, spanText } from '@/src/i18n/phrases';
import { deleteEntries, mendEntries } from '@/src/records/commands/manyEntries';
import { earlier, later } from '@/src/rules/calendar';
import type { Mend } from '@/src/rules/forms/mending';
import type { Entry } from '@/src/rules/records';

import { change, currentRoster } from './change';

/** "Dairy cows, Heifers · 01.07.2027 – 07.07.2027" */
export function extentText(cells: readonly { categoryId: string; date: string }[]): string {
  const ids = new Set(cells.map(({ categoryId }) => categoryId));
  const dates = cells.map(({ date }) => date);
  const span = { first: dates.reduce(earlier), last: dates.reduce(later) };
  return `${labelList(currentRoster().categories.filter(({ id }) => ids.has(id)))} · ${spanText(currentTranslator(), span)}`;
}

/** True if they were deleted. */
export async function offerToDeleteEntries(seen: readonly Entry[]): Promise<boolean> {
  const t = currentTranslator();
  const agreed = await ask({
    title: t('select.deleteTitle', { count: seen.length }),
    message: extentText(seen),
    answers: [{ value: 'delete', label: t('common.delete'), look: 'danger' }],
  });
  return agreed !== null && change(deleteEntries(seen), (count) => t('select.deleted', { count }));
}

export const saveMend = (seen: readonly Entry[], mend: Mend): Promise<boolean> =>
  change(mendEntries(seen, mend), (count) => currentTranslator()('select.changed', { count }));
